import { useAttemptSignOutWarning } from "../attempts/useAttemptWarning.js";
import { useAccount } from "../useAccount.js";
import { useAuthStore } from "../useApp.js";
import { useConfirmation } from "../useConfirmation.js";
import { useTranslation } from "../useTranslation.js";

/** Returns a function that asks first, then signs out. Unsent work stays on the phone for the same account. */
export function useSignOut() {
  const { unsentWorkCounters, cachePersistence } = useAccount();
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const getAttemptWarning = useAttemptSignOutWarning();
  const signOut = useAuthStore((state) => state.signOut);

  return async () => {
    const count = [...unsentWorkCounters].reduce((total, countUnsentWork) => total + countUnsentWork(), 0);
    const notice = count > 0 ? t("signOut.unsentWork", { count }) : t("signOut.message");
    const message = [getAttemptWarning(), notice].filter(Boolean).join("\n\n");
    if (await requestConfirmation({ title: t("signOut.title"), message, confirmLabel: t("signOut.action") })) {
      await cachePersistence.deleteCache();
      await signOut();
    }
  };
}
