import { LIMITS } from "@frontbench/shared/limits.js";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useMemo } from "react";
import { useAccount } from "./useAccount.js";

/**
 * GETs `path`, cached under the key [path, params] and refreshed whenever the screen gains focus.
 * `options` are those of useQuery, plus `isPersisted: false` to keep a response off the phone's storage.
 */
export function useApiQuery(path, params = {}, { isPersisted = true, ...options } = {}) {
  const { httpClient } = useAccount();
  return useQuery({
    queryKey: [path, params],
    queryFn: ({ signal }) => httpClient.get(path, params, { signal }),
    subscribed: useIsFocused(),
    meta: { isPersisted },
    ...options,
  });
}

export function createPagedQueryOptions(httpClient, path, params) {
  return {
    queryKey: [path, params, "pages"],
    queryFn: ({ pageParam, signal }) => httpClient.get(path, { ...params, cursor: pageParam }, { signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** Like useApiQuery for an {items, nextCursor} list. The result's `items` holds every loaded page. */
export function usePagedQuery(path, params = {}, { isPersisted = true, ...options } = {}) {
  const { httpClient } = useAccount();
  const query = useInfiniteQuery({
    ...createPagedQueryOptions(httpClient, path, params),
    subscribed: useIsFocused(),
    meta: { isPersisted },
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}

/** Numbers compare by value, so "Class 8" comes before "Class 10". */
function sortItemsNaturally(items, field) {
  const getSortKey = (item) => item[field].toLowerCase().replace(/\d+/g, (digits) => digits.padStart(10, "0"));
  return [...items].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** A usePagedQuery that loads every page of a short list, and orders its items by `sortField`. */
export function useCompleteList(path, sortField) {
  const query = usePagedQuery(path, { limit: LIMITS.maxPageSize });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const items = useMemo(() => sortItemsNaturally(query.items, sortField), [query.items, sortField]);
  return { ...query, items };
}
