import { HOUR_MS } from "@frontbench/shared/time.js";
import { prependCachedItem, removeCachedItem, setCachedData, updateCachedItem } from "../../services/cacheUpdates.js";
import { updateCachedHome } from "../home.api.js";
import { prefetchPages, useListedItemQuery, useServerPages } from "../useServerQuery.js";

const resource = "doubts";
const resources = [resource];
const getListQuery = (params) => ({ resource, path: "/doubts", params });
const getDoubtQuery = (id) => ({ resource, path: `/doubts/${id}` });

/** Socket frames report every change to a student's own doubts, except that one closes by itself. */
export const useOwnDoubts = () => useServerPages({ ...getListQuery(), staleTime: HOUR_MS });
export const useDoubts = ({ status, batchId }) => useServerPages(getListQuery({ status, batchId }));
export const useDoubt = (id) => useListedItemQuery(getDoubtQuery(id), getListQuery(), id);
export const prefetchOpenDoubts = (account) => prefetchPages(account, getListQuery({ status: "open" }));

function updateCachedDoubt(queryClient, doubt) {
  setCachedData(queryClient, getDoubtQuery(doubt.id), doubt);
  updateCachedItem(queryClient, getListQuery(), doubt);
}

/** The payload is {subject, text}. */
export const POST_DOUBT = {
  type: "doubt",
  resources,
  sendRequest: ({ httpClient }, { id, payload }, [imageUrl]) =>
    httpClient.post("/doubts", { ...payload, imageUrl }, { idempotencyKey: id }),
  updateCache: (queryClient, doubt) => prependCachedItem(queryClient, getListQuery(), doubt),
};

export const ANSWER_DOUBT = {
  resources,
  sendRequest: async (client, { id, image, ...answer }) =>
    client.post(`/doubts/${id}/answer`, { ...answer, imageUrl: image && (await client.uploadFile(image)) }),
  updateCache(queryClient, doubt) {
    updateCachedDoubt(queryClient, doubt);
    removeCachedItem(queryClient, getListQuery({ status: "open" }), doubt.id);
    prependCachedItem(queryClient, getListQuery({ status: "answered" }), doubt);
    updateCachedHome(queryClient, (home) => ({ openDoubtCount: Math.max(home.openDoubtCount - 1, 0) }));
  },
};

export const REOPEN_DOUBT = {
  resources,
  sendRequest: (client, { id, text }) => client.post(`/doubts/${id}/reopen`, { text }),
  updateCache: updateCachedDoubt,
};

export const CLOSE_DOUBT = {
  resources,
  sendRequest: (client, id) => client.post(`/doubts/${id}/close`),
  updateCache: updateCachedDoubt,
};
