import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { hashKey, QueryClient } from "@tanstack/react-query";
import packageJson from "../../package.json";
import { isTransientError } from "./RequestError.js";

// Android's AsyncStorage cannot read a value above about 2 MB.
const MAX_PREFETCHED_BYTES = 1_300_000;
const MAX_VISITED_BYTES = 500_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
        // useSocketConnection refetches once the socket is open.
        refetchOnReconnect: false,
      },
      mutations: { gcTime: 0, networkMode: "always" },
    },
  });
}

/** Returns those of `queries` that fit in `maxByteCount`, preferring the earlier ones. */
function selectQueriesWithin(queries, maxByteCount) {
  const selectedQueries = [];
  let remainingByteCount = maxByteCount;
  for (const query of queries) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount <= remainingByteCount) {
      remainingByteCount -= byteCount;
      selectedQueries.push(query);
    }
  }
  return selectedQueries;
}

/** Keeps the prefetched queries, in the order of `prefetchedHashes`, and the most recently fetched of the others. */
function serializeCache(cache, prefetchedHashes) {
  const queriesByHash = new Map(cache.clientState.queries.map((query) => [query.queryHash, query]));
  const prefetchedQueries = [...prefetchedHashes].map((hash) => queriesByHash.get(hash)).filter(Boolean);
  const visitedQueries = cache.clientState.queries
    .filter(({ queryHash }) => !prefetchedHashes.has(queryHash))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries = [
    ...selectQueriesWithin(prefetchedQueries, MAX_PREFETCHED_BYTES),
    ...selectQueriesWithin(visitedQueries, MAX_VISITED_BYTES),
  ].map((query) => ({ ...query, state: { ...query.state, status: "success", error: null } }));
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Data stays readable after a failed refresh, unless the server refused it. */
export function hasReadableData({ data, error }) {
  return data !== undefined && (!error || isTransientError(error));
}

/** `persistOptions` are those of PersistQueryClientProvider. */
export function createCachePersistence(storage, userId) {
  const key = `account:${userId}:queryCache`;
  const prefetchedHashes = new Set();
  let isDeleted = false;
  const persister = createAsyncStoragePersister({
    key,
    serialize: (cache) => serializeCache(cache, prefetchedHashes),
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
    /** Keeps the query stored, however much is fetched after it. */
    retainQuery: (queryKey) => prefetchedHashes.add(hashKey(queryKey)),
    /** Also stops later writes. */
    deleteCache() {
      isDeleted = true;
      return persister.removeClient();
    },
  };
}
