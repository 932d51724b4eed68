import { router } from "expo-router";
import { useState } from "react";
import { usePagedQuery } from "../../hooks/useApiQuery.js";
import { useBatches } from "../../hooks/useBatches.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import {
  AppText,
  Button,
  ChipBar,
  ChipGroup,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  Sheet,
} from "../base/index.js";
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
    open: t("testEditor.until", { time: formatDateTime(test.closesAt) }),
    closed: formatDay(test.closesAt),
  }[test.status];
  const countText = hasOpened
    ? t(`testEditor.participation.${test.status}`, { startedCount: test.startedCount, studentCount: test.studentCount })
    : t("testEditor.questionCount", { count: test.questionCount });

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
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const batches = useBatches();
  const query = usePagedQuery("/tests", { period, batchId });

  function selectBatch(nextBatchId) {
    setBatchId(nextBatchId);
    setIsFilterOpen(false);
  }

  const filterButton = batches.items.length > 1 && (
    <IconButton
      icon={batchId ? "funnel" : "funnel-outline"}
      label={t("testEditor.filterByBatch")}
      onPress={() => setIsFilterOpen(true)}
    />
  );
  return (
    <Screen
      title={t("tabs.tests")}
      subtitle={batches.items.find((batch) => batch.id === batchId)?.name}
      headerRight={filterButton}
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
      <Sheet isOpen={isFilterOpen} title={t("testEditor.filterByBatch")} onClose={() => setIsFilterOpen(false)}>
        <ChipGroup
          options={[{ value: undefined, label: t("testEditor.allBatches") }, ...batches.options]}
          value={batchId}
          onChange={selectBatch}
        />
      </Sheet>
    </Screen>
  );
}
