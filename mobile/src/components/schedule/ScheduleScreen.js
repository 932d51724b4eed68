import { router } from "expo-router";
import { useState } from "react";
import { useBatchFilter } from "../../hooks/school/batches.api.js";
import { useSessions } from "../../hooks/sessions/sessions.api.js";
import { useUser } from "../../hooks/useAccount.js";
import { useSelectedStudent } from "../../hooks/useSelectedStudent.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import {
  BatchFilterButton,
  Button,
  ChipBar,
  EmptyState,
  PagedList,
  Screen,
  StudentScope,
  SubjectScopeBar,
} from "../base/index.js";
import { SessionCard } from "./SessionCard.js";

function SessionList({ filter, canSchedule = false }) {
  const { t, formatDay } = useTranslation();
  const { period } = filter;
  const emptyMessageKey = canSchedule && period === "upcoming" ? "staffEmptyMessage" : "emptyMessage";
  return (
    <PagedList
      query={useSessions(filter)}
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

function PeriodLists({ filter, canSchedule }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState("upcoming");
  const periodOptions = ["upcoming", "past"].map((value) => ({ value, label: t(`schedule.${value}.label`) }));
  return (
    <>
      <ChipBar options={periodOptions} value={period} onChange={setPeriod} />
      <SessionList key={period} filter={{ ...filter, period }} canSchedule={canSchedule} />
    </>
  );
}

function FamilySchedule() {
  const { t } = useTranslation();
  const { studentId } = useSelectedStudent();
  return (
    <Screen title={t("tabs.schedule")}>
      <StudentScope>
        <PeriodLists filter={{ studentId }} />
      </StudentScope>
    </Screen>
  );
}

function StaffSchedule() {
  const { t } = useTranslation();
  const { options, batchId, setBatchId, batch } = useBatchFilter();
  const [subjects, setSubjects] = useState("own");
  const newClassButton = (
    <Button label={t("schedule.newClass")} icon="add" onPress={() => router.push("/sessions/new")} />
  );
  return (
    <Screen
      title={t("tabs.schedule")}
      subtitle={batch?.name}
      headerRight={<BatchFilterButton options={options} value={batchId} onChange={setBatchId} />}
      footer={!batch?.isArchived && newClassButton}
    >
      <SubjectScopeBar value={subjects} onChange={setSubjects} />
      {batch?.isArchived ? (
        <SessionList filter={{ batchId, subjects, period: "past" }} />
      ) : (
        <PeriodLists filter={{ batchId, subjects }} canSchedule />
      )}
    </Screen>
  );
}

export function ScheduleScreen() {
  const { role } = useUser();
  return role === "teacher" || role === "admin" ? <StaffSchedule /> : <FamilySchedule />;
}
