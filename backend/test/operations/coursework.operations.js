import {
  addAssignment,
  addMaterial,
  postAnsweredDoubt,
  postDoubt,
  submitPhoto,
  uploadPdf,
} from "../support/coursework.js";
import { uploadImage } from "../support/files.js";
import { BATCH_USER_KEYS, USER_KEYS } from "./users.js";

const buildMaterialRequest = async (school) => ({ parameters: { materialId: (await addMaterial(school)).id } });
const buildAssignmentRequest = async (school) => ({ parameters: { assignmentId: (await addAssignment(school)).id } });
const buildAnsweredDoubtRequest = async (school) => ({ parameters: { doubtId: (await postAnsweredDoubt(school)).id } });
const createSubmission = async (school) => submitPhoto(school.student, await addAssignment(school));

const MATERIAL_OPERATIONS = [
  {
    name: "GET /material-catalog",
    allowedUsers: USER_KEYS.filter((key) => key !== "admin"),
    buildRequest: ({ course }) => ({ privateText: course.id }),
  },
  {
    name: "GET /materials",
    allowedUsers: BATCH_USER_KEYS,
    buildRequest: ({ course }) => ({ query: { courseId: course.id, subject: "Physics", limit: 50 } }),
  },
  {
    name: "POST /materials",
    allowedUsers: ["teacher"],
    buildRequest: ({ course }) => ({
      body: { courseId: course.id, subject: "Physics", title: "Ohm's law", kind: "note", noteText: "V = IR" },
    }),
  },
  { name: "GET /materials/:materialId", allowedUsers: BATCH_USER_KEYS, buildRequest: buildMaterialRequest },
  {
    name: "PUT /materials/:materialId",
    allowedUsers: ["teacher", "admin"],
    buildRequest: async (school, user) => ({
      ...(await buildMaterialRequest(school)),
      body: { subject: "Mathematics", title: "Algebra", kind: "pdf", fileUrl: await uploadPdf(user) },
    }),
  },
  { name: "DELETE /materials/:materialId", allowedUsers: ["teacher", "admin"], buildRequest: buildMaterialRequest },
];

const ASSIGNMENT_OPERATIONS = [
  {
    name: "POST /assignments",
    allowedUsers: ["teacher"],
    buildRequest: ({ server, batch }) => ({
      body: {
        batchId: batch.id,
        subject: "Physics",
        title: "Lenses",
        brief: "Draw all six cases.",
        dueAt: server.clock.getTimestamp(),
        maxMarks: 10,
      },
    }),
  },
  {
    name: "GET /assignments",
    allowedUsers: BATCH_USER_KEYS,
    buildRequest: ({ batch, student }) => ({
      query: { batchId: batch.id, studentId: student.id, filter: "all", subjects: "all", limit: 50 },
    }),
  },
  {
    name: "GET /assignments/:assignmentId",
    allowedUsers: BATCH_USER_KEYS,
    buildRequest: async (school) => ({
      ...(await buildAssignmentRequest(school)),
      query: { studentId: school.student.id },
    }),
  },
  {
    name: "PATCH /assignments/:assignmentId",
    allowedUsers: ["teacher", "admin"],
    buildRequest: async (school) => ({
      ...(await buildAssignmentRequest(school)),
      body: {
        subject: "Physics",
        title: "Lenses",
        brief: "Draw all six cases.",
        dueAt: school.server.clock.getTimestamp(),
        maxMarks: 20,
        expectedVersion: 1,
      },
    }),
  },
  {
    name: "DELETE /assignments/:assignmentId",
    allowedUsers: ["teacher", "admin"],
    buildRequest: buildAssignmentRequest,
  },
  {
    name: "GET /assignments/:assignmentId/roster",
    allowedUsers: ["teacher", "admin"],
    buildRequest: async (school) => ({
      ...(await buildAssignmentRequest(school)),
      query: { state: "missing", limit: 50 },
    }),
  },
  {
    name: "POST /assignments/:assignmentId/submissions",
    allowedUsers: ["student"],
    buildRequest: async (school, user) => ({
      ...(await buildAssignmentRequest(school)),
      body: { fileUrls: [await uploadPdf(user)] },
    }),
  },
  {
    name: "GET /submissions/:submissionId",
    allowedUsers: BATCH_USER_KEYS,
    buildRequest: async (school) => ({ parameters: { submissionId: (await createSubmission(school)).id } }),
  },
  {
    name: "POST /submissions/:submissionId/grade",
    allowedUsers: ["teacher"],
    async buildRequest(school) {
      const { id, submittedAt } = await createSubmission(school);
      return { parameters: { submissionId: id }, body: { marks: 8, comment: "Label the focus.", submittedAt } };
    },
  },
];

const DOUBT_OPERATIONS = [
  {
    name: "POST /doubts",
    allowedUsers: ["student", "otherStudent"],
    buildRequest: async (_school, user) => ({
      body: { subject: "Physics", imageUrl: await uploadImage(user), text: "Why?" },
    }),
  },
  {
    name: "GET /doubts",
    allowedUsers: ["student", "teacher", "admin", "otherStudent", "otherTeacher"],
    async buildRequest(school) {
      const { id } = await postAnsweredDoubt(school);
      await school.student.api.post(`/doubts/${id}/close`).expect(200);
      return { query: { batchId: school.batch.id, status: "closed", limit: 50 }, privateText: id };
    },
  },
  {
    name: "GET /doubts/:doubtId",
    allowedUsers: ["student", "teacher", "admin"],
    buildRequest: buildAnsweredDoubtRequest,
  },
  {
    name: "POST /doubts/:doubtId/answer",
    allowedUsers: ["teacher"],
    buildRequest: async ({ student }, user) => ({
      parameters: { doubtId: (await postDoubt(student)).id },
      body: { text: "Use F = ma.", imageUrl: await uploadImage(user), reopenedAt: null },
    }),
  },
  {
    name: "POST /doubts/:doubtId/reopen",
    allowedUsers: ["student"],
    buildRequest: async (school) => ({ ...(await buildAnsweredDoubtRequest(school)), body: { text: "Which sign?" } }),
  },
  { name: "POST /doubts/:doubtId/close", allowedUsers: ["student"], buildRequest: buildAnsweredDoubtRequest },
];

export const OPERATIONS = [...MATERIAL_OPERATIONS, ...ASSIGNMENT_OPERATIONS, ...DOUBT_OPERATIONS];
