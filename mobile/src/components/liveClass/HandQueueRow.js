import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useLiveClassAction } from "../../hooks/hands/useLiveClass.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../theme/index.js";
import { AppText, IconButton } from "../base/index.js";
import { WaitTime } from "./WaitTime.js";

const POSITION_WIDTH = 24;

/** A row stays on screen under a finger after its hand has closed or become the speaker. */
function isHandWaiting({ isJoined, queue }, handRaiseId) {
  return isJoined && queue.speaker?.id !== handRaiseId && queue.hands.some((hand) => hand.id === handRaiseId);
}

/** Returns the most useful fact about the hand. It is one line, so that a change does not move the rows below. */
function describeHand(t, { isReconnecting, wasInvited, hasSpoken, calledOnCount }) {
  if (isReconnecting) {
    return { text: t("queue.reconnecting"), tone: "warning" };
  }
  if (wasInvited) {
    return { text: t(hasSpoken ? "queue.muted" : "queue.invitedEarlier"), tone: "neutral" };
  }
  return calledOnCount === 0
    ? { text: t("queue.notCalledOn"), tone: "success" }
    : { text: t("queue.calledOn", { count: calledOnCount }), tone: "neutral" };
}

export const HandQueueRow = memo(function HandQueueRow({ store, hand, position }) {
  const { t } = useTranslation();
  const isWaiting = useStore(store, (state) => isHandWaiting(state, hand.id));
  const mutation = useLiveClassAction(store, ({ sendEvent }, type) => sendEvent(type, { handRaiseId: hand.id }));
  const isDisabled = !isWaiting || mutation.isPending;
  const note = describeHand(t, hand);
  const name = hand.studentName;

  return (
    <View style={styles.row}>
      <View style={styles.mainLine}>
        <AppText variant="captionStrong" style={styles.position}>
          {position}
        </AppText>
        <View style={layout.fill}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" tone="neutral" numberOfLines={1}>
            <WaitTime raisedAt={hand.raisedAt} />
            {" · "}
            <AppText variant={note.tone === "neutral" ? "caption" : "captionStrong"} tone={note.tone}>
              {note.text}
            </AppText>
          </AppText>
        </View>
        <IconButton
          icon="close"
          label={t("queue.dismiss", { name })}
          disabled={isDisabled}
          onPress={() => mutation.mutate("hand:dismiss")}
        />
        <IconButton
          icon="checkmark"
          label={t("queue.markAnswered", { name })}
          tone="success"
          disabled={isDisabled}
          onPress={() => mutation.mutate("hand:answer")}
        />
        <IconButton
          icon="mic"
          label={t("queue.unmute", { name })}
          tone="primary"
          isTinted
          disabled={isDisabled}
          onPress={() => mutation.mutate("hand:unmute")}
        />
      </View>
      {hand.questionText !== null && <AppText style={styles.question}>{hand.questionText}</AppText>}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  mainLine: { flexDirection: "row", alignItems: "center" },
  position: { minWidth: POSITION_WIDTH },
  question: { marginLeft: POSITION_WIDTH },
});
