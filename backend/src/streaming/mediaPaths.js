// A session has one MediaMTX path for each channel, named <sessionId>/<channel>.

export const CHANNELS = {
  teacher: "teacher",
  studentAudio: "student-audio",
  // An RTMP teacher, transcoded to the codecs of WebRTC for the student who is speaking.
  teacherRelay: "teacher-relay",
};

export function buildMediaPath(sessionId, channel) {
  return `${sessionId}/${channel}`;
}

/** Returns {sessionId, channel}, or null for a path that is not a session's. */
export function parseMediaPath(path) {
  const [, sessionId, channel] = /^([\w-]+)\/([\w-]+)$/.exec(path) ?? [];
  return Object.values(CHANNELS).includes(channel) ? { sessionId, channel } : null;
}
