import { useEffect, useState } from "react";
import { useApp } from "./useApp.js";
import { useAppStateChange } from "./useAppStateChange.js";

/** Returns the server's time in epoch milliseconds, and re-renders the caller every `intervalMs`. */
export function useServerTime(intervalMs) {
  const { serverClock } = useApp();
  const [time, setTime] = useState(serverClock.getTime);

  useAppStateChange(() => setTime(serverClock.getTime()));
  useEffect(() => {
    const updateTime = () => setTime(serverClock.getTime());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = serverClock.subscribeToCorrections(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [serverClock, intervalMs]);

  return time;
}
