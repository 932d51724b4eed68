import { toTimestamp } from "@frontbench/shared/time.js";
import { countStudentsByState, selectMonitorPage } from "../../db/queries/attempts/attemptMonitor.queries.js";
import { buildPage } from "../../pagination.js";
import { submitOverdueAttempts } from "./attemptSubmission.service.js";
import { getManagedTest } from "../tests/testAccess.service.js";

function serializeMonitoredStudent(row) {
  return {
    id: row.id,
    name: row.name,
    state: row.state,
    attemptId: row.attemptId,
    answeredCount: row.answeredCount,
    deadlineAt: toTimestamp(row.deadlineAt),
    submittedAt: toTimestamp(row.submittedAt),
    isAutoSubmitted: row.isAutoSubmitted,
    extraTimeMin: row.extraTimeMin ?? 0,
  };
}

/** Returns a page of the batch's students by name, and the number of students in each state. */
export function getTestMonitor(context, user, testId, { state, cursor, limit }) {
  const { batchId } = getManagedTest(context, user, testId);
  submitOverdueAttempts(context, { testId });
  const rows = selectMonitorPage(context.database, { testId, batchId, state, cursor, limit });
  const { notStartedCount, writingCount, submittedCount } = countStudentsByState(context.database, { testId, batchId });
  return {
    ...buildPage(rows, { limit, sortField: "name" }, serializeMonitoredStudent),
    countsByState: { not_started: notStartedCount, writing: writingCount, submitted: submittedCount },
  };
}
