// Marks that a teacher typed and has not saved, kept on the phone. A draft maps a student's id to the typed text.
// It holds only the students whom this teacher changed, so saving never reverts a colleague's entries.

import { createStore } from "zustand";

export function createMarksDraftsStore({ storage, unsentWorkCounters }) {
  const record = storage.openRecord("marksDrafts");
  const store = createStore(() => ({
    isRestored: false,
    hasStorageError: false,
    draftsByExamId: {},
    updateDraft,
    deleteDraft,
  }));

  function replaceDraft(examId, entries) {
    const draftsByExamId = { ...store.getState().draftsByExamId, [examId]: Object.fromEntries(entries) };
    if (entries.length === 0) {
      delete draftsByExamId[examId];
    }
    store.setState({ draftsByExamId });
    record.writeValue(draftsByExamId).then(
      () => store.setState({ hasStorageError: false }),
      () => store.setState({ hasStorageError: true }),
    );
  }

  /** A null text removes that student from the draft. */
  function updateDraft(examId, textsByStudentId) {
    const draft = { ...store.getState().draftsByExamId[examId], ...textsByStudentId };
    const entries = Object.entries(draft).filter(([, text]) => text !== null);
    replaceDraft(examId, entries);
  }

  function deleteDraft(examId) {
    replaceDraft(examId, []);
  }

  record.readValue().then(
    (draftsByExamId) => store.setState({ isRestored: true, draftsByExamId: draftsByExamId ?? {} }),
    () => store.setState({ isRestored: true, hasStorageError: true }),
  );
  unsentWorkCounters.add(() => Object.keys(store.getState().draftsByExamId).length);
  return store;
}
