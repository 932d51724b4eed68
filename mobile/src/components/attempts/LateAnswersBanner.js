import { useLocalAttempt } from "../../hooks/attempts/useAttempts.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasUnreportedAnswers } from "../../services/attempts/localAttempt.js";
import { Banner } from "../base/index.js";

const TONES_BY_STATE = {
  sending: "warning",
  pending: "primary",
  accepted: "success",
  declined: "warning",
  refused: "warning",
};

/** Returns {state, answerCount}, or null when the phone has no late answers. */
function summarizeLateAnswers(attempt) {
  if (attempt.lateAnswers || attempt.lateAnswerCount === 0) {
    return attempt.lateAnswers;
  }
  return { state: hasUnreportedAnswers(attempt) ? "sending" : "refused", answerCount: attempt.lateAnswerCount };
}

/** Says what became of the answers that missed the deadline. `lateAnswers` is a response's field of that name. */
export function LateAnswersBanner({ attemptId, lateAnswers }) {
  const { t } = useTranslation();
  const localSummary = useLocalAttempt(attemptId, summarizeLateAnswers);
  const summary = lateAnswers ?? localSummary;
  if (!summary) {
    return null;
  }
  const { state, answerCount, deciderName } = summary;
  return (
    <Banner
      tone={TONES_BY_STATE[state]}
      text={t(`lateAnswers.summary.${state}`, { count: answerCount, deciderName })}
    />
  );
}
