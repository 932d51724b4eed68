import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useUser } from "../../hooks/useAccount.js";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { ChipBar, EmptyState, PagedList, Screen } from "../base/index.js";
import { PendingRankCard } from "./RankCard.js";
import { ReviewCard } from "./ReviewCard.js";

const OUTCOME_FILTERS = ["all", "wrong", "skipped"];

export function ReviewScreen() {
  const { t } = useTranslation();
  const { attemptId } = useLocalSearchParams();
  const user = useUser();
  const query = useApiQuery(`/attempts/${attemptId}/result`);
  const [outcomeFilter, setOutcomeFilter] = useState("all");
  const { title, studentName, closesAt, review } = query.data ?? {};

  function filterQuestions(outcome) {
    return review?.questions.filter((question) => outcome === "all" || question.outcome === outcome) ?? [];
  }

  const options = OUTCOME_FILTERS.map((value) => ({
    value,
    label: `${t(`outcomes.${value}`)} (${filterQuestions(value).length})`,
  }));
  const emptyContent = review ? (
    <EmptyState
      icon="checkmark-circle-outline"
      tone="success"
      title={t(outcomeFilter === "wrong" ? "review.noWrongAnswers" : "review.noSkippedQuestions")}
    />
  ) : (
    <PendingRankCard closesAt={closesAt} refetchResult={query.refetch} />
  );
  return (
    <Screen title={t("review.title")} subtitle={user.role === "student" ? title : studentName}>
      {review && <ChipBar options={options} value={outcomeFilter} onChange={setOutcomeFilter} />}
      <PagedList
        key={outcomeFilter}
        query={query}
        items={filterQuestions(outcomeFilter)}
        renderItem={(question) => <ReviewCard question={question} />}
        empty={emptyContent}
        initialNumToRender={3}
      />
    </Screen>
  );
}
