import { createCourse } from "../../src/services/school/batches.service.js";
import { createTestBatch, enrolUser } from "../support/school.js";
import { createOperations } from "./createOperations.js";
import { USER_KEYS } from "./users.js";

const enrolStudent = ({ server }) => enrolUser(server, { role: "student" });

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
  "PUT /batches/:batchId/teachers/:teacherId": async ({ server, batch }) => ({
    parameters: { batchId: batch.id, teacherId: (await enrolUser(server, { role: "teacher" })).id },
    body: { subjects: ["Physics"] },
  }),
  "DELETE /batches/:batchId/members/:userId": async (school) => ({
    parameters: { batchId: school.batch.id, userId: (await enrolStudent(school)).id },
  }),
};

const USER_REQUEST_BUILDERS = {
  // The benchmark's usual school has 30 of each, so this limit gives equal pages on both schools.
  "GET /courses": ({ course }) => ({ query: { limit: 30 }, privateText: course.id }),
  "GET /batches": ({ batch }) => ({ query: { limit: 30 }, privateText: batch.id }),
};

export const OPERATIONS = [
  ...createOperations(ADMIN_REQUEST_BUILDERS, { allowedUsers: ["admin"] }),
  ...createOperations(USER_REQUEST_BUILDERS, { allowedUsers: USER_KEYS }),
];
