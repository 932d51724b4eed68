import { fromHundredths } from "@frontbench/shared/scoring.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import { findReport } from "../../db/queries/attempts/lateAnswers.queries.js";

export function serializeLateAnswerSummary(report) {
  return {
    state: report.state,
    answerCount: report.answerCount,
    reportedAt: toTimestamp(report.reportedAt),
    decidedAt: toTimestamp(report.decidedAt),
    deciderName: report.deciderName,
    previousScore: fromHundredths(report.previousScoreHundredths),
  };
}

/** Returns what became of the attempt's late answers, or null when it reported none. */
export function getLateAnswerSummary({ database }, attempt) {
  const report = attempt.isAutoSubmitted && findReport(database, attempt);
  return report ? serializeLateAnswerSummary(report) : null;
}
