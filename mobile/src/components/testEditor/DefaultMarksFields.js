import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button } from "../base/index.js";
import { Field } from "../forms/index.js";
import { MarksFields } from "./MarksFields.js";

export function DefaultMarksFields({ draft, getFieldProps }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { defaultMarks: marks, defaultNegative: negative, questions } = draft.values;
  const differingCount = questions.filter(
    (question) => question.marks !== marks || question.negative !== negative,
  ).length;

  async function applyToAllQuestions() {
    const confirmation = {
      title: t("testEditor.applyMarks"),
      message: t("testEditor.applyMarksMessage", { count: differingCount }),
      confirmLabel: t("testEditor.apply"),
    };
    if (await requestConfirmation(confirmation)) {
      draft.updateValues({ questions: questions.map((question) => ({ ...question, marks, negative })) });
    }
  }

  return (
    <>
      <Field hint={t("testEditor.defaultMarksHint")}>
        <MarksFields marksProps={getFieldProps("defaultMarks")} negativeProps={getFieldProps("defaultNegative")} />
      </Field>
      {differingCount > 0 && (
        <Button label={t("testEditor.applyMarks")} variant="outlined" isCompact onPress={applyToAllQuestions} />
      )}
    </>
  );
}
