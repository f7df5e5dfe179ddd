import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from './Services';

const KEY = 'rovedesk.token';

// The background task reads the token while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (token) =>
    token === null
      ? SecureStore.deleteItemAsync(KEY, options)
      : SecureStore.setItemAsync(KEY, token, options),
};
