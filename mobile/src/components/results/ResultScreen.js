import { router, useLocalSearchParams } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useAttemptResult } from "../../hooks/results/useAttemptResult.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { LateAnswersBanner } from "../attempts/LateAnswersBanner.js";
import { Banner, Button, EmptyState, IconButton, QueryContent, Screen, Skeleton } from "../base/index.js";
import { BreakdownCard } from "./BreakdownCard.js";
import { PendingRankCard, RankCard } from "./RankCard.js";
import { RegradeCard } from "./RegradeCard.js";
import { formatSignedMarks } from "./resultText.js";
import { AnswerCountsCard, ScoreCard } from "./ScoreCard.js";

function ReviewCards({ review }) {
  const { regrades, subjects } = review;
  const translator = useTranslation();
  const { t } = translator;
  const describeEffect = (scoreChange) =>
    scoreChange === 0
      ? t("result.scoreUnchanged")
      : t("result.scoreChanged", { marks: formatSignedMarks(translator, scoreChange) });
  // One subject with no topics would only repeat the score.
  const hasBreakdown = subjects.length > 1 || subjects[0].topics.length > 0;
  return (
    <>
      <AnswerCountsCard review={review} />
      {regrades.map((regrade) => (
        <RegradeCard key={regrade.id} regrade={regrade} detail={describeEffect(regrade.scoreChange)} />
      ))}
      {hasBreakdown && subjects.map((totals) => <BreakdownCard key={totals.subject} totals={totals} />)}
    </>
  );
}

function ResultCards({ result, refetchResult }) {
  const { t } = useTranslation();
  const ownLabel = useUser().role === "student" ? t("result.you") : (result.studentName ?? t("result.score"));
  const isRegraded = result.review?.regrades.some((regrade) => regrade.scoreChange !== 0);
  return (
    <>
      {result.isAutoSubmitted && <Banner icon="timer-outline" text={t("result.autoSubmitted")} />}
      <LateAnswersBanner attemptId={result.attemptId} />
      {isRegraded && <Banner icon="create-outline" text={t("result.regraded")} />}
      <ScoreCard result={result} />
      {result.rank === null ? (
        <PendingRankCard closesAt={result.closesAt} refetchResult={refetchResult} />
      ) : (
        <RankCard result={result} ownLabel={ownLabel} />
      )}
      {result.review && <ReviewCards review={result.review} />}
      {result.rank !== null && !result.review && <Banner tone="neutral" text={t("result.reviewNeedsNetwork")} />}
    </>
  );
}

/** Extra time can reopen an attempt while its result is on screen. */
function InProgressState({ attemptId }) {
  const { t } = useTranslation();
  const canContinue = useUser().role === "student";
  return (
    <EmptyState
      icon="timer-outline"
      tone="tests"
      title={t("result.inProgress")}
      message={t("errors.ATTEMPT_IN_PROGRESS")}
      actionLabel={t("result.continueTest")}
      onAction={canContinue ? () => router.replace(`/attempts/${attemptId}`) : undefined}
    />
  );
}

function ResultContent({ attemptId, query }) {
  if (query.error?.code === "ATTEMPT_IN_PROGRESS") {
    return query.isFetching ? <Skeleton /> : <InProgressState attemptId={attemptId} />;
  }
  return (
    <QueryContent query={query}>
      {(result) => <ResultCards result={result} refetchResult={query.refetch} />}
    </QueryContent>
  );
}

export function ResultScreen() {
  const { t } = useTranslation();
  const { attemptId } = useLocalSearchParams();
  const user = useUser();
  const query = useAttemptResult(attemptId);
  const { title, subject, studentId, studentName, review } = query.data ?? {};
  const performanceAction = {
    icon: "trending-up",
    label: t("result.openPerformance"),
    onPress: () => router.push(`/students/${studentId}/performance`),
  };
  const reviewAction = { label: t("result.openReview"), onPress: () => router.push(`/attempts/${attemptId}/review`) };
  return (
    <Screen
      title={title ?? t("result.title")}
      subtitle={user.role === "student" ? subject : studentName}
      headerRight={review && <IconButton {...performanceAction} />}
      footer={studentId && <Button {...(review ? reviewAction : performanceAction)} />}
    >
      <ResultContent attemptId={attemptId} query={query} />
    </Screen>
  );
}
