import { ACCOUNT_LIMITS } from "@frontbench/shared/accounts.js";
import { createAccountStorage, deleteStoredAccount, listStoredAccountIds, readStoredTexts } from "../accountStorage.js";
import { createAttemptStorage } from "../attempts/attemptStorage.js";

// A stored file's name starts with the user id, except in release 0.1.0. Its outbox and test drafts hold these names.
const UNPREFIXED_FILE_NAME_PATTERN = /"((?:outbox|question)-[\w-]+\.(?:jpg|pdf))"/g;

async function deleteAccountFiles(adapters, userId) {
  const { storage, files } = adapters;
  await files.deleteStoredFiles(`${userId}-`);
  const storedTexts = await readStoredTexts(storage, userId);
  for (const [, fileName] of storedTexts.join().matchAll(UNPREFIXED_FILE_NAME_PATTERN)) {
    await files.deleteStoredFile(fileName);
  }
  const attemptStorage = createAttemptStorage({ adapters, storage: createAccountStorage(storage, userId) });
  for (const attempt of Object.values(await attemptStorage.readAttempts())) {
    await attemptStorage.deletePaper(attempt);
  }
}

/** Drafts and unsent work outlive a sign-out. This removes them once the school has deleted their account. */
export async function eraseDeletedAccounts({ adapters, publicHttpClient }, signedInUserId) {
  const { storage } = adapters;
  const storedUserIds = (await listStoredAccountIds(storage)).filter((userId) => userId !== signedInUserId);
  while (storedUserIds.length > 0) {
    const checkedUserIds = storedUserIds.splice(0, ACCOUNT_LIMITS.deletionChecksPerRequest);
    const { userIds } = await publicHttpClient.get("/deleted-users", { userIds: checkedUserIds.join() });
    for (const userId of userIds) {
      // The keys go last, so that the next check repeats an interrupted erasure.
      await deleteAccountFiles(adapters, userId);
      await deleteStoredAccount(storage, userId);
    }
  }
}
