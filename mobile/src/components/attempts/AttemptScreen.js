import { Redirect, useLocalSearchParams } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useAttemptDownload } from "../../hooks/attempts/attempts.api.js";
import { useAttemptStore, useLocalAttempt } from "../../hooks/attempts/useAttempts.js";
import { useHasDeadlinePassed } from "../../hooks/attempts/useHasDeadlinePassed.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { QueryBoundary, Screen, Skeleton } from "../base/index.js";
import { AttemptInProgress } from "./AttemptInProgress.js";
import { DeadlinePassedNotice, PendingSubmissionNotice, SubmittedAttempt } from "./AttemptNotices.js";

function AttemptLoader({ attemptId }) {
  const { t } = useTranslation();
  const query = useAttemptDownload(attemptId);
  return (
    <Screen title={t("tests.title")}>
      <QueryBoundary query={query}>{() => <Skeleton />}</QueryBoundary>
    </Screen>
  );
}

function UnsubmittedAttempt({ attempt, paper }) {
  const hasDeadlinePassed = useHasDeadlinePassed(attempt.deadlineAt);
  if (hasDeadlinePassed) {
    return <DeadlinePassedNotice attempt={attempt} />;
  }
  if (attempt.isSubmitRequested) {
    return <PendingSubmissionNotice attempt={attempt} />;
  }
  return <AttemptInProgress attempt={attempt} paper={paper} />;
}

/** Omits the answers, so that a choice does not re-render the whole screen. */
function selectAttemptSummary({
  id,
  testTitle,
  deadlineAt,
  isSubmitted,
  isAutoSubmitted,
  isSubmitRequested,
  lateAnswerCount,
}) {
  return { id, testTitle, deadlineAt, isSubmitted, isAutoSubmitted, isSubmitRequested, lateAnswerCount };
}

export function AttemptScreen() {
  const { attemptId } = useLocalSearchParams();
  const user = useUser();
  const attempt = useLocalAttempt(attemptId, selectAttemptSummary);
  const paper = useAttemptStore((state) => state.papersByAttemptId[attemptId]);

  if (user.role !== "student") {
    return <Redirect href={`/attempts/${attemptId}/result`} />;
  }
  if (attempt?.isSubmitted) {
    return <SubmittedAttempt attempt={attempt} />;
  }
  if (!attempt || !paper) {
    return <AttemptLoader attemptId={attemptId} />;
  }
  return <UnsubmittedAttempt attempt={attempt} paper={paper} />;
}
