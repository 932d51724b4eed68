import { useUser } from "../../hooks/useAccount.js";
import { SEND_MESSAGE, useThreads } from "../../hooks/messaging/chat.api.js";
import { useOutboxEntries } from "../../hooks/outbox/useOutbox.js";
import { useSelectedStudent } from "../../hooks/useSelectedStudent.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Card, EmptyState, PagedList, Screen, StudentScope } from "../base/index.js";
import { OutboxEntryStatus } from "../outbox/OutboxEntryStatus.js";
import { NewChatButton } from "./NewChatButton.js";
import { ThreadRow } from "./ThreadRow.js";

/** The tab's badge counts every child's threads, so the list points to the ones that it does not show. */
function OtherChildBanner({ thread }) {
  const { t } = useTranslation();
  const { selectChild } = useSelectedStudent();
  return (
    <Banner
      icon="chatbubble-ellipses-outline"
      text={t("chat.unreadForOtherChild", { name: thread.studentName })}
      actionLabel={t("chat.show")}
      onAction={() => selectChild(thread.studentId)}
    />
  );
}

/** A rejected message is shown above the list, because its thread may no longer be accessible. */
function RejectedMessageCard({ entry }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText numberOfLines={3}>{entry.payload.text || t("chat.photo")}</AppText>
      <OutboxEntryStatus entry={entry} />
    </Card>
  );
}

/** A parent passes the selected child's `studentId`. One list holds all children, so each of them reads offline. */
function ThreadList({ studentId }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const query = useThreads();
  const entries = useOutboxEntries(SEND_MESSAGE);
  const isShown = (thread) => studentId === undefined || thread.studentId === studentId;
  const hiddenUnreadThread = query.items.find((thread) => thread.unreadCount > 0 && !isShown(thread));
  const rejectedEntries = entries.filter((entry) => entry.isRejected);

  const header = (hiddenUnreadThread || rejectedEntries.length > 0) && (
    <>
      {hiddenUnreadThread && <OtherChildBanner thread={hiddenUnreadThread} />}
      {rejectedEntries.map((entry) => (
        <RejectedMessageCard key={entry.id} entry={entry} />
      ))}
    </>
  );
  return (
    <PagedList
      query={query}
      items={query.items.filter(isShown)}
      header={header}
      renderItem={(thread) => (
        <ThreadRow thread={thread} unsentEntry={entries.findLast((entry) => entry.payload.threadId === thread.id)} />
      )}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          tone="messages"
          title={t("chat.emptyTitle")}
          message={t(`chat.emptyMessage.${role}`)}
        />
      }
    />
  );
}

export function ChatListScreen() {
  const { t } = useTranslation();
  const { studentId } = useSelectedStudent();
  return (
    <Screen title={t("tabs.chat")} footer={studentId && <NewChatButton studentId={studentId} />}>
      <StudentScope>
        <ThreadList studentId={studentId} />
      </StudentScope>
    </Screen>
  );
}
