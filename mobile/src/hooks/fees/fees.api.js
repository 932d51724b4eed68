import { LIMITS } from "@frontbench/shared/limits.js";
import { HOUR_MS } from "@frontbench/shared/time.js";
import { removeCachedItem, setCachedData, updateCachedItem } from "../../services/cacheUpdates.js";
import { prefetchPages, useListedItemQuery, useServerPages } from "../useServerQuery.js";

const resource = "fees";
const resources = [resource];
const getListQuery = (params) => ({ resource, path: "/fee-dues", params });
const getFamilyListQuery = (studentId) => getListQuery({ studentId, limit: LIMITS.maxPageSize });
const getFeeDueQuery = (id) => ({ resource, path: `/fee-dues/${id}` });

/** For admins. */
export const useFeeDues = ({ filter, studentId, batchId, limit }) =>
  useServerPages(getListQuery({ filter, studentId, batchId, limit }));
export const useFamilyFeeDues = (studentId) => useServerPages(getFamilyListQuery(studentId));
export const useFeeDue = (id) => useListedItemQuery(getFeeDueQuery(id), getListQuery(), id);

/** A parent's dues with a receipt, of children who were deleted. */
export const useRetainedFeeDues = () =>
  useServerPages({ resource, path: "/retained-fee-dues", dependsOn: ["profile"], staleTime: HOUR_MS });

export async function prefetchFees(account, { studentId }) {
  if (studentId) {
    await prefetchPages(account, getFamilyListQuery(studentId));
  }
}

function updateCachedFeeDue(queryClient, feeDue) {
  setCachedData(queryClient, getFeeDueQuery(feeDue.id), feeDue);
  updateCachedItem(queryClient, getListQuery(), feeDue);
  removeCachedItem(queryClient, getListQuery({ filter: feeDue.status === "due" ? "paid" : "unpaid" }), feeDue.id);
}

/** Adds a fee for the student with `studentId`, or else for the batch. */
export const CREATE_FEE = {
  resources,
  sendRequest: (client, { batchId, ...fee }) =>
    client.post(fee.studentId ? "/fee-dues" : `/batches/${batchId}/fee-dues`, fee),
};

export const VOID_FEE_DUE = {
  resources,
  sendRequest: (client, id) => client.post(`/fee-dues/${id}/void`),
  updateCache: updateCachedFeeDue,
};

/** Takes one unpaid due of the batch fee. */
export const VOID_BATCH_FEE = {
  resources,
  sendRequest: (client, { batchFeeId }) => client.post(`/batch-fees/${batchFeeId}/void`),
  updateCache: (queryClient, _result, feeDue) => updateCachedFeeDue(queryClient, { ...feeDue, status: "void" }),
};

export const RECORD_OFFICE_PAYMENT = {
  resources,
  sendRequest: (client, id) => client.post(`/fee-dues/${id}/office-payment`),
  updateCache: updateCachedFeeDue,
};

export const REVERSE_OFFICE_PAYMENT = {
  resources,
  sendRequest: (client, { id, reason }) => client.post(`/fee-dues/${id}/office-payment/reverse`, { reason }),
  updateCache: updateCachedFeeDue,
};
