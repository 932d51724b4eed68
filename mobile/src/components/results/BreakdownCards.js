import { isStrongPercent } from "@frontbench/shared/results/performance.js";
import { calculatePercent } from "@frontbench/shared/scoring.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Card } from "../base/index.js";
import { BarRow } from "./BarRow.js";
import { formatScore } from "./resultText.js";

function TotalsRow({ label, totals }) {
  const translator = useTranslation();
  const { rightCount, questionCount } = totals;
  return (
    <BarRow
      label={label}
      value={formatScore(translator, totals)}
      caption={translator.t("result.rightOfTotal", { rightCount, count: questionCount })}
      fraction={totals.score / totals.totalMarks}
      tone={isStrongPercent(calculatePercent(rightCount, questionCount)) ? "success" : "tests"}
    />
  );
}

/** Renders nothing for one subject, which would only repeat the score. */
export function SubjectTotalsCard({ subjects }) {
  const { t } = useTranslation();
  return (
    subjects.length > 1 && (
      <Card icon="library-outline" tone="tests" title={t("result.bySubject")}>
        {subjects.map((totals) => (
          <TotalsRow key={totals.subject} label={totals.subject} totals={totals} />
        ))}
      </Card>
    )
  );
}

export function TopicTotalsCards({ subjects }) {
  const { t } = useTranslation();
  return subjects
    .filter(({ topics }) => topics.length > 0)
    .map(({ subject, topics }) => (
      <Card key={subject} icon="layers-outline" tone="tests" title={t("result.subjectTopics", { subject })}>
        {topics.map((totals) => (
          <TotalsRow key={totals.topic} label={totals.topic} totals={totals} />
        ))}
      </Card>
    ));
}
