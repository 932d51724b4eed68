import { getOptionLetter, TEST_LIMITS } from "@frontbench/shared/tests.js";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { formatMarking } from "../../services/tests/testValues.js";
import { layout, radii, spacing, tones } from "../../theme/index.js";
import { AppText, Card, Icon, Pill } from "../base/index.js";

function OptionLine({ text, optionIndex, isCorrect }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.option, isCorrect && styles.correctOption]}>
      <AppText variant="secondary" tone={isCorrect ? "success" : undefined} style={layout.fill}>
        {`${getOptionLetter(optionIndex)}. ${text}`}
      </AppText>
      {isCorrect && <Pill tone="success" icon="checkmark" label={t("questionImport.correct")} />}
    </View>
  );
}

export function ImportedQuestionCard({ question, isSelected, onPress }) {
  const { t } = useTranslation();
  const details = [
    t("questionImport.row", { rowNumber: question.rowNumber }),
    formatMarking(question),
    question.subject,
    question.topic,
  ];
  return (
    <Card role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong" style={layout.fill}>
          {question.text}
        </AppText>
        <Icon name={isSelected ? "checkbox" : "square-outline"} tone={isSelected ? "primary" : "neutral"} size={24} />
      </View>
      <View>
        {question.options.map((text, optionIndex) => (
          <OptionLine
            key={optionIndex}
            text={text}
            optionIndex={optionIndex}
            isCorrect={question.correct.includes(optionIndex)}
          />
        ))}
      </View>
      {question.explanation !== null && <AppText variant="secondary">{question.explanation}</AppText>}
      <AppText variant="caption">{details.filter(Boolean).join(" · ")}</AppText>
    </Card>
  );
}

export function RowErrorCard({ error }) {
  const { t } = useTranslation();
  return (
    <Card
      title={t("questionImport.row", { rowNumber: error.rowNumber })}
      icon="alert-circle-outline"
      tone="error"
      style={styles.card}
    >
      {error.excerpt !== "" && <AppText numberOfLines={2}>{error.excerpt}</AppText>}
      <AppText variant="secondary" tone="error">
        {t(`questionErrors.${error.code}`, TEST_LIMITS)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  heading: { flexDirection: "row", gap: spacing.sm },
  option: { ...layout.row, paddingLeft: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.control },
  correctOption: { backgroundColor: tones.success.tint },
});
