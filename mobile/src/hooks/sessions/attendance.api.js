import { SECOND_MS } from "@frontbench/shared/time.js";
import { useServerPages } from "../useServerQuery.js";

const ATTENDANCE = { resource: "attendance", dependsOn: ["sessions"] };
const LIVE_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export const useBatchAttendance = (batchId) =>
  useServerPages({ ...ATTENDANCE, path: `/batches/${batchId}/attendance` });

/** The optional `sessionId` narrows the list to that session. */
export function useStudentAttendance(studentId, sessionId) {
  return useServerPages({ ...ATTENDANCE, path: `/students/${studentId}/attendance`, params: { sessionId } });
}

/** No frame reports who joins or leaves, so the register is polled until the session has ended. */
export function useSessionAttendance(sessionId, { presence, hasEnded }) {
  return useServerPages({
    ...ATTENDANCE,
    path: `/sessions/${sessionId}/attendance`,
    params: { presence },
    ...(!hasEnded && { staleTime: 0, refetchInterval: LIVE_REFRESH_INTERVAL_MS }),
  });
}
