// What a write or a socket event does to the query cache. A query's key is [resource, path, params].
// A `filter` is {resource, path, params}; without `params`, it matches the path with any parameters.

// Long enough that a write's response and its `data:changed` frame cause one refetch.
const REFETCH_DELAY_MS = 50;

export function getQueryKey({ resource, path, params = {} }) {
  return [resource, path, params];
}

async function refreshQuery(queryClient, { queryKey, state, promise }) {
  const filters = { queryKey, exact: true };
  // A response in transit may predate the change. It is awaited, because frequent changes could cancel it for ever.
  if (state.fetchStatus === "fetching") {
    await Promise.allSettled([promise]);
  }
  queryClient.invalidateQueries({ ...filters, refetchType: "none" });
  const visibleStaleFilters = { ...filters, type: "active", predicate: (query) => query.state.isInvalidated };
  setTimeout(() => queryClient.refetchQueries(visibleStaleFilters, { cancelRefetch: false }), REFETCH_DELAY_MS);
}

/** Marks the queries of `resources` as stale, and refetches those that are on screen. */
export function refreshResources(queryClient, resources) {
  const isAffected = ({ queryKey: [resource], meta }) =>
    [resource, ...(meta?.dependsOn ?? [])].some((name) => resources.includes(name));
  for (const query of queryClient.getQueryCache().findAll({ predicate: isAffected })) {
    refreshQuery(queryClient, query);
  }
}

/** Stores `data`, a response of the server, as the result of `query`. */
export function setCachedData(queryClient, query, data) {
  queryClient.setQueryData(getQueryKey(query), data);
}

/** Caches a list that another response has shown to be empty, unless it is cached. It is fetched when it is opened. */
export function setEmptyList(queryClient, query) {
  if (queryClient.getQueryData(getQueryKey(query)) === undefined) {
    const data = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };
    queryClient.setQueryData(getQueryKey(query), data, { updatedAt: 0 });
  }
}

/** Replaces the data of each matching query with `getNextData(data, params)`. A stale query stays stale. */
export function updateCachedData(queryClient, filter, getNextData) {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: getQueryKey(filter) })) {
    if (state.data !== undefined) {
      queryClient.setQueryData(queryKey, getNextData(state.data, queryKey[2]), { updatedAt: state.dataUpdatedAt });
      if (state.isInvalidated) {
        queryClient.invalidateQueries({ queryKey, exact: true, refetchType: "none" });
      }
    }
  }
}

export function updateCachedPages(queryClient, filter, getNextItems) {
  updateCachedData(queryClient, filter, (data) => ({
    ...data,
    pages: data.pages.map((page, pageIndex) => ({ ...page, items: getNextItems(page.items, pageIndex) })),
  }));
}

export function updateCachedItem(queryClient, filter, { id, ...changes }) {
  updateCachedPages(queryClient, filter, (items) =>
    items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
  );
}

export function removeCachedItem(queryClient, filter, id) {
  updateCachedPages(queryClient, filter, (items) => items.filter((item) => item.id !== id));
}

/** Puts `item` first in each matching list, whether or not the list already holds it. */
export function prependCachedItem(queryClient, filter, item) {
  removeCachedItem(queryClient, filter, item.id);
  updateCachedPages(queryClient, filter, (items, pageIndex) => (pageIndex === 0 ? [item, ...items] : items));
}

/** Returns the items of the matching lists, those of the most recently fetched list first. */
export function listCachedItems(queryClient, filter, { fetchedAfter = -1 } = {}) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: getQueryKey(filter), predicate: ({ state }) => state.dataUpdatedAt > fetchedAfter })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => state.data?.pages ?? [])
    .flatMap((page) => page.items);
}

export function findCachedItem(queryClient, filter, id, options) {
  return listCachedItems(queryClient, filter, options).find((item) => item.id === id);
}
