import { SECOND_MS } from "@frontbench/shared/time.js";
import { RequestError } from "./RequestError.js";

const TOKEN_REVOKED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 8 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;
const PING_AFTER_IDLE_MS = 20 * SECOND_MS;

/**
 * The account's one WebSocket. It reconnects with backoff until `disconnect` is called.
 * Besides the server's frame types, `subscribe` takes "connection:open" and "connection:close".
 */
export class SocketClient {
  isConnected = false;
  #options;
  #socket = null;
  #listenersByType = new Map();
  #pendingRequests = new Map();
  #failureCount = 0;
  // The next step of the connection: a reconnect, a handshake timeout or a ping.
  #timer = null;

  /** `options` is {adapters, token, onUnauthenticated}. */
  constructor(options) {
    this.#options = options;
  }

  /** Connects now, unless a socket is already open or opening. */
  connect() {
    if (this.#socket) {
      return;
    }
    const { adapters, token } = this.#options;
    const socket = adapters.createSocket(`${adapters.serverUrl.replace(/^http/, "ws")}/ws`, {
      Authorization: `Bearer ${token}`,
    });
    socket.onopen = () => this.#handleOpen();
    socket.onmessage = (event) => this.#handleFrame(JSON.parse(event.data));
    socket.onclose = (event) => this.#handleClose(event.code);
    // Every error is followed by a close event.
    socket.onerror = () => {};
    this.#socket = socket;
    this.#setTimer(() => this.#scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  disconnect() {
    clearTimeout(this.#timer);
    const socket = this.#socket;
    if (socket) {
      // Android ignores close() during the handshake, and the socket then opens anyway.
      Object.assign(socket, { onopen: () => socket.close(), onmessage: null, onclose: null });
      socket.close();
      this.#socket = null;
    }
    const wasConnected = this.isConnected;
    this.isConnected = false;
    for (const requestId of [...this.#pendingRequests.keys()]) {
      this.#settleRequest(requestId, "error", { code: "NETWORK_ERROR", message: "socket closed before the response" });
    }
    if (wasConnected) {
      this.#emit("connection:close");
    }
  }

  /** Returns a function that unsubscribes. */
  subscribe(type, listener) {
    const listeners = this.#listenersByType.get(type) ?? new Set();
    this.#listenersByType.set(type, listeners.add(listener));
    return () => listeners.delete(listener);
  }

  /** Resolves with the payload of the `ack`. A retry passes the same `requestId`, so the server applies it once. */
  sendRequest(type, payload = {}, { requestId = this.#options.adapters.createUuid() } = {}) {
    if (!this.isConnected) {
      return Promise.reject(new RequestError({ code: "NETWORK_ERROR", message: "socket is not connected" }));
    }
    if (!this.#pendingRequests.has(requestId)) {
      // A missing response means that the connection is half-open.
      const request = { timer: setTimeout(() => this.#scheduleReconnect(), RESPONSE_TIMEOUT_MS) };
      request.promise = new Promise((resolve, reject) => Object.assign(request, { resolve, reject }));
      this.#pendingRequests.set(requestId, request);
      this.#socket.send(JSON.stringify({ type, requestId, payload }));
      return request.promise;
    }
    return this.#pendingRequests.get(requestId).promise;
  }

  #setTimer(callback, delayMs) {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(callback, delayMs);
  }

  #emit(type, payload) {
    [...(this.#listenersByType.get(type) ?? [])].forEach((listener) => listener(payload));
  }

  #schedulePing() {
    this.#setTimer(() => {
      this.#socket.send(JSON.stringify({ type: "connection:ping" }));
      this.#setTimer(() => this.#scheduleReconnect(), RESPONSE_TIMEOUT_MS);
    }, PING_AFTER_IDLE_MS);
  }

  #scheduleReconnect() {
    this.disconnect();
    const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** this.#failureCount);
    this.#failureCount += 1;
    // The jitter keeps a whole class from reconnecting in the same instant.
    this.#setTimer(() => this.connect(), delayMs * (0.5 + Math.random() / 2));
  }

  #handleOpen() {
    this.isConnected = true;
    this.#failureCount = 0;
    this.#schedulePing();
    this.#emit("connection:open");
  }

  #handleClose(code) {
    if (code === TOKEN_REVOKED_CLOSE_CODE) {
      this.disconnect();
      this.#options.onUnauthenticated();
    } else {
      this.#scheduleReconnect();
    }
  }

  #handleFrame({ type, requestId, payload }) {
    this.#schedulePing();
    if (type === "ack" || type === "error") {
      this.#settleRequest(requestId, type, payload);
    } else {
      this.#emit(type, payload);
    }
  }

  #settleRequest(requestId, type, payload) {
    const request = this.#pendingRequests.get(requestId);
    if (!request) {
      return;
    }
    clearTimeout(request.timer);
    this.#pendingRequests.delete(requestId);
    if (type === "ack") {
      request.resolve(payload);
    } else {
      request.reject(new RequestError(payload));
    }
  }
}
