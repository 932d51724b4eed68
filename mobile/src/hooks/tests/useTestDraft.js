import { getLockedTestFields } from "@frontbench/shared/tests/tests.js";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { useMemo } from "react";
import { useStore } from "zustand";
import { applyDraftFields } from "../../services/tests/testDraft.js";
import {
  BLANK_TEST_VALUES,
  toAnswerKeyValues,
  toQuestionValues,
  toTestValues,
} from "../../services/tests/testValues.js";
import { createTestDraftsStore } from "../../store/testDrafts.store.js";
import { useAccountInstance } from "../useAccount.js";
import { useAdapters } from "../useApp.js";
import { useServerTime } from "../useServerTime.js";

/** The first call restores the account's drafts, which the sign-out warning then counts. */
export function useTestDraftsStore() {
  return useAccountInstance(createTestDraftsStore);
}

/**
 * The editor's state: the phone's unsaved changes over the server's `test`, which is null for a local `testId`.
 * Its update functions record a change against this `test`. A form keeps those of the render that gave it its values.
 */
export function useTestDraft(testId, test) {
  const { createUuid } = useAdapters();
  const store = useTestDraftsStore();
  const currentTime = useServerTime(MINUTE_MS);
  const changes = useStore(store, (state) => state.draftsByTestId[testId]?.changes);
  const savedValues = useMemo(() => (test ? toTestValues(test) : BLANK_TEST_VALUES), [test]);
  const savedState = { ...savedValues, published: test?.published, hasAttempts: test?.startedCount > 0 };
  const getStoredDraft = () => store.getState().draftsByTestId[testId];

  function updateValues(fields) {
    const draft = applyDraftFields(getStoredDraft(), fields, { savedValues, version: test?.version ?? null });
    store.getState().setDraft(testId, draft);
  }

  /** `editQuestions` receives a copy of the question array, and changes it in place. */
  function updateQuestions(editQuestions) {
    const questions = [...(getStoredDraft()?.changes.questions ?? savedValues.questions)];
    editQuestions(questions);
    updateValues({ questions });
  }

  function updateQuestion(questionIndex, fields) {
    updateQuestions((questions) => questions.splice(questionIndex, 1, { ...questions[questionIndex], ...fields }));
  }

  return {
    testId,
    test,
    editorPath: `/tests/${testId}/edit`,
    savedValues,
    values: { ...savedValues, ...changes },
    changedFields: Object.keys(changes ?? {}),
    canEdit: test?.canEdit ?? true,
    lockCodesByField: getLockedTestFields(savedState, currentTime),
    updateValues,
    updateQuestions,
    updateQuestion,
    /** `answerKey` and `newQuestions` are as in the API. */
    updateAnswerKey: (questionIndex, answerKey) => updateQuestion(questionIndex, toAnswerKeyValues(answerKey)),
    addQuestions: (newQuestions) =>
      updateQuestions((list) => list.push(...newQuestions.map((question) => toQuestionValues(question, createUuid())))),
    discardChanges() {
      store.getState().setDraft(testId, null);
      store.getState().setSave(testId, undefined);
    },
  };
}
