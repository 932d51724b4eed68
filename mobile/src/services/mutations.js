// The one way to write to the server. Each area's *.api.js defines its mutations:
//   sendRequest(client, variables)                uploads any files, then makes exactly one write
//   updateCache(queryClient, result, variables)   optional; corrects cached lists and counts, so they are right offline
//   resources                                     what the write makes stale

import { SECOND_MS } from "@frontbench/shared/time.js";
import { onlineManager } from "@tanstack/react-query";
import { refreshResources } from "./cacheUpdates.js";
import { isTransientError, RequestError } from "./RequestError.js";

const RESOLVE_RETRY_DELAY_MS = 5 * SECOND_MS;
// After these, the server may or may not have applied the write.
const UNKNOWN_OUTCOME_CODES = ["NETWORK_ERROR", "TIMEOUT", "SERVER_UNAVAILABLE", "INTERNAL_ERROR"];
// These mean that the screen shows outdated data.
const OUTDATED_STATUSES = [404, 409];

const createUploadUrlCache = () => new Map();

/** Resolves when the socket reconnects, or after a delay if it is connected. After a sign-out it never resolves. */
function waitForServer({ socketClient }) {
  return new Promise((resolve) => {
    const unsubscribe = socketClient.subscribe("connection:open", finishWaiting);
    const timer = setTimeout(() => socketClient.isConnected && finishWaiting(), RESOLVE_RETRY_DELAY_MS);
    function finishWaiting() {
      unsubscribe();
      clearTimeout(timer);
      resolve();
    }
  });
}

/**
 * Resolves with {isApplied, result} for the write that was sent with `idempotencyKey`. The server cancels one that has
 * not arrived. While the server is unreachable, this calls `onUnconfirmed` and keeps asking.
 */
export async function resolveWrite(account, idempotencyKey, onUnconfirmed) {
  for (;;) {
    try {
      return await account.httpClient.post(`/idempotency-keys/${idempotencyKey}/resolve`);
    } catch (error) {
      if (!isTransientError(error)) {
        throw error;
      }
      onUnconfirmed?.();
      await waitForServer(account);
    }
  }
}

function createMutationClient(account, { idempotencyKey, signal, onUploadProgress, onUnconfirmed }) {
  const { httpClient } = account;

  async function settleWrite(request) {
    try {
      return await request;
    } catch (error) {
      const isOutcomeUnknown = UNKNOWN_OUTCOME_CODES.includes(error.code);
      const outcome = isOutcomeUnknown ? await resolveWrite(account, idempotencyKey, onUnconfirmed) : null;
      if (!outcome?.isApplied) {
        throw error;
      }
      return outcome.result;
    }
  }

  const createWriteMethod = (method) => (path, body) =>
    settleWrite(httpClient[method](path, body, { idempotencyKey, signal }));

  /** Resolves with the file's URL. A form that is submitted again does not upload the same file twice. */
  async function uploadFile(file) {
    const urlsByUri = account.getInstance(createUploadUrlCache);
    if (!urlsByUri.has(file.uri)) {
      urlsByUri.set(file.uri, (await httpClient.uploadFile(file, { signal, onProgress: onUploadProgress })).url);
    }
    return urlsByUri.get(file.uri);
  }

  return {
    post: createWriteMethod("post"),
    put: createWriteMethod("put"),
    patch: createWriteMethod("patch"),
    delete: createWriteMethod("delete"),
    /** For a write whose body is a file. */
    postFile: (path, file) =>
      settleWrite(httpClient.uploadFile(file, { path, idempotencyKey, signal, onProgress: onUploadProgress })),
    uploadFile,
  };
}

/**
 * Sends one submission of `mutation` under its own idempotency key. It settles only once the outcome is known, so a
 * rejection means that nothing was saved. `options` is {idempotencyKey, signal, onUploadProgress, onUnconfirmed}.
 */
export async function sendMutation(account, mutation, variables, options = {}) {
  const { adapters, queryClient } = account;
  if (!onlineManager.isOnline()) {
    throw new RequestError({ code: "NETWORK_ERROR", message: "the phone is offline; the write was not sent" });
  }
  const client = createMutationClient(account, { idempotencyKey: adapters.createUuid(), ...options });
  let result;
  try {
    result = await mutation.sendRequest(client, variables);
  } catch (error) {
    if (OUTDATED_STATUSES.includes(error.status)) {
      refreshResources(queryClient, mutation.resources);
    }
    throw options.signal?.aborted ? new RequestError({ code: "CANCELLED", message: "the write was cancelled" }) : error;
  }
  mutation.updateCache?.(queryClient, result, variables);
  refreshResources(queryClient, mutation.resources);
  return result;
}
