import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { useBatchFilter } from "../../hooks/school/batches.api.js";
import { useTests } from "../../hooks/tests/tests.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import {
  AppText,
  BatchFilterButton,
  Button,
  ChipBar,
  EmptyState,
  ListRow,
  PagedList,
  Pill,
  Screen,
  SubjectScopeBar,
} from "../base/index.js";
import { formatTestBatches, formatTestSubjects } from "../questions/questionText.js";
import { TestStatusPill } from "./TestStatusPill.js";
import { UnsavedTestsBanner } from "./UnsavedTestsBanner.js";

const PERIODS = ["all", "current", "draft", "closed"];

function TestRow({ test }) {
  const { t, formatDateTime, formatDay } = useTranslation();
  const isDraft = test.status === "draft";
  const hasOpened = test.status === "open" || test.status === "closed";
  const statusText = {
    draft: t("testEditor.hiddenFromStudents"),
    upcoming: formatDateTime(test.opensAt),
    open: t("tests.closesAt", { time: formatDateTime(test.closesAt) }),
    closed: formatDay(test.closesAt),
  }[test.status];
  const countText = hasOpened
    ? t(`testEditor.participation.${test.status}`, { startedCount: test.startedCount, studentCount: test.studentCount })
    : t("tests.questionCount", { count: test.questionCount });

  return (
    <ListRow
      title={test.title}
      subtitle={`${formatTestBatches(test)} · ${formatTestSubjects(test)}`}
      onPress={() => router.push(isDraft ? `/tests/${test.id}/edit` : `/tests/${test.id}`)}
    >
      <TestStatusPill status={test.status} />
      <AppText variant="caption">{`${statusText} · ${countText}`}</AppText>
      {test.pendingLateReportCount > 0 && (
        <Pill
          tone="warning"
          icon="hourglass-outline"
          label={t("lateAnswers.pendingPill", { count: test.pendingLateReportCount })}
        />
      )}
    </ListRow>
  );
}

export function TeacherTestsScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState("all");
  const [subjects, setSubjects] = useState("own");
  const { options: batchOptions, batch, batchId, setBatchId } = useBatchFilter();
  const query = useTests({ period, batchId, subjects });

  const footer = (
    <View style={layout.row}>
      <Button
        label={t("paperExams.title")}
        variant="outlined"
        onPress={() => router.push({ pathname: "/paper-exams", params: { batchId } })}
        style={layout.fill}
      />
      {!batch?.isArchived && (
        <Button
          label={t("testEditor.newTest")}
          icon="add"
          onPress={() => router.push("/tests/new")}
          style={layout.fill}
        />
      )}
    </View>
  );
  return (
    <Screen
      title={t("tabs.tests")}
      subtitle={batch?.name}
      headerRight={<BatchFilterButton options={batchOptions} value={batchId} onChange={setBatchId} />}
      footer={footer}
    >
      <ChipBar
        options={PERIODS.map((value) => ({ value, label: t(`testEditor.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <SubjectScopeBar value={subjects} onChange={setSubjects} />
      <UnsavedTestsBanner />
      <PagedList
        query={query}
        renderItem={(test) => <TestRow test={test} />}
        empty={
          <EmptyState
            icon="document-text-outline"
            tone="tests"
            title={t(`testEditor.empty.${period}`)}
            message={t("testEditor.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
