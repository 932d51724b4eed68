import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useAdapters } from "../../hooks/useApp.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing } from "../../theme/index.js";
import { AppText, Card, ListRow, RemoteImage } from "../base/index.js";
import { OutboxEntryStatus } from "../outbox/OutboxEntryStatus.js";
import { DoubtStatusPill } from "./DoubtStatusPill.js";

/** Other props go to ListRow. The row has no photo, so that opening a list on mobile data downloads none. */
export function DoubtRow({ doubt, ...rowProps }) {
  const { formatDateTime } = useTranslation();
  return (
    <ListRow onPress={() => router.push(`/doubts/${doubt.id}`)} {...rowProps}>
      <DoubtStatusPill doubt={doubt} />
      <AppText variant="caption">{formatDateTime(doubt.createdAt)}</AppText>
    </ListRow>
  );
}

export function QueuedDoubtRow({ entry }) {
  const { files } = useAdapters();
  const { subject, text } = entry.payload;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <RemoteImage url={files.getStoredFileUri(entry.files[0].fileName)} style={styles.photo} />
        <View style={layout.fill}>
          <AppText variant="bodyStrong">{subject}</AppText>
          {Boolean(text) && (
            <AppText variant="secondary" numberOfLines={2}>
              {text}
            </AppText>
          )}
        </View>
      </View>
      <OutboxEntryStatus entry={entry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.xs },
  summary: { ...layout.row, gap: spacing.md },
  photo: { width: 40, height: 40, borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
});
