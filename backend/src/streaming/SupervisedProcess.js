import { isDeepStrictEqual } from "node:util";

/** Keeps one FFmpeg process running with the current settings. `startProcess(settings)` returns {exited, stopProcess}. */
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
      this.#process = null;
    }
    if (!this.#process && settings) {
      const startedProcess = this.#startProcess(settings);
      startedProcess.exited.then((error) => this.#handleExit(startedProcess, error));
      this.#process = startedProcess;
      this.#settings = settings;
    }
  }

  #handleExit(exitedProcess, error) {
    // A fault that repeats on every restart is logged once.
    if (error && error.message !== this.lastError?.message) {
      this.#logger.warn(error.message);
    }
    this.lastError = error;
    if (this.#process === exitedProcess) {
      this.#process = null;
    }
  }
}
