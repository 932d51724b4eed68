import { createStore } from "zustand";

/** The admin's changes to the suggested plan for the new year. They outlast its screens, but not a restart. */
export function createPromotionStore() {
  return createStore((set) => ({
    choicesByBatchId: {},
    updateChoices: (batchId, changes) =>
      set(({ choicesByBatchId }) => ({
        choicesByBatchId: { ...choicesByBatchId, [batchId]: { ...choicesByBatchId[batchId], ...changes } },
      })),
    clearChoices: () => set({ choicesByBatchId: {} }),
  }));
}
