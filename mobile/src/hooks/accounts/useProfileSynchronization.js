import { useEffect } from "react";
import { useStore } from "zustand";
import { sendMutation } from "../../services/mutations.js";
import { useAccount } from "../useAccount.js";
import { useApp, useAuthStore } from "../useApp.js";
import { useIsOnline } from "../useIsOnline.js";
import { UPDATE_PROFILE, useProfile } from "./profile.api.js";

/** Keeps the stored profile current, and sends a chosen language, in which the server writes notifications. */
export function useProfileSynchronization() {
  const account = useAccount();
  const isOnline = useIsOnline();
  const { language, isUnsent, markLanguageSent } = useStore(useApp().languageStore);
  const updateUser = useAuthStore((state) => state.updateUser);
  const { data: profile } = useProfile();

  useEffect(() => {
    if (profile) {
      // The stored copy only serves the next offline start.
      updateUser(profile).catch(console.warn);
    }
  }, [profile, updateUser]);

  useEffect(() => {
    if (isUnsent && isOnline) {
      // After a failure it stays unsent, for the next connection or start.
      sendMutation(account, UPDATE_PROFILE, { language })
        .then(() => markLanguageSent(language))
        .catch(console.warn);
    }
  }, [account, isUnsent, isOnline, language, markLanguageSent]);
}
