// Everything that one account keeps in AsyncStorage, under its own prefix, so that a shared phone mixes nothing.
// A record is stored as {formatVersion, value}. Release 0.1.0 stored the bare value, which is format version 0.

function parseRecord(key, text, migrations) {
  const record = JSON.parse(text);
  const { formatVersion, value } = record?.formatVersion === undefined ? { formatVersion: 0, value: record } : record;
  if (formatVersion > migrations.length) {
    throw new Error(`record "${key}" has format version ${formatVersion}; the latest known is ${migrations.length}`);
  }
  return migrations.slice(formatVersion).reduce((storedValue, migrateValue) => migrateValue(storedValue), value);
}

const getAccountPrefix = (userId) => `account:${userId}:`;

export async function listStoredAccountIds(storage) {
  const userIds = (await storage.getAllKeys()).map((key) => /^account:([^:]+):/.exec(key)?.[1]);
  return [...new Set(userIds.filter(Boolean))];
}

async function listAccountKeys(storage, userId) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(getAccountPrefix(userId)));
}

/** Resolves with the JSON text of each of the account's records. */
export async function readStoredTexts(storage, userId) {
  const keys = await listAccountKeys(storage, userId);
  return Promise.all(keys.map((key) => storage.getItem(key)));
}

export async function deleteStoredAccount(storage, userId) {
  const keys = await listAccountKeys(storage, userId);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

export function createAccountStorage(storage, userId) {
  const accountPrefix = getAccountPrefix(userId);
  const queuedWritesByKey = new Map();
  let lastOperation = Promise.resolve();

  /** Operations run one at a time, so a read sees every earlier write. A failure reaches only its own caller. */
  function enqueueOperation(runOperation) {
    const operation = lastOperation.then(runOperation);
    lastOperation = Promise.allSettled([operation]);
    return operation;
  }

  /** A null `text` removes the key. Writes that wait for the same key, as keystrokes do, become one. */
  function writeText(key, text) {
    const write = queuedWritesByKey.get(key) ?? {};
    write.text = text;
    write.completion ??= enqueueOperation(() => {
      queuedWritesByKey.delete(key);
      const storageKey = accountPrefix + key;
      return write.text === null ? storage.removeItem(storageKey) : storage.setItem(storageKey, write.text);
    });
    queuedWritesByKey.set(key, write);
    return write.completion;
  }

  return {
    /** `migrations[n]` converts a value of format version n to the next one. Append to it; never edit a released one. */
    openRecord: (key, migrations = []) => ({
      /** Resolves with null when nothing is stored. */
      async readValue() {
        const text = await enqueueOperation(() => storage.getItem(accountPrefix + key));
        return text === null ? null : parseRecord(key, text, migrations);
      },
      writeValue: (value) => writeText(key, JSON.stringify({ formatVersion: migrations.length, value })),
      deleteValue: () => writeText(key, null),
    }),

    /** Resolves with what follows `keyPrefix` in each stored key that starts with it. */
    async listKeySuffixes(keyPrefix) {
      const prefix = accountPrefix + keyPrefix;
      const storageKeys = await enqueueOperation(() => storage.getAllKeys());
      return storageKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}
