// Texts that the screens and the PDF report share. `translator` is the result of useTranslation.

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

export function formatRank({ rank, attemptCount }) {
  return rank === null ? NO_VALUE : `${rank} / ${attemptCount}`;
}

export function formatResultPercent({ t }, { percent }) {
  return percent === null ? t("performance.missed") : formatPercent(percent);
}

export function describeTrend({ t, formatNumber }, trend) {
  if (trend === null) {
    return t("performance.noTrend");
  }
  return t(`trends.${trend.direction}`, { count: trend.testCount, points: formatNumber(Math.abs(trend.change)) });
}

export function describeFilter({ t }, { subject, period }) {
  return `${subject ?? t("performance.allSubjects")} · ${t(`periods.${period}`)}`;
}

export function formatTakenCount({ takenCount, missedCount }) {
  return `${takenCount} / ${takenCount + missedCount}`;
}
