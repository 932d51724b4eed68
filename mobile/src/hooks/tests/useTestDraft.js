import { getLockedTestFields } from "@frontbench/shared/tests.js";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { useMemo } from "react";
import { useStore } from "zustand";
import { BLANK_TEST_VALUES, toTestValues } from "../../services/tests/testValues.js";
import { createTestDraftsStore } from "../../store/testDrafts.store.js";
import { useAccountInstance } from "../useAccount.js";
import { useAdapters } from "../useApp.js";
import { useServerTime } from "../useServerTime.js";

/** The first call restores the account's drafts, which the sign-out warning then counts. */
export function useTestDraftsStore() {
  return useAccountInstance(createTestDraftsStore);
}

/** The editor's state: the phone's unsaved changes over the server's `test`, which is null for a local `testId`. */
export function useTestDraft(testId, test) {
  const { files } = useAdapters();
  const store = useTestDraftsStore();
  const currentTime = useServerTime(MINUTE_MS);
  const changes = useStore(store, (state) => state.draftsByTestId[testId]?.changes);
  const savedValues = useMemo(() => (test ? toTestValues(test) : BLANK_TEST_VALUES), [test]);
  const savedState = { ...savedValues, published: test?.published, hasAttempts: test?.startedCount > 0 };

  const getChanges = () => store.getState().draftsByTestId[testId]?.changes;
  const getValues = () => ({ ...savedValues, ...getChanges() });

  function updateValues(fields) {
    const values = { ...getValues(), ...fields };
    const changedEntries = Object.entries(values).filter(([field, value]) => value !== savedValues[field]);
    const draft = { title: values.title, changes: Object.fromEntries(changedEntries) };
    store.getState().setDraft(testId, changedEntries.length > 0 ? draft : null);
  }

  /** A URL in an old draft has expired, so the server's current URL of the same file is preferred. */
  function getImageUrl({ storedImageName, imageUrl }) {
    if (storedImageName) {
      return files.getStoredFileUri(storedImageName);
    }
    const isSameFile = (question) => question.imageUrl?.startsWith(imageUrl.split("?")[0]);
    return imageUrl && (savedValues.questions.find(isSameFile)?.imageUrl ?? imageUrl);
  }

  return {
    testId,
    test,
    editorPath: `/tests/${testId}/edit`,
    values: { ...savedValues, ...changes },
    changedFields: Object.keys(changes ?? {}),
    lockCodesByField: getLockedTestFields(savedState, currentTime),
    getChanges,
    getValues,
    getImageUrl,
    updateValues,
    /** `editQuestions` receives a copy of the question array, and changes it in place. */
    updateQuestions(editQuestions) {
      const questions = [...getValues().questions];
      editQuestions(questions);
      updateValues({ questions });
    },
    discardChanges: () => store.getState().setDraft(testId, null),
  };
}
