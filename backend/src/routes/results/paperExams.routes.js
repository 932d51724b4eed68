import { ABSENT, isValidTotalMarks, MAX_TOTAL_MARKS } from "@frontbench/shared/results/paperExams.js";
import { REGRADE_REASON_LENGTH } from "@frontbench/shared/results/performance.js";
import { z } from "zod";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { receiveImportFile } from "../../middleware/multipart.js";
import {
  createOptionalTextSchema,
  expectedVersionSchema,
  idSchema,
  pageQuerySchema,
  subjectSchema,
  titleSchema,
} from "../../schemas.js";
import { previewMarksSheet } from "../../services/results/marksSheets.service.js";
import {
  createPaperExam,
  deletePaperExam,
  getPaperExam,
  listPaperExams,
  updatePaperExam,
} from "../../services/results/paperExams.service.js";
import { publishPaperExam, savePaperMarks } from "../../services/results/paperMarks.service.js";
import { exportMarksSheet } from "../../services/results/resultExports.service.js";
import { requireStaff, sendExport } from "./resultRouteHelpers.js";

const MIN_EXAM_DATE = "2000-01-01";

const detailsSchema = z.object({
  title: titleSchema,
  subject: subjectSchema,
  examDate: z.iso.date().refine((date) => date >= MIN_EXAM_DATE, `must not be before ${MIN_EXAM_DATE}`),
  totalMarks: z.number().refine(isValidTotalMarks, `must be above 0 and at most ${MAX_TOTAL_MARKS}, in hundredths`),
});
const newExamSchema = detailsSchema.extend({ batchId: idSchema });
const changesSchema = detailsSchema.partial().extend({ expectedVersion: expectedVersionSchema });
const listQuerySchema = pageQuerySchema.extend({ batchId: idSchema.optional() });
const marksSchema = z.object({
  marksByStudentId: z.record(idSchema, z.union([z.number(), z.literal(ABSENT), z.null()])),
  reason: createOptionalTextSchema(REGRADE_REASON_LENGTH),
});

export function registerPaperExamRoutes(router, context) {
  /** Calls `writeExam(context, user, examId, input)` once for each Idempotency-Key. */
  function runExamWrite(request, writeExam, input) {
    return runRequestOnce(context, request, () => writeExam(context, request.user, request.params.examId, input));
  }

  router.get("/paper-exams", requireStaff, ({ user, query }, response) => {
    response.json(listPaperExams(context, user, listQuerySchema.parse(query)));
  });

  router.post("/paper-exams", requireStaff, (request, response) => {
    const input = newExamSchema.parse(request.body);
    response.status(201).json(runRequestOnce(context, request, () => createPaperExam(context, request.user, input)));
  });

  router.get("/paper-exams/:examId", requireStaff, ({ user, params }, response) => {
    response.json(getPaperExam(context, user, params.examId));
  });

  router.patch("/paper-exams/:examId", requireStaff, (request, response) => {
    response.json(runExamWrite(request, updatePaperExam, changesSchema.parse(request.body)));
  });

  router.delete("/paper-exams/:examId", requireStaff, (request, response) => {
    runExamWrite(request, deletePaperExam);
    response.status(204).end();
  });

  router.put("/paper-exams/:examId/marks", requireStaff, (request, response) => {
    response.json(runExamWrite(request, savePaperMarks, marksSchema.parse(request.body)));
  });

  router.post("/paper-exams/:examId/publish", requireStaff, (request, response) => {
    response.json(runExamWrite(request, publishPaperExam));
  });

  router.get("/paper-exams/:examId/sheet", requireStaff, async ({ user, params }, response) => {
    sendExport(response, await exportMarksSheet(context, user, params.examId));
  });

  router.post("/paper-exams/:examId/sheet/preview", requireStaff, receiveImportFile(), async (request, response) => {
    response.json(await previewMarksSheet(context, request.user, request.params.examId, request.file.buffer));
  });
}
