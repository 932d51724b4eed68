import { z } from "zod";
import { getRosterTemplate } from "../../importers/roster/rosterTemplate.js";
import { requireRole } from "../../middleware/authentication.js";
import { getWriteIdentity } from "../../middleware/idempotency.js";
import { receiveImportFile } from "../../middleware/multipart.js";
import { idSchema } from "../../schemas.js";
import { importRoster, previewRoster } from "../../services/school/rosterImports.service.js";

const importQuerySchema = z.object({
  batchId: idSchema.optional(),
  otherBatchAction: z.enum(["move", "add", "leave"]).default("leave"),
});

export function registerRosterImportRoutes(router, context) {
  router.get("/roster-imports/template", requireRole("admin"), async (_request, response) => {
    response.attachment("roster-template.xlsx").send(await getRosterTemplate());
  });

  router.post("/roster-imports/preview", requireRole("admin"), receiveImportFile(), async (request, response) => {
    const options = importQuerySchema.parse(request.query);
    response.json(await previewRoster(context, request.file.buffer, options));
  });

  // The file is sent again, because the server does not keep it after the preview.
  router.post("/roster-imports", requireRole("admin"), receiveImportFile(), async (request, response) => {
    const options = importQuerySchema.parse(request.query);
    const report = await importRoster(context, request.user, request.file.buffer, options, getWriteIdentity(request));
    response.status(201).json(report);
  });
}
