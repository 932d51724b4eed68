import { useState } from "react";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Card, ChipGroup } from "../base/index.js";
import { formatPercent, formatRank, formatResultPercent, getResultDate } from "../results/resultText.js";
import { openResult } from "./ResultRow.js";
import { PERCENT_AXIS, TrendChart } from "./TrendChart.js";

const RANK_SECTION_COUNT = 4;

function buildPoint(studentId, result) {
  return {
    key: result.testId,
    title: result.title,
    date: getResultDate(result),
    isMissed: result.score === null,
    onPress: () => openResult(studentId, result),
  };
}

function PercentTrend({ studentId, results }) {
  const translator = useTranslation();
  const { t } = translator;
  const points = results.map((result) => ({
    ...buildPoint(studentId, result),
    value: result.percent,
    comparisonValue: result.batchAveragePercent,
    valueTexts: [formatResultPercent(translator, result), formatPercent(result.batchAveragePercent)],
  }));
  return (
    <TrendChart
      points={points}
      axis={PERCENT_AXIS}
      seriesLabels={[t("performance.scorePercent"), t("result.batchAverage")]}
    />
  );
}

/** The axis is inverted, so that rank 1 is at the top and a rising line means improvement. */
function RankTrend({ studentId, results }) {
  const { t } = useTranslation();
  const worstRank = Math.max(2, ...results.map((result) => result.rank ?? 0));
  const rankStep = Math.ceil((worstRank - 1) / RANK_SECTION_COUNT);
  const bottomRank = 1 + rankStep * RANK_SECTION_COUNT;
  const labels = Array.from({ length: RANK_SECTION_COUNT + 1 }, (_value, index) =>
    String(bottomRank - index * rankStep),
  );
  const points = results.map((result) => ({
    ...buildPoint(studentId, result),
    value: result.rank === null ? null : bottomRank - result.rank,
    valueTexts: [result.score === null ? t("performance.missed") : formatRank(result)],
  }));
  return (
    <TrendChart
      points={points}
      axis={{ maxValue: bottomRank - 1, labels }}
      seriesLabels={[t("performance.batchRank")]}
    />
  );
}

export function TrendCard({ studentId, results }) {
  const { t } = useTranslation();
  const [metric, setMetric] = useState("percent");
  const hasRanks = results.some((result) => result.rank !== null);
  const Trend = hasRanks && metric === "rank" ? RankTrend : PercentTrend;
  const options = [
    { value: "percent", label: t("result.score") },
    { value: "rank", label: t("performance.rank") },
  ];
  return (
    <Card
      icon="trending-up"
      tone="tests"
      title={t("performance.trend")}
      trailing={hasRanks && <ChipGroup options={options} value={metric} onChange={setMetric} />}
    >
      <Trend studentId={studentId} results={results} />
    </Card>
  );
}
