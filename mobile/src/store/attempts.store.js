import { createStore } from "zustand";
import { createAttemptStorage, listQuestionImages } from "../services/attempts/attemptStorage.js";
import { mergeServerAttempt } from "../services/attempts/localAttempt.js";

function omitKey(object, key) {
  const { [key]: omittedValue, ...remainingEntries } = object;
  return remainingEntries;
}

/** The account's attempts (see localAttempt.js) and their papers. Every change is written to the phone's storage. */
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

    function storePaper(attemptId, paper) {
      set({ papersByAttemptId: { ...get().papersByAttemptId, [attemptId]: paper } });
      attemptStorage.writePaper(attemptId, paper).then(
        () => set({ isPaperUnstored: false }),
        () => set({ isPaperUnstored: true }),
      );
    }

    function deletePaper(attempt) {
      set({ papersByAttemptId: omitKey(get().papersByAttemptId, attempt.id) });
      attemptStorage.deletePaper(attempt).catch(console.warn);
    }

    async function readStoredState() {
      const attemptsById = {};
      const papersByAttemptId = {};
      for (const attempt of Object.values(await attemptStorage.readAttempts())) {
        if (attempt.isSubmitted && attempt.lateAnswerCount === 0) {
          deletePaper(attempt);
        } else {
          attemptsById[attempt.id] = attempt;
          // An unreadable paper is fetched again, and must not cost the answers.
          papersByAttemptId[attempt.id] = await attemptStorage.readPaper(attempt.id).catch(console.warn);
        }
      }
      const interruptedAttempt = Object.values(attemptsById).findLast((attempt) => !attempt.isSubmitted);
      return { attemptsById, papersByAttemptId, interruptedAttemptId: interruptedAttempt?.id ?? null };
    }

    return {
      isOpen: false,
      attemptsById: {},
      papersByAttemptId: {},
      /** The attempt that was unfinished when the app last ended. */
      interruptedAttemptId: null,
      hasStorageFailed: false,
      isPaperUnstored: false,

      async openStore() {
        const storedState = await readStoredState().catch(() => ({ hasStorageFailed: true }));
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
        deletePaper(attempt);
      },

      applyServerAttempt(serverAttempt) {
        const previousAttempt = get().attemptsById[serverAttempt.id];
        // The student's own submission is final, so any other state comes from an older response.
        if (previousAttempt?.isSubmitted && !previousAttempt.isAutoSubmitted) {
          return;
        }
        const attempt = mergeServerAttempt(previousAttempt, serverAttempt);
        if (attempt.isSubmitted) {
          setAttempt({ ...attempt, imageFileNamesByKey: {} });
          // The phone may be shared with a classmate who has not taken the test.
          deletePaper(attempt);
          return;
        }
        if (!get().papersByAttemptId[attempt.id]) {
          storePaper(attempt.id, { questions: serverAttempt.questions, formulas: serverAttempt.formulas });
        }
        setAttempt(attempt);
      },
    };
  });
}

/** Selects the {key, url} of each picture that is not on the phone yet. */
export function selectMissingImages({ attemptsById, papersByAttemptId }, attemptId) {
  const images = papersByAttemptId[attemptId]?.questions.flatMap(listQuestionImages) ?? [];
  return images.filter((image) => !attemptsById[attemptId]?.imageFileNamesByKey[image.key]);
}
