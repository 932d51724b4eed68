import { MINUTE_MS } from "@frontbench/shared/time.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Pill } from "../base/index.js";

export function SubmissionPills({ submission, maxMarks }) {
  const { t, formatNumber } = useTranslation();
  return (
    <>
      {submission.state === "graded" ? (
        <Pill
          tone="success"
          icon="checkmark-done"
          label={t("assignments.gradedWithMarks", {
            marks: formatNumber(submission.marks),
            maxMarks: formatNumber(maxMarks),
          })}
        />
      ) : (
        <Pill tone="primary" icon="checkmark" label={t("assignments.submitted")} />
      )}
      {submission.late && <Pill tone="warning" label={t("assignments.late")} />}
    </>
  );
}

export function MissingSubmissionPill({ assignment: { dueAt, isExpected, canSubmit } }) {
  const { t } = useTranslation();
  const isOverdue = useServerTime(MINUTE_MS) > Date.parse(dueAt);
  if (!isExpected) {
    return <Pill label={t("assignments.notExpected")} />;
  }
  return isOverdue && canSubmit ? (
    <Pill tone="error" icon="alert-circle-outline" label={t("assignments.overdue")} />
  ) : (
    <Pill label={t("assignments.notSubmitted")} />
  );
}
