import { randomUUID } from "node:crypto";
import { issueToken } from "../../src/services/accounts/tokens.service.js";
import { createImage, uploadImage } from "../support/files.js";
import { enrolUser } from "../support/school.js";
import { USER_KEYS } from "./users.js";

const PASSWORD = "correct horse";

function enrolTeacher({ server }, fields) {
  return enrolUser(server, { role: "teacher", email: `${randomUUID()}@school.example`, ...fields });
}

export const OPERATIONS = [
  { name: "GET /health", isPublic: true },
  { name: "socket connection:ping", allowedUsers: USER_KEYS },
  {
    name: "POST /auth/otp/request",
    recordsFailures: true,
    isPublic: true,
    buildRequest: async (school) => ({ body: { phone: (await enrolTeacher(school)).phone } }),
  },
  {
    name: "POST /auth/otp/verify",
    recordsFailures: true,
    isPublic: true,
    async buildRequest(school) {
      const { phone, id } = await enrolTeacher(school);
      await school.server.api.post("/auth/otp/request", { phone }).expect(204);
      return { body: { phone, code: school.server.smsGateway.getLatestCode(), userId: id } };
    },
  },
  {
    name: "POST /auth/login",
    recordsFailures: true,
    isPublic: true,
    async buildRequest(school) {
      const { email } = await enrolTeacher(school, { password: PASSWORD });
      return { body: { email, password: PASSWORD } };
    },
  },
  {
    name: "POST /auth/password-reset/request",
    recordsFailures: true,
    isPublic: true,
    buildRequest: async (school) => ({ body: { email: (await enrolTeacher(school)).email } }),
  },
  {
    name: "POST /auth/password-reset/confirm",
    recordsFailures: true,
    isPublic: true,
    async buildRequest(school) {
      const { email } = await enrolTeacher(school);
      await school.server.api.post("/auth/password-reset/request", { email }).expect(204);
      return { body: { email, code: school.server.mailer.getLatestCode(), password: PASSWORD } };
    },
  },
  {
    name: "POST /auth/logout",
    allowedUsers: USER_KEYS,
    ignoresIdempotencyKey: true,
    // A second token is revoked, so that the user's first one stays valid for later calls.
    buildRequest: ({ server }, user) => ({ token: issueToken(server.context, user.id) }),
  },
  {
    name: "POST /uploads",
    allowedUsers: USER_KEYS,
    ignoresIdempotencyKey: true,
    buildRequest: async () => ({ file: { bytes: await createImage().jpeg().toBuffer(), name: "photo.jpg" } }),
  },
  {
    name: "GET /files/:fileName",
    isPublic: true,
    async buildRequest({ server, student }) {
      const url = new URL(await uploadImage(student), server.url);
      return { parameters: { fileName: url.pathname.split("/").at(-1) }, query: Object.fromEntries(url.searchParams) };
    },
  },
];
