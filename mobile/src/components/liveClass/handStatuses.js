// What the student is told about the own hand. Each status has a title and a message under `hand.<status>`.

export const APPEARANCES_BY_STATUS = {
  idle: { icon: "hand-left-outline", tone: "neutral" },
  connecting: { icon: "cloud-offline-outline", tone: "warning" },
  reconnecting: { icon: "cloud-offline-outline", tone: "warning" },
  paused: { icon: "pause", tone: "warning" },
  waiting: { icon: "hand-left", tone: "primary", isProminent: true },
  teacherAway: { icon: "hand-left", tone: "warning", isProminent: true },
  missed: { icon: "alert", tone: "warning" },
  missedWithoutHand: { icon: "alert", tone: "warning" },
  muted: { icon: "mic-off", tone: "primary" },
  microphoneOff: { icon: "mic-off", tone: "warning" },
  microphoneOpening: { icon: "mic-outline", tone: "primary" },
  microphoneOn: { icon: "mic", tone: "success", isProminent: true },
  microphoneOffline: { icon: "cloud-offline-outline", tone: "warning" },
  answered: { icon: "checkmark", tone: "success" },
  deferred: { icon: "time-outline", tone: "warning" },
  dismissed: { icon: "hand-left-outline", tone: "warning" },
  expired: { icon: "hand-left-outline", tone: "warning" },
};

const STATUSES_BY_DISMISSAL_REASON = { teacher: "dismissed", left: "expired" };

function getMicrophoneStatus({ hand, isJoined, microphoneState }) {
  if (!isJoined) {
    return "microphoneOffline";
  }
  return microphoneState === "on" && hand.isAudioConnected ? "microphoneOn" : "microphoneOpening";
}

function getRaisedStatus({ hand, isJoined, teacherCount, microphoneState }) {
  if (!isJoined) {
    return "reconnecting";
  }
  // The student accepted on another device, or before the app restarted.
  if (hand.speakerState === "speaking") {
    return "microphoneOff";
  }
  if (teacherCount === 0) {
    return "teacherAway";
  }
  if (hand.hasMissedInvitation) {
    return "missed";
  }
  const hasMicrophoneProblem = microphoneState === "failed" || microphoneState === "denied";
  return hand.spokeAt && !hasMicrophoneProblem ? "muted" : "waiting";
}

/** Returns undefined for a hand whose end needs no mention. */
function getClosedStatus(hand) {
  if (hand.isTeacherInitiated) {
    return hand.hasMissedInvitation ? "missedWithoutHand" : undefined;
  }
  if (hand.state === "answered") {
    return "answered";
  }
  return hand.isUnanswered ? "deferred" : STATUSES_BY_DISMISSAL_REASON[hand.dismissalReason];
}

/** `state` is that of a live class store, with the `hand` to show and the `microphoneState`. */
export function getHandStatus(state) {
  const { hand, isJoined, areHandsPaused, isMicrophoneRequested } = state;
  if (hand?.state === "raised") {
    return isMicrophoneRequested ? getMicrophoneStatus(state) : getRaisedStatus(state);
  }
  if (!isJoined) {
    return "connecting";
  }
  return (hand && getClosedStatus(hand)) ?? (areHandsPaused ? "paused" : "idle");
}

/** Returns the parameters of a text that names a queue position. Hermes has no Intl.PluralRules for the ordinal. */
export function describePosition(position) {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  const suffix = isTeen ? "th" : ({ 1: "st", 2: "nd", 3: "rd" }[position % 10] ?? "th");
  return { position, ordinal: `${position}${suffix}` };
}
