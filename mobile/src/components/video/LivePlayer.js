import { useEffect, useState } from "react";
import { useAccount } from "../../hooks/useAccount.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useAppStateChange } from "../../hooks/useAppStateChange.js";
import { startLivePlayback } from "../../services/video/livePlayback.js";
import { layout } from "../../theme/index.js";
import { StreamNotice } from "./StreamNotice.js";
import { VideoStage } from "./VideoStage.js";

/** Plays the class over HLS. After an interruption it loads the playlist again, which returns to the live edge. */
export function LivePlayer({ media, allowsFullScreen }) {
  const { useVideoPlayer, VideoView } = useAdapters();
  const { httpClient } = useAccount();
  const player = useVideoPlayer(null);
  const [isPlayable, setIsPlayable] = useState(false);
  const [isForeground, setIsForeground] = useState(true);
  useAppStateChange(setIsForeground);

  const uri = media.streamStatus === "live" && isForeground ? httpClient.resolveUrl(media.hlsUrl) : null;
  useEffect(() => {
    if (uri) {
      return startLivePlayback(player, uri, { onPlayableChange: setIsPlayable });
    }
  }, [player, uri]);

  const hasStream = ["live", "reconnecting"].includes(media.streamStatus);
  return (
    <VideoStage orientation={media.orientation} allowsFullScreen={allowsFullScreen && hasStream}>
      {/* Android cannot rotate the default SurfaceView. */}
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        surfaceType="textureView"
        style={layout.fill}
      />
      <StreamNotice media={media} isPlayable={isPlayable} />
    </VideoStage>
  );
}
