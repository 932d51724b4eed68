import { updateCachedData } from "../services/cacheUpdates.js";
import { useUser } from "./useAccount.js";
import { useSelectedStudent } from "./useSelectedStudent.js";
import { useServerQuery } from "./useServerQuery.js";

const HOME = { resource: "home", path: "/home" };

const CLASSROOM_RESOURCES = ["announcements", "assignments", "hands", "notifications", "sessions", "tests"];
const FAMILY_RESOURCES = [...CLASSROOM_RESOURCES, "chats", "fees", "practice", "results"];
const RESOURCES_BY_ROLE = {
  student: FAMILY_RESOURCES,
  parent: FAMILY_RESOURCES,
  teacher: [...CLASSROOM_RESOURCES, "chats", "doubts"],
  admin: ["batches", "fees", "notifications", "users"],
};

/** The one request behind Home and the tab badges. */
export function useHome() {
  const { studentId } = useSelectedStudent();
  return useServerQuery({ ...HOME, params: { studentId }, dependsOn: RESOURCES_BY_ROLE[useUser().role] });
}

/** Applies `getChanges(home, {studentId})` to each cached Home; a parent has one for each child. */
export function updateCachedHome(queryClient, getChanges) {
  updateCachedData(queryClient, HOME, (home, params) => ({ ...home, ...getChanges(home, params) }));
}
