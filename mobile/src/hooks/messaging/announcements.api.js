import {
  findCachedItem,
  prependCachedItem,
  removeCachedItem,
  setCachedData,
  updateCachedData,
  updateCachedItem,
} from "../../services/cacheUpdates.js";
import { updateCachedHome } from "../home.api.js";
import { useSelectedStudent } from "../useSelectedStudent.js";
import { prefetchPages, useListedItemQuery, useServerPages } from "../useServerQuery.js";

const resource = "announcements";
const resources = [resource];
const getListQuery = (params) => ({ resource, path: "/announcements", params });
const getAnnouncementQuery = (id) => ({ resource, path: `/announcements/${id}` });

export const useAnnouncements = () => useServerPages(getListQuery({ studentId: useSelectedStudent().studentId }));
export const useAnnouncement = (id) => useListedItemQuery(getAnnouncementQuery(id), getListQuery(), id);
export const prefetchAnnouncements = (account, { studentId }) => prefetchPages(account, getListQuery({ studentId }));

export const CREATE_ANNOUNCEMENT = {
  resources,
  sendRequest: (client, fields) => client.post("/announcements", fields),
  updateCache: (queryClient, announcement) => prependCachedItem(queryClient, getListQuery(), announcement),
};

export const UPDATE_ANNOUNCEMENT = {
  resources,
  sendRequest: (client, { id, ...changes }) => client.patch(`/announcements/${id}`, changes),
  updateCache(queryClient, announcement) {
    setCachedData(queryClient, getAnnouncementQuery(announcement.id), announcement);
    updateCachedItem(queryClient, getListQuery(), announcement);
  },
};

export const DELETE_ANNOUNCEMENT = {
  resources,
  sendRequest: (client, id) => client.delete(`/announcements/${id}`),
  updateCache: (queryClient, _result, id) => removeCachedItem(queryClient, getListQuery(), id),
};

/** The payload is the announcement's {id, version}. */
export const ANNOUNCEMENT_RECEIPT = {
  type: "announcementReceipt",
  isReceipt: true,
  resources,
  sendRequest: ({ httpClient }, { payload: { id, version } }) =>
    httpClient.post(`/announcements/${id}/read`, { version }),
  updateCache(queryClient, _result, { id }) {
    updateCachedHome(queryClient, (home, { studentId }) => {
      const wasUnread = findCachedItem(queryClient, getListQuery({ studentId }), id)?.isRead === false;
      return wasUnread && home.unreadAnnouncementCount > 0
        ? { unreadAnnouncementCount: home.unreadAnnouncementCount - 1 }
        : {};
    });
    updateCachedItem(queryClient, getListQuery(), { id, isRead: true });
    updateCachedData(queryClient, getAnnouncementQuery(id), (announcement) => ({ ...announcement, isRead: true }));
  },
};
