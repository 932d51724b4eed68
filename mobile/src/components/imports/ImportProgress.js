import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { spacing } from "../../theme/index.js";
import { AppText, ProgressBar } from "../base/index.js";

// The rest of the bar stands for the server's work, whose length is not known.
const UPLOAD_SHARE = 0.8;

/** `progress` is the fraction of the file that has been sent, or null when no request is pending. */
export function ImportProgress({ progress }) {
  const { t } = useTranslation();
  if (progress === null) {
    return null;
  }
  const label = progress < 1 ? t("imports.sending", { percent: Math.floor(progress * 100) }) : t("imports.reading");
  return (
    <View style={styles.container}>
      <AppText variant="secondary">{label}</AppText>
      <ProgressBar fraction={progress * UPLOAD_SHARE} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
