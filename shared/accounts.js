import { DAY_MS } from "./time.js";

export const ROLES = ["student", "parent", "teacher", "admin"];

// The subjects of an imported course: a course needs one, and a roster names none.
export const DEFAULT_SUBJECTS = ["General"];

export const ACCOUNT_LIMITS = Object.freeze({
  admissionNumberLength: 40,
  searchTextLength: 100,
  newBatchesPerImport: 500,
  rosterRowsPerPhone: 12,
});

/** An admin must complete a deletion within this many days of its request. */
export const DELETION_PERIOD_DAYS = 30;

/** Both times are epoch milliseconds. */
export function getDeletionDeadline(requestedAt) {
  return requestedAt + DELETION_PERIOD_DAYS * DAY_MS;
}

/** Formats an Indian E.164 number as "98765 43210", with a no-break space. Any other number is returned unchanged. */
export function formatPhoneNumber(phone) {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, "$1\u00A0$2");
}
