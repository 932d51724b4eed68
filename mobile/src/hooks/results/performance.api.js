import { buildFileName } from "@frontbench/shared/fileNames.js";
import { keepPreviousData } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { hasReadableData } from "../../services/queryCache.js";
import { useSpreadsheetSharing } from "../files/useSpreadsheetSharing.js";
import { useIsOnline } from "../useIsOnline.js";
import { useServerPages, useServerQuery } from "../useServerQuery.js";

const resource = "results";
const DEFAULT_FILTER = { subject: undefined, period: "all" };

export function getStudentPerformanceQuery(studentId) {
  return { resource, path: `/students/${studentId}/performance`, params: DEFAULT_FILTER, dependsOn: ["practice"] };
}

/** Each path has its own filter, because their subjects differ. It starts as the route's. */
function useFilteredPerformance(unfilteredQuery) {
  const { subject, period = DEFAULT_FILTER.period } = useLocalSearchParams();
  const { path } = unfilteredQuery;
  const [filtersByPath, setFiltersByPath] = useState({});
  const filter = filtersByPath[path] ?? { subject, period };
  const setFilter = (nextFilter) => setFiltersByPath({ ...filtersByPath, [path]: nextFilter });
  // Keeps the filter's choices on screen while a filtered response loads.
  const unfilteredResult = useServerQuery(unfilteredQuery);
  const query = useServerQuery({ ...unfilteredQuery, params: filter });
  return {
    query,
    summary: hasReadableData(query) ? query.data : undefined,
    subjects: hasReadableData(unfilteredResult) ? unfilteredResult.data.subjects : [],
    filter,
    isFiltered: filter.subject !== DEFAULT_FILTER.subject || filter.period !== DEFAULT_FILTER.period,
    setFilter,
    clearFilter: () => setFilter(DEFAULT_FILTER),
  };
}

export function useStudentPerformance(studentId) {
  return useFilteredPerformance({ ...getStudentPerformanceQuery(studentId), enabled: studentId !== undefined });
}

export function useBatchPerformance(batchId) {
  return useFilteredPerformance({ resource, path: `/batches/${batchId}/performance`, enabled: batchId !== undefined });
}

export function useBatchExport({ batchId, batchName }, { subject, period }) {
  const subjectParameter = subject === undefined ? "" : `&subject=${encodeURIComponent(subject)}`;
  return useSpreadsheetSharing(
    `/batches/${batchId}/performance/export?period=${period}${subjectParameter}`,
    buildFileName([batchName, subject ?? "", "performance"], "xlsx"),
  );
}

export function useStudentSearch({ search, batchId }) {
  // Offline, the previous list would stay on screen as if it were the result.
  const placeholderData = useIsOnline() ? keepPreviousData : undefined;
  const query = { resource: "users", path: "/students", params: { search, batchId }, dependsOn: ["batches"] };
  return useServerPages({ ...query, isPersisted: search === "", placeholderData });
}

export const useSchoolOverview = (period) => useServerQuery({ resource, path: "/school-overview", params: { period } });
