import { MINUTE_MS } from "@frontbench/shared/time.js";
import { usePagedQuery } from "../../hooks/useApiQuery.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { DetailRow, EmptyState, FigureCard, ListRow, PagedList, Pill, StatisticRow } from "../base/index.js";

export function formatAttendancePercent({ presentCount, sessionCount }) {
  return sessionCount === 0 ? "–" : `${Math.round((presentCount * 100) / sessionCount)}%`;
}

function AttendanceTotals({ totals }) {
  const { t, formatDuration } = useTranslation();
  const { presentCount, sessionCount, attendedMin } = totals;
  const statistics = [
    { label: t("attendance.present"), value: presentCount, tone: "success" },
    { label: t("attendance.absent"), value: sessionCount - presentCount, tone: "warning" },
  ];
  return (
    <FigureCard figure={formatAttendancePercent(totals)} sentence={t("attendance.percentSentence")}>
      <StatisticRow statistics={statistics} />
      <DetailRow label={t("attendance.timeInClass")} value={formatDuration(attendedMin * MINUTE_MS)} />
    </FigureCard>
  );
}

function AttendanceRow({ session }) {
  const { t, formatDateTime } = useTranslation();
  const { title, startAt, isPresent, attendedMin, heldMin } = session;
  return (
    <ListRow title={title} subtitle={formatDateTime(startAt)}>
      {isPresent ? (
        <Pill tone="success" icon="checkmark" label={t("attendance.presentFor", { attendedMin, heldMin })} />
      ) : (
        <Pill tone="warning" icon="close" label={t("attendance.absent")} />
      )}
    </ListRow>
  );
}

export function useStudentAttendance(studentId) {
  return usePagedQuery(`/students/${studentId}/attendance`);
}

/** `query` is the result of useStudentAttendance. */
export function StudentAttendance({ query }) {
  const { t } = useTranslation();
  const totals = query.data?.pages[0];
  return (
    <PagedList
      query={query}
      header={totals?.sessionCount > 0 && <AttendanceTotals totals={totals} />}
      renderItem={(session) => <AttendanceRow session={session} />}
      empty={
        <EmptyState
          icon="calendar-outline"
          tone="attendance"
          title={t("attendance.emptyTitle")}
          message={t("attendance.emptyMessage")}
        />
      }
    />
  );
}
