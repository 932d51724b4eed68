import { useIsFocused } from "expo-router";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useAccount } from "../../hooks/useAccount.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useUrlResolver } from "../../hooks/video/media.api.js";
import { changePlaybackRate, startResumablePlayback } from "../../services/video/resumablePlayback.js";
import { colors, layout } from "../../theme/index.js";
import { ChipBar } from "../base/index.js";
import { VideoNotice } from "./VideoNotice.js";

const SPEED_OPTIONS = [0.75, 1, 1.25, 1.5, 2].map((value) => ({ value, label: `${value}×` }));

/** The system's own controls can change the speed too. */
function SpeedChips({ player }) {
  const [speed, setSpeed] = useState(1);
  useEffect(() => {
    const subscription = player.addListener("playbackRateChange", ({ playbackRate }) => setSpeed(playbackRate));
    return () => subscription.remove();
  }, [player]);
  return <ChipBar options={SPEED_OPTIONS} value={speed} onChange={(rate) => changePlaybackRate(player, rate)} />;
}

/**
 * Fills its parent with the video at the signed `url`, or with its download at `localUri`, resumed where this account
 * left the one named by `positionKey`. `ref` receives {seekTo(positionSeconds)}. `children` go under the video, or beside
 * it in a landscape window.
 */
export function VideoPlayer({ url, localUri, positionKey, onRetry, ref, children }) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const { useVideoPlayer, VideoView } = useAdapters();
  const { storage } = useAccount();
  const resolveUrl = useUrlResolver();
  const isOffline = !useIsOnline() && !localUri;
  const player = useVideoPlayer(null);
  const playbackRef = useRef(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  // A newly signed or compacted `url` has the same content, so it does not interrupt a video that plays.
  const [playedUrl, setPlayedUrl] = useState(url);
  if (hasFailed && playedUrl !== url) {
    setPlayedUrl(url);
  }

  const uri = localUri ?? resolveUrl(playedUrl);
  useEffect(() => {
    const playback = startResumablePlayback(player, uri, { storage, positionKey, onError: () => setHasFailed(true) });
    playbackRef.current = playback;
    return () => {
      playback.stopPlayback();
      setHasFailed(false);
    };
  }, [player, uri, storage, positionKey, retryCount]);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      playbackRef.current.pausePlayback();
    }
  }, [isFocused, uri]);

  useImperativeHandle(ref, () => ({ seekTo: (positionSeconds) => playbackRef.current.seekTo(positionSeconds) }), []);

  function retryPlayback() {
    onRetry?.();
    setRetryCount(retryCount + 1);
  }

  const isLandscape = window.width > window.height;
  return (
    <View style={[layout.fill, isLandscape && styles.columns]}>
      <View style={styles.frame}>
        <VideoView player={player} nativeControls contentFit="contain" style={layout.fill} />
        {hasFailed && (
          <VideoNotice
            icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
            title={t(isOffline ? "common.offline" : "video.playbackFailed")}
            actionLabel={t("common.retry")}
            onAction={retryPlayback}
          />
        )}
      </View>
      <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
        <SpeedChips player={player} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.mediaBackground },
  columns: { flexDirection: "row" },
  sidePanel: { width: "40%" },
  bottomPanel: { maxHeight: "48%" },
});
