import { refreshResources } from "../../services/cacheUpdates.js";
import { resolveWrite, sendMutation } from "../../services/mutations.js";
import { mergeDraft, rebaseDraft } from "../../services/tests/testDraft.js";
import { addImageUrl, BLANK_TEST_VALUES, listImages, toTestInput } from "../../services/tests/testValues.js";
import { createTestDraftsStore, isLocalTestId } from "../../store/testDrafts.store.js";
import { CREATE_TEST, fetchLatestTest, PUBLISH_TEST, UPDATE_TEST } from "./tests.api.js";

/** One save of the draft of `initialTestId`. It reads and writes only the drafts store, so it needs no screen. */
export function createTestSave(account, initialTestId) {
  const { adapters, httpClient, queryClient } = account;
  const store = account.getInstance(createTestDraftsStore);
  const { setDraft, setSave } = store.getState();
  let testId = initialTestId;

  const getDraft = () => store.getState().draftsByTestId[testId];
  const getSave = () => store.getState().savesByTestId[testId];
  const updateSave = (fields) => setSave(testId, { ...getSave(), ...fields });
  const onUnconfirmed = () => updateSave({ isUnconfirmed: true });
  const getMutation = () => (isLocalTestId(testId) ? CREATE_TEST : UPDATE_TEST);

  /** Continues under the id of `savedTest`, with `remainingDraft` as what is still unsaved. */
  function adoptSavedTest(savedTest, remainingDraft) {
    setSave(savedTest.id, getSave());
    setDraft(savedTest.id, remainingDraft);
    if (savedTest.id !== testId) {
      store.setState({ serverIdsByLocalId: { ...store.getState().serverIdsByLocalId, [testId]: savedTest.id } });
      setDraft(testId, null);
      testId = savedTest.id;
    }
  }

  /** Learns the outcome of a save that was in transit when the app last ended. */
  async function resolveInterruptedSave() {
    if (!getDraft()?.pendingKey) {
      return;
    }
    const { isApplied, result } = await resolveWrite(account, getDraft().pendingKey, onUnconfirmed);
    if (isApplied) {
      getMutation().updateCache(queryClient, result);
      refreshResources(queryClient, getMutation().resources);
      adoptSavedTest(result, rebaseDraft(getDraft(), result));
    } else {
      setDraft(testId, { ...getDraft(), pendingKey: null });
    }
  }

  /** Each URL is recorded in the draft at once, so that a retry uploads only the remaining photos. */
  async function uploadImages() {
    const images = listImages(getDraft().changes.questions).filter((image) => !image.url);
    for (const [uploadIndex, { storedName }] of images.entries()) {
      const onProgress = (fraction) => updateSave({ uploadProgress: (uploadIndex + fraction) / images.length });
      const file = { uri: adapters.files.getStoredFileUri(storedName), mimeType: "image/jpeg" };
      onProgress(0);
      const { url } = await httpClient.uploadFile(file, { onProgress });
      const { changes } = getDraft();
      setDraft(testId, {
        ...getDraft(),
        changes: { ...changes, questions: addImageUrl(changes.questions, storedName, url) },
      });
    }
    updateSave({ uploadProgress: null });
  }

  function buildVariables({ changes, baseVersion }) {
    const input = toTestInput({ ...BLANK_TEST_VALUES, ...changes });
    const changedInput = Object.fromEntries(Object.keys(changes).map((field) => [field, input[field]]));
    return isLocalTestId(testId) ? input : { id: testId, expectedVersion: baseVersion, ...changedInput };
  }

  async function sendChanges() {
    const draft = getDraft();
    const idempotencyKey = adapters.createUuid();
    await setDraft(testId, { ...draft, pendingKey: idempotencyKey });
    try {
      adoptSavedTest(
        await sendMutation(account, getMutation(), buildVariables(draft), { idempotencyKey, onUnconfirmed }),
        null,
      );
    } catch (error) {
      // Only a revoked token can end a mutation before its outcome is known.
      if (error.code !== "UNAUTHENTICATED") {
        setDraft(testId, draft);
      }
      if (error.code === "EDIT_CONFLICT") {
        setDraft(testId, mergeDraft(draft, await fetchLatestTest(account, testId), adapters.createUuid));
      }
      throw error;
    }
  }

  /** A test is created as a draft and then published, so that a refused Publish loses no work. */
  async function sendDraft(shouldPublish) {
    await resolveInterruptedSave();
    if (getDraft()) {
      await uploadImages();
      await sendChanges();
    }
    if (shouldPublish) {
      await sendMutation(account, PUBLISH_TEST, testId, { onUnconfirmed });
    }
  }

  /** Resolves with the error of `runSteps`, or null. The editor is locked meanwhile. */
  async function runLocked(runSteps, shouldPublish) {
    setSave(testId, { isPending: true, shouldPublish });
    const error = await runSteps().then(
      () => null,
      (stepError) => stepError,
    );
    setSave(testId, { isPending: false, error });
    return error;
  }

  return {
    resolveInterruptedSave: () => runLocked(resolveInterruptedSave, false),
    sendDraft: (shouldPublish) => runLocked(() => sendDraft(shouldPublish), shouldPublish),
  };
}
