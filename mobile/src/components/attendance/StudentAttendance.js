import { MINUTE_MS } from "@frontbench/shared/time.js";
import { View } from "react-native";
import { useStudentAttendance } from "../../hooks/sessions/attendance.api.js";
import { useSelectedStudent } from "../../hooks/useSelectedStudent.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { DetailRow, EmptyState, FigureCard, ListRow, PagedList, Pill, StatisticRow } from "../base/index.js";

const PILL_PROPS_BY_PRESENCE = {
  present: { tone: "success", icon: "checkmark" },
  partial: { tone: "warning", icon: "time-outline" },
  absent: { tone: "error", icon: "close" },
};

export function formatAttendancePercent({ presentCount, sessionCount }) {
  return sessionCount === 0 ? "–" : `${Math.round((presentCount * 100) / sessionCount)}%`;
}

function AttendanceTotals({ totals }) {
  const { t, formatDuration } = useTranslation();
  const { presentCount, partialCount, sessionCount, attendedMin } = totals;
  const statistics = [
    { label: t("attendance.present"), value: presentCount, tone: "success" },
    { label: t("attendance.partial"), value: partialCount, tone: "warning" },
    { label: t("attendance.absent"), value: sessionCount - presentCount - partialCount, tone: "error" },
  ];
  return (
    <FigureCard figure={formatAttendancePercent(totals)} sentence={t("attendance.percentSentence")}>
      <StatisticRow statistics={statistics} />
      <DetailRow label={t("attendance.timeInClass")} value={formatDuration(attendedMin * MINUTE_MS)} />
    </FigureCard>
  );
}

function PresencePill({ attendance: { presence, attendedMin, heldMin } }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`attendance.outcomes.${presence}`, { attendedMin, heldMin })}
      {...PILL_PROPS_BY_PRESENCE[presence]}
    />
  );
}

function AttendanceRow({ session }) {
  const { formatDateTime } = useTranslation();
  return (
    <ListRow title={session.title} subtitle={formatDateTime(session.startAt)}>
      <PresencePill attendance={session} />
    </ListRow>
  );
}

/** The selected student's attendance of one session that was held. */
export function OwnAttendance({ sessionId }) {
  const [attendance] = useStudentAttendance(useSelectedStudent().studentId, sessionId).items;
  return attendance ? (
    <View style={layout.row}>
      <PresencePill attendance={attendance} />
    </View>
  ) : null;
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
