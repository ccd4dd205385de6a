import type { TokenStore } from '@/services/device/tokenStore';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

const TOKEN_KEY = 'sessionToken';

/** Keeps the token, unencrypted, in `storage`. */
export function createTokenStoreStandIn(storage: KeyValueStorage): TokenStore {
  return {
    getToken: async () => (await storage.multiGet([TOKEN_KEY]))[0]?.[1] ?? null,
    setToken: (token) => storage.multiSet([[TOKEN_KEY, token]]),
    removeToken: () => storage.multiRemove([TOKEN_KEY]),
  };
}
