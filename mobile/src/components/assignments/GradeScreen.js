import { COURSEWORK_LIMITS, isValidGrade } from "@frontbench/shared/coursework.js";
import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { GRADE_SUBMISSION, useSubmission } from "../../hooks/coursework/assignments.api.js";
import { useReviewForm } from "../../hooks/coursework/useReviewForm.js";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Card, navigateBack, QueryContent, Screen } from "../base/index.js";
import { FormScreen, TextField } from "../forms/index.js";
import { SubmissionFiles } from "./SubmissionFiles.js";

const getFormValues = ({ marks, comment }) => ({ marks: String(marks ?? ""), comment: comment ?? "" });

function GradeForm({ submission }) {
  const { t } = useTranslation();
  const { maxMarks } = submission;
  const form = useReviewForm(GRADE_SUBMISSION, {
    revision: submission.submittedAt,
    conflictCode: "SUBMISSION_REPLACED",
    defaultValues: getFormValues(submission),
    buildVariables: ({ marks, comment }, submittedAt) => ({ submission, marks: Number(marks), comment, submittedAt }),
    onSuccess: navigateBack,
  });

  const adoptStoredGrade = useStableCallback(() => {
    if (!form.formState.isDirty) {
      form.reset(getFormValues(submission));
    }
  });
  useEffect(adoptStoredGrade, [adoptStoredGrade, submission.marks, submission.comment]);

  const validateMarks = (text) =>
    isValidGrade(Number(text), maxMarks) ? undefined : t("assignments.marksInvalid", { maxMarks });

  return (
    <FormScreen
      form={form}
      title={submission.studentName}
      subtitle={submission.assignmentTitle}
      submitLabel={t("assignments.saveGrade")}
    >
      <Card>
        <SubmissionFiles submission={submission} maxMarks={maxMarks} />
      </Card>
      <TextField
        form={form}
        name="marks"
        label={t("assignments.marksOutOf", { maxMarks })}
        keyboardType="decimal-pad"
        isRequired
        validate={validateMarks}
      />
      <TextField
        form={form}
        name="comment"
        label={t("assignments.comment")}
        multiline
        maxLength={COURSEWORK_LIMITS.commentLength}
      />
    </FormScreen>
  );
}

export function GradeScreen() {
  const { t } = useTranslation();
  const { submissionId, assignmentId } = useLocalSearchParams();
  const query = useSubmission(submissionId, assignmentId);
  const submission = query.data;
  if (submission?.canGrade) {
    return <GradeForm submission={submission} />;
  }
  return (
    <Screen title={submission?.studentName ?? t("assignments.work")} subtitle={submission?.assignmentTitle}>
      <QueryContent query={query}>
        {() => (
          <Card>
            <SubmissionFiles submission={submission} maxMarks={submission.maxMarks} />
            {Boolean(submission.comment) && <AppText selectable>{submission.comment}</AppText>}
            <AppText variant="secondary">{t("assignments.cannotGrade")}</AppText>
          </Card>
        )}
      </QueryContent>
    </Screen>
  );
}
