import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useUser } from "../../hooks/useAccount.js";
import { SUBMIT_ASSIGNMENT, useAssignments } from "../../hooks/coursework/assignments.api.js";
import { useOutboxEntries, useQueuedSubmission } from "../../hooks/outbox/useOutbox.js";
import { useBatchFilter } from "../../hooks/school/batches.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import {
  AppText,
  BatchFilterButton,
  Button,
  Card,
  ChipBar,
  EmptyState,
  ListRow,
  PagedList,
  Pill,
  Screen,
  StudentScope,
  SubjectScopeBar,
} from "../base/index.js";
import { OutboxEntryPill, OutboxEntryStatus } from "../outbox/OutboxEntryStatus.js";
import { ChangeFilesButton } from "./ChangeFilesButton.js";
import { MissingSubmissionPill, SubmissionPills } from "./SubmissionPills.js";

function StudentStatus({ assignment }) {
  const { submission, maxMarks } = assignment;
  const entry = useQueuedSubmission(assignment);
  if (entry) {
    return <OutboxEntryPill entry={entry} />;
  }
  return submission ? (
    <SubmissionPills submission={submission} maxMarks={maxMarks} />
  ) : (
    <MissingSubmissionPill assignment={assignment} />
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
      <ChangeFilesButton entry={entry} />
    </Card>
  );
}

function AssignmentList({ isStaff = false, batchId }) {
  const { t, formatDateTime } = useTranslation();
  const filters = ["all", isStaff ? "ungraded" : "pending"];
  const { filter: initialFilter } = useLocalSearchParams();
  const [filter, setFilter] = useState(filters.includes(initialFilter) ? initialFilter : "all");
  const [subjects, setSubjects] = useState("own");
  const query = useAssignments({ filter, subjects, batchId });
  const rejectedEntries = useOutboxEntries(SUBMIT_ASSIGNMENT).filter((entry) => entry.isRejected);

  function renderAssignment(assignment) {
    const dueText = t("assignments.dueAt", { time: formatDateTime(assignment.dueAt) });
    const contextText = [isStaff && assignment.batchName, assignment.subject].filter(Boolean).join(" · ");
    return (
      <ListRow
        icon="clipboard-outline"
        tone="coursework"
        title={assignment.title}
        subtitle={contextText}
        onPress={() => router.push(`/assignments/${assignment.id}`)}
      >
        <AppText variant="secondary">{dueText}</AppText>
        {isStaff ? <BatchStatus assignment={assignment} /> : <StudentStatus assignment={assignment} />}
      </ListRow>
    );
  }

  return (
    <>
      {isStaff && <SubjectScopeBar value={subjects} onChange={setSubjects} />}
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
            message={t(isStaff ? "assignments.emptyTeacherMessage" : "assignments.emptyMessage")}
          />
        }
      />
    </>
  );
}

function StaffAssignmentsScreen({ isTeacher }) {
  const { t } = useTranslation();
  const { options, batchId, setBatchId, batch } = useBatchFilter();
  const canCreate = isTeacher && !batch?.isArchived;
  return (
    <Screen
      title={t("assignments.title")}
      subtitle={batch?.name}
      headerRight={<BatchFilterButton options={options} value={batchId} onChange={setBatchId} />}
      footer={
        canCreate && <Button label={t("assignments.new")} icon="add" onPress={() => router.push("/assignments/new")} />
      }
    >
      <AssignmentList isStaff batchId={batchId} />
    </Screen>
  );
}

export function AssignmentsScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  if (role === "teacher" || role === "admin") {
    return <StaffAssignmentsScreen isTeacher={role === "teacher"} />;
  }
  return (
    <Screen title={t("assignments.title")}>
      <StudentScope>
        <AssignmentList />
      </StudentScope>
    </Screen>
  );
}
