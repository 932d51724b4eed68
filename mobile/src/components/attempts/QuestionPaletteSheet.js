import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLocalAttempt } from "../../hooks/attempts/useAttempts.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { countAnswers, getAnswer } from "../../services/attempts/localAttempt.js";
import { colors, layout, radii, spacing, tones, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Icon, Sheet, Touchable } from "../base/index.js";
import { SectionTabs } from "./SectionTabs.js";

function ReviewFlag({ style }) {
  return (
    <View style={[styles.flag, style]}>
      <Icon name="flag" tone="inverse" size={10} />
    </View>
  );
}

function LegendItem({ label, count, children }) {
  return (
    <View style={layout.row}>
      {children}
      <AppText variant="secondary">{`${label}: ${count}`}</AppText>
    </View>
  );
}

function PaletteCell({ questionIndex, answer, isCurrent, onPress }) {
  const { t } = useTranslation();
  const isAnswered = answer.selection.length > 0;
  const labels = [
    t("attempt.questionNumber", { number: questionIndex + 1 }),
    t(isAnswered ? "attempt.answered" : "attempt.unanswered"),
    answer.isMarkedForReview && t("attempt.marked"),
  ];
  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(", ")}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.cellOutline, isCurrent && styles.currentCellOutline]}
    >
      <View style={[styles.cell, isAnswered && styles.answeredCell]}>
        <AppText variant="bodyStrong" tone={isAnswered ? "inverse" : "neutral"} maxFontSizeMultiplier={1.3}>
          {questionIndex + 1}
        </AppText>
      </View>
      {answer.isMarkedForReview && <ReviewFlag style={styles.cellFlag} />}
    </Touchable>
  );
}

/** Every question's state at a glance. `onSelect` receives a question index. */
export function QuestionPaletteSheet({ attemptId, questions, onSelect, onClose }) {
  const { t } = useTranslation();
  const attempt = useLocalAttempt(attemptId, (localAttempt) => localAttempt);
  const [section, setSection] = useState(questions[attempt.questionIndex].section);
  const questionIndexes = [...questions.keys()].filter((index) => questions[index].section === section);
  const answers = questionIndexes.map((index) => getAnswer(attempt, questions[index].id));
  const { answeredCount, markedCount } = countAnswers({ answers });
  return (
    <Sheet isOpen title={t("attempt.paletteTitle")} onClose={onClose}>
      <SectionTabs attemptId={attemptId} questions={questions} selectedSection={section} onSelect={setSection} />
      <View style={styles.legend}>
        <LegendItem label={t("attempt.answered")} count={answeredCount}>
          <View style={[styles.cell, styles.answeredCell, styles.swatch]} />
        </LegendItem>
        <LegendItem label={t("attempt.unanswered")} count={answers.length - answeredCount}>
          <View style={[styles.cell, styles.swatch]} />
        </LegendItem>
        <LegendItem label={t("attempt.marked")} count={markedCount}>
          <ReviewFlag />
        </LegendItem>
      </View>
      <View style={styles.grid}>
        {questionIndexes.map((questionIndex, position) => (
          <PaletteCell
            key={questionIndex}
            questionIndex={questionIndex}
            answer={answers[position]}
            isCurrent={questionIndex === attempt.questionIndex}
            onPress={() => onSelect(questionIndex)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const SWATCH_SIZE = 18;

const styles = StyleSheet.create({
  legend: { ...layout.wrappingRow, columnGap: spacing.lg },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: spacing.xs },
  grid: { ...layout.wrappingRow, gap: 2 },
  cellOutline: { padding: 2, borderRadius: radii.card, borderWidth: 2, borderColor: colors.surface },
  currentCellOutline: { borderColor: colors.text },
  cell: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  answeredCell: { borderColor: colors.primary, backgroundColor: colors.primary },
  flag: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: tones.tests.color,
  },
  cellFlag: { position: "absolute", top: -2, right: -2 },
});
