import { SECOND_MS } from "@frontbench/shared/time.js";
import { deleteExpiredNotifications } from "../services/messaging/inbox.service.js";
import { writeQueuedChunks } from "../services/notifications.service.js";
import { deliverDuePushes } from "../services/messaging/push.service.js";

// Each job works in small steps, so that requests and socket frames are handled between them.
export const NOTIFICATION_JOBS = [
  { intervalMs: 100, runJob: writeQueuedChunks },
  { intervalMs: 100, runJob: deliverDuePushes },
  { intervalMs: 10 * SECOND_MS, runJob: deleteExpiredNotifications },
];
