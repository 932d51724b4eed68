import { router } from "expo-router";
import { useState } from "react";
import { useUser } from "../../hooks/useAccount.js";
import { usePagedQuery } from "../../hooks/useApiQuery.js";
import { useBatches } from "../../hooks/school/useBatches.js";
import { useSelectedStudent } from "../../hooks/useSelectedStudent.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import {
  AppText,
  Avatar,
  ChipBar,
  EmptyState,
  ListRow,
  NoBatchesState,
  PagedList,
  QueryBoundary,
  Screen,
  StudentScope,
} from "../base/index.js";
import { formatAttendancePercent, StudentAttendance, useStudentAttendance } from "./StudentAttendance.js";

function BatchAttendance({ batchId }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePagedQuery(`/batches/${batchId}/attendance`)}
      getSectionTitle={() => t("attendance.period")}
      renderItem={(student) => (
        <ListRow
          leading={<Avatar name={student.name} tone="attendance" />}
          title={student.name}
          subtitle={t("attendance.classCount", { presentCount: student.presentCount, count: student.sessionCount })}
          trailing={<AppText variant="bodyStrong">{formatAttendancePercent(student)}</AppText>}
          onPress={() => router.push(`/students/${student.id}/attendance`)}
        />
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title={t("attendance.noStudentsTitle")}
          message={t("attendance.noStudentsMessage")}
        />
      }
    />
  );
}

function StaffAttendance() {
  const batchQuery = useBatches();
  const [selectedBatchId, setSelectedBatchId] = useState(null);
  const batchId = selectedBatchId ?? batchQuery.items[0]?.id;

  if (!batchId) {
    return <QueryBoundary query={batchQuery}>{() => <NoBatchesState />}</QueryBoundary>;
  }
  return (
    <>
      <ChipBar options={batchQuery.options} value={batchId} onChange={setSelectedBatchId} />
      <BatchAttendance key={batchId} batchId={batchId} />
    </>
  );
}

function SelectedStudentAttendance() {
  return <StudentAttendance query={useStudentAttendance(useSelectedStudent().studentId)} />;
}

export function AttendanceScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  return (
    <Screen title={t("attendance.title")}>
      <StudentScope>
        {role === "teacher" || role === "admin" ? <StaffAttendance /> : <SelectedStudentAttendance />}
      </StudentScope>
    </Screen>
  );
}
