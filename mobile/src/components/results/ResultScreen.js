import { router, useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { useResult } from "../../hooks/results/results.api.js";
import { useUser } from "../../hooks/useAccount.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasReadableData } from "../../services/queryCache.js";
import { layout } from "../../theme/index.js";
import { LateAnswersBanner } from "../attempts/LateAnswersBanner.js";
import { Banner, Button, EmptyState, IconButton, QueryContent, Screen, Skeleton } from "../base/index.js";
import { SubjectTotalsCard, TopicTotalsCards } from "./BreakdownCards.js";
import { MissedTestCard, PendingRankCard, RankCard } from "./RankCard.js";
import { CorrectionCard, RegradeCard } from "./RegradeCard.js";
import { describeSubjects, formatSignedMarks } from "./resultText.js";
import { AnswerCountsCard, ScoreCard } from "./ScoreCard.js";
import { WithheldBanner } from "./WithheldBanner.js";

function describeRegradeEffect(translator, { scoreChange, previousRank, rank }) {
  const { t } = translator;
  const scoreText =
    scoreChange === 0
      ? t("result.scoreUnchanged")
      : t("result.scoreChanged", { marks: formatSignedMarks(translator, scoreChange) });
  return rank === null ? scoreText : `${scoreText} · ${t("result.rankChanged", { previousRank, rank })}`;
}

function ReviewCards({ review }) {
  const translator = useTranslation();
  return (
    <>
      <AnswerCountsCard review={review} />
      {review.regrades.map((regrade) => (
        <RegradeCard key={regrade.id} regrade={regrade} detail={describeRegradeEffect(translator, regrade)} />
      ))}
      <TopicTotalsCards subjects={review.subjects} />
    </>
  );
}

function TakenTestCards({ result, refetchResult }) {
  const { t } = useTranslation();
  const ownLabel = useUser().role === "student" ? t("result.you") : (result.studentName ?? t("result.score"));
  const { review } = result;
  return (
    <>
      <ScoreCard result={result} />
      {result.rank === null ? (
        <PendingRankCard closesAt={result.closesAt} refetchResult={refetchResult} />
      ) : (
        <RankCard result={result} ownLabel={ownLabel} />
      )}
      {review && <SubjectTotalsCard subjects={review.subjects} />}
      {review && <ReviewCards review={review} />}
    </>
  );
}

function ResultCards({ result, refetchResult }) {
  const { t } = useTranslation();
  const { attemptId, review, withheldUntil, corrections = [] } = result;
  const hasChanged =
    corrections.length > 0 || review?.regrades.some((regrade) => regrade.scoreChange !== 0 || regrade.rank !== null);
  const lacksReview = review === undefined && result.examMode === "online" && result.attemptCount !== null;
  return (
    <>
      {result.isAutoSubmitted && <Banner icon="timer-outline" text={t("result.autoSubmitted")} />}
      {attemptId !== null && <LateAnswersBanner attemptId={attemptId} lateAnswers={result.lateAnswers} />}
      {hasChanged && <Banner icon="create-outline" text={t("result.regraded")} />}
      {review === null && Boolean(withheldUntil) && <WithheldBanner withheldUntil={withheldUntil} />}
      {result.score === null ? (
        <MissedTestCard result={result} />
      ) : (
        <TakenTestCards result={result} refetchResult={refetchResult} />
      )}
      {corrections.map((correction) => (
        <CorrectionCard key={correction.id} correction={correction} />
      ))}
      {lacksReview && <Banner tone="neutral" text={t("result.reviewNeedsNetwork")} />}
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

function ReviewActions({ result: { attemptId, studentId, testId, duePracticeCount } }) {
  const { t } = useTranslation();
  const canPractise = useUser().role === "student" && duePracticeCount > 0;
  const reviewPath = attemptId ? `/attempts/${attemptId}/review` : `/students/${studentId}/results/${testId}/review`;
  return (
    <View style={layout.row}>
      {canPractise && (
        <Button
          variant="tinted"
          label={t("practice.start")}
          onPress={() => router.push(`/practice?testId=${testId}`)}
        />
      )}
      <Button
        label={t(attemptId ? "result.openReview" : "result.openSolutions")}
        onPress={() => router.push(reviewPath)}
        style={layout.fill}
      />
    </View>
  );
}

export function ResultScreen() {
  const translator = useTranslation();
  const { t } = translator;
  const { attemptId, studentId, testId } = useLocalSearchParams();
  const isStudent = useUser().role === "student";
  const query = useResult({ attemptId, studentId, testId });
  const result = hasReadableData(query) ? query.data : undefined;
  const performanceAction = result?.canViewPerformance && {
    icon: "trending-up",
    label: t("result.openPerformance"),
    onPress: () => router.push(`/students/${result.studentId}/performance`),
  };
  return (
    <Screen
      title={result?.title ?? t("result.title")}
      subtitle={result && (isStudent ? describeSubjects(translator, result) : result.studentName)}
      headerRight={result?.review && performanceAction && <IconButton {...performanceAction} />}
      footer={
        result?.review ? <ReviewActions result={result} /> : performanceAction && <Button {...performanceAction} />
      }
    >
      <ResultContent attemptId={attemptId} query={query} />
    </Screen>
  );
}
