// The phone's copy of an attempt, as pure functions. Every time is epoch milliseconds on the server's clock.
// An answer is unsaved while its `revision` is above its `savedRevision`; both are stored, so a restart keeps that.

import { hasDeadlinePassed } from "@frontbench/shared/attempts/attempts.js";

const BLANK_ANSWER = Object.freeze({
  selection: [],
  revision: 0,
  savedRevision: 0,
  timeSpentMs: 0,
  savedTimeSpentMs: 0,
  isMarkedForReview: false,
});

const INITIAL_STATE = Object.freeze({
  answers: {},
  questionIndex: 0,
  imageFileNamesByKey: {},
  isSubmitRequested: false,
  // A submission has left the phone, so the server may have applied it.
  isSubmitSent: false,
  isReportRefused: false,
});

const hasUnsavedSelection = (answer) => answer.revision > answer.savedRevision;
const hasUnsavedTime = (answer) => answer.timeSpentMs > answer.savedTimeSpentMs;

export function getAnswer(attempt, questionId) {
  return attempt.answers[questionId] ?? BLANK_ANSWER;
}

/** Applies `getChanges(answer, questionId)` to the answer of each of `questionIds`. */
export function updateAnswers(attempt, questionIds, getChanges) {
  const answers = { ...attempt.answers };
  for (const questionId of questionIds) {
    const answer = getAnswer(attempt, questionId);
    answers[questionId] = { ...answer, ...getChanges(answer, questionId) };
  }
  return { ...attempt, answers };
}

export function getHighestRevision(attempt) {
  return Math.max(0, ...Object.values(attempt.answers).map((answer) => answer.revision));
}

export function isAttemptInProgress(attempt, currentTime) {
  return !attempt.isSubmitted && !hasDeadlinePassed(attempt.deadlineAt, currentTime);
}

/** The revision is the time of the choice, so the last choice wins across devices. It strictly increases. */
export function recordSelection(attempt, questionId, selection, currentTime) {
  const revision = Math.max(currentTime, getHighestRevision(attempt) + 1);
  return updateAnswers(attempt, [questionId], () => ({ selection, revision }));
}

export function countAnswers(attempt) {
  const answers = Object.values(attempt.answers);
  return {
    answeredCount: answers.filter((answer) => answer.selection.length > 0).length,
    markedCount: answers.filter((answer) => answer.isMarkedForReview).length,
    unsavedCount: answers.filter(hasUnsavedSelection).length,
  };
}

export function hasUnsavedChanges(attempt) {
  return Object.values(attempt.answers).some((answer) => hasUnsavedSelection(answer) || hasUnsavedTime(answer));
}

/** The server has submitted the attempt without some of this phone's answers, and has no report of them yet. */
export function hasUnreportedAnswers(attempt) {
  return attempt.isAutoSubmitted && attempt.lateAnswerCount > 0 && !attempt.lateAnswers && !attempt.isReportRefused;
}

/** Like hasUnreportedAnswers, but also true while only the phone knows that the deadline has passed. */
export function holdsLateAnswers(attempt, currentTime) {
  if (attempt.isSubmitted) {
    return hasUnreportedAnswers(attempt);
  }
  return hasDeadlinePassed(attempt.deadlineAt, currentTime) && countAnswers(attempt).unsavedCount > 0;
}

function mapAnswerField(attempt, isIncluded, field) {
  const entries = Object.entries(attempt.answers).filter(([, answer]) => isIncluded(answer));
  return Object.fromEntries(entries.map(([questionId, answer]) => [questionId, answer[field]]));
}

/** The body of a save or a submission: every unacknowledged change, including those of requests still in flight. */
export function buildSave(attempt) {
  return {
    answers: mapAnswerField(attempt, hasUnsavedSelection, "selection"),
    revisions: mapAnswerField(attempt, hasUnsavedSelection, "revision"),
    revision: getHighestRevision(attempt),
    timeSpentMs: mapAnswerField(attempt, hasUnsavedTime, "timeSpentMs"),
  };
}

/** Marks only the revisions in `save` as saved, so a choice made while it was in flight stays unsaved. */
export function acknowledgeSave(attempt, { revisions, timeSpentMs }) {
  return updateAnswers(attempt, Object.keys({ ...revisions, ...timeSpentMs }), (answer, questionId) => ({
    savedRevision: Math.max(answer.savedRevision, revisions[questionId] ?? 0),
    savedTimeSpentMs: Math.max(answer.savedTimeSpentMs, timeSpentMs[questionId] ?? 0),
  }));
}

function mergeServerAnswers(attempt, serverAttempt) {
  const { answers, revisions, timeSpentMs } = serverAttempt;
  const mergedAttempt = updateAnswers(attempt, Object.keys(revisions), (answer, questionId) => ({
    selection: answer.revision > revisions[questionId] ? answer.selection : (answers[questionId] ?? []),
    revision: Math.max(answer.revision, revisions[questionId]),
    timeSpentMs: Math.max(answer.timeSpentMs, timeSpentMs[questionId]),
  }));
  return acknowledgeSave(mergedAttempt, serverAttempt);
}

/** Compares selections, not revisions: a choice that was changed and changed back cost the student nothing. */
function countDifferingSelections(attempt, serverAttempt) {
  return Object.entries(attempt.answers).filter(
    ([questionId, { selection }]) => selection.join() !== (serverAttempt.answers[questionId] ?? []).join(),
  ).length;
}

/** Merges an Attempt response into `attempt`, which is undefined when the phone has no copy yet. */
export function mergeServerAttempt(attempt, serverAttempt) {
  const mergedAttempt = mergeServerAnswers(attempt ?? INITIAL_STATE, serverAttempt);
  const isSubmitted = serverAttempt.submittedAt !== null;
  return {
    ...mergedAttempt,
    id: serverAttempt.id,
    testId: serverAttempt.testId,
    testTitle: serverAttempt.testTitle,
    deadlineAt: Date.parse(serverAttempt.deadlineAt),
    closesAt: Date.parse(serverAttempt.closesAt),
    isSubmitted,
    isAutoSubmitted: serverAttempt.isAutoSubmitted,
    isSubmitRequested: mergedAttempt.isSubmitRequested && !isSubmitted,
    isSubmitSent: mergedAttempt.isSubmitSent && !isSubmitted,
    lateAnswerCount: isSubmitted ? countDifferingSelections(mergedAttempt, serverAttempt) : 0,
    lateAnswers: serverAttempt.lateAnswers,
    isReportRefused: mergedAttempt.isReportRefused && isSubmitted,
    isStale: false,
    errorCode: null,
  };
}
