import { LIMITS } from "@frontbench/shared/limits.js";
import {
  isValidMarks,
  isValidNegativeMarks,
  QUESTION_KINDS,
  TEST_LIMITS,
  validateQuestion,
} from "@frontbench/shared/tests/tests.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import {
  createOptionalTextSchema,
  expectedVersionSchema,
  fileUrlSchema,
  idSchema,
  studentPageQuerySchema,
  subjectSchema,
  timestampSchema,
  titleSchema,
} from "../../schemas.js";
import { previewFormulas, storeQuestionFormulas } from "../../services/tests/formulas.service.js";
import {
  copyTest,
  createTest,
  deleteTest,
  publishTest,
  updateTest,
} from "../../services/tests/testAuthoring.service.js";
import { listShareableBatches } from "../../services/tests/testBatches.service.js";
import { getTest, listTests } from "../../services/tests/tests.service.js";

export const marksSchema = z.number().refine(isValidMarks, "expected valid marks for one question");
export const negativeMarksSchema = z
  .number()
  .refine(isValidNegativeMarks, "expected valid negative marks for one question");

const questionSchema = z
  .object({
    // Any other id is ignored, and the question gets a new one.
    id: z.guid().optional().catch(undefined),
    kind: z.enum(QUESTION_KINDS).default("choice"),
    text: z.string().trim(),
    imageUrl: fileUrlSchema.nullish(),
    options: z.array(z.string().trim()).default([]),
    optionImageUrls: z.array(fileUrlSchema.nullable()).max(LIMITS.maxOptionsPerQuestion).nullish(),
    correct: z.array(z.int()).default([]),
    correctRange: z.object({ min: z.number(), max: z.number() }).nullish(),
    isMultiSelect: z.boolean().nullish(),
    marks: z.number(),
    negative: z.number().default(0),
    subject: createOptionalTextSchema(LIMITS.subjectLength),
    topic: createOptionalTextSchema(TEST_LIMITS.topicLength),
    explanation: createOptionalTextSchema(TEST_LIMITS.explanationLength),
    explanationImageUrl: fileUrlSchema.nullish(),
  })
  .superRefine((question, refinement) => {
    for (const { field, message } of validateQuestion(question)) {
      refinement.addIssue({ code: "custom", path: [field], message });
    }
  });
const testFieldsSchema = z.object({
  batchId: idSchema,
  additionalBatchIds: z
    .array(idSchema)
    .max(TEST_LIMITS.batchCount - 1)
    .optional(),
  title: titleSchema,
  subject: subjectSchema,
  opensAt: timestampSchema,
  closesAt: timestampSchema,
  durationMin: z.int().min(1).max(TEST_LIMITS.durationMin),
  isShuffled: z.boolean().optional(),
  defaultMarks: marksSchema.optional(),
  defaultNegative: negativeMarksSchema.optional(),
  questions: z.array(questionSchema).max(LIMITS.questionsPerTest),
});
const newTestSchema = testFieldsSchema.extend({ published: z.boolean().default(false) });
const testChangesSchema = testFieldsSchema.partial().extend({ expectedVersion: expectedVersionSchema });
const batchSchema = z.object({ batchId: idSchema });
const previewSchema = z.object({
  texList: z.array(z.string().min(1).max(TEST_LIMITS.questionTextLength)).max(LIMITS.formulasPerTest),
});
const testQuerySchema = z.object({ studentId: idSchema.optional() });
const testListQuerySchema = studentPageQuerySchema.extend({
  batchId: idSchema.optional(),
  period: z.enum(["all", "current", "closed", "draft"]).default("all"),
  subjects: z.enum(["own", "all"]).default("own"),
});

export function registerTestRoutes(router, context) {
  const requireStaff = requireRole("teacher", "admin");

  router.get("/tests", (request, response) => {
    response.json(listTests(context, request.user, testListQuerySchema.parse(request.query)));
  });

  router.get("/tests/:testId", (request, response) => {
    response.json(getTest(context, request.user, request.params.testId, testQuerySchema.parse(request.query)));
  });

  router.post("/tests", requireStaff, async (request, response) => {
    const input = newTestSchema.parse(request.body);
    await storeQuestionFormulas(context, input.questions);
    response.status(201).json(runRequestOnce(context, request, () => createTest(context, request.user, input)));
  });

  router.put("/tests/:testId", requireStaff, async (request, response) => {
    const input = testChangesSchema.parse(request.body);
    const { user, params } = request;
    await storeQuestionFormulas(context, input.questions);
    response.json(runRequestOnce(context, request, () => updateTest(context, user, params.testId, input)));
  });

  router.delete("/tests/:testId", requireStaff, (request, response) => {
    runRequestOnce(context, request, () => deleteTest(context, request.user, request.params.testId));
    response.status(204).end();
  });

  router.post("/tests/:testId/publish", requireStaff, (request, response) => {
    response.json(runRequestOnce(context, request, () => publishTest(context, request.user, request.params.testId)));
  });

  router.post("/tests/:testId/copy", requireStaff, (request, response) => {
    const input = batchSchema.parse(request.body);
    const copy = runRequestOnce(context, request, () => copyTest(context, request.user, request.params.testId, input));
    response.status(201).json(copy);
  });

  router.get("/shareable-batches", requireStaff, ({ user, query }, response) => {
    response.json({ items: listShareableBatches(context, user, batchSchema.parse(query).batchId), nextCursor: null });
  });

  router.post("/formula-previews", requireStaff, async (request, response) => {
    response.json(await previewFormulas(context, previewSchema.parse(request.body).texList));
  });
}
