import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useKeepAwake } from "../../hooks/useKeepAwake.js";
import { useSessionMedia } from "../../hooks/video/useSessionMedia.js";
import { LivePlayer } from "./LivePlayer.js";
import { SpeakerCall } from "./SpeakerCall.js";

/**
 * A live class as a student or parent sees it. While `isSpeaking`, `onMicrophoneStateChange` receives "connecting",
 * "on", "denied" or "failed".
 */
export function StudentVideo({ sessionId, isInvited = false, isSpeaking = false, onMicrophoneStateChange }) {
  const isOnline = useIsOnline();
  const { data, isError } = useSessionMedia(sessionId);
  // incall-manager clears the keep-awake flag at the end of a call.
  useKeepAwake(isSpeaking);

  const streamStatus = data?.streamStatus ?? (isError ? "unavailable" : "loading");
  const media = { orientation: "landscape", ...data, streamStatus: isOnline ? streamStatus : "offline" };

  // The player has to be released during a call: on iOS it resets the audio session, which cuts the microphone.
  return isSpeaking ? (
    <SpeakerCall sessionId={sessionId} media={media} onMicrophoneStateChange={onMicrophoneStateChange} />
  ) : (
    <LivePlayer media={media} allowsFullScreen={!isInvited} />
  );
}
