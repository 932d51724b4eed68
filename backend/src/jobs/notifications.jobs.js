import { SECOND_MS } from "@frontbench/shared/time.js";
import { deleteExpiredNotifications } from "../services/messaging/inbox.service.js";
import { writeQueuedChunk } from "../services/notifications.service.js";
import { deliverDuePushes } from "../services/messaging/push.service.js";

// Each run does a small, fixed amount of work, so that requests and socket frames are handled between runs.
export const NOTIFICATION_JOBS = [
  { intervalMs: 100, runJob: writeQueuedChunk },
  { intervalMs: 100, runJob: deliverDuePushes },
  { intervalMs: 10 * SECOND_MS, runJob: deleteExpiredNotifications },
];
