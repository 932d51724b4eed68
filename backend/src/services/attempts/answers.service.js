// A save is {answers, revision, revisions, timeSpentMs}. `revisions` overrides `revision` for single questions.

import { isDeepStrictEqual } from "node:util";
import { classifyAnswer } from "@frontbench/shared/scoring.js";
import {
  findAnswerMaps,
  selectQuestionOutcomes,
  updateOutcome,
  upsertAnswer,
  upsertTimeSpent,
} from "../../db/queries/attempts/answers.queries.js";
import { findAnswerKey } from "../../db/queries/tests/questions.queries.js";
import { createFieldError } from "../../errors.js";

function getAnswerKey(database, attempt, questionId, fieldPath) {
  const question = findAnswerKey(database, attempt.testId, questionId);
  if (!question) {
    throw createFieldError(fieldPath, `expected the id of a question of test ${attempt.testId}`);
  }
  return question;
}

/** Returns the distinct `values` in ascending order, so that equal answers are stored as equal text. */
export function normalizeAnswer(values, { kind, optionCount, isMultiSelect }, fieldPath) {
  const answer = [...new Set(values)].sort((left, right) => left - right);
  const isOptionIndex = (value) => Number.isInteger(value) && value >= 0 && value < optionCount;
  if (kind === "choice" && !answer.every(isOptionIndex)) {
    throw createFieldError(fieldPath, `expected option indexes below ${optionCount}, got ${answer.join(", ")}`);
  }
  if (answer.length > 1 && !isMultiSelect) {
    throw createFieldError(fieldPath, `expected at most 1 value when isMultiSelect is false, got ${answer.length}`);
  }
  return answer;
}

/** Validates and grades a save. Returns the {answerRows, timeRows} to store, or throws 400. */
function buildSaveRows(database, attempt, { answers = {}, revision, revisions = {}, timeSpentMs = {} }) {
  const answerRows = Object.entries(answers).map(([questionId, values]) => {
    const question = getAnswerKey(database, attempt, questionId, `answers.${questionId}`);
    const answer = normalizeAnswer(values, question, `answers.${questionId}`);
    const outcome = classifyAnswer(question, answer);
    return { attemptId: attempt.id, questionId, answer, outcome, revision: revisions[questionId] ?? revision };
  });
  const timeRows = Object.entries(timeSpentMs).map(([questionId, durationMs]) => {
    getAnswerKey(database, attempt, questionId, `timeSpentMs.${questionId}`);
    const maxDurationMs = attempt.deadlineAt - attempt.startedAt - attempt.pausedMs;
    return { attemptId: attempt.id, questionId, timeSpentMs: Math.min(durationMs, maxDurationMs) };
  });
  return { answerRows, timeRows };
}

/** Call it in a transaction. */
export function storeAnswers({ database }, attempt, save) {
  const { answerRows, timeRows } = buildSaveRows(database, attempt, save);
  answerRows.forEach((row) => upsertAnswer(database, row));
  timeRows.forEach((row) => upsertTimeSpent(database, row));
}

/** Returns the number of stored answers that storeAnswers would change. Throws 400 for an invalid `save`. */
export function countChangedAnswers({ database }, attempt, save) {
  const { answers, revisions } = findAnswerMaps(database, attempt.id);
  const isChange = ({ questionId, answer, revision }) =>
    revision > (revisions[questionId] ?? -1) && !isDeepStrictEqual(answer, answers[questionId] ?? []);
  return buildSaveRows(database, attempt, save).answerRows.filter(isChange).length;
}

/** Rewrites the attempts' stored outcomes of `question`, a row with its new answer key. Call it in a transaction. */
export function regradeAnswers({ database }, attemptIds, question) {
  for (const { attemptId, answer, outcome: previousOutcome } of selectQuestionOutcomes(
    database,
    attemptIds,
    question.id,
  )) {
    const outcome = classifyAnswer(question, answer);
    if (outcome !== previousOutcome) {
      updateOutcome(database, { attemptId, questionId: question.id, outcome });
    }
  }
}
