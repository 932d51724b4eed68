/** The connections that have joined each session. Services reach it as `context.liveClasses`. */
export class LiveClassRegistry {
  // Session id -> {student, teacher}, each a Map of user id -> Set of connections.
  #roomsBySessionId = new Map();

  constructor(clock) {
    /** Nobody could have joined before this time. */
    this.createdAt = clock.getTime();
  }

  #getConnectionsByUserId(sessionId, role) {
    return this.#roomsBySessionId.get(sessionId)?.[role] ?? new Map();
  }

  /** Returns true when this is the user's first connection in the session. */
  addConnection(sessionId, connection) {
    if (!this.#roomsBySessionId.has(sessionId)) {
      this.#roomsBySessionId.set(sessionId, { student: new Map(), teacher: new Map() });
    }
    const { id: userId, role } = connection.user;
    const connectionsByUserId = this.#getConnectionsByUserId(sessionId, role);
    const isFirstConnection = !connectionsByUserId.has(userId);
    connectionsByUserId.set(userId, (connectionsByUserId.get(userId) ?? new Set()).add(connection));
    return isFirstConnection;
  }

  /** Returns true when this was the user's last connection in the session. */
  removeConnection(sessionId, connection) {
    const { id: userId, role } = connection.user;
    const connectionsByUserId = this.#getConnectionsByUserId(sessionId, role);
    const userConnections = connectionsByUserId.get(userId);
    if (!userConnections?.delete(connection) || userConnections.size > 0) {
      return false;
    }
    connectionsByUserId.delete(userId);
    return true;
  }

  removeSession(sessionId) {
    this.#roomsBySessionId.delete(sessionId);
  }

  hasConnection(sessionId, connection) {
    const { id: userId, role } = connection.user;
    return this.#getConnectionsByUserId(sessionId, role).get(userId)?.has(connection) ?? false;
  }

  getJoinedSessionIds(connection) {
    return [...this.#roomsBySessionId.keys()].filter((sessionId) => this.hasConnection(sessionId, connection));
  }

  getConnections(sessionId, roles = ["teacher", "student"]) {
    return roles
      .flatMap((role) => [...this.#getConnectionsByUserId(sessionId, role).values()])
      .flatMap((userConnections) => [...userConnections]);
  }

  getStudentIds(sessionId) {
    return [...this.#getConnectionsByUserId(sessionId, "student").keys()];
  }

  countUsers(sessionId, role) {
    return this.#getConnectionsByUserId(sessionId, role).size;
  }
}
