// Calendar arithmetic in the phone's time zone.

const ISO_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;

/** Reads YYYY-MM-DD as a local day, where the Date constructor would read it as UTC. */
export function toDate(value) {
  const match = ISO_DATE_PATTERN.exec(value);
  return match ? new Date(Number(match[1]), Number(match[2]) - 1, Number(match[3])) : new Date(value);
}

export function getStartOfDay(value) {
  const date = toDate(value);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate());
}

/** Returns the local day of `value` as YYYY-MM-DD. */
export function toIsoDate(value) {
  const date = toDate(value);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
}
