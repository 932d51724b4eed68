import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useAdapters } from "../useApp.js";
import { useLiveClassAction } from "./useLiveClass.js";
import { useRaisedHandStore, useUnsentQuestionsStore } from "./useStoredHands.js";

/** Returns the hand in the live class `store`, or the stored one until the server has been reached. */
function useLatestHand(store, session) {
  const reportedHand = useStore(store, (state) => state.hand);
  const { raisedHand, storeHand } = useRaisedHandStore();

  useEffect(() => {
    if (reportedHand !== undefined) {
      storeHand(session, reportedHand);
    }
  }, [storeHand, session, reportedHand]);

  const storedHand = raisedHand?.sessionId === session.id ? raisedHand.hand : null;
  return reportedHand === undefined ? storedHand : reportedHand;
}

/** The student's hand in a live class `store`, the question being typed, and the actions that change them. */
export function useOwnHand(store, session) {
  const { createUuid } = useAdapters();
  const hand = useLatestHand(store, session);
  const { questions, queueParts, discardQuestion, sendQuestions } = useUnsentQuestionsStore();
  const [draftText, setDraftText] = useState(null);
  // A raise that is still unsent when the class's screen closes is delivered for a reply.
  useEffect(() => () => void sendQuestions(), [sendQuestions]);

  const isRaised = hand?.state === "raised";
  const unsentRaise = questions.find(({ sessionId, raise }) => sessionId === session.id && raise);
  const handRaiseId = unsentRaise?.handRaiseId ?? (isRaised ? hand.id : null);
  const unsentQuestion = questions.find((question) => question.handRaiseId === handRaiseId);
  // A question that got no answer stays in the box, so that it can be raised again without retyping.
  const question = { ...(hand?.state !== "answered" && hand), ...unsentQuestion?.raise, ...unsentQuestion?.changes };
  const savedText = question.questionText ?? "";
  const questionText = draftText ?? savedText;

  /** Returns the id of the new hand. */
  function raiseHand() {
    const newHandRaiseId = createUuid();
    const imageUrl = hand?.isUnanswered && questionText === savedText ? hand.imageUrl : null;
    queueParts(session, newHandRaiseId, { raise: { questionText: questionText.trim(), imageUrl } });
    setDraftText(null);
    return newHandRaiseId;
  }

  function sendText() {
    queueParts(session, handRaiseId, { changes: { questionText: questionText.trim() } });
    setDraftText(null);
  }

  const lowerMutation = useLiveClassAction(store, ({ closeMicrophone, sendEventWithRetry }) => {
    closeMicrophone();
    discardQuestion(hand.id);
    return sendEventWithRetry("hand:lower", { handRaiseId: hand.id });
  });

  return {
    hand,
    /** The hand that is raised or being raised, or null. */
    handRaiseId,
    unsentQuestion,
    isSending: Boolean(unsentRaise) || lowerMutation.isPending,
    questionText,
    setQuestionText: setDraftText,
    hasUnsentText: questionText.trim() !== savedText,
    raiseHand,
    sendText,
    removePhoto: () => queueParts(session, handRaiseId, { changes: { imageUrl: null }, photoFileName: null }),
    lowerHand: () => lowerMutation.mutate(),
  };
}
