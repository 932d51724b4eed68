import { getGivenName } from "@frontbench/shared/accounts.js";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useLiveClassAction } from "../../hooks/hands/useLiveClass.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing, tones } from "../../theme/index.js";
import { AppText, Button, IconButton } from "../base/index.js";
import { PhotoThumbnail } from "../hands/QuestionContent.js";

const DOUBLE_TAP_INTERVAL_MS = 700;

function getSpeakerStatus(speaker, isJoined) {
  if (!isJoined || speaker.isReconnecting) {
    return "reconnecting";
  }
  return speaker.speakerState === "speaking" && !speaker.isAudioConnected ? "connecting" : speaker.speakerState;
}

function getNextLabel(t, { hands, nextHandRaiseId }, formatName = (name) => name) {
  const nextHand = hands.find((hand) => hand.id === nextHandRaiseId);
  return nextHand ? t("queue.nextStudent", { name: formatName(nextHand.studentName) }) : t("queue.next");
}

/** It appears where Next was, so it starts disabled: a double tap must skip nobody. */
function SkipButton({ disabled, ...props }) {
  const { t } = useTranslation();
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button label={t("queue.skip")} variant="outlined" isCompact disabled={disabled || isNew} {...props} />;
}

function SpeakerButtons({ store, queue, nextButtonProps }) {
  const { t } = useTranslation();
  const { speaker, nextHandRaiseId } = queue;
  const mutation = useLiveClassAction(store, ({ sendEvent }, type) => sendEvent(type, { handRaiseId: speaker.id }));
  const getButtonProps = (type) => ({ disabled: mutation.isPending, onPress: () => mutation.mutate(type) });
  const isInvited = speaker.speakerState === "invited";
  const advanceLabel = nextHandRaiseId ? getNextLabel(t, queue) : t("queue.finish");

  return (
    <>
      <IconButton
        icon={isInvited ? "close" : "mic-off"}
        label={t(isInvited ? "common.cancel" : "queue.mute")}
        tone="error"
        isTinted
        {...getButtonProps("hand:mute")}
      />
      {speaker.hasSpoken && (
        <IconButton
          icon="checkmark"
          label={t("queue.markAnswered", { name: speaker.studentName })}
          tone="success"
          {...getButtonProps("hand:answer")}
        />
      )}
      {speaker.hasSpoken ? (
        <Button
          label={t(nextHandRaiseId ? "queue.next" : "queue.finish")}
          aria-label={advanceLabel}
          isCompact
          {...nextButtonProps}
        />
      ) : (
        <SkipButton key={speaker.id} {...nextButtonProps} />
      )}
    </>
  );
}

/** The speaker and Next are pinned under the queue: within reach of a thumb, and their changes move no row. */
export function SpeakerControls({ store, queue }) {
  const { t } = useTranslation();
  const isJoined = useStore(store, (state) => state.isJoined);
  const { speaker, nextHandRaiseId } = queue;
  const nextMutation = useLiveClassAction(store, ({ sendEvent }) =>
    sendEvent("hand:next", { speakerHandRaiseId: speaker?.id ?? null }),
  );
  const nextButtonProps = {
    disabled: !isJoined || (!speaker && !nextHandRaiseId),
    isLoading: nextMutation.isPending,
    onPress: nextMutation.mutate,
  };

  if (!speaker) {
    return (
      <View style={[styles.controls, styles.idleControls]}>
        <Button
          label={getNextLabel(t, queue, getGivenName)}
          aria-label={getNextLabel(t, queue)}
          icon="play-skip-forward"
          {...nextButtonProps}
        />
      </View>
    );
  }
  const status = getSpeakerStatus(speaker, isJoined);
  const tone = status === "speaking" ? "success" : "warning";
  return (
    <View aria-live="polite" style={[styles.controls, { backgroundColor: tones[tone].tint }]}>
      <View style={styles.speakerLine}>
        {speaker.imageUrl && (
          <PhotoThumbnail url={speaker.imageUrl} label={t("questions.photoOf", { name: speaker.studentName })} />
        )}
        <View style={layout.fill}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {speaker.studentName}
          </AppText>
          <AppText variant="captionStrong" tone={tone} numberOfLines={1}>
            {t(`queue.${status}`)}
          </AppText>
        </View>
        <SpeakerButtons store={store} queue={queue} nextButtonProps={nextButtonProps} />
      </View>
      {speaker.questionText !== null && (
        <AppText variant="secondary" numberOfLines={2}>
          {speaker.questionText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  idleControls: { paddingVertical: spacing.sm, backgroundColor: colors.surface },
  speakerLine: { ...layout.row, gap: spacing.xs },
});
