import { router } from "expo-router";
import { useState } from "react";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useApiQuery, usePagedQuery } from "../../hooks/useApiQuery.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import {
  Avatar,
  ChipBar,
  EmptyState,
  IconButton,
  ListRow,
  navigateBack,
  PagedList,
  Pill,
  QueryBoundary,
  Screen,
} from "../base/index.js";
import { AssignmentBrief } from "./AssignmentBrief.js";
import { SubmissionPills } from "./SubmissionPills.js";

function DeleteButton({ assignment }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const deletion = useApiMutation((httpClient) => httpClient.delete(`/assignments/${assignment.id}`), {
    onSuccess: navigateBack,
  });

  async function deleteAssignment() {
    const confirmation = {
      title: t("assignments.deleteTitle"),
      message: t("assignments.deleteMessage", { title: assignment.title }),
      confirmLabel: t("common.delete"),
    };
    if (await requestConfirmation(confirmation)) {
      deletion.mutate();
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      tone="error"
      label={t("common.delete")}
      disabled={deletion.isPending}
      onPress={deleteAssignment}
    />
  );
}

function RosterRow({ studentName, submission, maxMarks }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={studentName} tone="coursework" />}
      title={studentName}
      onPress={submission && (() => router.push(`/submissions/${submission.id}`))}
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
  const query = usePagedQuery(`/assignments/${assignment.id}/roster`, { state });
  const options = [
    { value: undefined, label: t("assignmentFilters.all") },
    { value: "submitted", label: `${t("assignmentFilters.ungraded")} (${assignment.ungradedCount})` },
    { value: "graded", label: `${t("assignments.graded")} (${assignment.gradedCount})` },
    { value: "missing", label: `${t("assignments.notSubmitted")} (${assignment.missingCount})` },
  ];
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
  const query = useApiQuery(`/assignments/${assignmentId}`);
  const assignment = query.data;
  const canDelete = assignment && assignment.ungradedCount + assignment.gradedCount === 0;
  return (
    <Screen
      title={assignment?.title ?? t("assignments.assignment")}
      subtitle={assignment?.batchName}
      headerRight={canDelete && <DeleteButton assignment={assignment} />}
    >
      <QueryBoundary query={query}>
        {() => <Roster assignment={assignment} refetchAssignment={query.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}
