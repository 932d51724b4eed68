import { AUTO_END_DELAY_MS } from "@frontbench/shared/sessions.js";
import { createStore } from "zustand";
import { isTransientError } from "../services/RequestError.js";

/** The student's raised hand as the server last reported it. It is stored, so that a restart offline still shows it. */
export function createRaisedHandStore({ storage, httpClient }) {
  const record = storage.openRecord("raisedHand");
  let hasChanged = false;

  const store = createStore(() => ({
    /** Null, or {sessionId, sessionTitle, sessionEndTime, hand}. */
    raisedHand: null,
    restoration: restoreHand(),
    storeHand,
    applyHandState,
    refreshHand,
  }));

  // The record is a copy of the server's data, so a failure to read or write it loses nothing.
  async function restoreHand() {
    const raisedHand = await record.readValue().catch(() => null);
    if (!hasChanged) {
      store.setState({ raisedHand });
    }
  }

  function setRaisedHand(sessionFields, hand) {
    const raisedHand = hand?.state === "raised" ? { ...sessionFields, hand } : null;
    hasChanged = true;
    store.setState({ raisedHand });
    record.writeValue(raisedHand).catch(console.warn);
  }

  /** A closed or null `hand` removes the stored one. */
  function storeHand({ id, title, plannedEndAt }, hand) {
    const sessionEndTime = Date.parse(plannedEndAt) + AUTO_END_DELAY_MS;
    setRaisedHand({ sessionId: id, sessionTitle: title, sessionEndTime }, hand);
  }

  function applyHandState({ sessionId, hand }) {
    const { raisedHand } = store.getState();
    if (raisedHand?.sessionId === sessionId) {
      setRaisedHand(raisedHand, hand);
    }
  }

  /** Asks the server whether the stored hand is still raised. */
  async function refreshHand() {
    await store.getState().restoration;
    const { raisedHand } = store.getState();
    if (!raisedHand) {
      return;
    }
    const hand = await httpClient.get(`/sessions/${raisedHand.sessionId}/hands`).then(
      ({ hands }) => hands[0],
      (error) => (isTransientError(error) ? raisedHand.hand : null),
    );
    // A frame that arrived during the request is newer than its response.
    if (store.getState().raisedHand === raisedHand) {
      setRaisedHand(raisedHand, hand);
    }
  }

  return store;
}
