// The report's figures about school life, as both its screen and its PDF show them.

import { calculatePercent } from "@frontbench/shared/scoring.js";
import { formatPercent, NO_VALUE } from "../results/resultText.js";

/** Returns [label, value] pairs. */
export function listReportFigures({ t }, { classes, assignments, practice }) {
  const formatShare = (count, total) => (total === 0 ? NO_VALUE : t("report.countOfTotal", { number: count, total }));
  const attendancePercent = classes.heldCount === 0 ? null : calculatePercent(classes.presentCount, classes.heldCount);
  return [
    [t("report.attendance"), formatPercent(attendancePercent)],
    [t("report.classesAttended"), formatShare(classes.presentCount, classes.heldCount)],
    [t("report.assignmentsSubmitted"), formatShare(assignments.submittedCount, assignments.assignedCount)],
    [t("report.assignmentAverage"), formatPercent(assignments.averagePercent)],
    [t("report.questionsAsked"), String(classes.questionCount)],
    [t("report.mistakesCorrected"), formatShare(practice.correctedCount, practice.mistakeCount)],
  ];
}

export function describeReportPeriod({ t, formatDate }, { period, generatedAt }) {
  return t("report.figuresUntil", { period: t(`periods.${period}`), date: formatDate(generatedAt) });
}

export function describeRemarkAuthor({ formatDate }, { authorName, updatedAt }) {
  return `${authorName} · ${formatDate(updatedAt)}`;
}
