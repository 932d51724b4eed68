import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { router } from "expo-router";
import { useState } from "react";
import { useLeaveConfirmation } from "../../hooks/forms/useLeaveConfirmation.js";
import { useLiveClass } from "../../hooks/hands/useLiveClass.js";
import { useNewHandVibration } from "../../hooks/hands/useNewHandVibration.js";
import { START_SESSION } from "../../hooks/sessions/sessions.api.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, Button, IconButton, ScrollContent } from "../base/index.js";
import { ScreenFooter } from "../base/Screen.js";
import { SchedulingButtons } from "../schedule/SchedulingButtons.js";
import { TeacherVideo } from "../video/TeacherVideo.js";
import { EndClassButton } from "./ClassEndControls.js";
import { HandQueue } from "./HandQueue.js";
import { LiveClassLayout, WaitingRoom } from "./LiveClassLayout.js";

function StartClassPanel({ session, startMutation }) {
  const { t, formatTime } = useTranslation();
  const currentTime = useServerTime(10 * SECOND_MS);
  const isLate = currentTime - Date.parse(session.startAt) >= MINUTE_MS;
  const endTime = currentTime + session.durationMin * MINUTE_MS;
  return (
    <>
      <ScrollContent>
        <Banner text={t("liveClass.startHint", { time: formatTime(session.startAt) })} />
        {isLate && <Banner icon="time-outline" text={t("liveClass.lateStartHint", { time: formatTime(endTime) })} />}
        <SchedulingButtons session={session} />
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={t("liveClass.start")}
          icon="videocam"
          isLoading={startMutation.isPending}
          onPress={() => startMutation.mutate({ id: session.id })}
        />
      </ScreenFooter>
    </>
  );
}

export function TeacherLiveClass({ session }) {
  const { t } = useTranslation();
  const store = useLiveClass(session.id);
  const [hasStartedClass, setHasStartedClass] = useState(false);
  const startMutation = useServerMutation(START_SESSION, { onSuccess: () => setHasStartedClass(true) });
  const isLive = session.status === "live";

  useNewHandVibration(store);
  useLeaveConfirmation(isLive, {
    title: t("liveClass.leaveTitle"),
    message: t("liveClass.teacherLeaveMessage"),
    confirmLabel: t("liveClass.leave"),
  });

  if (!isLive && !session.canEdit) {
    return <WaitingRoom store={store} session={session} title={t("liveClass.helperWaitingTitle", session)} />;
  }
  const headerButtons = (
    <>
      <IconButton
        icon="people-outline"
        label={t("attendance.participants")}
        onPress={() => router.push(`/sessions/${session.id}/attendance`)}
      />
      {isLive && session.canEdit && <EndClassButton session={session} />}
    </>
  );
  return (
    <LiveClassLayout
      store={store}
      session={session}
      video={<TeacherVideo sessionId={session.id} isLive={isLive} hasStartedClass={hasStartedClass} />}
      headerButtons={headerButtons}
    >
      {isLive ? (
        <HandQueue store={store} session={session} />
      ) : (
        <StartClassPanel session={session} startMutation={startMutation} />
      )}
    </LiveClassLayout>
  );
}
