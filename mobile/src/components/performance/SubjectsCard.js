import { useTranslation } from "../../hooks/useTranslation.js";
import { Card } from "../base/index.js";
import { BarRow } from "../results/BarRow.js";
import { formatPercent } from "../results/resultText.js";

/** A student's average in each subject, with a mark at the batch's average. */
export function SubjectsCard({ subjects, onSubjectPress }) {
  const { t } = useTranslation();
  return (
    <Card icon="library-outline" tone="tests" title={t("result.bySubject")}>
      {subjects.map(({ subject, averagePercent, batchAveragePercent, takenCount }) => (
        <BarRow
          key={subject}
          label={subject}
          value={formatPercent(averagePercent)}
          caption={t("performance.subjectComparison", {
            count: takenCount,
            average: formatPercent(batchAveragePercent),
          })}
          fraction={averagePercent / 100}
          markerFraction={batchAveragePercent === null ? undefined : batchAveragePercent / 100}
          onPress={onSubjectPress && (() => onSubjectPress(subject))}
        />
      ))}
    </Card>
  );
}
