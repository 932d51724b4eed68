import { RESOURCES } from "@frontbench/shared/resources.js";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import {
  prependCachedItem,
  removeCachedItem,
  setCachedData,
  updateCachedData,
  updateCachedItem,
} from "../../services/cacheUpdates.js";
import { useAllServerPages, useServerQuery } from "../useServerQuery.js";
import { useTranslation } from "../useTranslation.js";

const resource = "batches";
const resources = [resource, "users"];
const getListQuery = (isArchived) => ({ resource, path: "/batches", params: { isArchived } });
const getBatchQuery = (id) => ({ resource, path: `/batches/${id}` });

/** For a write that changes what every area shows, but not the admin's own profile or inbox. */
export const SCHOOL_RESOURCES = RESOURCES.filter((name) => !["profile", "notifications"].includes(name));

/** Batches of different courses can share a name, such as "Section A". Their labels name the course too. */
function listBatchOptions(batches) {
  return batches.map(({ id, name, courseTitle }) => {
    const isNameShared = batches.some((batch) => batch.id !== id && batch.name === name);
    return { value: id, label: isNameShared ? `${name} · ${courseTitle}` : name };
  });
}

/** The user's current batches, for a picker. */
export function useBatches(queryOptions) {
  const query = useAllServerPages({ ...getListQuery(false), ...queryOptions }, "name");
  return { ...query, options: listBatchOptions(query.items) };
}

export const useArchivedBatches = (options) => useAllServerPages({ ...getListQuery(true), ...options }, "name");

/** For admins. */
export const useBatch = (id) => useServerQuery(getBatchQuery(id));

/** False for a teacher who has only some of the subjects of a batch. */
export const useHasAllSubjects = () => useBatches().items.every((batch) => batch.hasAllSubjects);

/** The state of a list's batch filter. It starts as the route's `batchId`, which may name an archived batch. */
export function useBatchFilter() {
  const { t } = useTranslation();
  const routeBatchId = useLocalSearchParams().batchId;
  const [batchId, setBatchId] = useState(routeBatchId);
  const query = useBatches();
  const isRouteBatch = (batch) => batch.id === routeBatchId;
  const mayBeArchived = routeBatchId !== undefined && query.data !== undefined && !query.items.some(isRouteBatch);
  const archivedBatches = useArchivedBatches({ enabled: mayBeArchived }).items.filter(isRouteBatch);
  const archivedOptions = archivedBatches.map(({ id, name }) => ({ value: id, label: t("archive.label", { name }) }));
  const items = [...archivedBatches, ...query.items];
  const batch = items.find(({ id }) => id === batchId);
  return { ...query, items, options: [...archivedOptions, ...query.options], batchId, setBatchId, batch };
}

/** Applies `getChanges(batch)` to the admin's cached copy of one batch. */
export function updateCachedBatch(queryClient, id, getChanges) {
  updateCachedData(queryClient, getBatchQuery(id), (batch) => ({ ...batch, ...getChanges(batch) }));
}

export const CREATE_BATCH = {
  resources,
  sendRequest: (client, fields) => client.post("/batches", fields),
  updateCache(queryClient, batch) {
    const ownBatch = { ...batch, ownSubjects: batch.subjects, hasAllSubjects: true };
    prependCachedItem(queryClient, getListQuery(false), ownBatch);
  },
};

export const UPDATE_BATCH = {
  resources,
  sendRequest: (client, { id, ...changes }) => client.patch(`/batches/${id}`, changes),
  updateCache(queryClient, batch) {
    const { id, name, courseId, courseTitle, subjects } = batch;
    setCachedData(queryClient, getBatchQuery(id), batch);
    updateCachedItem(queryClient, getListQuery(false), {
      id,
      name,
      courseId,
      courseTitle,
      subjects,
      ownSubjects: subjects,
    });
  },
};

export const removeCachedBatch = (queryClient, id) => removeCachedItem(queryClient, getListQuery(false), id);

export const DELETE_BATCH = {
  resources,
  sendRequest: (client, id) => client.delete(`/batches/${id}`),
  updateCache: (queryClient, _result, id) => removeCachedBatch(queryClient, id),
};
