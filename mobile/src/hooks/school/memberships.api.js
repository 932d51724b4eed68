import { addCachedBatchStudent, removeCachedBatchStudent, updateCachedUser } from "../accounts/users.api.js";
import { updateCachedBatch } from "./batches.api.js";

const resources = ["attendance", "batches", "fees", "results", "users"];

const omitItem = (items, itemId) => items.filter(({ id }) => id !== itemId);

/** The cached batch may already show the change, if its `data:changed` frame arrived before the response. */
function updateCachedMembers(queryClient, { batch, user, isMember }) {
  const [idsField, countField] = [`${user.role}Ids`, `${user.role}Count`];
  updateCachedBatch(queryClient, batch.id, (cachedBatch) => {
    const memberIds = cachedBatch[idsField].filter((id) => id !== user.id).concat(isMember ? [user.id] : []);
    const countChange = user.isActive ? memberIds.length - cachedBatch[idsField].length : 0;
    const addedTeachers = isMember && user.role === "teacher" ? [{ ...user, subjects: null }] : [];
    return {
      [idsField]: memberIds,
      [countField]: cachedBatch[countField] + countChange,
      teachers: [...omitItem(cachedBatch.teachers, user.id), ...addedTeachers],
    };
  });
}

function addCachedMembership(queryClient, batch, user) {
  const { id, name, courseTitle } = batch;
  updateCachedMembers(queryClient, { batch, user, isMember: true });
  updateCachedUser(queryClient, user.id, ({ batches }) => ({
    batches: [...omitItem(batches, id), { id, name, courseTitle, subjects: null }],
  }));
  if (user.role === "student") {
    addCachedBatchStudent(queryClient, id, user);
  }
}

function removeCachedMembership(queryClient, batch, user) {
  updateCachedMembers(queryClient, { batch, user, isMember: false });
  updateCachedUser(queryClient, user.id, ({ batches }) => ({ batches: omitItem(batches, batch.id) }));
  removeCachedBatchStudent(queryClient, batch.id, user.id);
}

/** All of `users` have one role. */
export const ADD_MEMBERS = {
  resources,
  sendRequest: (client, { batch, users }) =>
    client.post(`/batches/${batch.id}/members`, { [`${users[0].role}Ids`]: users.map(({ id }) => id) }),
  updateCache(queryClient, _result, { batch, users }) {
    users.forEach((user) => addCachedMembership(queryClient, batch, user));
  },
};

export const REMOVE_MEMBER = {
  resources,
  sendRequest: (client, { batch, user }) => client.delete(`/batches/${batch.id}/members/${user.id}`),
  updateCache: (queryClient, _result, { batch, user }) => removeCachedMembership(queryClient, batch, user),
};

export const MOVE_STUDENT = {
  resources,
  sendRequest: (client, { student, fromBatch, toBatch }) =>
    client.post(`/students/${student.id}/move`, { fromBatchId: fromBatch.id, toBatchId: toBatch.id }),
  updateCache(queryClient, _result, { student, fromBatch, toBatch }) {
    removeCachedMembership(queryClient, fromBatch, student);
    addCachedMembership(queryClient, toBatch, student);
  },
};

export const SET_TEACHER_SUBJECTS = {
  resources: ["batches", "users"],
  sendRequest: (client, { batchId, teacherId, subjects }) =>
    client.put(`/batches/${batchId}/teachers/${teacherId}`, { subjects }),
  updateCache(queryClient, _result, { batchId, teacherId, subjects }) {
    const setSubjects = (items, id) => items.map((item) => (item.id === id ? { ...item, subjects } : item));
    updateCachedBatch(queryClient, batchId, ({ teachers }) => ({ teachers: setSubjects(teachers, teacherId) }));
    updateCachedUser(queryClient, teacherId, ({ batches }) => ({ batches: setSubjects(batches, batchId) }));
  },
};
