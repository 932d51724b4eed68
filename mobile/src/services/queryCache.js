import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import packageJson from "../../package.json";
import { isTransientError } from "./RequestError.js";

// Android's AsyncStorage cannot read a value above about 2 MB, and a Devanagari character takes 3 bytes.
const MAX_PERSISTED_CHARACTER_COUNT = 600_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: (failureCount, error) => failureCount < 1 && isTransientError(error) },
      mutations: { gcTime: 0, networkMode: "always" },
    },
  });
}

/** Keeps the most recently fetched queries that fit the size limit. */
function serializeCache(cache) {
  const newestQueries = [...cache.clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries = [];
  let remainingCharacterCount = MAX_PERSISTED_CHARACTER_COUNT;
  for (const query of newestQueries) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount <= remainingCharacterCount) {
      remainingCharacterCount -= characterCount;
      queries.push({ ...query, state: { ...query.state, status: "success", error: null } });
    }
  }
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Data stays readable after a failed refresh, unless the server refused it. */
export function hasReadableData({ data, error }) {
  return data !== undefined && (!error || isTransientError(error));
}

/** Returns the options of PersistQueryClientProvider, and `deleteCache`, which also stops later writes. */
export function createCachePersistence(storage, userId) {
  const key = `account:${userId}:queryCache`;
  let isDeleted = false;
  const persister = createAsyncStoragePersister({
    key,
    serialize: serializeCache,
    storage: {
      getItem: () => storage.getItem(key),
      setItem: (_key, value) => (isDeleted ? undefined : storage.setItem(key, value)),
      removeItem: () => storage.removeItem(key),
    },
  });
  return {
    persistOptions: {
      persister,
      maxAge: Infinity,
      // Another version of the app may expect other response fields.
      buster: packageJson.version,
      dehydrateOptions: {
        shouldDehydrateQuery: (query) => query.meta?.isPersisted !== false && hasReadableData(query.state),
      },
    },
    deleteCache() {
      isDeleted = true;
      return persister.removeClient();
    },
  };
}
