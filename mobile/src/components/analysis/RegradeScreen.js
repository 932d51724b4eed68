import { listFormulas } from "@frontbench/shared/tests/formulas.js";
import { isValidAnswerRange } from "@frontbench/shared/tests/numericAnswers.js";
import { REGRADE_REASON_LENGTH } from "@frontbench/shared/results/performance.js";
import { getOptionLetter, TEST_LIMITS } from "@frontbench/shared/tests/tests.js";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { REGRADE_TEST, useRegradePreview, useTestAnalysis } from "../../hooks/results/analysis.api.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { useFormulaPreview } from "../../hooks/tests/formulas.api.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, Card, EmptyState, navigateBack, QueryBoundary, Screen } from "../base/index.js";
import { ChoiceField, FormScreen, SwitchField, TextField } from "../forms/index.js";
import { FormulaText } from "../questions/FormulaText.js";
import { AnsweredQuestion } from "./QuestionStatistics.js";
import { buildExplanationChange, buildKeyChange, getRegradeValues, parseAnswerRange } from "./regradeValues.js";

function PreviewBanner({ change, preview }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  if (change === null) {
    return <Banner tone="neutral" text={t("regrade.noChange")} />;
  }
  if (preview.data) {
    const { changedAttemptCount, increasedCount, decreasedCount } = preview.data;
    return (
      <Banner
        tone="warning"
        text={t("regrade.preview", { count: changedAttemptCount, increasedCount, decreasedCount })}
      />
    );
  }
  if (preview.isError) {
    return (
      <Banner
        tone="error"
        text={getErrorText(preview.error)}
        actionLabel={t("common.retry")}
        onAction={preview.refetch}
      />
    );
  }
  return <Banner tone="neutral" text={t(preview.isPaused ? "common.offline" : "regrade.counting")} />;
}

function AnswerKeyFields({ form, question }) {
  const { t } = useTranslation();
  if (question.kind === "numeric") {
    const validateRange = (_text, values) => !isValidAnswerRange(parseAnswerRange(values)) && t("regrade.invalidRange");
    const fieldProps = { form, keyboardType: "numbers-and-punctuation" };
    return (
      <>
        <TextField {...fieldProps} name="minText" label={t("regrade.answerKey")} validate={validateRange} />
        <TextField {...fieldProps} name="maxText" label={t("regrade.rangeEnd")} />
      </>
    );
  }
  return (
    <ChoiceField
      form={form}
      name="answerKey"
      label={t("regrade.answerKey")}
      options={question.options.map((_text, index) => ({ value: index, label: getOptionLetter(index) }))}
      isMultiple={question.isMultiSelect}
      isRequired
    />
  );
}

function ExplanationFields({ form, question, text, hasKeyChange }) {
  const { t } = useTranslation();
  const texList = listFormulas(text);
  const { formulas } = useFormulaPreview(texList);
  return (
    <>
      <TextField
        form={form}
        name="explanation"
        label={t("regrade.explanation")}
        hint={hasKeyChange && text === question.explanation && t("regrade.explanationHint")}
        multiline
        maxLength={TEST_LIMITS.explanationLength}
      />
      {texList.length > 0 && <FormulaText text={text} formulas={formulas} />}
      {Boolean(question.explanationImageUrl) && (
        <SwitchField form={form} name="keepsExplanationImage" label={t("regrade.keepExplanationImage")} />
      )}
    </>
  );
}

function RegradeForm({ analysis, question }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const confirmExplanation = () =>
    requestConfirmation({
      title: t("regrade.explanationTitle"),
      message: t("regrade.explanationHint"),
      confirmLabel: t("regrade.keepExplanation"),
      cancelLabel: t("regrade.editExplanation"),
      isDestructive: false,
    });
  const [initialValues] = useState(() => getRegradeValues(question));
  const form = useServerForm(REGRADE_TEST, {
    defaultValues: initialValues,
    confirmValues(submittedValues) {
      const keepsOldExplanation =
        !submittedValues.awardFullMarks && submittedValues.explanation === question.explanation;
      return !(keepsOldExplanation && buildKeyChange(question, submittedValues)) || confirmExplanation();
    },
    buildVariables(submittedValues) {
      const keyFields = buildKeyChange(question, submittedValues);
      return {
        testId: analysis.testId,
        questionId: question.id,
        ...(keyFields && { ...keyFields, reason: submittedValues.reason }),
        ...buildExplanationChange(initialValues, submittedValues),
      };
    },
    onSuccess({ changedAttemptCount }) {
      showToast(t("regrade.saved", { count: changedAttemptCount }));
      navigateBack();
    },
  });
  const values = useWatch({ control: form.control });
  const keyChange = buildKeyChange(question, values);
  const preview = useRegradePreview(analysis.testId, keyChange);
  const changedCount = keyChange && preview.data?.changedAttemptCount;
  return (
    <FormScreen
      form={form}
      title={t("regrade.title", { number: question.number })}
      subtitle={analysis.title}
      submitLabel={changedCount ? t("regrade.submitWithCount", { count: changedCount }) : t("common.save")}
      isSubmitDisabled={keyChange ? !preview.data : !buildExplanationChange(initialValues, values)}
    >
      <Card>
        <AnsweredQuestion analysis={analysis} question={{ ...question, explanation: null }} />
      </Card>
      {!values.awardFullMarks && <AnswerKeyFields form={form} question={question} />}
      <SwitchField
        form={form}
        name="awardFullMarks"
        label={t("regrade.awardFullMarks")}
        hint={t("regrade.awardHint")}
      />
      <PreviewBanner change={keyChange} preview={preview} />
      {keyChange && (
        <TextField
          form={form}
          name="reason"
          label={t("regrade.reason")}
          hint={t("regrade.reasonHint")}
          isRequired
          multiline
          maxLength={REGRADE_REASON_LENGTH}
        />
      )}
      <ExplanationFields form={form} question={question} text={values.explanation} hasKeyChange={keyChange !== null} />
    </FormScreen>
  );
}

export function RegradeScreen() {
  const { t } = useTranslation();
  const { testId, questionId } = useLocalSearchParams();
  const query = useTestAnalysis(testId);
  const question = query.data?.questions.find(({ id }) => id === questionId);
  if (question) {
    return <RegradeForm analysis={query.data} question={question} />;
  }
  return (
    <Screen title={t("regrade.submit")}>
      <QueryBoundary query={query}>
        {() => <EmptyState icon="help-circle-outline" title={t("errors.NOT_FOUND")} />}
      </QueryBoundary>
    </Screen>
  );
}
