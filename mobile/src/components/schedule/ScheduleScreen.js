import { router } from "expo-router";
import { useState } from "react";
import { useUser } from "../../hooks/useAccount.js";
import { usePagedQuery } from "../../hooks/useApiQuery.js";
import { useSelectedStudent } from "../../hooks/useSelectedStudent.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, ChipBar, EmptyState, PagedList, Screen, StudentScope } from "../base/index.js";
import { SessionCard } from "./SessionCard.js";

function SessionList({ period, canSchedule }) {
  const { t, formatDay } = useTranslation();
  const { studentId } = useSelectedStudent();
  const query = usePagedQuery("/sessions", { period, studentId });
  const emptyMessageKey = canSchedule && period === "upcoming" ? "staffEmptyMessage" : "emptyMessage";
  return (
    <PagedList
      query={query}
      getSectionTitle={(session) => formatDay(session.startAt)}
      renderItem={(session) => <SessionCard session={session} />}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t(`schedule.${period}.emptyTitle`)}
          message={t(`schedule.${period}.${emptyMessageKey}`)}
        />
      }
    />
  );
}

export function ScheduleScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  const [period, setPeriod] = useState("upcoming");
  const canSchedule = role === "teacher" || role === "admin";
  const periodOptions = ["upcoming", "past"].map((value) => ({ value, label: t(`schedule.${value}.label`) }));

  return (
    <Screen
      title={t("tabs.schedule")}
      footer={
        canSchedule && <Button label={t("schedule.newClass")} icon="add" onPress={() => router.push("/sessions/new")} />
      }
    >
      <StudentScope>
        <ChipBar options={periodOptions} value={period} onChange={setPeriod} />
        <SessionList key={period} period={period} canSchedule={canSchedule} />
      </StudentScope>
    </Screen>
  );
}
