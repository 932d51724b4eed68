// Import files are parsed in a child process, so that a large one cannot stall the server or exhaust its memory.
// A worker thread would not do: one large allocation past its heap limit aborts the whole process.

import { fork } from "node:child_process";
import os from "node:os";
import { ApiError } from "../errors.js";

const MAIN_MODULE_URL = new URL("./importProcessMain.js", import.meta.url);
const DEFAULT_LIMITS = { timeoutMs: 25_000, heapMegabytes: 256, queueLength: 8 };
// An import usually follows its preview, so the process waits this long before it frees its memory.
const IDLE_TIMEOUT_MS = 30_000;

function createLimitError(limit) {
  return new ApiError(413, "IMPORT_TOO_COMPLEX", `reading the file exceeds the limit of ${limit}`);
}

/** Parses one file at a time. The child process starts on demand, and never keeps the server's process alive. */
export class ImportProcess {
  #limits;
  #child = null;
  #idleTimer;
  #lastTask = Promise.resolve();
  #taskCount = 0;

  constructor(limits) {
    this.#limits = { ...DEFAULT_LIMITS, ...limits };
  }

  async parseFile(readerName, fileBytes, options) {
    if (this.#taskCount >= this.#limits.queueLength) {
      throw new ApiError(
        429,
        "RATE_LIMITED",
        `the limit of ${this.#limits.queueLength} waiting import files is reached`,
      );
    }
    this.#taskCount += 1;
    const task = this.#lastTask.then(() => this.#runTask({ readerName, fileBytes, options }));
    this.#lastTask = Promise.allSettled([task]).then(() => (this.#taskCount -= 1));
    return task;
  }

  async #runTask(message) {
    clearTimeout(this.#idleTimer);
    if (!this.#child?.connected) {
      this.#startChild();
    }
    const { result, apiError, error } = await this.#sendMessage(message).catch((processError) => {
      this.#stopChild();
      throw processError;
    });
    this.#idleTimer = setTimeout(() => this.#stopChild(), IDLE_TIMEOUT_MS).unref();
    if (apiError) {
      throw new ApiError(apiError.status, apiError.code, apiError.message, apiError.details);
    }
    if (error) {
      throw error;
    }
    return result;
  }

  #startChild() {
    this.#child = fork(MAIN_MODULE_URL, {
      execArgv: [`--max-old-space-size=${this.#limits.heapMegabytes}`],
      serialization: "advanced",
      // The child reads untrusted files, so it gets none of the server's secrets.
      env: {},
      stdio: "ignore",
    });
    this.#child.unref();
    this.#child.channel?.unref();
    if (this.#child.pid) {
      os.setPriority(this.#child.pid, Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));
    }
  }

  #stopChild() {
    this.#child?.kill("SIGKILL");
    this.#child = null;
  }

  /** Resolves with the child's reply. */
  #sendMessage(message) {
    const child = this.#child;
    const { timeoutMs, heapMegabytes } = this.#limits;
    let timer;
    const reply = new Promise((resolve, reject) => {
      timer = setTimeout(() => reject(createLimitError(`${timeoutMs / 1000} s`)), timeoutMs);
      child.on("message", resolve);
      child.on("error", reject);
      // V8 and the kernel both end a process that is out of memory with a signal.
      child.on("exit", (exitCode, signal) =>
        reject(
          signal
            ? createLimitError(`${heapMegabytes} MB of memory`)
            : new Error(`import process exited with code ${exitCode}`),
        ),
      );
      child.send(message, (error) => error && reject(error));
    });
    return reply.finally(() => {
      clearTimeout(timer);
      ["message", "error", "exit"].forEach((eventName) => child.removeAllListeners(eventName));
    });
  }
}

const sharedProcess = new ImportProcess();

/** Resolves to the result of the function `readerName` of readers.js, or rejects with its error. */
export function parseImportFile(readerName, fileBytes, options) {
  return sharedProcess.parseFile(readerName, fileBytes, options);
}
