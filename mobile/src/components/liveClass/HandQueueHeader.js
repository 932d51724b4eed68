import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useLiveClassAction } from "../../hooks/hands/useLiveClass.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing, tones } from "../../theme/index.js";
import { AppText, Button, Sheet } from "../base/index.js";
import { PollTool } from "../polls/PollTool.js";
import { ToolButton } from "./ToolButton.js";
import { WaitTime } from "./WaitTime.js";

function QueueMenu({ store, queue, isPaused, disabled }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useLiveClassAction(store, ({ sendEvent }, { type, ...payload }) => sendEvent(type, payload));

  function togglePause() {
    setIsOpen(false);
    mutation.mutate({ type: "hand:pause", isPaused: !isPaused });
  }

  async function dismissAllHands() {
    setIsOpen(false);
    const confirmation = {
      title: t("queue.dismissAllTitle"),
      message: t("queue.dismissAllMessage"),
      confirmLabel: t("queue.dismissAll"),
    };
    if (await requestConfirmation(confirmation)) {
      mutation.mutate({ type: "hand:dismissAll" });
    }
  }

  return (
    <>
      <ToolButton
        icon="ellipsis-horizontal"
        caption={t("queue.more")}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t("queue.label")} onClose={() => setIsOpen(false)}>
        <Button
          label={t(isPaused ? "queue.resume" : "queue.pause")}
          icon={isPaused ? "play" : "pause"}
          variant="tinted"
          onPress={togglePause}
        />
        <Button
          label={t("queue.dismissAll")}
          icon="close"
          variant="tinted"
          tone="error"
          disabled={queue.handCount === 0}
          onPress={dismissAllHands}
        />
      </Sheet>
    </>
  );
}

export function HandQueueHeader({ store, session, queue }) {
  const { t } = useTranslation();
  const isJoined = useStore(store, (state) => state.isJoined);
  const isPaused = useStore(store, (state) => state.areHandsPaused);
  const hasWarning = isPaused || !isJoined;
  const oldestWaitingHand = queue.hands.find((hand) => hand.id !== queue.speaker?.id);

  return (
    <View style={[styles.header, hasWarning && styles.warningHeader]}>
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{t("queue.handCount", { count: queue.handCount })}</AppText>
        {hasWarning && (
          <AppText variant="captionStrong" tone="warning">
            {t(isJoined ? "hand.paused.title" : "queue.reconnecting")}
          </AppText>
        )}
        {!hasWarning && oldestWaitingHand && (
          <AppText variant="caption" tone="neutral">
            {t("queue.longestWait")} <WaitTime raisedAt={oldestWaitingHand.raisedAt} />
          </AppText>
        )}
      </View>
      <PollTool store={store} />
      <ToolButton
        icon="person-add-outline"
        caption={t("invite.action")}
        disabled={!isJoined}
        onPress={() => router.push(`/sessions/${session.id}/invite`)}
      />
      <QueueMenu store={store} queue={queue} isPaused={isPaused} disabled={!isJoined} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  warningHeader: { backgroundColor: tones.warning.tint },
});
