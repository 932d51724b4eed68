import { getLocales } from "expo-localization";
import { createStore } from "zustand";

const LANGUAGE_KEY = "language";
const IS_UNSENT_KEY = "isLanguageUnsent";

/** `isUnsent` means that `language` was chosen on this phone, and the account does not have it yet. */
export function createLanguageStore({ storage }) {
  return createStore((set, get) => {
    async function storeLanguage(language, isUnsent) {
      set({ language, isUnsent });
      await storage.setItem(LANGUAGE_KEY, language);
      await storage.setItem(IS_UNSENT_KEY, String(isUnsent));
    }

    return {
      language: getLocales()[0].languageCode === "hi" ? "hi" : "en",
      isUnsent: false,

      async restoreLanguage() {
        const language = await storage.getItem(LANGUAGE_KEY);
        if (language) {
          set({ language, isUnsent: (await storage.getItem(IS_UNSENT_KEY)) === "true" });
        }
      },

      setLanguage: (language) => storeLanguage(language, true),

      /** At sign-in. The phone's language stays only if the user has just chosen it, or the account has none. */
      adoptAccountLanguage(user) {
        const { language, isUnsent } = get();
        return isUnsent || !user.hasLanguage ? storeLanguage(language, true) : storeLanguage(user.language, false);
      },

      markLanguageSent: (sentLanguage) => storeLanguage(get().language, sentLanguage !== get().language),
    };
  });
}
