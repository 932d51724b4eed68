import { useStore } from "zustand";
import { createSelectedChildStore } from "../store/selectedChild.store.js";
import { useAccountInstance, useUser } from "./useAccount.js";

/** The student whose data is shown: the user, or a parent's selected child. Staff and a childless parent have none. */
export function useSelectedStudent() {
  const user = useUser();
  const { childId, selectChild } = useStore(useAccountInstance(createSelectedChildStore));
  const student =
    user.role === "student" ? user : (user.children.find((child) => child.id === childId) ?? user.children[0]);
  return { student, studentId: student?.id, selectChild };
}
