import { getOptionLetter } from "@frontbench/shared/tests.js";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing } from "../../theme/index.js";
import { AppText, Card, Icon, Pill, Touchable, ZoomableImage } from "../base/index.js";

const QuestionPrompt = memo(function QuestionPrompt({ question, questionIndex, questionCount }) {
  const { t, formatNumber } = useTranslation();
  const marks = formatNumber(question.marks);
  const negativeMarks = formatNumber(question.negative);
  return (
    <Card>
      <View style={layout.row}>
        <AppText variant="captionStrong" role="heading" style={layout.fill}>
          {t("attempt.questionPosition", { number: questionIndex + 1, total: questionCount })}
          {Boolean(question.subject) && ` · ${question.subject}`}
        </AppText>
        <View accessible aria-label={t("attempt.marksLabel", { marks, negativeMarks })} style={styles.marks}>
          <Pill tone="success" label={`+${marks}`} />
          {question.negative > 0 && <Pill tone="error" label={`−${negativeMarks}`} />}
        </View>
      </View>
      <AppText variant="heading" style={styles.questionText}>
        {question.text}
      </AppText>
      {Boolean(question.imageUrl) && (
        <ZoomableImage url={question.imageUrl} label={t("attempt.zoomImage")} style={styles.image} />
      )}
    </Card>
  );
});

const OptionRow = memo(function OptionRow({ optionIndex, text, isMultiSelect, isSelected, onPress }) {
  const letter = getOptionLetter(optionIndex);
  return (
    <Touchable
      role={isMultiSelect ? "checkbox" : "radio"}
      aria-label={`${letter}. ${text}`}
      aria-checked={isSelected}
      onPress={() => onPress(optionIndex)}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={[styles.letter, isMultiSelect && styles.squareLetter, isSelected && styles.selectedLetter]}>
        <AppText variant="bodyStrong" tone={isSelected ? "inverse" : "neutral"} allowFontScaling={false}>
          {letter}
        </AppText>
      </View>
      <AppText style={layout.fill}>{text}</AppText>
      <View style={styles.checkmark}>{isSelected && <Icon name="checkmark" tone="primary" />}</View>
    </Touchable>
  );
});

/** One question as a student sees it. `selection` holds option indexes, and `onChange` receives the next one. */
export function QuestionView({ question, questionIndex, questionCount, selection, onChange }) {
  const { t } = useTranslation();
  const { options, isMultiSelect } = question;

  const handleOptionPress = useStableCallback((optionIndex) => {
    if (!selection.includes(optionIndex)) {
      onChange(isMultiSelect ? [...selection, optionIndex].sort((left, right) => left - right) : [optionIndex]);
    } else if (isMultiSelect) {
      onChange(selection.filter((selectedIndex) => selectedIndex !== optionIndex));
    }
  });

  return (
    <View style={layout.stack}>
      <QuestionPrompt question={question} questionIndex={questionIndex} questionCount={questionCount} />
      <View role={isMultiSelect ? "group" : "radiogroup"} style={styles.options}>
        <AppText variant="captionStrong" tone={isMultiSelect ? "tests" : undefined}>
          {t(isMultiSelect ? "attempt.chooseAll" : "attempt.chooseOne")}
        </AppText>
        {options.map((text, optionIndex) => (
          <OptionRow
            key={optionIndex}
            optionIndex={optionIndex}
            text={text}
            isMultiSelect={isMultiSelect}
            isSelected={selection.includes(optionIndex)}
            onPress={handleOptionPress}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { ...layout.row, gap: spacing.xs },
  questionText: { fontWeight: "500", lineHeight: 26 },
  image: { height: 170, backgroundColor: colors.surface },
  options: { gap: spacing.sm },
  option: {
    ...layout.row,
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  letter: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  squareLetter: { borderRadius: spacing.xs },
  selectedLetter: { borderColor: colors.primary, backgroundColor: colors.primary },
  // The width is reserved, so that selecting an option does not wrap its text differently.
  checkmark: { width: 20 },
});
