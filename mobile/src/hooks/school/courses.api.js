import { prependCachedItem, removeCachedItem, setCachedData, updateCachedItem } from "../../services/cacheUpdates.js";
import { useAllServerPages, useServerQuery } from "../useServerQuery.js";
import { SCHOOL_RESOURCES } from "./batches.api.js";

// A batch shows its course's title and subjects, so the two are one resource.
const resource = "batches";
const COURSES = { resource, path: "/courses" };
const getCourseQuery = (id) => ({ resource, path: `/courses/${id}` });

export function useCourses(queryOptions) {
  const query = useAllServerPages({ ...COURSES, ...queryOptions }, "title");
  return { ...query, options: query.items.map((course) => ({ value: course.id, label: course.title })) };
}

export const useCourse = (id) => useServerQuery(getCourseQuery(id));

export const CREATE_COURSE = {
  resources: [resource],
  sendRequest: (client, fields) => client.post("/courses", fields),
  updateCache: (queryClient, course) => prependCachedItem(queryClient, COURSES, course),
};

export const UPDATE_COURSE = {
  // A subject's name appears in every area.
  resources: SCHOOL_RESOURCES,
  sendRequest: (client, { id, ...changes }) => client.patch(`/courses/${id}`, changes),
  updateCache(queryClient, course) {
    setCachedData(queryClient, getCourseQuery(course.id), course);
    updateCachedItem(queryClient, COURSES, course);
  },
};

export const DELETE_COURSE = {
  resources: [resource],
  sendRequest: (client, id) => client.delete(`/courses/${id}`),
  updateCache: (queryClient, _result, id) => removeCachedItem(queryClient, COURSES, id),
};
