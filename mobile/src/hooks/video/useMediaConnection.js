import { useEffect, useState } from "react";
import { DISCONNECTED_STATE, MediaConnection } from "../../services/video/MediaConnection.js";
import { useAccount } from "../useAccount.js";
import { getOfferPath } from "./media.api.js";

/** Returns the function that stops the connection. */
function openConnection(account, options) {
  const connection = new MediaConnection(account, options);
  connection.startConnection();
  return () => connection.stopConnection();
}

/** Publishes the streams over WHIP and returns the MediaConnection's state. A new `restartKey` forces a reconnect. */
export function useMediaPublisher(sessionId, { isEnabled, microphoneStream, cameraStream = null, restartKey }) {
  const account = useAccount();
  const [state, setState] = useState(DISCONNECTED_STATE);
  useEffect(() => {
    const tracks = [microphoneStream, cameraStream].flatMap((stream) => stream?.getTracks() ?? []);
    if (isEnabled && tracks.length > 0) {
      return openConnection(account, { url: getOfferPath(sessionId, "whip"), tracks, onStateChange: setState });
    }
  }, [account, sessionId, isEnabled, microphoneStream, cameraStream, restartKey]);
  return state;
}

/** Like useMediaPublisher, over WHEP: a teacher receives the speaking student, and that student the teacher. */
export function useMediaReceiver(sessionId, { isEnabled, hasVideo = false, restartKey }) {
  const account = useAccount();
  const [state, setState] = useState(DISCONNECTED_STATE);
  useEffect(() => {
    const receivedKinds = hasVideo ? ["audio", "video"] : ["audio"];
    if (isEnabled) {
      return openConnection(account, {
        url: getOfferPath(sessionId, "whep"),
        receivedKinds,
        onStateChange: setState,
      });
    }
  }, [account, sessionId, isEnabled, hasVideo, restartKey]);
  return state;
}
