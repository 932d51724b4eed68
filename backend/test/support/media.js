import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { setImmediate } from "node:timers/promises";
import { RENDITIONS } from "@frontbench/shared/video.js";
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
  const fileCountsByPathPattern = new Map();
  const segmentCounts = { standard: 0, dataSaver: 0 };

  /** `protocol` is "whip" or "whep". */
  function sendOffer(user, protocol, offer = buildSdpOffer(["audio"])) {
    return user.api.post(`${mediaPath}/${protocol}`).type("application/sdp").buffer().send(offer);
  }

  /** Makes `encoder` write and list its next segment, whose content is "segment <sequenceNumber>". */
  async function writeSegment(encoder, renditionName = "standard") {
    const { segmentSeconds } = RENDITIONS[renditionName];
    const pathPattern = encoder.ffmpegArguments.find((argument) => argument.includes(`/${renditionName}-`));
    const fileIndex = fileCountsByPathPattern.get(pathPattern) ?? 0;
    const filePath = pathPattern.replace("%d", fileIndex);
    await fs.writeFile(filePath, `segment ${segmentCounts[renditionName]}`);
    const startSeconds = fileIndex * segmentSeconds;
    encoder.stdout.write(`${path.basename(filePath)},${startSeconds},${startSeconds + segmentSeconds}\n`);
    fileCountsByPathPattern.set(pathPattern, fileIndex + 1);
    segmentCounts[renditionName] += 1;
  }

  /** Each segment takes `encodingMs` on the clock, and is in its playlist before the next one starts. */
  async function encodeSegments(count, { renditionName = "standard", encodingMs = 1000, encoder = getEncoder() } = {}) {
    const playlist = server.context.streams.streamsBySessionId.get(session.id).playlists[renditionName];
    for (let index = 0; index < count; index += 1) {
      server.clock.advanceTime(encodingMs);
      await writeSegment(encoder, renditionName);
      while (!playlist.findSegmentBytes(segmentCounts[renditionName] - 1)) {
        await setImmediate();
      }
    }
    await synchronizeSessionMedia(server.context);
  }

  /** Resolves with the body that MediaMTX sends to its hook when the teacher publishes over RTMP. */
  async function getRtmpConnection() {
    const { pathname, search } = new URL((await getMedia(teacher)).rtmpUrl);
    return { action: "publish", path: pathname.slice(1), query: search.slice(1) };
  }

  return {
    getMedia,
    getEncoder,
    sendOffer,
    writeSegment,
    encodeSegments,
    getRtmpConnection,
    async publishFromPhone() {
      await sendOffer(teacher, "whip", buildSdpOffer(["audio", "video"])).expect(201);
      await synchronizeSessionMedia(server.context);
    },
    async publishFromLaptop() {
      const connection = { id: randomUUID(), ...(await getRtmpConnection()) };
      const publisher = { id: connection.id, isWebRtc: false, hasVideo: true, hasAudio: true };
      server.mediaServer.connectionsById.set(connection.id, connection);
      server.mediaServer.publishersByPath.set(connection.path, publisher);
      await synchronizeSessionMedia(server.context);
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

/** startVideoClass after the teacher has published three segments over RTMP. */
export async function startStreamingClass(testContext, overrides) {
  const videoClass = await startVideoClass(testContext, overrides);
  const recordingPath = `/sessions/${videoClass.session.id}/recording`;
  await videoClass.publishFromLaptop();
  await videoClass.encodeSegments(3);
  return {
    ...videoClass,
    recordingPath,
    getRecording: async (user = videoClass.student) => (await user.api.get(recordingPath).expect(200)).body,
    /** Resolves with the names in a subdirectory of the data directory. */
    listDataFiles: (directoryName) => fs.readdir(path.join(videoClass.server.config.dataDirectory, directoryName)),
    async endAndAssemble() {
      await videoClass.endClass();
      await videoClass.server.runJobs();
    },
  };
}
