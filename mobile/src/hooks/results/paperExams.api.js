import { buildFileName } from "@frontbench/shared/fileNames.js";
import { prependCachedItem, removeCachedItem, setCachedData, updateCachedItem } from "../../services/cacheUpdates.js";
import { useSpreadsheetSharing } from "../files/useSpreadsheetSharing.js";
import { useFilePreview } from "../imports/useFilePreview.js";
import { useServerPages, useServerQuery } from "../useServerQuery.js";

const resource = "results";
const resources = [resource];
const LIST_FILTER = { resource, path: "/paper-exams" };
// A null batchId is sent as no parameter, and as a cache filter it matches only the list of all batches.
const getListQuery = (batchId = null) => ({ ...LIST_FILTER, params: { batchId } });
const getExamQuery = (id) => ({ resource, path: `/paper-exams/${id}` });

export const usePaperExams = (batchId) => useServerPages(getListQuery(batchId));
export const usePaperExam = (id) => useServerQuery(getExamQuery(id));

export function useMarksSheetSharing({ id, batchName, title }) {
  return useSpreadsheetSharing(`/paper-exams/${id}/sheet`, buildFileName([batchName, title, "marks"], "xlsx"));
}

/** `readSheet(file)` resolves with {marksByStudentId, problems}, or with null after a failure. Nothing is saved. */
export function useMarksSheetReader(id) {
  const { requestPreview, ...state } = useFilePreview();
  return { ...state, readSheet: (file) => requestPreview(file, { path: `/paper-exams/${id}/sheet/preview` }) };
}

function toListItem(exam) {
  return { ...exam, students: undefined };
}

function cacheExam(queryClient, exam) {
  setCachedData(queryClient, getExamQuery(exam.id), exam);
  updateCachedItem(queryClient, LIST_FILTER, toListItem(exam));
}

export const CREATE_PAPER_EXAM = {
  resources,
  sendRequest: (client, fields) => client.post("/paper-exams", fields),
  updateCache(queryClient, exam) {
    setCachedData(queryClient, getExamQuery(exam.id), exam);
    prependCachedItem(queryClient, getListQuery(), toListItem(exam));
    prependCachedItem(queryClient, getListQuery(exam.batchId), toListItem(exam));
  },
};

export const UPDATE_PAPER_EXAM = {
  resources,
  sendRequest: (client, { id, ...changes }) => client.patch(`/paper-exams/${id}`, changes),
  updateCache: cacheExam,
};

export const SAVE_PAPER_MARKS = {
  resources,
  sendRequest: (client, { id, ...marks }) => client.put(`/paper-exams/${id}/marks`, marks),
  updateCache: cacheExam,
};

export const PUBLISH_PAPER_EXAM = {
  resources,
  sendRequest: (client, id) => client.post(`/paper-exams/${id}/publish`),
  updateCache: cacheExam,
};

export const DELETE_PAPER_EXAM = {
  resources,
  sendRequest: (client, id) => client.delete(`/paper-exams/${id}`),
  updateCache: (queryClient, _result, id) => removeCachedItem(queryClient, LIST_FILTER, id),
};
