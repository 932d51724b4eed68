import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useUser } from "../../hooks/useAccount.js";
import { usePagedQuery } from "../../hooks/useApiQuery.js";
import { useOutboxEntries, useQueuedSubmission } from "../../hooks/useOutbox.js";
import { useSelectedStudent } from "../../hooks/useSelectedStudent.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, Card, ChipBar, EmptyState, ListRow, PagedList, Pill, Screen, StudentScope } from "../base/index.js";
import { OutboxEntryPill, OutboxEntryStatus } from "../outbox/OutboxEntryStatus.js";
import { MissingSubmissionPill, SubmissionPills } from "./SubmissionPills.js";

function StudentStatus({ assignment }) {
  const { id, submission, maxMarks, dueAt } = assignment;
  const entry = useQueuedSubmission(id);
  if (entry) {
    return <OutboxEntryPill entry={entry} />;
  }
  return submission ? (
    <SubmissionPills submission={submission} maxMarks={maxMarks} />
  ) : (
    <MissingSubmissionPill dueAt={dueAt} />
  );
}

function BatchStatus({ assignment }) {
  const { t } = useTranslation();
  const { ungradedCount, gradedCount, missingCount } = assignment;
  const submittedCount = ungradedCount + gradedCount;
  return (
    <>
      <Pill label={t("assignments.submittedCount", { submittedCount, studentCount: submittedCount + missingCount })} />
      {ungradedCount > 0 && <Pill tone="warning" label={t("assignments.ungradedCount", { ungradedCount })} />}
    </>
  );
}

/** Shown above the list, because the assignment of a rejected submission may have been deleted. */
function renderRejectedEntry(entry) {
  return (
    <Card key={entry.id} title={entry.payload.title}>
      <OutboxEntryStatus entry={entry} />
    </Card>
  );
}

function AssignmentList({ isTeacher }) {
  const { t, formatDateTime } = useTranslation();
  const { studentId } = useSelectedStudent();
  const filters = ["all", isTeacher ? "ungraded" : "pending"];
  const { filter: initialFilter } = useLocalSearchParams();
  const [filter, setFilter] = useState(filters.includes(initialFilter) ? initialFilter : "all");
  const query = usePagedQuery("/assignments", { studentId, filter });
  const rejectedEntries = useOutboxEntries("submission").filter((entry) => entry.errorCode !== null);

  function renderAssignment(assignment) {
    const dueText = t("assignments.dueAt", { time: formatDateTime(assignment.dueAt) });
    return (
      <ListRow
        icon="clipboard-outline"
        tone="coursework"
        title={assignment.title}
        subtitle={isTeacher ? `${assignment.batchName}\n${dueText}` : dueText}
        onPress={() => router.push(`/assignments/${assignment.id}`)}
      >
        {isTeacher ? <BatchStatus assignment={assignment} /> : <StudentStatus assignment={assignment} />}
      </ListRow>
    );
  }

  return (
    <>
      <ChipBar
        options={filters.map((value) => ({ value, label: t(`assignmentFilters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <PagedList
        query={query}
        header={rejectedEntries.length > 0 && rejectedEntries.map(renderRejectedEntry)}
        renderItem={renderAssignment}
        empty={
          <EmptyState
            icon="clipboard-outline"
            tone="coursework"
            title={t(`assignmentFilters.${filter}Empty`)}
            message={t(isTeacher ? "assignments.emptyTeacherMessage" : "assignments.emptyMessage")}
          />
        }
      />
    </>
  );
}

export function AssignmentsScreen() {
  const { t } = useTranslation();
  const isTeacher = useUser().role === "teacher";
  return (
    <Screen
      title={t("assignments.title")}
      footer={
        isTeacher && <Button label={t("assignments.new")} icon="add" onPress={() => router.push("/assignments/new")} />
      }
    >
      <StudentScope>
        <AssignmentList isTeacher={isTeacher} />
      </StudentScope>
    </Screen>
  );
}
