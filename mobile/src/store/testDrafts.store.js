// A teacher's unsaved edits, kept on the phone. A draft is {title, changes}: `changes` holds only the fields that
// differ from the server's test, so saving never reverts another teacher's edit of a different field.

import { createStore } from "zustand";

const IDS_STORAGE_KEY = "testDraftIds";
const LOCAL_ID_PREFIX = "local-";

// One key per draft, because Android's AsyncStorage cannot read a value above about 2 MB.
const getStorageKey = (testId) => `testDraft:${testId}`;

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
  const unwrittenTestIds = new Set();
  let isWriting = false;

  async function readDrafts() {
    const testIds = (await storage.readValue(IDS_STORAGE_KEY)) ?? [];
    const entries = await Promise.all(testIds.map(async (id) => [id, await storage.readValue(getStorageKey(id))]));
    return Object.fromEntries(entries.filter(([, draft]) => draft !== null));
  }

  async function writeDraft(testId) {
    const { draftsByTestId } = store.getState();
    const draft = draftsByTestId[testId];
    await (draft ? storage.writeValue(getStorageKey(testId), draft) : storage.removeValue(getStorageKey(testId)));
    await storage.writeValue(IDS_STORAGE_KEY, Object.keys(draftsByTestId));
  }

  /** Writes run one at a time, and the keystrokes made during one are coalesced into the next. */
  async function writePendingDrafts() {
    isWriting = true;
    for (const testId of unwrittenTestIds) {
      unwrittenTestIds.delete(testId);
      try {
        await writeDraft(testId);
        store.setState({ hasStorageError: false });
      } catch {
        store.setState({ hasStorageError: true });
      }
    }
    isWriting = false;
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
    unwrittenTestIds.add(testId);
    if (!isWriting) {
      writePendingDrafts();
    }
  }

  readDrafts().then(
    (draftsByTestId) => store.setState({ isRestored: true, draftsByTestId }),
    () => store.setState({ isRestored: true, hasStorageError: true }),
  );
  unsentWorkCounters.add(() => Object.keys(store.getState().draftsByTestId).length);
  return store;
}
