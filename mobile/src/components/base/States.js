import { StyleSheet, View } from "react-native";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing, tones } from "../../theme/index.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { Card } from "./Card.js";
import { Icon } from "./Icon.js";

/** `message` says what comes next. */
export function EmptyState({ icon, tone = "primary", title, message, actionLabel, onAction }) {
  return (
    <View style={styles.state}>
      <View style={[styles.iconCircle, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} tone={tone} size={30} />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant="secondary" align="center">
          {message}
        </AppText>
      )}
      {onAction && <Button label={actionLabel} variant="tinted" onPress={onAction} style={styles.action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  if (error.code === "NOT_FOUND") {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={getErrorText(error)}
        message={t("common.notFoundMessage")}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t("common.loadFailed")}
      message={getErrorText(error)}
      actionLabel={t("common.retry")}
      onAction={onRetry}
    />
  );
}

export function OfflineState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t("common.offline")}
      message={t("common.loadsWhenOnline")}
    />
  );
}

export function NoBatchesState() {
  const { t } = useTranslation();
  return <EmptyState icon="school-outline" title={t("common.noBatchesTitle")} message={t("common.noBatchesMessage")} />;
}

export function Skeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} aria-busy style={layout.content}>
      {["60%", "45%", "70%"].map((width) => (
        <Card key={width}>
          <View style={[styles.skeletonLine, { width }]} />
          <View style={styles.skeletonLine} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: "center", gap: spacing.sm, padding: spacing.xl },
  iconCircle: { padding: spacing.lg, borderRadius: radii.pill },
  action: { marginTop: spacing.sm },
  skeletonLine: { height: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
});
