import { router } from "expo-router";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useLeaveConfirmation } from "../../hooks/forms/useLeaveConfirmation.js";
import { useLiveClass } from "../../hooks/hands/useLiveClass.js";
import { useNewHandVibration } from "../../hooks/hands/useNewHandVibration.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, Button, IconButton, ScrollContent } from "../base/index.js";
import { ScreenFooter } from "../base/Screen.js";
import { SchedulingButtons } from "../schedule/SchedulingButtons.js";
import { TeacherVideo } from "../video/TeacherVideo.js";
import { HandQueue } from "./HandQueue.js";
import { LiveClassLayout } from "./LiveClassLayout.js";

function StartClassPanel({ session }) {
  const { t, formatTime } = useTranslation();
  const startMutation = useApiMutation((httpClient) => httpClient.post(`/sessions/${session.id}/start`));
  return (
    <>
      <ScrollContent>
        <Banner text={t("liveClass.startHint", { time: formatTime(session.startAt) })} />
        <SchedulingButtons session={session} />
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={t("liveClass.start")}
          icon="videocam"
          isLoading={startMutation.isPending}
          onPress={startMutation.mutate}
        />
      </ScreenFooter>
    </>
  );
}

function EndClassButton({ session }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const endMutation = useApiMutation((httpClient) => httpClient.post(`/sessions/${session.id}/end`));

  async function endClass() {
    const confirmation = {
      title: t("liveClass.endTitle"),
      message: t("liveClass.endMessage"),
      confirmLabel: t("liveClass.endClass"),
    };
    if (await requestConfirmation(confirmation)) {
      endMutation.mutate();
    }
  }

  return (
    <Button
      label={t("liveClass.end")}
      variant="tinted"
      tone="error"
      isCompact
      isLoading={endMutation.isPending}
      onPress={endClass}
    />
  );
}

export function TeacherLiveClass({ session }) {
  const { t } = useTranslation();
  const store = useLiveClass(session.id);
  const isLive = session.status === "live";

  useNewHandVibration(store);
  useLeaveConfirmation(isLive, {
    title: t("liveClass.leaveTitle"),
    message: t("liveClass.teacherLeaveMessage"),
    confirmLabel: t("liveClass.leave"),
  });

  const headerButtons = (
    <>
      <IconButton
        icon="people-outline"
        label={t("attendance.participants")}
        onPress={() => router.push(`/sessions/${session.id}/attendance`)}
      />
      {isLive && <EndClassButton session={session} />}
    </>
  );
  return (
    <LiveClassLayout
      store={store}
      session={session}
      video={<TeacherVideo sessionId={session.id} isLive={isLive} />}
      headerButtons={headerButtons}
    >
      {isLive ? <HandQueue store={store} /> : <StartClassPanel session={session} />}
    </LiveClassLayout>
  );
}
