import { useEffect } from "react";
import { useAccount } from "./useAccount.js";
import { useStableCallback } from "./useStableCallback.js";

/** Calls `onEvent(payload)` for each frame of `type` while the component is mounted. */
export function useSocketEvent(type, onEvent) {
  const { socketClient } = useAccount();
  const handleEvent = useStableCallback(onEvent);
  useEffect(() => socketClient.subscribe(type, (payload) => handleEvent(payload)), [socketClient, type, handleEvent]);
}
