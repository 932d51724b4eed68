// Each area's *.api.js defines its queued writes:
//   type                                        stored in the entry, so it never changes
//   sendRequest(account, entry, fileUrls)       `entry.id` is the idempotency key
//   updateCache(queryClient, result, payload)   as in mutations.js
//   resources                                   what the write makes stale
//   isReceipt                                   true updates the cache at once too, and drops a refused entry

import { onlineManager } from "@tanstack/react-query";
import { refreshResources } from "../cacheUpdates.js";
import { isTransientError } from "../RequestError.js";
import { createOutboxStore } from "./outboxStore.js";

// A write that keeps causing a server error is treated as rejected, so that it cannot block the queue.
const MAX_SERVER_ERROR_COUNT = 3;

const NO_FAILURE = { errorCode: null, failedFileIndex: null, serverErrorCount: 0, isRejected: false };

/** Whether `fileUrl`, from a response, is an upload of `entry`. The server has then applied the entry. */
export function isEntryUpload(entry, fileUrl) {
  return entry.files.some(({ url }) => url !== null && url.split("?")[0] === fileUrl.split("?")[0]);
}

/** One account's persistent queue of writes. Each is applied once, and those of one type are sent in order. */
export class Outbox {
  #account;
  #queuedWrites;
  #isActive = false;
  #dueEntryIds = new Set();
  #abortControllersByEntryId = new Map();

  constructor(account, queuedWrites) {
    this.#account = account;
    this.#queuedWrites = queuedWrites;
    this.store = createOutboxStore(account);
  }

  /** Restores the stored entries and sends them. */
  async start() {
    this.#isActive = true;
    await this.store.getState().updateEntries((entries) => entries);
    this.sendEntries();
  }

  /** A request that is in flight keeps its entry, which is sent again after the account's next sign-in. */
  stop() {
    this.#isActive = false;
    this.#abortControllersByEntryId.forEach((controller) => controller.abort());
  }

  countUnsentWork = () => this.store.getState().entries.filter((entry) => !this.#getWrite(entry).isReceipt).length;

  /** Resolves once the write and a copy of its `files`, each {uri, mimeType, kind, name?}, are stored. */
  async enqueueWrite({ type }, payload, files = []) {
    const { adapters, serverClock, userId } = this.#account;
    const id = adapters.createUuid();
    const storedFiles = files.map(({ mimeType, kind, name }, index) => {
      const fileName = `${userId}-outbox-${id}-${index}.${kind === "pdf" ? "pdf" : "jpg"}`;
      return { fileName, mimeType, kind, name, url: null };
    });
    const createdAt = serverClock.getTime();
    const entry = { id, type, payload, files: storedFiles, createdAt, mayBeApplied: false, ...NO_FAILURE };
    try {
      for (const [index, { uri }] of files.entries()) {
        await adapters.files.storeFile(uri, storedFiles[index].fileName);
      }
      await this.store.getState().updateEntries((entries) => [...entries, entry]);
    } catch (error) {
      await this.#deleteFiles(entry);
      throw error;
    }
    this.sendEntries();
  }

  /** Never rejects: if the receipt cannot be stored, its item is only unread again after the next fetch. */
  async enqueueReceipt(write, payload) {
    write.updateCache(this.#account.queryClient, null, payload);
    await this.enqueueWrite(write, payload).catch(console.warn);
  }

  async retryEntry(entry) {
    // The server deletes an upload that nothing has referred to for 30 days.
    const isUploadExpired = entry.errorCode === "UPLOAD_NOT_FOUND";
    const files = isUploadExpired ? entry.files.map((file) => ({ ...file, url: null })) : entry.files;
    await this.store.getState().updateEntry(entry.id, { files, ...NO_FAILURE });
    this.sendEntries();
  }

  /** Stops and deletes the entry. Resolves with whether the server may have applied it all the same. */
  async discardEntry(entryId) {
    const entry = this.store.getState().entries.find(({ id }) => id === entryId);
    if (!entry) {
      return true;
    }
    this.#dueEntryIds.delete(entryId);
    this.#abortControllersByEntryId.get(entryId)?.abort();
    await this.#deleteEntry(entry);
    refreshResources(this.#account.queryClient, this.#getWrite(entry).resources);
    this.sendEntries();
    return entry.mayBeApplied;
  }

  /** Gives each entry one more attempt, also one in flight, so a reconnect is not missed while it times out. */
  sendEntries = () => {
    this.#dueEntryIds = new Set(this.store.getState().entries.map((entry) => entry.id));
    this.#startDueEntries();
  };

  #getWrite(entry) {
    return this.#queuedWrites.find(({ type }) => type === entry.type);
  }

  /** An entry blocks the later ones of its type until it is sent or rejected, or one of its uploads fails. */
  #startDueEntries() {
    if (!this.#isActive || !onlineManager.isOnline()) {
      return;
    }
    const blockedTypes = new Set();
    for (const entry of this.store.getState().entries.filter(({ isRejected }) => !isRejected)) {
      const isIdle = !this.#abortControllersByEntryId.has(entry.id);
      if (isIdle && this.#dueEntryIds.has(entry.id) && !blockedTypes.has(entry.type)) {
        // Only a failure to store the attempt's outcome rejects. The entry then stays on screen, and is sent again.
        this.#attemptEntry(entry).catch(console.warn);
      }
      if (entry.failedFileIndex === null) {
        blockedTypes.add(entry.type);
      }
    }
  }

  async #attemptEntry(entry) {
    const controller = new AbortController();
    this.#dueEntryIds.delete(entry.id);
    this.#abortControllersByEntryId.set(entry.id, controller);
    this.#publishSendingEntryIds();
    try {
      await this.#sendEntry(entry, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted && onlineManager.isOnline()) {
        await this.#recordFailure(entry, error);
      }
    } finally {
      this.#abortControllersByEntryId.delete(entry.id);
      this.#publishSendingEntryIds();
      this.#startDueEntries();
    }
  }

  #publishSendingEntryIds() {
    this.store.setState({ sendingEntryIds: [...this.#abortControllersByEntryId.keys()] });
  }

  async #sendEntry(entry, signal) {
    const { queryClient } = this.#account;
    const write = this.#getWrite(entry);
    const fileUrls = await this.#uploadFiles(entry, signal);
    if (!signal.aborted) {
      await this.store.getState().updateEntry(entry.id, { mayBeApplied: true });
    }
    if (!signal.aborted) {
      await write.updateCache(queryClient, await write.sendRequest(this.#account, entry, fileUrls), entry.payload);
      refreshResources(queryClient, write.resources);
    }
    if (!signal.aborted) {
      await this.#deleteEntry(entry);
    }
  }

  /** Resolves with the files' URLs. An error names its `failedFileIndex`. */
  async #uploadFiles(entry, signal) {
    const { adapters, httpClient } = this.#account;
    const files = [...entry.files];
    for (const [index, { fileName, mimeType, url }] of entry.files.entries()) {
      if (url === null && !signal.aborted) {
        const upload = await httpClient
          .uploadFile({ uri: adapters.files.getStoredFileUri(fileName), mimeType }, { signal })
          .catch((error) => Promise.reject(Object.assign(error, { failedFileIndex: index })));
        // The URL is stored before the write is sent, because a repeated idempotency key needs the same body.
        files[index] = { ...files[index], url: upload.url };
        await this.store.getState().updateEntry(entry.id, { files: [...files] });
      }
    }
    return files.map((file) => file.url);
  }

  async #recordFailure(entry, { code = "INTERNAL_ERROR", failedFileIndex = null }) {
    const { isReceipt, resources } = this.#getWrite(entry);
    const serverErrorCount = entry.serverErrorCount + (code === "INTERNAL_ERROR" ? 1 : 0);
    const canSucceedLater = isTransientError({ code }) || code === "UNAUTHENTICATED";
    const failure = { errorCode: code, failedFileIndex, serverErrorCount };
    if (canSucceedLater && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
      await this.store.getState().updateEntry(entry.id, failure);
    } else if (isReceipt) {
      await this.#deleteEntry(entry);
    } else {
      await this.store.getState().updateEntry(entry.id, { ...failure, isRejected: true, mayBeApplied: false });
      refreshResources(this.#account.queryClient, resources);
    }
  }

  async #deleteEntry(entry) {
    await this.store.getState().updateEntries((entries) => entries.filter(({ id }) => id !== entry.id));
    // A new attempt may have started while the deletion was being stored.
    this.#abortControllersByEntryId.get(entry.id)?.abort();
    await this.#deleteFiles(entry);
  }

  async #deleteFiles(entry) {
    for (const { fileName } of entry.files) {
      await this.#account.adapters.files.deleteStoredFile(fileName);
    }
  }
}
