import { updateCachedData } from "../../services/cacheUpdates.js";
import { useAccount } from "../useAccount.js";
import { useServerQuery } from "../useServerQuery.js";

const resource = "results";
const getReportFilter = (studentId) => ({ resource, path: `/students/${studentId}/report` });

export function getReportQuery(studentId, period) {
  return { ...getReportFilter(studentId), params: { period }, dependsOn: ["assignments", "attendance", "practice"] };
}

export const useReport = (studentId, period) => useServerQuery(getReportQuery(studentId, period));

/** Returns a function that resolves with the reports of all of a batch's students. They are too large to cache. */
export function useBatchReportFetcher() {
  const { httpClient } = useAccount();
  return async (batchId, period) => {
    const reports = [];
    let cursor;
    do {
      const page = await httpClient.get(`/batches/${batchId}/reports`, { period, cursor });
      reports.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor !== null);
    return reports;
  };
}

/** `id` is the student's. */
export const UPDATE_REMARK = {
  resources: [resource],
  sendRequest: (client, { id, ...changes }) => client.put(`/students/${id}/remark`, changes),
  updateCache: (queryClient, remark, { id }) =>
    updateCachedData(queryClient, getReportFilter(id), (report) => ({ ...report, remark })),
};
