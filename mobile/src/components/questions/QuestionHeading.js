import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Pill } from "../base/index.js";

/** A question's position and marks, as in an attempt. */
export const QuestionHeading = memo(function QuestionHeading({ question, questionIndex, questionCount }) {
  const { t, formatNumber } = useTranslation();
  const marks = formatNumber(question.marks);
  const negativeMarks = formatNumber(question.negative);
  return (
    <View style={layout.row}>
      <AppText variant="captionStrong" role="heading" style={layout.fill}>
        {t("attempt.questionPosition", { number: questionIndex + 1, total: questionCount })}
      </AppText>
      <View accessible aria-label={t("attempt.marksLabel", { marks, negativeMarks })} style={styles.marks}>
        <Pill tone="success" label={`+${marks}`} />
        {question.negative > 0 && <Pill tone="error" label={`−${negativeMarks}`} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  marks: { ...layout.row, gap: spacing.xs },
});
