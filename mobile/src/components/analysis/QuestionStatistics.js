import { isStrongPercent } from "@frontbench/shared/results/performance.js";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { AppText, Banner, Button, Pill, ProgressBar } from "../base/index.js";
import { formatAnswerKey, formatNumericValue } from "../questions/questionText.js";
import { QuestionView } from "../questions/QuestionView.js";
import { BarRow } from "../results/BarRow.js";
import { formatPercent } from "../results/resultText.js";

function formatAnswer(t, question, answer) {
  return question.kind === "numeric" ? formatNumericValue(answer[0]) : formatAnswerKey(t, { correct: answer });
}

export function RightPercentPill({ question: { rightPercent } }) {
  const { t } = useTranslation();
  return (
    <Pill
      tone={isStrongPercent(rightPercent) ? "success" : "tests"}
      label={t("analysis.rightPercent", { percent: formatPercent(rightPercent) })}
      style={styles.pill}
    />
  );
}

function CommonNumbers({ analysis, question }) {
  const { t } = useTranslation();
  return question.commonAnswers.map(({ answer, attemptCount, isRight }) => (
    <BarRow
      key={answer[0]}
      label={`${formatAnswer(t, question, answer)} · ${t(isRight ? "outcomes.right" : "outcomes.wrong")}`}
      value={t("analysis.studentCount", { count: attemptCount })}
      fraction={attemptCount / analysis.attemptCount}
      tone={isRight ? "success" : "neutral"}
    />
  ));
}

/** The question with its key, and how many students gave each answer. */
export function AnsweredQuestion({ analysis, question }) {
  const { t } = useTranslation();

  function renderOptionCount(optionIndex) {
    const count = question.optionCounts[optionIndex];
    const tone = question.correct.includes(optionIndex) ? "success" : "neutral";
    return (
      <View style={styles.count}>
        <AppText variant="captionStrong" align="right" aria-label={t("analysis.studentCount", { count })}>
          {count}
        </AppText>
        <View aria-hidden>
          <ProgressBar fraction={count / Math.max(1, analysis.attemptCount)} tone={tone} />
        </View>
      </View>
    );
  }

  return (
    <>
      <QuestionView
        question={question}
        formulas={analysis.formulas}
        isKeyShown
        renderOptionTrailing={renderOptionCount}
      />
      {question.kind === "numeric" && <CommonNumbers analysis={analysis} question={question} />}
    </>
  );
}

function describeFlag(t, analysis, question) {
  const { dominantWrongAnswer, strongRightCount, weakRightCount } = question;
  if (dominantWrongAnswer) {
    const answer = formatAnswer(t, question, dominantWrongAnswer.answer);
    return t("analysis.dominantAnswerReason", { ...dominantWrongAnswer, answer });
  }
  return t("analysis.flagReason", { strongRightCount, weakRightCount, groupSize: analysis.comparisonGroupSize });
}

/** How the students answered one question, with the way to regrade it. */
export function QuestionStatistics({ analysis, question }) {
  const { t, formatDuration } = useTranslation();
  return (
    <>
      {question.isFlagged && <Banner tone="warning" icon="flag" text={describeFlag(t, analysis, question)} />}
      <AnsweredQuestion analysis={analysis} question={question} />
      <View style={layout.wrappingRow}>
        <Pill label={t("analysis.skippedBy", { studentCount: question.skippedCount })} />
        <Pill
          icon="time-outline"
          label={t("analysis.averageTime", { duration: formatDuration(question.averageTimeMs) })}
        />
        {Boolean(question.topic) && <Pill icon="pricetag-outline" label={question.topic} />}
        {question.isAwardedToAll && <Pill tone="tests" icon="create-outline" label={t("result.awardedToAll")} />}
      </View>
      {analysis.canEdit && (
        <Button
          variant="tinted"
          isCompact
          label={t("regrade.title", { number: question.number })}
          onPress={() => router.push(`/tests/${analysis.testId}/regrade?questionId=${question.id}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: "flex-start" },
  count: { width: 56 },
});
