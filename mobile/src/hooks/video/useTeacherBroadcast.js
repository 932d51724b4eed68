import { useState } from "react";
import { useCamera, useMicrophone } from "./useCaptureDevices.js";
import { useIsOnline } from "../useIsOnline.js";
import { useLoudspeaker } from "./useLoudspeaker.js";
import { useMediaPublisher, useMediaReceiver } from "./useMediaConnection.js";
import { useSessionMedia } from "./useSessionMedia.js";
import { useSocketEvent } from "../useSocketEvent.js";

function getBroadcastStatus({ isLive, isOnline, mediaQuery, isSending }) {
  if (!isLive) {
    return "preview";
  }
  if (!isOnline) {
    return "offline";
  }
  const streamStatus = mediaQuery.data?.streamStatus ?? (mediaQuery.isError ? "unavailable" : "waiting");
  return streamStatus === "live" && !isSending ? "reconnecting" : streamStatus;
}

/**
 * Captures the teacher's camera and microphone and, while `isLive`, publishes them and plays the speaking student.
 * When another device publishes, such as a laptop with OBS, the phone stops capturing until `switchToPhone`.
 */
export function useTeacherBroadcast(sessionId, isLive) {
  const isOnline = useIsOnline();
  const mediaQuery = useSessionMedia(sessionId, { enabled: isLive });
  const { publisherId = null, streamStatus, rtmpUrl } = mediaQuery.data ?? {};
  const [isMuted, setIsMuted] = useState(false);
  const [isCameraOn, setIsCameraOn] = useState(true);
  const [isPhoneSource, setIsPhoneSource] = useState(true);
  // This phone's own connections, and those that the teacher chose to replace.
  const [ignoredPublisherIds, setIgnoredPublisherIds] = useState([]);
  const [restartKey, setRestartKey] = useState(0);

  const microphone = useMicrophone({ isEnabled: isPhoneSource, isMuted });
  const camera = useCamera({ isEnabled: isPhoneSource && isCameraOn });
  const canConnect = isLive && isOnline && mediaQuery.data !== undefined;
  const publisher = useMediaPublisher(sessionId, {
    isEnabled: canConnect && microphone.status !== "opening" && camera.status !== "opening",
    microphoneStream: microphone.stream,
    cameraStream: camera.stream,
    restartKey,
  });
  useMediaReceiver(sessionId, { isEnabled: canConnect, restartKey });
  useLoudspeaker(isLive);

  const isUnknownPublisher = (id) => id !== null && !ignoredPublisherIds.includes(id);
  const ignorePublisher = (id) => setIgnoredPublisherIds([...ignoredPublisherIds, id]);
  if (isUnknownPublisher(publisher.connectionId)) {
    ignorePublisher(publisher.connectionId);
  } else if (isPhoneSource && isUnknownPublisher(publisherId) && ["waiting", "live"].includes(streamStatus)) {
    setIsPhoneSource(false);
  }

  // The backend notices a restart of MediaMTX several seconds before WebRTC does.
  useSocketEvent("media:status", (change) => {
    const wasPublishing = publisher.isConnected && publisherId === publisher.connectionId;
    if (change.sessionId === sessionId && change.publisherId === null && wasPublishing) {
      setRestartKey(restartKey + 1);
    }
  });

  return {
    status: getBroadcastStatus({ isLive, isOnline, mediaQuery, isSending: publisher.isConnected || !isPhoneSource }),
    rtmpUrl,
    camera,
    microphone,
    isMuted,
    isCameraOn,
    isPhoneSource,
    toggleMute: () => setIsMuted(!isMuted),
    toggleCamera: () => setIsCameraOn(!isCameraOn),
    switchToPhone() {
      ignorePublisher(publisherId);
      setIsPhoneSource(true);
    },
  };
}
