import { getLocales } from "expo-localization";
import { createStore } from "zustand";

const STORAGE_KEY = "language";

export function createLanguageStore({ storage }) {
  return createStore((set) => ({
    language: getLocales()[0].languageCode === "hi" ? "hi" : "en",

    async restoreLanguage() {
      const language = await storage.getItem(STORAGE_KEY);
      if (language) {
        set({ language });
      }
    },

    async setLanguage(language) {
      set({ language });
      await storage.setItem(STORAGE_KEY, language);
    },
  }));
}
