import {
  findCachedItem,
  listCachedItems,
  setCachedData,
  updateCachedItem,
  updateCachedPages,
} from "../../services/cacheUpdates.js";
import { updateCachedHome } from "../home.api.js";
import { prefetchPages, useServerPages, useServerQuery } from "../useServerQuery.js";

const resource = "notifications";
const getInboxQuery = (params) => ({ resource, path: "/notifications", params });
const SETTINGS_QUERY = { resource: "profile", path: "/me/notification-settings" };

export const useInbox = (language) => useServerPages(getInboxQuery({ language }));
export const useNotificationSettings = () => useServerQuery(SETTINGS_QUERY);
export const prefetchInbox = (account, { language }) => prefetchPages(account, getInboxQuery({ language }));
export const listCachedNotifications = ({ queryClient }, language) =>
  listCachedItems(queryClient, getInboxQuery({ language }));
export const registerPushToken = ({ httpClient }, token) => httpClient.put("/me/push-token", token);

/** The payload is {id, readAt}. */
export const NOTIFICATION_RECEIPT = {
  type: "notificationReceipt",
  isReceipt: true,
  resources: ["home"],
  sendRequest: ({ httpClient }, { payload }) => httpClient.post(`/notifications/${payload.id}/read`),
  updateCache(queryClient, _result, { id, readAt }) {
    if (findCachedItem(queryClient, getInboxQuery(), id)?.readAt === null) {
      updateCachedItem(queryClient, getInboxQuery(), { id, readAt });
      updateCachedHome(queryClient, (home) => ({
        unreadNotificationCount: Math.max(home.unreadNotificationCount - 1, 0),
      }));
    }
  },
};

/** The variable is the current timestamp. */
export const MARK_ALL_NOTIFICATIONS_READ = {
  resources: [resource],
  sendRequest: (client) => client.post("/notifications/read"),
  updateCache(queryClient, _result, readAt) {
    updateCachedPages(queryClient, getInboxQuery(), (items) =>
      items.map((item) => ({ ...item, readAt: item.readAt ?? readAt })),
    );
    updateCachedHome(queryClient, () => ({ unreadNotificationCount: 0 }));
  },
};

export const UPDATE_NOTIFICATION_SETTINGS = {
  resources: [],
  sendRequest: (client, changes) => client.patch(SETTINGS_QUERY.path, changes),
  updateCache: (queryClient, settings) => setCachedData(queryClient, SETTINGS_QUERY, settings),
};
