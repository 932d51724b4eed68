import { randomUUID } from "node:crypto";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { hasFreeSpace } from "../storage/diskSpace.js";
import { EncoderRun } from "./EncoderRun.js";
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
import { OverloadDetector } from "./OverloadDetector.js";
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

/** The FFmpeg processes and the playlists of one live session. */
export class SessionStream {
  id = randomUUID();
  /** The publisher of the teacher channel, as mediaServer.listPaths gives it. */
  publisher = null;
  /** The users who publish on the teacher channel and on the student audio channel, each null for nobody. */
  publisherUserIds = { teacher: null, student: null };
  #context;
  #logger;
  #onFirstSegment;
  #processes;
  // The newest is last. The others are draining.
  #encoderRuns = [];
  #overload;
  #studentAudio = new JitterBuffer();
  #isDiskFull = false;
  #orientation = "landscape";
  #lastFrameAt = 0;
  #lastSegmentAt = null;
  #encoderProgressAt = 0;

  constructor(context, sessionId, { onFirstSegment }) {
    this.sessionId = sessionId;
    const createPlaylist = (name) => new LivePlaylist(getSegmentDirectory(context.config, sessionId, name), name);
    this.playlists = { standard: createPlaylist("standard"), dataSaver: createPlaylist("dataSaver") };
    this.#context = context;
    this.#logger = context.logger.child({ sessionId });
    this.#onFirstSegment = onFirstSegment;
    this.#overload = new OverloadDetector(context.clock, this.#logger);
    this.#processes = {
      encoder: new SupervisedProcess((settings) => this.#startEncoder(settings), this.#logger),
      frameProbe: new SupervisedProcess(() => this.#startFrameProbe(), this.#logger),
      decoder: new SupervisedProcess(() => this.#startDecoder(), this.#logger),
      relay: new SupervisedProcess(() => this.#startRelay(), this.#logger),
    };
  }

  loadPlaylists() {
    return Promise.all(Object.values(this.playlists).map((playlist) => playlist.loadSegments()));
  }

  /** Returns the state that clients show. */
  getState() {
    return {
      streamStatus: this.#getStatus(),
      orientation: this.#orientation,
      isCameraOn: this.#isEncodingVideo(),
      isOverloaded: this.#isVideoSuspended(),
      isDiskFull: this.#isDiskFull,
      publisherId: this.publisher?.id ?? null,
      publisherUserId: this.publisherUserIds.teacher,
    };
  }

  /** Starts, restarts and stops processes. `speakerHandId` is the hand that is invited or speaking, or null. */
  async updateProcesses({ publisher, publisherUserIds, speakerHandId }) {
    const { encoder, frameProbe, decoder, relay } = this.#processes;
    // Nothing reads frames while video is suspended, so their timeout starts when it resumes.
    if (publisher?.id !== this.publisher?.id || this.#isVideoSuspended()) {
      this.#lastFrameAt = this.#context.clock.getTime();
    }
    this.publisher = publisher;
    this.publisherUserIds = publisherUserIds;
    if (this.#getElapsedMs(this.#encoderProgressAt) > ENCODER_HANG_TIMEOUT_MS) {
      await encoder.applySettings(null);
    }
    const hasVideo = this.#isEncodingVideo();
    await encoder.applySettings(publisher && { ...publisher, hasVideo, orientation: this.#orientation });
    await this.#killDrainedEncoders();
    await frameProbe.applySettings(this.#isCameraInterrupted() ? publisher : null);
    await decoder.applySettings(speakerHandId && { speakerHandId });
    await relay.applySettings(speakerHandId && publisher && !publisher.isWebRtc ? publisher : null);
  }

  handleEncoderConnected() {
    this.#encoderRuns.at(-1)?.startTimeline();
  }

  /**
   * Resolves with true once every process has exited and every finished segment is in the index. While an encoder
   * is still draining, which needs `allowsDrain`, it resolves with false and has to be called again.
   */
  async stopProcesses({ allowsDrain }) {
    await Promise.all(Object.values(this.#processes).map((supervised) => supervised.applySettings(null)));
    await this.#killDrainedEncoders();
    const runs = this.#encoderRuns;
    if (allowsDrain && runs.some((run) => !run.hasExited)) {
      return false;
    }
    await Promise.all(runs.map((run) => run.killProcess().then(() => run.finished)));
    return true;
  }

  #killDrainedEncoders() {
    return Promise.all(this.#encoderRuns.map((run) => run.killIfDrained()));
  }

  #getElapsedMs(time) {
    return this.#context.clock.getTime() - time;
  }

  #getStatus() {
    const hasPlaylist = this.playlists.standard.text !== null;
    if (hasPlaylist && this.#getElapsedMs(this.#lastSegmentAt ?? 0) <= SEGMENT_TIMEOUT_MS) {
      return "live";
    }
    if (this.#processes.encoder.lastError?.code === "ENOENT") {
      return "unavailable";
    }
    return hasPlaylist ? "reconnecting" : "waiting";
  }

  /** A phone can lose its camera and keep its microphone. An encoder that waited for frames would stop the audio too. */
  #isCameraInterrupted() {
    const { hasVideo, hasAudio, isWebRtc } = this.publisher ?? {};
    return isWebRtc && hasVideo && hasAudio && this.#getElapsedMs(this.#lastFrameAt) > FRAME_TIMEOUT_MS;
  }

  /** A server that lacks CPU gives up the picture to keep the voice on time. */
  #isVideoSuspended() {
    return Boolean(this.publisher?.hasVideo && this.publisher.hasAudio) && this.#overload.isOverloaded();
  }

  #isEncodingVideo() {
    return Boolean(this.publisher?.hasVideo) && !this.#isCameraInterrupted() && !this.#isVideoSuspended();
  }

  #buildUrl(channel, scope = "ffmpeg") {
    const { config, mediaServer } = this.#context;
    const token = createMediaToken(config, { sessionId: this.sessionId, scope, subject: this.id });
    return mediaServer.buildRtspUrl(buildMediaPath(this.sessionId, channel), token);
  }

  #startEncoder(settings) {
    this.#encoderProgressAt = this.#context.clock.getTime();
    this.#overload.startRun();
    const run = new EncoderRun(this.#context, {
      settings: { ...settings, sourceUrl: this.#buildUrl(CHANNELS.teacher, "encoder") },
      previousRun: this.#encoderRuns.at(-1),
      getDirectory: (renditionName) => this.playlists[renditionName].directory,
      readStudentAudio: (durationMs) => this.#studentAudio.readAudio(durationMs),
      onSegment: (renditionName, segment) => this.#handleSegment(renditionName, segment),
      onDelay: (delayMs) => this.#overload.recordDelay(delayMs),
      onLogLine: (line) => this.#recordFrame(line),
    });
    this.#encoderRuns = [...this.#encoderRuns, run];
    run.finished.then(() => (this.#encoderRuns = this.#encoderRuns.filter((otherRun) => otherRun !== run)));
    return run;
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
  async #handleSegment(renditionName, segment) {
    if (segment.durationMs < MIN_SEGMENT_DURATION_MS || segment.orientation !== this.#orientation) {
      return;
    }
    try {
      if (renditionName === "standard") {
        await this.#recordSegment(segment);
      } else {
        await this.playlists[renditionName].addSegment(segment, { isRecorded: false });
      }
    } catch (error) {
      this.#logger.error({ err: error }, "segment was not stored");
    }
  }

  /** On a disk that is down to its reserve, the class goes on from memory and the recording omits that part. */
  async #recordSegment(segment) {
    if (this.#lastSegmentAt === null) {
      this.#onFirstSegment();
    }
    const isDiskFull = !hasFreeSpace(this.#context.config);
    if (isDiskFull && !this.#isDiskFull) {
      this.#logger.warn("free space is down to DISK_RESERVE_MB; the class is not being recorded");
    }
    this.#isDiskFull = isDiskFull;
    await this.playlists.standard.addSegment(segment, { isRecorded: !isDiskFull });
    this.#lastSegmentAt = this.#context.clock.getTime();
    this.#encoderProgressAt = this.#lastSegmentAt;
  }
}
