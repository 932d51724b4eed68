import { router } from "expo-router";
import { useState } from "react";
import { useBatches } from "../../hooks/school/useBatches.js";
import { usePerformance } from "../../hooks/results/usePerformance.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import {
  Avatar,
  Banner,
  ChipBar,
  FigureCard,
  ListRow,
  NoBatchesState,
  PagedList,
  Pill,
  QueryBoundary,
  Screen,
  SectionTitle,
} from "../base/index.js";
import { FilterButton, NoResultsState } from "../performance/PerformanceFilter.js";
import { TopicsCard } from "../performance/TopicsCard.js";
import { PERCENT_AXIS, TrendChart } from "../performance/TrendChart.js";
import { ChangeSentence } from "../results/ChangeSentence.js";
import { describeFilter, describeTrend, formatPercent } from "../results/resultText.js";
import { ExportButton } from "./ExportButton.js";

function ReasonPill({ reason }) {
  const { t, formatNumber } = useTranslation();
  switch (reason.type) {
    case "falling":
      return (
        <Pill
          tone="warning"
          icon="trending-down"
          label={t("batchPerformance.falling", { points: formatNumber(-reason.change), count: reason.testCount })}
        />
      );
    case "missed":
      return <Pill tone="error" icon="close-circle-outline" label={t("batchPerformance.missed", reason)} />;
    default:
      return (
        <Pill
          tone="warning"
          icon="alert-circle-outline"
          label={t("batchPerformance.low", { percent: formatPercent(reason.averagePercent) })}
        />
      );
  }
}

function AttentionRow({ student }) {
  return (
    <ListRow
      title={student.studentName}
      leading={<Avatar name={student.studentName} />}
      onPress={() => router.push(`/students/${student.studentId}/performance`)}
    >
      {student.reasons.map((reason) => (
        <ReasonPill key={reason.type} reason={reason} />
      ))}
    </ListRow>
  );
}

function BatchSummary({ summary }) {
  const translator = useTranslation();
  const { t } = translator;
  const points = summary.tests.map((test) => ({
    key: test.testId,
    title: test.title,
    date: test.closesAt,
    value: test.batchAveragePercent,
    valueTexts: [formatPercent(test.batchAveragePercent)],
    onPress: () => router.push(`/tests/${test.testId}/analysis`),
  }));
  return (
    <>
      <FigureCard figure={formatPercent(summary.averagePercent)} sentence={t("batchPerformance.average")}>
        <ChangeSentence direction={summary.trend?.direction} text={describeTrend(translator, summary.trend)} />
        <TrendChart points={points} axis={PERCENT_AXIS} seriesLabels={[t("result.batchAverage")]} />
      </FigureCard>
      <TopicsCard
        title={t("batchPerformance.weakestTopics")}
        icon="school-outline"
        tone="tests"
        topics={summary.weakestTopics}
        describeTopic={(topic) => t("batchPerformance.questionCount", { count: topic.questionCount })}
      />
      <SectionTitle>{t("batchPerformance.attention")}</SectionTitle>
    </>
  );
}

function AttentionList({ performance }) {
  const { t } = useTranslation();
  const summary = performance.query.data;
  const hasTests = summary?.tests.length > 0;
  return (
    <PagedList
      query={performance.query}
      items={summary?.studentsNeedingAttention}
      getKey={(student) => student.studentId}
      renderItem={(student) => <AttentionRow student={student} />}
      header={hasTests && <BatchSummary summary={summary} />}
      empty={
        hasTests ? (
          <Banner tone="success" text={t("batchPerformance.noAttention")} />
        ) : (
          <NoResultsState performance={performance} message={t("batchPerformance.emptyMessage")} />
        )
      }
    />
  );
}

function buildExportPath(batchId, { subject, period }) {
  const subjectParameter = subject === undefined ? "" : `&subject=${encodeURIComponent(subject)}`;
  return `/batches/${batchId}/performance/export?period=${period}${subjectParameter}`;
}

export function BatchPerformanceScreen() {
  const translator = useTranslation();
  const { t } = translator;
  const batches = useBatches();
  const [selectedBatchId, setSelectedBatchId] = useState();
  const batchId = selectedBatchId ?? batches.items[0]?.id;
  const performance = usePerformance(`/batches/${batchId}/performance`, { enabled: batchId !== undefined });
  const headerActions = performance.subjects.length > 0 && (
    <>
      <FilterButton performance={performance} />
      <ExportButton path={buildExportPath(batchId, performance.filter)} fileName="batch-performance.xlsx" />
    </>
  );
  return (
    <Screen
      title={t("batchPerformance.title")}
      subtitle={describeFilter(translator, performance.filter)}
      headerRight={headerActions}
    >
      {batchId === undefined ? (
        <QueryBoundary query={batches}>{() => <NoBatchesState />}</QueryBoundary>
      ) : (
        <>
          <ChipBar options={batches.options} value={batchId} onChange={setSelectedBatchId} />
          <AttentionList key={JSON.stringify([batchId, performance.filter])} performance={performance} />
        </>
      )}
    </Screen>
  );
}
