import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, radii, spacing, tones } from "../../theme/index.js";
import { AppText, Icon, IconButton, Touchable, ZoomableImage } from "../base/index.js";

function PdfTile({ label, onPress }) {
  const content = (
    <>
      <Icon name="document-text-outline" tone="coursework" size={30} />
      <AppText variant="captionStrong" tone="coursework" align="center" numberOfLines={2}>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.pdf}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.pdf}>{content}</View>
  );
}

/** Each of `files` is {uri, kind, name?}. The optional `onOpenPdf` and `onRemove` receive the file's index. */
export function AttachmentGrid({ files, onOpenPdf, onRemove }) {
  const { t } = useTranslation();
  const isSinglePhoto = files.length === 1 && files[0].kind === "image";

  function renderFile(file, index) {
    const label = file.name ?? t(`attachments.${file.kind}`, { number: index + 1 });
    return (
      <View key={index} style={isSinglePhoto ? styles.wideTile : styles.tile}>
        {file.kind === "pdf" ? (
          <PdfTile label={label} onPress={onOpenPdf && (() => onOpenPdf(index))} />
        ) : (
          <ZoomableImage url={file.uri} label={label} style={styles.photo} />
        )}
        {onRemove && (
          <IconButton
            icon="close"
            label={t("attachments.remove", { name: label })}
            tone="inverse"
            isTinted
            onPress={() => onRemove(index)}
            style={styles.removeButton}
          />
        )}
      </View>
    );
  }

  return <View style={layout.wrappingRow}>{files.map(renderFile)}</View>;
}

const styles = StyleSheet.create({
  tile: { width: "48%", height: 132 },
  wideTile: { width: "100%", height: 200 },
  photo: { height: "100%" },
  pdf: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: tones.coursework.tint,
  },
  removeButton: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
