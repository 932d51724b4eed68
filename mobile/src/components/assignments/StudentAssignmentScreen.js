import { router } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useAssignment } from "../../hooks/coursework/assignments.api.js";
import { useEntryFiles, useQueuedSubmission } from "../../hooks/outbox/useOutbox.js";
import { useSelectedStudent } from "../../hooks/useSelectedStudent.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasReadableData } from "../../services/queryCache.js";
import { AttachmentGrid } from "../attachments/AttachmentGrid.js";
import { Button, Card, EmptyState, FigureCard, QueryContent, Screen, StudentScope } from "../base/index.js";
import { OutboxEntryStatus } from "../outbox/OutboxEntryStatus.js";
import { AssignmentBrief } from "./AssignmentBrief.js";
import { ChangeFilesButton } from "./ChangeFilesButton.js";
import { SubmissionFiles } from "./SubmissionFiles.js";
import { MissingSubmissionPill } from "./SubmissionPills.js";

function GradeCard({ submission, maxMarks }) {
  const { t, formatNumber } = useTranslation();
  return (
    <FigureCard
      title={t("assignments.marks")}
      icon="ribbon-outline"
      tone="coursework"
      figure={`${formatNumber(submission.marks)}/${formatNumber(maxMarks)}`}
      sentence={submission.comment}
    />
  );
}

function QueuedSubmissionCard({ entry }) {
  const { t } = useTranslation();
  const files = useEntryFiles(entry);
  return (
    <Card title={t("assignments.unsentWork")}>
      <OutboxEntryStatus entry={entry} />
      <ChangeFilesButton entry={entry} />
      <AttachmentGrid files={files} />
    </Card>
  );
}

function AssignmentContent({ query, entry }) {
  const { t } = useTranslation();
  const { student } = useSelectedStudent();
  // A parent can switch to a child in another batch.
  if (query.error?.code === "NOT_FOUND") {
    return (
      <EmptyState
        icon="clipboard-outline"
        tone="coursework"
        title={t("assignments.notSetFor", { name: student.name })}
        message={t("assignments.notSetMessage")}
      />
    );
  }
  return (
    <QueryContent query={query}>
      {({ submission, maxMarks }) => (
        <>
          {submission?.state === "graded" && <GradeCard submission={submission} maxMarks={maxMarks} />}
          {entry && <QueuedSubmissionCard entry={entry} />}
          <AssignmentBrief assignment={query.data} />
          {submission && (
            <Card title={t("assignments.work")}>
              <SubmissionFiles submission={submission} maxMarks={maxMarks} />
            </Card>
          )}
          {!submission && !entry && (
            <Card title={t("assignments.work")} trailing={<MissingSubmissionPill assignment={query.data} />} />
          )}
        </>
      )}
    </QueryContent>
  );
}

/** One student's view of an assignment. A parent sees the same without the submit button. */
export function StudentAssignmentScreen({ assignmentId }) {
  const { t } = useTranslation();
  const isStudent = useUser().role === "student";
  const query = useAssignment(assignmentId);
  const assignment = hasReadableData(query) ? query.data : null;
  const entry = useQueuedSubmission(assignment);
  const canSubmit = isStudent && assignment?.canSubmit && !entry && assignment.submission?.state !== "graded";

  const submitButton = canSubmit && (
    <Button
      label={t(assignment.submission ? "assignments.resubmit" : "assignments.addWork")}
      icon="camera-outline"
      variant={assignment.submission ? "tinted" : "solid"}
      onPress={() => router.push(`/assignments/${assignmentId}/submit`)}
    />
  );
  return (
    <Screen title={t("assignments.assignment")} subtitle={assignment?.batchName} footer={submitButton}>
      <StudentScope>
        <AssignmentContent query={query} entry={entry} />
      </StudentScope>
    </Screen>
  );
}
