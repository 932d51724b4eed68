import { SECOND_MS } from "@frontbench/shared/time.js";

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_STEP_MS = 500;
const MAX_RETRY_DELAY_MS = 2 * SECOND_MS;
// A little above what the class receives; more would only use the teacher's data.
const MAX_VIDEO_BITRATE = 900_000;

export const DISCONNECTED_STATE = { isConnected: false, connectionId: null, remoteStream: null, failureCount: 0 };

/** On a slow network, writing on a board stays legible and the frame rate drops. */
function limitVideoSender(sender) {
  const parameters = sender.getParameters();
  parameters.degradationPreference = "maintain-resolution";
  parameters.encodings.forEach((encoding) => Object.assign(encoding, { maxBitrate: MAX_VIDEO_BITRATE }));
  return sender.setParameters(parameters);
}

/**
 * A WHIP connection that sends `tracks`, or a WHEP connection that receives `receivedKinds`. It reconnects until it
 * is stopped. The offer needs no ICE candidates: the server's address is public, and it learns ours from our checks.
 */
export class MediaConnection {
  #account;
  #options;
  #state = DISCONNECTED_STATE;
  #peerConnection = null;
  #connectionUrl = null;
  #timer = null;

  constructor(account, { url, tracks = [], receivedKinds = [], onStateChange }) {
    this.#account = account;
    this.#options = { url, tracks, receivedKinds, onStateChange };
  }

  startConnection() {
    const peerConnection = new this.#account.adapters.RTCPeerConnection({ bundlePolicy: "max-bundle" });
    this.#peerConnection = peerConnection;
    this.#timer = setTimeout(() => this.#retryConnection(), CONNECT_TIMEOUT_MS);
    const ignoreStaleEvents = (handleEvent) => (event) => this.#peerConnection === peerConnection && handleEvent(event);

    peerConnection.addEventListener(
      "connectionstatechange",
      ignoreStaleEvents(() => this.#handleConnectionState(peerConnection.connectionState)),
    );
    peerConnection.addEventListener(
      "track",
      ignoreStaleEvents((event) => this.#handleTrack(event)),
    );
    this.#negotiateSession(peerConnection).catch(ignoreStaleEvents((error) => this.#handleNegotiationError(error)));
  }

  stopConnection() {
    this.#closePeerConnection();
    this.#updateState(DISCONNECTED_STATE);
  }

  async #negotiateSession(peerConnection) {
    const { url, tracks, receivedKinds } = this.#options;
    const senders = tracks.map((track) => peerConnection.addTransceiver(track, { direction: "sendonly" }).sender);
    receivedKinds.forEach((kind) => peerConnection.addTransceiver(kind, { direction: "recvonly" }));
    const offer = await peerConnection.createOffer();
    await peerConnection.setLocalDescription(offer);
    await Promise.all(senders.filter((sender) => sender.track.kind === "video").map(limitVideoSender));

    const { answer, connectionUrl } = await this.#account.httpClient.postSdpOffer(url, offer.sdp);
    if (this.#peerConnection === peerConnection) {
      this.#connectionUrl = connectionUrl;
      this.#updateState({ connectionId: connectionUrl.split("/").pop() });
      await peerConnection.setRemoteDescription({ type: "answer", sdp: answer });
    }
  }

  /** MediaMTX refuses a whole offer whose video section lacks the teacher's codec, as on a phone without H.264. */
  #handleNegotiationError(error) {
    if (error.code === "SDP_OFFER_INVALID") {
      this.#options.receivedKinds = this.#options.receivedKinds.filter((kind) => kind === "audio");
    }
    this.#retryConnection();
  }

  /** Received audio plays by itself; only video needs a view. */
  #handleTrack({ track, streams }) {
    if (track.kind === "video") {
      this.#updateState({ remoteStream: streams[0] });
    }
  }

  /** "disconnected" follows seconds without packets, and a new connection is faster than waiting for "failed". */
  #handleConnectionState(connectionState) {
    if (connectionState === "connected") {
      clearTimeout(this.#timer);
      this.#updateState({ isConnected: true, failureCount: 0 });
    } else if (["disconnected", "failed", "closed"].includes(connectionState)) {
      this.#retryConnection();
    }
  }

  #retryConnection() {
    const failureCount = this.#state.failureCount + 1;
    this.#closePeerConnection();
    this.#timer = setTimeout(() => this.startConnection(), Math.min(failureCount * RETRY_STEP_MS, MAX_RETRY_DELAY_MS));
    this.#updateState({ ...DISCONNECTED_STATE, failureCount });
  }

  #closePeerConnection() {
    clearTimeout(this.#timer);
    this.#peerConnection?.close();
    this.#peerConnection = null;
    if (this.#connectionUrl) {
      // If this request fails, the server's side is gone already or will time out.
      this.#account.httpClient.delete(this.#connectionUrl).catch(() => {});
      this.#connectionUrl = null;
    }
  }

  #updateState(changes) {
    this.#state = { ...this.#state, ...changes };
    this.#options.onStateChange(this.#state);
  }
}
