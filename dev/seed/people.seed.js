import { DAY_MS } from "@frontbench/shared/time.js";
import { createBatch } from "../../backend/src/services/school/batches.service.js";
import { createCourse } from "../../backend/src/services/school/courses.service.js";
import { setTeacherSubjects } from "../../backend/src/services/school/subjects.service.js";
import { createUser, linkParent, updateUser } from "../../backend/src/services/accounts/users.service.js";
import { DEV_PASSWORD, LOGINS } from "../logins.js";
import { seedPreviousYear } from "./previousYear.seed.js";

const FIRST_ADMISSION_NUMBER = 412;
const GIVEN_NAMES =
  "Kabir Ishita Vihaan Saanvi Arjun Fatima Aditya Meenakshi Harpreet Riya Joseph Kavya Imran Tanvi Siddharth Pooja Venkatanarasimha Zoya Nikhil Ananya Dev Shreya Tenzin".split(
    " ",
  );
const FAMILY_NAMES =
  "Khan Bose Reddy Gupta Singh Sheikh Joshi Subramaniam Kaur Das Thomas Pillai Yadav Kulkarni Chatterjee Mishra Krishnamurthy".split(
    " ",
  );
const PARENT_GIVEN_NAMES = "Farah Amit Lakshmi Sanjay Rekha Vinod Geeta".split(" ");

/** Enrols `count` students, each with one parent. `firstIndex` keeps names and numbers distinct across batches. */
async function enrolStudents(context, firstIndex, count) {
  const students = [];
  for (let index = firstIndex; index < firstIndex + count; index += 1) {
    const pickName = (names) => names[index % names.length];
    const student = await createUser(context, {
      role: "student",
      name: `${pickName(GIVEN_NAMES)} ${pickName(FAMILY_NAMES)}`,
      phone: `+91${9000001000 + index}`,
    });
    const parent = await createUser(context, {
      role: "parent",
      name: `${pickName(PARENT_GIVEN_NAMES)} ${pickName(FAMILY_NAMES)}`,
      phone: `+91${9000002000 + index}`,
    });
    linkParent(context, { parentId: parent.id, studentId: student.id });
    students.push({ ...student, parent });
  }
  return students;
}

function seedBatch(context, name, { course, teachers, students }) {
  const getIds = (users) => users.map((user) => user.id);
  const batch = createBatch(context, {
    name,
    courseId: course.id,
    teacherIds: getIds(teachers),
    studentIds: getIds(students),
  });
  return { id: batch.id, name, course, teachers, students };
}

async function seedAdmissionNumbers(context, { batches }) {
  const students = Object.values(batches).flatMap((batch) => batch.students);
  for (const [index, student] of students.entries()) {
    await updateUser(context, student.id, { admissionNumber: `0${FIRST_ADMISSION_NUMBER + index}` });
  }
}

/** A batch's `teachers` are its class teachers, who have every subject. These have one each. */
async function seedSubjectTeachers(context, { users, batches }) {
  const chemistryTeacher = await createUser(context, { role: "teacher", name: "Farid Ansari", phone: "+919000000009" });
  for (const { id: batchId } of [batches.class10A, batches.class10B]) {
    setTeacherSubjects(context, { batchId, teacherId: users.mathsTeacher.id, subjects: ["Mathematics"] });
    setTeacherSubjects(context, { batchId, teacherId: chemistryTeacher.id, subjects: ["Chemistry"] });
  }
}

/** Adds `users`, `courses` and `batches` to `school`. */
export async function seedPeople(context, school) {
  context.clock.setTime(school.currentTime - 200 * DAY_MS);
  const loginEntries = Object.entries(LOGINS).map(async ([key, login]) => [
    key,
    await createUser(context, { ...login, password: DEV_PASSWORD }),
  ]);
  const users = Object.fromEntries(await Promise.all(loginEntries));
  // The younger child has no phone and signs in with the parent's number.
  users.sibling = await createUser(context, { role: "student", name: "Anaya Sharma", phone: users.parent.phone });
  [users.student, users.sibling].forEach((child) =>
    linkParent(context, { parentId: users.parent.id, studentId: child.id }),
  );

  const class10 = createCourse(context, { title: "Class 10", subjects: ["Physics", "Chemistry", "Mathematics"] });
  const class8 = createCourse(context, { title: "Class 8", subjects: ["Science", "Mathematics"] });
  const teachers = [users.teacher, users.secondTeacher];
  school.users = users;
  school.courses = { class10, class8 };
  school.batches = {
    class10A: seedBatch(context, "Class 10 A", {
      course: class10,
      teachers,
      students: [users.student, users.classmate, ...(await enrolStudents(context, 0, 30))],
    }),
    class10B: seedBatch(context, "Class 10 B", {
      course: class10,
      teachers: [users.teacher],
      students: await enrolStudents(context, 30, 18),
    }),
    class8A: seedBatch(context, "Class 8 A", {
      course: class8,
      teachers: [users.secondTeacher],
      students: [users.sibling, ...(await enrolStudents(context, 48, 19))],
    }),
  };
  await seedAdmissionNumbers(context, school);
  await seedSubjectTeachers(context, school);
  seedPreviousYear(context, school);
}
