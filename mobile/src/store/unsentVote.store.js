import { createStore } from "zustand";
import { isTransientError } from "../services/RequestError.js";

/** The student's latest vote, until the server has answered it. It is stored, so that it is also sent after a restart. */
export function createUnsentVoteStore({ adapters, storage, socketClient }) {
  const record = storage.openRecord("unsentVote");

  const store = createStore(() => ({
    /** Null, or {requestId, pollId, optionIndex}. */
    vote: null,
    castVote,
    sendVote,
  }));

  // After a storage failure the vote is still sent from memory, and a restart shows the poll without it.
  const restoration = record
    .readValue()
    .then((storedVote) => store.setState(({ vote }) => ({ vote: vote ?? storedVote })), console.warn);

  function setVote(vote) {
    store.setState({ vote });
    record.writeValue(vote).catch(console.warn);
  }

  /** Rejects when the server refuses the vote. After a network failure, the vote waits for the next call. */
  async function sendVote() {
    await restoration;
    const { vote } = store.getState();
    if (!vote) {
      return;
    }
    const { requestId, ...payload } = vote;
    const error = await socketClient.sendRequest("poll:vote", payload, { requestId }).then(
      () => null,
      (requestError) => requestError,
    );
    const isLatestVote = store.getState().vote === vote;
    if (!isLatestVote || (error && isTransientError(error))) {
      return;
    }
    setVote(null);
    if (error) {
      throw error;
    }
  }

  function castVote(pollId, optionIndex) {
    setVote({ requestId: adapters.createUuid(), pollId, optionIndex });
    return sendVote();
  }

  return store;
}
