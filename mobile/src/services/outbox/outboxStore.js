// The stored entries of one account's outbox. An entry is {id, type, payload, files, createdAt}, and:
//   errorCode         why the last attempt failed, or null
//   failedFileIndex   the file whose upload failed in that attempt, or null
//   serverErrorCount  how many attempts caused INTERNAL_ERROR
//   isRejected        whether it waits for the user, instead of being sent again
//   mayBeApplied      whether its request has left the phone

import { createStore } from "zustand";

const MIGRATIONS = [
  // In version 0, only a rejected entry had an `errorCode`.
  (entries) =>
    entries.map((entry) => ({
      ...entry,
      failedFileIndex: null,
      isRejected: entry.errorCode !== null,
      mayBeApplied: entry.errorCode === null && entry.files.every((file) => file.url !== null),
    })),
];

export function createOutboxStore({ storage }) {
  const record = storage.openRecord("outbox", MIGRATIONS);
  let isRestored = false;
  let lastUpdate = Promise.resolve();

  return createStore((set, get) => ({
    entries: [],
    sendingEntryIds: [],

    /** Updates run one at a time, and each is stored before it is shown. */
    updateEntries(transformEntries) {
      const update = lastUpdate.then(async () => {
        const entries = transformEntries(isRestored ? get().entries : ((await record.readValue()) ?? []));
        await record.writeValue(entries);
        isRestored = true;
        set({ entries });
      });
      // The caller receives a failure; later updates still run.
      lastUpdate = Promise.allSettled([update]);
      return update;
    },

    updateEntry: (entryId, changes) =>
      get().updateEntries((entries) =>
        entries.map((entry) => (entry.id === entryId ? { ...entry, ...changes } : entry)),
      ),
  }));
}
