// Fixtures. They call the real services, so they cannot create a state that the product cannot.

import { createBatch } from "../../src/services/school/batches.service.js";
import { createCourse } from "../../src/services/school/courses.service.js";
import { setTeacherSubjects } from "../../src/services/school/subjects.service.js";
import { issueToken } from "../../src/services/accounts/tokens.service.js";
import { createUser, linkParent } from "../../src/services/accounts/users.service.js";
import { startTestServer } from "./testServer.js";

let phoneCount = 0;

/** Returns the user with a `token` and an `api` client that sends it. The default phone number is unique. */
export async function enrolUser(server, fields) {
  phoneCount += 1;
  const user = await createUser(server.context, {
    name: `Test ${fields.role}`,
    phone: `+91${9100000000 + phoneCount}`,
    ...fields,
  });
  const token = issueToken(server.context, user.id);
  return { ...user, token, api: server.createApiClient(token) };
}

export async function enrolParent(server, fields, children) {
  const parent = await enrolUser(server, { role: "parent", ...fields });
  children.forEach((child) => linkParent(server.context, { parentId: parent.id, studentId: child.id }));
  return parent;
}

export function createTestBatch(server, { name, course, teachers, students }) {
  const getIds = (users) => users.map((user) => user.id);
  return createBatch(server.context, {
    name,
    courseId: course.id,
    teacherIds: getIds(teachers),
    studentIds: getIds(students),
  });
}

/**
 * Starts a server with two batches that share nobody. `batch` has `teacher` and three `students`, the first of whom
 * is `student`, the child of `parent`. The `other*` users have the same roles in `otherBatch`.
 */
export async function startSchool(testContext, overrides) {
  const server = await startTestServer(testContext, overrides);
  const admin = await enrolUser(server, { role: "admin", name: "Lata Menon" });

  const course = createCourse(server.context, { title: "Class 10", subjects: ["Physics", "Mathematics"] });
  const teacher = await enrolUser(server, { role: "teacher", name: "Meera Iyer" });
  const students = [];
  for (const name of ["Aarav Sharma", "Diya Patel", "Kabir Khan"]) {
    students.push(await enrolUser(server, { role: "student", name }));
  }
  const batch = createTestBatch(server, { name: "Class 10 A", course, teachers: [teacher], students });
  const parent = await enrolParent(server, { name: "Sunita Sharma" }, [students[0]]);

  const otherCourse = createCourse(server.context, { title: "Class 8", subjects: ["Science"] });
  const otherTeacher = await enrolUser(server, { role: "teacher", name: "Rajesh Nair" });
  const otherStudent = await enrolUser(server, { role: "student", name: "Ishita Bose" });
  const otherBatch = createTestBatch(server, {
    name: "Class 8 B",
    course: otherCourse,
    teachers: [otherTeacher],
    students: [otherStudent],
  });
  const otherParent = await enrolParent(server, { name: "Amit Bose" }, [otherStudent]);

  return {
    server,
    admin,
    course,
    batch,
    teacher,
    students,
    student: students[0],
    parent,
    otherCourse,
    otherBatch,
    otherTeacher,
    otherStudent,
    otherParent,
  };
}

/** Adds a teacher to `school.batch`. `subjects` is a list of names, or null for all. */
export async function enrolSubjectTeacher({ server, batch }, subjects, name = "Vikram Rao") {
  const teacher = await enrolUser(server, { role: "teacher", name });
  setTeacherSubjects(server.context, { batchId: batch.id, teacherId: teacher.id, subjects });
  return teacher;
}

/** Schedules a 45-minute session of `school.batch`, starting now unless `fields` says otherwise. */
export async function scheduleSession({ server, teacher, batch }, fields) {
  const session = {
    batchId: batch.id,
    title: "Laws of motion",
    startAt: server.clock.getTimestamp(),
    durationMin: 45,
    ...fields,
  };
  return (await teacher.api.post("/sessions", session).expect(201)).body;
}

export async function startLiveSession(school, fields) {
  const session = await scheduleSession(school, fields);
  return (await school.teacher.api.post(`/sessions/${session.id}/start`).expect(200)).body;
}
