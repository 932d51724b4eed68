import { useLocalSearchParams } from "expo-router";
import { useMissedQuestions } from "../../hooks/results/practice.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { LateAnswersGate } from "../attempts/LateAnswersGate.js";
import { EmptyState, PagedList, Screen } from "../base/index.js";
import { ReviewCard } from "../results/ReviewCard.js";
import { WithheldBanner } from "../results/WithheldBanner.js";

function renderQuestion(question) {
  return <ReviewCard question={question} formulas={question.formulas} wasAbsent={question.wasAbsent} />;
}

export function MissedQuestionsScreen() {
  const { t, formatShortDate } = useTranslation();
  const { studentId, topicSubject, topic, subject, period } = useLocalSearchParams();
  const query = useMissedQuestions(studentId, { topicSubject, topic, subject, period });
  const withheldUntil = query.data?.pages[0].withheldUntil;
  return (
    <Screen title={topic ?? subject ?? t("practice.mistakes")} subtitle={t("performance.missedQuestions")}>
      <LateAnswersGate>
        <PagedList
          query={query}
          getSectionTitle={(question) => `${question.testTitle} · ${formatShortDate(question.takenAt)}`}
          renderItem={renderQuestion}
          header={withheldUntil && <WithheldBanner withheldUntil={withheldUntil} />}
          empty={
            withheldUntil ? null : (
              <EmptyState icon="checkmark-circle-outline" tone="success" title={t("review.noWrongAnswers")} />
            )
          }
          initialNumToRender={3}
        />
      </LateAnswersGate>
    </Screen>
  );
}
