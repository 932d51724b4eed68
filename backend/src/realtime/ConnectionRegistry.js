import { LIMITS } from "@frontbench/shared/limits.js";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { ChangeLog } from "./ChangeLog.js";

const TOKEN_REVOKED_CLOSE_CODE = 4401;
const TOO_MANY_SOCKETS_CLOSE_CODE = 4409;

/** The open connections by user. Services reach it as `context.connections`. */
export class ConnectionRegistry {
  changeLog = new ChangeLog();
  #connectionsByUserId = new Map();
  // An entry outlives the user's connections, so that a reconnect does not reset the count.
  #frameWindowsByUserId = new Map();

  /** Closes the user's oldest connection when there are too many. */
  addConnection(connection) {
    const userConnections = this.#connectionsByUserId.get(connection.user.id) ?? new Set();
    this.#connectionsByUserId.set(connection.user.id, userConnections.add(connection));
    const openConnections = [...userConnections].filter(({ isOpen }) => isOpen);
    if (openConnections.length > LIMITS.socketsPerUser) {
      openConnections[0].close(TOO_MANY_SOCKETS_CLOSE_CODE, `the limit is ${LIMITS.socketsPerUser} sockets for a user`);
    }
  }

  /** Counts a received frame, and returns the user's count for the current one-second window. */
  countFrame(userId, currentTime) {
    let frameWindow = this.#frameWindowsByUserId.get(userId);
    if (!frameWindow || Math.abs(currentTime - frameWindow.startTime) >= SECOND_MS) {
      frameWindow = { startTime: currentTime, frameCount: 0 };
      this.#frameWindowsByUserId.set(userId, frameWindow);
    }
    frameWindow.frameCount += 1;
    return frameWindow.frameCount;
  }

  removeConnection(connection) {
    const userConnections = this.#connectionsByUserId.get(connection.user.id);
    userConnections.delete(connection);
    if (userConnections.size === 0) {
      this.#connectionsByUserId.delete(connection.user.id);
    }
  }

  getUserConnections(userId) {
    return [...(this.#connectionsByUserId.get(userId) ?? [])];
  }

  /** Serializes the frame once for all `connections`. */
  sendToConnections(connections, type, payload) {
    const frameText = JSON.stringify({ type, payload });
    for (const connection of connections) {
      connection.sendText(frameText);
    }
  }

  sendToUsers(userIds, type, payload) {
    this.changeLog.recordFrame(userIds, type, payload);
    const connections = userIds.flatMap((userId) => this.getUserConnections(userId));
    this.sendToConnections(connections, type, payload);
  }

  checkHeartbeats() {
    for (const userConnections of this.#connectionsByUserId.values()) {
      userConnections.forEach((connection) => connection.checkHeartbeat());
    }
  }

  /** Closes each of the user's connections for which `isRevoked(tokenHash)` is true. */
  closeRevokedConnections(userId, isRevoked) {
    for (const connection of this.getUserConnections(userId)) {
      if (isRevoked(connection.user.tokenHash)) {
        connection.close(TOKEN_REVOKED_CLOSE_CODE, "token revoked");
      }
    }
  }
}
