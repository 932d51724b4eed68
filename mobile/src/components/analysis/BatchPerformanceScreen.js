import { router } from "expo-router";
import { useBatchExport, useBatchPerformance } from "../../hooks/results/performance.api.js";
import { useBatchFilter } from "../../hooks/school/batches.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import {
  Avatar,
  Banner,
  Button,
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
import { describeFilter, describeStudent, describeTrend, formatPercent, getResultDate } from "../results/resultText.js";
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

function AttentionRow({ student, onPress }) {
  const translator = useTranslation();
  return (
    <ListRow
      title={student.studentName}
      subtitle={describeStudent(translator, student)}
      leading={<Avatar name={student.studentName} />}
      onPress={onPress}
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
    date: getResultDate(test),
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

/** The students of an archived batch now have other teachers, so its rows do not open. */
function AttentionList({ performance, isArchived }) {
  const { t } = useTranslation();
  const { summary, filter } = performance;
  const openStudent = ({ studentId }) =>
    router.push({ pathname: `/students/${studentId}/performance`, params: filter });
  const hasTests = summary?.tests.length > 0;
  return (
    <PagedList
      query={performance.query}
      items={summary?.studentsNeedingAttention}
      getKey={(student) => student.studentId}
      renderItem={(student) => (
        <AttentionRow student={student} onPress={isArchived ? undefined : () => openStudent(student)} />
      )}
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

function BatchExportButton({ performance: { summary, filter } }) {
  return <ExportButton sharing={useBatchExport(summary, filter)} />;
}

export function BatchPerformanceScreen() {
  const translator = useTranslation();
  const { t } = translator;
  const batches = useBatchFilter();
  const batchId = batches.batchId ?? batches.items[0]?.id;
  const isArchived = batches.batch?.isArchived;
  const performance = useBatchPerformance(batchId);
  const headerActions = (
    <>
      <FilterButton performance={performance} />
      {performance.summary?.tests.length > 0 && <BatchExportButton performance={performance} />}
    </>
  );
  const studentsButton = (
    <Button
      variant="tinted"
      icon="people-outline"
      label={t("students.title")}
      onPress={() => router.push(`/students?batchId=${batchId}`)}
    />
  );
  return (
    <Screen
      title={performance.summary?.batchName ?? t("batchPerformance.title")}
      subtitle={describeFilter(translator, performance.filter)}
      headerRight={headerActions}
      footer={batchId !== undefined && !isArchived && studentsButton}
    >
      {batchId === undefined ? (
        <QueryBoundary query={batches}>{() => <NoBatchesState />}</QueryBoundary>
      ) : (
        <>
          <ChipBar options={batches.options} value={batchId} onChange={batches.setBatchId} />
          <AttentionList
            key={JSON.stringify([batchId, performance.filter])}
            performance={performance}
            isArchived={isArchived}
          />
        </>
      )}
    </Screen>
  );
}
