import { router, useLocalSearchParams } from "expo-router";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { MemberSection } from "./MemberSection.js";
import { QueryScreen } from "./QueryScreen.js";
import { UserPickerScreen } from "./UserPickerScreen.js";
import { RemovableRow, UserRow } from "./UserRow.js";

/** A student's relatives are the parents, and a parent's are the children. */
function describeFamily(user) {
  return user.role === "student"
    ? { relativeRole: "parent", relatives: user.parents, createLink: (parentId) => ({ parentId, studentId: user.id }) }
    : {
        relativeRole: "student",
        relatives: user.children,
        createLink: (studentId) => ({ parentId: user.id, studentId }),
      };
}

export function FamilySection({ user }) {
  const { t } = useTranslation();
  const { relativeRole, relatives, createLink } = describeFamily(user);

  function renderRelative(relative) {
    const { parentId, studentId } = createLink(relative.id);
    return (
      <RemovableRow
        key={relative.id}
        name={relative.name}
        path={`/parent-links/${parentId}/${studentId}`}
        message={t("family.unlinkMessage")}
      >
        <UserRow user={relative} />
      </RemovableRow>
    );
  }

  return (
    <MemberSection
      title={t(`family.${relativeRole}.title`)}
      addLabel={t(`family.${relativeRole}.link`)}
      onAdd={() => router.push(`/users/${user.id}/family`)}
      memberCount={relatives.length}
      emptyText={t(`family.${relativeRole}.empty`)}
    >
      {relatives.map(renderRelative)}
    </MemberSection>
  );
}

function RelativePicker({ user }) {
  const { t } = useTranslation();
  const { relativeRole, relatives, createLink } = describeFamily(user);
  return (
    <UserPickerScreen
      title={t(`family.${relativeRole}.link`)}
      subtitle={user.name}
      userRole={relativeRole}
      memberIds={relatives.map((relative) => relative.id)}
      addUsers={(httpClient, userIds) =>
        Promise.all(userIds.map((id) => httpClient.post("/parent-links", createLink(id))))
      }
    />
  );
}

export function LinkFamilyScreen() {
  const { t } = useTranslation();
  const query = useApiQuery(`/users/${useLocalSearchParams().userId}`);
  return (
    <QueryScreen title={t("tabs.people")} query={query}>
      {(user) => <RelativePicker user={user} />}
    </QueryScreen>
  );
}
