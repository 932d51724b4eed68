import { canExtendAttempt } from "@frontbench/shared/attempts/attempts.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { countStudentsByState, selectMonitorPage } from "../../db/queries/attempts/attemptMonitor.queries.js";
import { buildPage } from "../../pagination.js";
import { getManagedTest, listOwnTestBatchIds, listTaughtTestBatchIds } from "../tests/testAccess.service.js";

function serializeMonitoredStudent(row, taughtBatchIds) {
  return {
    id: row.id,
    name: row.name,
    batchId: row.batchId,
    state: row.state,
    attemptId: row.attemptId,
    answeredCount: row.answeredCount,
    deadlineAt: toTimestamp(row.deadlineAt),
    submittedAt: toTimestamp(row.submittedAt),
    isAutoSubmitted: row.isAutoSubmitted,
    extraTimeMin: row.extraTimeMin ?? 0,
    canGrantExtraTime: taughtBatchIds.includes(row.batchId) && canExtendAttempt(row),
  };
}

/** Returns a page of the students in the caller's own batches by name, and their number in each state. */
export function getTestMonitor(context, user, testId, { state, cursor, limit }) {
  const { database, clock } = context;
  const test = getManagedTest(context, user, testId);
  const filter = { batchIds: listOwnTestBatchIds(context, user, test), currentTime: clock.getTime() };
  const taughtBatchIds = listTaughtTestBatchIds(context, user, test);
  const rows = selectMonitorPage(database, test, filter, { state, cursor, limit });
  const { notStartedCount, writingCount, submittedCount } = countStudentsByState(database, test, filter);
  return {
    ...buildPage(rows, { limit, sortField: "name" }, (row) => serializeMonitoredStudent(row, taughtBatchIds)),
    countsByState: { not_started: notStartedCount, writing: writingCount, submitted: submittedCount },
  };
}
