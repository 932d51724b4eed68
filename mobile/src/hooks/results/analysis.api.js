import { buildFileName } from "@frontbench/shared/fileNames.js";
import { useSpreadsheetSharing } from "../files/useSpreadsheetSharing.js";
import { useAccount } from "../useAccount.js";
import { useServerPages, useServerQuery } from "../useServerQuery.js";

const resource = "results";

/** Without a `batchId`, it covers all of the test's batches. */
export function useTestAnalysis(testId, batchId) {
  return useServerQuery({ resource, path: `/tests/${testId}/analysis`, params: { batchId } });
}

export function useRankedStudents(testId, { batchId, status }) {
  return useServerPages({ resource, path: `/tests/${testId}/results`, params: { batchId, status } });
}

export function useTestExport({ testId, batchName, title }, batchId) {
  const path = `/tests/${testId}/results/export${batchId ? `?batchId=${batchId}` : ""}`;
  return useSpreadsheetSharing(path, buildFileName([batchName, title], "xlsx"));
}

/** Counts the scores that `change` would alter. A null `change` sends no request. */
export function useRegradePreview(testId, change) {
  const { httpClient } = useAccount();
  const path = `/tests/${testId}/regrade/preview`;
  return useServerQuery({
    resource,
    path,
    params: { change },
    queryFn: () => httpClient.post(path, change),
    enabled: change !== null,
    gcTime: 0,
    isPersisted: false,
  });
}

export const REGRADE_TEST = {
  resources: [resource, "tests"],
  sendRequest: (client, { testId, ...regrade }) => client.post(`/tests/${testId}/regrade`, regrade),
};
