import { delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/storage/keyValueStorage';

/** AsyncStorage uses localStorage in a browser, whose 5 MB limit a long history exceeds. */
export function createIndexedDbStorage(): KeyValueStorage {
  return {
    getAllKeys: () => keys<string>(),
    multiGet: async (storageKeys) => {
      const values = await getMany<string>([...storageKeys]);
      return storageKeys.map((key, index) => [key, values[index] ?? null] as const);
    },
    multiSet: (entries) => setMany(entries),
    multiRemove: (storageKeys) => delMany([...storageKeys]),
  };
}

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (storageKeys) =>
      storageKeys.map((key) => [key, values.get(key) ?? null] as const),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (storageKeys) => storageKeys.forEach((key) => values.delete(key)),
  };
}
