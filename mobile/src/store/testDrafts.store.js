// A teacher's drafts (see testDraft.js), kept on the phone, and the state of their saves, which outlive any screen.

import { createStore } from "zustand";
import { DRAFT_MIGRATIONS } from "../services/tests/testDraft.js";
import { listImages } from "../services/tests/testValues.js";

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
  return listImages(draft?.changes.questions).flatMap((image) => image.storedName ?? []);
}

export function createTestDraftsStore({ adapters, storage, unsentWorkCounters }) {
  const store = createStore(() => ({
    isRestored: false,
    hasStorageError: false,
    draftsByTestId: {},
    /** Each is {isPending, shouldPublish, uploadProgress, isUnconfirmed, error}. */
    savesByTestId: {},
    /** A screen that was opened with a local id follows the test to its id on the server. */
    serverIdsByLocalId: {},
    setDraft,
    setSave,
  }));
  const openDraftRecord = (testId) => storage.openRecord(STORAGE_KEY_PREFIX + testId, DRAFT_MIGRATIONS);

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

  /** A null `draft` removes the stored one. Resolves once the write has ended. */
  function setDraft(testId, draft) {
    const { [testId]: previousDraft, ...otherDrafts } = store.getState().draftsByTestId;
    store.setState({ draftsByTestId: draft ? { ...otherDrafts, [testId]: draft } : otherDrafts });
    deleteUnusedImages(previousDraft);
    return writeDraft(testId, draft).then(
      () => store.setState({ hasStorageError: false }),
      () => store.setState({ hasStorageError: true }),
    );
  }

  function setSave(testId, save) {
    store.setState({ savesByTestId: { ...store.getState().savesByTestId, [testId]: save } });
  }

  readDrafts().then(
    (draftsByTestId) => store.setState({ isRestored: true, draftsByTestId }),
    () => store.setState({ isRestored: true, hasStorageError: true }),
  );
  unsentWorkCounters.add(() => Object.keys(store.getState().draftsByTestId).length);
  return store;
}
