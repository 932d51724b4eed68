import { SECOND_MS } from "@frontbench/shared/time.js";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useApiQuery, usePagedQuery } from "../../hooks/useApiQuery.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Avatar, ChipBar, EmptyState, ListRow, PagedList, Screen } from "../base/index.js";

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

function ParticipantRow({ student }) {
  const { t } = useTranslation();
  const { name, isPresent, attendedMin } = student;
  return (
    <ListRow
      leading={<Avatar name={name} tone={isPresent ? "attendance" : "neutral"} />}
      title={name}
      trailing={
        (isPresent || attendedMin > 0) && (
          <AppText variant="secondary">{t("common.minutes", { count: attendedMin })}</AppText>
        )
      }
    />
  );
}

/** Who is connected during a class, and who attended after it. */
export function SessionAttendanceScreen() {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams();
  const [presence, setPresence] = useState("present");
  const session = useApiQuery(`/sessions/${sessionId}`).data;
  const hasEnded = session?.status === "ended";
  const query = usePagedQuery(
    `/sessions/${sessionId}/attendance`,
    { presence },
    { refetchInterval: hasEnded ? false : REFRESH_INTERVAL_MS },
  );
  const totals = query.data?.pages[0];
  const counts = totals && { present: totals.presentCount, absent: totals.studentCount - totals.presentCount };
  const presenceOptions = ["present", "absent"].map((value) => {
    const label = t(`attendance.${value}`);
    return { value, label: counts ? `${label} (${counts[value]})` : label };
  });

  return (
    <Screen title={t(hasEnded ? "attendance.title" : "attendance.participants")} subtitle={session?.title}>
      <ChipBar options={presenceOptions} value={presence} onChange={setPresence} />
      <PagedList
        key={presence}
        query={query}
        renderItem={(student) => <ParticipantRow student={student} />}
        empty={<EmptyState icon="people-outline" tone="attendance" title={t(`attendance.nobody.${presence}`)} />}
      />
    </Screen>
  );
}
