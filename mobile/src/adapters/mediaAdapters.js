import * as Clipboard from "expo-clipboard";
import * as KeepAwake from "expo-keep-awake";
import { useVideoPlayer, VideoView } from "expo-video";
import InCallManager from "react-native-incall-manager";
import { mediaDevices, permissions, RTCPeerConnection, RTCView } from "react-native-webrtc";
import { downloadAdapters } from "./downloadAdapters.js";

function StreamView({ stream, ...props }) {
  return <RTCView streamURL={stream.toURL()} objectFit="contain" {...props} />;
}

export const mediaAdapters = {
  ...downloadAdapters,
  clipboard: Clipboard,
  keepAwake: KeepAwake,
  inCallManager: InCallManager,
  useVideoPlayer,
  VideoView,
  mediaDevices,
  mediaPermissions: permissions,
  // Stopping the tracks would leave the native camera allocated.
  releaseStream: (stream) => stream.release(),
  RTCPeerConnection,
  StreamView,
};
