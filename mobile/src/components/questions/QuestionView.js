import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing } from "../../theme/index.js";
import { AppText, ZoomableImage } from "../base/index.js";
import { FormulaText } from "./FormulaText.js";
import { NumericKeypad } from "./NumericKeypad.js";
import { GradedNumericAnswer, GradedOptions, SelectableOptions } from "./QuestionAnswers.js";

function Explanation({ question: { explanation, explanationImageUrl }, formulas }) {
  const { t } = useTranslation();
  if (!explanation && !explanationImageUrl) {
    return null;
  }
  return (
    <View style={styles.explanation}>
      <AppText variant="captionStrong" tone="primary">
        {t("question.explanation")}
      </AppText>
      {Boolean(explanation) && <FormulaText text={explanation} formulas={formulas} />}
      {Boolean(explanationImageUrl) && (
        <ZoomableImage url={explanationImageUrl} label={t("question.zoomImage")} style={styles.image} />
      )}
    </View>
  );
}

/**
 * Draws a question for the editor, the attempt, the review and practice. `answer` is an array, as in a save, and
 * `onChange` receives the next one. With `isKeyShown` it is read-only, and shows the key and the explanation;
 * `answerLabel` then names whose `answer` it is, and `renderOptionTrailing(optionIndex)` ends each option's row.
 */
export function QuestionView({ question, formulas, answer = [], isKeyShown = false, ...answerProps }) {
  const { t } = useTranslation();
  const isNumeric = question.kind === "numeric";
  const GradedAnswer = isNumeric ? GradedNumericAnswer : GradedOptions;
  const AnswerInput = isNumeric ? NumericKeypad : SelectableOptions;
  const Answer = isKeyShown ? GradedAnswer : AnswerInput;
  const textProps = isKeyShown ? {} : { variant: "heading", style: styles.prompt };

  return (
    <View style={layout.stack}>
      {question.text !== "" && <FormulaText text={question.text} formulas={formulas} {...textProps} />}
      {Boolean(question.imageUrl) && (
        <ZoomableImage
          url={question.imageUrl}
          label={t("question.zoomImage")}
          style={[styles.image, question.text === "" && styles.screenshot]}
        />
      )}
      <Answer key={question.id} question={question} formulas={formulas} answer={answer} {...answerProps} />
      {isKeyShown && <Explanation question={question} formulas={formulas} />}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { fontWeight: "400", lineHeight: 26 },
  image: { height: 170, backgroundColor: colors.surface },
  screenshot: { height: 260 },
  explanation: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
});
