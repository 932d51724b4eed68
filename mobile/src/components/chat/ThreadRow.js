import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useUser } from "../../hooks/useAccount.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Avatar, Card, CountBadge } from "../base/index.js";
import { OutboxEntryPill } from "../outbox/OutboxEntryStatus.js";
import { getOtherParticipant } from "./participants.js";

function getPreviewText(t, user, message) {
  if (!message) {
    return t("chat.noMessages");
  }
  const text = message.text || t("chat.photo");
  return message.senderId === user.id ? t("chat.ownPreview", { text }) : text;
}

/** `unsentEntry` is the thread's newest outbox entry, if it has one. */
export function ThreadRow({ thread, unsentEntry }) {
  const { t, formatDay } = useTranslation();
  const user = useUser();
  const participant = getOtherParticipant(t, thread, user);
  const lastMessage = unsentEntry ? { senderId: user.id, text: unsentEntry.payload.text } : thread.lastMessage;
  return (
    <Card style={styles.row} onPress={() => router.push(`/chat-threads/${thread.id}`)}>
      <Avatar name={participant.name} photoUrl={participant.photoUrl} tone="messages" size={44} />
      <View style={layout.fill}>
        <View style={layout.row}>
          <AppText variant="bodyStrong" numberOfLines={1} style={layout.fill}>
            {participant.fullName}
          </AppText>
          <AppText variant="caption">{formatDay(unsentEntry?.createdAt ?? thread.lastMessageAt)}</AppText>
        </View>
        <AppText variant="caption" numberOfLines={1}>
          {participant.caption}
        </AppText>
        <View style={layout.row}>
          <AppText variant="secondary" numberOfLines={1} style={layout.fill}>
            {getPreviewText(t, user, lastMessage)}
          </AppText>
          {thread.unreadCount > 0 && (
            <View aria-label={t("chat.unreadCount", { count: thread.unreadCount })}>
              <CountBadge count={thread.unreadCount} />
            </View>
          )}
        </View>
        {unsentEntry && (
          <View style={layout.row}>
            <OutboxEntryPill entry={unsentEntry} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: spacing.md },
});
