import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useLiveClassAction } from "../../hooks/hands/useLiveClass.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing, tones } from "../../theme/index.js";
import { AppText, Button } from "../base/index.js";
import { WaitTime } from "./WaitTime.js";

export function HandQueueHeader({ store, queue }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const isJoined = useStore(store, (state) => state.isJoined);
  const isPaused = useStore(store, (state) => state.areHandsPaused);
  const pauseMutation = useLiveClassAction(store, ({ sendEvent }) => sendEvent("hand:pause", { isPaused: !isPaused }));
  const dismissAllMutation = useLiveClassAction(store, ({ sendEvent }) => sendEvent("hand:dismissAll"));
  const oldestWaitingHand = queue.hands.find((hand) => hand.id !== queue.speaker?.id);

  async function dismissAllHands() {
    const confirmation = {
      title: t("queue.dismissAllTitle"),
      message: t("queue.dismissAllMessage"),
      confirmLabel: t("queue.dismissAll"),
    };
    if (await requestConfirmation(confirmation)) {
      dismissAllMutation.mutate();
    }
  }

  return (
    <View style={[styles.header, (isPaused || !isJoined) && styles.warningHeader]}>
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{t("queue.handCount", { count: queue.handCount })}</AppText>
        {!isJoined && (
          <AppText variant="caption" tone="warning">
            {t("queue.reconnecting")}
          </AppText>
        )}
        {isJoined && oldestWaitingHand && (
          <AppText variant="caption" tone="neutral" numberOfLines={1}>
            {t("queue.longestWait")} <WaitTime raisedAt={oldestWaitingHand.raisedAt} />
          </AppText>
        )}
      </View>
      <Button
        label={t(isPaused ? "queue.resume" : "queue.pause")}
        variant="text"
        isCompact
        disabled={!isJoined || pauseMutation.isPending}
        onPress={pauseMutation.mutate}
        style={styles.button}
      />
      <Button
        label={t("queue.dismissAll")}
        variant="text"
        tone="error"
        isCompact
        disabled={!isJoined || queue.handCount === 0}
        onPress={dismissAllHands}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  warningHeader: { backgroundColor: tones.warning.tint },
  button: { maxWidth: "36%", paddingHorizontal: spacing.sm },
});
