import { router } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { OwnAttendance } from "../attendance/StudentAttendance.js";
import { Banner, Button, Card, DetailRow, ListRow, Screen, ScrollContent } from "../base/index.js";
import { ClassSummary } from "../hands/ClassSummary.js";
import { OwnQuestions } from "../hands/OwnQuestions.js";
import { EndClassButton } from "../liveClass/ClassEndControls.js";
import { StudentVideo } from "../video/StudentVideo.js";
import { SchedulingButtons } from "./SchedulingButtons.js";
import { getDisplayStatus, wasSessionHeld } from "./SessionCard.js";

function SessionOverview({ query }) {
  const { t, formatDateTime } = useTranslation();
  const { role } = useUser();
  const session = query.data;
  const status = getDisplayStatus(session);
  const isStaff = role === "teacher" || role === "admin";
  const wasHeld = wasSessionHeld(session);
  const messageKey = session.recordingStatus === "preparing" ? "preparing" : status;

  return (
    <ScrollContent query={query}>
      {status !== "recorded" && (
        <Banner
          tone={status === "cancelled" ? "warning" : "primary"}
          text={t(`schedule.statusMessages.${messageKey}`)}
        />
      )}
      {!isStaff && wasHeld && <OwnAttendance sessionId={session.id} />}
      {role === "student" && wasHeld && <OwnQuestions session={session} />}
      <Card title={session.title}>
        <DetailRow label={t("schedule.batch")} value={session.batchName} />
        {session.subject !== null && <DetailRow label={t("subjects.label")} value={session.subject} />}
        <DetailRow label={t("schedule.start")} value={formatDateTime(session.startAt)} />
        <DetailRow label={t("schedule.duration")} value={t("common.minutes", { count: session.durationMin })} />
        {session.seriesId !== null && <DetailRow label={t("schedule.repeats")} value={t("schedule.weekly")} />}
      </Card>
      {session.canEdit && status === "scheduled" && <SchedulingButtons session={session} />}
      {isStaff && session.startedAt !== null && (
        <ListRow
          icon="people-outline"
          tone="attendance"
          title={t("attendance.title")}
          onPress={() => router.push(`/sessions/${session.id}/attendance`)}
        />
      )}
    </ScrollContent>
  );
}

export function SessionDetails({ query }) {
  const { t, formatDateTime } = useTranslation();
  const { role } = useUser();
  const session = query.data;
  const isTeacherAfterClass = role === "teacher" && session.status === "ended";
  const hasSummary = role === "teacher" && wasSessionHeld(session);
  const hasRecording = session.status === "ended" && session.recordingStatus !== "none";
  const recordingButton = (hasRecording || (isTeacherAfterClass && session.canEdit)) && (
    <Button
      label={t(hasRecording ? "schedule.watchRecording" : "schedule.addRecording")}
      icon={hasRecording ? "play" : "add"}
      onPress={() => router.push(`/sessions/${session.id}/recording`)}
    />
  );

  return (
    <Screen
      title={wasSessionHeld(session) ? session.title : t("schedule.class")}
      subtitle={wasSessionHeld(session) && `${session.batchName} · ${formatDateTime(session.startAt)}`}
      headerRight={session.status === "live" && session.canEdit && <EndClassButton session={session} />}
      footer={recordingButton}
    >
      {role === "parent" && session.status === "live" && <StudentVideo sessionId={session.id} />}
      {hasSummary ? <ClassSummary session={session} /> : <SessionOverview query={query} />}
    </Screen>
  );
}
