import { StyleSheet, View } from "react-native";
import { useUser } from "../../hooks/useAccount.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing, tones } from "../../theme/index.js";
import { AppText, Icon, ZoomableImage } from "../base/index.js";
import { hasFailureReason, OutboxEntryPill, OutboxEntryStatus } from "../outbox/OutboxEntryStatus.js";

const IMAGE_WIDTH = 240;
const IMAGE_HEIGHT = 180;

function MessageStatus({ message: { outboxEntry, sentAt, readAt }, isOwn }) {
  const { t, formatTime } = useTranslation();
  if (outboxEntry) {
    const hasActions = outboxEntry.files.length > 0 || hasFailureReason(outboxEntry);
    return hasActions ? <OutboxEntryStatus entry={outboxEntry} /> : <OutboxEntryPill entry={outboxEntry} />;
  }
  return (
    <View style={styles.status}>
      <AppText variant="caption">{formatTime(sentAt)}</AppText>
      {isOwn && (
        <>
          <Icon name={readAt ? "checkmark-done" : "checkmark"} tone={readAt ? "primary" : "neutral"} size={14} />
          <AppText variant="caption">{t(readAt ? "chat.read" : "chat.sent")}</AppText>
        </>
      )}
    </View>
  );
}

/** A `message` that the server does not have yet carries its `outboxEntry`. */
export function MessageBubble({ message }) {
  const { t } = useTranslation();
  const isOwn = message.senderId === useUser().id;
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.receivedBubble]}>
        {message.imageUrl && (
          <ZoomableImage url={message.imageUrl} label={t("chat.photo")} contentFit="cover" style={styles.image} />
        )}
        {Boolean(message.text) && (
          <AppText selectable tone={isOwn ? "inverse" : undefined} style={styles.text}>
            {message.text}
          </AppText>
        )}
      </View>
      <MessageStatus message={message} isOwn={isOwn} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: "85%", alignSelf: "flex-start", alignItems: "flex-start", gap: spacing.xs },
  ownMessage: { alignSelf: "flex-end", alignItems: "flex-end" },
  bubble: { maxWidth: "100%", padding: spacing.xs, borderRadius: radii.tile },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: tones.messages.color },
  receivedBubble: {
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  image: { minWidth: IMAGE_WIDTH, height: IMAGE_HEIGHT },
  text: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  status: { ...layout.row, gap: spacing.xs },
});
