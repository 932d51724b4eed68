import { LATE_ANSWER_WINDOW_MS } from "@frontbench/shared/attempts/attempts.js";
import { holdsLateAnswers, isAttemptInProgress } from "../../services/attempts/localAttempt.js";
import { createAttemptStore } from "../../store/attempts.store.js";
import { useAccount, useAccountInstance } from "../useAccount.js";
import { useTranslation } from "../useTranslation.js";

/** Returns a sentence with the time by which the student must act on `attempt`, or null when nothing is left to do. */
export function describeUnfinishedAttempt({ t, formatTime, formatDateTime }, attempt, currentTime) {
  const title = attempt.testTitle;
  if (isAttemptInProgress(attempt, currentTime)) {
    return t("attempt.running", { title, time: formatTime(attempt.deadlineAt) });
  }
  const time = formatDateTime(attempt.deadlineAt + LATE_ANSWER_WINDOW_MS);
  return holdsLateAnswers(attempt, currentTime) ? t("lateAnswers.held", { title, time }) : null;
}

/** Returns a function that gives the warning for a sign-out during a test or with unsent answers, or else null. */
export function useAttemptSignOutWarning() {
  const translator = useTranslation();
  const { serverClock } = useAccount();
  const store = useAccountInstance(createAttemptStore);
  return () => {
    const sentences = Object.values(store.getState().attemptsById).flatMap(
      (attempt) => describeUnfinishedAttempt(translator, attempt, serverClock.getTime()) ?? [],
    );
    return sentences.length > 0 ? [...sentences, translator.t("attempt.signOutEffect")].join(" ") : null;
  };
}
