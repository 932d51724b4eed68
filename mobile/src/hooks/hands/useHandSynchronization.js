import { SECOND_MS } from "@frontbench/shared/time.js";
import { useEffect } from "react";
import { createRaisedHandStore } from "../../store/raisedHand.store.js";
import { createUnsentQuestionsStore } from "../../store/unsentQuestions.store.js";
import { useAccountInstance } from "../useAccount.js";
import { useSocketEvent } from "../useSocketEvent.js";

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** On every screen, keeps the stored hand current and sends the questions that are waiting. */
export function useHandSynchronization() {
  const { applyHandState, refreshHand } = useAccountInstance(createRaisedHandStore).getState();
  const { sendQuestions } = useAccountInstance(createUnsentQuestionsStore).getState();

  useSocketEvent("hand:state", applyHandState);
  useSocketEvent("connection:open", refreshHand);
  useSocketEvent("connection:open", sendQuestions);
  useEffect(() => {
    const timer = setInterval(sendQuestions, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sendQuestions]);
}
