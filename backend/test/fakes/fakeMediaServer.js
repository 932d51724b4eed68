import { randomUUID } from "node:crypto";
import { createMediaServer } from "../../src/adapters/mediaServer.js";

/** MediaMTX's bookkeeping without media. A WHIP offer becomes its path's publisher at once. */
export function createFakeMediaServer() {
  const { buildRtspUrl, buildRtmpUrl } = createMediaServer({
    rtspUrl: "rtsp://media.test",
    rtmpUrl: "rtmp://media.test",
  });
  const publishersByPath = new Map();
  const connectionsById = new Map();
  let isReachable = true;

  const whileReachable =
    (handleRequest) =>
    async (...parameters) => {
      if (!isReachable) {
        throw new Error("the fake media server is unreachable");
      }
      return handleRequest(...parameters);
    };

  function acceptOffer({ action, path, token, offer }) {
    const id = randomUUID();
    connectionsById.set(id, { id, action, path, query: `token=${token}` });
    if (action === "publish") {
      publishersByPath.set(path, {
        id,
        isWebRtc: true,
        hasVideo: offer.includes("m=video"),
        hasAudio: offer.includes("m=audio"),
      });
    }
    return { status: 201, connectionId: id, body: "v=0\r\n" };
  }

  function closeConnection({ id, path }) {
    connectionsById.delete(id);
    if (publishersByPath.get(path)?.id === id) {
      publishersByPath.set(path, null);
    }
  }

  return {
    buildRtspUrl,
    buildRtmpUrl,
    listPaths: whileReachable(() => new Map(publishersByPath)),
    addPath: whileReachable((path) => publishersByPath.set(path, null)),
    deletePath: whileReachable((path) => publishersByPath.delete(path)),
    listConnections: whileReachable(() => [...connectionsById.values()]),
    closeConnection: whileReachable(closeConnection),
    sendOffer: whileReachable(acceptOffer),

    publishersByPath,
    connectionsById,
    /** Loses every path and connection, and fails each request until `startServer`. */
    stopServer() {
      isReachable = false;
      publishersByPath.clear();
      connectionsById.clear();
    },
    startServer() {
      isReachable = true;
    },
  };
}
