import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Card, DetailRow } from "../base/index.js";

export function AssignmentBrief({ assignment }) {
  const { t, formatDateTime, formatNumber } = useTranslation();
  return (
    <Card title={assignment.title} icon="clipboard-outline" tone="coursework">
      <AppText selectable>{assignment.brief}</AppText>
      {assignment.subject && <DetailRow label={t("subjects.label")} value={assignment.subject} />}
      <DetailRow label={t("assignments.due")} value={formatDateTime(assignment.dueAt)} />
      <DetailRow label={t("assignments.maxMarks")} value={formatNumber(assignment.maxMarks)} />
    </Card>
  );
}
