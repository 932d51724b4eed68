import { isValidAnswerRange } from "@frontbench/shared/tests/numericAnswers.js";
import { classifyAnswer } from "@frontbench/shared/scoring.js";
import { StyleSheet, View } from "react-native";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { spacing } from "../../theme/index.js";
import { AppText } from "../base/index.js";
import { NumericValueRow, QuestionOption } from "./QuestionOption.js";
import { formatAnswerKey, formatNumericValue } from "./questionText.js";

export function SelectableOptions({ question, formulas, answer, onChange }) {
  const { t } = useTranslation();
  const { options, isMultiSelect } = question;

  const selectOption = useStableCallback((optionIndex) => {
    if (!answer.includes(optionIndex)) {
      onChange(isMultiSelect ? [...answer, optionIndex].sort((left, right) => left - right) : [optionIndex]);
    } else if (isMultiSelect) {
      onChange(answer.filter((selectedIndex) => selectedIndex !== optionIndex));
    }
  });

  return (
    <View role={isMultiSelect ? "group" : "radiogroup"} style={styles.rows}>
      <AppText variant="captionStrong" tone={isMultiSelect ? "tests" : undefined}>
        {t(isMultiSelect ? "question.chooseAll" : "question.chooseOne")}
      </AppText>
      {options.map((_text, optionIndex) => (
        <QuestionOption
          key={optionIndex}
          question={question}
          formulas={formulas}
          optionIndex={optionIndex}
          tone={answer.includes(optionIndex) ? "primary" : undefined}
          onPress={onChange && selectOption}
        />
      ))}
    </View>
  );
}

export function GradedOptions({ question, formulas, answer, answerLabel, renderOptionTrailing }) {
  const { t } = useTranslation();

  function getGrading(optionIndex) {
    const isCorrect = question.correct.includes(optionIndex);
    const isSelected = answer.includes(optionIndex);
    const notes = [isSelected && (answerLabel ?? t("question.yourAnswer")), isCorrect && t("question.correctAnswer")];
    const wrongOptionTone = isSelected && !question.isAwardedToAll ? "error" : undefined;
    return { tone: isCorrect ? "success" : wrongOptionTone, note: notes.filter(Boolean).join(" · ") };
  }

  return (
    <View style={styles.rows}>
      {question.options.map((_text, optionIndex) => (
        <QuestionOption
          key={optionIndex}
          question={question}
          formulas={formulas}
          optionIndex={optionIndex}
          trailing={renderOptionTrailing?.(optionIndex)}
          {...getGrading(optionIndex)}
        />
      ))}
    </View>
  );
}

export function GradedNumericAnswer({ question, answer, answerLabel }) {
  const { t } = useTranslation();
  return (
    <View style={styles.rows}>
      {answer.length > 0 && (
        <NumericValueRow
          text={formatNumericValue(answer[0])}
          note={answerLabel ?? t("question.yourAnswer")}
          tone={classifyAnswer(question, answer) === "right" ? "success" : "error"}
        />
      )}
      {isValidAnswerRange(question.correctRange) && (
        <NumericValueRow text={formatAnswerKey(t, question)} note={t("question.correctAnswer")} tone="success" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
