import { replaceTeacherSubjects, upsertBatchSubject } from "../../db/queries/school/subjects.queries.js";
import { publishBatchChange } from "../changes.service.js";
import { addBatchMembers } from "./batches.service.js";

/** Returns `name` as the batch's course spells it, or null for no name. Call it in the transaction that stores it. */
export function resolveSubjectName({ database }, batchId, name) {
  return name ? upsertBatchSubject(database, batchId, name).name : null;
}

/** Adds the teacher to the batch if needed. `subjects` is a list of names, or null for all. */
export function setTeacherSubjects(context, { batchId, teacherId, subjects }) {
  const { database } = context;
  database.runInTransaction(() => {
    addBatchMembers(context, batchId, { teacherIds: [teacherId] });
    replaceTeacherSubjects(database, { batchId, teacherId, subjects });
    // Parents see each teacher's subjects in Chat.
    publishBatchChange(context, [batchId], ["chats"]);
  });
}
