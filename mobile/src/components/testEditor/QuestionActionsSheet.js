import { LIMITS } from "@frontbench/shared/limits.js";
import { View } from "react-native";
import { useAdapters } from "../../hooks/useApp.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { Button, ChipGroup, Sheet } from "../base/index.js";
import { Field } from "../forms/index.js";

export function QuestionActionsSheet({ draft, questionIndex, onClose }) {
  const { t } = useTranslation();
  const { createUuid } = useAdapters();
  const requestConfirmation = useConfirmation();
  const number = questionIndex + 1;
  const positionOptions = draft.values.questions.map((_question, index) => ({
    value: index,
    label: String(index + 1),
  }));

  function moveQuestion(targetIndex) {
    draft.updateQuestions((questions) => {
      const [question] = questions.splice(questionIndex, 1);
      questions.splice(targetIndex, 0, question);
    });
    onClose();
  }

  function duplicateQuestion() {
    draft.updateQuestions((questions) =>
      questions.splice(questionIndex + 1, 0, { ...questions[questionIndex], key: createUuid() }),
    );
    onClose();
  }

  async function deleteQuestion() {
    if (
      await requestConfirmation({
        title: t("testEditor.deleteQuestionTitle", { number }),
        confirmLabel: t("common.delete"),
      })
    ) {
      draft.updateQuestions((questions) => questions.splice(questionIndex, 1));
      onClose();
    }
  }

  const buttonProps = { variant: "tinted", isCompact: true, style: layout.fill };
  return (
    <Sheet isOpen title={t("testEditor.questionNumber", { number })} onClose={onClose}>
      <View style={layout.row}>
        <Button
          {...buttonProps}
          label={t("testEditor.duplicate")}
          icon="copy-outline"
          disabled={positionOptions.length >= LIMITS.questionsPerTest}
          onPress={duplicateQuestion}
        />
        <Button
          {...buttonProps}
          label={t("common.delete")}
          icon="trash-outline"
          tone="error"
          onPress={deleteQuestion}
        />
      </View>
      {positionOptions.length > 1 && (
        <Field label={t("testEditor.moveTo")}>
          <ChipGroup options={positionOptions} value={questionIndex} onChange={moveQuestion} />
        </Field>
      )}
    </Sheet>
  );
}
