import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const AppContext = createContext(null);

/** Returns {adapters, serverClock, publicHttpClient, tokenRevocation, authStore, languageStore}. */
export function useApp() {
  return useContext(AppContext);
}

export function useAdapters() {
  return useApp().adapters;
}

export function useAuthStore(selectValue) {
  return useStore(useApp().authStore, selectValue);
}
