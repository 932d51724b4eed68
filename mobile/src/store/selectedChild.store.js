import { createStore } from "zustand";

export function createSelectedChildStore() {
  return createStore((set) => ({ childId: null, selectChild: (childId) => set({ childId }) }));
}
