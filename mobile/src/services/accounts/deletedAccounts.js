import { ACCOUNT_LIMITS } from "@frontbench/shared/accounts.js";
import { deleteStoredAccount, listStoredAccountIds } from "../accountStorage.js";

/** Drafts and unsent work outlive a sign-out. This removes them once the school has deleted their account. */
export async function eraseDeletedAccounts({ adapters: { storage, files }, publicHttpClient }, signedInUserId) {
  const storedUserIds = (await listStoredAccountIds(storage)).filter((userId) => userId !== signedInUserId);
  while (storedUserIds.length > 0) {
    const checkedUserIds = storedUserIds.splice(0, ACCOUNT_LIMITS.deletionChecksPerRequest);
    const { userIds } = await publicHttpClient.get("/deleted-users", { userIds: checkedUserIds.join() });
    for (const userId of userIds) {
      // The keys go last, so that the next check repeats an interrupted erasure.
      await files.deleteStoredFiles(`${userId}-`);
      await deleteStoredAccount(storage, userId);
    }
  }
}
