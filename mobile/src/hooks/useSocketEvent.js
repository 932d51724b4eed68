import { useEffect, useEffectEvent } from "react";
import { useAccount } from "./useAccount.js";

/** Calls `onEvent(payload)` for each frame of `type` while the component is mounted. */
export function useSocketEvent(type, onEvent) {
  const { socketClient } = useAccount();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => socketClient.subscribe(type, (payload) => handleEvent(payload)), [socketClient, type]);
}
