import { SECOND_MS } from "@frontbench/shared/time.js";
import { useEffect } from "react";
import { createRaisedHandStore } from "../../store/raisedHand.store.js";
import { createUnsentQuestionsStore } from "../../store/unsentQuestions.store.js";
import { createUnsentVoteStore } from "../../store/unsentVote.store.js";
import { useAccountInstance } from "../useAccount.js";
import { useErrorText } from "../useErrorText.js";
import { useSocketEvent } from "../useSocketEvent.js";
import { useStableCallback } from "../useStableCallback.js";
import { useToast } from "../useToast.js";

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** On every screen, keeps the stored hand current and sends the questions and the vote that are waiting. */
export function useHandSynchronization() {
  const { applyHandState, refreshHand } = useAccountInstance(createRaisedHandStore).getState();
  const { sendQuestions } = useAccountInstance(createUnsentQuestionsStore).getState();
  const { sendVote } = useAccountInstance(createUnsentVoteStore).getState();
  const getErrorText = useErrorText();
  const showToast = useToast();

  const sendUnsentWork = useStableCallback(() => {
    sendQuestions();
    sendVote().catch((error) => showToast(getErrorText(error)));
  });

  useSocketEvent("hand:state", applyHandState);
  useSocketEvent("connection:open", refreshHand);
  useSocketEvent("connection:open", sendUnsentWork);
  useEffect(() => {
    const timer = setInterval(sendUnsentWork, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sendUnsentWork]);
}
