import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import { useStore } from "zustand";
import { useAccount } from "../useAccount.js";
import { useErrorText } from "../useErrorText.js";
import { useIsOnline } from "../useIsOnline.js";
import { useToast } from "../useToast.js";
import { useTranslation } from "../useTranslation.js";
import { createTestSave } from "./testSave.js";
import { useTestDraftsStore } from "./useTestDraft.js";

/**
 * Returns the state of the save of `draft` (see testDrafts.store.js), and `saveTest({shouldPublish})`.
 * A save continues after Back. Its failure is then a toast, and `onPublished` is not called.
 */
export function useTestSaving({ testId, values }, { onPublished }) {
  const account = useAccount();
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const store = useTestDraftsStore();
  const save = useStore(store, (state) => state.savesByTestId[testId]);
  const hasPendingKey = useStore(store, (state) => Boolean(state.draftsByTestId[testId]?.pendingKey));
  const wasInterrupted = hasPendingKey && !save;
  const isVisibleRef = useRef(false);

  useEffect(() => {
    isVisibleRef.current = isFocused;
    return () => {
      isVisibleRef.current = false;
    };
  }, [isFocused]);

  useEffect(() => {
    if (wasInterrupted && isOnline && isFocused) {
      createTestSave(account, testId).resolveInterruptedSave();
    }
  }, [account, testId, wasInterrupted, isOnline, isFocused]);

  async function saveTest({ shouldPublish }) {
    // Read from the store, because a second tap can precede the next render.
    if (store.getState().savesByTestId[testId]?.isPending) {
      return;
    }
    const error = await createTestSave(account, testId).sendDraft(shouldPublish);
    if (!error) {
      showToast(t(shouldPublish ? "testEditor.published" : "testEditor.saved"));
    } else if (!isVisibleRef.current) {
      const parameters = { title: values.title, reason: getErrorText(error) };
      showToast(t(shouldPublish ? "testEditor.notPublished" : "testEditor.notSaved", parameters));
    }
    if (!error && shouldPublish && isVisibleRef.current) {
      onPublished();
    }
  }

  return {
    isPending: false,
    uploadProgress: null,
    isUnconfirmed: wasInterrupted,
    ...save,
    saveTest,
    clearError: () => store.getState().setSave(testId, undefined),
  };
}
