import { NOTIFICATION_GROUPS_BY_ROLE } from "@frontbench/shared/messaging/notifications.js";
import { z } from "zod";
import { runRequestOnce } from "../../middleware/idempotency.js";
import { createTextSchema, pageQuerySchema } from "../../schemas.js";
import {
  listNotifications,
  markNotificationRead,
  markNotificationsRead,
} from "../../services/messaging/inbox.service.js";
import {
  getNotificationSettings,
  registerPushToken,
  updateNotificationSettings,
} from "../../services/messaging/push.service.js";

const MAX_DEVICE_TOKEN_LENGTH = 4096;

const inboxQuerySchema = pageQuerySchema.extend({ language: z.enum(["en", "hi"]).optional() });
const pushTokenSchema = z.object({
  platform: z.enum(["android", "ios"]),
  deviceToken: createTextSchema(MAX_DEVICE_TOKEN_LENGTH),
});

function createSettingsSchema(role) {
  return z.partialRecord(z.enum(NOTIFICATION_GROUPS_BY_ROLE[role]), z.boolean());
}

export function registerNotificationRoutes(router, context) {
  router.get("/notifications", (request, response) => {
    response.json(listNotifications(context, request.user, inboxQuerySchema.parse(request.query)));
  });

  router.post("/notifications/read", (request, response) => {
    runRequestOnce(context, request, () => markNotificationsRead(context, request.user));
    response.status(204).end();
  });

  router.post("/notifications/:notificationId/read", async (request, response) => {
    await markNotificationRead(context, request.user, request.params.notificationId);
    response.status(204).end();
  });

  router.get("/me/notification-settings", (request, response) => {
    response.json(getNotificationSettings(context, request.user));
  });

  router.patch("/me/notification-settings", (request, response) => {
    const changes = createSettingsSchema(request.user.role).parse(request.body);
    response.json(runRequestOnce(context, request, () => updateNotificationSettings(context, request.user, changes)));
  });

  router.put("/me/push-token", async (request, response) => {
    await registerPushToken(context, request.user, pushTokenSchema.parse(request.body));
    response.status(204).end();
  });
}
