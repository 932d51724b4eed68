import { isTransientError } from "./RequestError.js";

const STORAGE_KEY = "outbox";

// A write that keeps causing a server error is treated as rejected, so that it cannot block the queue.
const MAX_SERVER_ERROR_COUNT = 3;

/** Each sender takes the URLs of the entry's uploaded files. `entry.id` is the idempotency key. */
const SENDERS_BY_TYPE = {
  doubt: ({ httpClient }, { id, payload }, [imageUrl]) =>
    httpClient.post("/doubts", { ...payload, imageUrl }, { idempotencyKey: id }),
  submission: ({ httpClient }, { id, payload }, fileUrls) =>
    httpClient.post(`/assignments/${payload.assignmentId}/submissions`, { fileUrls }, { idempotencyKey: id }),
  message: ({ socketClient }, { id, payload }, [imageUrl]) =>
    socketClient.sendRequest("message:send", { ...payload, imageUrl }, { requestId: id }),
};

/**
 * One account's persistent queue of writes, sent in order and applied once.
 * An entry is {id, type, payload, files, createdAt, errorCode}; `errorCode` is null unless the server rejected it.
 */
export class Outbox {
  #account;
  #entries = [];
  #listeners = new Set();
  #lastUpdate = Promise.resolve();
  #isRestored = false;
  #isActive = false;
  #isSending = false;
  #isSendRequested = false;

  constructor(account) {
    this.#account = account;
  }

  getEntries = () => this.#entries;

  getIsSending = () => this.#isSending;

  subscribe = (listener) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  /** Restores the stored entries and allows sending. */
  start() {
    this.#isActive = true;
    return this.#updateEntries((entries) => entries);
  }

  /** A request that is in flight keeps its entry, which is sent again after the account's next sign-in. */
  stop() {
    this.#isActive = false;
  }

  /** Resolves once the write and a copy of its `files`, each {uri, mimeType, kind}, are stored. */
  async enqueueWrite({ type, payload, files = [] }) {
    const { adapters, serverClock } = this.#account;
    const id = adapters.createUuid();
    const entry = {
      id,
      type,
      payload,
      files: files.map(({ mimeType, kind }, index) => ({
        fileName: `outbox-${id}-${index}.${kind === "pdf" ? "pdf" : "jpg"}`,
        mimeType,
        kind,
        url: null,
      })),
      createdAt: serverClock.getTime(),
      errorCode: null,
      serverErrorCount: 0,
    };
    try {
      for (const [index, { uri }] of files.entries()) {
        await adapters.files.storeFile(uri, entry.files[index].fileName);
      }
      await this.#updateEntries((entries) => [...entries, entry]);
    } catch (error) {
      await this.#deleteFiles(entry);
      throw error;
    }
    this.sendEntries().catch(console.warn);
  }

  async retryEntry(entry) {
    // The server deletes an upload that nothing has referred to for 30 days.
    const isUploadExpired = entry.errorCode === "UPLOAD_NOT_FOUND";
    const files = isUploadExpired ? entry.files.map((file) => ({ ...file, url: null })) : entry.files;
    await this.#updateEntry(entry.id, { files, errorCode: null, serverErrorCount: 0 });
    await this.sendEntries();
  }

  async removeEntry(entry) {
    await this.#updateEntries((entries) => entries.filter(({ id }) => id !== entry.id));
    await this.#deleteFiles(entry);
  }

  /** A call during a pass causes one more pass, so a reconnect is not missed while a stale request times out. */
  async sendEntries() {
    this.#isSendRequested = true;
    if (this.#isSending) {
      return;
    }
    this.#setIsSending(true);
    try {
      while (this.#isSendRequested) {
        this.#isSendRequested = false;
        await this.#lastUpdate;
        await this.#sendWaitingEntries();
      }
    } finally {
      this.#setIsSending(false);
    }
  }

  #setIsSending(isSending) {
    this.#isSending = isSending;
    this.#notifyListeners();
  }

  #notifyListeners() {
    this.#listeners.forEach((listener) => listener());
  }

  /** Stops at the first entry that must wait, which keeps the order. */
  async #sendWaitingEntries() {
    for (const entry of this.#entries.filter(({ errorCode }) => errorCode === null)) {
      try {
        await this.#sendEntry(entry);
      } catch (error) {
        const isRejected = this.#isActive && (await this.#recordFailure(entry, error));
        if (!isRejected) {
          return;
        }
      }
    }
  }

  async #sendEntry(entry) {
    const { adapters, httpClient, queryClient } = this.#account;
    const isCancelled = () => !this.#isActive || !this.#entries.some(({ id }) => id === entry.id);
    const files = [...entry.files];
    for (const [index, { fileName, mimeType, url }] of entry.files.entries()) {
      if (url === null && !isCancelled()) {
        const upload = await httpClient.uploadFile({ uri: adapters.files.getStoredFileUri(fileName), mimeType });
        if (isCancelled()) {
          return;
        }
        // The URL is stored before the write is sent, because a repeated idempotency key needs the same body.
        files[index] = { ...files[index], url: upload.url };
        await this.#updateEntry(entry.id, { files: [...files] });
      }
    }
    if (isCancelled()) {
      return;
    }
    const fileUrls = files.map((file) => file.url);
    await SENDERS_BY_TYPE[entry.type](this.#account, entry, fileUrls);
    // The entry stays in its list until the server's row can replace it.
    await queryClient.invalidateQueries();
    if (!isCancelled()) {
      await this.removeEntry(entry);
    }
  }

  /** Resolves with whether `entry` is now rejected. */
  async #recordFailure(entry, error) {
    const { code = "INTERNAL_ERROR" } = error;
    const serverErrorCount = entry.serverErrorCount + (code === "INTERNAL_ERROR" ? 1 : 0);
    const canSucceedLater = isTransientError({ code }) || code === "UNAUTHENTICATED";
    const isRejected = !canSucceedLater || serverErrorCount >= MAX_SERVER_ERROR_COUNT;
    await this.#updateEntry(entry.id, { serverErrorCount, errorCode: isRejected ? code : null });
    return isRejected;
  }

  async #deleteFiles(entry) {
    for (const { fileName } of entry.files) {
      await this.#account.adapters.files.deleteStoredFile(fileName);
    }
  }

  #updateEntry(entryId, changes) {
    return this.#updateEntries((entries) =>
      entries.map((entry) => (entry.id === entryId ? { ...entry, ...changes } : entry)),
    );
  }

  /** Updates run one at a time, and each is stored before it is shown. */
  #updateEntries(transformEntries) {
    const { storage } = this.#account;
    const update = this.#lastUpdate.then(async () => {
      const entries = transformEntries(
        this.#isRestored ? this.#entries : ((await storage.openRecord(STORAGE_KEY).readValue()) ?? []),
      );
      await storage.openRecord(STORAGE_KEY).writeValue(entries);
      this.#entries = entries;
      this.#isRestored = true;
      this.#notifyListeners();
    });
    // The caller receives a failure; later updates still run.
    this.#lastUpdate = Promise.allSettled([update]);
    return update;
  }
}
