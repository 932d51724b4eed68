import { prependCachedItem, removeCachedItem, setCachedData, updateCachedItem } from "../../services/cacheUpdates.js";
import { prefetchPages, prefetchQuery, useServerPages, useServerQuery } from "../useServerQuery.js";

const resource = "tests";
const resources = [resource];
const getListQuery = (params) => ({ resource, path: "/tests", params });
const getTestQuery = (id, studentId) => ({ resource, path: `/tests/${id}`, params: { studentId } });

/** `filter` is {period, batchId, studentId, subjects}. */
export const useTests = (filter) => useServerPages(getListQuery(filter));

export function useTest(id, { studentId, ...options } = {}) {
  return useServerQuery({ ...getTestQuery(id, studentId), ...options });
}

/** For a screen that only names the test, and so need not download its paper again after each change. */
export const useCachedTest = (id) => useTest(id, { enabled: (query) => query.state.data === undefined }).data;

/** The other batches that can sit a test of `batchId`. */
export function useShareableBatches(batchId) {
  const query = { resource: "batches", path: "/shareable-batches", params: { batchId }, enabled: Boolean(batchId) };
  return useServerQuery(query).data?.items ?? [];
}

export async function prefetchTests(account, { studentId, home }) {
  if (studentId) {
    await prefetchPages(account, getListQuery({ period: "current", studentId }));
    await Promise.all(home.pendingTests.map((test) => prefetchQuery(account, getTestQuery(test.id, studentId))));
  }
}

/** A list's item has no paper. */
function toListItem({ questions, formulas, ...item }) {
  return item;
}

function cacheTest(queryClient, test) {
  setCachedData(queryClient, getTestQuery(test.id), test);
  updateCachedItem(queryClient, getListQuery(), toListItem(test));
}

function cacheNewDraft(queryClient, test) {
  cacheTest(queryClient, test);
  for (const period of ["all", "draft"]) {
    prependCachedItem(queryClient, getListQuery({ period, batchId: undefined }), toListItem(test));
  }
}

export async function fetchLatestTest({ httpClient, queryClient }, id) {
  const test = await httpClient.get(getTestQuery(id).path);
  cacheTest(queryClient, test);
  return test;
}

export const CREATE_TEST = {
  resources,
  sendRequest: (client, fields) => client.post("/tests", fields),
  updateCache: cacheNewDraft,
};

export const UPDATE_TEST = {
  resources,
  sendRequest: (client, { id, ...changes }) => client.put(`/tests/${id}`, changes),
  updateCache: cacheTest,
};

export const PUBLISH_TEST = {
  resources,
  sendRequest: (client, id) => client.post(`/tests/${id}/publish`),
  updateCache(queryClient, test) {
    cacheTest(queryClient, test);
    removeCachedItem(queryClient, getListQuery({ period: "draft" }), test.id);
  },
};

export const COPY_TEST = {
  resources,
  sendRequest: (client, { id, batchId }) => client.post(`/tests/${id}/copy`, { batchId }),
  updateCache: cacheNewDraft,
};

export const DELETE_TEST = {
  resources: [resource, "results"],
  sendRequest: (client, id) => client.delete(`/tests/${id}`),
  updateCache: (queryClient, _result, id) => removeCachedItem(queryClient, getListQuery(), id),
};
