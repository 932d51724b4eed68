import { DOUBT_STATUSES } from "@frontbench/shared/coursework.js";
import { useState } from "react";
import { useDoubts } from "../../hooks/coursework/doubts.api.js";
import { useBatchFilter } from "../../hooks/school/batches.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Avatar, ChipBar, EmptyState, PagedList, Screen } from "../base/index.js";
import { DoubtRow } from "./DoubtRows.js";

function renderDoubt(doubt) {
  return (
    <DoubtRow
      doubt={doubt}
      leading={<Avatar name={doubt.studentName} tone="doubts" />}
      title={doubt.studentName}
      subtitle={doubt.text ? `${doubt.subject} · ${doubt.text}` : doubt.subject}
    />
  );
}

export function TeacherDoubtsScreen({ batchId, batchName }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState("open");
  const query = useDoubts({ status, batchId });
  return (
    <Screen title={t("tabs.doubts")} subtitle={batchName}>
      <ChipBar
        options={DOUBT_STATUSES.map((value) => ({ value, label: t(`doubtStatuses.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        query={query}
        renderItem={renderDoubt}
        empty={
          <EmptyState
            icon="help-circle-outline"
            tone="doubts"
            title={t(`doubtStatuses.${status}Empty`)}
            message={t("doubts.emptyTeacherMessage")}
          />
        }
      />
    </Screen>
  );
}

/** An admin's view of the doubts of the route's `batchId`. */
export function BatchDoubtsScreen() {
  const { batchId, batch } = useBatchFilter();
  return <TeacherDoubtsScreen batchId={batchId} batchName={batch?.name} />;
}
