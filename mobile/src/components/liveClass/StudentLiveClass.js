import { useState } from "react";
import { useStore } from "zustand";
import { useLeaveConfirmation } from "../../hooks/forms/useLeaveConfirmation.js";
import { useLiveClass, useLiveClassAction } from "../../hooks/hands/useLiveClass.js";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { EmptyState, ScrollContent } from "../base/index.js";
import { StudentVideo } from "../video/StudentVideo.js";
import { HandControls } from "./HandControls.js";
import { HandStatus } from "./HandStatus.js";
import { InvitationPrompt } from "./InvitationPrompt.js";
import { LiveClassLayout } from "./LiveClassLayout.js";

function WaitingRoom({ session }) {
  const { t, formatTime } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="hourglass-outline"
        title={t("liveClass.waitingTitle")}
        message={t("liveClass.waitingMessage", { time: formatTime(session.startAt) })}
      />
    </ScrollContent>
  );
}

export function StudentLiveClass({ session }) {
  const { t } = useTranslation();
  const store = useLiveClass(session.id);
  const isRaised = useStore(store, ({ hand }) => hand?.state === "raised");
  const isInvited = useStore(store, ({ hand, isJoined }) => isJoined && hand?.speakerState === "invited");
  const isSpeaking = useStore(store, (state) => state.isMicrophoneRequested);
  const [microphoneState, setMicrophoneState] = useState(null);

  const acceptMutation = useLiveClassAction(store, ({ hand, acceptInvitation }) => {
    setMicrophoneState("connecting");
    return acceptInvitation(hand.id);
  });
  const declineMutation = useLiveClassAction(store, ({ hand, closeMicrophone, sendEvent }) => {
    closeMicrophone();
    return sendEvent("hand:decline", { handRaiseId: hand.id });
  });
  const handleMicrophoneState = useStableCallback((state) => {
    // A mute also ends the connection, which is not a failure.
    if (!isSpeaking) {
      return;
    }
    setMicrophoneState(state);
    if (state === "denied" || state === "failed") {
      declineMutation.mutate();
    }
  });

  useLeaveConfirmation(isRaised, {
    title: t("liveClass.leaveTitle"),
    message: t("liveClass.studentLeaveMessage"),
    confirmLabel: t("liveClass.leave"),
  });

  if (session.status !== "live") {
    return (
      <LiveClassLayout store={store} session={session}>
        <WaitingRoom session={session} />
      </LiveClassLayout>
    );
  }
  const video = (
    <StudentVideo
      sessionId={session.id}
      isInvited={isInvited}
      isSpeaking={isSpeaking}
      onMicrophoneStateChange={handleMicrophoneState}
    />
  );
  return (
    <LiveClassLayout store={store} session={session} video={video}>
      <HandStatus store={store} microphoneState={microphoneState} acceptMutation={acceptMutation} />
      <HandControls store={store} />
      {isInvited && (
        <InvitationPrompt store={store} acceptMutation={acceptMutation} declineMutation={declineMutation} />
      )}
    </LiveClassLayout>
  );
}
