import {
  listCachedItems,
  prependCachedItem,
  removeCachedItem,
  setCachedData,
  updateCachedData,
  updateCachedItem,
  updateCachedPages,
} from "../../services/cacheUpdates.js";
import { updateCachedHome } from "../home.api.js";
import { useAccount } from "../useAccount.js";
import { useSelectedStudent } from "../useSelectedStudent.js";
import { prefetchPages, useListedItemQuery, useServerPages, useServerQuery } from "../useServerQuery.js";

const resource = "assignments";
const resources = [resource];
const getListQuery = (params) => ({ resource, path: "/assignments", params });
const getAssignmentQuery = (id, params) => ({ resource, path: `/assignments/${id}`, params });
const getRosterQuery = (id, params) => ({ resource, path: `/assignments/${id}/roster`, params });
const getSubmissionQuery = (id) => ({ resource, path: `/submissions/${id}` });

export function useAssignments({ filter, subjects, batchId }) {
  const { studentId } = useSelectedStudent();
  return useServerPages(getListQuery({ studentId, filter, subjects, batchId }));
}

export function useAssignment(id) {
  const { studentId } = useSelectedStudent();
  return useListedItemQuery(getAssignmentQuery(id, { studentId }), getListQuery({ studentId }), id);
}

export const useAssignmentRoster = (id, state) => useServerPages(getRosterQuery(id, { state }));

/** With `assignmentId`, it starts from that assignment's cached roster. */
export function useSubmission(id, assignmentId) {
  const { queryClient } = useAccount();
  const initialData = () =>
    listCachedItems(queryClient, getRosterQuery(assignmentId)).find((row) => row.submission?.id === id)?.submission;
  return useServerQuery({ ...getSubmissionQuery(id), initialData, initialDataUpdatedAt: 0 });
}

export function prefetchAssignments(account, { studentId, home }) {
  const prefetchList = (filter) => prefetchPages(account, getListQuery({ studentId, filter, subjects: "own" }));
  prefetchList("all");
  if (home.pendingAssignmentCount > 0) {
    prefetchList("pending");
  }
  if (home.ungradedSubmissionCount > 0) {
    prefetchList("ungraded");
  }
}

/** Applies `getChanges(assignment)` to every cached copy of the assignment. */
function updateCachedAssignment(queryClient, id, getChanges) {
  const applyChanges = (assignment) =>
    assignment.id === id ? { ...assignment, ...getChanges(assignment) } : assignment;
  updateCachedData(queryClient, getAssignmentQuery(id), applyChanges);
  updateCachedPages(queryClient, getListQuery(), (assignments) => assignments.map(applyChanges));
}

export const CREATE_ASSIGNMENT = {
  resources,
  sendRequest: (client, fields) => client.post("/assignments", fields),
  updateCache(queryClient, assignment) {
    for (const batchId of [undefined, assignment.batchId]) {
      prependCachedItem(queryClient, getListQuery({ filter: "all", batchId }), assignment);
    }
  },
};

export const UPDATE_ASSIGNMENT = {
  resources,
  sendRequest: (client, { id, ...changes }) => client.patch(`/assignments/${id}`, changes),
  updateCache(queryClient, assignment) {
    setCachedData(queryClient, getAssignmentQuery(assignment.id), assignment);
    updateCachedItem(queryClient, getListQuery(), assignment);
  },
};

export const DELETE_ASSIGNMENT = {
  resources,
  sendRequest: (client, id) => client.delete(`/assignments/${id}`),
  updateCache: (queryClient, _result, id) => removeCachedItem(queryClient, getListQuery(), id),
};

/** The payload is {assignmentId, title, isPending}. */
export const SUBMIT_ASSIGNMENT = {
  type: "submission",
  resources,
  sendRequest: ({ httpClient }, { id, payload }, fileUrls) =>
    httpClient.post(`/assignments/${payload.assignmentId}/submissions`, { fileUrls }, { idempotencyKey: id }),
  updateCache(queryClient, submission, { assignmentId, isPending }) {
    updateCachedAssignment(queryClient, assignmentId, () => ({ submission }));
    removeCachedItem(queryClient, getListQuery({ filter: "pending" }), assignmentId);
    if (isPending) {
      updateCachedHome(queryClient, (home) => ({
        pendingAssignmentCount: Math.max(home.pendingAssignmentCount - 1, 0),
      }));
    }
  },
};

function moveToGraded(queryClient, { assignmentId, studentId }) {
  updateCachedPages(queryClient, getRosterQuery(assignmentId, { state: "submitted" }), (rows) =>
    rows.filter((row) => row.studentId !== studentId),
  );
  updateCachedAssignment(queryClient, assignmentId, ({ ungradedCount, gradedCount }) => ({
    ungradedCount: Math.max(ungradedCount - 1, 0),
    gradedCount: gradedCount + 1,
  }));
  updateCachedPages(queryClient, getListQuery({ filter: "ungraded" }), (assignments) =>
    assignments.filter((assignment) => assignment.ungradedCount > 0),
  );
  updateCachedHome(queryClient, (home) => ({ ungradedSubmissionCount: Math.max(home.ungradedSubmissionCount - 1, 0) }));
}

export const GRADE_SUBMISSION = {
  resources,
  sendRequest: (client, { submission, ...grade }) => client.post(`/submissions/${submission.id}/grade`, grade),
  updateCache(queryClient, submission, { submission: previousSubmission }) {
    setCachedData(queryClient, getSubmissionQuery(submission.id), submission);
    updateCachedPages(queryClient, getRosterQuery(submission.assignmentId), (rows) =>
      rows.map((row) => (row.studentId === submission.studentId ? { ...row, submission } : row)),
    );
    if (previousSubmission.state === "submitted") {
      moveToGraded(queryClient, submission);
    }
  },
};
