import { router, useLocalSearchParams } from "expo-router";
import { useBatchStudents } from "../../hooks/accounts/users.api.js";
import { useBatch } from "../../hooks/school/batches.api.js";
import { ADD_MEMBERS } from "../../hooks/school/memberships.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, PagedList, QueryBoundary, Screen } from "../base/index.js";
import { MemberSection } from "./MemberSection.js";
import { MembershipRow } from "./MembershipRow.js";
import { QueryScreen } from "./QueryScreen.js";
import { UserPickerScreen } from "./UserPickerScreen.js";
import { UserRow } from "./UserRow.js";

/** A student's row opens the student's page, and a teacher's row the teacher's subjects. */
function MemberRow({ batch, user }) {
  const { t } = useTranslation();
  const isTeacher = user.role === "teacher";
  const subtitle = isTeacher ? (user.subjects?.join(", ") ?? t("subjects.all")) : user.admissionNumber;
  if (batch.isArchived) {
    return <UserRow user={user} subtitle={subtitle} />;
  }
  const path = isTeacher ? `/batches/${batch.id}/subjects?teacherId=${user.id}` : `/users/${user.id}`;
  return (
    <MembershipRow batch={batch} user={user} name={user.name}>
      <UserRow user={user} subtitle={subtitle} hasChevron={isTeacher} onPress={() => router.push(path)} />
    </MembershipRow>
  );
}

function BatchSection({ batch, userRole, memberCount, children }) {
  const { t } = useTranslation();
  const openPicker = () => router.push(`/batches/${batch.id}/members?role=${userRole}`);
  return (
    <MemberSection
      title={`${t(`people.groups.${userRole}`)} (${memberCount})`}
      addLabel={t(`batches.${userRole}.add`)}
      onAdd={batch.isArchived ? undefined : openPicker}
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
  const batchQuery = useBatch(batchId);
  const studentQuery = useBatchStudents(batchId);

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
      headerRight={batchQuery.data?.isArchived === false && editButton}
    >
      <QueryBoundary query={batchQuery}>{renderMembers}</QueryBoundary>
    </Screen>
  );
}

export function AddBatchMembersScreen() {
  const { t } = useTranslation();
  const { batchId, role = "student" } = useLocalSearchParams();
  const title = t(`batches.${role}.add`);
  return (
    <QueryScreen title={title} query={useBatch(batchId)}>
      {(batch) => (
        <UserPickerScreen
          title={title}
          subtitle={batch.name}
          userRole={role}
          memberIds={batch[`${role}Ids`]}
          mutation={ADD_MEMBERS}
          variables={{ batch }}
        />
      )}
    </QueryScreen>
  );
}
