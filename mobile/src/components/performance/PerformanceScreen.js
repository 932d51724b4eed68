import { formatFullName } from "@frontbench/shared/accounts.js";
import { router, useLocalSearchParams } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useStudentPerformance } from "../../hooks/results/performance.api.js";
import { useUser } from "../../hooks/useAccount.js";
import { useSelectedStudent } from "../../hooks/useSelectedStudent.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { Button, IconButton, PagedList, Screen, StudentScope } from "../base/index.js";
import { NewChatButton } from "../chat/NewChatButton.js";
import { describeFilter, describeStudent } from "../results/resultText.js";
import { FilterButton, NoResultsState } from "./PerformanceFilter.js";
import { PerformanceSummary } from "./PerformanceSummary.js";
import { ResultRow } from "./ResultRow.js";

function openReport({ summary, filter }) {
  router.push(`/students/${summary.studentId}/report?period=${filter.period}`);
}

function ResultList({ performance }) {
  const { t } = useTranslation();
  const { query, summary, filter } = performance;
  const latestResults = [...(summary?.results ?? [])].reverse();
  return (
    <PagedList
      key={JSON.stringify(filter)}
      query={query}
      items={latestResults}
      getKey={(result) => result.testId}
      renderItem={(result) => <ResultRow studentId={summary.studentId} result={result} />}
      header={latestResults.length > 0 && <PerformanceSummary performance={performance} />}
      empty={<NoResultsState performance={performance} message={t("performance.emptyMessage")} />}
    />
  );
}

/** The tab of a student or a parent. */
export function PerformanceScreen() {
  const translator = useTranslation();
  const { t } = translator;
  const performance = useStudentPerformance(useSelectedStudent().studentId);
  const headerActions = (
    <>
      <FilterButton performance={performance} />
      {performance.summary && (
        <IconButton icon="document-text-outline" label={t("report.title")} onPress={() => openReport(performance)} />
      )}
    </>
  );
  return (
    <Screen
      title={t("tabs.performance")}
      subtitle={performance.isFiltered && describeFilter(translator, performance.filter)}
      headerRight={headerActions}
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
  const { t } = translator;
  const { studentId } = useLocalSearchParams();
  const isTeacher = useUser().role === "teacher";
  const performance = useStudentPerformance(studentId);
  const { summary, isFiltered, filter } = performance;
  const footer = (
    <View style={layout.row}>
      {isTeacher && <NewChatButton studentId={studentId} variant="tinted" style={layout.shrink} />}
      <Button label={t("report.open")} onPress={() => openReport(performance)} style={styles.mainAction} />
    </View>
  );
  return (
    <Screen
      title={summary ? formatFullName({ ...summary, name: summary.studentName }) : t("tabs.performance")}
      subtitle={isFiltered ? describeFilter(translator, filter) : summary && describeStudent(translator, summary)}
      headerRight={<FilterButton performance={performance} />}
      footer={summary && footer}
    >
      <ResultList performance={performance} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 1 },
});
