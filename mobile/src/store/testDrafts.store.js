// A teacher's unsaved edits, kept on the phone. A draft is {title, changes}: `changes` holds only the fields that
// differ from the server's test, so saving never reverts another teacher's edit of a different field.

import { createStore } from "zustand";

const LOCAL_ID_PREFIX = "local-";

// One key per draft, because Android's AsyncStorage cannot read a value above about 2 MB.
const STORAGE_KEY_PREFIX = "testDraft:";

/** Returns the id of a test that exists only on this phone. */
export function createLocalTestId({ createUuid }) {
  return LOCAL_ID_PREFIX + createUuid();
}

export function isLocalTestId(testId) {
  return testId.startsWith(LOCAL_ID_PREFIX);
}

function listStoredImageNames(draft) {
  return draft?.changes.questions?.flatMap((question) => question.storedImageName ?? []) ?? [];
}

export function createTestDraftsStore({ adapters, storage, unsentWorkCounters }) {
  const store = createStore(() => ({ isRestored: false, hasStorageError: false, draftsByTestId: {}, setDraft }));
  const openDraftRecord = (testId) => storage.openRecord(STORAGE_KEY_PREFIX + testId);

  async function readDrafts() {
    const testIds = await storage.listKeySuffixes(STORAGE_KEY_PREFIX);
    return Object.fromEntries(
      await Promise.all(testIds.map(async (id) => [id, await openDraftRecord(id).readValue()])),
    );
  }

  function writeDraft(testId, draft) {
    const record = openDraftRecord(testId);
    return draft ? record.writeValue(draft) : record.deleteValue();
  }

  function deleteUnusedImages(previousDraft) {
    const usedNames = Object.values(store.getState().draftsByTestId).flatMap(listStoredImageNames);
    listStoredImageNames(previousDraft)
      .filter((fileName) => !usedNames.includes(fileName))
      .forEach((fileName) => adapters.files.deleteStoredFile(fileName).catch(console.warn));
  }

  /** A null `draft` removes the stored one. */
  function setDraft(testId, draft) {
    const { [testId]: previousDraft, ...otherDrafts } = store.getState().draftsByTestId;
    store.setState({ draftsByTestId: draft ? { ...otherDrafts, [testId]: draft } : otherDrafts });
    deleteUnusedImages(previousDraft);
    writeDraft(testId, draft).then(
      () => store.setState({ hasStorageError: false }),
      () => store.setState({ hasStorageError: true }),
    );
  }

  readDrafts().then(
    (draftsByTestId) => store.setState({ isRestored: true, draftsByTestId }),
    () => store.setState({ isRestored: true, hasStorageError: true }),
  );
  unsentWorkCounters.add(() => Object.keys(store.getState().draftsByTestId).length);
  return store;
}
