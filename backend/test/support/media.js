import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { setImmediate } from "node:timers/promises";
import { createFakeFfmpeg } from "../fakes/fakeFfmpeg.js";
import { createFakeMediaServer } from "../fakes/fakeMediaServer.js";
import { startLiveClass } from "./liveClass.js";

/** Enough of an MP4 file for an upload to be accepted as a video. */
export const MP4_HEADER_BYTES = Buffer.from("\0\0\0\x18ftypmp42\0\0\0\0mp42isom");

export function buildSdpOffer(kinds) {
  return ["v=0", ...kinds.map((kind) => `m=${kind} 9 UDP/TLS/RTP/SAVPF 96`), ""].join("\r\n");
}

/** startLiveClass with a fake MediaMTX and a fake FFmpeg. Nobody publishes yet. */
export async function startVideoClass(testContext, overrides) {
  const mediaServer = createFakeMediaServer();
  const ffmpeg = createFakeFfmpeg();
  const liveClass = await startLiveClass(testContext, { mediaServer, startFfmpeg: ffmpeg.startFfmpeg, ...overrides });
  const { server, session, teacher, student, teacherClient, studentClient } = liveClass;
  const mediaPath = `/sessions/${session.id}/media`;
  const getMedia = async (user = student) => (await user.api.get(mediaPath).expect(200)).body;
  const getEncoder = () => ffmpeg.findProcess("-f segment");
  const encodedSecondsByEncoder = new Map();
  let segmentCount = 0;

  /** `protocol` is "whip" or "whep". */
  function sendOffer(user, protocol, offer = buildSdpOffer(["audio"])) {
    return user.api.post(`${mediaPath}/${protocol}`).type("application/sdp").buffer().send(offer);
  }

  /** Lets one second pass, in which the encoder writes the text "segment <sequenceNumber>". */
  async function encodeSegment() {
    const encoder = getEncoder();
    const startSeconds = encodedSecondsByEncoder.get(encoder) ?? 0;
    const filePath = encoder.outputPath.replace("%d", startSeconds);
    server.clock.advanceTime(1000);
    await fs.writeFile(filePath, `segment ${segmentCount}`);
    encoder.stdout.write(`${path.basename(filePath)},${startSeconds},${startSeconds + 1}\n`);
    while (!server.context.streams.streamsBySessionId.get(session.id).playlist.findSegmentBytes(segmentCount)) {
      await setImmediate();
    }
    encodedSecondsByEncoder.set(encoder, startSeconds + 1);
    segmentCount += 1;
  }

  return {
    ...liveClass,
    mediaServer,
    ffmpeg,
    getMedia,
    getEncoder,
    sendOffer,
    async publishFromPhone(kinds = ["audio", "video"]) {
      await sendOffer(teacher, "whip", buildSdpOffer(kinds)).expect(201);
      await server.runJobs();
    },
    async publishFromLaptop() {
      mediaServer.publishersByPath.set(`${session.id}/teacher`, {
        id: randomUUID(),
        isWebRtc: false,
        hasVideo: true,
        hasAudio: true,
      });
      await server.runJobs();
    },
    async encodeSegments(count) {
      for (let index = 0; index < count; index += 1) {
        await encodeSegment();
      }
    },
    /** Raises the first student's hand, invites and accepts. Resolves with {handRaiseId}. */
    async unmuteStudent(questionText) {
      const hand = await studentClient.raiseHand(questionText);
      await teacherClient.sendEvent("hand:unmute", hand);
      await studentClient.sendEvent("hand:accept", hand);
      return hand;
    },
    endClass: () => teacher.api.post(`/sessions/${session.id}/end`).expect(200),
  };
}
