import { SECOND_MS } from "@frontbench/shared/time.js";
import { useEffect } from "react";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Card, FigureCard } from "../base/index.js";
import { BarRow } from "./BarRow.js";
import { describeRank, getResultDate } from "./resultText.js";

const RANK_RETRY_INTERVAL_MS = 5 * SECOND_MS;

function ComparisonBars({ result, ownLabel }) {
  const { t, formatNumber } = useTranslation();
  const bars = [
    { label: ownLabel, marks: result.score, tone: "primary", isEmphasized: true },
    { label: t("result.batchAverage"), marks: result.batchAverage, tone: "neutral" },
    { label: t("result.topScore"), marks: result.topScore, tone: "tests" },
  ];
  return bars
    .filter(({ marks }) => marks !== null)
    .map(({ marks, ...bar }) => (
      <BarRow key={bar.tone} value={formatNumber(marks)} fraction={marks / result.totalMarks} {...bar} />
    ));
}

export function RankCard({ result, ownLabel }) {
  const translator = useTranslation();
  const { t } = translator;
  const { attemptCount, distinctRankCount, combinedRank, combinedRankCount } = result;
  return (
    <FigureCard
      figure={describeRank(translator, result)}
      sentence={distinctRankCount < attemptCount && t("result.sharedRanks", { studentCount: attemptCount })}
    >
      {combinedRank !== null && (
        <Banner
          tone="tests"
          icon="people-outline"
          text={t("result.combinedRank", { rank: combinedRank, total: combinedRankCount })}
        />
      )}
      <ComparisonBars result={result} ownLabel={ownLabel} />
      <AppText variant="caption">{t(`tieRules.${result.examMode}`)}</AppText>
    </FigureCard>
  );
}

export function MissedTestCard({ result }) {
  const { t, formatDay, formatNumber } = useTranslation();
  return (
    <FigureCard figure={t("performance.missed")} sentence={t("result.missedMessage")}>
      <ComparisonBars result={result} />
      <AppText variant="caption">
        {`${formatDay(getResultDate(result))} · ${t("paperExams.outOf", { total: formatNumber(result.totalMarks) })}`}
      </AppText>
    </FigureCard>
  );
}

/** Says when the rank appears. From `closesAt` on, it calls `refetchResult` until the rank replaces it. */
export function PendingRankCard({ closesAt, refetchResult }) {
  const { t, formatDateTime } = useTranslation();
  const hasClosed = useServerTime(SECOND_MS) >= Date.parse(closesAt);

  useEffect(() => {
    if (!hasClosed) {
      return undefined;
    }
    const requestRank = () => refetchResult({ cancelRefetch: false });
    requestRank();
    const timer = setInterval(requestRank, RANK_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasClosed, refetchResult]);

  return (
    <Card icon="hourglass-outline" tone="tests" title={t("result.pendingTitle")}>
      <AppText variant="title">{formatDateTime(closesAt)}</AppText>
      <AppText variant="secondary">{t("result.pendingMessage")}</AppText>
    </Card>
  );
}
