import { z } from "zod";
import { writeQuestionTemplate } from "../../importers/questions/questionTemplate.js";
import { requireRole } from "../../middleware/authentication.js";
import { receiveImportFile } from "../../middleware/multipart.js";
import { previewQuestions } from "../../services/tests/questionImports.service.js";
import { marksSchema, negativeMarksSchema } from "./tests.routes.js";

const defaultsSchema = z.object({
  defaultMarks: z.coerce.number().pipe(marksSchema).default(1),
  defaultNegative: z.coerce.number().pipe(negativeMarksSchema).default(0),
});

export function registerQuestionImportRoutes(router, context) {
  const requireStaff = requireRole("teacher", "admin");
  let template;

  router.get("/question-imports/template", requireStaff, async (_request, response) => {
    template ??= await writeQuestionTemplate();
    response.attachment("question-template.xlsx").send(template);
  });

  router.post("/question-imports/preview", requireStaff, receiveImportFile(), async (request, response) => {
    const defaults = defaultsSchema.parse(request.body);
    response.json(await previewQuestions(context, request.user, request.file.buffer, defaults));
  });
}
