import { useEffect } from "react";
import { useAdapters } from "../../hooks/useApp.js";
import { useMicrophone } from "../../hooks/video/useCaptureDevices.js";
import { useLoudspeaker } from "../../hooks/video/useLoudspeaker.js";
import { useMediaPublisher, useMediaReceiver } from "../../hooks/video/useMediaConnection.js";
import { useRendition } from "../../hooks/video/useVideoSettings.js";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { layout } from "../../theme/index.js";
import { StreamNotice } from "./StreamNotice.js";
import { VideoStage } from "./VideoStage.js";

const MAX_FAILURE_COUNT = 3;

function getMicrophoneState(microphone, publisher) {
  if (["denied", "failed"].includes(microphone.status)) {
    return microphone.status;
  }
  if (publisher.failureCount >= MAX_FAILURE_COUNT) {
    return "failed";
  }
  return publisher.isConnected ? "on" : "connecting";
}

function getPlaybackState(receiver) {
  if (!receiver.isConnected) {
    return "loading";
  }
  return receiver.remoteStream ? "playing" : "audioOnly";
}

/** An unmuted student's real-time call with the teacher. HLS is seconds late, too slow for a conversation. */
export function SpeakerCall({ sessionId, media, onMicrophoneStateChange }) {
  const { StreamView } = useAdapters();
  const microphone = useMicrophone();
  const isEnabled = microphone.status === "open";
  const publisher = useMediaPublisher(sessionId, { isEnabled, microphoneStream: microphone.stream });
  const hasVideo = useRendition(sessionId).renditionName === "standard";
  // MediaMTX disconnects the readers of a path when its publisher changes.
  const receiver = useMediaReceiver(sessionId, { isEnabled, hasVideo, restartKey: media.publisherId });
  useLoudspeaker(isEnabled);

  const microphoneState = getMicrophoneState(microphone, publisher);
  const reportMicrophoneState = useStableCallback(onMicrophoneStateChange);
  useEffect(() => {
    reportMicrophoneState(microphoneState);
  }, [reportMicrophoneState, microphoneState]);

  return (
    <VideoStage orientation={media.orientation} allowsFullScreen={false}>
      {receiver.remoteStream && <StreamView stream={receiver.remoteStream} style={layout.fill} />}
      <StreamNotice media={media} playbackState={getPlaybackState(receiver)} />
    </VideoStage>
  );
}
