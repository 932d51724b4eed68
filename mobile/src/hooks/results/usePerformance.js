import { useState } from "react";
import { useApiQuery } from "../useApiQuery.js";

const DEFAULT_FILTER = { subject: undefined, period: "all" };

/** Loads a student's or a batch's performance. Each `path` has its own filter, because their subjects differ. */
export function usePerformance(path, { enabled }) {
  const [filtersByPath, setFiltersByPath] = useState({});
  const filter = filtersByPath[path] ?? DEFAULT_FILTER;
  const setFilter = (nextFilter) => setFiltersByPath({ ...filtersByPath, [path]: nextFilter });
  // Keeps the filter's choices on screen while a filtered response loads.
  const unfilteredQuery = useApiQuery(path, DEFAULT_FILTER, { enabled });
  return {
    query: useApiQuery(path, filter, { enabled }),
    subjects: unfilteredQuery.data?.subjects ?? [],
    filter,
    isFiltered: filter.subject !== DEFAULT_FILTER.subject || filter.period !== DEFAULT_FILTER.period,
    setFilter,
    clearFilter: () => setFilter(DEFAULT_FILTER),
  };
}
