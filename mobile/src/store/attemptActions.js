// Saves are idempotent and commutative, because the highest revision of each question wins. So nothing is queued:
// each request carries everything unsaved, and a request that hangs near the deadline delays no later one.

import { createAttemptStorage } from "../services/attempts/attemptStorage.js";
import {
  acknowledgeSave,
  buildSave,
  getHighestRevision,
  hasUnsavedChanges,
  isAttemptInProgress,
  recordSelection,
  updateAnswers,
} from "../services/attempts/localAttempt.js";
import { createAttemptStore, selectQuestionsMissingImage } from "./attempts.store.js";

/** What a student does in an attempt, and the requests that keep the attempt store and the server in agreement. */
export function createAttemptActions(account) {
  const { httpClient, queryClient, serverClock } = account;
  const attemptStorage = account.getInstance(createAttemptStorage);
  const store = account.getInstance(createAttemptStore);
  const { updateAttempt, removeAttempt, applyServerAttempt, waitForWrites } = store.getState();
  const downloadingAttemptIds = new Set();

  const getAttempt = (attemptId) => store.getState().attemptsById[attemptId];
  const getAttemptIds = () => Object.keys(store.getState().attemptsById);

  async function downloadImages(attemptId) {
    if (downloadingAttemptIds.has(attemptId)) {
      return;
    }
    downloadingAttemptIds.add(attemptId);
    for (const question of selectQuestionsMissingImage(store.getState(), attemptId)) {
      // A failed image stays missing, so the next synchronization requests it again.
      const [download] = await Promise.allSettled([attemptStorage.downloadImage(attemptId, question)]);
      if (download.status === "fulfilled") {
        updateAttempt(attemptId, (attempt) => ({
          storedImageQuestionIds: [...attempt.storedImageQuestionIds, question.id],
        }));
      }
    }
    downloadingAttemptIds.delete(attemptId);
  }

  function handleServerAttempt(serverAttempt) {
    const wasSubmitted = getAttempt(serverAttempt.id)?.isSubmitted;
    applyServerAttempt(serverAttempt);
    if (getAttempt(serverAttempt.id).isSubmitted !== wasSubmitted) {
      queryClient.invalidateQueries();
      // A new attempt has images to download, and a reopened one has its late answers to send.
      synchronizeAttempt(serverAttempt.id);
    }
    return serverAttempt.id;
  }

  async function fetchAttempt(attemptId) {
    return handleServerAttempt(await httpClient.get(`/attempts/${attemptId}`));
  }

  async function sendSave(attemptId, save) {
    try {
      const { revision } = await httpClient.put(`/attempts/${attemptId}/answers`, save);
      updateAttempt(attemptId, (attempt) => ({
        ...acknowledgeSave(attempt, save),
        errorCode: null,
        // A revision that this phone has not seen is another device's choice.
        isStale: attempt.isStale || revision > getHighestRevision(attempt),
      }));
    } catch (error) {
      if (error.code !== "ATTEMPT_SUBMITTED") {
        throw error;
      }
      updateAttempt(attemptId, () => ({ isStale: true }));
    }
  }

  function shouldFetchAttempt(attempt) {
    const currentTime = serverClock.getTime();
    if (attempt.isSubmitted) {
      // Extra time can reopen an automatic submission until closesAt.
      return attempt.isStale && attempt.isAutoSubmitted && currentTime < attempt.closesAt;
    }
    return attempt.isStale || !isAttemptInProgress(attempt, currentTime);
  }

  async function sendRequests(attempt) {
    if (attempt.isSubmitRequested) {
      handleServerAttempt(await httpClient.post(`/attempts/${attempt.id}/submit`, buildSave(attempt)));
      return;
    }
    // Sent even when the phone's countdown has ended: only the server decides what is late.
    if (!attempt.isSubmitted && hasUnsavedChanges(attempt)) {
      await sendSave(attempt.id, buildSave(attempt));
    }
    if (shouldFetchAttempt(getAttempt(attempt.id))) {
      await fetchAttempt(attempt.id);
    }
  }

  /** Never rejects: a failure is recorded as the attempt's `errorCode`, and its changes stay unsaved. */
  async function synchronizeAttempt(attemptId) {
    // Read before the wait, so that everything sent is already stored.
    const attempt = getAttempt(attemptId);
    await waitForWrites();
    if (!attempt || !store.getState().isOpen) {
      return;
    }
    downloadImages(attemptId);
    try {
      await sendRequests(attempt);
    } catch (error) {
      if (error.code === "NOT_FOUND") {
        removeAttempt(attempt);
      } else {
        updateAttempt(attemptId, () => ({ errorCode: error.code ?? "INTERNAL_ERROR" }));
      }
    }
  }

  function synchronizeAttempts() {
    return Promise.all(getAttemptIds().map(synchronizeAttempt));
  }

  function updateAnswer(attemptId, questionId, getChanges) {
    updateAttempt(attemptId, (attempt) => updateAnswers(attempt, [questionId], getChanges));
  }

  return {
    fetchAttempt,
    synchronizeAttempts,

    /** Also reads the server's state, after a period in which a change may have been missed. */
    refreshAttempts() {
      getAttemptIds().forEach((attemptId) => updateAttempt(attemptId, () => ({ isStale: true })));
      return synchronizeAttempts();
    },

    /** Starts or resumes the student's attempt, and resolves with its id. */
    async startAttempt(testId) {
      return handleServerAttempt(await httpClient.post(`/tests/${testId}/attempts`));
    },

    async selectOptions(attemptId, questionId, selection) {
      const currentTime = serverClock.getTime();
      if (isAttemptInProgress(getAttempt(attemptId), currentTime)) {
        updateAttempt(attemptId, (attempt) => recordSelection(attempt, questionId, selection, currentTime));
        await synchronizeAttempt(attemptId);
      }
    },

    toggleReviewMark(attemptId, questionId) {
      updateAnswer(attemptId, questionId, (answer) => ({ isMarkedForReview: !answer.isMarkedForReview }));
    },

    addTimeSpent(attemptId, questionId, durationMs) {
      updateAnswer(attemptId, questionId, (answer) => ({ timeSpentMs: answer.timeSpentMs + durationMs }));
    },

    showQuestion: (attemptId, questionIndex) => updateAttempt(attemptId, () => ({ questionIndex })),

    /** The request is stored, so a submission made offline is sent when the connection returns. */
    requestSubmission(attemptId) {
      updateAttempt(attemptId, () => ({ isSubmitRequested: true, errorCode: null }));
      return synchronizeAttempt(attemptId);
    },

    cancelSubmission: (attemptId) => updateAttempt(attemptId, () => ({ isSubmitRequested: false })),
  };
}
