import { StyleSheet, View } from "react-native";
import { useHandSelection, useReplyNavigation } from "../../hooks/hands/useHandSelection.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../theme/index.js";
import { AppText, Button, Card, PagedList } from "../base/index.js";
import { ClearButton, HandCheckbox, SelectionBar } from "./HandSelection.js";
import { QuestionContent } from "./QuestionContent.js";

function UnansweredHandCard({ hand, caption, selection, canReply }) {
  const { t } = useTranslation();
  const openReply = useReplyNavigation();
  const isSelected = selection.selectedIds.includes(hand.id);
  const name = hand.studentName;
  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      <View style={styles.header}>
        {canReply && (
          <HandCheckbox hand={hand} isSelected={isSelected} onToggle={selection.toggleHand} style={styles.checkbox} />
        )}
        <View style={layout.fill}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption">{caption}</AppText>
        </View>
      </View>
      <QuestionContent
        questionText={hand.questionText}
        imageUrl={hand.imageUrl}
        photoLabel={t("questions.photoOf", { name })}
      />
      {canReply && (
        <View style={styles.actions}>
          <ClearButton handRaiseIds={[hand.id]} aria-label={t("replies.clearStudent", { name })} />
          <Button
            label={t("replies.reply")}
            aria-label={t("replies.replyTo", { name })}
            icon="arrow-undo"
            variant="tinted"
            isCompact
            onPress={() => openReply([hand])}
          />
        </View>
      )}
    </Card>
  );
}

/** A PagedList of `hands` that a teacher replies to or clears, one at a time or several at once. */
export function UnansweredHandList({ hands, getCaption, canReply = true, ...listProps }) {
  const selection = useHandSelection(hands);
  return (
    <>
      <PagedList
        items={hands}
        renderItem={(hand) => (
          <UnansweredHandCard hand={hand} caption={getCaption(hand)} selection={selection} canReply={canReply} />
        )}
        {...listProps}
      />
      {selection.selectedIds.length > 0 && <SelectionBar selection={selection} canClear />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
  selectedCard: { borderColor: colors.primary },
  header: { flexDirection: "row", alignItems: "center" },
  checkbox: { marginLeft: -spacing.md },
  actions: { ...layout.row, justifyContent: "flex-end" },
});
