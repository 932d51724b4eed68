// Ranks and statistics are stored once, when a test closes, and again on a regrade. Reads never recompute them.

import { selectBatchUserIds } from "../../db/queries/access.queries.js";
import {
  insertAbsentees,
  markTestRanked,
  replaceSelectionCounts,
  replaceTestSummary,
  replaceTopicResults,
  selectTestAttempts,
  selectUnrankedClosedTestIds,
  upsertRanks,
} from "../../db/queries/results/ranking.queries.js";
import { findTestSummary } from "../../db/queries/results/results.queries.js";
import { findTest, selectQuestions } from "../../db/queries/tests/tests.queries.js";
import { ApiError } from "../../errors.js";
import { submitOverdueAttempts } from "../attempts/attemptSubmission.service.js";
import { notifyAttemptOwners } from "../notifications.service.js";
import { getManagedTest } from "../tests/testAccess.service.js";

/** Returns the number of attempts in the top third of a ranking, and in the bottom third. */
export function calculateComparisonGroupSize(attemptCount) {
  return Math.floor(attemptCount / 3);
}

/** Rewrites everything that depends on the scores or on `changedQuestions`. Call it in a transaction. */
export function storeTestResults({ database, connections }, test, changedQuestions) {
  upsertRanks(database, test);
  replaceTestSummary(database, test.id);
  const { attemptCount } = findTestSummary(database, test.id);
  replaceSelectionCounts(database, test.id, calculateComparisonGroupSize(attemptCount));
  const topics = changedQuestions.map((question) => question.topic);
  replaceTopicResults(database, test, topics);
  database.runAfterCommit(() =>
    connections.sendToUsers(selectBatchUserIds(database, test.batchId), "test:results", { testId: test.id }),
  );
}

function rankTest(context, test) {
  const { database, clock } = context;
  submitOverdueAttempts(context, { testId: test.id });
  insertAbsentees(database, test);
  storeTestResults(context, test, selectQuestions(database, test.id));
  markTestRanked(database, test.id, clock.getTime());
  notifyAttemptOwners(context, test, selectTestAttempts(database, test.id), "rank_available");
}

/** Ranks each test whose closesAt has passed. Readers call it too, so that none depends on the job's interval. */
export function rankClosedTests(context) {
  const { database, clock } = context;
  for (const testId of selectUnrankedClosedTestIds(database, clock.getTime())) {
    database.runInTransaction(() => rankTest(context, findTest(database, testId)));
  }
}

/** Like getManagedTest, but throws 409 unless the test has closed. */
export function getRankedTest(context, user, testId) {
  rankClosedTests(context);
  const test = getManagedTest(context, user, testId);
  if (test.rankedAt === null) {
    throw new ApiError(409, "TEST_NOT_CLOSED", `test ${testId} must be published and past its closesAt`);
  }
  return test;
}

/** Call it in the transaction that changes an attempt's answers. Does nothing for a test that is not ranked yet. */
export function requestRanking(context, testId) {
  const test = findTest(context.database, testId);
  if (test.rankedAt !== null) {
    storeTestResults(context, test, selectQuestions(context.database, testId));
  }
}

/** Ranks one closed test in a single transaction. */
export function rankTestNow(context, testId) {
  context.database.runInTransaction(() => rankTest(context, findTest(context.database, testId)));
}
