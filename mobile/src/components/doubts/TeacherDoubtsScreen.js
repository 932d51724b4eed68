import { DOUBT_STATUSES } from "@frontbench/shared/coursework.js";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useDoubts } from "../../hooks/coursework/doubts.api.js";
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

/** An admin opens it with a `batchId`. */
export function TeacherDoubtsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState("open");
  const { batchId } = useLocalSearchParams();
  const query = useDoubts({ status, batchId });
  return (
    <Screen title={t("tabs.doubts")}>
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
