import { TEST_LIMITS } from "@frontbench/shared/tests.js";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import {
  findQuestionViolations,
  formatAnswerKey,
  formatMarking,
  toQuestionInput,
} from "../../services/tests/testValues.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Card, IconButton, Pill, Touchable } from "../base/index.js";

function QuestionPills({ question }) {
  const { t } = useTranslation();
  const [violation] = findQuestionViolations(question);
  if (violation) {
    return <Pill tone="error" icon="alert-circle-outline" label={t(`questionErrors.${violation.code}`, TEST_LIMITS)} />;
  }
  const { marks, negative, topic } = toQuestionInput(question);
  return (
    <>
      <Pill tone="success" icon="checkmark" label={formatAnswerKey(question.correct)} />
      <Pill label={formatMarking({ marks, negative })} />
      {Boolean(question.imageUrl ?? question.storedImageName) && (
        <Pill icon="image-outline" label={t("testEditor.photo")} />
      )}
      {topic !== "" && <Pill label={topic} />}
    </>
  );
}

/** Memoized, because the list stays mounted under the question screen and receives every keystroke. */
export const QuestionRow = memo(function QuestionRow({ question, questionIndex, onOpen, onOpenActions }) {
  const { t } = useTranslation();
  const number = questionIndex + 1;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onOpen(questionIndex)} style={styles.body}>
        <AppText variant="bodyStrong" tone="tests">
          {number}
        </AppText>
        <View style={styles.details}>
          <AppText numberOfLines={2}>{question.text.trim() || t("testEditor.questionNumber", { number })}</AppText>
          <View style={styles.pills}>
            <QuestionPills question={question} />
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
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, padding: 0 },
  body: { flex: 1, flexDirection: "row", gap: spacing.md, padding: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  pills: { ...layout.wrappingRow, gap: spacing.xs },
  actions: { marginLeft: -spacing.md },
});
