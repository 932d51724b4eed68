// Marks that a teacher typed and has not saved, kept on the phone. A draft maps a student's id to the typed text.
// It holds only the students whom this teacher changed, so saving never reverts a colleague's entries.

import { createStore } from "zustand";

export function createMarksDraftsStore({ storage, unsentWorkCounters }) {
  const record = storage.openRecord("marksDrafts");
  const store = createStore(() => ({ isRestored: false, hasStorageError: false, draftsByExamId: {}, updateDraft }));

  /** A null text removes that student from the draft. */
  function updateDraft(examId, textsByStudentId) {
    const { [examId]: previousDraft, ...draftsByExamId } = store.getState().draftsByExamId;
    const entries = Object.entries({ ...previousDraft, ...textsByStudentId }).filter(([, text]) => text !== null);
    if (entries.length > 0) {
      draftsByExamId[examId] = Object.fromEntries(entries);
    }
    store.setState({ draftsByExamId });
    record.writeValue(draftsByExamId).then(
      () => store.setState({ hasStorageError: false }),
      () => store.setState({ hasStorageError: true }),
    );
  }

  record.readValue().then(
    (draftsByExamId) => store.setState({ isRestored: true, draftsByExamId: draftsByExamId ?? {} }),
    () => store.setState({ isRestored: true, hasStorageError: true }),
  );
  unsentWorkCounters.add(() => Object.keys(store.getState().draftsByExamId).length);
  return store;
}
