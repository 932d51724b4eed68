import { useLocalAttempt } from "../../hooks/attempts/useAttempts.js";
import { useHasDeadlinePassed } from "../../hooks/attempts/useHasDeadlinePassed.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner } from "../base/index.js";

function LateAnswerCountBanner({ lateAnswerCount, isAutoSubmitted, closesAt }) {
  const { t } = useTranslation();
  const canReopen = !useHasDeadlinePassed(closesAt) && isAutoSubmitted;
  const text = t("attempt.lateAnswers", { count: lateAnswerCount });
  return <Banner tone="warning" text={canReopen ? `${text} ${t("attempt.askForExtraTime")}` : text} />;
}

/** Says how many of this phone's answers did not reach the server before submission. Renders nothing for none. */
export function LateAnswersBanner({ attemptId }) {
  const attempt = useLocalAttempt(attemptId, ({ lateAnswerCount, isAutoSubmitted, closesAt }) => ({
    lateAnswerCount,
    isAutoSubmitted,
    closesAt,
  }));
  return attempt?.lateAnswerCount > 0 ? <LateAnswerCountBanner {...attempt} /> : null;
}
