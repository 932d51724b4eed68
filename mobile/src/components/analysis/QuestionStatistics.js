import { isStrongPercent } from "@frontbench/shared/performance.js";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Banner, Button, Pill, ProgressBar } from "../base/index.js";
import { GradedOption, QuestionText } from "../results/GradedQuestion.js";
import { formatPercent } from "../results/resultText.js";

export function RightPercentPill({ question: { rightPercent } }) {
  const { t } = useTranslation();
  return (
    <Pill
      tone={isStrongPercent(rightPercent) ? "success" : "tests"}
      label={t("analysis.rightPercent", { percent: formatPercent(rightPercent) })}
    />
  );
}

export function OptionCounts({ question, attemptCount }) {
  const { t } = useTranslation();

  function renderOption(text, optionIndex) {
    const isCorrect = question.correct.includes(optionIndex);
    const count = question.optionCounts[optionIndex];
    return (
      <GradedOption
        key={optionIndex}
        optionIndex={optionIndex}
        text={text}
        tone={isCorrect ? "success" : undefined}
        note={isCorrect && t("review.correctAnswer")}
      >
        <View style={styles.count}>
          <AppText variant="captionStrong" align="right" aria-label={t("analysis.chosenBy", { count })}>
            {count}
          </AppText>
          <View aria-hidden>
            <ProgressBar fraction={count / Math.max(1, attemptCount)} tone={isCorrect ? "success" : "neutral"} />
          </View>
        </View>
      </GradedOption>
    );
  }

  return <View style={styles.options}>{question.options.map(renderOption)}</View>;
}

/** How the batch answered one question, with the way to regrade it. */
export function QuestionStatistics({ analysis, question }) {
  const { t, formatDuration } = useTranslation();
  const { strongRightCount, weakRightCount } = question;
  return (
    <>
      {question.isFlagged && (
        <Banner
          tone="warning"
          icon="flag"
          text={t("analysis.flagReason", { strongRightCount, weakRightCount, groupSize: analysis.comparisonGroupSize })}
        />
      )}
      <QuestionText question={question} />
      <OptionCounts question={question} attemptCount={analysis.attemptCount} />
      <View style={layout.wrappingRow}>
        <Pill label={t("analysis.skippedBy", { studentCount: question.skippedCount })} />
        <Pill
          icon="time-outline"
          label={t("analysis.averageTime", { duration: formatDuration(question.averageTimeMs) })}
        />
        {Boolean(question.topic) && <Pill icon="pricetag-outline" label={question.topic} />}
        {question.isAwardedToAll && <Pill tone="tests" icon="create-outline" label={t("result.awardedToAll")} />}
      </View>
      <Button
        variant="tinted"
        isCompact
        label={t("regrade.title", { number: question.number })}
        onPress={() => router.push(`/tests/${analysis.testId}/regrade?questionId=${question.id}`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  count: { width: 56 },
});
