import { useMutation } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useApp } from "../../hooks/useApp.js";
import { usePerformance } from "../../hooks/results/usePerformance.js";
import { useSelectedStudent } from "../../hooks/useSelectedStudent.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { IconButton, PagedList, Screen, StudentScope } from "../base/index.js";
import { describeFilter } from "../results/resultText.js";
import { buildProgressReport } from "./buildProgressReport.js";
import { FilterButton, NoResultsState } from "./PerformanceFilter.js";
import { PerformanceSummary } from "./PerformanceSummary.js";
import { ResultRow } from "./ResultRow.js";

/** The report is built on the phone from the data on screen, so it needs no network. */
function ShareReportButton({ summary, filter }) {
  const translator = useTranslation();
  const { adapters, serverClock } = useApp();
  const showToast = useToast();
  const sharing = useMutation({
    mutationFn() {
      const html = buildProgressReport(translator, { summary, filter, currentTime: serverClock.getTime() });
      return adapters.files.shareHtmlAsPdf(html, "progress-report.pdf");
    },
    onError: () => showToast(translator.t("report.failed")),
  });
  return (
    <IconButton
      icon="share-social-outline"
      label={translator.t("report.share")}
      disabled={sharing.isPending}
      onPress={sharing.mutate}
    />
  );
}

function HeaderActions({ performance }) {
  const summary = performance.query.data;
  return (
    <>
      {performance.subjects.length > 0 && <FilterButton performance={performance} />}
      {summary?.results.length > 0 && <ShareReportButton summary={summary} filter={performance.filter} />}
    </>
  );
}

function ResultList({ performance }) {
  const { t } = useTranslation();
  const { query, filter } = performance;
  const latestResults = [...(query.data?.results ?? [])].reverse();
  return (
    <PagedList
      query={query}
      items={latestResults}
      getKey={(result) => result.testId}
      renderItem={(result) => <ResultRow result={result} />}
      header={latestResults.length > 0 && <PerformanceSummary summary={query.data} filter={filter} />}
      empty={<NoResultsState performance={performance} message={t("performance.emptyMessage")} />}
    />
  );
}

function useStudentPerformance(studentId) {
  return usePerformance(`/students/${studentId}/performance`, { enabled: studentId !== undefined });
}

/** The tab of a student or a parent. */
export function PerformanceScreen() {
  const translator = useTranslation();
  const performance = useStudentPerformance(useSelectedStudent().studentId);
  return (
    <Screen
      title={translator.t("tabs.performance")}
      subtitle={performance.isFiltered && describeFilter(translator, performance.filter)}
      headerRight={<HeaderActions performance={performance} />}
    >
      <StudentScope>
        <ResultList performance={performance} />
      </StudentScope>
    </Screen>
  );
}

/** The student named in the route, as a teacher opens it. */
export function StudentPerformanceScreen() {
  const translator = useTranslation();
  const performance = useStudentPerformance(useLocalSearchParams().studentId);
  return (
    <Screen
      title={performance.query.data?.studentName ?? translator.t("tabs.performance")}
      subtitle={describeFilter(translator, performance.filter)}
      headerRight={<HeaderActions performance={performance} />}
    >
      <ResultList performance={performance} />
    </Screen>
  );
}
