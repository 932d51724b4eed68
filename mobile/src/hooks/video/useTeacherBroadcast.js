import { useState } from "react";
import { useUser } from "../useAccount.js";
import { useSocketEvent } from "../useSocketEvent.js";
import { useStableCallback } from "../useStableCallback.js";
import { useCamera, useMicrophone } from "./useCaptureDevices.js";
import { useLoudspeaker } from "./useLoudspeaker.js";
import { useMediaPublisher, useMediaReceiver } from "./useMediaConnection.js";
import { useStreamState } from "./useStreamState.js";
import { useBroadcastSwitches } from "./useVideoSettings.js";

function getMode({ isLive, isOnAir, isOwnAccountPublishing }) {
  if (!isLive) {
    return "preview";
  }
  if (isOnAir) {
    return "onAir";
  }
  return isOwnAccountPublishing ? "otherDevice" : "watching";
}

function getBroadcastStatus(mode, streamStatus, publisher) {
  if (mode === "preview") {
    return "preview";
  }
  if (streamStatus === "loading") {
    return "waiting";
  }
  return mode === "onAir" && streamStatus === "live" && !publisher.isConnected ? "reconnecting" : streamStatus;
}

/**
 * A teacher's part in the video, by `mode`:
 *   preview       captures the camera and microphone, and sends nothing
 *   onAir         publishes them and plays the speaking student; needs `hasStartedClass` or `goOnAir`
 *   otherDevice   plays the speaking student, while the same teacher publishes from a laptop
 *   watching      uses no device
 * When another device starts to publish, this phone goes off air.
 */
export function useTeacherBroadcast(sessionId, { isLive, hasStartedClass }) {
  const user = useUser();
  const media = useStreamState(sessionId, { enabled: isLive });
  const { publisherId, publisherUserId, streamStatus } = media;
  const { isLoaded: areSwitchesLoaded, ...switches } = useBroadcastSwitches(sessionId);
  // Null until the teacher goes on air or is replaced.
  const [isOnAirOverride, setIsOnAirOverride] = useState(null);
  // This phone's own connections, and those that the teacher chose to replace.
  const [ignoredPublisherIds, setIgnoredPublisherIds] = useState([]);
  const [restartKey, setRestartKey] = useState(0);

  const isOnAir = isLive && (isOnAirOverride ?? hasStartedClass);
  const mode = getMode({ isLive, isOnAir, isOwnAccountPublishing: publisherUserId === user.id });
  const isCapturing = areSwitchesLoaded && (isOnAir || mode === "preview");
  const playsSpeaker = isOnAir || mode === "otherDevice";
  const canConnect = streamStatus !== "offline" && media.whipUrl !== undefined;

  const microphone = useMicrophone({ isEnabled: isCapturing, isMuted: switches.isMuted });
  const camera = useCamera({ isEnabled: isCapturing && switches.isCameraOn });
  const publisher = useMediaPublisher(sessionId, {
    isEnabled: isOnAir && canConnect && microphone.status !== "opening" && camera.status !== "opening",
    microphoneStream: microphone.stream,
    cameraStream: camera.stream,
    restartKey,
  });
  useMediaReceiver(sessionId, { isEnabled: playsSpeaker && canConnect, restartKey });
  useLoudspeaker(playsSpeaker);

  const isUnknownPublisher = (id) => id !== null && !ignoredPublisherIds.includes(id);
  const ignorePublisher = (id) => setIgnoredPublisherIds([...ignoredPublisherIds, id]);
  if (isUnknownPublisher(publisher.connectionId)) {
    ignorePublisher(publisher.connectionId);
  } else if (isOnAir && isUnknownPublisher(publisherId) && ["waiting", "live"].includes(streamStatus)) {
    setIsOnAirOverride(false);
  }

  // The backend notices a restart of MediaMTX several seconds before WebRTC does.
  useSocketEvent("media:status", (change) => {
    const wasPublishing = publisher.isConnected && publisherId === publisher.connectionId;
    if (change.sessionId === sessionId && change.publisherId === null && wasPublishing) {
      setRestartKey(restartKey + 1);
    }
  });

  // Stable, because it can follow a confirmation during which the publisher has changed.
  const goOnAir = useStableCallback(() => {
    ignorePublisher(publisherId);
    setIsOnAirOverride(true);
  });

  const status = getBroadcastStatus(mode, streamStatus, publisher);
  return { ...switches, mode, status, media, camera, microphone, goOnAir };
}
