import { DAY_MS, HOUR_MS, toTimestamp } from "@frontbench/shared/time.js";
import { requestDeletion } from "../../backend/src/services/accounts/deletions.service.js";
import { createUser, linkParent } from "../../backend/src/services/accounts/users.service.js";
import { createFeeDue } from "../../backend/src/services/fees/fees.service.js";
import { moveStudent } from "../../backend/src/services/school/batches.service.js";

/** Moves a student to another batch, and adds a family that has left with a fee unpaid and asked for deletion. */
export async function seedAdministration(context, school) {
  const { class10A, class10B } = school.batches;
  context.clock.setTime(school.currentTime - 3 * HOUR_MS);
  moveStudent(context, { studentId: class10B.students.at(-1).id, fromBatchId: class10B.id, toBatchId: class10A.id });

  const phone = "+919000003000";
  const student = await createUser(context, {
    role: "student",
    name: "Karan Malhotra",
    phone,
    admissionNumber: "0388",
  });
  const parent = await createUser(context, { role: "parent", name: "Neelam Malhotra", phone });
  linkParent(context, { parentId: parent.id, studentId: student.id });
  context.clock.setTime(school.currentTime - 25 * DAY_MS);
  const dueAt = toTimestamp(context.clock.getTime()).slice(0, 10);
  createFeeDue(context, school.users.admin, {
    studentId: student.id,
    label: "Library fine",
    amountPaise: 25_000,
    dueAt,
  });
  requestDeletion(context, student);
  context.clock.setTime(school.currentTime - 3 * DAY_MS);
  requestDeletion(context, parent);
  school.users.formerStudent = student;
}
