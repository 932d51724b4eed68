import { useMutation } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { createLiveClassStore } from "../../store/liveClass.store.js";
import { useAccount } from "../useAccount.js";
import { useErrorText } from "../useErrorText.js";
import { useToast } from "../useToast.js";

/** Stays in the session while the caller is mounted, and returns the session's store. */
export function useLiveClass(sessionId) {
  const account = useAccount();
  const store = useMemo(() => createLiveClassStore(account, sessionId), [account, sessionId]);
  useEffect(() => store.getState().joinSession(), [store]);
  return store;
}

/** A mutation that shows a failure as a toast. */
export function useSocketMutation(mutationFn) {
  const getErrorText = useErrorText();
  const showToast = useToast();
  return useMutation({ mutationFn, onError: (error) => showToast(getErrorText(error)) });
}

/** A mutation that calls `runAction(storeState, variables)`. */
export function useLiveClassAction(store, runAction) {
  return useSocketMutation((variables) => runAction(store.getState(), variables));
}

/** A mutation that invites the student with the given id, for a screen above the live class. */
export function useStudentInvitation(sessionId) {
  const { socketClient } = useAccount();
  return useSocketMutation((studentId) => socketClient.sendRequest("hand:invite", { sessionId, studentId }));
}
