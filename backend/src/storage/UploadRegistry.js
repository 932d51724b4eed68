/** The uploads in progress, and the position of the clean-up. Services reach it as `context.uploads`. */
export class UploadRegistry {
  pendingBytes = 0;
  lastExaminedRowId = 0;
  #pendingBytesByUserId = new Map();

  getUserPendingBytes(userId) {
    return this.#pendingBytesByUserId.get(userId) ?? 0;
  }

  /** `byteCount` is negative for an upload that has ended. */
  addPendingBytes(userId, byteCount) {
    this.pendingBytes += byteCount;
    this.#pendingBytesByUserId.set(userId, this.getUserPendingBytes(userId) + byteCount);
  }
}
