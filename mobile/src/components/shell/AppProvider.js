import { focusManager, onlineManager } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { AppContext } from "../../hooks/useApp.js";
import { TranslatorContext } from "../../hooks/useTranslation.js";
import { createTranslator } from "../../i18n/translator.js";
import { createHttpClient } from "../../services/httpClient.js";
import { createServerClock } from "../../services/serverClock.js";
import { createTokenRevocation } from "../../services/accounts/tokenRevocation.js";
import { createAppUpdateStore } from "../../store/appUpdate.store.js";
import { createAuthStore } from "../../store/auth.store.js";
import { createLanguageStore } from "../../store/language.store.js";

function createAppServices(adapters) {
  const serverClock = createServerClock(adapters);
  const tokenRevocation = createTokenRevocation({ adapters, serverClock });
  const appUpdateStore = createAppUpdateStore();
  const languageStore = createLanguageStore(adapters);
  const onErrorResponse = appUpdateStore.getState().handleErrorResponse;
  return {
    adapters,
    serverClock,
    tokenRevocation,
    appUpdateStore,
    publicHttpClient: createHttpClient({ adapters, serverClock, onErrorResponse }),
    authStore: createAuthStore({ adapters, tokenRevocation, onSignIn: languageStore.getState().adoptAccountLanguage }),
    languageStore,
  };
}

/** A value that cannot be read, such as a token after a keystore reset, leaves its default. */
function restoreStoredState({ serverClock, authStore, languageStore }) {
  return Promise.allSettled([
    serverClock.restoreCheckpoint(),
    authStore.getState().restoreCredentials(),
    languageStore.getState().restoreLanguage(),
  ]);
}

/** Reports connectivity and foreground state to the query cache. Returns a function that unsubscribes. */
function subscribeToDevice({ adapters, tokenRevocation }) {
  const unsubscribeFromNetwork = adapters.netInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means unknown, which counts as online so that the first requests are not delayed.
    const isOnline = isConnected !== false && isInternetReachable !== false;
    onlineManager.setOnline(isOnline);
    if (isOnline) {
      tokenRevocation.revokeQueuedTokens().catch(console.warn);
    }
  });
  const appStateSubscription = adapters.appState.addEventListener("change", (state) =>
    focusManager.setFocused(state !== "background"),
  );
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

/** Provides what exists before sign-in. The splash screen stays until the stored state is restored. */
export function AppProvider({ adapters, children }) {
  const [app] = useState(() => createAppServices(adapters));
  const [isRestored, setIsRestored] = useState(false);
  const language = useStore(app.languageStore, (state) => state.language);
  const translator = useMemo(() => createTranslator(language, app.serverClock), [language, app]);

  useEffect(() => subscribeToDevice(app), [app]);
  useEffect(() => {
    restoreStoredState(app).then(() => {
      setIsRestored(true);
      SplashScreen.hide();
    });
  }, [app]);

  return (
    <AppContext value={app}>
      <TranslatorContext value={translator}>{isRestored && children}</TranslatorContext>
    </AppContext>
  );
}
