import { ANNOUNCEMENT_KINDS, ANNOUNCEMENT_LIMITS } from "@frontbench/shared/announcements.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { createTextSchema, idSchema, studentPageQuerySchema, titleSchema } from "../../schemas.js";
import {
  createAnnouncement,
  getAnnouncement,
  listAnnouncements,
  markAnnouncementRead,
} from "../../services/messaging/announcements.service.js";

const newAnnouncementSchema = z.object({
  batchIds: z
    .array(idSchema)
    .min(1)
    .max(ANNOUNCEMENT_LIMITS.batchCount)
    .transform((batchIds) => [...new Set(batchIds)]),
  kind: z.enum(ANNOUNCEMENT_KINDS),
  title: titleSchema,
  body: createTextSchema(ANNOUNCEMENT_LIMITS.bodyLength),
});

export function registerAnnouncementRoutes(router, context) {
  router.post("/announcements", requireRole("teacher", "admin"), (request, response) => {
    const input = newAnnouncementSchema.parse(request.body);
    response.status(201).json(runRequestOnce(context, request, () => createAnnouncement(context, request.user, input)));
  });

  router.get("/announcements", (request, response) => {
    response.json(listAnnouncements(context, request.user, studentPageQuerySchema.parse(request.query)));
  });

  router.get("/announcements/:announcementId", (request, response) => {
    response.json(getAnnouncement(context, request.user, request.params.announcementId));
  });

  router.post("/announcements/:announcementId/read", (request, response) => {
    markAnnouncementRead(context, request.user, request.params.announcementId);
    response.status(204).end();
  });
}
