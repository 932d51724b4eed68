import { useIsFocused } from "expo-router";
import { useEffect, useImperativeHandle, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../hooks/useAccount.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { playFromPosition, startResumablePlayback } from "../../services/video/resumablePlayback.js";
import { colors, layout } from "../../theme/index.js";
import { VideoNotice } from "./VideoNotice.js";

/**
 * Fills its parent with a stored video, resumed where this account left the one named by `positionKey`.
 * `ref` receives {seekTo(positionSeconds)}.
 */
export function VideoPlayer({ url, positionKey, ref }) {
  const { t } = useTranslation();
  const { useVideoPlayer, VideoView } = useAdapters();
  const { httpClient, queryClient, storage } = useAccount();
  const isOnline = useIsOnline();
  const player = useVideoPlayer(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  const uri = httpClient.resolveUrl(url);
  useEffect(() => {
    const stopPlayback = startResumablePlayback(player, uri, {
      storage,
      positionKey,
      onError: () => setHasFailed(true),
    });
    return () => {
      stopPlayback();
      setHasFailed(false);
    };
  }, [player, uri, storage, positionKey, retryCount]);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      player.pause();
    }
  }, [player, isFocused]);

  useImperativeHandle(ref, () => ({ seekTo: (positionSeconds) => playFromPosition(player, positionSeconds) }), [
    player,
  ]);

  function retryPlayback() {
    // The signed URL may have expired.
    queryClient.invalidateQueries();
    setRetryCount(retryCount + 1);
  }

  return (
    <View style={styles.frame}>
      <VideoView player={player} nativeControls contentFit="contain" style={layout.fill} />
      {hasFailed && (
        <VideoNotice
          icon={isOnline ? "alert-circle-outline" : "cloud-offline-outline"}
          title={t(isOnline ? "video.playbackFailed" : "common.offline")}
          actionLabel={t("common.retry")}
          onAction={retryPlayback}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.mediaBackground },
});
