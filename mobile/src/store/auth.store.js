import { createStore } from "zustand";
import { createAccountStorage } from "../services/accountStorage.js";

const CREDENTIALS_KEY = "credentials";
const PROFILE_KEY = "profile";

/** The signed-in `user` and `token`. The profile is stored too, so that the app opens offline. */
export function createAuthStore({ adapters: { secureStore, storage }, tokenRevocation, onSignIn }) {
  function storeProfile(user) {
    return createAccountStorage(storage, user.id).openRecord(PROFILE_KEY).writeValue(user);
  }

  return createStore((set, get) => {
    async function clearCredentials({ wasTokenRevoked }) {
      const { user } = get();
      set({ token: null, user: null, wasTokenRevoked });
      await secureStore.deleteItemAsync(CREDENTIALS_KEY);
      await createAccountStorage(storage, user.id).openRecord(PROFILE_KEY).deleteValue();
    }

    return {
      token: null,
      user: null,
      wasTokenRevoked: false,

      async restoreCredentials() {
        const credentials = JSON.parse(await secureStore.getItemAsync(CREDENTIALS_KEY));
        // The iOS keychain outlives an uninstall; the profile does not, and without it the user signs in again.
        const user =
          credentials && (await createAccountStorage(storage, credentials.userId).openRecord(PROFILE_KEY).readValue());
        if (user) {
          set({ token: credentials.token, user });
        }
      },

      async signIn({ token, user }) {
        await storeProfile(user);
        await secureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify({ token, userId: user.id }));
        await onSignIn?.(user);
        set({ token, user, wasTokenRevoked: false });
      },

      async updateUser(user) {
        if (user.id === get().user?.id) {
          set({ user });
          await storeProfile(user);
        }
      },

      async signOut() {
        await tokenRevocation.queueToken(get().token);
        await clearCredentials({ wasTokenRevoked: false });
        tokenRevocation.revokeQueuedTokens().catch(console.warn);
      },

      /** A late 401 for an earlier account's `token` must not sign the current account out. */
      async handleRevokedToken(token) {
        if (token === get().token) {
          await clearCredentials({ wasTokenRevoked: true });
        }
      },
    };
  });
}
