import { useEffect } from "react";
import { eraseDeletedAccounts } from "../../services/accounts/deletedAccounts.js";
import { useApp, useAuthStore } from "../useApp.js";
import { useIsOnline } from "../useIsOnline.js";

/** Checks at each start, sign-in, sign-out and reconnect, so a failed check is repeated. */
export function useDeletedAccountErasure() {
  const app = useApp();
  const isOnline = useIsOnline();
  const signedInUserId = useAuthStore((state) => state.user?.id);

  useEffect(() => {
    if (isOnline) {
      eraseDeletedAccounts(app, signedInUserId).catch(console.warn);
    }
  }, [app, isOnline, signedInUserId]);
}
