import { router } from "expo-router";
import { useState } from "react";
import { DELETE_ASSIGNMENT, useAssignment, useAssignmentRoster } from "../../hooks/coursework/assignments.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasReadableData } from "../../services/queryCache.js";
import {
  Avatar,
  ChipBar,
  EmptyState,
  ItemActions,
  ListRow,
  PagedList,
  Pill,
  QueryBoundary,
  Screen,
  ScrollContent,
} from "../base/index.js";
import { AssignmentBrief } from "./AssignmentBrief.js";
import { SubmissionPills } from "./SubmissionPills.js";

function AssignmentActions({ assignment: { id, title, ungradedCount, gradedCount } }) {
  const { t } = useTranslation();
  return (
    <ItemActions
      id={id}
      editLabel={t("assignments.edit")}
      editPath={`/assignments/${id}/edit`}
      canDelete={ungradedCount + gradedCount === 0}
      deleteMutation={DELETE_ASSIGNMENT}
      confirmation={{
        title: t("assignments.deleteTitle"),
        message: t("assignments.deleteMessage", { title }),
        confirmLabel: t("common.delete"),
      }}
    />
  );
}

function RosterRow({ studentName, submission, maxMarks }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={studentName} tone="coursework" />}
      title={studentName}
      onPress={
        submission && (() => router.push(`/submissions/${submission.id}?assignmentId=${submission.assignmentId}`))
      }
    >
      {submission ? (
        <SubmissionPills submission={submission} maxMarks={maxMarks} />
      ) : (
        <Pill label={t("assignments.notSubmitted")} />
      )}
    </ListRow>
  );
}

function Roster({ assignment, refetchAssignment }) {
  const { t } = useTranslation();
  const [state, setState] = useState(undefined);
  const query = useAssignmentRoster(assignment.id, state);
  const options = [
    { value: undefined, label: t("assignmentFilters.all") },
    { value: "submitted", label: `${t("assignmentFilters.ungraded")} (${assignment.ungradedCount})` },
    { value: "graded", label: `${t("assignments.graded")} (${assignment.gradedCount})` },
    { value: "missing", label: `${t("assignments.notSubmitted")} (${assignment.missingCount})` },
  ];
  if (state === undefined && !hasReadableData(query)) {
    return (
      <ScrollContent>
        <AssignmentBrief assignment={assignment} />
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </ScrollContent>
    );
  }
  return (
    <>
      <ChipBar options={options} value={state} onChange={setState} />
      <PagedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchAssignment()]) }}
        header={state === undefined && <AssignmentBrief assignment={assignment} />}
        getKey={(row) => row.studentId}
        renderItem={(row) => <RosterRow {...row} maxMarks={assignment.maxMarks} />}
        empty={
          <EmptyState
            icon="people-outline"
            tone="coursework"
            title={t("assignments.emptyRoster")}
            message={t("assignments.emptyRosterMessage")}
          />
        }
      />
    </>
  );
}

export function TeacherAssignmentScreen({ assignmentId }) {
  const { t } = useTranslation();
  const query = useAssignment(assignmentId);
  const assignment = hasReadableData(query) ? query.data : null;
  return (
    <Screen
      title={assignment?.title ?? t("assignments.assignment")}
      subtitle={assignment?.batchName}
      headerRight={assignment?.canEdit && <AssignmentActions assignment={assignment} />}
    >
      <QueryBoundary query={query}>
        {() => <Roster assignment={assignment} refetchAssignment={query.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}
