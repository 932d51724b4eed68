import { INVITATION_TIMEOUT_MS } from "@frontbench/shared/hands.js";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { Portal } from "@gorhom/portal";
import { useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAdapters } from "../../hooks/useApp.js";
import { useHardwareBack } from "../../hooks/useHardwareBack.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../theme/index.js";
import { AppText, Button, Card, DetailRow, IconSquare, ProgressBar } from "../base/index.js";

const VIBRATION_INTERVAL_MS = 2 * SECOND_MS;

function RemainingTime({ store }) {
  const { t, formatDuration } = useTranslation();
  const currentTime = useServerTime(SECOND_MS);
  const expiresAt = useStore(store, ({ hand }) => hand?.invitationExpiresAt);
  const remainingMs = expiresAt ? Math.max(0, Date.parse(expiresAt) - currentTime) : 0;
  return (
    <View style={styles.remainingTime}>
      <DetailRow label={t("hand.timeLeft")} value={formatDuration(remainingMs)} />
      <ProgressBar
        label={t("hand.timeLeft")}
        tone="success"
        fraction={Math.min(1, remainingMs / INVITATION_TIMEOUT_MS)}
      />
    </View>
  );
}

/**
 * Covers every screen and vibrates until the student responds. It is centred, away from a thumb on Lower hand.
 * It is not a Modal, which iOS may never show while another one closes.
 */
export function InvitationPrompt({ store, acceptMutation, declineMutation }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  useHardwareBack(() => declineMutation.mutate());

  useEffect(() => {
    const triggerVibration = () => haptics.notificationAsync("warning");
    Keyboard.dismiss();
    triggerVibration();
    const timer = setInterval(triggerVibration, VIBRATION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [haptics]);

  return (
    <Portal>
      <ScrollView aria-modal bounces={false} style={StyleSheet.absoluteFill} contentContainerStyle={styles.backdrop}>
        <Card role="alert" style={styles.card}>
          <View style={styles.heading}>
            <IconSquare name="mic" tone="success" isSolid />
            <AppText variant="heading" role="heading" style={layout.fill}>
              {t("hand.invitationTitle")}
            </AppText>
          </View>
          <AppText variant="secondary">{t("hand.invitationMessage")}</AppText>
          <RemainingTime store={store} />
          <Button
            label={t("hand.speak")}
            icon="mic"
            tone="success"
            isLoading={acceptMutation.isPending}
            onPress={acceptMutation.mutate}
          />
          <Button
            label={t("hand.notNow")}
            variant="outlined"
            tone="neutral"
            isLoading={declineMutation.isPending}
            onPress={declineMutation.mutate}
          />
        </Card>
      </ScrollView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  heading: { ...layout.row, gap: spacing.md },
  remainingTime: { gap: spacing.xs },
  card: { width: "100%", maxWidth: 400 },
});
