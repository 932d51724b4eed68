import { useEffect, useRef } from "react";
import { View } from "react-native";
import { browserDownloadAdapters } from "./browserDownloadAdapters.js";
import { useVideoPlayer, VideoView } from "./browserVideoPlayer.js";

/** A phone plays received audio by itself; a browser needs an element for it. */
class AudiblePeerConnection extends RTCPeerConnection {
  #audioElement = Object.assign(document.createElement("audio"), { autoplay: true });

  constructor(configuration) {
    super(configuration);
    this.addEventListener("track", ({ track }) => {
      if (track.kind === "audio") {
        this.#audioElement.srcObject = new MediaStream([track]);
        document.body.append(this.#audioElement);
      }
    });
  }

  close() {
    this.#audioElement.remove();
    super.close();
  }
}

function StreamView({ stream, mirror, style }) {
  const videoRef = useRef(null);
  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);
  const videoStyle = { position: "absolute", width: "100%", height: "100%", transform: mirror ? "scaleX(-1)" : "none" };
  return (
    <View style={style}>
      <video ref={videoRef} autoPlay muted playsInline style={videoStyle} />
    </View>
  );
}

export const browserMediaAdapters = {
  ...browserDownloadAdapters,
  clipboard: { setStringAsync: (text) => navigator.clipboard.writeText(text) },
  keepAwake: { activateKeepAwakeAsync: async () => {}, deactivateKeepAwake: async () => {} },
  inCallManager: { start() {}, stop() {} },
  useVideoPlayer,
  VideoView,
  mediaDevices: navigator.mediaDevices,
  // A hidden tab keeps its devices, and "granted" would make the app reopen them on every tab switch.
  mediaPermissions: { query: async () => "prompt" },
  releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
  RTCPeerConnection: AudiblePeerConnection,
  StreamView,
};
