import { SECOND_MS } from "@frontbench/shared/time.js";
import { View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { AppText, Card, StatisticRow } from "../base/index.js";
import { ChangeSentence } from "./ChangeSentence.js";
import { PercentRing } from "./PercentRing.js";
import { formatMarks, formatPercent, formatScore } from "./resultText.js";

function getDirection(change) {
  if (change === 0) {
    return "steady";
  }
  return change > 0 ? "up" : "down";
}

function ResultChange({ result: { percentChange, previousPercent, subjects } }) {
  const { t } = useTranslation();
  const direction = getDirection(percentChange);
  const subject = subjects.length > 1 ? t("result.mixedSubjects") : subjects[0];
  const text = t(`resultChanges.${direction}`, { previous: formatPercent(previousPercent), subject });
  return <ChangeSentence direction={direction} text={text} />;
}

export function AnswerCountsCard({ review }) {
  const { t } = useTranslation();
  return (
    <Card>
      <StatisticRow
        statistics={[
          { label: t("outcomes.right"), value: review.rightCount, tone: "success" },
          { label: t("outcomes.wrong"), value: review.wrongCount, tone: "error" },
          { label: t("outcomes.skipped"), value: review.skippedCount },
        ]}
      />
      {review.negativeMarks > 0 && (
        <AppText variant="secondary">{t("result.negativeMarks", { count: review.negativeMarks })}</AppText>
      )}
    </Card>
  );
}

export function ScoreCard({ result }) {
  const translator = useTranslation();
  const { t, formatDay, formatDateTime, formatDuration } = translator;
  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="captionStrong">{t("result.score")}</AppText>
          <AppText variant="figure">{formatScore(translator, result)}</AppText>
          <AppText variant="caption">
            {result.examDate ? formatDay(result.examDate) : formatDateTime(result.submittedAt)}
          </AppText>
          {result.durationMs >= SECOND_MS && (
            <AppText variant="caption">{t("result.duration", { duration: formatDuration(result.durationMs) })}</AppText>
          )}
        </View>
        <PercentRing percent={result.percent} />
      </View>
      {result.review?.answerScoreSum < 0 && (
        <AppText variant="secondary">
          {t("result.minimumScore", { marks: formatMarks(translator, result.review.answerScoreSum) })}
        </AppText>
      )}
      {typeof result.percentChange === "number" && <ResultChange result={result} />}
    </Card>
  );
}
