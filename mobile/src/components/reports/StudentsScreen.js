import { formatFullName } from "@frontbench/shared/accounts.js";
import { router } from "expo-router";
import { useState } from "react";
import { useStudentSearch } from "../../hooks/results/performance.api.js";
import { useBatchReportFetcher } from "../../hooks/results/reports.api.js";
import { useBatches, useBatchFilter } from "../../hooks/school/batches.api.js";
import { useDebouncedValue } from "../../hooks/useDebouncedValue.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { UserSearchBox } from "../admin/UserSearchBox.js";
import {
  AppText,
  Avatar,
  BatchFilterButton,
  Button,
  ChipGroup,
  EmptyState,
  ListRow,
  NoBatchesState,
  PagedList,
  Screen,
  Sheet,
} from "../base/index.js";
import { Field } from "../forms/index.js";
import { listPeriodOptions } from "../performance/PerformanceFilter.js";
import { describeStudent } from "../results/resultText.js";
import { ShareReportsButton } from "./ShareReportsButton.js";

function StudentRow({ student }) {
  const translator = useTranslation();
  return (
    <ListRow
      title={formatFullName({ ...student, name: student.studentName })}
      subtitle={describeStudent(translator, student)}
      leading={<Avatar name={student.studentName} />}
      onPress={() => router.push(`/students/${student.studentId}/performance`)}
    />
  );
}

function BatchReportsSheet({ initialBatchId, onClose }) {
  const { t } = useTranslation();
  const batches = useBatches();
  const fetchBatchReports = useBatchReportFetcher();
  const [batchId, setBatchId] = useState(initialBatchId);
  const [period, setPeriod] = useState("all");
  return (
    <Sheet isOpen title={t("students.batchReports")} onClose={onClose}>
      <AppText variant="secondary">{t("students.batchReportsMessage")}</AppText>
      <Field label={t("paperExams.batch")}>
        <ChipGroup options={batches.options} value={batchId} onChange={setBatchId} />
      </Field>
      <Field label={t("performance.period")}>
        <ChipGroup options={listPeriodOptions(t)} value={period} onChange={setPeriod} />
      </Field>
      <ShareReportsButton
        name={batches.items.find(({ id }) => id === batchId)?.name}
        getReports={() => fetchBatchReports(batchId, period)}
      />
    </Sheet>
  );
}

export function StudentsScreen() {
  const { t } = useTranslation();
  const batches = useBatchFilter();
  const [searchText, setSearchText] = useState("");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const query = useStudentSearch({ search, batchId: batches.batchId });
  // The server refuses an archived batch's reports.
  const reportBatch = (batches.batch ? [batches.batch] : batches.items).find(({ isArchived }) => !isArchived);
  const hasNoBatches = batches.isSuccess && batches.items.length === 0;
  const noMatchState = (
    <EmptyState icon="search" title={t("students.emptyTitle")} message={search && t("students.emptyMessage")} />
  );
  const reportsButton = (
    <Button icon="documents-outline" label={t("students.batchReports")} onPress={() => setIsSheetOpen(true)} />
  );
  return (
    <Screen
      title={t("students.title")}
      subtitle={batches.batch?.name}
      headerRight={
        <BatchFilterButton options={batches.options} value={batches.batchId} onChange={batches.setBatchId} />
      }
      footer={reportBatch && searchText === "" && reportsButton}
    >
      <UserSearchBox
        label={t("students.search")}
        placeholder={t("students.searchPlaceholder")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={query}
        getKey={(student) => student.studentId}
        renderItem={(student) => <StudentRow student={student} />}
        empty={hasNoBatches ? <NoBatchesState /> : noMatchState}
      />
      {isSheetOpen && reportBatch && (
        <BatchReportsSheet initialBatchId={reportBatch.id} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
