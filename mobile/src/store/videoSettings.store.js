import { createStore } from "zustand";

const DEFAULT_SETTINGS = {
  // A key of RENDITIONS.
  renditionName: "standard",
  // A teacher's {sessionId, isMuted, isCameraOn} in the latest class.
  broadcast: null,
};

/** The account's video choices on this phone. `settings` is null until they have been read. */
export function createVideoSettingsStore({ storage }) {
  const record = storage.openRecord("videoSettings");
  const store = createStore((set, get) => ({
    settings: null,
    // The rendition of a class in which the viewer chose one or the app fell back. It is not stored.
    renditionNamesBySessionId: {},

    /** Rejects when the settings were not stored. They then last until the app closes. */
    updateSettings(changes) {
      set({ settings: { ...DEFAULT_SETTINGS, ...get().settings, ...changes } });
      return record.writeValue(get().settings);
    },

    setSessionRendition(sessionId, renditionName) {
      set({ renditionNamesBySessionId: { ...get().renditionNamesBySessionId, [sessionId]: renditionName } });
    },
  }));

  record
    .readValue()
    .catch(console.warn)
    .then((storedSettings) =>
      store.setState({ settings: store.getState().settings ?? storedSettings ?? DEFAULT_SETTINGS }),
    );
  return store;
}
