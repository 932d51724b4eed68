import { randomUUID } from "node:crypto";
import { createCourse } from "../../src/services/school/courses.service.js";
import { createTestBatch, enrolUser } from "../support/school.js";
import { createOperations } from "./createOperations.js";
import { USER_KEYS } from "./users.js";

const enrolStudent = ({ server }) => enrolUser(server, { role: "student" });

function createBatchWith({ server, course }, students) {
  return createTestBatch(server, { name: randomUUID(), course, teachers: [], students });
}

async function buildPromotionRequest(school) {
  const students = [await enrolStudent(school), await enrolStudent(school)];
  const entry = {
    batchId: createBatchWith(school, students).id,
    nextBatch: { name: randomUUID(), courseId: school.course.id },
    repeatingStudentIds: [students[0].id],
    leavingStudentIds: [],
  };
  return { body: { batches: [entry] } };
}

const ADMIN_REQUEST_BUILDERS = {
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
      name: randomUUID(),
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
  "DELETE /batches/:batchId": (school) => ({ parameters: { batchId: createBatchWith(school, []).id } }),
  "POST /batches/:batchId/members": async (school) => ({
    parameters: { batchId: school.batch.id },
    body: { teacherIds: [school.teacher.id], studentIds: [(await enrolStudent(school)).id] },
  }),
  "PUT /batches/:batchId/teachers/:teacherId": async ({ server, batch }) => ({
    parameters: { batchId: batch.id, teacherId: (await enrolUser(server, { role: "teacher" })).id },
    body: { subjects: ["Physics"] },
  }),
  "DELETE /batches/:batchId/members/:userId": async (school) => ({
    parameters: { batchId: school.batch.id, userId: (await enrolStudent(school)).id },
  }),
  "POST /students/:studentId/move": async (school) => {
    const student = await enrolStudent(school);
    return {
      parameters: { studentId: student.id },
      body: { fromBatchId: createBatchWith(school, [student]).id, toBatchId: school.batch.id },
    };
  },
  "POST /promotions": buildPromotionRequest,
};

const USER_REQUEST_BUILDERS = {
  // The benchmark's usual school has 30 of each, so this limit gives equal pages on both schools.
  "GET /courses": ({ course }) => ({ query: { limit: 30 }, privateText: course.id }),
  "GET /batches": ({ batch }) => ({ query: { limit: 30 }, privateText: batch.id }),
};

export const OPERATIONS = [
  ...createOperations(ADMIN_REQUEST_BUILDERS, { allowedUsers: ["admin"] }),
  ...createOperations(USER_REQUEST_BUILDERS, { allowedUsers: USER_KEYS }),
  {
    name: "POST /promotions/preview",
    buildRequest: buildPromotionRequest,
    allowedUsers: ["admin"],
    ignoresIdempotencyKey: true,
  },
];
