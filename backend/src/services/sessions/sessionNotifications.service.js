import { toTimestamp } from "@frontbench/shared/time.js";
import { selectSubjectTeacherIds } from "../../db/queries/access.queries.js";
import { notifyUsers } from "../notifications.service.js";

export function buildSessionNotification(session, type, extraParameters) {
  const parameters = { title: session.title, startAt: toTimestamp(session.startAt), ...extraParameters };
  return { type, entityId: session.id, parameters };
}

/** Notifies the batch's teachers of `subject`, or all of them when it is null. The optional `editor` is left out. */
export function notifyTeachers(context, { batchId, subject }, notification, editor) {
  const teacherIds = selectSubjectTeacherIds(context.database, batchId, subject).filter((id) => id !== editor?.id);
  notifyUsers(context, teacherIds, notification);
}
