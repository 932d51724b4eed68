// The client of MediaMTX: its control API, and its WHIP and WHEP endpoints.

const API_TIMEOUT_MS = 3000;
const SIGNALLING_TIMEOUT_MS = 10_000;
const MAX_LIST_LENGTH = 10_000;
const CONNECTION_RESOURCES = ["webrtcsessions", "rtmpconns"];
const VIDEO_CODECS = ["AV1", "H264", "H265", "VP8", "VP9"];
const ALWAYS_AVAILABLE_AUDIO = { alwaysAvailable: true, alwaysAvailableTracks: [{ codec: "Opus" }] };

function parsePublisher({ source, tracks }) {
  if (!source) {
    return null;
  }
  return {
    id: source.id,
    isWebRtc: source.type === "webRTCSession",
    hasVideo: tracks.some((codec) => VIDEO_CODECS.includes(codec)),
    hasAudio: tracks.some((codec) => !VIDEO_CODECS.includes(codec)),
  };
}

export function createMediaServer({ apiUrl, webrtcUrl, rtspUrl, rtmpUrl }) {
  const buildUrl = (origin, path, token) => new URL(`/${path}?token=${token}`, origin).href;

  /** Resolves with null for 404: the connection or path is gone already, or the protocol is disabled. */
  async function sendApiRequest(method, urlPath, body) {
    const response = await fetch(new URL(`/v3/${urlPath}`, apiUrl), {
      method,
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(API_TIMEOUT_MS),
    });
    const responseText = await response.text();
    if (response.status === 404) {
      return null;
    }
    if (!response.ok) {
      throw new Error(`MediaMTX answered ${method} ${urlPath} with status ${response.status}: ${responseText}`);
    }
    return JSON.parse(responseText);
  }

  async function listItems(resource) {
    return (await sendApiRequest("GET", `${resource}/list?itemsPerPage=${MAX_LIST_LENGTH}`))?.items ?? [];
  }

  async function listResourceConnections(resource) {
    const connections = (await listItems(resource)).filter(({ state }) => state !== "idle");
    return connections.map(({ id, path, query, state }) => ({ resource, id, path, query, action: state }));
  }

  return {
    /** Resolves with a Map from each path to its publisher, {id, isWebRtc, hasVideo, hasAudio}, or to null. */
    async listPaths() {
      return new Map((await listItems("paths")).map((item) => [item.name, parsePublisher(item)]));
    },

    /** An always-available path carries silence while nobody publishes, so its readers stay connected. */
    addPath: (path, { isAlwaysAvailable }) =>
      sendApiRequest("POST", `config/paths/replace/${path}`, isAlwaysAvailable ? ALWAYS_AVAILABLE_AUDIO : {}),

    deletePath: (path) => sendApiRequest("DELETE", `config/paths/delete/${path}`),

    /** Lists the connections of phones and OBS, including WebRTC connections that are still in their handshake. */
    listConnections: async () => (await Promise.all(CONNECTION_RESOURCES.map(listResourceConnections))).flat(),

    closeConnection: ({ resource, id }) => sendApiRequest("POST", `${resource}/kick/${id}`),

    /** `action` is "publish" (WHIP) or "read" (WHEP). With status 201, `body` is the SDP answer. */
    async sendOffer({ action, path, token, offer }) {
      const response = await fetch(buildUrl(webrtcUrl, `${path}/${action === "publish" ? "whip" : "whep"}`, token), {
        method: "POST",
        headers: { "Content-Type": "application/sdp" },
        body: offer,
        signal: AbortSignal.timeout(SIGNALLING_TIMEOUT_MS),
      });
      return { status: response.status, connectionId: response.headers.get("ID"), body: await response.text() };
    },

    buildRtspUrl: (path, token) => buildUrl(rtspUrl, path, token),
    buildRtmpUrl: (path, token) => buildUrl(rtmpUrl, path, token),
  };
}
