import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";
import { useThreadMessages } from "../../hooks/messaging/useThreadMessages.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../theme/index.js";
import { EmptyState, Pill, QueryBoundary } from "../base/index.js";
import { RefreshFailureBanner } from "../base/QueryContent.js";
import { MessageBubble } from "./MessageBubble.js";

/** An inverted list: index 0 is the newest message, at the bottom, and scrolling up loads older pages. */
export function MessageList({ threadId, listRef }) {
  const { t, formatDay } = useTranslation();
  const { query, messages, loadOlderMessages } = useThreadMessages(threadId);

  function renderMessage({ item: message, index }) {
    const day = formatDay(message.sentAt);
    const startsDay = index === messages.length - 1 || day !== formatDay(messages[index + 1].sentAt);
    return (
      <View>
        {startsDay && <Pill label={day} style={styles.day} />}
        <MessageBubble message={message} />
      </View>
    );
  }

  if (messages.length === 0) {
    return (
      <View style={styles.placeholder}>
        <QueryBoundary query={query}>
          {() => (
            <EmptyState
              icon="chatbubble-outline"
              tone="messages"
              title={t("chat.noMessages")}
              message={t("chat.firstMessageHint")}
            />
          )}
        </QueryBoundary>
      </View>
    );
  }
  return (
    <>
      <RefreshFailureBanner query={query} />
      <FlatList
        ref={listRef}
        aria-label={t("chat.messages")}
        inverted
        data={messages}
        renderItem={renderMessage}
        onEndReached={loadOlderMessages}
        ListFooterComponent={query.isFetchingNextPage ? <ActivityIndicator color={colors.primary} /> : null}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.content, gap: spacing.sm },
  placeholder: { flex: 1, overflow: "hidden" },
  day: { alignSelf: "center", marginVertical: spacing.sm },
});
