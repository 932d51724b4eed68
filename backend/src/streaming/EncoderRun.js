import { randomUUID } from "node:crypto";
import path from "node:path";
import { createInterface } from "node:readline";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { buildEncoderArguments } from "./ffmpegArguments.js";

const PCM_BLOCK_MS = 20;
// An encoder that keeps up is behind by its unfinished segment and little more.
const DRAINED_BACKLOG_MS = 1.5 * SECOND_MS;
const DRAIN_STALL_TIMEOUT_MS = 5 * SECOND_MS;

/** Writes audio at the rate of real time, and catches up after a late timer. Returns the interval timer. */
function startPcmWriter(stdin, readAudio) {
  let nextBlockTime = performance.now();
  return setInterval(() => {
    while (nextBlockTime <= performance.now()) {
      stdin.write(readAudio(PCM_BLOCK_MS));
      nextBlockTime += PCM_BLOCK_MS;
    }
  }, PCM_BLOCK_MS);
}

/** One encoder process, whose segments share a timeline and a frame size. */
export class EncoderRun {
  hasExited = false;
  #id = randomUUID();
  #clock;
  #options;
  #encoder;
  #pcmTimer = null;
  #segmentsHandled;
  #timelineStartedAt;
  #encodedUntil = null;
  #progressAt = 0;
  #stopRequestedAt = null;

  /**
   * `options.onSegment(renditionName, segment)` must not reject. Its calls do not overlap, and they start after
   * `options.previousRun` has finished, so a new run can read the source while that one drains.
   */
  constructor({ clock, startFfmpeg }, { previousRun, ...options }) {
    this.#clock = clock;
    this.#options = options;
    this.#timelineStartedAt = clock.getTime();
    this.#segmentsHandled = previousRun?.finished ?? Promise.resolve();

    // Under `npm run dev`, Expo would take a .ts file for TypeScript and write a tsconfig.json.
    const getPathPattern = (renditionName) =>
      path.join(options.getDirectory(renditionName), `${renditionName}-${this.#id}-%d.mpegts`);
    this.#encoder = startFfmpeg(buildEncoderArguments({ ...options.settings, getPathPattern }), {
      onLogLine: (line) => {
        this.#progressAt = clock.getTime();
        // The frames of a backlog say nothing about the camera's present state.
        if (this.#stopRequestedAt === null) {
          options.onLogLine(line);
        }
      },
    });
    createInterface({ input: this.#encoder.stdout }).on("line", (line) => this.#handleSegmentLine(line));

    this.exited = this.#encoder.exited;
    /** Resolves once the process has exited and its last segment has been handled. */
    this.finished = this.exited.then(() => {
      this.hasExited = true;
      clearInterval(this.#pcmTimer);
      return this.#segmentsHandled;
    });
  }

  /**
   * To be called when the encoder connects to MediaMTX. That instant is time zero of the teacher's tracks, so starting
   * the student's audio there keeps the two voices aligned.
   */
  startTimeline() {
    if (this.#pcmTimer === null && !this.hasExited) {
      this.#timelineStartedAt = this.#clock.getTime();
      this.#pcmTimer = startPcmWriter(this.#encoder.stdin, this.#options.readStudentAudio);
    }
  }

  /** Does not wait for an encoder that is behind, which runs on until it has encoded the class up to this moment. */
  stopProcess() {
    this.#stopRequestedAt = this.#clock.getTime();
    clearInterval(this.#pcmTimer);
    this.#encoder.stdin.end();
    return this.killIfDrained();
  }

  /** After `stopProcess`, kills the process once it has caught up or has stopped making progress. */
  async killIfDrained() {
    if (this.#stopRequestedAt === null) {
      return;
    }
    const hasBacklog = this.#encodedUntil !== null && this.#stopRequestedAt - this.#encodedUntil > DRAINED_BACKLOG_MS;
    if (!hasBacklog || this.#clock.getTime() - this.#progressAt > DRAIN_STALL_TIMEOUT_MS) {
      await this.killProcess();
    }
  }

  killProcess() {
    return this.#encoder.stopProcess();
  }

  #handleSegmentLine(line) {
    const [fileName, startSeconds, endSeconds] = line.split(",");
    const [renditionName] = fileName.split("-");
    const segment = {
      runId: this.#id,
      fileName,
      startedAt: this.#timelineStartedAt + Math.round(startSeconds * SECOND_MS),
      durationMs: Math.round((endSeconds - startSeconds) * SECOND_MS),
      orientation: this.#options.settings.orientation,
    };
    this.#segmentsHandled = this.#segmentsHandled.then(() => this.#options.onSegment(renditionName, segment));
    if (renditionName === "standard") {
      this.#recordProgress(segment.startedAt + segment.durationMs);
    }
  }

  #recordProgress(encodedUntil) {
    this.#encodedUntil = encodedUntil;
    this.#progressAt = this.#clock.getTime();
    if (this.#stopRequestedAt === null) {
      this.#options.onDelay(this.#progressAt - encodedUntil);
    }
    this.killIfDrained();
  }
}
