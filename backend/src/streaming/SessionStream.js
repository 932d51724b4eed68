import { randomUUID } from "node:crypto";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { startEncoderRun } from "./encoderRun.js";
import {
  buildDecoderArguments,
  buildFrameProbeArguments,
  buildRelayArguments,
  parseFrameOrientation,
} from "./ffmpegArguments.js";
import { JitterBuffer } from "./JitterBuffer.js";
import { LivePlaylist } from "./LivePlaylist.js";
import { buildMediaPath, CHANNELS } from "./mediaPaths.js";
import { createMediaToken } from "./mediaTokens.js";
import { getSegmentDirectory } from "./segmentIndex.js";
import { SupervisedProcess } from "./SupervisedProcess.js";

// MediaMTX needs 30 s to notice a lost network, so the arrival of segments decides the status.
const SEGMENT_TIMEOUT_MS = 5 * SECOND_MS;
// A new encoder waits up to 2 s for a WebRTC keyframe.
const FRAME_TIMEOUT_MS = 5 * SECOND_MS;
// Longer than the keyframe interval of OBS, up to 10 s by default.
const ENCODER_HANG_TIMEOUT_MS = 20 * SECOND_MS;
// A shorter remainder at the end of a run can lack one of its tracks.
const MIN_SEGMENT_DURATION_MS = 250;

/** The FFmpeg processes and the playlist of one live session. */
export class SessionStream {
  id = randomUUID();
  /** The publisher of the teacher channel, as mediaServer.listPaths gives it. */
  publisher = null;
  #context;
  #logger;
  #onFirstSegment;
  #processes;
  #encoderRun = null;
  #studentAudio = new JitterBuffer();
  #segmentsStored = Promise.resolve();
  #orientation = "landscape";
  #lastFrameAt = 0;
  #lastSegmentAt = null;
  #encoderProgressAt = 0;

  constructor(context, sessionId, { onFirstSegment }) {
    this.sessionId = sessionId;
    this.playlist = new LivePlaylist(getSegmentDirectory(context.config, sessionId));
    this.#context = context;
    this.#logger = context.logger.child({ sessionId });
    this.#onFirstSegment = onFirstSegment;
    this.#processes = {
      encoder: new SupervisedProcess((settings) => this.#startEncoder(settings), this.#logger),
      frameProbe: new SupervisedProcess(() => this.#startFrameProbe(), this.#logger),
      decoder: new SupervisedProcess(() => this.#startDecoder(), this.#logger),
      relay: new SupervisedProcess(() => this.#startRelay(), this.#logger),
    };
  }

  /** Returns the state that clients show. */
  getState() {
    return {
      streamStatus: this.#getStatus(),
      orientation: this.#orientation,
      isCameraOn: this.#isReceivingVideo(),
      publisherId: this.publisher?.id ?? null,
    };
  }

  /** Starts, restarts and stops processes. `speakerHandId` is the hand that is invited or speaking, or null. */
  async updateProcesses({ publisher, speakerHandId }) {
    const { encoder, frameProbe, decoder, relay } = this.#processes;
    if (publisher?.id !== this.publisher?.id) {
      this.#lastFrameAt = this.#context.clock.getTime();
    }
    this.publisher = publisher;
    if (this.#getElapsedMs(this.#encoderProgressAt) > ENCODER_HANG_TIMEOUT_MS) {
      await encoder.applySettings(null);
    }
    const hasVideo = this.#isReceivingVideo();
    await encoder.applySettings(publisher && { ...publisher, hasVideo, orientation: this.#orientation });
    await frameProbe.applySettings(publisher?.hasVideo && !hasVideo ? publisher : null);
    await decoder.applySettings(speakerHandId && { speakerHandId });
    await relay.applySettings(speakerHandId && publisher && !publisher.isWebRtc ? publisher : null);
  }

  handleEncoderConnected() {
    this.#encoderRun.startTimeline();
  }

  /** Resolves once every process has exited and every finished segment is in the index. */
  async stopProcesses() {
    await Promise.all(Object.values(this.#processes).map((supervised) => supervised.applySettings(null)));
    await this.#segmentsStored;
  }

  #getElapsedMs(time) {
    return this.#context.clock.getTime() - time;
  }

  #getStatus() {
    if (this.playlist.text && this.#getElapsedMs(this.#lastSegmentAt ?? 0) <= SEGMENT_TIMEOUT_MS) {
      return "live";
    }
    if (this.#processes.encoder.lastError?.code === "ENOENT") {
      return "unavailable";
    }
    return this.playlist.text ? "reconnecting" : "waiting";
  }

  /** A phone can lose its camera and keep its microphone. An encoder that waited for frames would stop the audio too. */
  #isReceivingVideo() {
    const { hasVideo = false, hasAudio, isWebRtc } = this.publisher ?? {};
    const isCameraInterrupted = isWebRtc && hasAudio && this.#getElapsedMs(this.#lastFrameAt) > FRAME_TIMEOUT_MS;
    return hasVideo && !isCameraInterrupted;
  }

  #buildUrl(channel, scope = "ffmpeg") {
    const { config, mediaServer } = this.#context;
    const token = createMediaToken(config, { sessionId: this.sessionId, scope, subject: this.id });
    return mediaServer.buildRtspUrl(buildMediaPath(this.sessionId, channel), token);
  }

  #startEncoder(settings) {
    this.#encoderProgressAt = this.#context.clock.getTime();
    this.#encoderRun = startEncoderRun(this.#context, {
      settings: { ...settings, sourceUrl: this.#buildUrl(CHANNELS.teacher, "encoder") },
      directory: this.playlist.directory,
      readStudentAudio: (durationMs) => this.#studentAudio.readAudio(durationMs),
      onSegment: (segment) => this.#queueSegment(segment),
      onLogLine: (line) => this.#recordFrame(line),
    });
    return this.#encoderRun;
  }

  /** Notices the camera's return while the encoder reads only audio. */
  #startFrameProbe() {
    return this.#context.startFfmpeg(buildFrameProbeArguments(this.#buildUrl(CHANNELS.teacher)), {
      onLogLine: (line) => this.#recordFrame(line),
    });
  }

  #startDecoder() {
    const decoder = this.#context.startFfmpeg(buildDecoderArguments(this.#buildUrl(CHANNELS.studentAudio)));
    this.#studentAudio = new JitterBuffer();
    decoder.stdout.on("data", (bytes) => this.#studentAudio.writeAudio(bytes));
    return decoder;
  }

  #startRelay() {
    const sourceUrl = this.#buildUrl(CHANNELS.teacher);
    const targetUrl = this.#buildUrl(CHANNELS.teacherRelay);
    return this.#context.startFfmpeg(buildRelayArguments({ sourceUrl, targetUrl, orientation: this.#orientation }));
  }

  #recordFrame(logLine) {
    const orientation = parseFrameOrientation(logLine);
    if (orientation) {
      this.#orientation = orientation;
      this.#lastFrameAt = this.#context.clock.getTime();
    }
  }

  /** A run in the wrong orientation is about to be replaced, and its small picture is not shown. */
  #queueSegment(segment) {
    if (segment.durationMs >= MIN_SEGMENT_DURATION_MS && segment.orientation === this.#orientation) {
      this.#segmentsStored = this.#segmentsStored
        .then(() => this.#storeSegment(segment))
        .catch((error) => this.#logger.error({ err: error }, "segment was not stored"));
    }
  }

  async #storeSegment(segment) {
    if (this.#lastSegmentAt === null) {
      this.#onFirstSegment();
    }
    await this.playlist.addSegment(segment);
    this.#lastSegmentAt = this.#context.clock.getTime();
    this.#encoderProgressAt = this.#lastSegmentAt;
  }
}
