import { isStrongPercent } from "@frontbench/shared/performance.js";
import { calculatePercent } from "@frontbench/shared/scoring.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Card } from "../base/index.js";
import { BarRow } from "./BarRow.js";
import { formatScore } from "./resultText.js";

/** One subject of an attempt, with its topics. */
export function BreakdownCard({ totals }) {
  const translator = useTranslation();
  const describeRightCount = ({ rightCount, questionCount }) =>
    translator.t("result.rightOfTotal", { rightCount, count: questionCount });
  return (
    <Card
      icon="layers-outline"
      tone="tests"
      title={totals.subject}
      trailing={<AppText variant="bodyStrong">{formatScore(translator, totals)}</AppText>}
    >
      {totals.topics.length === 0 && <AppText variant="secondary">{describeRightCount(totals)}</AppText>}
      {totals.topics.map((topicTotals) => (
        <BarRow
          key={topicTotals.topic}
          label={topicTotals.topic}
          value={formatScore(translator, topicTotals)}
          caption={describeRightCount(topicTotals)}
          fraction={topicTotals.score / topicTotals.totalMarks}
          tone={
            isStrongPercent(calculatePercent(topicTotals.rightCount, topicTotals.questionCount)) ? "success" : "tests"
          }
        />
      ))}
    </Card>
  );
}
