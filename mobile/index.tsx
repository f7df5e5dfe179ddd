import { registerRootComponent } from 'expo';
import { App } from './App';
import { catchUpInBackground } from './features/sync/catchUpInBackground';
import { createDeviceServices } from './services/deviceServices';

const services = createDeviceServices();

catchUpInBackground(services);
registerRootComponent(() => <App services={services} />);
