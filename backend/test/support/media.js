import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { setImmediate } from "node:timers/promises";
import { synchronizeSessionMedia } from "../../src/services/video/media.service.js";
import { createFakeFfmpeg } from "../fakes/fakeFfmpeg.js";
import { createFakeMediaServer } from "../fakes/fakeMediaServer.js";
import { startLiveClass } from "./liveClass.js";

/** Enough of an MP4 file for an upload to be accepted as a video. */
export const MP4_HEADER_BYTES = Buffer.from("\0\0\0\x18ftypmp42\0\0\0\0mp42isom");

export function buildSdpOffer(kinds) {
  return ["v=0", ...kinds.map((kind) => `m=${kind} 9 UDP/TLS/RTP/SAVPF 96`), ""].join("\r\n");
}

/** Returns the overrides of startSchool for a fake MediaMTX and a fake FFmpeg. */
export function createMediaOverrides() {
  const ffmpeg = createFakeFfmpeg();
  return { mediaServer: createFakeMediaServer(), ffmpeg, startFfmpeg: ffmpeg.startFfmpeg };
}

/** Drives the stream of a live `session` in a school that was started with createMediaOverrides. */
export function createStreamControls({ server, teacher, student }, session) {
  const mediaPath = `/sessions/${session.id}/media`;
  const getMedia = async (user = student) => (await user.api.get(mediaPath).expect(200)).body;
  const getEncoder = () => server.ffmpeg.findProcess(`segments/${session.id}`);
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
    getMedia,
    getEncoder,
    sendOffer,
    async publishFromPhone() {
      await sendOffer(teacher, "whip", buildSdpOffer(["audio", "video"])).expect(201);
      await synchronizeSessionMedia(server.context);
    },
    async publishFromLaptop() {
      const { rtmpUrl } = await getMedia(teacher);
      const publisher = { id: randomUUID(), isWebRtc: false, hasVideo: true, hasAudio: true };
      server.mediaServer.publishersByPath.set(new URL(rtmpUrl).pathname.slice(1), publisher);
      await synchronizeSessionMedia(server.context);
    },
    async encodeSegments(count) {
      for (let index = 0; index < count; index += 1) {
        await encodeSegment();
      }
      await synchronizeSessionMedia(server.context);
    },
    /** Resolves with the body that MediaMTX sends to its hook when the teacher publishes over RTMP. */
    async getRtmpConnection() {
      const { pathname, search } = new URL((await getMedia(teacher)).rtmpUrl);
      return { action: "publish", path: pathname.slice(1), query: search.slice(1) };
    },
    endClass: () => teacher.api.post(`/sessions/${session.id}/end`).expect(200),
  };
}

/** startLiveClass with a fake MediaMTX and a fake FFmpeg. Nobody publishes yet. */
export async function startVideoClass(testContext, overrides) {
  const mediaOverrides = createMediaOverrides();
  const liveClass = await startLiveClass(testContext, { ...mediaOverrides, ...overrides });
  const { session, teacherClient, studentClient } = liveClass;
  return {
    ...liveClass,
    ...mediaOverrides,
    ...createStreamControls(liveClass, session),
    /** Raises the first student's hand, invites and accepts. Resolves with {handRaiseId}. */
    async unmuteStudent(questionText) {
      const hand = await studentClient.raiseHand(questionText);
      await teacherClient.sendEvent("hand:unmute", hand);
      await studentClient.sendEvent("hand:accept", hand);
      return hand;
    },
  };
}
