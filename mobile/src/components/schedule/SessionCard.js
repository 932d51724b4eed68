import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useUser } from "../../hooks/useAccount.js";
import { useCanJoinSession } from "../../hooks/sessions/useCanJoinSession.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../theme/index.js";
import { AppText, Button, Card, Pill, Touchable } from "../base/index.js";

const PILL_PROPS_BY_STATUS = {
  live: { tone: "live" },
  cancelled: { tone: "warning" },
  notHeld: { tone: "neutral" },
  ended: { tone: "neutral" },
  recorded: { tone: "primary", icon: "play" },
};

export const wasSessionHeld = ({ status, startedAt }) => status === "ended" && startedAt !== null;

/** Splits "ended" into "notHeld", "recorded" and "ended". */
export function getDisplayStatus({ status, startedAt, recordingUrl }) {
  if (status !== "ended") {
    return status;
  }
  if (recordingUrl) {
    return "recorded";
  }
  return startedAt ? "ended" : "notHeld";
}

/** One session with its main action. `showsDay` is for use outside a list that is grouped by day. */
export function SessionCard({ session, showsDay = false }) {
  const { t, formatTime, formatDateTime } = useTranslation();
  const { role } = useUser();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const canJoin = useCanJoinSession(session);
  const status = getDisplayStatus(session);
  const sessionPath = `/sessions/${session.id}`;
  const hasJoinButton = (role === "student" || role === "teacher") && (status === "scheduled" || status === "live");
  const hasSummary = role === "teacher" && wasSessionHeld(session);
  const subject = session.title.includes(session.subject) ? null : session.subject;

  function openSession() {
    if (canJoin && !isOnline) {
      showToast(t("common.offline"));
    } else {
      router.navigate(status === "recorded" ? `${sessionPath}/recording` : sessionPath);
    }
  }

  return (
    <Card style={styles.card}>
      <Touchable onPress={openSession} style={styles.details}>
        <View style={layout.wrappingRow}>
          <AppText variant="captionStrong" tone={status === "scheduled" ? "classes" : "neutral"}>
            {showsDay ? formatDateTime(session.startAt) : formatTime(session.startAt)}
          </AppText>
          {status !== "scheduled" && <Pill label={t(`schedule.status.${status}`)} {...PILL_PROPS_BY_STATUS[status]} />}
        </View>
        <AppText variant="bodyStrong" numberOfLines={2} style={status === "cancelled" && styles.cancelledTitle}>
          {session.title}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {[session.batchName, t("common.minutes", { count: session.durationMin }), subject]
            .filter(Boolean)
            .join(" · ")}
        </AppText>
      </Touchable>
      {hasJoinButton && (
        <Button
          label={t("schedule.join")}
          tone={canJoin ? "primary" : "neutral"}
          variant={canJoin ? "solid" : "tinted"}
          disabled={!canJoin}
          onPress={openSession}
        />
      )}
      {(hasSummary || status === "recorded") && (
        <Button
          label={t(hasSummary ? "classSummary.title" : "schedule.details")}
          variant="tinted"
          isCompact
          onPress={() => router.navigate(sessionPath)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, paddingRight: spacing.md },
  details: { flex: 1, gap: 2, padding: spacing.md },
  cancelledTitle: { color: colors.textSecondary, textDecorationLine: "line-through" },
});
