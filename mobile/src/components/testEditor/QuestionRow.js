import { listQuestionFormulas, splitFormulas } from "@frontbench/shared/tests/formulas.js";
import { TEST_LIMITS } from "@frontbench/shared/tests/tests.js";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import {
  findIdenticalOptions,
  findQuestionViolations,
  formatMarking,
  listImages,
  toQuestionInput,
} from "../../services/tests/testValues.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Card, IconButton, Pill, Touchable } from "../base/index.js";
import { FormulaText } from "../questions/FormulaText.js";
import { formatAnswerKey } from "../questions/questionText.js";

const EXCERPT_LENGTH = 90;

/** Returns the start of `text` as one line, without cutting a formula. */
function buildExcerpt(text) {
  let excerpt = "";
  for (const { source, tex } of splitFormulas(text)) {
    const remainingLength = EXCERPT_LENGTH - excerpt.length;
    const part = tex ? source : source.replace(/\s+/g, " ");
    if (remainingLength <= 0 || (!tex && part.length > remainingLength)) {
      return `${excerpt}${tex ? "" : part.slice(0, Math.max(0, remainingLength)).replace(/ \S*$/, "")}…`;
    }
    excerpt += part;
  }
  return excerpt;
}

function QuestionPills({ question, formulaErrors }) {
  const { t } = useTranslation();
  const input = toQuestionInput(question);
  const [violation] = findQuestionViolations(question);
  const hasFormulaError = formulaErrors.some(({ tex }) => listQuestionFormulas(input).includes(tex));
  if (violation || hasFormulaError) {
    const label = violation ? t(`questionErrors.${violation.code}`, TEST_LIMITS) : t("errors.FORMULA_INVALID");
    return <Pill tone="error" icon="alert-circle-outline" label={label} />;
  }
  return (
    <>
      <Pill tone="success" icon="checkmark" label={formatAnswerKey(t, input)} />
      <Pill label={formatMarking(input)} />
      {listImages([question]).length > 0 && <Pill icon="image-outline" label={t("testEditor.photo")} />}
      {input.topic !== "" && <Pill label={input.topic} />}
      {findIdenticalOptions(question) && (
        <Pill tone="warning" icon="warning-outline" label={t("testEditor.hasIdenticalOptions")} />
      )}
      {question.isConflictCopy && <Pill tone="warning" icon="copy-outline" label={t("testEditor.conflictCopy")} />}
    </>
  );
}

/** Memoized, because the list stays mounted under the question screen and receives every keystroke. */
export const QuestionRow = memo(function QuestionRow({
  question,
  questionIndex,
  sectionTitle,
  formulas,
  formulaErrors,
  onOpen,
  onOpenActions,
}) {
  const { t } = useTranslation();
  const number = questionIndex + 1;
  return (
    <>
      {Boolean(sectionTitle) && (
        <AppText variant="bodyStrong" tone="tests" role="heading" style={styles.sectionTitle}>
          {sectionTitle}
        </AppText>
      )}
      <Card style={styles.card}>
        <Touchable onPress={() => onOpen(questionIndex)} style={styles.body}>
          <AppText variant="bodyStrong" tone="tests">
            {number}
          </AppText>
          <View style={styles.details}>
            <FormulaText
              text={buildExcerpt(question.text.trim()) || t("testEditor.questionNumber", { number })}
              formulas={formulas}
            />
            <View style={styles.pills}>
              <QuestionPills question={question} formulaErrors={formulaErrors} />
            </View>
          </View>
        </Touchable>
        {onOpenActions && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t("testEditor.questionActions", { number })}
            onPress={() => onOpenActions(questionIndex)}
            style={styles.actions}
          />
        )}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  sectionTitle: { paddingVertical: spacing.sm },
  card: { flexDirection: "row", gap: 0, padding: 0 },
  body: { flex: 1, flexDirection: "row", gap: spacing.md, padding: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  pills: { ...layout.wrappingRow, gap: spacing.xs },
  actions: { marginLeft: -spacing.md },
});
