import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { useListedItem } from "../../hooks/useListedItem.js";
import { useReadReceipt } from "../../hooks/messaging/useReadReceipt.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { AppText, Avatar, Card, Pill, QueryContent, Screen } from "../base/index.js";
import { APPEARANCE_BY_KIND } from "./announcementKinds.js";

/** `batchNames` is absent while the announcement comes from the cached list. */
function AnnouncementCard({ announcement: { kind, title, body, authorName, createdAt, batchNames } }) {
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
        </View>
      </View>
      <AppText selectable>{body}</AppText>
      {batchNames && <AppText variant="caption">{t("announcements.sentTo", { names: batchNames.join(", ") })}</AppText>}
    </Card>
  );
}

export function AnnouncementScreen() {
  const { t } = useTranslation();
  const { announcementId } = useLocalSearchParams();
  const query = useListedItem("/announcements", announcementId);
  useReadReceipt(`/announcements/${announcementId}/read`, { query, isUnread: query.data?.isRead === false });
  return (
    <Screen title={t("announcements.detailTitle")}>
      <QueryContent query={query}>{(announcement) => <AnnouncementCard announcement={announcement} />}</QueryContent>
    </Screen>
  );
}
