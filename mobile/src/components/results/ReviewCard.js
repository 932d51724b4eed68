import { StyleSheet, View } from "react-native";
import { useUser } from "../../hooks/useAccount.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing } from "../../theme/index.js";
import { AppText, Card, Pill } from "../base/index.js";
import { GradedOption, QuestionText } from "./GradedQuestion.js";
import { formatSignedMarks } from "./resultText.js";

const TONES_BY_OUTCOME = { right: "success", wrong: "error", skipped: "neutral" };

function ReviewedOption({ question, optionIndex }) {
  const { t } = useTranslation();
  const selectionLabel = t(useUser().role === "student" ? "review.yourAnswer" : "review.studentAnswer");
  const isCorrect = question.correct.includes(optionIndex);
  const isSelected = question.selected.includes(optionIndex);
  const notes = [isSelected && selectionLabel, isCorrect && t("review.correctAnswer")];
  const wrongOptionTone = isSelected && !question.isAwardedToAll ? "error" : undefined;
  return (
    <GradedOption
      optionIndex={optionIndex}
      text={question.options[optionIndex]}
      tone={isCorrect ? "success" : wrongOptionTone}
      note={notes.filter(Boolean).join(" · ")}
    />
  );
}

export function ReviewCard({ question }) {
  const translator = useTranslation();
  const { t, formatDuration } = translator;
  const outcomeLabel = `${t(`outcomes.${question.outcome}`)} · ${formatSignedMarks(translator, question.score)}`;
  return (
    <Card
      title={t("review.question", { number: question.number })}
      trailing={<Pill tone={TONES_BY_OUTCOME[question.outcome]} label={outcomeLabel} />}
    >
      <QuestionText question={question} />
      <View style={styles.options}>
        {question.options.map((_text, optionIndex) => (
          <ReviewedOption key={optionIndex} question={question} optionIndex={optionIndex} />
        ))}
      </View>
      {question.isMultiSelect && question.outcome === "wrong" && (
        <AppText variant="caption">{t("review.multiSelectRule")}</AppText>
      )}
      {Boolean(question.explanation) && (
        <View style={styles.explanation}>
          <AppText variant="captionStrong" tone="primary">
            {t("review.explanation")}
          </AppText>
          <AppText>{question.explanation}</AppText>
        </View>
      )}
      <View style={layout.wrappingRow}>
        <Pill icon="time-outline" label={formatDuration(question.timeSpentMs)} />
        {Boolean(question.topic) && <Pill icon="pricetag-outline" label={question.topic} />}
        {question.isAwardedToAll && <Pill tone="tests" icon="create-outline" label={t("result.awardedToAll")} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  explanation: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.primaryTint },
});
