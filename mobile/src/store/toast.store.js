import { createStore } from "zustand";

export function createToastStore() {
  return createStore((set) => ({
    toast: null,
    showToast: (text) => set({ toast: { text } }),
    hideToast: () => set({ toast: null }),
  }));
}
