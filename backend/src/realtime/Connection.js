import { LIMITS } from "@frontbench/shared/limits.js";
import { SECOND_MS } from "@frontbench/shared/time.js";

// A client that stops reading is dropped at this backlog; it resynchronizes when it reconnects.
const MAX_BUFFERED_BYTES = 1024 * 1024;
const PING_AFTER_IDLE_MS = 15 * SECOND_MS;
const PONG_TIMEOUT_MS = 15 * SECOND_MS;

/** One authenticated WebSocket. */
export class Connection {
  #socket;
  #clock;
  #pingSentAt = null;

  constructor(socket, user, clock) {
    this.#socket = socket;
    this.#clock = clock;
    this.lastReceivedAt = clock.getTime();
    this.user = user;
    this.maxFramesPerSecond = user.role === "teacher" ? LIMITS.teacherFramesPerSecond : LIMITS.studentFramesPerSecond;
    socket.on("message", () => this.#recordActivity());
    socket.on("pong", () => this.#recordActivity());
  }

  #recordActivity() {
    this.lastReceivedAt = this.#clock.getTime();
    this.#pingSentAt = null;
  }

  /** Pings an idle connection, and terminates a half-open one, whose ping stays unanswered. */
  checkHeartbeat() {
    const currentTime = this.#clock.getTime();
    if (this.#pingSentAt !== null && currentTime - this.#pingSentAt >= PONG_TIMEOUT_MS) {
      this.#socket.terminate();
    } else if (this.#pingSentAt === null && currentTime - this.lastReceivedAt >= PING_AFTER_IDLE_MS) {
      this.#pingSentAt = currentTime;
      this.#socket.ping();
    }
  }

  get isOpen() {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  sendFrame(type, payload, requestId) {
    this.sendText(JSON.stringify({ type, requestId, payload }));
  }

  sendText(frameText) {
    if (this.#socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.#socket.terminate();
    } else if (this.isOpen) {
      this.#socket.send(frameText);
    }
  }

  close(code, reason) {
    this.#socket.close(code, reason);
  }
}
