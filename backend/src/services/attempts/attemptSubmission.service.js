import { hasDeadlinePassed } from "@frontbench/shared/attempts.js";
import { calculateScoreHundredths } from "@frontbench/shared/scoring.js";
import { findSelections } from "../../db/queries/attempts/answers.queries.js";
import {
  findAttempt,
  markAttemptSubmitted,
  selectOverdueAttempts,
  updateScore,
} from "../../db/queries/attempts/attempts.queries.js";
import { selectQuestions } from "../../db/queries/tests/questions.queries.js";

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
export function finalizeAttempt(context, attempt) {
  if (attempt.submittedAt !== null) {
    return attempt;
  }
  storeSubmission(context, attempt, selectQuestions(context.database, attempt.testId));
  return findAttempt(context.database, attempt.id);
}

/** Scores a submitted attempt again after its answers changed. Its submittedAt stays. */
export function rescoreAttempt({ database }, attempt) {
  const questions = selectQuestions(database, attempt.testId);
  updateScore(database, attempt.id, calculateScoreHundredths(questions, findSelections(database, attempt.id)));
}

/** Submits every attempt whose deadline has passed, optionally for one `testId`, in one transaction. */
export function submitOverdueAttempts(context, { testId = null } = {}) {
  const { database, clock } = context;
  const questionsByTestId = new Map();
  database.runInTransaction(() => {
    for (const attempt of selectOverdueAttempts(database, { testId, currentTime: clock.getTime() })) {
      if (!questionsByTestId.has(attempt.testId)) {
        questionsByTestId.set(attempt.testId, selectQuestions(database, attempt.testId));
      }
      storeSubmission(context, attempt, questionsByTestId.get(attempt.testId));
    }
  });
}
