import { LIMITS } from "@frontbench/shared/limits.js";
import { QUESTION_KINDS, TEST_LIMITS } from "@frontbench/shared/tests/tests.js";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useFormChanges } from "../../hooks/forms/useFormChanges.js";
import { useRequestForm } from "../../hooks/forms/useRequestForm.js";
import { useSectionOptions } from "../../hooks/tests/useDraftBatch.js";
import { useDraftFormulas } from "../../hooks/tests/useDraftFormulas.js";
import { useDraftImages } from "../../hooks/tests/useDraftImages.js";
import { useFormulaInput } from "../../hooks/tests/useFormulaInput.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { createBlankQuestion, findQuestionViolations } from "../../services/tests/testValues.js";
import { Button, navigateBack } from "../base/index.js";
import { ChoiceField, FormScreen } from "../forms/index.js";
import { MarksFields } from "../testEditor/MarksFields.js";
import { TestDraftBoundary } from "../testEditor/TestDraftBoundary.js";
import { ContentField } from "./ContentField.js";
import { FormulaBar } from "./FormulaBar.js";
import { NumericKeyFields } from "./NumericKeyFields.js";
import { OptionsField } from "./OptionsField.js";
import { TopicField } from "./TopicField.js";

/** Every change goes to the draft at once. A new question joins the draft with its first change. */
function QuestionForm({ draft, questionIndex }) {
  const { t } = useTranslation();
  const { createUuid } = useAdapters();
  const { questions } = draft.values;
  const [openedDraft] = useState(draft);
  const [initialQuestion] = useState(() => questions[questionIndex] ?? createBlankQuestion(draft.values, createUuid()));
  const sectionOptions = useSectionOptions(draft.values, initialQuestion.subject);
  const form = useRequestForm({
    defaultValues: initialQuestion,
    sendRequest: () => router.setParams({ questionIndex: questionIndex + 1 }),
  });
  const question = useWatch({ control: form.control });
  const editor = {
    form,
    formulaInput: useFormulaInput(form),
    preview: useDraftFormulas(draft, [question]),
    images: useDraftImages(draft),
  };

  useFormChanges(form, (values) => openedDraft.updateQuestion(questionIndex, values));

  const createValidator = (apiField) => (_value, values) => {
    const violation = findQuestionViolations(values).find(({ field }) => field === apiField);
    return violation && t(`questionErrors.${violation.code}`, TEST_LIMITS);
  };
  const describeField = (name) => ({ name, validate: createValidator(name), label: t(`testEditor.fields.${name}`) });
  const getFieldProps = (name) => ({ form, ...describeField(name) });

  const isUntouched = questionIndex >= questions.length;
  return (
    <FormScreen
      form={form}
      title={t("testEditor.questionNumber", { number: questionIndex + 1 })}
      subtitle={draft.values.title}
      headerRight={
        <Button
          label={t("common.done")}
          variant="text"
          isCompact
          onPress={isUntouched ? navigateBack : form.handleSubmit(navigateBack)}
        />
      }
      keyboardAccessory={<FormulaBar formulaInput={editor.formulaInput} />}
      submitLabel={t(questionIndex + 1 < questions.length ? "testEditor.nextQuestion" : "testEditor.addNextQuestion")}
      isSubmitDisabled={questionIndex + 1 >= LIMITS.questionsPerTest}
      confirmsDiscard={false}
    >
      <ContentField
        {...describeField("text")}
        editor={editor}
        imageName="image"
        title={t("testEditor.fields.text")}
        maxLength={TEST_LIMITS.questionTextLength}
      />
      <ChoiceField
        form={form}
        name="kind"
        options={QUESTION_KINDS.map((value) => ({ value, label: t(`testEditor.kinds.${value}`) }))}
      />
      {question.kind === "numeric" ? (
        <NumericKeyFields form={form} validate={createValidator("correctRange")} />
      ) : (
        <OptionsField {...describeField("correct")} editor={editor} />
      )}
      <MarksFields marksProps={getFieldProps("marks")} negativeProps={getFieldProps("negative")} />
      {sectionOptions.length > 1 && (
        <ChoiceField {...getFieldProps("subject")} hint={t("testEditor.sectionHint")} options={sectionOptions} />
      )}
      <TopicField
        {...getFieldProps("topic")}
        otherQuestions={questions.filter((_question, index) => index !== questionIndex)}
      />
      <ContentField
        {...describeField("explanation")}
        editor={editor}
        imageName="explanationImage"
        title={t("question.explanation")}
        hint={t("testEditor.explanationHint")}
        maxLength={TEST_LIMITS.explanationLength}
      />
    </FormScreen>
  );
}

export function QuestionScreen() {
  const questionIndex = Number(useLocalSearchParams().questionIndex) || 0;
  return (
    <TestDraftBoundary>
      {(draft) =>
        questionIndex <= draft.values.questions.length ? (
          <QuestionForm key={questionIndex} draft={draft} questionIndex={questionIndex} />
        ) : (
          <Redirect href={draft.editorPath} />
        )
      }
    </TestDraftBoundary>
  );
}
