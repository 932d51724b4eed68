import { useStore } from "zustand";
import { createVideoSettingsStore } from "../../store/videoSettings.store.js";
import { useAccountInstance } from "../useAccount.js";
import { useToast } from "../useToast.js";
import { useTranslation } from "../useTranslation.js";

function useVideoSettings() {
  const { t } = useTranslation();
  const showToast = useToast();
  const state = useStore(useAccountInstance(createVideoSettingsStore));
  const updateSettings = (changes) => state.updateSettings(changes).catch(() => showToast(t("video.choiceNotStored")));
  return { ...state, updateSettings };
}

/** A viewer's rendition of one class. `renditionName` is null until the remembered choice has been read. */
export function useRendition(sessionId) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { settings, renditionNamesBySessionId, updateSettings, setSessionRendition } = useVideoSettings();
  const sessionRenditionName = renditionNamesBySessionId[sessionId];
  const renditionName = sessionRenditionName ?? settings?.renditionName ?? null;

  return {
    renditionName,
    chooseRendition(chosenName) {
      setSessionRendition(sessionId, chosenName);
      updateSettings({ renditionName: chosenName });
    },
    /** Lasts for this class, and never overrides a choice that the viewer made in it. */
    fallBackToDataSaver() {
      if (renditionName === "standard" && !sessionRenditionName) {
        setSessionRendition(sessionId, "dataSaver");
        showToast(t("video.switchedToDataSaver"));
      }
    },
  };
}

/** A teacher's microphone and camera switches, which last until the class ends. */
export function useBroadcastSwitches(sessionId) {
  const { settings, updateSettings } = useVideoSettings();
  const isStored = settings?.broadcast?.sessionId === sessionId;
  const broadcast = isStored ? settings.broadcast : { sessionId, isMuted: false, isCameraOn: true };
  const { isMuted, isCameraOn } = broadcast;
  return {
    isLoaded: settings !== null,
    isMuted,
    isCameraOn,
    toggleMute: () => updateSettings({ broadcast: { ...broadcast, isMuted: !isMuted } }),
    toggleCamera: () => updateSettings({ broadcast: { ...broadcast, isCameraOn: !isCameraOn } }),
  };
}
