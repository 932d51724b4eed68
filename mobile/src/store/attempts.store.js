import { DAY_MS } from "@frontbench/shared/time.js";
import { createStore } from "zustand";
import { createAttemptStorage } from "../services/attempts/attemptStorage.js";
import { mergeServerAttempt } from "../services/attempts/localAttempt.js";

// How long after closesAt the student is still told about late answers.
const RETENTION_MS = 30 * DAY_MS;

function isObsolete(attempt, currentTime) {
  return (attempt.isSubmitted && attempt.lateAnswerCount === 0) || currentTime > attempt.closesAt + RETENTION_MS;
}

function omitKey(object, key) {
  const { [key]: omittedValue, ...remainingEntries } = object;
  return remainingEntries;
}

/** The account's attempts (see localAttempt.js) and their questions. Every change is written to the phone's storage. */
export function createAttemptStore(account) {
  const attemptStorage = account.getInstance(createAttemptStorage);
  let lastWrite = Promise.resolve();

  return createStore((set, get) => {
    /** A failed write does not reject, so that a phone with full storage can still send its answers. */
    function setAttempts(attemptsById) {
      set({ attemptsById });
      if (get().isOpen) {
        lastWrite = lastWrite
          .then(() => attemptStorage.writeAttempts(attemptsById))
          .then(
            () => set({ hasStorageFailed: false }),
            () => set({ hasStorageFailed: true }),
          );
      }
    }

    function setAttempt(attempt) {
      setAttempts({ ...get().attemptsById, [attempt.id]: attempt });
    }

    function storeQuestions(attemptId, questions) {
      set({ questionsByAttemptId: { ...get().questionsByAttemptId, [attemptId]: questions } });
      attemptStorage.writeQuestions(attemptId, questions).catch(console.warn);
    }

    function deleteQuestions(attempt) {
      set({ questionsByAttemptId: omitKey(get().questionsByAttemptId, attempt.id) });
      attemptStorage.deleteQuestions(attempt).catch(console.warn);
    }

    async function readStoredState() {
      const attemptsById = {};
      const questionsByAttemptId = {};
      for (const attempt of Object.values(await attemptStorage.readAttempts())) {
        if (isObsolete(attempt, account.serverClock.getTime())) {
          deleteQuestions(attempt);
        } else {
          attemptsById[attempt.id] = attempt;
          // Unreadable questions are fetched again, and must not cost the answers.
          questionsByAttemptId[attempt.id] = await attemptStorage.readQuestions(attempt.id).catch(console.warn);
        }
      }
      const interruptedAttempt = Object.values(attemptsById).findLast((attempt) => !attempt.isSubmitted);
      return { attemptsById, questionsByAttemptId, interruptedAttemptId: interruptedAttempt?.id ?? null };
    }

    return {
      isOpen: false,
      attemptsById: {},
      questionsByAttemptId: {},
      /** The attempt that was unfinished when the app last ended. */
      interruptedAttemptId: null,
      hasStorageFailed: false,

      async openStore() {
        const storedState = await readStoredState().catch(console.warn);
        set({ ...storedState, isOpen: true });
      },

      /** Stops writes, so that a late response cannot overwrite what the account's next sign-in stores. */
      closeStore: () => set({ isOpen: false }),

      waitForWrites: () => lastWrite,

      /** Applies `getChanges(attempt)`, unless the attempt was removed. */
      updateAttempt(attemptId, getChanges) {
        const attempt = get().attemptsById[attemptId];
        if (attempt) {
          setAttempt({ ...attempt, ...getChanges(attempt) });
        }
      },

      removeAttempt(attempt) {
        setAttempts(omitKey(get().attemptsById, attempt.id));
        deleteQuestions(attempt);
      },

      applyServerAttempt(serverAttempt) {
        const previousAttempt = get().attemptsById[serverAttempt.id];
        // The student's own submission is final, so any other state comes from an older response.
        if (previousAttempt?.isSubmitted && !previousAttempt.isAutoSubmitted) {
          return;
        }
        const attempt = mergeServerAttempt(previousAttempt, serverAttempt);
        if (attempt.isSubmitted) {
          setAttempt({ ...attempt, storedImageQuestionIds: [] });
          // The phone may be shared with a classmate who has not taken the test.
          deleteQuestions(attempt);
          return;
        }
        if (!get().questionsByAttemptId[attempt.id]) {
          storeQuestions(attempt.id, serverAttempt.questions);
        }
        setAttempt(attempt);
      },
    };
  });
}

/** Selects the questions whose image is not on the phone yet. */
export function selectQuestionsMissingImage({ attemptsById, questionsByAttemptId }, attemptId) {
  return (questionsByAttemptId[attemptId] ?? []).filter(
    (question) => question.imageUrl && !attemptsById[attemptId]?.storedImageQuestionIds.includes(question.id),
  );
}
