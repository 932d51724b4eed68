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

/** A mutation that calls `runAction(storeState, variables)` and shows a failure as a toast. */
export function useLiveClassAction(store, runAction, { onSuccess } = {}) {
  const getErrorText = useErrorText();
  const showToast = useToast();
  return useMutation({
    mutationFn: (variables) => runAction(store.getState(), variables),
    onSuccess,
    onError: (error) => showToast(getErrorText(error)),
  });
}
