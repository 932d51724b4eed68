import { LIMITS } from "@frontbench/shared/limits.js";
import { isValidMarks, isValidNegativeMarks, TEST_LIMITS, validateQuestion } from "@frontbench/shared/tests.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import {
  createOptionalTextSchema,
  fileUrlSchema,
  idSchema,
  studentPageQuerySchema,
  subjectSchema,
  timestampSchema,
  titleSchema,
} from "../../schemas.js";
import {
  copyTest,
  createTest,
  deleteTest,
  publishTest,
  updateTest,
} from "../../services/tests/testAuthoring.service.js";
import { getTest, listTests } from "../../services/tests/tests.service.js";

export const marksSchema = z.number().refine(isValidMarks, "expected valid marks for one question");
export const negativeMarksSchema = z
  .number()
  .refine(isValidNegativeMarks, "expected valid negative marks for one question");

const questionSchema = z
  .object({
    text: z.string().trim(),
    imageUrl: fileUrlSchema.nullish(),
    options: z.array(z.string().trim()),
    correct: z.array(z.int()),
    isMultiSelect: z.boolean().nullish(),
    marks: z.number(),
    negative: z.number().default(0),
    subject: createOptionalTextSchema(LIMITS.subjectLength),
    topic: createOptionalTextSchema(TEST_LIMITS.topicLength),
    explanation: createOptionalTextSchema(TEST_LIMITS.explanationLength),
  })
  .superRefine((question, refinement) => {
    for (const { field, message } of validateQuestion(question)) {
      refinement.addIssue({ code: "custom", path: [field], message });
    }
  });
const testFieldsSchema = z.object({
  batchId: idSchema,
  title: titleSchema,
  subject: subjectSchema,
  opensAt: timestampSchema,
  closesAt: timestampSchema,
  durationMin: z.int().min(1).max(TEST_LIMITS.durationMin),
  defaultMarks: marksSchema.optional(),
  defaultNegative: negativeMarksSchema.optional(),
  questions: z.array(questionSchema).max(LIMITS.questionsPerTest),
});
const newTestSchema = testFieldsSchema.extend({ published: z.boolean().default(false) });
const testChangesSchema = testFieldsSchema.partial();
const copySchema = z.object({ batchId: idSchema });
const testQuerySchema = z.object({ studentId: idSchema.optional() });
const testListQuerySchema = studentPageQuerySchema.extend({
  batchId: idSchema.optional(),
  period: z.enum(["all", "current", "closed", "draft"]).default("all"),
});

export function registerTestRoutes(router, context) {
  const requireStaff = requireRole("teacher", "admin");

  router.get("/tests", (request, response) => {
    response.json(listTests(context, request.user, testListQuerySchema.parse(request.query)));
  });

  router.get("/tests/:testId", (request, response) => {
    response.json(getTest(context, request.user, request.params.testId, testQuerySchema.parse(request.query)));
  });

  router.post("/tests", requireStaff, (request, response) => {
    const input = newTestSchema.parse(request.body);
    response.status(201).json(runRequestOnce(context, request, () => createTest(context, request.user, input)));
  });

  router.put("/tests/:testId", requireStaff, (request, response) => {
    response.json(
      runRequestOnce(context, request, () =>
        updateTest(context, request.user, request.params.testId, testChangesSchema.parse(request.body)),
      ),
    );
  });

  router.delete("/tests/:testId", requireStaff, (request, response) => {
    runRequestOnce(context, request, () => deleteTest(context, request.user, request.params.testId));
    response.status(204).end();
  });

  router.post("/tests/:testId/publish", requireStaff, (request, response) => {
    response.json(runRequestOnce(context, request, () => publishTest(context, request.user, request.params.testId)));
  });

  router.post("/tests/:testId/copy", requireStaff, (request, response) => {
    const input = copySchema.parse(request.body);
    const copy = runRequestOnce(context, request, () => copyTest(context, request.user, request.params.testId, input));
    response.status(201).json(copy);
  });
}
