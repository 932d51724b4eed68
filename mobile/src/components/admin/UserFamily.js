import { router, useLocalSearchParams } from "expo-router";
import { LINK_RELATIVES, UNLINK_PARENT, useUserDetails } from "../../hooks/accounts/users.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { MemberSection } from "./MemberSection.js";
import { QueryScreen } from "./QueryScreen.js";
import { UserPickerScreen } from "./UserPickerScreen.js";
import { RemovableRow, UserRow } from "./UserRow.js";

/** A student's relatives are the parents, and a parent's are the children. */
function describeFamily(user) {
  return user.role === "student"
    ? { relativeRole: "parent", relatives: user.parents }
    : { relativeRole: "student", relatives: user.children };
}

export function FamilySection({ user }) {
  const { t } = useTranslation();
  const { relativeRole, relatives } = describeFamily(user);

  function renderRelative(relative) {
    const link = { [user.role]: user, [relativeRole]: relative, isPhoneTiedToLink: relative.isPhoneTiedToLink };
    const phoneNotices = link.isPhoneTiedToLink ? [t("family.phoneNotice", { name: link.student.name })] : [];
    return (
      <RemovableRow
        key={relative.id}
        name={relative.name}
        mutation={UNLINK_PARENT}
        variables={link}
        message={[t("family.unlinkMessage"), ...phoneNotices].join("\n\n")}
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
  const { relativeRole, relatives } = describeFamily(user);
  return (
    <UserPickerScreen
      title={t(`family.${relativeRole}.link`)}
      subtitle={user.name}
      userRole={relativeRole}
      memberIds={relatives.map((relative) => relative.id)}
      mutation={LINK_RELATIVES}
      variables={{ user }}
    />
  );
}

export function LinkFamilyScreen() {
  const { t } = useTranslation();
  const query = useUserDetails(useLocalSearchParams().userId);
  return (
    <QueryScreen title={t("tabs.people")} query={query}>
      {(user) => <RelativePicker user={user} />}
    </QueryScreen>
  );
}
