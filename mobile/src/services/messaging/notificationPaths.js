const INBOX_PATH = "/inbox";

/** Returns the path of the screen that a notification opens. */
export function getNotificationPath({ type, entityId, studentId, examMode }) {
  switch (type) {
    case "session_added":
    case "session_moved":
    case "session_cancelled":
    case "session_starting":
    case "session_live":
    case "session_length_changed":
    case "session_ending":
    case "hand_replied":
      return `/sessions/${entityId}`;
    case "series_added":
    case "batch_joined":
      return "/sessions";
    case "test_published":
    case "test_moved":
    case "extra_time_granted":
      return `/tests/${entityId}`;
    case "late_answers_reported":
      return `/tests/${entityId}/late-answers`;
    case "late_answers_accepted":
    case "late_answers_declined":
    case "rank_available":
    case "test_regraded":
      return examMode === "paper" ? `/students/${studentId}/results/${entityId}` : `/attempts/${entityId}/result`;
    case "material_added":
      return `/materials/${entityId}`;
    case "assignment_set":
    case "assignment_moved":
    case "assignment_graded":
      return `/assignments/${entityId}`;
    case "doubt_posted":
    case "doubt_answered":
    case "doubt_reopened":
      return `/doubts/${entityId}`;
    case "chat_message":
      return `/chat-threads/${entityId}`;
    case "announcement_posted":
    case "announcement_updated":
      return `/announcements/${entityId}`;
    case "fee_due":
      return "/fee-dues";
    case "fee_paid":
    case "fee_voided":
    case "fee_payment_reversed":
      return `/fee-dues/${entityId}`;
    case "student_phone_removed":
      return `/users/${entityId}`;
    // A new course has no screen of its own, and a newer server may send a type that this version lacks.
    default:
      return INBOX_PATH;
  }
}

/** Whether `path` holds the id of an item. */
export function isItemPath(path) {
  return /\/[\da-f-]{36}/.test(path);
}

/** Whether the screen at `path` shows what the notification is about. */
export function isNotificationScreen(notification, path) {
  return path !== INBOX_PATH && path === getNotificationPath(notification);
}
