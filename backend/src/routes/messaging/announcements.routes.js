import { ANNOUNCEMENT_KINDS, ANNOUNCEMENT_LIMITS } from "@frontbench/shared/messaging/announcements.js";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import { runRequestOnce } from "../../middleware/idempotency.js";
import {
  createTextSchema,
  expectedVersionSchema,
  idSchema,
  studentPageQuerySchema,
  titleSchema,
} from "../../schemas.js";
import {
  createAnnouncement,
  deleteAnnouncement,
  getAnnouncement,
  listAnnouncements,
  markAnnouncementRead,
  updateAnnouncement,
} from "../../services/messaging/announcements.service.js";

const contentSchema = z.object({
  kind: z.enum(ANNOUNCEMENT_KINDS),
  title: titleSchema,
  body: createTextSchema(ANNOUNCEMENT_LIMITS.bodyLength),
});
const newAnnouncementSchema = contentSchema.extend({
  batchIds: z
    .array(idSchema)
    .min(1)
    .max(ANNOUNCEMENT_LIMITS.batchCount)
    .transform((batchIds) => [...new Set(batchIds)]),
});
const announcementChangesSchema = contentSchema.partial().extend({ expectedVersion: expectedVersionSchema });
const readReceiptSchema = z.object({ version: z.int().optional() }).prefault({});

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

  router.patch("/announcements/:announcementId", requireRole("teacher", "admin"), (request, response) => {
    const { user, params } = request;
    const changes = announcementChangesSchema.parse(request.body);
    response.json(
      runRequestOnce(context, request, () => updateAnnouncement(context, user, params.announcementId, changes)),
    );
  });

  router.delete("/announcements/:announcementId", requireRole("teacher", "admin"), (request, response) => {
    runRequestOnce(context, request, () => deleteAnnouncement(context, request.user, request.params.announcementId));
    response.status(204).end();
  });

  router.post("/announcements/:announcementId/read", (request, response) => {
    markAnnouncementRead(context, request.user, request.params.announcementId, readReceiptSchema.parse(request.body));
    response.status(204).end();
  });
}
