import { keepPreviousData } from "@tanstack/react-query";
import {
  prependCachedItem,
  removeCachedItem,
  updateCachedData,
  updateCachedItem,
} from "../../services/cacheUpdates.js";
import { useIsOnline } from "../useIsOnline.js";
import { useServerPages, useServerQuery } from "../useServerQuery.js";

const resource = "users";
const getListQuery = (params) => ({ resource, path: "/users", params });
const getUserQuery = (id) => ({ resource, path: `/users/${id}` });
const DELETION_REQUESTS = { resource, path: "/deletion-requests" };

export const useUserDetails = (id) => useServerQuery(getUserQuery(id));
export const useBatchStudents = (batchId) => useServerPages(getListQuery({ batchId }));
export const useDeletionRequests = () => useServerPages(DELETION_REQUESTS);

export function useUsers({ role, search }) {
  // Offline, the previous list would stay on screen as if it were the result.
  const placeholderData = useIsOnline() ? keepPreviousData : undefined;
  return useServerPages({ ...getListQuery({ role, search }), isPersisted: search === "", placeholderData });
}

/** Applies `getChanges(user)` to the cached result of useUserDetails. */
export function updateCachedUser(queryClient, id, getChanges) {
  updateCachedData(queryClient, getUserQuery(id), (user) => ({ ...user, ...getChanges(user) }));
}

export function addCachedBatchStudent(queryClient, batchId, student) {
  prependCachedItem(queryClient, getListQuery({ batchId }), student);
}

export function removeCachedBatchStudent(queryClient, batchId, studentId) {
  removeCachedItem(queryClient, getListQuery({ batchId }), studentId);
}

export const CREATE_USER = {
  resources: [resource],
  sendRequest: (client, fields) => client.post("/users", fields),
  updateCache(queryClient, user) {
    [user.role, null].forEach((role) => prependCachedItem(queryClient, getListQuery({ role, search: "" }), user));
  },
};

export const UPDATE_USER = {
  resources: [resource, "batches"],
  sendRequest: (client, { id, ...changes }) => client.patch(`/users/${id}`, changes),
  updateCache(queryClient, user) {
    updateCachedUser(queryClient, user.id, () => user);
    updateCachedItem(queryClient, getListQuery(), user);
  },
};

export const DELETE_USER = {
  resources: [resource, "batches", "fees"],
  sendRequest: (client, id) => client.delete(`/users/${id}`),
  updateCache(queryClient, _result, id) {
    [getListQuery(), DELETION_REQUESTS].forEach((filter) => removeCachedItem(queryClient, filter, id));
  },
};

const getRelativesField = (user) => (user.role === "student" ? "parents" : "children");

/** Links each of `users` to `user`, a student or a parent. */
export const LINK_RELATIVES = {
  resources: [resource],
  sendRequest: (client, { user, users }) =>
    client.post(`/users/${user.id}/relatives`, { relativeIds: users.map(({ id }) => id) }),
  updateCache(queryClient, _result, { user, users }) {
    const field = getRelativesField(user);
    const isOtherRelative = (relative) => !users.some(({ id }) => id === relative.id);
    updateCachedUser(queryClient, user.id, (cachedUser) => ({
      [field]: [...cachedUser[field].filter(isOtherRelative), ...users],
    }));
  },
};

export const UNLINK_PARENT = {
  resources: [resource],
  sendRequest: (client, { parent, student }) => client.delete(`/parent-links/${parent.id}/${student.id}`),
  updateCache(queryClient, _result, { parent, student, isPhoneTiedToLink }) {
    updateCachedUser(queryClient, parent.id, ({ children }) => ({
      children: children.filter(({ id }) => id !== student.id),
    }));
    updateCachedUser(queryClient, student.id, ({ parents, phone }) => ({
      parents: parents.filter(({ id }) => id !== parent.id),
      phone: isPhoneTiedToLink ? null : phone,
    }));
  },
};
