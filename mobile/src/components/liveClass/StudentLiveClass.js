import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useLeaveConfirmation } from "../../hooks/forms/useLeaveConfirmation.js";
import { useLiveClass, useLiveClassAction } from "../../hooks/hands/useLiveClass.js";
import { useOwnHand } from "../../hooks/hands/useOwnHand.js";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { EmptyState, ScrollContent } from "../base/index.js";
import { LiveReplies } from "../hands/OwnQuestions.js";
import { PollCard } from "../polls/PollCard.js";
import { StudentVideo } from "../video/StudentVideo.js";
import { HandControls } from "./HandControls.js";
import { HandStatus } from "./HandStatus.js";
import { InvitationPrompt } from "./InvitationPrompt.js";
import { LiveClassLayout, WaitingRoom } from "./LiveClassLayout.js";
import { ProblemButtons } from "./ProblemReports.js";

function ClassEndedNotice({ onSkip }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="checkmark-circle-outline"
        title={t("video.classEnded")}
        message={t("video.lastSecondsPlaying")}
        actionLabel={t("video.skip")}
        onAction={onSkip}
      />
    </ScrollContent>
  );
}

export function StudentLiveClass({ session, onPlayingChange }) {
  const { t } = useTranslation();
  const store = useLiveClass(session.id);
  const ownHand = useOwnHand(store, session);
  const pollId = useStore(store, ({ poll }) => poll?.id);
  const isVoteAwaited = useStore(store, ({ poll }) => Boolean(poll?.isOpen) && poll.ownOptionIndex === null);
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

  const isRaised = ownHand.handRaiseId !== null;
  const hasEnded = session.status === "ended";
  useLeaveConfirmation(!hasEnded && (isRaised || (ownHand.hasUnsentText && ownHand.questionText !== "")), {
    title: t("liveClass.leaveTitle"),
    message: t(isRaised ? "liveClass.studentLeaveMessage" : "liveClass.unsentTextMessage"),
    confirmLabel: t("liveClass.leave"),
  });

  if (session.status === "scheduled") {
    return <WaitingRoom store={store} session={session} title={t("liveClass.waitingTitle")} />;
  }
  const video = (
    <>
      <StudentVideo
        sessionId={session.id}
        isInvited={isInvited || isVoteAwaited}
        isSpeaking={isSpeaking}
        onMicrophoneStateChange={handleMicrophoneState}
        onPlayingChange={onPlayingChange}
      />
      {!hasEnded && <ProblemButtons store={store} />}
    </>
  );
  if (hasEnded) {
    return (
      <LiveClassLayout store={store} session={session} video={video}>
        <ClassEndedNotice onSkip={() => onPlayingChange(false)} />
      </LiveClassLayout>
    );
  }
  return (
    <LiveClassLayout store={store} session={session} video={video}>
      {/* A new key scrolls back to the top, where a new poll is. */}
      <ScrollContent key={pollId} contentContainerStyle={styles.content}>
        {/* Nothing may push the notice of an open microphone out of view. */}
        {!isSpeaking && <PollCard store={store} />}
        <HandStatus store={store} ownHand={ownHand} microphoneState={microphoneState} acceptMutation={acceptMutation} />
        {isSpeaking && <PollCard store={store} />}
        <LiveReplies session={session} latestHand={ownHand.hand} />
      </ScrollContent>
      <HandControls store={store} session={session} ownHand={ownHand} />
      {isInvited && (
        <InvitationPrompt store={store} acceptMutation={acceptMutation} declineMutation={declineMutation} />
      )}
    </LiveClassLayout>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.content, paddingVertical: spacing.md, gap: spacing.sm },
});
