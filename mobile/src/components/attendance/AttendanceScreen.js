import { router } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useBatchFilter } from "../../hooks/school/batches.api.js";
import { useBatchAttendance, useStudentAttendance } from "../../hooks/sessions/attendance.api.js";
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
import { formatAttendancePercent, StudentAttendance } from "./StudentAttendance.js";

function BatchAttendance({ batchId, isArchived }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useBatchAttendance(batchId)}
      getSectionTitle={() => t(isArchived ? "attendance.archivedPeriod" : "attendance.period")}
      renderItem={(student) => (
        <ListRow
          leading={<Avatar name={student.name} tone="attendance" />}
          title={student.name}
          subtitle={t("attendance.classCount", { presentCount: student.presentCount, count: student.sessionCount })}
          trailing={<AppText variant="bodyStrong">{formatAttendancePercent(student)}</AppText>}
          onPress={isArchived ? undefined : () => router.push(`/students/${student.id}/attendance`)}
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
  const batchQuery = useBatchFilter();
  const batchId = batchQuery.batchId ?? batchQuery.items[0]?.id;

  if (!batchId) {
    return <QueryBoundary query={batchQuery}>{() => <NoBatchesState />}</QueryBoundary>;
  }
  return (
    <>
      <ChipBar options={batchQuery.options} value={batchId} onChange={batchQuery.setBatchId} />
      <BatchAttendance key={batchId} batchId={batchId} isArchived={batchQuery.batch?.isArchived} />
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
