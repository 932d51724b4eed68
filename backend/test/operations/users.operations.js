import { randomUUID } from "node:crypto";
import { requestDeletion } from "../../src/services/accounts/deletions.service.js";
import { uploadImage } from "../support/files.js";
import { enrolParent, enrolUser } from "../support/school.js";
import { createOperations } from "./createOperations.js";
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

const ADMIN_REQUEST_BUILDERS = {
  "POST /users": () => ({ body: { role: "student", ...buildUserFields() } }),
  "GET /users": ({ batch }) => ({ query: { role: "student", batchId: batch.id, search: "a", limit: 50 } }),
  "GET /users/:userId": ({ student }) => ({ parameters: { userId: student.id } }),
  "PATCH /users/:userId": async (school) => ({
    parameters: { userId: (await enrolStudent(school)).id },
    body: { ...buildUserFields(), isActive: false, expectedVersion: 1 },
  }),
  "DELETE /users/:userId": async (school) => ({
    parameters: { userId: requestDeletion(school.server.context, await enrolStudent(school)).id },
  }),
  "POST /users/:userId/relatives": async ({ server, student }) => ({
    parameters: { userId: student.id },
    body: { relativeIds: [(await enrolParent(server, {}, [])).id] },
  }),
  "GET /deletion-requests": () => ({ query: { limit: 50 } }),
  "POST /parent-links": async ({ server, student }) => ({
    body: { parentId: (await enrolParent(server, {}, [])).id, studentId: student.id },
  }),
  "DELETE /parent-links/:parentId/:studentId": async ({ server, student }) => ({
    parameters: { parentId: (await enrolParent(server, {}, [student])).id, studentId: student.id },
  }),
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
};

export const OPERATIONS = [
  ...createOperations(ADMIN_REQUEST_BUILDERS, { allowedUsers: ["admin"] }),
  ...createOperations(USER_REQUEST_BUILDERS, { allowedUsers: USER_KEYS }),
  { name: "GET /deleted-users", isPublic: true, buildRequest: ({ student }) => ({ query: { userIds: student.id } }) },
];
