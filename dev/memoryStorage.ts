import type { KeyValueStorage } from '../mobile/lib/services';

/** An in-memory stand-in for AsyncStorage, backed by `entries`. */
export function createMemoryStorage(entries: Map<string, string>): KeyValueStorage {
  return {
    getAllKeys: () => Promise.resolve([...entries.keys()]),
    getItem: (key) => Promise.resolve(entries.get(key) ?? null),
    setItem: (key, value) => {
      entries.set(key, value);
      return Promise.resolve();
    },
    removeItem: (key) => {
      entries.delete(key);
      return Promise.resolve();
    },
  };
}
