// Staff's access to the results of a closed test or a published paper exam.

import { findPaperExam } from "../../db/queries/results/paperExams.queries.js";
import { findRankingRevision } from "../../db/queries/results/ranking.queries.js";
import { selectTestSummaries } from "../../db/queries/results/results.queries.js";
import { ApiError } from "../../errors.js";
import { getManagedTest } from "../tests/testAccess.service.js";
import { getVisiblePaperExam } from "./paperExamAccess.service.js";

function createNotClosedError(testId) {
  return new ApiError(409, "TEST_NOT_CLOSED", `test ${testId} must be published and past its closesAt`);
}

/** Throws unless the test has closed and its stored ranks are current. */
export function assertTestIsRanked({ database, clock }, test) {
  if (!test.published || test.closesAt > clock.getTime()) {
    throw createNotClosedError(test.id);
  }
  if (findRankingRevision(database, test.id) !== undefined) {
    throw new ApiError(503, "RANKS_NOT_READY", `the ranks of test ${test.id} are not stored yet`);
  }
}

/** Returns {summaries, test}: one summary for each batch, and the test's row, which a paper exam lacks. */
export function getRankedTest(context, user, testId) {
  const { database } = context;
  if (findPaperExam(database, testId)) {
    if (getVisiblePaperExam(context, user, testId).publishedAt === null) {
      throw createNotClosedError(testId);
    }
    return { summaries: selectTestSummaries(database, testId), test: null };
  }
  const test = getManagedTest(context, user, testId);
  assertTestIsRanked(context, test);
  return { summaries: selectTestSummaries(database, testId), test };
}
