import { useLocalSearchParams } from "expo-router";
import { usePagedQuery } from "../../hooks/useApiQuery.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { EmptyState, PagedList, Screen } from "../base/index.js";
import { ReviewCard } from "../results/ReviewCard.js";

export function MissedQuestionsScreen() {
  const { t, formatShortDate } = useTranslation();
  const { studentId, topicSubject, topic, subject, period } = useLocalSearchParams();
  const query = usePagedQuery(`/students/${studentId}/missed-questions`, { topicSubject, topic, subject, period });
  return (
    <Screen title={topic} subtitle={t("performance.missedQuestions")}>
      <PagedList
        query={query}
        getSectionTitle={(question) => `${question.testTitle} · ${formatShortDate(question.closesAt)}`}
        renderItem={(question) => <ReviewCard question={question} />}
        empty={<EmptyState icon="checkmark-circle-outline" tone="success" title={t("review.noWrongAnswers")} />}
        initialNumToRender={3}
      />
    </Screen>
  );
}
