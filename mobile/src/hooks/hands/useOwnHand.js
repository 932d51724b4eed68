import { useState } from "react";
import { useStore } from "zustand";
import { useAdapters } from "../useApp.js";
import { useLiveClassAction } from "./useLiveClass.js";

/** The student's hand in a live class `store`, the question being typed, and the mutations that change them. */
export function useOwnHand(store) {
  const { haptics } = useAdapters();
  const hand = useStore(store, (state) => state.hand);
  const [draftText, setDraftText] = useState(null);
  // An unanswered question stays in the box, so that it can be raised again without retyping.
  const savedText = hand?.state === "answered" ? "" : (hand?.questionText ?? "");
  const questionText = draftText ?? savedText;

  function handleQuestionSaved(_result, sentText) {
    haptics.notificationAsync("success");
    setDraftText((text) => (text === sentText ? null : text));
  }

  const raiseMutation = useLiveClassAction(
    store,
    ({ sendEventWithRetry }, text) => sendEventWithRetry("hand:raise", { questionText: text }),
    { onSuccess: handleQuestionSaved },
  );
  const editMutation = useLiveClassAction(
    store,
    ({ sendEventWithRetry }, text) => sendEventWithRetry("hand:edit", { handRaiseId: hand.id, questionText: text }),
    { onSuccess: handleQuestionSaved },
  );
  const lowerMutation = useLiveClassAction(store, ({ closeMicrophone, sendEventWithRetry }) => {
    closeMicrophone();
    return sendEventWithRetry("hand:lower", { handRaiseId: hand.id });
  });

  return {
    hand,
    questionText,
    setQuestionText: setDraftText,
    hasUnsentEdit: hand?.state === "raised" && questionText.trim() !== savedText,
    raiseMutation,
    editMutation,
    lowerMutation,
  };
}
