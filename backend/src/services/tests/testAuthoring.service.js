// Writes tests. Times in an input are epoch milliseconds; marks are decimal numbers, as in the API.

import { randomUUID } from "node:crypto";
import { toHundredths } from "@frontbench/shared/scoring.js";
import { getLockedTestFields } from "@frontbench/shared/tests.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import {
  deleteTestRow,
  hasTestAttempts,
  insertTest,
  markTestPublished,
  replaceQuestions,
  selectDefaultMarks,
  selectQuestionImageBatchIds,
  selectQuestions,
  updateDefaultMarks,
  updateTestSettings,
} from "../../db/queries/tests/tests.queries.js";
import { ApiError, createFieldError } from "../../errors.js";
import { assertCanManageBatch, canManageBatch } from "../access.service.js";
import { recalculateDeadlines } from "../attempts/attemptDeadlines.service.js";
import { notifyBatches } from "../notifications.service.js";
import { getManagedTest } from "./testAccess.service.js";
import { getTest } from "./tests.service.js";
import { resolveFileUrl } from "../uploads.service.js";

function buildQuestionRows(context, user, questions) {
  const isEditableFile = (fileName) =>
    selectQuestionImageBatchIds(context.database, fileName).some((batchId) => canManageBatch(context, user, batchId));
  return questions.map((question, questionIndex) => ({
    id: randomUUID(),
    text: question.text,
    imageFileName: resolveFileUrl(context, user, question.imageUrl, {
      fieldName: `questions.${questionIndex}.imageUrl`,
      kinds: ["image"],
      isEditableFile,
    }),
    options: question.options,
    correct: question.correct.toSorted((left, right) => left - right),
    isMultiSelect: question.isMultiSelect ?? question.correct.length > 1,
    marksHundredths: toHundredths(question.marks),
    negativeHundredths: toHundredths(question.negative),
    subject: question.subject ?? null,
    topic: question.topic ?? null,
    explanation: question.explanation ?? null,
  }));
}

function insertDraft({ database, clock }, settings, questionRows) {
  const draft = { ...settings, id: randomUUID(), createdAt: clock.getTime() };
  insertTest(database, draft);
  replaceQuestions(database, draft.id, questionRows);
  return draft;
}

function storeDefaultMarks({ database }, testId, { defaultMarks, defaultNegative }) {
  const convertMarks = (marks) => (marks === undefined ? null : toHundredths(marks));
  updateDefaultMarks(database, testId, {
    marksHundredths: convertMarks(defaultMarks),
    negativeHundredths: convertMarks(defaultNegative),
  });
}

function notifyTestBatch(context, test, type) {
  const parameters = { title: test.title, opensAt: toTimestamp(test.opensAt) };
  notifyBatches(context, [test.batchId], { type, entityId: test.id, parameters });
}

function publishDraft(context, draft) {
  markTestPublished(context.database, draft.id);
  notifyTestBatch(context, draft, "test_published");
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

function getLockCodesByField({ database, clock }, test) {
  return getLockedTestFields({ ...test, hasAttempts: hasTestAttempts(database, test.id) }, clock.getTime());
}

function assertNoLockedFieldChanges(context, test, changes) {
  for (const [field, code] of Object.entries(getLockCodesByField(context, test))) {
    if (changes[field] !== undefined && changes[field] !== test[field]) {
      throw createFieldError(field, `cannot change in this state of the test (${code})`, { status: 409, code });
    }
  }
}

export function createTest(context, user, { published, questions, ...settings }) {
  assertCanManageBatch(context, user, settings.batchId);
  assertClosesAfterOpening(settings);
  return context.database.runInTransaction(() => {
    const draft = insertDraft(context, settings, buildQuestionRows(context, user, questions));
    storeDefaultMarks(context, draft.id, {
      defaultMarks: questions[0]?.marks,
      defaultNegative: questions[0]?.negative,
      ...settings,
    });
    if (published) {
      assertHasQuestions(questions.length, 400);
      publishDraft(context, draft);
    }
    return getTest(context, user, draft.id);
  });
}

/** A field that `changes` omits keeps its value. `changes.questions` replaces all questions, under new ids. */
export function updateTest(context, user, testId, changes) {
  const test = getManagedTest(context, user, testId);
  const { questions, ...settings } = changes;
  const updatedTest = { ...test, ...settings };
  assertNoLockedFieldChanges(context, test, changes);
  assertCanManageBatch(context, user, updatedTest.batchId);
  assertClosesAfterOpening(updatedTest);
  if (test.published && updatedTest.closesAt !== test.closesAt) {
    assertClosesInFuture(context, updatedTest);
  }
  if (test.published && questions) {
    assertHasQuestions(questions.length, 400);
  }
  context.database.runInTransaction(() => {
    updateTestSettings(context.database, updatedTest);
    storeDefaultMarks(context, testId, settings);
    if (questions) {
      replaceQuestions(context.database, testId, buildQuestionRows(context, user, questions));
    }
    if (test.published && (updatedTest.opensAt !== test.opensAt || updatedTest.closesAt !== test.closesAt)) {
      recalculateDeadlines(context, testId);
      notifyTestBatch(context, updatedTest, "test_moved");
    }
  });
  return getTest(context, user, testId);
}

/** A repeat returns the test unchanged and notifies nobody. */
export function publishTest(context, user, testId) {
  const test = getManagedTest(context, user, testId);
  if (!test.published) {
    assertHasQuestions(test.questionCount, 409);
    assertClosesInFuture(context, test);
    context.database.runInTransaction(() => publishDraft(context, test));
  }
  return getTest(context, user, testId);
}

/** The copy is a draft with the source's current answer key. A regrade's award of full marks is not copied. */
export function copyTest(context, user, testId, { batchId }) {
  const { database } = context;
  const sourceTest = getManagedTest(context, user, testId);
  assertCanManageBatch(context, user, batchId);
  const questionRows = selectQuestions(database, testId).map((question) => ({ ...question, id: randomUUID() }));
  return database.runInTransaction(() => {
    const draft = insertDraft(context, { ...sourceTest, batchId }, questionRows);
    updateDefaultMarks(database, draft.id, selectDefaultMarks(database, testId));
    return getTest(context, user, draft.id);
  });
}

/** A test can be deleted for as long as its questions can change. */
export function deleteTest(context, user, testId) {
  const lockCode = getLockCodesByField(context, getManagedTest(context, user, testId)).questions;
  if (lockCode) {
    throw new ApiError(409, lockCode, `a test that is closed or has attempts cannot be deleted (${lockCode})`);
  }
  deleteTestRow(context.database, testId);
}
