import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { fileUrlSchema } from "../../schemas.js";
import {
  attachRecording,
  authorizeRecordingDownload,
  deleteRecording,
  getRecording,
} from "../../services/video/recordings.service.js";

const attachmentSchema = z.object({ fileUrl: fileUrlSchema.nullable() });

export function registerPublicRecordingRoutes(router, context) {
  router.get("/recordings/:fileName", (request, response) => {
    const root = authorizeRecordingDownload(context, request.params.fileName, request.query);
    response.sendFile(request.params.fileName, { root, headers: { "Cache-Control": "private, max-age=43200" } });
  });
}

export function registerRecordingRoutes(router, context) {
  router.get("/sessions/:sessionId/recording", (request, response) => {
    response.json(getRecording(context, request.user, request.params.sessionId));
  });

  router.put("/sessions/:sessionId/recording", requireRole("teacher", "admin"), (request, response) => {
    const { fileUrl } = attachmentSchema.parse(request.body);
    response.json(
      runRequestOnce(context, request, () => attachRecording(context, request.user, request.params.sessionId, fileUrl)),
    );
  });

  router.delete("/sessions/:sessionId/recording", requireRole("teacher", "admin"), (request, response) => {
    response.json(
      runRequestOnce(context, request, () => deleteRecording(context, request.user, request.params.sessionId)),
    );
  });
}
