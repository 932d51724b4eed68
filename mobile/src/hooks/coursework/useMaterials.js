import { HOUR_MS } from "@frontbench/shared/time.js";
import { useEffect } from "react";
import { useAccount } from "../useAccount.js";
import { createPagedQueryOptions, useApiQuery } from "../useApiQuery.js";

export function useMaterialCatalog() {
  return useApiQuery("/material-catalog");
}

/** Caches the first page of every subject of `courses`, so that a subject that was never opened also reads offline. */
export function useMaterialPrefetch(courses) {
  const { httpClient, queryClient } = useAccount();
  useEffect(() => {
    for (const course of courses ?? []) {
      for (const { subject } of course.subjects) {
        const options = createPagedQueryOptions(httpClient, "/materials", { courseId: course.id, subject });
        queryClient.prefetchInfiniteQuery({ ...options, staleTime: HOUR_MS });
      }
    }
  }, [httpClient, queryClient, courses]);
}
