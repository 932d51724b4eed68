import { REGRADE_REASON_LENGTH } from "@frontbench/shared/performance.js";
import { classifyAnswer } from "@frontbench/shared/scoring.js";
import { getOptionLetter } from "@frontbench/shared/tests.js";
import { useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useRegradePreview } from "../../hooks/results/useRegradePreview.js";
import { useApiForm } from "../../hooks/forms/useRequestForm.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, Card, EmptyState, navigateBack, QueryBoundary, Screen } from "../base/index.js";
import { ChoiceField, FormScreen, SwitchField, TextField } from "../forms/index.js";
import { QuestionText } from "../results/GradedQuestion.js";
import { OptionCounts } from "./QuestionStatistics.js";

/** Returns the request's fields, or null while the form describes the question as it already is. */
function buildChange(question, { awardFullMarks, answerKey }) {
  if (awardFullMarks) {
    return question.isAwardedToAll ? null : { questionId: question.id, awardFullMarks };
  }
  const correct = question.isMultiSelect ? answerKey : [answerKey];
  const isCurrentKey = !question.isAwardedToAll && classifyAnswer(question, correct) === "right";
  return correct.length === 0 || isCurrentKey ? null : { questionId: question.id, correct };
}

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

function RegradeForm({ analysis, question }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useApiForm({
    defaultValues: {
      awardFullMarks: question.isAwardedToAll,
      answerKey: question.isMultiSelect ? question.correct : question.correct[0],
      reason: "",
    },
    sendRequest: (httpClient, values) =>
      httpClient.post(`/tests/${analysis.testId}/regrade`, { ...buildChange(question, values), reason: values.reason }),
    onSuccess({ changedAttemptCount }) {
      showToast(t("regrade.done", { count: changedAttemptCount }));
      navigateBack();
    },
  });
  const [awardFullMarks, answerKey] = useWatch({ control: form.control, name: ["awardFullMarks", "answerKey"] });
  const change = buildChange(question, { awardFullMarks, answerKey });
  const preview = useRegradePreview(analysis.testId, change);
  const keyOptions = question.options.map((_text, optionIndex) => ({
    value: optionIndex,
    label: getOptionLetter(optionIndex),
  }));
  return (
    <FormScreen
      form={form}
      title={t("regrade.title", { number: question.number })}
      subtitle={analysis.title}
      submitLabel={
        preview.data ? t("regrade.submitWithCount", { count: preview.data.changedAttemptCount }) : t("regrade.submit")
      }
      isSubmitDisabled={!preview.data}
    >
      <Card>
        <QuestionText question={question} />
        <OptionCounts question={question} attemptCount={analysis.attemptCount} />
      </Card>
      {!awardFullMarks && (
        <ChoiceField
          form={form}
          name="answerKey"
          label={t("regrade.answerKey")}
          options={keyOptions}
          isMultiple={question.isMultiSelect}
        />
      )}
      <SwitchField
        form={form}
        name="awardFullMarks"
        label={t("regrade.awardFullMarks")}
        hint={t("regrade.awardHint")}
      />
      <PreviewBanner change={change} preview={preview} />
      <TextField
        form={form}
        name="reason"
        label={t("regrade.reason")}
        hint={t("regrade.reasonHint")}
        isRequired
        multiline
        maxLength={REGRADE_REASON_LENGTH}
      />
    </FormScreen>
  );
}

export function RegradeScreen() {
  const { t } = useTranslation();
  const { testId, questionId } = useLocalSearchParams();
  const query = useApiQuery(`/tests/${testId}/analysis`);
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
