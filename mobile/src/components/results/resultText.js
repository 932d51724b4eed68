// Texts that the screens and the PDF report share. `translator` is the result of useTranslation.

import { ABSENT } from "@frontbench/shared/results/paperExams.js";

export const NO_VALUE = "–";

export function formatPercent(percent) {
  return percent === null ? NO_VALUE : `${percent.toFixed(1)}%`;
}

export function formatMarks({ formatNumber }, marks) {
  return marks === null ? NO_VALUE : formatNumber(marks).replace("-", "−");
}

export function formatSignedMarks(translator, marks) {
  return `${marks > 0 ? "+" : ""}${formatMarks(translator, marks)}`;
}

export function formatScore(translator, { score, totalMarks }) {
  return `${formatMarks(translator, score)} / ${formatMarks(translator, totalMarks)}`;
}

export function formatRank({ rank, distinctRankCount }) {
  return rank === null ? NO_VALUE : `${rank} / ${distinctRankCount}`;
}

export function describeRank({ t }, { rank, distinctRankCount }) {
  return t("result.rank", { rank, total: distinctRankCount });
}

/** `entry` is a paper exam's marks, or ABSENT. */
export function formatMarksEntry(translator, entry) {
  return entry === ABSENT ? translator.t("analysis.absent") : formatMarks(translator, entry);
}

/** A paper exam has a date and no time, so its date does not depend on the phone's time zone. */
export function getResultDate({ examDate, takenAt }) {
  return examDate ?? takenAt;
}

export function describeSubjects({ t }, { subject, subjects, isSubjectPart, examMode }) {
  const text = isSubjectPart ? t("result.subjectPart", { subject }) : subjects.join(", ");
  return examMode === "paper" ? `${text} · ${t("result.paperExam")}` : text;
}

/** What tells a student from a namesake. */
export function describeStudent({ t }, { batchNames = [], admissionNumber, parentName }) {
  const details = [
    batchNames.join(", "),
    admissionNumber && t("students.admissionNumber", { admissionNumber }),
    parentName && t("students.parent", { parentName }),
  ];
  return details.filter(Boolean).join(" · ");
}

export function describeCorrectedMistakes({ t }, { correctedCount, mistakeCount }) {
  return t("practice.corrected", { correctedCount, count: mistakeCount });
}

export function formatResultPercent({ t }, { percent }) {
  return percent === null ? t("performance.missed") : formatPercent(percent);
}

export function describeTrend({ t }, trend) {
  if (trend === null) {
    return t("performance.noTrend");
  }
  const comparison = t("trends.comparison", {
    count: trend.testCount,
    recent: formatPercent(trend.recentPercent),
    earlier: formatPercent(trend.earlierPercent),
  });
  const reversalKey = trend.change > 0 ? "turnedDown" : "turnedUp";
  return t(`trends.${trend.hasReversed ? reversalKey : trend.direction}`, { comparison });
}

export function describeFilter({ t }, { subject, period }) {
  return `${subject ?? t("performance.allSubjects")} · ${t(`periods.${period}`)}`;
}

export function formatTakenCount({ takenCount, missedCount }) {
  return `${takenCount} / ${takenCount + missedCount}`;
}
