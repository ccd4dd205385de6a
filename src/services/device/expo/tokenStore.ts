import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/services/device/tokenStore';

const TOKEN_KEY = 'sessionToken';

export function createExpoTokenStore(): TokenStore {
  // A token identifies one device, so it must not move to another one through a backup.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
    setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
    removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
  };
}
