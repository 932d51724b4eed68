import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { ANNOUNCEMENT_RECEIPT, DELETE_ANNOUNCEMENT, useAnnouncement } from "../../hooks/messaging/announcements.api.js";
import { useReadReceipt } from "../../hooks/messaging/useReadReceipt.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasReadableData } from "../../services/queryCache.js";
import { layout } from "../../theme/index.js";
import { AppText, Avatar, Card, ItemActions, Pill, QueryContent, Screen } from "../base/index.js";
import { APPEARANCE_BY_KIND } from "./announcementKinds.js";

/** `batchNames` is absent while the announcement comes from the cached list. */
function AnnouncementCard({ announcement: { kind, title, body, authorName, createdAt, editedAt, batchNames } }) {
  const { t, formatDateTime } = useTranslation();
  return (
    <Card>
      <View style={layout.row}>
        <Pill {...APPEARANCE_BY_KIND[kind]} label={t(`announcements.kinds.${kind}`)} />
      </View>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <View style={layout.row}>
        <Avatar name={authorName} tone="messages" />
        <View style={layout.fill}>
          <AppText variant="bodyStrong">{authorName}</AppText>
          <AppText variant="caption">{formatDateTime(createdAt)}</AppText>
          {editedAt && (
            <AppText variant="caption">{t("announcements.editedAt", { time: formatDateTime(editedAt) })}</AppText>
          )}
        </View>
      </View>
      <AppText selectable>{body}</AppText>
      {batchNames && <AppText variant="caption">{t("announcements.sentTo", { names: batchNames.join(", ") })}</AppText>}
    </Card>
  );
}

function AnnouncementActions({ announcement: { id, title } }) {
  const { t } = useTranslation();
  return (
    <ItemActions
      id={id}
      editLabel={t("announcements.edit")}
      editPath={`/announcements/${id}/edit`}
      deleteMutation={DELETE_ANNOUNCEMENT}
      confirmation={{
        title: t("announcements.withdrawTitle"),
        message: t("announcements.withdrawMessage", { title }),
        confirmLabel: t("announcements.withdraw"),
      }}
    />
  );
}

export function AnnouncementScreen() {
  const { t } = useTranslation();
  const { announcementId: id } = useLocalSearchParams();
  const query = useAnnouncement(id);
  const announcement = hasReadableData(query) ? query.data : null;
  useReadReceipt(ANNOUNCEMENT_RECEIPT, { id, version: announcement?.version }, announcement?.isRead === false);
  return (
    <Screen
      title={t("announcements.detailTitle")}
      headerRight={announcement?.canEdit && <AnnouncementActions announcement={announcement} />}
    >
      <QueryContent query={query}>{() => <AnnouncementCard announcement={announcement} />}</QueryContent>
    </Screen>
  );
}
