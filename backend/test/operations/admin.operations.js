import { randomUUID } from "node:crypto";
import { createCourse } from "../../src/services/school/batches.service.js";
import { requestDeletion } from "../../src/services/accounts/deletions.service.js";
import { uploadImage } from "../support/files.js";
import { createTestBatch, enrolParent, enrolUser } from "../support/school.js";
import { USER_KEYS } from "./users.js";

const enrolStudent = ({ server }) => enrolUser(server, { role: "student" });
const createEmail = () => `${randomUUID()}@school.example`;

function buildUserFields() {
  return {
    name: "Riya Das",
    phone: "98765 43210",
    email: createEmail(),
    admissionNumber: randomUUID(),
    password: null,
  };
}

function buildRosterRequest({ batch }) {
  const bytes = "Adm No,Name,Father,Father mobile\n007,Om Rao,Vijay Rao,9876500000";
  return { query: { batchId: batch.id }, file: { bytes, name: "roster.csv" } };
}

const ADMIN_REQUEST_BUILDERS = {
  "POST /users": () => ({ body: { role: "student", ...buildUserFields() } }),
  "GET /users": ({ batch }) => ({ query: { role: "student", batchId: batch.id, search: "a", limit: 50 } }),
  "GET /users/:userId": ({ student }) => ({ parameters: { userId: student.id } }),
  "PATCH /users/:userId": async (school) => ({
    parameters: { userId: (await enrolStudent(school)).id },
    body: { ...buildUserFields(), isActive: false },
  }),
  "DELETE /users/:userId": async (school) => ({
    parameters: { userId: requestDeletion(school.server.context, await enrolStudent(school)).id },
  }),
  "GET /deletion-requests": () => ({ query: { limit: 50 } }),
  "POST /parent-links": async ({ server, student }) => ({
    body: { parentId: (await enrolParent(server, {}, [])).id, studentId: student.id },
  }),
  "DELETE /parent-links/:parentId/:studentId": async ({ server, student }) => ({
    parameters: { parentId: (await enrolParent(server, {}, [student])).id, studentId: student.id },
  }),

  "POST /courses": () => ({ body: { title: "Class 9", subjects: ["Hindi"] } }),
  "GET /courses/:courseId": ({ course }) => ({ parameters: { courseId: course.id } }),
  "PATCH /courses/:courseId": ({ course: { id, title, subjects } }) => ({
    parameters: { courseId: id },
    body: { title, subjects },
  }),
  "DELETE /courses/:courseId": ({ server }) => ({
    parameters: { courseId: createCourse(server.context, { title: "Class 9", subjects: ["Hindi"] }).id },
  }),

  "POST /batches": async (school) => ({
    body: {
      name: "Class 10 B",
      courseId: school.course.id,
      teacherIds: [school.teacher.id],
      studentIds: [(await enrolStudent(school)).id],
    },
  }),
  "GET /batches/:batchId": ({ batch }) => ({ parameters: { batchId: batch.id } }),
  "PATCH /batches/:batchId": ({ batch: { id, name, courseId } }) => ({
    parameters: { batchId: id },
    body: { name, courseId },
  }),
  "DELETE /batches/:batchId": ({ server, course }) => ({
    parameters: { batchId: createTestBatch(server, { name: "Class 10 B", course, teachers: [], students: [] }).id },
  }),
  "POST /batches/:batchId/members": async (school) => ({
    parameters: { batchId: school.batch.id },
    body: { teacherIds: [school.teacher.id], studentIds: [(await enrolStudent(school)).id] },
  }),
  "DELETE /batches/:batchId/members/:userId": async (school) => ({
    parameters: { batchId: school.batch.id, userId: (await enrolStudent(school)).id },
  }),

  "GET /roster-imports/template": () => ({}),
  "POST /roster-imports/preview": buildRosterRequest,
  "POST /roster-imports": buildRosterRequest,
};

const USER_REQUEST_BUILDERS = {
  "GET /me": () => ({}),
  "PATCH /me": async (_school, user) => ({
    body: { name: user.name, photoUrl: await uploadImage(user), language: "hi" },
  }),
  // A new account of the same role, because a first password needs no current one.
  "PUT /me/password": async ({ server }, { role }) => ({
    token: (await enrolUser(server, { role, email: createEmail() })).token,
    body: { currentPassword: "", newPassword: "correct horse" },
  }),
  "PUT /me/deletion-request": () => ({}),
  "DELETE /me/deletion-request": () => ({}),
  // The benchmark's usual school has 30 of each, so this limit gives equal pages on both schools.
  "GET /courses": ({ course }) => ({ query: { limit: 30 }, privateText: course.id }),
  "GET /batches": ({ batch }) => ({ query: { limit: 30 }, privateText: batch.id }),
};

function createOperations(requestBuilders, allowedUsers) {
  return Object.entries(requestBuilders).map(([name, buildRequest]) => ({ name, allowedUsers, buildRequest }));
}

export const OPERATIONS = [
  ...createOperations(ADMIN_REQUEST_BUILDERS, ["admin"]),
  ...createOperations(USER_REQUEST_BUILDERS, USER_KEYS),
];
