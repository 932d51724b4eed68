import { HOUR_MS } from "@frontbench/shared/time.js";
import { useEffect } from "react";
import { prependCachedItem, removeCachedItem, setCachedData, updateCachedItem } from "../../services/cacheUpdates.js";
import { useAccount } from "../useAccount.js";
import { createPagedQueryOptions, useServerPages, useServerQuery } from "../useServerQuery.js";

const resource = "materials";
const getListQuery = (params) => ({ resource, path: "/materials", params });
const getMaterialQuery = (id) => ({ resource, path: `/materials/${id}` });

export const useMaterialCatalog = () => useServerQuery({ resource, path: "/material-catalog", dependsOn: ["batches"] });
export const useMaterials = ({ courseId, subject }) => useServerPages(getListQuery({ courseId, subject }));
export const useMaterial = (id) => useServerQuery(getMaterialQuery(id));

/** Caches the first page of every subject of `courses`, so that a subject that was never opened also reads offline. */
export function useMaterialPrefetch(courses) {
  const { httpClient, queryClient } = useAccount();
  useEffect(() => {
    for (const course of courses ?? []) {
      for (const { subject } of course.subjects) {
        const query = { ...getListQuery({ courseId: course.id, subject }), staleTime: HOUR_MS };
        queryClient.prefetchInfiniteQuery(createPagedQueryOptions(httpClient, query));
      }
    }
  }, [httpClient, queryClient, courses]);
}

/** `file` is a picked document, if there is one. */
async function buildBody(client, { file, ...fields }) {
  return file ? { ...fields, fileUrl: await client.uploadFile(file) } : fields;
}

export const CREATE_MATERIAL = {
  resources: [resource],
  sendRequest: async (client, fields) => client.post("/materials", await buildBody(client, fields)),
  updateCache(queryClient, material) {
    setCachedData(queryClient, getMaterialQuery(material.id), material);
    prependCachedItem(queryClient, getListQuery({ courseId: material.courseId, subject: material.subject }), material);
  },
};

export const UPDATE_MATERIAL = {
  resources: [resource],
  sendRequest: async (client, { id, ...changes }) => client.put(`/materials/${id}`, await buildBody(client, changes)),
  updateCache(queryClient, material) {
    setCachedData(queryClient, getMaterialQuery(material.id), material);
    updateCachedItem(queryClient, getListQuery(), material);
  },
};

export const DELETE_MATERIAL = {
  resources: [resource],
  sendRequest: (client, id) => client.delete(`/materials/${id}`),
  updateCache: (queryClient, _result, id) => removeCachedItem(queryClient, getListQuery(), id),
};
