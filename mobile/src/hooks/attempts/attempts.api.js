// A student's saves, submission and late report outlive any screen, so store/attemptActions.js sends those.

import { SECOND_MS } from "@frontbench/shared/time.js";
import { useMutation } from "@tanstack/react-query";
import { refreshResources, updateCachedItem } from "../../services/cacheUpdates.js";
import { useAccount } from "../useAccount.js";
import { useErrorText } from "../useErrorText.js";
import { useAllServerPages, useServerPages, useServerQuery } from "../useServerQuery.js";
import { useToast } from "../useToast.js";
import { useAttemptActions, useAttemptStore } from "./useAttempts.js";

const MONITOR_INTERVAL_MS = 5 * SECOND_MS;

const resource = "tests";
const getMonitorQuery = (testId, params) => ({ resource, path: `/tests/${testId}/monitor`, params });
const getReportsQuery = (testId) => ({ resource, path: `/tests/${testId}/late-answers` });

/** Polls while the test `isOpen`, and afterwards until the last attempts show as submitted. */
export function useTestMonitor(testId, { state, isOpen }) {
  return useServerPages({
    ...getMonitorQuery(testId, { state }),
    refetchInterval: (query) => (isOpen || query.state.data?.pages[0].countsByState.writing > 0) && MONITOR_INTERVAL_MS,
  });
}

/** Loads all reports, in order of arrival. */
export const useLateAnswerReports = (testId) => useAllServerPages(getReportsQuery(testId), "reportedAt");

/** Fetches an attempt into the phone's store, such as one that was started on another phone. */
export function useAttemptDownload(attemptId) {
  const { fetchAttempt } = useAttemptActions();
  return useServerQuery({
    resource,
    path: `/attempts/${attemptId}`,
    queryFn: () => fetchAttempt(attemptId),
    enabled: useAttemptStore((state) => state.isOpen),
    gcTime: 0,
    isPersisted: false,
  });
}

/** A repeated start resumes the attempt, so it needs no idempotency key. After a failure, the test says if it began. */
export function useAttemptStart(testId) {
  const { queryClient } = useAccount();
  const { startAttempt } = useAttemptActions();
  const getErrorText = useErrorText();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => startAttempt(testId),
    onError(error) {
      showToast(getErrorText(error));
      refreshResources(queryClient, [resource]);
    },
  });
}

export const GRANT_EXTRA_TIME = {
  resources: [resource],
  sendRequest: (client, { testId, ...grant }) => client.post(`/tests/${testId}/extra-time`, grant),
  updateCache(queryClient, { studentId, extraTimeMin, deadlineAt }, { testId }) {
    const reopening = deadlineAt && { deadlineAt, state: "writing", submittedAt: null, isAutoSubmitted: false };
    updateCachedItem(queryClient, getMonitorQuery(testId), { id: studentId, extraTimeMin, ...reopening });
  },
};

export const DECIDE_LATE_ANSWERS = {
  resources: [resource, "results"],
  sendRequest: (client, { testId, reports, state }) =>
    client.post(`/tests/${testId}/late-answers/decide`, {
      attemptIds: reports.map((report) => report.attemptId),
      state,
    }),
  updateCache(queryClient, _result, { testId, reports, state }) {
    reports.forEach(({ id }) => updateCachedItem(queryClient, getReportsQuery(testId), { id, state }));
  },
};
