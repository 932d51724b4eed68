import { LIMITS } from "@frontbench/shared/limits.js";
import { TEST_LIMITS } from "@frontbench/shared/tests.js";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useAdapters } from "../../hooks/useApp.js";
import { useBatches } from "../../hooks/school/useBatches.js";
import { useFormChanges } from "../../hooks/forms/useFormChanges.js";
import { useRequestForm } from "../../hooks/forms/useRequestForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { createBlankQuestion, findQuestionViolations } from "../../services/tests/testValues.js";
import { Button, navigateBack } from "../base/index.js";
import { ChoiceField, FormScreen, TextField } from "../forms/index.js";
import { MarksFields } from "./MarksFields.js";
import { OptionsField } from "./OptionsField.js";
import { QuestionImageField } from "./QuestionImageField.js";
import { TestDraftBoundary } from "./TestDraftBoundary.js";
import { TopicField } from "./TopicField.js";

/** The value null stands for the test's own subject. */
function useSubjectOptions({ batchId, subject: testSubject }, question) {
  const batchSubjects = useBatches().items.find((batch) => batch.id === batchId)?.subjects ?? [];
  return [...new Set([testSubject, ...batchSubjects, question.subject])].filter(Boolean).map((subject) => ({
    value: subject === testSubject && subject !== question.subject ? null : subject,
    label: subject,
  }));
}

/** Every change goes to the draft at once. A new question joins the draft with its first change. */
function QuestionForm({ draft, questionIndex }) {
  const { t } = useTranslation();
  const { createUuid } = useAdapters();
  const { questions } = draft.values;
  const [initialQuestion] = useState(() => questions[questionIndex] ?? createBlankQuestion(draft.values, createUuid()));
  const subjectOptions = useSubjectOptions(draft.values, initialQuestion);
  const form = useRequestForm({
    defaultValues: initialQuestion,
    sendRequest: () => router.setParams({ questionIndex: questionIndex + 1 }),
  });

  useFormChanges(form, (question) => draft.updateQuestions((list) => list.splice(questionIndex, 1, question)));

  function getFieldProps(name) {
    function validateField(_value, question) {
      const violation = findQuestionViolations(question).find(({ field }) => field === name);
      return violation && t(`questionErrors.${violation.code}`, TEST_LIMITS);
    }
    return { form, name, validate: validateField, label: t(`testEditor.fields.${name}`) };
  }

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
      submitLabel={t(questionIndex + 1 < questions.length ? "testEditor.nextQuestion" : "testEditor.addNextQuestion")}
      isSubmitDisabled={questionIndex + 1 >= LIMITS.questionsPerTest}
      confirmsDiscard={false}
    >
      <TextField {...getFieldProps("text")} multiline maxLength={TEST_LIMITS.questionTextLength} />
      <QuestionImageField form={form} getImageUrl={draft.getImageUrl} />
      <OptionsField {...getFieldProps("correct")} />
      <MarksFields marksProps={getFieldProps("marks")} negativeProps={getFieldProps("negative")} />
      {subjectOptions.length > 1 && <ChoiceField {...getFieldProps("subject")} options={subjectOptions} />}
      <TopicField
        {...getFieldProps("topic")}
        otherQuestions={questions.filter((_question, index) => index !== questionIndex)}
      />
      <TextField
        {...getFieldProps("explanation")}
        hint={t("testEditor.explanationHint")}
        multiline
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
