import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useResult } from "../../hooks/results/results.api.js";
import { useUser } from "../../hooks/useAccount.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { LateAnswersGate } from "../attempts/LateAnswersGate.js";
import { Banner, ChipBar, EmptyState, PagedList, QueryContent, Screen } from "../base/index.js";
import { PendingRankCard } from "./RankCard.js";
import { ReviewCard } from "./ReviewCard.js";
import { WithheldBanner } from "./WithheldBanner.js";

const OUTCOME_FILTERS = ["all", "wrong", "skipped"];

function ReviewList({ query }) {
  const { t } = useTranslation();
  const [outcomeFilter, setOutcomeFilter] = useState("all");
  const { review, attemptId, subjects } = query.data;
  const wasAbsent = attemptId === null;
  const filterQuestions = (outcome) =>
    review.questions.filter((question) => outcome === "all" || question.outcome === outcome);
  const options = OUTCOME_FILTERS.map((value) => ({
    value,
    label: `${t(`outcomes.${value}`)} (${filterQuestions(value).length})`,
  }));
  return (
    <>
      {!wasAbsent && <ChipBar options={options} value={outcomeFilter} onChange={setOutcomeFilter} />}
      <PagedList
        key={outcomeFilter}
        query={query}
        items={filterQuestions(outcomeFilter)}
        getSectionTitle={(question) => subjects.length > 1 && question.subject}
        renderItem={(question) => <ReviewCard question={question} formulas={review.formulas} wasAbsent={wasAbsent} />}
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t(outcomeFilter === "wrong" ? "review.noWrongAnswers" : "review.noSkippedQuestions")}
          />
        }
        initialNumToRender={3}
      />
    </>
  );
}

function NoReviewReason({ query }) {
  const { t } = useTranslation();
  const { attemptCount, closesAt, withheldUntil } = query.data;
  if (attemptCount === null) {
    return <PendingRankCard closesAt={closesAt} refetchResult={query.refetch} />;
  }
  return withheldUntil ? (
    <WithheldBanner withheldUntil={withheldUntil} />
  ) : (
    <Banner tone="neutral" text={t("result.reviewNeedsNetwork")} />
  );
}

export function ReviewScreen() {
  const { t } = useTranslation();
  const { attemptId, studentId, testId } = useLocalSearchParams();
  const isStudent = useUser().role === "student";
  const query = useResult({ attemptId, studentId, testId });
  const { title, studentName, review } = query.data ?? {};
  return (
    <Screen title={t("review.title")} subtitle={isStudent ? title : studentName}>
      <LateAnswersGate>
        {review ? (
          <ReviewList query={query} />
        ) : (
          <QueryContent query={query}>{() => <NoReviewReason query={query} />}</QueryContent>
        )}
      </LateAnswersGate>
    </Screen>
  );
}
