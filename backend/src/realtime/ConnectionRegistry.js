const TOKEN_REVOKED_CLOSE_CODE = 4401;

/** The open connections by user. Services reach it as `context.connections`. */
export class ConnectionRegistry {
  #connectionsByUserId = new Map();

  addConnection(connection) {
    const userConnections = this.#connectionsByUserId.get(connection.user.id) ?? new Set();
    this.#connectionsByUserId.set(connection.user.id, userConnections.add(connection));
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
