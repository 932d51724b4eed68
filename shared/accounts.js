import { DAY_MS } from "./time.js";

export const ROLES = ["student", "parent", "teacher", "admin"];

// The subjects of an imported course: a course needs one, and a roster names none.
export const DEFAULT_SUBJECTS = ["General"];

export const ACCOUNT_LIMITS = Object.freeze({
  admissionNumberLength: 40,
  searchTextLength: 100,
  newBatchesPerImport: 500,
  rosterRowsPerPhone: 12,
  relativesPerRequest: 50,
  deletionChecksPerRequest: 100,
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

/** The enrolled name, with the user's own beside it when they have changed it. */
export function formatFullName({ name, preferredName }) {
  return preferredName ? `${name} (${preferredName})` : name;
}

const HONORIFICS =
  `mr mrs ms miss master dr prof er adv capt col maj lt fr rev pt sh shri shree sri smt shrimati srimati
  sushri km kum thiru tmt श्री श्रीमती श्रीमान सुश्री कु डॉ`.split(/\s+/);
const HONORIFICS_PATTERN = new RegExp(`^(?:(?:${HONORIFICS.join("|")})[.॰\\s]+)+(?=[^.॰\\s])`, "i");

/** "Dr. Smt Kiran Devi" becomes "Kiran Devi". A name that is only an honorific is returned unchanged. */
export function removeHonorifics(name) {
  return name.replace(HONORIFICS_PATTERN, "");
}

/** Skips honorifics, initials and abbreviations, so that "Smt K.S. Lakshmi" gives "Lakshmi". */
export function getGivenName(name) {
  const words = removeHonorifics(name).replace(/\./g, ". ").split(/\s+/);
  return words.find((word) => word.length > 1 && !word.endsWith(".")) ?? name;
}
