// A preview reads the file and stores nothing, so these routes have no service.

import { z } from "zod";
import { writeQuestionTemplate } from "../../importers/questions/questionTemplate.js";
import { readQuestions } from "../../importers/questions/readQuestions.js";
import { requireRole } from "../../middleware/authentication.js";
import { receiveImportFile } from "../../middleware/multipart.js";
import { marksSchema, negativeMarksSchema } from "./tests.routes.js";

const defaultsSchema = z.object({
  defaultMarks: z.coerce.number().pipe(marksSchema).default(1),
  defaultNegative: z.coerce.number().pipe(negativeMarksSchema).default(0),
});

export function registerQuestionImportRoutes(router) {
  const requireStaff = requireRole("teacher", "admin");
  let template;

  router.get("/question-imports/template", requireStaff, async (_request, response) => {
    template ??= await writeQuestionTemplate();
    response.attachment("question-template.xlsx").send(template);
  });

  router.post("/question-imports/preview", requireStaff, receiveImportFile(), async (request, response) => {
    response.json(await readQuestions(request.file.buffer, defaultsSchema.parse(request.body)));
  });
}
