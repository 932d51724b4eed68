// Resolves the batch names of a roster, and creates the batches and courses that are missing.

import { randomUUID } from "node:crypto";
import { ACCOUNT_LIMITS, DEFAULT_SUBJECTS } from "@frontbench/shared/accounts.js";
import { selectBatchStudentIds } from "../../db/queries/access.queries.js";
import {
  findCourseIdByTitle,
  insertBatch,
  insertCourse,
  selectBatchNames,
} from "../../db/queries/school/batches.queries.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { addBatchMembers } from "./batches.service.js";

/** "Class 10-A", "10th A" and "10a" have one key. */
function createBatchKey(name) {
  const text = name.toLowerCase().replaceAll(/^(?:class|std|grade)\b|(?<=\d)(?:st|nd|rd|th)\b/g, "");
  return text.match(/[\p{L}\p{M}]+|\p{N}+|\+/gu)?.join(" ") ?? name;
}

/** "9 A" and "IX" become "Class 9 A" and "Class IX". Any other name is returned unchanged. */
function addClassPrefix(name) {
  return /^(?:\d\d?(?:st|nd|rd|th)?|[ivx]{1,4})(?:[ -]+\w{1,20})?$/i.test(name) ? `Class ${name}` : name;
}

/** The stored batches, and those that the roster adds. Nothing is written until saveBatches. */
export function loadBatches({ database }) {
  return selectBatchNames(database).map(({ id, name }) => ({
    id,
    name,
    key: createBatchKey(name),
    isNew: false,
    studentIds: new Set(selectBatchStudentIds(database, [id])),
    addedStudentIds: [],
  }));
}

export function getDefaultBatch(batches, batchId) {
  const batch = batches.find(({ id }) => id === batchId);
  if (batchId !== undefined && !batch) {
    throw createNotFoundError("batch", batchId);
  }
  return batch;
}

/** Returns the batch that a row names, and appends it to `batches` when it is new. */
export function resolveBatch(batches, { batchName, courseTitle }) {
  const key = createBatchKey(batchName);
  const matches = batches.filter((batch) => batch.key === key);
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
  const batch = {
    id: randomUUID(),
    name: addClassPrefix(batchName),
    courseTitle: addClassPrefix(courseTitle),
    key,
    isNew: true,
    studentIds: new Set(),
    addedStudentIds: [],
  };
  batches.push(batch);
  return batch;
}

/** Unlike createCourse, this does not notify the whole school: the class exists already, outside the app. */
function findOrCreateCourse({ database }, title) {
  const storedCourseId = findCourseIdByTitle(database, title);
  if (storedCourseId) {
    return storedCourseId;
  }
  const id = randomUUID();
  insertCourse(database, { id, title, subjects: DEFAULT_SUBJECTS });
  return id;
}

export function saveBatches(context, batches) {
  for (const batch of batches.filter(({ addedStudentIds }) => addedStudentIds.length > 0)) {
    if (batch.isNew) {
      insertBatch(context.database, { ...batch, courseId: findOrCreateCourse(context, batch.courseTitle) });
    }
    addBatchMembers(context, batch.id, { studentIds: batch.addedStudentIds }, { defersNotifications: true });
  }
}
