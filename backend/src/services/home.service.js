import { listSessions } from "./sessions.service.js";

export function getHome(context, user, { studentId }) {
  const { items } = listSessions(context, user, { studentId, period: "upcoming", limit: 50 });
  return { nextSession: items.find((session) => session.status !== "cancelled") ?? null };
}
