// A regrade is allowed only after closesAt: before it, a score change would disclose part of the answer key.
// It stores the new key and its record. The ranking that it requests then changes the scores.
// A `change` has a `questionId`, and at most one of `correct`, `correctRange` and `awardFullMarks: true`.

import { isDeepStrictEqual } from "node:util";
import { calculateAnswerHundredths, calculateScoreHundredths } from "@frontbench/shared/scoring.js";
import { validateQuestion } from "@frontbench/shared/tests/tests.js";
import { isBatchArchived } from "../../db/queries/access.queries.js";
import { findSelections } from "../../db/queries/attempts/answers.queries.js";
import { deleteQuestionProgress } from "../../db/queries/results/mistakes.queries.js";
import {
  insertRegrade,
  selectQuestionAnswers,
  updateAnswerKey,
  updateExplanation,
} from "../../db/queries/results/regrades.queries.js";
import { selectQuestions } from "../../db/queries/tests/questions.queries.js";
import { createFieldError } from "../../errors.js";
import { publishBatchChange } from "../changes.service.js";
import { getEditableTest, listTaughtTestBatchIds } from "../tests/testAccess.service.js";
import { assertTestIsRanked } from "./rankedTests.service.js";
import { requestRanking } from "./ranking.service.js";

export function canRegradeTest(context, user, test) {
  const batchIds = listTaughtTestBatchIds(context, user, test);
  return batchIds.length > 0 && !batchIds.some((batchId) => isBatchArchived(context.database, batchId));
}

/** A new answer key also withdraws an earlier award of full marks. */
function buildRegradedQuestion(question, { correct, correctRange, awardFullMarks }) {
  if (awardFullMarks) {
    return { ...question, isAwardedToAll: true };
  }
  if (!correct && !correctRange) {
    return question;
  }
  const keyField = question.kind === "numeric" ? "correctRange" : "correct";
  const key = { correct: correct?.toSorted((left, right) => left - right), correctRange }[keyField];
  if (!key) {
    throw createFieldError(keyField, `is required for a question of kind ${question.kind}`);
  }
  const regradedQuestion = { ...question, [keyField]: key, isAwardedToAll: false };
  const violation = validateQuestion(regradedQuestion).find(({ field }) => field === keyField);
  if (violation) {
    throw createFieldError(keyField, violation.message);
  }
  return regradedQuestion;
}

/** Returns the question before and after `change`, and the attempts whose score it changes. Writes nothing. */
function planRegrade(context, user, testId, change) {
  const { database } = context;
  const test = getEditableTest(context, user, testId);
  assertTestIsRanked(context, test);
  const questions = selectQuestions(database, testId);
  const question = questions.find(({ id }) => id === change.questionId);
  if (!question) {
    throw createFieldError("questionId", `expected the id of a question of test ${testId}`);
  }
  const regradedQuestion = buildRegradedQuestion(question, change);
  const regradedQuestions = questions.with(questions.indexOf(question), regradedQuestion);

  function calculateScoreChange({ attemptId, selected, scoreHundredths }) {
    const answerChange =
      calculateAnswerHundredths(regradedQuestion, selected) - calculateAnswerHundredths(question, selected);
    // A stored score of 0 may hide a negative sum, so that attempt is scored again in full.
    return scoreHundredths === 0 && answerChange > 0
      ? calculateScoreHundredths(regradedQuestions, findSelections(database, attemptId))
      : Math.max(answerChange, -scoreHundredths);
  }

  const scoreChanges = selectQuestionAnswers(database, testId, question.id)
    .map((answer) => ({ attemptId: answer.attemptId, changeHundredths: calculateScoreChange(answer) }))
    .filter(({ changeHundredths }) => changeHundredths !== 0);
  return { test, question, regradedQuestion, scoreChanges };
}

export function previewRegrade(context, user, testId, change) {
  const { scoreChanges } = planRegrade(context, user, testId, change);
  const increasedCount = scoreChanges.filter(({ changeHundredths }) => changeHundredths > 0).length;
  return {
    changedAttemptCount: scoreChanges.length,
    increasedCount,
    decreasedCount: scoreChanges.length - increasedCount,
  };
}

function storeRegrade(context, user, { test, question, regradedQuestion, scoreChanges }, reason) {
  const { database, clock } = context;
  const regrade = {
    testId: test.id,
    questionId: question.id,
    authorId: user.id,
    previousCorrect: question.correct,
    correct: regradedQuestion.correct,
    previousCorrectRange: question.correctRange,
    correctRange: regradedQuestion.correctRange,
    wasAwardedToAll: question.isAwardedToAll,
    isAwardedToAll: regradedQuestion.isAwardedToAll,
    reason,
    createdAt: clock.getTime(),
  };
  updateAnswerKey(database, regradedQuestion);
  insertRegrade(database, regrade, scoreChanges);
  // Tries in practice were judged by the old key.
  deleteQuestionProgress(database, test.id, question.id);
  requestRanking(context, test.id);
}

/** A key that stays as it is records nothing and notifies nobody. An omitted explanation or picture is kept. */
export function regradeTest(context, user, testId, { reason, explanation, explanationImageUrl, ...change }) {
  const plan = planRegrade(context, user, testId, change);
  const { test, question, regradedQuestion, scoreChanges } = plan;
  context.database.runInTransaction(() => {
    updateExplanation(context.database, {
      id: question.id,
      explanation: explanation === undefined ? question.explanation : explanation,
      explanationImageFileName: explanationImageUrl === null ? null : question.explanationImageFileName,
    });
    if (isDeepStrictEqual(question, regradedQuestion)) {
      publishBatchChange(context, test.batchIds, ["results", "tests"]);
    } else {
      storeRegrade(context, user, plan, reason);
    }
  });
  return { changedAttemptCount: scoreChanges.length };
}
