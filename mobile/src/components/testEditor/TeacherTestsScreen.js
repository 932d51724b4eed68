import { router } from "expo-router";
import { useState } from "react";
import { usePagedQuery } from "../../hooks/useApiQuery.js";
import { useBatches } from "../../hooks/school/useBatches.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, BatchFilterButton, Button, ChipBar, EmptyState, ListRow, PagedList, Screen } from "../base/index.js";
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
      subtitle={`${test.batchName} · ${test.subject} · ${countText}`}
      onPress={() => router.push(isDraft ? `/tests/${test.id}/edit` : `/tests/${test.id}`)}
    >
      <TestStatusPill status={test.status} />
      <AppText variant="caption">{statusText}</AppText>
    </ListRow>
  );
}

export function TeacherTestsScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState("all");
  const [batchId, setBatchId] = useState(undefined);
  const batches = useBatches();
  const query = usePagedQuery("/tests", { period, batchId });

  return (
    <Screen
      title={t("tabs.tests")}
      subtitle={batches.items.find((batch) => batch.id === batchId)?.name}
      headerRight={<BatchFilterButton options={batches.options} value={batchId} onChange={setBatchId} />}
      footer={<Button label={t("testEditor.newTest")} icon="add" onPress={() => router.push("/tests/new")} />}
    >
      <ChipBar
        options={PERIODS.map((value) => ({ value, label: t(`testEditor.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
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
