import { useQuery } from "@tanstack/react-query";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useAttemptActions, useAttemptStore, useLocalAttempt } from "../../hooks/attempts/useAttempts.js";
import { useHasDeadlinePassed } from "../../hooks/attempts/useHasDeadlinePassed.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { QueryBoundary, Screen, Skeleton } from "../base/index.js";
import { AttemptInProgress } from "./AttemptInProgress.js";
import { DeadlinePassedNotice, PendingSubmissionNotice, SubmittedAttempt } from "./AttemptNotices.js";

/** Fetches an attempt that the phone does not hold, such as one started on another phone. */
function AttemptLoader({ attemptId }) {
  const { t } = useTranslation();
  const { fetchAttempt } = useAttemptActions();
  const query = useQuery({
    queryKey: [`/attempts/${attemptId}`, "load"],
    queryFn: () => fetchAttempt(attemptId),
    enabled: useAttemptStore((state) => state.isOpen),
    gcTime: 0,
    meta: { isPersisted: false },
  });
  return (
    <Screen title={t("tests.title")}>
      <QueryBoundary query={query}>{() => <Skeleton />}</QueryBoundary>
    </Screen>
  );
}

function UnsubmittedAttempt({ attempt, questions }) {
  const hasDeadlinePassed = useHasDeadlinePassed(attempt.deadlineAt);
  if (hasDeadlinePassed) {
    return <DeadlinePassedNotice attempt={attempt} />;
  }
  if (attempt.isSubmitRequested) {
    return <PendingSubmissionNotice attempt={attempt} />;
  }
  return <AttemptInProgress attempt={attempt} questions={questions} />;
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
  const questions = useAttemptStore((state) => state.questionsByAttemptId[attemptId]);

  if (user.role !== "student") {
    return <Redirect href={`/attempts/${attemptId}/result`} />;
  }
  if (attempt?.isSubmitted) {
    return <SubmittedAttempt attempt={attempt} />;
  }
  if (!attempt || !questions) {
    return <AttemptLoader attemptId={attemptId} />;
  }
  return <UnsubmittedAttempt attempt={attempt} questions={questions} />;
}
