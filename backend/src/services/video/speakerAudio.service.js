import { reportSpeakerAudio } from "../hands/speaker.service.js";
import { synchronizeSessionMedia } from "./media.service.js";

/** Reconciles the media, then tells each live class which student's audio is reaching MediaMTX. */
export async function synchronizeMediaAndSpeakers(context) {
  const { streams } = context;
  await synchronizeSessionMedia(context);
  if (streams.isMediaServerReachable) {
    for (const [sessionId, stream] of streams.streamsBySessionId) {
      reportSpeakerAudio(context, sessionId, stream.publisherUserIds.student);
    }
  }
}
