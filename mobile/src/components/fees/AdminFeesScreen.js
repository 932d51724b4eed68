import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useUserDetails } from "../../hooks/accounts/users.api.js";
import { useFeeDues } from "../../hooks/fees/fees.api.js";
import { useBatches } from "../../hooks/school/batches.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { BatchFilterButton, Button, ChipBar, EmptyState, IconButton, PagedList, Screen } from "../base/index.js";
import { FeeDueRow } from "./FeeDueRow.js";

function FeeDueList({ studentId, batchId }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState("unpaid");
  const query = useFeeDues({ filter, studentId, batchId });
  const filterOptions = [
    { value: "unpaid", label: t("fees.unpaid") },
    { value: "paid", label: t("fees.receipts") },
    { value: "reversed", label: t("fees.reversed") },
  ];
  return (
    <>
      <ChipBar options={filterOptions} value={filter} onChange={setFilter} />
      <PagedList
        query={query}
        renderItem={(feeDue) => <FeeDueRow feeDue={feeDue} showsStudent={!studentId} />}
        empty={
          <EmptyState
            icon="wallet-outline"
            tone="fees"
            title={t(`fees.adminEmpty.${filter}.title`)}
            message={t(`fees.adminEmpty.${filter}.message`)}
          />
        }
      />
    </>
  );
}

function AddFeeButton({ params }) {
  const { t } = useTranslation();
  return <Button label={t("fees.add")} icon="add" onPress={() => router.push({ pathname: "/fee-dues/new", params })} />;
}

function StudentAccountScreen({ studentId }) {
  const { t } = useTranslation();
  const { data: student } = useUserDetails(studentId);
  return (
    <Screen
      title={t("tabs.fees")}
      subtitle={student?.name}
      footer={<AddFeeButton params={{ studentId, studentName: student?.name }} />}
    >
      <FeeDueList studentId={studentId} />
    </Screen>
  );
}

function SchoolFeesScreen() {
  const { t } = useTranslation();
  const batches = useBatches();
  const [batchId, setBatchId] = useState();

  const headerButtons = (
    <>
      <IconButton
        icon="search-outline"
        label={t("fees.findStudent")}
        onPress={() => router.push("/fee-dues/students")}
      />
      <BatchFilterButton options={batches.options} value={batchId} onChange={setBatchId} />
    </>
  );
  return (
    <Screen
      title={t("tabs.fees")}
      subtitle={batches.items.find((batch) => batch.id === batchId)?.name ?? t("common.allBatches")}
      headerRight={headerButtons}
      footer={<AddFeeButton />}
    >
      <FeeDueList batchId={batchId} />
    </Screen>
  );
}

export function AdminFeesScreen() {
  const { studentId } = useLocalSearchParams();
  return studentId ? <StudentAccountScreen studentId={studentId} /> : <SchoolFeesScreen />;
}
