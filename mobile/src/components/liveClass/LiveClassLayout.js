import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../theme/index.js";
import { EmptyState, Pill, Screen, ScrollContent } from "../base/index.js";

/** The frame of a live class. `children` go under the video, or beside it in a landscape window. */
export function LiveClassLayout({ store, session, video, headerButtons, children }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isOnline = useIsOnline();
  const isJoined = useStore(store, (state) => state.isJoined);
  const participantCount = useStore(store, (state) => state.participantCount);
  const hasColumns = width > height && Boolean(video);
  const connectionText = t(isOnline ? "liveClass.connecting" : "common.offline");
  const presenceText = isJoined ? t("liveClass.participantCount", { count: participantCount }) : connectionText;
  const livePill = session.status === "live" && (
    <Pill tone="live" label={t("schedule.status.live")} style={styles.pill} />
  );

  return (
    <Screen
      title={session.title}
      subtitle={session.status === "ended" ? session.batchName : presenceText}
      hasOfflineBanner={false}
      headerRight={headerButtons ?? livePill}
    >
      <View style={[layout.fill, hasColumns && styles.columns]}>
        <View style={hasColumns && styles.videoColumn}>
          <ScrollView scrollEnabled={hasColumns} keyboardShouldPersistTaps="handled">
            {video}
          </ScrollView>
        </View>
        <View style={[layout.fill, hasColumns && styles.sideColumn]}>{children}</View>
      </View>
    </Screen>
  );
}

export function WaitingRoom({ store, session, title }) {
  const { t, formatTime } = useTranslation();
  return (
    <LiveClassLayout store={store} session={session}>
      <ScrollContent>
        <EmptyState
          icon="hourglass-outline"
          title={title}
          message={t("liveClass.waitingMessage", { time: formatTime(session.startAt) })}
        />
      </ScrollContent>
    </LiveClassLayout>
  );
}

const styles = StyleSheet.create({
  pill: { marginRight: spacing.sm },
  columns: { flexDirection: "row" },
  sideColumn: { minWidth: 350 },
  videoColumn: { flex: 1.5, borderRightWidth: 1, borderColor: colors.border },
});
