import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useReport } from "../../hooks/results/reports.api.js";
import { useUser } from "../../hooks/useAccount.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasReadableData } from "../../services/queryCache.js";
import { AppText, Button, Card, ChipBar, DetailRow, FigureCard, QueryContent, Screen } from "../base/index.js";
import { listPeriodOptions } from "../performance/PerformanceFilter.js";
import { SubjectsCard } from "../performance/SubjectsCard.js";
import { ChangeSentence } from "../results/ChangeSentence.js";
import { describeTrend, formatPercent } from "../results/resultText.js";
import { describeRemarkAuthor, describeReportPeriod, listReportFigures } from "./reportFigures.js";
import { ShareReportsButton } from "./ShareReportsButton.js";

function RemarkCard({ report: { studentId, period, remark } }) {
  const translator = useTranslation();
  const { t } = translator;
  const canEdit = ["teacher", "admin"].includes(useUser().role);
  const hasRemark = remark.text !== "";
  if (!hasRemark && !canEdit) {
    return null;
  }
  return (
    <Card icon="chatbox-ellipses-outline" tone="messages" title={t("report.remark")}>
      {hasRemark && <AppText>{remark.text}</AppText>}
      {hasRemark && <AppText variant="caption">{describeRemarkAuthor(translator, remark)}</AppText>}
      {canEdit && (
        <Button
          variant="tinted"
          isCompact
          label={t(hasRemark ? "report.editRemark" : "report.addRemark")}
          onPress={() => router.push(`/students/${studentId}/remark?period=${period}`)}
        />
      )}
    </Card>
  );
}

function ReportCards({ report }) {
  const translator = useTranslation();
  const { t } = translator;
  return (
    <>
      <FigureCard
        figure={formatPercent(report.averagePercent)}
        sentence={`${t("performance.average")} · ${describeReportPeriod(translator, report)}`}
      >
        <ChangeSentence direction={report.trend?.direction} text={describeTrend(translator, report.trend)} />
      </FigureCard>
      <RemarkCard report={report} />
      {report.subjectSummaries.length > 0 && <SubjectsCard subjects={report.subjectSummaries} />}
      <Card icon="school-outline" tone="attendance" title={t("report.schoolLife")}>
        {listReportFigures(translator, report).map(([label, value]) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      </Card>
      <AppText variant="caption">{t("report.pdfContents")}</AppText>
    </>
  );
}

export function ReportScreen() {
  const { t } = useTranslation();
  const { studentId, period: initialPeriod = "all" } = useLocalSearchParams();
  const [period, setPeriod] = useState(initialPeriod);
  const query = useReport(studentId, period);
  const report = hasReadableData(query) ? query.data : undefined;
  return (
    <Screen
      title={t("report.title")}
      subtitle={report && [report.studentName, ...report.batchNames].join(" · ")}
      footer={report && <ShareReportsButton name={report.studentName} getReports={() => [report]} />}
    >
      <ChipBar options={listPeriodOptions(t)} value={period} onChange={setPeriod} />
      <QueryContent query={query}>{() => <ReportCards report={report} />}</QueryContent>
    </Screen>
  );
}
