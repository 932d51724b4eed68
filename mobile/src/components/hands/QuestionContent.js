import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing, tones, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Icon, ZoomableImage } from "../base/index.js";

export function PhotoThumbnail({ style, ...props }) {
  return <ZoomableImage contentFit="cover" showsZoomHint={false} style={[styles.thumbnail, style]} {...props} />;
}

/** The text and photo of a hand. `photoLabel` is read by screen readers. */
export function QuestionContent({ questionText, imageUrl, photoLabel, hasLargePhoto = false }) {
  const { t } = useTranslation();
  return (
    <View style={hasLargePhoto ? layout.stack : styles.question}>
      <AppText selectable variant={questionText ? "body" : "secondary"} style={!hasLargePhoto && layout.fill}>
        {questionText || t(imageUrl ? "questions.photoOnly" : "questions.nothingTyped")}
      </AppText>
      {imageUrl && hasLargePhoto && <ZoomableImage url={imageUrl} label={photoLabel} style={styles.largePhoto} />}
      {imageUrl && !hasLargePhoto && <PhotoThumbnail url={imageUrl} label={photoLabel} style={styles.questionPhoto} />}
    </View>
  );
}

export function ReplyContent({ reply }) {
  const { t, formatDateTime } = useTranslation();
  const { text, imageUrl, teacherName, repliedAt } = reply;
  return (
    <View style={styles.reply}>
      <View style={layout.row}>
        <Icon name="arrow-undo" tone="success" size={16} />
        <AppText variant="captionStrong" tone="success" style={layout.fill}>
          {`${teacherName} · ${formatDateTime(repliedAt)}`}
        </AppText>
      </View>
      {Boolean(text || !imageUrl) && <AppText selectable>{text ?? t("questions.answeredAloud")}</AppText>}
      {imageUrl && (
        <ZoomableImage url={imageUrl} label={t("questions.photoOf", { name: teacherName })} style={styles.largePhoto} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, borderWidth: 1, borderColor: colors.controlBorder },
  question: { ...layout.row, gap: spacing.md },
  questionPhoto: { width: 72, height: 72 },
  reply: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.control, backgroundColor: tones.success.tint },
  largePhoto: { height: 160 },
});
