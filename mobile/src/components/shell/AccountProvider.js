import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useState } from "react";
import { AccountContext, UserContext } from "../../hooks/useAccount.js";
import { useAnswerSynchronization } from "../../hooks/attempts/useAnswerSynchronization.js";
import { useApp } from "../../hooks/useApp.js";
import { useDraftRecovery } from "../../hooks/forms/useDraft.js";
import { useHandSynchronization } from "../../hooks/hands/useHandSynchronization.js";
import { useChatEvents } from "../../hooks/messaging/chat.api.js";
import { useOpenedItemReceipts } from "../../hooks/messaging/useOpenedItemReceipts.js";
import { useOutboxProcessing } from "../../hooks/outbox/useOutboxProcessing.js";
import { useProfileSynchronization } from "../../hooks/accounts/useProfileSynchronization.js";
import { usePushNotifications } from "../../hooks/messaging/usePushNotifications.js";
import { useMarksDraftsStore } from "../../hooks/results/useMarksDraft.js";
import { useSocketConnection } from "../../hooks/useSocketConnection.js";
import { useTestDraftsStore } from "../../hooks/tests/useTestDraft.js";
import { useDownloadCancellation } from "../../hooks/video/useDownloads.js";
import { createAccount } from "../../services/account.js";

/** Work that continues on every screen. It is a leaf, so that its state changes render nothing else. */
function BackgroundTasks() {
  useSocketConnection();
  useProfileSynchronization();
  useAnswerSynchronization();
  useOutboxProcessing();
  useHandSynchronization();
  useDraftRecovery();
  useChatEvents();
  usePushNotifications();
  useOpenedItemReceipts();
  useTestDraftsStore();
  useDownloadCancellation();
  useMarksDraftsStore();
  return null;
}

/** Provides one account. The caller keys it by `token`, so that nothing carries over to the next account. */
export function AccountProvider({ user, token, children }) {
  const { adapters, serverClock, authStore, appUpdateStore } = useApp();
  const [account] = useState(() => {
    const onUnauthenticated = () => authStore.getState().handleRevokedToken(token).catch(console.warn);
    const onErrorResponse = appUpdateStore.getState().handleErrorResponse;
    return createAccount({ adapters, serverClock, userId: user.id, token, onUnauthenticated, onErrorResponse });
  });

  return (
    <AccountContext value={account}>
      <UserContext value={user}>
        <PersistQueryClientProvider
          client={account.queryClient}
          persistOptions={account.cachePersistence.persistOptions}
        >
          {children}
          <BackgroundTasks />
        </PersistQueryClientProvider>
      </UserContext>
    </AccountContext>
  );
}
