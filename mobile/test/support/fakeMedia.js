// Stand-ins for expo-video and react-native-webrtc. Signalling reaches the real backend; no media flows.

import { EventEmitter } from "node:events";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { createFakeDownloads } from "./fakeDownloads.js";

/** `isLoadInstant()` says whether a new source is ready at once. */
export function createFakePlayer(isLoadInstant = () => true) {
  const events = new EventEmitter();

  function setPlaying(isPlaying) {
    player.playing = isPlaying;
    events.emit("playingChange", { isPlaying });
  }

  const player = {
    source: null,
    currentTime: 0,
    duration: 2700,
    playing: false,
    playbackRate: 1,
    play: jest.fn(() => setPlaying(true)),
    pause: jest.fn(() => setPlaying(false)),
    replaceAsync: jest.fn(async (source) => {
      player.source = source;
      events.emit("statusChange", { status: isLoadInstant() ? "readyToPlay" : "loading" });
    }),
    addListener(type, listener) {
      events.on(type, listener);
      return { remove: () => events.off(type, listener) };
    },
    emitEvent: (type, payload) => void events.emit(type, payload),
  };
  return player;
}

function createPeerConnectionClass(openConnections) {
  return class FakePeerConnection extends EventEmitter {
    connectionState = "new";
    kinds = [];
    addEventListener = this.on;

    addTransceiver(trackOrKind, { direction }) {
      this.direction = direction;
      this.kinds.push(trackOrKind.kind ?? trackOrKind);
      return {
        sender: { track: trackOrKind, getParameters: () => ({ encodings: [{}] }), setParameters: async () => {} },
      };
    }

    async createOffer() {
      const mediaSections = this.kinds.map((kind) => `m=${kind} 9 UDP/TLS/RTP/SAVPF 96\r\n`);
      return { type: "offer", sdp: `v=0\r\n${mediaSections.join("")}` };
    }

    async setLocalDescription() {}

    async setRemoteDescription() {
      openConnections.add(this);
      this.setConnectionState("connected");
    }

    setConnectionState(connectionState) {
      this.connectionState = connectionState;
      this.emit("connectionstatechange");
    }

    close() {
      openConnections.delete(this);
    }
  };
}

export function createFakeMedia() {
  const deniedPermissions = new Set();
  const openTracks = new Set();
  const openConnections = new Set();
  const mountedPlayers = new Set();
  const downloads = createFakeDownloads();
  let isLoadInstant = true;

  async function getUserMedia({ video }) {
    if (deniedPermissions.has(video ? "camera" : "microphone")) {
      throw Object.assign(new Error("Permission denied."), { name: "SecurityError" });
    }
    const track = { kind: video ? "video" : "audio", enabled: true, applyConstraints: jest.fn(async () => {}) };
    openTracks.add(track);
    return { getTracks: () => [track] };
  }

  function useVideoPlayer() {
    const [player] = useState(() => createFakePlayer(() => isLoadInstant));
    useEffect(() => {
      mountedPlayers.add(player);
      return () => void mountedPlayers.delete(player);
    }, [player]);
    return player;
  }

  return {
    ...downloads,
    adapters: {
      ...downloads.adapters,
      clipboard: { setStringAsync: jest.fn(async () => true) },
      keepAwake: { activateKeepAwakeAsync: jest.fn(async () => {}), deactivateKeepAwake: jest.fn(async () => {}) },
      inCallManager: { start: jest.fn(), stop: jest.fn() },
      useVideoPlayer,
      VideoView: () => <View testID="video-view" />,
      mediaDevices: { getUserMedia },
      mediaPermissions: { query: async ({ name }) => (deniedPermissions.has(name) ? "denied" : "granted") },
      releaseStream: (stream) => stream.getTracks().forEach((track) => openTracks.delete(track)),
      RTCPeerConnection: createPeerConnectionClass(openConnections),
      StreamView: () => <View testID="stream-view" />,
    },
    /** Holds "camera" or "microphone" while the user denies it. */
    deniedMediaPermissions: deniedPermissions,
    /** From now on a player stays loading until the test emits its `statusChange`. */
    delayVideoLoading() {
      isLoadInstant = false;
    },
    getPlayer: () => [...mountedPlayers].at(-1),
    getOpenTrack: (kind) => [...openTracks].find((track) => track.kind === kind),
    /** `direction` is "sendonly" or "recvonly". */
    getPeerConnection: (direction) => [...openConnections].find((connection) => connection.direction === direction),
  };
}
