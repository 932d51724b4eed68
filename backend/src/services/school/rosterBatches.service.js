// Resolves the batch names of a roster, and creates the batches and courses that are missing.

import { randomUUID } from "node:crypto";
import { ACCOUNT_LIMITS, DEFAULT_SUBJECTS } from "@frontbench/shared/accounts.js";
import { insertBatch, insertCourse } from "../../db/queries/school/batches.queries.js";
import { selectCourseTitles } from "../../db/queries/school/roster.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { createClassKey, getClassNumber } from "../../importers/roster/classNames.js";
import { assertBatchIsCurrent } from "../access.service.js";
import { addBatchMembers, moveStudents } from "./batches.service.js";

/** "9 A" and "IX" become "Class 9 A" and "Class IX". Any other name is returned unchanged. */
function addClassPrefix(name) {
  return /^(?:\d\d?|[ivx]{1,4})(?:st|nd|rd|th)?(?:[ -]+\w{1,20})?$/i.test(name)
    ? `Class ${name.replace(/^0(?=\d)/, "")}`
    : name;
}

/** `movedStudentIds` maps the id of each batch that students leave for this one to their ids. */
function buildBatch({ id, name, courseTitle }, { isNew, studentIds }) {
  return {
    id,
    name,
    courseTitle,
    key: createClassKey(name),
    courseKey: createClassKey(courseTitle),
    isNew,
    studentIds: new Set(studentIds),
    addedStudentIds: [],
    movedStudentIds: new Map(),
  };
}

/** Returns the current batches, to which resolveBatch appends the new ones. Nothing is written until saveBatches. */
export function loadBatches(snapshot) {
  return snapshot.batches.map((batch) => buildBatch(batch, { isNew: false, studentIds: batch.studentIds }));
}

export function getDefaultBatch(context, batches, batchId) {
  const batch = batches.find(({ id }) => id === batchId);
  if (batchId !== undefined && !batch) {
    assertBatchIsCurrent(context, batchId);
    throw createNotFoundError("batch", batchId);
  }
  return batch;
}

/** JEE and NEET, or classes 11 and 12, may each have a batch "Morning". */
function findMatchingBatches(batches, { batchName, className, courseTitle }) {
  const key = createClassKey(batchName);
  if (courseTitle !== null) {
    const courseKey = createClassKey(courseTitle);
    return batches.filter((batch) => batch.courseKey === courseKey && [key, `${courseKey} ${key}`].includes(batch.key));
  }
  const namesakes = batches.filter((batch) => batch.key === key);
  if (className === null) {
    return namesakes;
  }
  const classKey = createClassKey(className);
  const classBatches = namesakes.filter((batch) => batch.courseKey === classKey);
  const isOfOtherClass = (batch) =>
    !getClassNumber(key) &&
    getClassNumber(batch.courseKey) &&
    getClassNumber(batch.courseKey) !== getClassNumber(classKey);
  return classBatches.length > 0 ? classBatches : namesakes.filter((batch) => !isOfOtherClass(batch));
}

/** Returns the batch that a row names, and appends it to `batches` when it is new. */
export function resolveBatch(batches, row) {
  const { batchName, className, courseTitle } = row;
  const matches = findMatchingBatches(batches, row);
  if (matches.length > 1) {
    const message = `batch name ${JSON.stringify(batchName)} matches ${matches.length} batches`;
    throw new ApiError(409, "BATCH_AMBIGUOUS", message, { value: batchName });
  }
  if (matches.length === 1) {
    return matches[0];
  }
  if (batches.filter((batch) => batch.isNew).length >= ACCOUNT_LIMITS.newBatchesPerImport) {
    const limit = ACCOUNT_LIMITS.newBatchesPerImport;
    throw new ApiError(413, "TOO_MANY_BATCHES", `an import creates at most ${limit} batches`, { limit });
  }
  const fields = {
    id: randomUUID(),
    name: addClassPrefix(batchName),
    courseTitle: addClassPrefix(courseTitle ?? className ?? batchName),
  };
  batches.push(buildBatch(fields, { isNew: true, studentIds: [] }));
  return batches.at(-1);
}

/**
 * Returns the batches that a move to `batch` takes the student out of: those of its course, or else those of its kind.
 * So a move from Class 10 A to Class 11 A leaves the student in "Olympiad".
 */
export function listReplacedBatches(batches, batch, studentId) {
  const ownBatches = batches.filter(({ studentIds }) => studentIds.has(studentId));
  const isClass = ({ key }) => getClassNumber(key) !== undefined;
  const candidates = [
    ownBatches.filter(({ courseKey }) => courseKey === batch.courseKey),
    ownBatches.filter((ownBatch) => isClass(ownBatch) === isClass(batch)),
  ];
  return candidates.find((replacedBatches) => replacedBatches.length > 0) ?? ownBatches;
}

/** Adds the course to a name that another batch has too. */
export function formatBatchName(batches, batch) {
  const hasNamesake = batches.some((other) => other !== batch && other.key === batch.key);
  return hasNamesake ? `${batch.name} (${batch.courseTitle})` : batch.name;
}

export function joinBatch(batch, studentId, replacedBatches) {
  batch.studentIds.add(studentId);
  if (replacedBatches.length === 0) {
    batch.addedStudentIds.push(studentId);
  }
  for (const { id } of replacedBatches) {
    batch.movedStudentIds.set(id, [...(batch.movedStudentIds.get(id) ?? []), studentId]);
  }
}

/** Unlike createCourse, this does not notify the whole school: the class exists already, outside the app. */
function findOrCreateCourse({ database }, courses, { courseTitle: title, courseKey: key }) {
  if (!courses.some((course) => course.key === key)) {
    courses.push({ id: randomUUID(), key });
    insertCourse(database, { id: courses.at(-1).id, title, subjects: DEFAULT_SUBJECTS });
  }
  return courses.find((course) => course.key === key).id;
}

export function saveBatches(context, batches) {
  const options = { defersNotifications: true };
  const courses = selectCourseTitles(context.database).map(({ id, title }) => ({ id, key: createClassKey(title) }));
  for (const batch of batches.filter(({ studentIds }) => studentIds.size > 0)) {
    const { id, name, addedStudentIds, movedStudentIds } = batch;
    if (batch.isNew) {
      insertBatch(context.database, { id, name, courseId: findOrCreateCourse(context, courses, batch) });
    }
    if (addedStudentIds.length > 0) {
      addBatchMembers(context, id, { studentIds: addedStudentIds }, options);
    }
    for (const [fromBatchId, studentIds] of movedStudentIds) {
      moveStudents(context, { studentIds, fromBatchId, toBatchId: id }, options);
    }
  }
}
