import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { prefetchAssignments } from "../coursework/assignments.api.js";
import { prefetchOpenDoubts } from "../coursework/doubts.api.js";
import { prefetchMaterials } from "../coursework/materials.api.js";
import { prefetchFees } from "../fees/fees.api.js";
import { prefetchHome } from "../home.api.js";
import { prefetchAnnouncements } from "../messaging/announcements.api.js";
import { prefetchChats } from "../messaging/chat.api.js";
import { prefetchInbox } from "../messaging/notifications.api.js";
import { prefetchResults } from "../results/results.api.js";
import { prefetchSchedule } from "../sessions/sessions.api.js";
import { prefetchTests } from "../tests/tests.api.js";
import { useAccount, useUser } from "../useAccount.js";
import { useStableCallback } from "../useStableCallback.js";
import { useTranslation } from "../useTranslation.js";

const CLASSROOM_PREFETCHES = [
  prefetchAnnouncements,
  prefetchSchedule,
  prefetchAssignments,
  prefetchMaterials,
  prefetchInbox,
];
const FAMILY_PREFETCHES = [...CLASSROOM_PREFETCHES, prefetchTests, prefetchResults, prefetchFees];
const PREFETCHES_BY_ROLE = {
  student: FAMILY_PREFETCHES,
  parent: [...FAMILY_PREFETCHES, prefetchChats],
  teacher: [...CLASSROOM_PREFETCHES, prefetchChats, prefetchOpenDoubts],
  admin: [prefetchAnnouncements, prefetchSchedule, prefetchInbox],
};

/**
 * Caches the lists that Home leads to, for each of a parent's children, so that they open offline.
 * It runs when Home is shown or fetched again, and requests only the lists that are missing or stale.
 */
export function useOfflinePrefetch(homeUpdatedAt) {
  const account = useAccount();
  const user = useUser();
  const { language } = useTranslation();
  const isFocused = useIsFocused();

  async function prefetchStudentLists(studentId) {
    const home = await prefetchHome(account, { user, studentId });
    if (home) {
      PREFETCHES_BY_ROLE[user.role].forEach((prefetch) => prefetch(account, { user, studentId, home, language }));
    }
  }

  const prefetchLists = useStableCallback(() => {
    if (user.role === "parent") {
      user.children.forEach((child) => prefetchStudentLists(child.id));
    } else {
      prefetchStudentLists(user.role === "student" ? user.id : undefined);
    }
  });

  useEffect(() => {
    if (isFocused && homeUpdatedAt > 0) {
      prefetchLists();
    }
  }, [isFocused, homeUpdatedAt, prefetchLists]);
}
