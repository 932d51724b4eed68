import { getOptionLetter } from "@frontbench/shared/tests/tests.js";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { findQuestionViolations } from "../../services/tests/testValues.js";
import { colors, layout, spacing, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Button, Card, ZoomableImage } from "../base/index.js";
import { TextBox } from "../forms/index.js";
import { AnswerToggle, toggleCorrectIndex } from "./AnswerToggle.js";
import { NUMBER_INPUT_PROPS } from "./NumericKeyFields.js";

function OptionToggles({ question, name, onChange }) {
  const { t } = useTranslation();
  return question.options.map((_option, optionIndex) => (
    <AnswerToggle
      key={optionIndex}
      letter={getOptionLetter(optionIndex)}
      label={`${name}: ${t("testEditor.markCorrect", { letter: getOptionLetter(optionIndex) })}`}
      isCorrect={question.correct.includes(optionIndex)}
      isMultiSelect={question.isMultiSelect}
      onPress={() => onChange({ correct: toggleCorrectIndex(question, optionIndex) })}
    />
  ));
}

function RangeInputs({ question, name, onChange }) {
  const { t } = useTranslation();
  const isInvalid = findQuestionViolations(question).some(({ field }) => field === "correctRange");
  return ["correctMin", "correctMax"].map((field) => (
    <TextBox
      {...NUMBER_INPUT_PROPS}
      key={field}
      label={`${name}: ${t(`testEditor.fields.${field}`)}`}
      placeholder={t(`screenshots.${field}`)}
      value={question[field]}
      hasError={isInvalid && question[field] !== ""}
      onChangeText={(text) => onChange({ [field]: text })}
      style={styles.numberInput}
    />
  ));
}

/** One row of the grid of answer keys. `onChange` receives the question's index and its changed fields. */
export const AnswerKeyRow = memo(function AnswerKeyRow({ question, questionIndex, imageUrl, onChange }) {
  const { t } = useTranslation();
  const name = t("testEditor.questionNumber", { number: questionIndex + 1 });
  const isNumeric = question.kind === "numeric";
  const otherKind = isNumeric ? "choice" : "numeric";
  const KeyInputs = isNumeric ? RangeInputs : OptionToggles;
  return (
    <Card style={styles.card}>
      <ZoomableImage url={imageUrl} label={name} style={styles.image} />
      <View style={styles.row}>
        <AppText variant="bodyStrong" tone="tests" align="center" style={styles.number}>
          {questionIndex + 1}
        </AppText>
        <View style={styles.inputs}>
          <KeyInputs question={question} name={name} onChange={(fields) => onChange(questionIndex, fields)} />
        </View>
        <Button
          label={isNumeric ? "A–D" : "123"}
          aria-label={`${name}: ${t(`testEditor.kinds.${otherKind}`)}`}
          variant="tinted"
          isCompact
          onPress={() => onChange(questionIndex, { kind: otherKind })}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  image: { height: 72, backgroundColor: colors.surface },
  row: { ...layout.row, gap: spacing.xs },
  number: { minWidth: 30 },
  inputs: { ...layout.wrappingRow, flex: 1 },
  numberInput: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET_SIZE, paddingVertical: spacing.sm },
});
