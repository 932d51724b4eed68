import { STATUS_CODES } from "node:http";
import { LIMITS } from "@frontbench/shared/limits.js";
import { WebSocketServer } from "ws";
import { ApiError, toApiError } from "../errors.js";
import { authenticateBearer } from "../services/accounts/tokens.service.js";
import { Connection } from "./Connection.js";
import { DISCONNECT_HANDLERS } from "./events.js";
import { handleFrame } from "./handleFrame.js";

const GOING_AWAY_CLOSE_CODE = 1001;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 2000;

function authenticateUpgrade(context, request) {
  if (request.url.split("?")[0] !== "/ws") {
    throw new ApiError(404, "NOT_FOUND", "the WebSocket path is /ws");
  }
  return authenticateBearer(context, request.headers.authorization);
}

function rejectUpgrade(tcpSocket, apiError) {
  const body = JSON.stringify(apiError);
  tcpSocket.on("error", () => tcpSocket.destroy());
  tcpSocket.end(
    `HTTP/1.1 ${apiError.status} ${STATUS_CODES[apiError.status]}\r\nConnection: close\r\n` +
      `Content-Type: application/json\r\nContent-Length: ${Buffer.byteLength(body)}\r\n\r\n${body}`,
    () => tcpSocket.destroy(),
  );
}

function handleClose(context, connection) {
  context.connections.removeConnection(connection);
  // Queued behind the connection's own frames, so that a join is never handled after its disconnect.
  context.database
    .runInGroupCommit(() => DISCONNECT_HANDLERS.forEach((handleDisconnect) => handleDisconnect(context, connection)))
    .catch((error) => context.logger.error({ userId: connection.user.id, err: error }, "disconnect handler failed"));
}

function acceptSocket(context, socket, user) {
  const connection = new Connection(socket, user, context.clock);
  context.connections.addConnection(connection);
  socket.on("message", (data) => {
    // A closing socket still delivers frames, and its token may be revoked.
    if (connection.isOpen) {
      handleFrame(context, connection, data.toString());
    }
  });
  socket.on("error", (error) => context.logger.debug({ userId: user.id, code: error.code }, "socket error"));
  socket.on("close", () => handleClose(context, connection));
}

export function attachSocketServer(httpServer, context) {
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: LIMITS.socketFrameBytes,
    closeTimeout: CLOSE_HANDSHAKE_TIMEOUT_MS,
  });

  httpServer.on("upgrade", (request, tcpSocket, head) => {
    try {
      const user = authenticateUpgrade(context, request);
      webSocketServer.handleUpgrade(request, tcpSocket, head, (socket) => acceptSocket(context, socket, user));
    } catch (error) {
      rejectUpgrade(tcpSocket, toApiError(error));
    }
  });

  async function closeSockets() {
    const allClosed = new Promise((resolve) => webSocketServer.close(resolve));
    webSocketServer.clients.forEach((socket) => socket.close(GOING_AWAY_CLOSE_CODE, "server stopping"));
    await allClosed;
  }

  return { closeSockets };
}
