// Saves are idempotent and commutative, because the highest revision of each question wins. So nothing is queued:
// each request carries everything unsaved, and a request that hangs near the deadline delays no later one.

import { DAY_MS } from "@frontbench/shared/time.js";
import { onlineManager } from "@tanstack/react-query";
import { createAttemptStorage } from "../services/attempts/attemptStorage.js";
import {
  acknowledgeSave,
  buildSave,
  getHighestRevision,
  hasUnreportedAnswers,
  hasUnsavedChanges,
  isAttemptInProgress,
  recordSelection,
  updateAnswers,
} from "../services/attempts/localAttempt.js";
import { refreshResources } from "../services/cacheUpdates.js";
import { isTransientError } from "../services/RequestError.js";
import { createAttemptStore, selectMissingImages } from "./attempts.store.js";

// How long after closesAt the student is still told about answers that did not count.
const RETENTION_MS = 30 * DAY_MS;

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
    for (const image of selectMissingImages(store.getState(), attemptId)) {
      // A failed image stays missing, so the next synchronization requests it again.
      const [download] = await Promise.allSettled([attemptStorage.downloadImage(image)]);
      if (download.status === "fulfilled") {
        updateAttempt(attemptId, (attempt) => ({
          imageFileNamesByKey: { ...attempt.imageFileNamesByKey, [image.key]: download.value },
        }));
      }
    }
    downloadingAttemptIds.delete(attemptId);
  }

  function handleServerAttempt(serverAttempt) {
    const wasSubmitted = getAttempt(serverAttempt.id)?.isSubmitted;
    applyServerAttempt(serverAttempt);
    if (getAttempt(serverAttempt.id).isSubmitted !== wasSubmitted) {
      refreshResources(queryClient, ["tests", "results"]);
      // A new attempt has images to download, and a submitted or reopened one may have late answers to send.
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

  async function reportLateAnswers(attempt) {
    try {
      const lateAnswers = await httpClient.post(`/attempts/${attempt.id}/late-answers`, buildSave(attempt));
      updateAttempt(attempt.id, () => ({ lateAnswers, errorCode: null }));
    } catch (error) {
      if (isTransientError(error)) {
        throw error;
      }
      // The attempt shows whether an earlier report arrived, or extra time has reopened it.
      await fetchAttempt(attempt.id);
      updateAttempt(attempt.id, (latestAttempt) => ({
        isReportRefused: latestAttempt.isSubmitted && !latestAttempt.lateAnswers,
      }));
    }
  }

  /** Until a submission leaves the phone the student can withdraw it, so an offline phone first tries a read. */
  async function sendSubmission({ id, isSubmitSent }) {
    if (!isSubmitSent && !onlineManager.isOnline()) {
      await fetchAttempt(id);
    }
    if (getAttempt(id).isSubmitRequested) {
      updateAttempt(id, () => ({ isSubmitSent: true }));
      await waitForWrites();
      handleServerAttempt(await httpClient.post(`/attempts/${id}/submit`, buildSave(getAttempt(id))));
    }
  }

  /** Call it only just after a response, which has corrected the clock: the phone's own date must delete no answers. */
  function deleteExpiredAttempts() {
    Object.values(store.getState().attemptsById)
      .filter((attempt) => attempt.isSubmitted && serverClock.getTime() > attempt.closesAt + RETENTION_MS)
      .forEach(removeAttempt);
  }

  function shouldFetchAttempt(attempt) {
    const currentTime = serverClock.getTime();
    if (attempt.isSubmitted) {
      const canBeReopened = attempt.isAutoSubmitted && currentTime < attempt.closesAt;
      return attempt.isStale && (canBeReopened || attempt.lateAnswers?.state === "pending");
    }
    return attempt.isStale || !isAttemptInProgress(attempt, currentTime);
  }

  async function sendRequests(attempt) {
    if (attempt.isSubmitRequested) {
      await sendSubmission(attempt);
      return;
    }
    if (hasUnreportedAnswers(attempt)) {
      await reportLateAnswers(attempt);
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

  function refreshAttempt(attemptId) {
    updateAttempt(attemptId, () => ({ isStale: true }));
    return synchronizeAttempt(attemptId);
  }

  function updateAnswer(attemptId, questionId, getChanges) {
    updateAttempt(attemptId, (attempt) => updateAnswers(attempt, [questionId], getChanges));
  }

  return {
    fetchAttempt,
    synchronizeAttempts,

    /** Also reads the server's state, after a period in which a change may have been missed. */
    refreshAttempts: () => Promise.all(getAttemptIds().map(refreshAttempt)),

    refreshPendingReports() {
      getAttemptIds()
        .filter((attemptId) => getAttempt(attemptId).lateAnswers?.state === "pending")
        .forEach(refreshAttempt);
    },

    /** Starts or resumes the student's attempt, and resolves with its id. */
    async startAttempt(testId) {
      const serverAttempt = await httpClient.post(`/tests/${testId}/attempts`);
      deleteExpiredAttempts();
      return handleServerAttempt(serverAttempt);
    },

    async selectAnswer(attemptId, questionId, selection) {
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
      serverClock.storeCheckpoint();
    },

    showQuestion: (attemptId, questionIndex) => updateAttempt(attemptId, () => ({ questionIndex })),

    /** The request is stored, so a submission made offline is sent when the connection returns. */
    requestSubmission(attemptId) {
      updateAttempt(attemptId, () => ({ isSubmitRequested: true, errorCode: null }));
      return synchronizeAttempt(attemptId);
    },

    cancelSubmission: (attemptId) =>
      updateAttempt(attemptId, ({ isSubmitSent }) => ({ isSubmitRequested: isSubmitSent })),
  };
}
