import { LIMITS } from "@frontbench/shared/limits.js";
import { useEffect } from "react";
import { usePagedQuery } from "./useApiQuery.js";

/** A paged query that loads all of the user's batches, for a choice in a form or a filter. */
export function useBatches() {
  const query = usePagedQuery("/batches", { limit: LIMITS.maxPageSize });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return { ...query, options: query.items.map((batch) => ({ value: batch.id, label: batch.name })) };
}
