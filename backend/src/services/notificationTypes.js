import { COURSEWORK_NOTIFICATION_TYPES } from "./coursework/notificationTypes.js";
import { FEE_NOTIFICATION_TYPES } from "./fees/notificationTypes.js";
import { MESSAGING_NOTIFICATION_TYPES } from "./messaging/notificationTypes.js";
import { RESULT_NOTIFICATION_TYPES } from "./results/notificationTypes.js";
import { SCHOOL_NOTIFICATION_TYPES } from "./school/notificationTypes.js";
import { SESSION_NOTIFICATION_TYPES } from "./sessions/notificationTypes.js";
import { TEST_NOTIFICATION_TYPES } from "./tests/notificationTypes.js";

/**
 * Every notification type: its toggle `group`, the `resources` that it makes stale, and its [title, body] in each
 * language. A {placeholder} names one of the notification's parameters; notificationText.js formats it.
 */
export const NOTIFICATION_TYPES = {
  ...SCHOOL_NOTIFICATION_TYPES,
  ...SESSION_NOTIFICATION_TYPES,
  ...TEST_NOTIFICATION_TYPES,
  ...RESULT_NOTIFICATION_TYPES,
  ...COURSEWORK_NOTIFICATION_TYPES,
  ...MESSAGING_NOTIFICATION_TYPES,
  ...FEE_NOTIFICATION_TYPES,
};
