import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePracticeRound } from "../../hooks/results/practice.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing, tones } from "../../theme/index.js";
import { LateAnswersGate } from "../attempts/LateAnswersGate.js";
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  FigureCard,
  navigateBack,
  QueryBoundary,
  Screen,
  ScrollContent,
  StatisticRow,
} from "../base/index.js";
import { ScreenFooter } from "../base/Screen.js";
import { PracticeQuestion } from "./PracticeQuestion.js";

function getSegmentColor(outcomes, index) {
  if (index >= outcomes.length) {
    return index === outcomes.length ? colors.primary : colors.border;
  }
  if (outcomes[index] === null) {
    return colors.controlBorder;
  }
  return tones[outcomes[index].isCorrect ? "success" : "error"].color;
}

function RoundProgress({ questions, outcomes }) {
  const { t } = useTranslation();
  return (
    <View style={styles.progress}>
      {questions.map((question, index) => (
        <View key={question.id} style={[styles.segment, { backgroundColor: getSegmentColor(outcomes, index) }]} />
      ))}
      <AppText variant="captionStrong" style={styles.position}>
        {t("practice.position", { number: outcomes.length + 1, total: questions.length })}
      </AppText>
    </View>
  );
}

function RoundSummary({ outcomes, query }) {
  const { t } = useTranslation();
  const tries = outcomes.filter((outcome) => outcome !== null);
  const rightCount = tries.filter((outcome) => outcome.isCorrect).length;
  const correctedCount = tries.filter((outcome) => outcome.isCorrected).length;
  const hasMore = query.data.nextCursor !== null || tries.length < outcomes.length;
  return (
    <>
      <ScrollContent query={query}>
        <FigureCard
          icon="barbell-outline"
          tone="success"
          title={t("practice.roundFinished")}
          figure={t("practice.roundScore", { rightCount, total: tries.length })}
          sentence={t("practice.schedule")}
        >
          <StatisticRow
            statistics={[
              { label: t("practice.correctedPill"), value: correctedCount, tone: "success" },
              { label: t("practice.rightOnce"), value: rightCount - correctedCount, tone: "primary" },
              { label: t("outcomes.wrong"), value: tries.length - rightCount, tone: "error" },
            ]}
          />
        </FigureCard>
      </ScrollContent>
      <ScreenFooter>
        {query.isPaused && <Banner tone="error" text={t("common.offline")} />}
        {hasMore && <Button label={t("practice.nextRound")} isLoading={query.isFetching} onPress={query.refetch} />}
        <Button variant={hasMore ? "text" : "solid"} label={t("common.done")} onPress={navigateBack} />
      </ScreenFooter>
    </>
  );
}

function PracticeRound({ query }) {
  const { t, formatDateTime } = useTranslation();
  const [outcomes, setOutcomes] = useState([]);
  const { items: questions, formulas, nextDueAt } = query.data;
  const question = questions[outcomes.length];
  if (questions.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={t("practice.emptyTitle")}
        message={nextDueAt ? t("practice.nextDue", { time: formatDateTime(nextDueAt) }) : t("practice.emptyMessage")}
      />
    );
  }
  if (!question) {
    return <RoundSummary outcomes={outcomes} query={query} />;
  }
  return (
    <>
      <RoundProgress questions={questions} outcomes={outcomes} />
      <PracticeQuestion
        key={question.id}
        question={question}
        formulas={formulas}
        isLast={question === questions.at(-1)}
        onFinish={(outcome) => setOutcomes([...outcomes, outcome])}
      />
    </>
  );
}

export function PracticeScreen() {
  const { t } = useTranslation();
  const { subject, period, topicSubject, topic, testId } = useLocalSearchParams();
  const query = usePracticeRound({ subject, period, topicSubject, topic, testId });
  return (
    <Screen title={t("practice.title")} subtitle={topic ?? subject}>
      <LateAnswersGate>
        <QueryBoundary query={query}>{() => <PracticeRound key={query.dataUpdatedAt} query={query} />}</QueryBoundary>
      </LateAnswersGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { ...layout.content, ...layout.row, gap: spacing.xs, paddingVertical: spacing.sm },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
  position: { marginLeft: spacing.xs },
});
