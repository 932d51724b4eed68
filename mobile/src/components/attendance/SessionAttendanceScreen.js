import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useSessionAttendance } from "../../hooks/sessions/attendance.api.js";
import { useSession } from "../../hooks/sessions/sessions.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Avatar, ChipBar, EmptyState, ListRow, PagedList, Screen } from "../base/index.js";

function countByPresence({ studentCount, presentCount, partialCount }) {
  return { present: presentCount, partial: partialCount, absent: studentCount - presentCount - partialCount };
}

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
  const session = useSession(sessionId).data;
  const hasEnded = session?.status === "ended";
  const query = useSessionAttendance(sessionId, { presence, hasEnded });
  const totals = query.data?.pages[0];
  const counts = totals && countByPresence(totals);
  const presenceOptions = (hasEnded ? ["present", "partial", "absent"] : ["present", "absent"]).map((value) => {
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
