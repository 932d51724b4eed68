import { ActivityIndicator, StyleSheet } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { IconButton } from "../base/index.js";

/** `sharing` is the result of useSpreadsheetSharing. */
export function ExportButton({ sharing }) {
  const { t } = useTranslation();
  return sharing.isPending ? (
    <ActivityIndicator aria-label={t("analysis.exporting")} color={colors.primary} style={styles.indicator} />
  ) : (
    <IconButton icon="download-outline" label={t("analysis.export")} onPress={sharing.mutate} />
  );
}

const styles = StyleSheet.create({
  indicator: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
});
