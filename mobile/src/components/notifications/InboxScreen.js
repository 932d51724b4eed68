import { toTimestamp } from "@frontbench/shared/time.js";
import { MARK_ALL_NOTIFICATIONS_READ, useInbox } from "../../hooks/messaging/notifications.api.js";
import { useOpenNotification } from "../../hooks/messaging/useOpenNotification.js";
import { useApp } from "../../hooks/useApp.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Button, EmptyState, ListRow, PagedList, Pill, Screen } from "../base/index.js";

const APPEARANCE_BY_GROUP = {
  classes: { icon: "videocam-outline", tone: "classes" },
  tests: { icon: "document-text-outline", tone: "tests" },
  coursework: { icon: "book-outline", tone: "coursework" },
  doubts: { icon: "help-circle-outline", tone: "doubts" },
  chat: { icon: "chatbubbles-outline", tone: "messages" },
  announcements: { icon: "megaphone-outline", tone: "messages" },
  fees: { icon: "wallet-outline", tone: "fees" },
};

function NotificationRow({ notification, onPress }) {
  const { t, formatTime } = useTranslation();
  const { group, title, body, studentName, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  return (
    <ListRow {...APPEARANCE_BY_GROUP[group]} title={title} subtitle={body} onPress={onPress}>
      {isUnread && <Pill tone="primary" label={t("notifications.unread")} />}
      <AppText variant="caption">{[studentName, formatTime(createdAt)].filter(Boolean).join(" · ")}</AppText>
    </ListRow>
  );
}

export function InboxScreen() {
  const { t, language, formatDay } = useTranslation();
  const { serverClock } = useApp();
  const query = useInbox(language);
  const openNotification = useOpenNotification();
  const readMutation = useServerMutation(MARK_ALL_NOTIFICATIONS_READ);

  const markAllButton = query.items.length > 0 && (
    <Button
      label={t("notifications.markAllRead")}
      variant="text"
      isCompact
      disabled={readMutation.isPending}
      onPress={() => readMutation.mutate(toTimestamp(serverClock.getTime()))}
    />
  );
  return (
    <Screen title={t("notifications.title")} headerRight={markAllButton}>
      <PagedList
        query={query}
        getSectionTitle={(notification) => formatDay(notification.createdAt)}
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
