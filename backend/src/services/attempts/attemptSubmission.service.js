import { hasDeadlinePassed } from "@frontbench/shared/attempts/attempts.js";
import { calculateScoreHundredths } from "@frontbench/shared/scoring.js";
import { findSelections } from "../../db/queries/attempts/answers.queries.js";
import {
  findAttempt,
  markAttemptSubmitted,
  selectOverdueAttempts,
  updateScore,
} from "../../db/queries/attempts/attempts.queries.js";
import { selectQuestions } from "../../db/queries/tests/questions.queries.js";
import { runInSteps } from "../../steps.js";

const ATTEMPTS_PER_STEP = 50;

/** A submission at or after the deadline is automatic and is dated at the deadline, however late it runs. */
function storeSubmission({ database, clock }, attempt, questions) {
  const currentTime = clock.getTime();
  markAttemptSubmitted(database, {
    attemptId: attempt.id,
    submittedAt: Math.min(currentTime, attempt.deadlineAt),
    isAutoSubmitted: hasDeadlinePassed(attempt.deadlineAt, currentTime),
    scoreHundredths: calculateScoreHundredths(questions, findSelections(database, attempt.id)),
  });
}

export function isAttemptInProgress({ clock }, attempt) {
  return attempt.submittedAt === null && !hasDeadlinePassed(attempt.deadlineAt, clock.getTime());
}

/** Scores the saved answers and returns the submitted row. An attempt that is already submitted is unchanged. */
export function finalizeAttempt(context, attempt, questions) {
  if (attempt.submittedAt !== null) {
    return attempt;
  }
  storeSubmission(context, attempt, questions ?? selectQuestions(context.database, attempt.testId));
  return findAttempt(context.database, attempt.id);
}

/** Scores a submitted attempt again after its answers changed. Its submittedAt stays. */
export function rescoreAttempt({ database }, attempt) {
  const questions = selectQuestions(database, attempt.testId);
  updateScore(database, attempt.id, calculateScoreHundredths(questions, findSelections(database, attempt.id)));
}

/** Submits up to `limit` attempts whose deadline has passed, and returns their number. */
function submitOverdueAttempts(context, limit) {
  const { database, clock } = context;
  const attempts = selectOverdueAttempts(database, { limit, currentTime: clock.getTime() });
  for (const testId of new Set(attempts.map((attempt) => attempt.testId))) {
    const questions = selectQuestions(database, testId);
    const testAttempts = attempts.filter((attempt) => attempt.testId === testId);
    database.runInTransaction(() => testAttempts.forEach((attempt) => storeSubmission(context, attempt, questions)));
  }
  return attempts.length;
}

/** A whole school can run out of time together, so other requests run between the transactions. */
export function submitAllOverdueAttempts(context) {
  return runInSteps(() => submitOverdueAttempts(context, ATTEMPTS_PER_STEP) < ATTEMPTS_PER_STEP);
}
