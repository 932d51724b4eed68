import { router, useLocalSearchParams } from "expo-router";
import { useApiQuery, usePagedQuery } from "../../hooks/useApiQuery.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, PagedList, QueryBoundary, Screen } from "../base/index.js";
import { MemberSection } from "./MemberSection.js";
import { UserPickerScreen } from "./UserPickerScreen.js";
import { RemovableRow, UserRow } from "./UserRow.js";

function MemberRow({ batch, user }) {
  const { t } = useTranslation();
  return (
    <RemovableRow
      name={user.name}
      path={`/batches/${batch.id}/members/${user.id}`}
      message={t("batches.removeMemberMessage", { name: user.name })}
    >
      <UserRow user={user} subtitle={user.admissionNumber} />
    </RemovableRow>
  );
}

function BatchSection({ batch, userRole, memberCount, children }) {
  const { t } = useTranslation();
  return (
    <MemberSection
      title={`${t(`people.groups.${userRole}`)} (${memberCount})`}
      addLabel={t(`batches.${userRole}.add`)}
      onAdd={() => router.push(`/batches/${batch.id}/members?role=${userRole}`)}
      memberCount={memberCount}
      emptyText={t(`batches.${userRole}.empty`)}
    >
      {children}
    </MemberSection>
  );
}

export function BatchScreen() {
  const { t } = useTranslation();
  const { batchId } = useLocalSearchParams();
  const batchQuery = useApiQuery(`/batches/${batchId}`);
  const studentQuery = usePagedQuery("/users", { batchId });

  function renderMembers(batch) {
    const header = (
      <>
        <BatchSection batch={batch} userRole="teacher" memberCount={batch.teacherCount}>
          {batch.teachers.map((teacher) => (
            <MemberRow key={teacher.id} batch={batch} user={teacher} />
          ))}
        </BatchSection>
        <BatchSection batch={batch} userRole="student" memberCount={batch.studentCount} />
      </>
    );
    return (
      <PagedList
        query={studentQuery}
        header={header}
        renderItem={(student) => <MemberRow batch={batch} user={student} />}
      />
    );
  }

  const editButton = (
    <Button label={t("common.edit")} variant="text" isCompact onPress={() => router.push(`/batches/${batchId}/edit`)} />
  );
  return (
    <Screen
      title={batchQuery.data?.name ?? t("tabs.batches")}
      subtitle={batchQuery.data?.courseTitle}
      headerRight={batchQuery.data && editButton}
    >
      <QueryBoundary query={batchQuery}>{renderMembers}</QueryBoundary>
    </Screen>
  );
}

export function AddBatchMembersScreen() {
  const { t } = useTranslation();
  const { batchId, role = "student" } = useLocalSearchParams();
  const { data: batch } = useApiQuery(`/batches/${batchId}`);
  const fieldName = `${role}Ids`;
  return (
    <UserPickerScreen
      title={t(`batches.${role}.add`)}
      subtitle={batch?.name}
      userRole={role}
      memberIds={batch?.[fieldName]}
      addUsers={(httpClient, userIds) => httpClient.post(`/batches/${batchId}/members`, { [fieldName]: userIds })}
    />
  );
}
