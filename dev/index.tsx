import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '@/App';
import { catchUpInBackground } from '@/features/sync/catchUpInBackground';
import { createDeviceServices } from '@/services/deviceServices';

// The API runs on the machine that served this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const services = createDeviceServices(`http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`);

catchUpInBackground(services);
registerRootComponent(() => <App services={services} />);
