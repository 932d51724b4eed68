import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useReplyNavigation } from "../../hooks/hands/useHandSelection.js";
import { useLiveClassAction } from "../../hooks/hands/useLiveClass.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, IconButton, Touchable } from "../base/index.js";
import { HandCheckbox } from "../hands/HandSelection.js";
import { PhotoThumbnail } from "../hands/QuestionContent.js";
import { WaitTime } from "./WaitTime.js";

const ACTIONS_WIDTH = 3 * TOUCH_TARGET_SIZE;

/** A row stays on screen under a finger after its hand has closed or become the speaker. */
function isHandWaiting({ isJoined, queue }, handRaiseId) {
  return isJoined && queue.speaker?.id !== handRaiseId && queue.hands.some((hand) => hand.id === handRaiseId);
}

export function describeTurns(t, { calledOnCount }) {
  return calledOnCount === 0
    ? { text: t("queue.notCalledOn"), tone: "success" }
    : { text: t("queue.calledOn", { count: calledOnCount }), tone: "neutral" };
}

/** Returns the most useful fact about the hand. It is one line, so that a change does not move the rows below. */
function describeHand(t, hand) {
  if (hand.isTakingPhoto) {
    return { text: t("queue.takingPhoto"), tone: "primary" };
  }
  if (hand.isReconnecting) {
    return { text: t("queue.reconnecting"), tone: "warning" };
  }
  if (hand.wasInvited) {
    return { text: t(hand.hasSpoken ? "queue.muted" : "queue.invitedEarlier"), tone: "neutral" };
  }
  return describeTurns(t, hand);
}

function HandActions({ store, hand, isWaiting }) {
  const { t } = useTranslation();
  const mutation = useLiveClassAction(store, ({ sendEvent }, type) => sendEvent(type, { handRaiseId: hand.id }));
  const getButtonProps = (type, labelKey) => ({
    label: t(labelKey, { name: hand.studentName }),
    disabled: !isWaiting || mutation.isPending,
    onPress: () => mutation.mutate(type),
  });
  return (
    <View style={styles.actions}>
      <IconButton icon="close" {...getButtonProps("hand:dismiss", "queue.dismiss")} />
      <IconButton icon="checkmark" tone="success" {...getButtonProps("hand:answer", "queue.markAnswered")} />
      <IconButton icon="mic" tone="primary" isTinted {...getButtonProps("hand:unmute", "queue.unmute")} />
    </View>
  );
}

/** The name and the question are one button, which opens the reply. The actions and the photo lie over it. */
export const HandQueueRow = memo(function HandQueueRow({ store, hand, isSelected, onToggle }) {
  const { t } = useTranslation();
  const openReply = useReplyNavigation();
  const isWaiting = useStore(store, (state) => isHandWaiting(state, hand.id));
  const note = describeHand(t, hand);
  const { studentName, questionText, imageUrl } = hand;

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <HandCheckbox hand={hand} isSelected={isSelected} onToggle={onToggle} />
      <Touchable accessibilityHint={t("replies.reply")} onPress={() => openReply([hand])} style={layout.fill}>
        <View style={styles.mainLine}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {studentName}
          </AppText>
          <AppText variant="caption" tone="neutral" numberOfLines={1}>
            <WaitTime raisedAt={hand.raisedAt} />
            {" · "}
            <AppText variant={note.tone === "neutral" ? "caption" : "captionStrong"} tone={note.tone}>
              {note.text}
            </AppText>
          </AppText>
        </View>
        {Boolean(questionText || imageUrl) && (
          <View style={[styles.question, imageUrl && styles.questionWithPhoto]}>
            <AppText variant="secondary" numberOfLines={2} style={styles.questionText}>
              {questionText ?? t("questions.photoOnly")}
            </AppText>
            <AppText variant="captionStrong" tone="primary">
              {t("replies.reply")}
            </AppText>
          </View>
        )}
      </Touchable>
      <HandActions store={store} hand={hand} isWaiting={isWaiting} />
      {imageUrl && (
        <PhotoThumbnail url={imageUrl} label={t("questions.photoOf", { name: studentName })} style={styles.photo} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  mainLine: { justifyContent: "center", minHeight: TOUCH_TARGET_SIZE, marginRight: ACTIONS_WIDTH + spacing.xs },
  actions: { position: "absolute", top: 2, right: spacing.xs, flexDirection: "row" },
  question: { ...layout.row, marginRight: spacing.md },
  questionWithPhoto: { minHeight: TOUCH_TARGET_SIZE + 2, marginRight: TOUCH_TARGET_SIZE + spacing.md },
  questionText: { flex: 1, color: colors.text },
  photo: { position: "absolute", right: spacing.xs, bottom: 2 },
});
