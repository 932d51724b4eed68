import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Card, StatisticRow } from "../base/index.js";

const MAX_LISTED_ROW_COUNT = 20;

function WarningBanner({ code, warnings }) {
  const { t } = useTranslation();
  const rowNumbers = warnings
    .filter((warning) => warning.code === code)
    .map(({ sheetName, rowNumber }) => (sheetName ? `${rowNumber} (${sheetName})` : rowNumber));
  const rows =
    rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(", ") + (rowNumbers.length > MAX_LISTED_ROW_COUNT ? "…" : "");
  return (
    <Banner
      tone="warning"
      text={`${t(`roster.warnings.${code}`)}\n${t("roster.rowList", { count: rowNumbers.length, rows })}`}
    />
  );
}

/** `report` is the response of a preview or an import. */
export function RosterSummary({ report }) {
  const { t, formatNumber } = useTranslation();
  const { students, errors, warnings, newStudentCount, updatedStudentCount, newBatchNames, ignoredColumns } = report;
  const unchangedStudentCount = students.length - newStudentCount - updatedStudentCount;
  const warningCodes = [...new Set(warnings.map((warning) => warning.code))];
  const statistics = [
    { label: t("roster.newStudents"), value: formatNumber(newStudentCount), tone: "primary" },
    { label: t("roster.newParents"), value: formatNumber(report.newParentCount), tone: "primary" },
    {
      label: t("roster.skippedRows"),
      value: formatNumber(errors.length),
      tone: errors.length > 0 ? "error" : undefined,
    },
  ];
  return (
    <>
      <Card>
        <StatisticRow statistics={statistics} />
        {updatedStudentCount > 0 && (
          <AppText variant="secondary">{t("roster.updated", { count: updatedStudentCount })}</AppText>
        )}
        {unchangedStudentCount > 0 && (
          <AppText variant="secondary">{t("roster.unchanged", { count: unchangedStudentCount })}</AppText>
        )}
        {errors.length > 0 && <AppText variant="secondary">{t("roster.errorAdvice")}</AppText>}
      </Card>
      {report.unreadSheetNames.length > 0 && (
        <Banner tone="warning" text={t("imports.unreadSheets", { names: report.unreadSheetNames.join(", ") })} />
      )}
      {warningCodes.map((code) => (
        <WarningBanner key={code} code={code} warnings={warnings} />
      ))}
      {newBatchNames.length > 0 && (
        <Card title={t("roster.newBatches", { count: newBatchNames.length })} icon="school-outline">
          <AppText>{newBatchNames.join(", ")}</AppText>
          <AppText variant="secondary">{t("roster.newBatchAdvice")}</AppText>
        </Card>
      )}
      {ignoredColumns.length > 0 && (
        <Card title={t("roster.ignoredColumns")} icon="eye-off-outline" tone="neutral">
          <AppText variant="secondary">{ignoredColumns.join(", ")}</AppText>
        </Card>
      )}
    </>
  );
}
