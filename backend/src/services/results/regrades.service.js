// A regrade is allowed only after closesAt: before it, a score change would disclose part of the answer key.
// A `change` is {questionId, correct} or {questionId, awardFullMarks: true}.

import { isDeepStrictEqual } from "node:util";
import { calculateAnswerHundredths, calculateScoreHundredths } from "@frontbench/shared/scoring.js";
import { validateQuestion } from "@frontbench/shared/tests.js";
import { findSelections } from "../../db/queries/attempts/answers.queries.js";
import {
  applyScoreChange,
  insertRegrade,
  selectQuestionAnswers,
  updateAnswerKey,
} from "../../db/queries/results/regrades.queries.js";
import { selectQuestions } from "../../db/queries/tests/tests.queries.js";
import { createFieldError } from "../../errors.js";
import { notifyAttemptOwners } from "../notifications.service.js";
import { getRankedTest, storeTestResults } from "./ranking.service.js";

/** A new answer key also withdraws an earlier award of full marks. */
function buildRegradedQuestion(question, { correct, awardFullMarks }) {
  if (awardFullMarks) {
    return { ...question, isAwardedToAll: true };
  }
  const violation = validateQuestion({ ...question, correct }).find(({ field }) => field === "correct");
  if (violation) {
    throw createFieldError("correct", violation.message);
  }
  return { ...question, correct: correct.toSorted((left, right) => left - right), isAwardedToAll: false };
}

/** Returns the question before and after `change`, and the attempts whose score it changes. Writes nothing. */
function planRegrade({ database }, testId, change) {
  const questions = selectQuestions(database, testId);
  const question = questions.find(({ id }) => id === change.questionId);
  if (!question) {
    throw createFieldError("questionId", `expected the id of a question of test ${testId}`);
  }
  const regradedQuestion = buildRegradedQuestion(question, change);
  const regradedQuestions = questions.with(questions.indexOf(question), regradedQuestion);
  const scoreChanges = selectQuestionAnswers(database, testId, question.id)
    .filter(
      ({ selected }) =>
        calculateAnswerHundredths(question, selected) !== calculateAnswerHundredths(regradedQuestion, selected),
    )
    // The whole attempt is scored again, because a stored score of 0 may hide a negative sum.
    .map(({ attemptId, studentId, scoreHundredths }) => ({
      attemptId,
      studentId,
      changeHundredths:
        calculateScoreHundredths(regradedQuestions, findSelections(database, attemptId)) - scoreHundredths,
    }))
    .filter(({ changeHundredths }) => changeHundredths !== 0);
  return { question, regradedQuestion, scoreChanges };
}

export function previewRegrade(context, user, testId, change) {
  const test = getRankedTest(context, user, testId);
  const { scoreChanges } = planRegrade(context, test.id, change);
  const increasedCount = scoreChanges.filter(({ changeHundredths }) => changeHundredths > 0).length;
  return {
    changedAttemptCount: scoreChanges.length,
    increasedCount,
    decreasedCount: scoreChanges.length - increasedCount,
  };
}

/** A repeat changes nothing, records nothing and notifies nobody. */
export function regradeTest(context, user, testId, { reason, ...change }) {
  const { database, clock } = context;
  const test = getRankedTest(context, user, testId);
  const { question, regradedQuestion, scoreChanges } = planRegrade(context, testId, change);
  if (isDeepStrictEqual(question, regradedQuestion)) {
    return { changedAttemptCount: 0 };
  }
  database.runInTransaction(() => {
    updateAnswerKey(database, regradedQuestion);
    const regradeId = insertRegrade(database, {
      testId,
      questionId: question.id,
      authorId: user.id,
      previousCorrect: question.correct,
      correct: regradedQuestion.correct,
      isAwardedToAll: regradedQuestion.isAwardedToAll,
      reason,
      changedAttemptCount: scoreChanges.length,
      createdAt: clock.getTime(),
    });
    scoreChanges.forEach((scoreChange) => applyScoreChange(database, regradeId, scoreChange));
    notifyAttemptOwners(context, test, scoreChanges, "test_regraded");
    storeTestResults(context, test, [question]);
  });
  return { changedAttemptCount: scoreChanges.length };
}
