// Ranks and statistics are stored when a test closes, and again when its key or answers change. Reads never compute
// them. The steps run in short transactions; each can be repeated, so after a crash the ranking simply starts again.

import {
  findRankingRevision,
  selectDueTestIds,
  upsertRankingRequest,
} from "../../db/queries/results/ranking.queries.js";
import { findTest } from "../../db/queries/tests/tests.queries.js";
import { runInSteps } from "../../steps.js";
import { isStaff, listHistoryBatchIds } from "../access.service.js";
import { generateRankingSteps } from "./rankingSteps.js";

const TRANSACTION_DURATION_MS = 10;

/** Call it in the transaction that changes a test's key, answers or scores. Does nothing before the test closes. */
export function requestRanking({ database, clock }, testId) {
  upsertRankingRequest(database, testId, clock.getTime());
}

/** Runs `steps` for about `durationMs` in one transaction, and returns whether they are done. */
function commitSteps({ database }, steps, durationMs) {
  const endTime = performance.now() + durationMs;
  return database.runInTransaction(() => {
    let step;
    do {
      step = steps.next();
    } while (!step.done && performance.now() < endTime);
    return step.done;
  });
}

/** Ranks one closed test in a single transaction, for a process that serves no requests. */
export function rankTestNow(context, testId) {
  commitSteps(context, generateRankingSteps(context, testId), Infinity);
}

function runRanking(context, testId) {
  let run = null;
  return runInSteps(async () => {
    await context.rankings.waitForTurn();
    const revision = findRankingRevision(context.database, testId);
    if (revision === undefined) {
      return true;
    }
    if (revision !== run?.revision) {
      run = { revision, steps: generateRankingSteps(context, testId) };
    }
    return commitSteps(context, run.steps, TRANSACTION_DURATION_MS);
  });
}

/** Never rejects: a test that fails to rank stays due, and its readers get what is stored. */
export function rankTest(context, testId) {
  const logFailure = (error) => context.logger.error({ err: error, testId }, "ranking failed");
  return context.rankings.joinRun(testId, () => runRanking(context, testId).catch(logFailure));
}

export async function rankClosedTests(context) {
  const testIds = selectDueTestIds(context.database, context.clock.getTime());
  await Promise.all(testIds.map((testId) => rankTest(context, testId)));
}

/**
 * Like rankClosedTests, but a student or parent does not wait for another batch's large test.
 * Staff wait for every test, because they read archived batches and their students' former batches too.
 */
export async function rankUserTests(context, user) {
  if (isStaff(user)) {
    return rankClosedTests(context);
  }
  const { database, clock } = context;
  const testIds = selectDueTestIds(database, clock.getTime());
  if (testIds.length > 0) {
    const batchIds = listHistoryBatchIds(context, user);
    const isUserTest = (testId) => findTest(database, testId).batchIds.some((batchId) => batchIds.includes(batchId));
    await Promise.all(testIds.filter(isUserTest).map((testId) => rankTest(context, testId)));
  }
}
