import { z } from "zod";
import { getRosterTemplate } from "../../importers/rosterTemplate.js";
import { requireRole } from "../../middleware/authentication.js";
import { receiveImportFile } from "../../middleware/multipart.js";
import { idSchema } from "../../schemas.js";
import { importRoster, previewRoster } from "../../services/school/rosterImports.service.js";

const importQuerySchema = z.object({ batchId: idSchema.optional() });

export function registerRosterImportRoutes(router, context) {
  router.get("/roster-imports/template", requireRole("admin"), async (_request, response) => {
    response.attachment("roster-template.xlsx").send(await getRosterTemplate());
  });

  router.post("/roster-imports/preview", requireRole("admin"), receiveImportFile(), async (request, response) => {
    response.json(await previewRoster(context, request.file.buffer, importQuerySchema.parse(request.query)));
  });

  // The file is sent again, because the server does not keep it after the preview.
  router.post("/roster-imports", requireRole("admin"), receiveImportFile(), async (request, response) => {
    response.status(201).json(await importRoster(context, request.file.buffer, importQuerySchema.parse(request.query)));
  });
}
