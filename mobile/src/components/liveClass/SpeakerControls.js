import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useLiveClassAction } from "../../hooks/hands/useLiveClass.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing, tones } from "../../theme/index.js";
import { AppText, Button, IconButton } from "../base/index.js";

function SpeakerBar({ store, speaker, nextMutation }) {
  const { t } = useTranslation();
  const mutation = useLiveClassAction(store, ({ sendEvent }, type) => sendEvent(type, { handRaiseId: speaker.id }));
  const isSpeaking = speaker.speakerState === "speaking";
  const status = speaker.isReconnecting ? "reconnecting" : speaker.speakerState;
  const name = speaker.studentName;

  return (
    <View aria-live="polite">
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="captionStrong" tone={status === "speaking" ? "success" : "warning"}>
            {t(`queue.${status}`)}
          </AppText>
        </View>
        {isSpeaking ? (
          <IconButton
            icon="checkmark"
            label={t("queue.markAnswered", { name })}
            tone="success"
            disabled={mutation.isPending}
            onPress={() => mutation.mutate("hand:answer")}
          />
        ) : (
          <Button
            label={t("queue.skip")}
            variant="text"
            isCompact
            disabled={nextMutation.isPending}
            onPress={nextMutation.mutate}
          />
        )}
        <Button
          label={t(isSpeaking ? "queue.mute" : "common.cancel")}
          icon={isSpeaking ? "mic-off" : undefined}
          variant="outlined"
          tone="error"
          isCompact
          disabled={mutation.isPending}
          onPress={() => mutation.mutate("hand:mute")}
        />
      </View>
      {speaker.questionText !== null && (
        <AppText variant="secondary" numberOfLines={3}>
          {speaker.questionText}
        </AppText>
      )}
    </View>
  );
}

function getNextButtonLabel(t, { hands, speaker, nextHandRaiseId }) {
  const nextHand = hands.find((hand) => hand.id === nextHandRaiseId);
  if (nextHand) {
    return t("queue.nextStudent", { name: nextHand.studentName });
  }
  return t(speaker && !nextHandRaiseId ? "queue.finish" : "queue.next");
}

/** The speaker and Next are pinned under the queue: within reach of a thumb, and their changes move no row. */
export function SpeakerControls({ store, queue }) {
  const { t } = useTranslation();
  const isJoined = useStore(store, (state) => state.isJoined);
  const { speaker, nextHandRaiseId } = queue;
  const nextMutation = useLiveClassAction(store, ({ sendEvent }) =>
    sendEvent("hand:next", { speakerHandRaiseId: speaker?.id ?? null }),
  );
  const isSpeaking = speaker?.speakerState === "speaking";
  // Next is disabled during an invitation, so that a double tap skips nobody.
  const canAdvance = speaker ? isSpeaking : nextHandRaiseId !== null;

  return (
    <View style={[styles.controls, isSpeaking && styles.speaking]}>
      {speaker && <SpeakerBar store={store} speaker={speaker} nextMutation={nextMutation} />}
      <Button
        label={getNextButtonLabel(t, queue)}
        icon="play-skip-forward"
        disabled={!isJoined || !canAdvance}
        isLoading={nextMutation.isPending}
        onPress={nextMutation.mutate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  speaking: { backgroundColor: tones.success.tint },
});
