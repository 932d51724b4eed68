import { isDeepStrictEqual } from "node:util";

/** Keeps at most one FFmpeg process running. `startProcess(settings)` returns the result of startFfmpegProcess. */
export class SupervisedProcess {
  #startProcess;
  #logger;
  #process = null;
  #settings = null;
  lastError = null;

  constructor(startProcess, logger) {
    this.#startProcess = startProcess;
    this.#logger = logger;
  }

  /** Starts the process if it has exited, restarts it if `settings` differ, and stops it if they are null. */
  async applySettings(settings) {
    if (this.#process && !isDeepStrictEqual(settings, this.#settings)) {
      await this.#process.stopProcess();
    }
    if (!this.#process && settings) {
      this.#settings = settings;
      this.#process = this.#startProcess(settings);
      this.#process.exited.then((error) => this.#handleExit(error));
    }
  }

  #handleExit(error) {
    // A fault that repeats on every restart is logged once.
    if (error && error.message !== this.lastError?.message) {
      this.#logger.warn(error.message);
    }
    this.lastError = error;
    this.#process = null;
  }
}
