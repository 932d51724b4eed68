// Only an area's *.api.js calls these. A `query` is {resource, path, params}, plus any option of useQuery, and:
//   dependsOn    other resources whose changes make it stale
//   isPersisted  false keeps the response off the phone's storage

import { LIMITS } from "@frontbench/shared/limits.js";
import { HOUR_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useMemo } from "react";
import { findCachedItem, getQueryKey, updateCachedData } from "../services/cacheUpdates.js";
import { useAccount } from "./useAccount.js";
import { useStableCallback } from "./useStableCallback.js";

// Socket frames report most changes at once. This bounds the delay of the others.
const DEFAULT_STALE_TIME_MS = 30 * SECOND_MS;
const PREFETCH_STALE_TIME_MS = HOUR_MS;

function createQueryOptions(httpClient, { resource, path, params, dependsOn, isPersisted = true, ...options }) {
  return {
    queryKey: getQueryKey({ resource, path, params }),
    queryFn: ({ signal }) => httpClient.get(path, params, { signal }),
    staleTime: DEFAULT_STALE_TIME_MS,
    meta: { dependsOn, isPersisted },
    ...options,
  };
}

/** For an {items, nextCursor} list. One path is always read in pages, or never. */
function createPagedQueryOptions(httpClient, query) {
  return {
    ...createQueryOptions(httpClient, query),
    queryFn: ({ pageParam, signal }) => httpClient.get(query.path, { ...query.params, cursor: pageParam }, { signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/**
 * Caches `query` for reading offline, and resolves with its cached data, if any. It never rejects.
 * A caller that knows the cached data to be current passes `staleTime: "static"`.
 */
export async function prefetchQuery({ httpClient, queryClient, cachePersistence }, query) {
  const options = createQueryOptions(httpClient, { staleTime: PREFETCH_STALE_TIME_MS, ...query });
  cachePersistence.retainQuery(options.queryKey);
  await queryClient.prefetchQuery(options);
  return queryClient.getQueryData(options.queryKey);
}

/** Like prefetchQuery for the first page of a list. It resolves with the cached items. */
export async function prefetchPages({ httpClient, queryClient, cachePersistence }, query) {
  const options = createPagedQueryOptions(httpClient, { staleTime: PREFETCH_STALE_TIME_MS, pages: 1, ...query });
  cachePersistence.retainQuery(options.queryKey);
  await queryClient.prefetchInfiniteQuery(options);
  return queryClient.getQueryData(options.queryKey)?.pages.flatMap((page) => page.items) ?? [];
}

/** A screen that is not in focus does not fetch. */
export function useServerQuery(query) {
  return useQuery({ subscribed: useIsFocused(), ...createQueryOptions(useAccount().httpClient, query) });
}

/** Starts from the item with `id` in a cached list that `listFilter` matches, so that it opens at once and offline. */
export function useListedItemQuery(query, listFilter, id) {
  const { queryClient } = useAccount();
  const initialData = () => findCachedItem(queryClient, listFilter, id);
  const result = useServerQuery({ ...query, initialData, initialDataUpdatedAt: 0 });

  // An item that was opened before may have changed in a list that was fetched since.
  const adoptListedItem = useStableCallback(() => {
    const newerItem = findCachedItem(queryClient, listFilter, id, { fetchedAfter: result.dataUpdatedAt });
    if (newerItem) {
      updateCachedData(queryClient, query, (item) => ({ ...item, ...newerItem }));
    }
  });
  useEffect(adoptListedItem, [adoptListedItem, id]);
  return result;
}

/** The result's `items` holds every loaded page. */
export function useServerPages(query) {
  const options = createPagedQueryOptions(useAccount().httpClient, query);
  const result = useInfiniteQuery({ subscribed: useIsFocused(), ...options });
  const items = useMemo(() => result.data?.pages.flatMap((page) => page.items) ?? [], [result.data]);
  return { ...result, items };
}

/** Numbers compare by value, so "Class 8" comes before "Class 10". */
function sortItemsNaturally(items, field) {
  const getSortKey = (item) => item[field].toLowerCase().replace(/\d+/g, (digits) => digits.padStart(10, "0"));
  return [...items].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** Loads every page of a short list, and orders its items by `sortField`. */
export function useAllServerPages(query, sortField) {
  const result = useServerPages({ ...query, params: { ...query.params, limit: LIMITS.maxPageSize } });
  const { hasNextPage, isFetching, isError, fetchNextPage } = result;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const items = useMemo(() => sortItemsNaturally(result.items, sortField), [result.items, sortField]);
  return { ...result, items };
}
