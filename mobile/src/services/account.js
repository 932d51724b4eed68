import { createAccountStorage } from "./accountStorage.js";
import { createHttpClient } from "./httpClient.js";
import { createCachePersistence, createQueryClient } from "./queryCache.js";
import { SocketClient } from "./SocketClient.js";

/** Builds everything that belongs to one signed-in account. Signing out discards all of it. */
export function createAccount({ adapters, serverClock, userId, token, onUnauthenticated, onErrorResponse = () => {} }) {
  const cachePersistence = createCachePersistence(adapters.storage, userId);
  const instancesByFactory = new Map();

  function handleUnauthenticated() {
    cachePersistence.deleteCache().catch(console.warn);
    onUnauthenticated();
  }

  function handleErrorResponse(error) {
    if (error.code === "UNAUTHENTICATED") {
      handleUnauthenticated();
    }
    onErrorResponse(error);
  }

  const account = {
    adapters,
    serverClock,
    userId,
    cachePersistence,
    httpClient: createHttpClient({ adapters, serverClock, token, onErrorResponse: handleErrorResponse }),
    socketClient: new SocketClient({ adapters, token, onUnauthenticated: handleUnauthenticated }),
    queryClient: createQueryClient(),
    storage: createAccountStorage(adapters.storage, userId),
    /** Functions that each return a count of writes that have not reached the server. */
    unsentWorkCounters: new Set(),

    /** Returns the account's one result of `createInstance(account)`, such as a store. */
    getInstance(createInstance) {
      if (!instancesByFactory.has(createInstance)) {
        instancesByFactory.set(createInstance, createInstance(account));
      }
      return instancesByFactory.get(createInstance);
    },
  };
  return account;
}
