import { NOTIFICATION_GROUPS_BY_ROLE } from "@frontbench/shared/messaging/notifications.js";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { selectNotificationsDueForPush, updatePushState } from "../../db/queries/notifications.queries.js";
import { deleteMutedGroup, insertMutedGroup, selectMutedGroups } from "../../db/queries/messaging/push.queries.js";
import { ApiError } from "../../errors.js";
import { renderNotification } from "./notificationText.js";
import { NOTIFICATION_TYPES } from "../notificationTypes.js";

const MAX_PUSHES_PER_RUN = 40;
const RETRY_DELAYS_MS = [10 * SECOND_MS, MINUTE_MS, 5 * MINUTE_MS];
// After an outage, "Class has started" for a class that is over would mislead.
const MAX_PUSH_AGE_MS = HOUR_MS;

/** The time until which FCM and APNs keep the push for a phone that is offline. */
function getPushExpiry({ type, createdAt }) {
  return createdAt + (NOTIFICATION_TYPES[type].group === "classes" ? MAX_PUSH_AGE_MS : DAY_MS);
}

export async function registerPushToken({ pushSender }, user, { platform, deviceToken }) {
  if (!pushSender) {
    throw new ApiError(503, "PUSH_NOT_CONFIGURED", "PUSH_RELAY_URL is not set");
  }
  await pushSender.registerToken(user.id, { platform, deviceToken, authTokenHash: user.tokenHash });
}

/** Returns {[group]: isPushEnabled} for the groups of the user's role. */
export function getNotificationSettings({ database }, user) {
  const mutedGroups = selectMutedGroups(database, user.id);
  return Object.fromEntries(
    NOTIFICATION_GROUPS_BY_ROLE[user.role].map((group) => [group, !mutedGroups.includes(group)]),
  );
}

export function updateNotificationSettings(context, user, changes) {
  const { database } = context;
  database.runInTransaction(() => {
    for (const [group, isPushEnabled] of Object.entries(changes)) {
      if (isPushEnabled) {
        deleteMutedGroup(database, user.id, group);
      } else {
        insertMutedGroup(database, user.id, group);
      }
    }
  });
  return getNotificationSettings(context, user);
}

function shouldSendPush({ database, clock }, { userId, type, createdAt, readAt }) {
  const isExpired = clock.getTime() - createdAt > MAX_PUSH_AGE_MS;
  const isMuted = selectMutedGroups(database, userId).includes(NOTIFICATION_TYPES[type].group);
  return readAt === null && !isExpired && !isMuted;
}

/** Resolves with whether a device of the user accepted it. */
function sendPush(context, notification) {
  const { id, userId, type, entityId, studentId, studentName, examMode } = notification;
  const { title, body } = renderNotification(context, notification);
  const data = { notificationId: id, userId, type, entityId, studentId, ...(examMode && { examMode }) };
  const options = { expiresAt: getPushExpiry(notification) };
  return context.pushSender.send(userId, studentName ? `${title} · ${studentName}` : title, body, data, options);
}

/** Resolves with the notification's next push state. */
async function attemptPush(context, notification) {
  const { id, pushFailureCount } = notification;
  try {
    if (shouldSendPush(context, notification) && (await sendPush(context, notification))) {
      context.gatewayHealth.recordSuccess("push");
    }
    return { id, pushFailureCount, pushDueAt: null };
  } catch (error) {
    context.gatewayHealth.recordFailure("push");
    const willRetry = pushFailureCount < RETRY_DELAYS_MS.length;
    context.logger.warn({ notificationId: id, reason: error.message, willRetry }, "push failed");
    const pushDueAt = willRetry ? context.clock.getTime() + RETRY_DELAYS_MS[pushFailureCount] : null;
    return { id, pushFailureCount: pushFailureCount + 1, pushDueAt };
  }
}

function storePushStates(database, pushStates) {
  database.runInTransaction(() => pushStates.forEach((pushState) => updatePushState(database, pushState)));
}

export async function deliverDuePushes(context) {
  const { database, clock, pushSender } = context;
  const notifications = pushSender ? selectNotificationsDueForPush(database, clock.getTime(), MAX_PUSHES_PER_RUN) : [];
  if (notifications.length === 0) {
    return;
  }
  // Stored before sending, so that a server which cannot record an outcome does not send the same pushes in every run.
  const pushDueAt = clock.getTime() + RETRY_DELAYS_MS[0];
  storePushStates(
    database,
    notifications.map(({ id, pushFailureCount }) => ({ id, pushFailureCount, pushDueAt })),
  );
  storePushStates(database, await Promise.all(notifications.map((notification) => attemptPush(context, notification))));
}
