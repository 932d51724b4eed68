import { findAnswerConstraints, upsertSelection, upsertTimeSpent } from "../../db/queries/attempts/answers.queries.js";
import { createFieldError } from "../../errors.js";

function getAnswerConstraints(database, attempt, questionId, fieldPath) {
  const constraints = findAnswerConstraints(database, attempt.testId, questionId);
  if (!constraints) {
    throw createFieldError(fieldPath, `expected the id of a question of test ${attempt.testId}`);
  }
  return constraints;
}

/** Returns the distinct `optionIndexes` in ascending order, the form in which answer keys are stored too. */
function normalizeSelection(optionIndexes, { optionCount, isMultiSelect }, fieldPath) {
  const selection = [...new Set(optionIndexes)].sort((left, right) => left - right);
  if (selection.at(-1) >= optionCount) {
    throw createFieldError(fieldPath, `expected option indexes below ${optionCount}, got ${selection.at(-1)}`);
  }
  if (selection.length > 1 && !isMultiSelect) {
    throw createFieldError(
      fieldPath,
      `expected at most 1 option for a single-choice question, got ${selection.length}`,
    );
  }
  return selection;
}

/**
 * Stores selections and time spent. `revisions` overrides `revision` for single questions.
 * Call it in a transaction: an invalid entry throws after the entries before it were written.
 */
export function storeAnswers({ database }, attempt, { answers = {}, revision, revisions = {}, timeSpentMs = {} }) {
  for (const [questionId, optionIndexes] of Object.entries(answers)) {
    const fieldPath = `answers.${questionId}`;
    const constraints = getAnswerConstraints(database, attempt, questionId, fieldPath);
    upsertSelection(database, {
      attemptId: attempt.id,
      questionId,
      selectedOptionIndexes: normalizeSelection(optionIndexes, constraints, fieldPath),
      revision: revisions[questionId] ?? revision,
    });
  }
  for (const [questionId, durationMs] of Object.entries(timeSpentMs)) {
    getAnswerConstraints(database, attempt, questionId, `timeSpentMs.${questionId}`);
    upsertTimeSpent(database, {
      attemptId: attempt.id,
      questionId,
      timeSpentMs: Math.min(durationMs, attempt.deadlineAt - attempt.startedAt),
    });
  }
}
