import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAdapters } from "../../hooks/useApp.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing, tones } from "../../theme/index.js";
import { AppText, Banner, Button, Card, IconSquare, ScrollContent } from "../base/index.js";

const APPEARANCES_BY_STATUS = {
  idle: { icon: "hand-left-outline", tone: "neutral" },
  connecting: { icon: "cloud-offline-outline", tone: "warning" },
  reconnecting: { icon: "cloud-offline-outline", tone: "warning" },
  paused: { icon: "pause", tone: "warning" },
  waiting: { icon: "hand-left", tone: "primary" },
  muted: { icon: "mic-off", tone: "primary" },
  microphoneOff: { icon: "mic-off", tone: "warning" },
  microphoneOpening: { icon: "mic-outline", tone: "primary" },
  microphoneOn: { icon: "mic", tone: "success" },
  answered: { icon: "checkmark", tone: "success" },
  dismissed: { icon: "hand-left-outline", tone: "warning" },
  expired: { icon: "hand-left-outline", tone: "warning" },
};
const STATUSES_BY_DISMISSAL_REASON = { teacher: "dismissed", left: "expired" };

function getRaisedStatus({ hand, isJoined, isMicrophoneRequested }, microphoneState) {
  if (isMicrophoneRequested) {
    return microphoneState === "on" ? "microphoneOn" : "microphoneOpening";
  }
  if (!isJoined) {
    return "reconnecting";
  }
  // The student accepted on another device, or before the app restarted.
  if (hand.speakerState === "speaking") {
    return "microphoneOff";
  }
  return hand.spokeAt ? "muted" : "waiting";
}

/** Returns a key of APPEARANCES_BY_STATUS for the `state` of a live class store. */
function getStatus(state, microphoneState) {
  const { hand, isJoined, areHandsPaused } = state;
  if (hand?.state === "raised") {
    return getRaisedStatus(state, microphoneState);
  }
  if (!isJoined) {
    return "connecting";
  }
  if (hand?.state === "answered") {
    return "answered";
  }
  return STATUSES_BY_DISMISSAL_REASON[hand?.dismissalReason] ?? (areHandsPaused ? "paused" : "idle");
}

// Hermes has no Intl.PluralRules. Only the English text uses this.
function formatEnglishOrdinal(position) {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  const suffix = isTeen ? "th" : ({ 1: "st", 2: "nd", 3: "rd" }[position % 10] ?? "th");
  return `${position}${suffix}`;
}

export function HandStatus({ store, microphoneState, acceptMutation }) {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  const status = useStore(store, (state) => getStatus(state, microphoneState));
  const position = useStore(store, ({ hand }) => hand?.queuePosition);
  const { icon, tone } = APPEARANCES_BY_STATUS[status];

  return (
    <ScrollContent>
      {status === "waiting" && microphoneState === "denied" && (
        <Banner
          tone="warning"
          text={t("hand.microphoneDenied")}
          actionLabel={t("common.settings")}
          onAction={openSettings}
        />
      )}
      {status === "waiting" && microphoneState === "failed" && (
        <Banner tone="warning" text={t("hand.microphoneFailed")} />
      )}
      <Card aria-live="polite" style={tone !== "neutral" && { backgroundColor: tones[tone].tint }}>
        <View style={styles.row}>
          <IconSquare name={icon} tone={tone} isSolid={tone !== "neutral"} />
          <View style={layout.fill}>
            <AppText variant={status === "waiting" || status === "microphoneOn" ? "title" : "heading"}>
              {t(`hand.${status}.title`, { position, ordinal: formatEnglishOrdinal(position) })}
            </AppText>
            <AppText variant="secondary">{t(`hand.${status}.message`)}</AppText>
          </View>
        </View>
        {status === "microphoneOff" && (
          <Button
            label={t("hand.speak")}
            icon="mic"
            isLoading={acceptMutation.isPending}
            onPress={acceptMutation.mutate}
          />
        )}
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.md },
});
