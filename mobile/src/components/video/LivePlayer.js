import { RENDITIONS } from "@frontbench/shared/video.js";
import { useEffect, useState } from "react";
import { useAdapters } from "../../hooks/useApp.js";
import { useAppStateChange } from "../../hooks/useAppStateChange.js";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { useUrlResolver } from "../../hooks/video/media.api.js";
import { useRendition } from "../../hooks/video/useVideoSettings.js";
import { startLivePlayback } from "../../services/video/livePlayback.js";
import { layout } from "../../theme/index.js";
import { RenditionButton } from "./RenditionButton.js";
import { StreamNotice } from "./StreamNotice.js";
import { VideoStage } from "./VideoStage.js";

/**
 * Plays the class over HLS. After an interruption it loads the playlist again, which returns to the live edge.
 * With `thumbnailHeight`, it is that high and has no buttons. `onPlayingChange` receives whether it plays.
 */
export function LivePlayer({ sessionId, media, allowsFullScreen = true, thumbnailHeight, onPlayingChange }) {
  const { useVideoPlayer, VideoView } = useAdapters();
  const resolveUrl = useUrlResolver();
  const player = useVideoPlayer(null);
  const { renditionName, chooseRendition, fallBackToDataSaver } = useRendition(sessionId);
  const onRepeatedStalls = useStableCallback(fallBackToDataSaver);
  const [playbackState, setPlaybackState] = useState("loading");
  const [resumeCount, setResumeCount] = useState(0);
  const [isForeground, setIsForeground] = useState(true);
  useAppStateChange(setIsForeground);

  const canPlay = media.streamStatus === "live" && isForeground && renditionName !== null;
  const uri = canPlay ? resolveUrl(renditionName === "dataSaver" ? media.dataSaverHlsUrl : media.hlsUrl) : null;
  useEffect(() => {
    if (uri) {
      const { segmentSeconds } = RENDITIONS[renditionName];
      return startLivePlayback(player, uri, { segmentSeconds, onStateChange: setPlaybackState, onRepeatedStalls });
    }
  }, [player, uri, renditionName, onRepeatedStalls, resumeCount]);

  const isPlaying = canPlay && playbackState === "playing";
  useEffect(() => {
    onPlayingChange?.(isPlaying);
    return () => onPlayingChange?.(false);
  }, [isPlaying, onPlayingChange]);

  const isThumbnail = thumbnailHeight !== undefined;
  const hasStream = ["live", "reconnecting"].includes(media.streamStatus);
  const offersRenditions = !isThumbnail && renditionName !== null && media.hlsUrl !== undefined;
  return (
    <VideoStage
      orientation={media.orientation}
      height={thumbnailHeight}
      allowsFullScreen={allowsFullScreen && hasStream && !isThumbnail}
      controls={offersRenditions && <RenditionButton renditionName={renditionName} onChoose={chooseRendition} />}
    >
      {/* Android cannot rotate the default SurfaceView. */}
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        surfaceType="textureView"
        style={layout.fill}
      />
      <StreamNotice
        media={media}
        playbackState={playbackState}
        isCompact={isThumbnail}
        onResume={() => setResumeCount(resumeCount + 1)}
      />
    </VideoStage>
  );
}
