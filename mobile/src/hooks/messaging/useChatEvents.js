import { applyNewMessage, applyReadReceipt } from "../../services/messaging/messageCache.js";
import { refreshUnreadState } from "../../services/messaging/unreadState.js";
import { useAccount } from "../useAccount.js";
import { useSocketEvent } from "../useSocketEvent.js";

/** Keeps the cached threads and the unread badges current on every screen. */
export function useChatEvents() {
  const { queryClient } = useAccount();

  useSocketEvent("message:new", (message) => {
    applyNewMessage(queryClient, message);
    refreshUnreadState(queryClient);
  });
  useSocketEvent("message:read", (receipt) => applyReadReceipt(queryClient, receipt));
}
