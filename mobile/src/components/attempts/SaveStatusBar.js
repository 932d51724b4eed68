import { StyleSheet, View } from "react-native";
import { useLocalAttempt } from "../../hooks/attempts/useAttempts.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { countAnswers } from "../../services/attempts/localAttempt.js";
import { colors, layout, spacing, tones } from "../../theme/index.js";
import { AppText, Icon } from "../base/index.js";

const SAVE_STATUS_STYLES = {
  empty: { icon: "cloud-outline", tone: "neutral" },
  saving: { icon: "cloud-upload-outline", tone: "neutral" },
  saved: { icon: "cloud-done-outline", tone: "success" },
  offline: { icon: "cloud-offline-outline", tone: "warning" },
  waiting: { icon: "cloud-offline-outline", tone: "warning" },
};

function getSaveStatus({ answeredCount, unsavedCount }, { isOnline, errorCode }) {
  if (unsavedCount > 0) {
    return isOnline && !errorCode ? "saving" : "waiting";
  }
  if (!isOnline) {
    return "offline";
  }
  return answeredCount > 0 ? "saved" : "empty";
}

/** Says whether the server has acknowledged every answer. `children` sits at the end of the bar. */
export function SaveStatusBar({ attemptId, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const counts = useLocalAttempt(attemptId, countAnswers);
  const errorCode = useLocalAttempt(attemptId, (attempt) => attempt.errorCode);
  const saveStatus = getSaveStatus(counts, { isOnline, errorCode });
  const { icon, tone } = SAVE_STATUS_STYLES[saveStatus];

  return (
    <View style={[styles.bar, tone === "warning" && styles.warningBar]}>
      <Icon name={icon} tone={tone} />
      <AppText variant="secondary" tone={tone} style={layout.fill}>
        {t(`attempt.saveStatus.${saveStatus}`, { count: counts.unsavedCount })}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...layout.row,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  warningBar: { backgroundColor: tones.warning.tint },
});
