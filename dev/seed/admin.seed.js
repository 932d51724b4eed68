import { DAY_MS, HOUR_MS } from "@frontbench/shared/time.js";
import { requestDeletion } from "../../backend/src/services/accounts/deletions.service.js";
import { createUser, updateUser, linkParent } from "../../backend/src/services/accounts/users.service.js";
import { moveStudent } from "../../backend/src/services/school/batches.service.js";

const FIRST_ADMISSION_NUMBER = 412;

/** Gives every student an admission number, moves one, and adds a family that has left and asked for deletion. */
export async function seedAdministration(context, school) {
  const students = Object.values(school.batches).flatMap((batch) => batch.students);
  for (const [index, student] of students.entries()) {
    await updateUser(context, student.id, { admissionNumber: `0${FIRST_ADMISSION_NUMBER + index}` });
  }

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
  requestDeletion(context, student);
  context.clock.setTime(school.currentTime - 3 * DAY_MS);
  requestDeletion(context, parent);
  school.users.formerStudent = student;
}
