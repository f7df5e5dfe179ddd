import axios from 'axios';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { clock } from './clock';
import { watchNetwork } from './network';
import { systemPhotoPicker } from './photoPicker/systemPhotoPicker';
import { photoStore } from './photoStore';
import { createSocketPush } from './push/socketPush';
import { systemAlerts } from './push/systemAlerts';
import type { Connectivity, Services } from './Services';
import { sharePhoto } from './sharePhoto';
import { storage } from './storage';
import { createTabs } from './tabs';
import { vault } from './vault';

const onForegroundChange: Connectivity['onForegroundChange'] = (handler) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' || state === 'background') handler(state === 'active');
  });
  return () => subscription.remove();
};

/** An empty address is the web app's own origin. */
export function createDeviceServices(
  apiUrl: string = Constants.expoConfig?.extra?.apiUrl ?? '',
): Services {
  const device = {
    apiUrl,
    // Only the XHR adapter uploads a file from its address.
    http: axios.create({ adapter: 'xhr' }),
    storage,
    vault,
    photos: photoStore,
    photoPicker: systemPhotoPicker,
    sharePhoto,
    connectivity: { onNetworkChange: watchNetwork(apiUrl), onForegroundChange },
    clock,
    tabs: createTabs(),
    newId: randomUUID,
  };
  return { ...device, push: createSocketPush(systemAlerts, device) };
}
