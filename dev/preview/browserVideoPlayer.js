// The part of expo-video that the app uses. Its own web build leaves HLS to the browser, so this one uses hls.js.

import HlsClient from "hls.js";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";

const STATUSES_BY_EVENT = {
  loadstart: "loading",
  waiting: "loading",
  canplay: "readyToPlay",
  playing: "readyToPlay",
  error: "error",
};

class BrowserVideoPlayer {
  element = document.createElement("video");
  #events = new EventTarget();
  #hlsClient = null;

  constructor() {
    const { element } = this;
    element.style.cssText = "position: absolute; width: 100%; height: 100%; object-fit: contain";
    for (const [eventName, status] of Object.entries(STATUSES_BY_EVENT)) {
      element.addEventListener(eventName, () => this.#emitEvent("statusChange", { status }));
    }
    for (const eventName of ["play", "pause"]) {
      element.addEventListener(eventName, () => this.#emitEvent("playingChange", { isPlaying: this.playing }));
    }
    element.addEventListener("ratechange", () =>
      this.#emitEvent("playbackRateChange", { playbackRate: element.playbackRate }),
    );
    element.addEventListener("timeupdate", () => {
      const { currentTime, buffered } = element;
      const bufferedPosition = buffered.length > 0 ? buffered.end(buffered.length - 1) : 0;
      this.#emitEvent("timeUpdate", { currentTime, bufferedPosition });
    });
  }

  get duration() {
    return this.element.duration;
  }

  get playing() {
    return !this.element.paused;
  }

  set playbackRate(rate) {
    Object.assign(this.element, { playbackRate: rate, defaultPlaybackRate: rate });
  }

  set currentTime(seconds) {
    this.element.currentTime = seconds;
  }

  addListener(type, listener) {
    const handleEvent = (event) => listener(event.detail);
    this.#events.addEventListener(type, handleEvent);
    return { remove: () => this.#events.removeEventListener(type, handleEvent) };
  }

  async replaceAsync({ uri, contentType }) {
    this.unloadSource();
    if (contentType !== "hls") {
      this.element.src = uri;
      return;
    }
    this.#hlsClient = new HlsClient({ enableWorker: false });
    this.#hlsClient.on(HlsClient.Events.ERROR, (_event, { fatal }) => fatal && this.#reportLoadError());
    this.#hlsClient.loadSource(uri);
    this.#hlsClient.attachMedia(this.element);
  }

  play() {
    this.element.play().catch((error) => console.info(`Playback did not start: ${error.name}`));
  }

  pause() {
    this.element.pause();
  }

  unloadSource() {
    this.#hlsClient?.destroy();
    this.#hlsClient = null;
    this.element.onwaiting = null;
    this.element.removeAttribute("src");
    this.element.load();
  }

  /** A browser pauses a video that leaves the document, as it does on the way to full screen. */
  attachElement(container, hasControls) {
    Object.assign(this.element, { controls: hasControls, crossOrigin: "anonymous" });
    container.append(this.element);
    if (this.#hlsClient) {
      this.play();
    }
  }

  /** As on Android, a failed request becomes an error only when the buffer has been played. */
  #reportLoadError() {
    const emitError = () => this.#emitEvent("statusChange", { status: "error" });
    if (this.element.readyState < this.element.HAVE_FUTURE_DATA) {
      emitError();
    } else {
      this.element.onwaiting = emitError;
    }
  }

  #emitEvent(type, detail) {
    this.#events.dispatchEvent(new CustomEvent(type, { detail }));
  }
}

export function useVideoPlayer() {
  const [player] = useState(() => new BrowserVideoPlayer());
  useEffect(() => () => player.unloadSource(), [player]);
  return player;
}

export function VideoView({ player, nativeControls, style }) {
  const containerRef = useRef(null);
  useEffect(() => player.attachElement(containerRef.current, nativeControls), [player, nativeControls]);
  return <View ref={containerRef} style={style} />;
}
