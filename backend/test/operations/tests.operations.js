import { uploadImage } from "../support/files.js";
import { buildNumericQuestion, buildQuestion, buildTest, createOpenTest } from "../support/tests.js";
import { BATCH_USER_KEYS } from "./users.js";

const STAFF_USER_KEYS = ["teacher", "admin"];

async function buildTestWithEveryField(school, user) {
  const imageUrl = await uploadImage(user);
  const question = buildQuestion({
    imageUrl,
    optionImageUrls: [imageUrl, null, null, null],
    isMultiSelect: true,
    subject: "Mathematics",
    topic: "Units",
    explanation: "F = ma",
    explanationImageUrl: imageUrl,
  });
  return buildTest(school, {
    defaultMarks: 4,
    defaultNegative: 1,
    additionalBatchIds: [],
    isShuffled: true,
    questions: [question, buildNumericQuestion()],
  });
}

async function createDraftParameters(school) {
  return { testId: (await createOpenTest(school, { published: false })).id };
}

export const OPERATIONS = [
  {
    name: "GET /tests",
    allowedUsers: BATCH_USER_KEYS,
    buildRequest: ({ batch, student }) => ({
      query: { period: "closed", batchId: batch.id, studentId: student.id, limit: 50 },
    }),
  },
  {
    name: "GET /tests/:testId",
    allowedUsers: BATCH_USER_KEYS,
    buildRequest: async (school) => ({
      parameters: { testId: (await createOpenTest(school)).id },
      query: { studentId: school.student.id },
    }),
  },
  {
    name: "POST /tests",
    allowedUsers: STAFF_USER_KEYS,
    buildRequest: async (school, user) => ({ body: await buildTestWithEveryField(school, user) }),
  },
  {
    name: "PUT /tests/:testId",
    allowedUsers: STAFF_USER_KEYS,
    buildRequest: async (school, user) => ({
      parameters: await createDraftParameters(school),
      body: await buildTestWithEveryField(school, user),
    }),
  },
  ...["DELETE /tests/:testId", "POST /tests/:testId/publish"].map((name) => ({
    name,
    allowedUsers: STAFF_USER_KEYS,
    buildRequest: async (school) => ({ parameters: await createDraftParameters(school) }),
  })),
  {
    name: "POST /tests/:testId/copy",
    allowedUsers: STAFF_USER_KEYS,
    // The other teacher names a batch of their own, so that only the source test can cause the refusal.
    buildRequest: async (school, user) => ({
      parameters: await createDraftParameters(school),
      body: { batchId: user === school.otherTeacher ? school.otherBatch.id : school.batch.id },
    }),
  },
  {
    name: "GET /shareable-batches",
    allowedUsers: STAFF_USER_KEYS,
    buildRequest: ({ batch }) => ({ query: { batchId: batch.id } }),
  },
  {
    name: "POST /formula-previews",
    allowedUsers: [...STAFF_USER_KEYS, "otherTeacher"],
    ignoresIdempotencyKey: true,
    buildRequest: () => ({ body: { texList: ["x^2"] } }),
  },
  { name: "GET /question-imports/template", allowedUsers: [...STAFF_USER_KEYS, "otherTeacher"] },
  {
    name: "POST /question-imports/preview",
    allowedUsers: [...STAFF_USER_KEYS, "otherTeacher"],
    ignoresIdempotencyKey: true,
    buildRequest: () => ({
      file: { bytes: Buffer.from("Question,A,B,Answer\nUnit of force?,joule,newton,B"), name: "questions.csv" },
    }),
  },
];
