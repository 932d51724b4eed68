// Writes tests. Times in an input are epoch milliseconds; marks are decimal numbers, as in the API.
// The caller first awaits storeQuestionFormulas for the input's questions.

import { randomUUID } from "node:crypto";
import { fromHundredths, toHundredths } from "@frontbench/shared/scoring.js";
import { getLockedTestFields } from "@frontbench/shared/tests/tests.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { selectBatchTeacherIds } from "../../db/queries/access.queries.js";
import { insertTestCopy } from "../../db/queries/results/testCopies.queries.js";
import { selectQuestions } from "../../db/queries/tests/questions.queries.js";
import {
  deleteTestRow,
  hasTestAttempts,
  insertTest,
  markTestPublished,
  updateTestSettings,
} from "../../db/queries/tests/tests.queries.js";
import { ApiError, createFieldError } from "../../errors.js";
import { recalculateDeadlines } from "../attempts/attemptDeadlines.service.js";
import { publishBatchChange, publishChange } from "../changes.service.js";
import { assertExpectedVersion, listChangedFields, recordEdit } from "../edits.service.js";
import { deleteEntityNotifications, notifyBatches } from "../notifications.service.js";
import { resolveSubjectName } from "../school/subjects.service.js";
import { assertImageFieldsPresent, buildQuestionRows, replaceQuestions } from "./questions.service.js";
import { assertCanEditTest, canReadAnswerKey, getEditableTest, getManagedTest } from "./testAccess.service.js";
import { assertCanAssignTest } from "./testBatches.service.js";
import { getTest } from "./tests.service.js";

/** Returns the row of a test under the field names of a request. */
function toTestSettings(test) {
  return {
    ...test,
    additionalBatchIds: test.batchIds.slice(1),
    defaultMarks: fromHundredths(test.defaultMarksHundredths),
    defaultNegative: fromHundredths(test.defaultNegativeHundredths),
  };
}

/** The inverse of toTestSettings. It orders `batchIds` as findTest does. */
function toTestRow({ additionalBatchIds = [], isShuffled = false, defaultMarks = 1, defaultNegative = 0, ...fields }) {
  return {
    ...fields,
    isShuffled,
    batchIds: [...new Set([fields.batchId, ...additionalBatchIds.toSorted()])],
    defaultMarksHundredths: toHundredths(defaultMarks),
    defaultNegativeHundredths: toHundredths(defaultNegative),
  };
}

/** Only teachers can have a draft on screen. */
function publishTestChange(context, { published, batchIds }) {
  if (published) {
    publishBatchChange(context, batchIds, ["tests", "results"]);
  } else {
    const teacherIds = batchIds.flatMap((batchId) => selectBatchTeacherIds(context.database, batchId));
    publishChange(context, teacherIds, ["tests"]);
  }
}

function insertDraft(context, test, questionRows) {
  const subject = resolveSubjectName(context, test.batchId, test.subject);
  const draft = { ...test, subject, id: randomUUID(), published: false, createdAt: context.clock.getTime() };
  insertTest(context.database, draft);
  replaceQuestions(context, draft, questionRows);
  publishTestChange(context, draft);
  return draft;
}

function notifyTestBatches(context, test, type, batchIds = test.batchIds) {
  const parameters = { title: test.title, opensAt: toTimestamp(test.opensAt) };
  notifyBatches(context, batchIds, { type, entityId: test.id, parameters });
}

function assertClosesAfterOpening({ opensAt, closesAt }) {
  if (closesAt <= opensAt) {
    throw createFieldError("closesAt", `must be after opensAt (${toTimestamp(opensAt)}), got ${toTimestamp(closesAt)}`);
  }
}

function assertClosesInFuture({ clock }, { closesAt }) {
  if (closesAt <= clock.getTime()) {
    const message = `must be in the future, got ${toTimestamp(closesAt)}`;
    throw createFieldError("closesAt", message, { status: 409, code: "TEST_WINDOW_PASSED" });
  }
}

function assertHasQuestions(questionCount, status) {
  if (questionCount === 0) {
    const message = "a published test must have at least one question";
    throw createFieldError("questions", message, { status, code: "TEST_HAS_NO_QUESTIONS" });
  }
}

function assertFieldsUnlocked({ database, clock }, test, fieldNames) {
  const hasAttempts = hasTestAttempts(database, test.id);
  for (const [field, code] of Object.entries(getLockedTestFields({ ...test, hasAttempts }, clock.getTime()))) {
    if (fieldNames.includes(field)) {
      throw createFieldError(field, `cannot change in this state of the test (${code})`, { status: 409, code });
    }
  }
}

function publishDraft(context, draft) {
  assertClosesInFuture(context, draft);
  markTestPublished(context.database, draft.id);
  notifyTestBatches(context, draft, "test_published");
  publishTestChange(context, draft);
}

export function createTest(context, user, { published, questions, ...settings }) {
  const test = toTestRow({ defaultMarks: questions[0]?.marks, defaultNegative: questions[0]?.negative, ...settings });
  assertCanAssignTest(context, user, { subjects: [test.subject], batchIds: test.batchIds });
  assertClosesAfterOpening(test);
  return context.database.runInTransaction(() => {
    const draft = insertDraft(context, test, buildQuestionRows(context, user, questions));
    if (published) {
      assertHasQuestions(questions.length, 400);
      publishDraft(context, draft);
    }
    return getTest(context, user, draft.id);
  });
}

/** Moves the deadlines of a published test, and tells the families what changed for them. */
function announceUpdate(context, previousTest, test) {
  const addedBatchIds = test.batchIds.filter((batchId) => !previousTest.batchIds.includes(batchId));
  notifyTestBatches(context, test, "test_published", addedBatchIds);
  if (test.opensAt !== previousTest.opensAt || test.closesAt !== previousTest.closesAt) {
    recalculateDeadlines(context, test.id);
    const keptBatchIds = test.batchIds.filter((batchId) => !addedBatchIds.includes(batchId));
    notifyTestBatches(context, test, "test_moved", keptBatchIds);
  }
}

/** A field that `changes` omits keeps its value. `questions` replaces all questions. */
export function updateTest(context, user, testId, { expectedVersion, questions, ...changes }) {
  const { database } = context;
  const previousTest = getEditableTest(context, user, testId);
  assertExpectedVersion(context, previousTest, expectedVersion);
  const test = toTestRow({ ...toTestSettings(previousTest), ...changes });
  const fieldNames = listChangedFields(toTestSettings(previousTest), {
    ...changes,
    additionalBatchIds: test.batchIds.slice(1),
    questions,
  });
  assertFieldsUnlocked(context, previousTest, fieldNames);
  assertCanAssignTest(context, user, {
    subjects: fieldNames.includes("subject") ? [test.subject] : [test.subject, ...test.subjects],
    batchIds: test.batchIds,
    assignedBatchIds: previousTest.batchIds,
  });
  assertClosesAfterOpening(test);
  if (test.published && fieldNames.includes("closesAt")) {
    assertClosesInFuture(context, test);
  }
  if (test.published && questions) {
    assertHasQuestions(questions.length, 400);
  }
  database.runInTransaction(() => {
    updateTestSettings(database, { ...test, subject: resolveSubjectName(context, test.batchId, test.subject) });
    if (questions) {
      assertImageFieldsPresent(context, testId, questions);
      replaceQuestions(context, test, buildQuestionRows(context, user, questions));
      // A teacher who shares a mixed test must keep a question of their own subject in it.
      assertCanEditTest(context, user, test);
    }
    if (test.published) {
      announceUpdate(context, previousTest, test);
    }
    recordEdit(context, user, { tableName: "tests", entityId: testId, fieldNames });
    publishTestChange(context, { ...test, batchIds: [...previousTest.batchIds, ...test.batchIds] });
  });
  return getTest(context, user, testId);
}

/** A repeat returns the test unchanged and notifies nobody. */
export function publishTest(context, user, testId) {
  const test = getEditableTest(context, user, testId);
  if (!test.published) {
    assertHasQuestions(test.questionCount, 409);
    context.database.runInTransaction(() => publishDraft(context, test));
  }
  return getTest(context, user, testId);
}

/** The copy is a draft for one batch, with the current answer key. A regrade's award of full marks is not copied. */
export function copyTest(context, user, testId, { batchId }) {
  const { database } = context;
  const sourceTest = getManagedTest(context, user, testId);
  if (!canReadAnswerKey(context, user, sourceTest)) {
    throw new ApiError(403, "FORBIDDEN", `user cannot read the answer key of test ${testId} before its closesAt`);
  }
  assertCanAssignTest(context, user, { subjects: [sourceTest.subject, ...sourceTest.subjects], batchIds: [batchId] });
  return database.runInTransaction(() => {
    const copy = { ...sourceTest, batchId, batchIds: [batchId] };
    const { id: copyId } = insertDraft(context, copy, selectQuestions(database, testId));
    insertTestCopy(database, testId, copyId);
    return getTest(context, user, copyId);
  });
}

/** A test can be deleted, also after it has closed, for as long as nobody has started it. */
export function deleteTest(context, user, testId) {
  const { database } = context;
  const test = getEditableTest(context, user, testId);
  if (hasTestAttempts(database, testId)) {
    throw new ApiError(409, "TEST_HAS_ATTEMPTS", `test ${testId} has attempts and cannot be deleted`);
  }
  database.runInTransaction(() => {
    deleteTestRow(database, testId);
    deleteEntityNotifications(context, testId);
    publishTestChange(context, test);
  });
}
