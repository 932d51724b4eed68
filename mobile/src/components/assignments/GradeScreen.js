import { COURSEWORK_LIMITS, isValidGrade } from "@frontbench/shared/coursework.js";
import { useLocalSearchParams } from "expo-router";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useApiForm } from "../../hooks/forms/useRequestForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Card, navigateBack, QueryBoundary, Screen } from "../base/index.js";
import { FormScreen, TextField } from "../forms/index.js";
import { SubmissionFiles } from "./SubmissionFiles.js";

function GradeForm({ submission, refetchSubmission }) {
  const { t } = useTranslation();
  const { id, submittedAt, maxMarks } = submission;
  const form = useApiForm({
    defaultValues: { marks: String(submission.marks ?? ""), comment: submission.comment ?? "" },
    async sendRequest(httpClient, { marks, comment }) {
      try {
        await httpClient.post(`/submissions/${id}/grade`, { marks: Number(marks), comment, submittedAt });
      } catch (error) {
        if (error.code === "SUBMISSION_REPLACED") {
          await refetchSubmission();
        }
        throw error;
      }
    },
    onSuccess: navigateBack,
  });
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
  const { submissionId } = useLocalSearchParams();
  const query = useApiQuery(`/submissions/${submissionId}`);
  const submission = query.data;
  if (submission) {
    // The key resets the form when a refresh replaces a cached grade.
    return (
      <GradeForm
        key={`${submission.marks}/${submission.comment}`}
        submission={submission}
        refetchSubmission={query.refetch}
      />
    );
  }
  return (
    <Screen title={t("assignments.work")}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Screen>
  );
}
