import { router } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useAnnouncements } from "../../hooks/messaging/announcements.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Button, EmptyState, ListRow, PagedList, Pill, Screen, StudentScope } from "../base/index.js";
import { APPEARANCE_BY_KIND } from "./announcementKinds.js";

function AnnouncementRow({ announcement: { id, kind, title, body, createdAt, isRead } }) {
  const { t, formatDay } = useTranslation();
  return (
    <ListRow
      {...APPEARANCE_BY_KIND[kind]}
      title={title}
      subtitle={body.replace(/\s+/g, " ")}
      onPress={() => router.push(`/announcements/${id}`)}
    >
      {!isRead && <Pill tone="primary" label={t("notifications.unread")} />}
      <AppText variant="caption">{`${t(`announcements.kinds.${kind}`)} · ${formatDay(createdAt)}`}</AppText>
    </ListRow>
  );
}

function AnnouncementList({ canPost }) {
  const { t } = useTranslation();
  const query = useAnnouncements();
  return (
    <PagedList
      query={query}
      renderItem={(announcement) => <AnnouncementRow announcement={announcement} />}
      empty={
        <EmptyState
          icon="megaphone-outline"
          tone="messages"
          title={t("announcements.emptyTitle")}
          message={t(canPost ? "announcements.emptyStaffMessage" : "announcements.emptyMessage")}
        />
      }
    />
  );
}

export function AnnouncementListScreen() {
  const { t } = useTranslation();
  const canPost = ["teacher", "admin"].includes(useUser().role);
  return (
    <Screen
      title={t("announcements.title")}
      footer={
        canPost && (
          <Button label={t("announcements.new")} icon="add" onPress={() => router.push("/announcements/new")} />
        )
      }
    >
      <StudentScope>
        <AnnouncementList canPost={canPost} />
      </StudentScope>
    </Screen>
  );
}
