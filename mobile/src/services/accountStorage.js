/** JSON values in AsyncStorage under one account's prefix, so that a shared phone never mixes two accounts' data. */
export function createAccountStorage(storage, userId) {
  const toStorageKey = (key) => `account:${userId}:${key}`;
  return {
    /** Resolves with null when `key` is not stored. */
    readValue: async (key) => JSON.parse(await storage.getItem(toStorageKey(key))),
    writeValue: (key, value) => storage.setItem(toStorageKey(key), JSON.stringify(value)),
    removeValue: (key) => storage.removeItem(toStorageKey(key)),
  };
}
