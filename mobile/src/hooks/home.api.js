import { updateCachedData } from "../services/cacheUpdates.js";
import { useUser } from "./useAccount.js";
import { useSelectedStudent } from "./useSelectedStudent.js";
import { prefetchQuery, useServerQuery } from "./useServerQuery.js";

const HOME = { resource: "home", path: "/home" };

const CLASSROOM_RESOURCES = ["announcements", "assignments", "hands", "notifications", "sessions", "tests"];
const FAMILY_RESOURCES = [...CLASSROOM_RESOURCES, "chats", "fees", "practice", "results"];
const RESOURCES_BY_ROLE = {
  student: FAMILY_RESOURCES,
  parent: FAMILY_RESOURCES,
  teacher: [...CLASSROOM_RESOURCES, "chats", "doubts"],
  admin: ["batches", "fees", "notifications", "users"],
};

const getHomeQuery = ({ user, studentId }) => ({
  ...HOME,
  params: { studentId },
  dependsOn: RESOURCES_BY_ROLE[user.role],
});

export const prefetchHome = (account, viewer) => prefetchQuery(account, getHomeQuery(viewer));

/** The one request behind Home and the tab badges. */
export function useHome() {
  const { studentId } = useSelectedStudent();
  return useServerQuery(getHomeQuery({ user: useUser(), studentId }));
}

/** Applies `getChanges(home, {studentId})` to each cached Home; a parent has one for each child. */
export function updateCachedHome(queryClient, getChanges) {
  updateCachedData(queryClient, HOME, (home, params) => ({ ...home, ...getChanges(home, params) }));
}
