import { createHttpClient } from "../httpClient.js";
import { isTransientError } from "../RequestError.js";

const SECURE_STORE_KEY = "unrevokedTokens";

/** Remembers the tokens of accounts that signed out offline, until the server has revoked them. */
export function createTokenRevocation({ adapters, serverClock }) {
  async function readTokens() {
    return JSON.parse(await adapters.secureStore.getItemAsync(SECURE_STORE_KEY)) ?? [];
  }

  async function updateTokens(getNextTokens) {
    await adapters.secureStore.setItemAsync(SECURE_STORE_KEY, JSON.stringify(getNextTokens(await readTokens())));
  }

  async function revokeQueuedTokens() {
    for (const token of await readTokens()) {
      try {
        await createHttpClient({ adapters, serverClock, token }).post("/auth/logout");
      } catch (error) {
        if (isTransientError(error)) {
          return;
        }
      }
      await updateTokens((tokens) => tokens.filter((queuedToken) => queuedToken !== token));
    }
  }

  return { queueToken: (token) => updateTokens((tokens) => [...tokens, token]), revokeQueuedTokens };
}
