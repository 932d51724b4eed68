import { useKeepAwake } from "../../hooks/useKeepAwake.js";
import { useStreamState } from "../../hooks/video/useStreamState.js";
import { LivePlayer } from "./LivePlayer.js";
import { SpeakerCall } from "./SpeakerCall.js";

/**
 * A live class as a student or parent sees it. While `isSpeaking`, `onMicrophoneStateChange` receives "connecting",
 * "on", "denied" or "failed".
 */
export function StudentVideo({
  sessionId,
  isInvited = false,
  isSpeaking = false,
  onMicrophoneStateChange,
  onPlayingChange,
}) {
  const media = useStreamState(sessionId);
  // incall-manager clears the keep-awake flag at the end of a call.
  useKeepAwake(isSpeaking);

  // The player has to be released during a call: on iOS it resets the audio session, which cuts the microphone.
  return isSpeaking ? (
    <SpeakerCall sessionId={sessionId} media={media} onMicrophoneStateChange={onMicrophoneStateChange} />
  ) : (
    <LivePlayer sessionId={sessionId} media={media} allowsFullScreen={!isInvited} onPlayingChange={onPlayingChange} />
  );
}
