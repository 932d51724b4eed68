// Narrows a student's or a batch's tests to a subject and a period.

import { DAY_COUNTS_BY_PERIOD, getNameKey, listDistinctNames } from "@frontbench/shared/results/performance.js";
import { DAY_MS } from "@frontbench/shared/time.js";

export function buildFilter({ clock }, { subject = null, period = "all" }) {
  const dayCount = DAY_COUNTS_BY_PERIOD[period];
  return { subject, minTakenAt: dayCount ? clock.getTime() - dayCount * DAY_MS : 0 };
}

export function listSubjects(rows) {
  return listDistinctNames(rows.flatMap((row) => row.subjects)).sort();
}

/**
 * Returns the `rows` of `subject`, or all of them for null. A mixed test counts with its entry in `subjectParts`.
 * It has none while it is open, because a score by subject would disclose part of the answer key.
 */
export function filterBySubject(rows, subjectParts, subject) {
  if (subject === null) {
    return rows;
  }
  const subjectKey = getNameKey(subject);
  const isSubject = (name) => getNameKey(name) === subjectKey;
  const parts = subjectParts.filter((part) => isSubject(part.subject));
  const partsByTestId = new Map(parts.map((part) => [part.testId, part]));
  return rows.flatMap((row) => {
    if (partsByTestId.has(row.testId)) {
      return { ...row, ...partsByTestId.get(row.testId), isSubjectPart: true };
    }
    return row.subjects.length === 1 && isSubject(row.subjects[0]) ? row : [];
  });
}
