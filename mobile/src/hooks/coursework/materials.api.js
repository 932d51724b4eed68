import { LIMITS } from "@frontbench/shared/limits.js";
import { useEffect } from "react";
import {
  findCachedItem,
  getQueryKey,
  listCachedItems,
  prependCachedItem,
  removeCachedItem,
  setCachedData,
  setEmptyList,
  updateCachedItem,
} from "../../services/cacheUpdates.js";
import { useAccount } from "../useAccount.js";
import { prefetchPages, prefetchQuery, useListedItemQuery, useServerPages, useServerQuery } from "../useServerQuery.js";

const resource = "materials";
const getListQuery = (params) => ({ resource, path: "/materials", params });
const getMaterialQuery = (id) => ({ resource, path: `/materials/${id}` });
const CATALOG_QUERY = { resource, path: "/material-catalog", dependsOn: ["batches"] };

/** A list omits the text of a long note. */
const isIncomplete = (material) => material.kind === "note" && material.noteText === null;

export const useMaterialCatalog = () => useServerQuery(CATALOG_QUERY);

function prefetchNote(account, { id, version }) {
  const query = getMaterialQuery(id);
  const isCurrent = account.queryClient.getQueryData(getQueryKey(query))?.version === version;
  prefetchQuery(account, { ...query, staleTime: isCurrent ? "static" : 0 });
}

/** Also caches the listed long notes, so that every listed note opens offline. */
export function useMaterials({ courseId, subject }) {
  const account = useAccount();
  const query = useServerPages(getListQuery({ courseId, subject }));
  useEffect(() => {
    query.items.filter(isIncomplete).forEach((note) => prefetchNote(account, note));
  }, [account, query.items]);
  return query;
}

export function useMaterial(id) {
  const listedMaterial = findCachedItem(useAccount().queryClient, getListQuery(), id);
  const listedId = listedMaterial && !isIncomplete(listedMaterial) ? id : null;
  return useListedItemQuery(getMaterialQuery(id), getListQuery(), listedId);
}

/** Makes no request for an empty subject, or for one whose cached list agrees with its summary in the catalog. */
function prefetchSubject(account, courseId, { subject, materialCount, updatedAt }) {
  const query = getListQuery({ courseId, subject });
  if (materialCount === 0) {
    setEmptyList(account.queryClient, query);
  }
  const materials = listCachedItems(account.queryClient, query);
  const hasSameCount = materials.length === materialCount || materials.length >= LIMITS.defaultPageSize;
  const isCurrent = hasSameCount && (materials[0]?.updatedAt ?? null) === updatedAt;
  prefetchPages(account, { ...query, staleTime: isCurrent ? "static" : 0 });
}

export async function prefetchMaterials(account) {
  const catalog = await prefetchQuery(account, CATALOG_QUERY);
  for (const course of catalog?.courses ?? []) {
    course.subjects.forEach((summary) => prefetchSubject(account, course.id, summary));
  }
}

/** Runs prefetchMaterials on mount, and whenever the optional `catalog` changes. */
export function useMaterialPrefetch(catalog) {
  const account = useAccount();
  useEffect(() => {
    prefetchMaterials(account);
  }, [account, catalog]);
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
