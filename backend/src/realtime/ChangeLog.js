import { randomUUID } from "node:crypto";
import { RESOURCES } from "@frontbench/shared/resources.js";

// A `data:changed` frame names its own resources.
const RESOURCES_BY_FRAME_TYPE = {
  "attempt:deadline": ["results", "tests"],
  "hand:state": ["hands"],
  "message:new": ["chats", "messages"],
  "message:read": ["chats", "messages"],
  "session:status": ["sessions"],
  "test:results": ["results", "tests"],
};

/** The latest change to each resource for each user, from which a phone learns what it missed while disconnected. */
export class ChangeLog {
  // The log is in memory, so a cursor is valid only in the process that issued it.
  #logId = randomUUID();
  #lastSequenceNumber = 0;
  // User id -> {resource: sequence number}.
  #changesByUserId = new Map();

  recordFrame(userIds, type, payload) {
    const resources = type === "data:changed" ? payload.resources : (RESOURCES_BY_FRAME_TYPE[type] ?? []);
    this.#lastSequenceNumber += 1;
    for (const userId of userIds) {
      const changes = this.#changesByUserId.get(userId) ?? {};
      for (const resource of resources) {
        changes[resource] = this.#lastSequenceNumber;
      }
      this.#changesByUserId.set(userId, changes);
    }
  }

  getCursor() {
    return `${this.#logId}.${this.#lastSequenceNumber}`;
  }

  /** Returns the resources that changed for the user after `cursor`, or all of them for an unknown `cursor`. */
  listChangedResources(userId, cursor) {
    const [, logId, sequenceNumber] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
    const changes = this.#changesByUserId.get(userId) ?? {};
    return RESOURCES.filter((resource) => logId !== this.#logId || changes[resource] > Number(sequenceNumber));
  }
}
