import { StyleSheet, View } from "react-native";
import { CLEAR_UNANSWERED_HANDS, REPLY_TO_HANDS } from "../../hooks/hands/hands.api.js";
import { useReplyNavigation } from "../../hooks/hands/useHandSelection.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../theme/index.js";
import { AppText, Button, IconButton } from "../base/index.js";

export function HandCheckbox({ hand, isSelected, onToggle, style }) {
  const { t } = useTranslation();
  return (
    <IconButton
      role="checkbox"
      aria-checked={isSelected}
      icon={isSelected ? "checkbox" : "square-outline"}
      tone={isSelected ? "primary" : "neutral"}
      label={t("replies.select", { name: hand.studentName })}
      onPress={() => onToggle(hand.id)}
      style={style}
    />
  );
}

/** Removes unanswered hands without a reply, after a confirmation. */
export function ClearButton({ handRaiseIds, ...props }) {
  const { t } = useTranslation();
  const confirmation = {
    title: t("replies.clearTitle", { count: handRaiseIds.length }),
    message: t("replies.clearMessage"),
    confirmLabel: t("replies.clear"),
  };
  const mutation = useServerMutation(CLEAR_UNANSWERED_HANDS, { confirmation });
  return (
    <Button
      label={t("replies.clear")}
      variant="text"
      tone="neutral"
      isCompact
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({ handRaiseIds })}
      {...props}
    />
  );
}

/** The actions on several hands at once. `selection` is the result of useHandSelection. */
export function SelectionBar({ selection, canClear = false }) {
  const { t } = useTranslation();
  const openReply = useReplyNavigation();
  const aloudMutation = useServerMutation(REPLY_TO_HANDS);
  const { selectedHands, selectedIds } = selection;
  return (
    <View style={styles.bar}>
      <View style={styles.countLine}>
        <IconButton icon="close" label={t("replies.deselect")} onPress={selection.clearSelection} />
        <AppText variant="bodyStrong" style={layout.fill}>
          {t("replies.selectedCount", { count: selectedIds.length })}
        </AppText>
        {canClear && <ClearButton handRaiseIds={selectedIds} label={t("replies.clearSelected")} tone="error" />}
        <Button label={t("replies.selectAll")} variant="text" isCompact onPress={selection.selectAllHands} />
      </View>
      <View style={styles.actions}>
        <Button
          label={t("replies.answeredAloud")}
          variant="outlined"
          tone="success"
          isCompact
          isLoading={aloudMutation.isPending}
          onPress={() => aloudMutation.mutate({ handRaiseIds: selectedIds })}
          style={layout.fill}
        />
        <Button
          label={t("replies.replyToCount", { count: selectedIds.length })}
          icon="arrow-undo"
          isCompact
          onPress={() => openReply(selectedHands)}
          style={layout.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  countLine: { flexDirection: "row", alignItems: "center" },
  actions: { ...layout.row, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
