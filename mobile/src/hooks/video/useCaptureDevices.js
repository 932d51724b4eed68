import { useEffect, useRef, useState } from "react";
import { useAccountInstance } from "../useAccount.js";
import { useAdapters } from "../useApp.js";
import { useAppStateChange } from "../useAppStateChange.js";
import { useStableCallback } from "../useStableCallback.js";

const CAMERA_FORMAT = { width: 960, height: 540, frameRate: 15 };
// react-native-webrtc uses the first name, and the standard the second.
const DENIAL_ERROR_NAMES = ["SecurityError", "NotAllowedError"];
const OPENING_CAPTURE = { status: "opening", stream: null };
const DISABLED_CAPTURE = { status: "off", stream: null };

/** The getUserMedia calls that have not settled, of either device. */
const createPendingRequests = () => new Set();

/** Returns {status, stream} for one device. `status` is "off", "opening", "open", "denied" or "failed". */
function useCapture(permissionName, constraints, isEnabled) {
  const { mediaDevices, mediaPermissions, releaseStream } = useAdapters();
  const pendingRequests = useAccountInstance(createPendingRequests);
  const wasPromptingRef = useRef(false);
  const releaseRef = useRef(null);
  const [capture, setCapture] = useState(OPENING_CAPTURE);
  const [openCount, setOpenCount] = useState(0);
  const reopenDevice = () => setOpenCount((count) => count + 1);

  const openDevice = useStableCallback(async () => {
    // A phone cannot open a camera that it has not released.
    await releaseRef.current;
    const request = mediaDevices.getUserMedia(constraints);
    pendingRequests.add(request);
    try {
      return { status: "open", stream: await request };
    } catch (error) {
      return { status: DENIAL_ERROR_NAMES.includes(error.name) ? "denied" : "failed", stream: null };
    } finally {
      pendingRequests.delete(request);
    }
  });

  // The system takes devices from a background app, and the user may have granted access in Settings. Android's
  // permission prompt also backgrounds the app, and its result arrives before or after the return to the foreground.
  useAppStateChange(async (isForeground) => {
    if (!isForeground) {
      wasPromptingRef.current = pendingRequests.size > 0;
    } else if (!wasPromptingRef.current && (await mediaPermissions.query({ name: permissionName })) === "granted") {
      reopenDevice();
    }
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let isCurrent = true;
    const opened = openDevice();
    opened.then((result) => isCurrent && setCapture(result));
    return () => {
      isCurrent = false;
      setCapture(OPENING_CAPTURE);
      releaseRef.current = opened.then(({ stream }) => stream && releaseStream(stream));
    };
  }, [isEnabled, openCount, openDevice, releaseStream]);

  return { ...(isEnabled ? capture : DISABLED_CAPTURE), reopenDevice };
}

function setTracksEnabled(stream, isEnabled) {
  for (const track of stream?.getTracks() ?? []) {
    track.enabled = isEnabled;
  }
}

/** A muted microphone stays open and sends silence, so muting needs no new connection. */
export function useMicrophone({ isEnabled = true, isMuted = false } = {}) {
  const microphone = useCapture("microphone", { audio: true }, isEnabled);
  useEffect(() => setTracksEnabled(microphone.stream, !isMuted), [microphone.stream, isMuted]);
  return microphone;
}

/** `flipCamera` rejects on a phone that has one camera. */
export function useCamera({ isEnabled }) {
  const [facingMode, setFacingMode] = useState("user");
  const camera = useCapture("camera", { video: { ...CAMERA_FORMAT, facingMode } }, isEnabled);

  async function flipCamera() {
    const otherFacingMode = facingMode === "user" ? "environment" : "user";
    const [track] = camera.stream.getTracks();
    await track.applyConstraints({ ...CAMERA_FORMAT, facingMode: otherFacingMode });
    setFacingMode(otherFacingMode);
  }

  return { ...camera, isFrontCamera: facingMode === "user", flipCamera };
}
