// The work of ranking one closed test. Each `yield` is a point at which the caller may commit and serve other requests.

import { calculateScoreHundredths } from "@frontbench/shared/scoring.js";
import { selectBatchUserIds } from "../../db/queries/access.queries.js";
import { findSelections } from "../../db/queries/attempts/answers.queries.js";
import { findAttempt, selectAttemptsInProgress, updateScore } from "../../db/queries/attempts/attempts.queries.js";
import {
  addSelectionCounts,
  deleteSelectionCounts,
  replaceSubjectScore,
  replaceSubjectSummaries,
  replaceTestSubjects,
  replaceTestTopics,
  replaceTopicScores,
} from "../../db/queries/results/breakdowns.queries.js";
import { deleteProgressOfRightAnswers } from "../../db/queries/results/mistakes.queries.js";
import {
  copyAttemptScores,
  insertScore,
  markTestRanked,
  replaceTestSummaries,
  selectAbsentees,
  selectRankedAttempts,
  updateRanks,
} from "../../db/queries/results/ranking.queries.js";
import {
  findPendingRegrade,
  markRegradeApplied,
  replaceRankChanges,
  selectRegradedAttemptIds,
} from "../../db/queries/results/regrades.queries.js";
import { selectQuestions } from "../../db/queries/tests/questions.queries.js";
import { findTest } from "../../db/queries/tests/tests.queries.js";
import { regradeAnswers } from "../attempts/answers.service.js";
import { finalizeAttempt } from "../attempts/attemptSubmission.service.js";
import { notifyAttemptOwners } from "../notifications.service.js";

const ANSWERS_PER_STEP = 3000;

/** Returns the number of attempts in the top third of a ranking, and in the bottom third. */
export function calculateComparisonGroupSize(attemptCount) {
  return Math.floor(attemptCount / 3);
}

function* generateSteps(items, processItem) {
  for (const item of items) {
    processItem(item);
    yield;
  }
}

function* generateRegradeSteps(context, { test, questions, regrade }) {
  const { database } = context;
  const question = questions.find(({ id }) => id === regrade.questionId);
  yield* generateSteps(selectRankedAttempts(database, test.id), ({ attemptId }) =>
    regradeAnswers(context, [attemptId], question),
  );
  yield* generateSteps(selectRegradedAttemptIds(database, regrade.id), (attemptId) =>
    updateScore(database, attemptId, calculateScoreHundredths(questions, findSelections(database, attemptId))),
  );
}

/** Splits the ranked `attempts` into groups of at most `maxSize`, each of one batch and one third of the ranking. */
function groupAttempts(attempts, maxSize) {
  const comparisonGroupSize = calculateComparisonGroupSize(attempts.length);
  const groups = [];
  attempts.forEach(({ attemptId, batchId }, index) => {
    const isStrong = index < comparisonGroupSize;
    const isWeak = index >= attempts.length - comparisonGroupSize;
    const group = groups.findLast((candidate) => candidate.batchId === batchId);
    if (group?.isStrong === isStrong && group.isWeak === isWeak && group.attemptIds.length < maxSize) {
      group.attemptIds.push(attemptId);
    } else {
      groups.push({ batchId, isStrong, isWeak, attemptIds: [attemptId] });
    }
  });
  return groups;
}

function* generateCountingSteps({ database }, { test, questions, attempts }) {
  replaceTestTopics(database, test.id);
  yield* generateSteps(questions, (question) => deleteSelectionCounts(database, test.id, question.id));
  yield* generateSteps(groupAttempts(attempts, ANSWERS_PER_STEP / questions.length), ({ attemptIds, ...group }) => {
    replaceTopicScores(database, test.id, attemptIds);
    addSelectionCounts(database, test.id, attemptIds, group);
  });
}

function* generateSubjectSteps({ database }, { test, questions, attempts }) {
  const parts = replaceTestSubjects(database, test.id).map(({ subject, subjectIndex }) => ({
    subjectIndex,
    questions: questions.filter((question) => (question.subject ?? test.subject) === subject),
  }));
  if (parts.length === 1) {
    return;
  }
  yield* generateSteps(attempts, ({ attemptId, studentId }) => {
    const answers = findSelections(database, attemptId);
    for (const part of parts) {
      const scoreHundredths = calculateScoreHundredths(part.questions, answers);
      replaceSubjectScore(database, { testId: test.id, studentId, subjectIndex: part.subjectIndex, scoreHundredths });
    }
  });
  yield* generateSteps(parts, ({ subjectIndex }) => replaceSubjectSummaries(database, test.id, subjectIndex));
}

/** Ranks that are already visible change together with their scores and summaries. First ranks stay hidden. */
function storeRanks({ database }, test) {
  copyAttemptScores(database, test.id);
  updateRanks(database, test.id);
  if (test.rankedAt !== null) {
    replaceTestSummaries(database, test);
  }
}

function publishRanks(context, { test, attempts, regrade }) {
  const { database, clock, connections } = context;
  markTestRanked(database, test.id, clock.getTime());
  if (test.rankedAt === null) {
    replaceTestSummaries(database, test);
    notifyAttemptOwners(context, test, attempts, "rank_available");
  }
  if (regrade) {
    markRegradeApplied(database, regrade.id);
    const changedIds = new Set(selectRegradedAttemptIds(database, regrade.id));
    const changedAttempts = attempts.filter(({ attemptId }) => changedIds.has(attemptId));
    notifyAttemptOwners(context, test, changedAttempts, "test_regraded");
  }
  database.runAfterCommit(() => {
    const userIds = new Set(test.batchIds.flatMap((batchId) => selectBatchUserIds(database, batchId)));
    connections.sendToUsers([...userIds], "test:results", { testId: test.id });
  });
}

export function* generateRankingSteps(context, testId) {
  const { database } = context;
  const test = findTest(database, testId);
  const questions = selectQuestions(database, testId);
  const regrade = findPendingRegrade(database, testId);

  // Each attempt is read again, because a request may have submitted it since the last step.
  yield* generateSteps(selectAttemptsInProgress(database, testId), ({ id }) =>
    finalizeAttempt(context, findAttempt(database, id), questions),
  );
  if (regrade) {
    yield* generateRegradeSteps(context, { test, questions, regrade });
  }
  const attempts = selectRankedAttempts(database, testId);
  yield* generateSteps(attempts, (attempt) => {
    insertScore(database, testId, attempt);
    deleteProgressOfRightAnswers(database, testId, attempt);
  });
  if (test.rankedAt === null) {
    yield* generateSteps(selectAbsentees(database, test), (absentee) => insertScore(database, testId, absentee));
  }
  yield* generateCountingSteps(context, { test, questions, attempts });
  yield* generateSubjectSteps(context, { test, questions, attempts });
  if (regrade) {
    replaceRankChanges(database, regrade.id, testId);
    yield;
  }
  storeRanks(context, test);
  yield;
  publishRanks(context, { test, attempts, regrade });
}
