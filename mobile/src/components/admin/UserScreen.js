import { router, useLocalSearchParams } from "expo-router";
import { useUserDetails } from "../../hooks/accounts/users.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, Button, ListRow, QueryContent, Screen } from "../base/index.js";
import { UnpaidFeesNotice } from "../fees/UnpaidFeesNotice.js";
import { IdentityCard } from "../profile/IdentityCard.js";
import { ActivationButton, DeleteUserButton } from "./UserAccountActions.js";
import { UserBatchSection } from "./UserBatchSection.js";
import { FamilySection } from "./UserFamily.js";

function UserDetails({ user }) {
  const { t, formatDate } = useTranslation();
  const isDeletionRequested = user.deletionRequestedAt !== null;
  const isDeletable = isDeletionRequested || !user.isActive;
  return (
    <>
      <IdentityCard
        user={user}
        caption={user.preferredName && t("people.preferredName", { name: user.preferredName })}
      />
      {!user.isActive && <Banner tone="warning" text={t("people.deactivatedNotice")} />}
      {!user.phone && !user.email && <Banner tone="warning" text={t("people.noContactNotice")} />}
      {isDeletionRequested && (
        <Banner tone="warning" text={t("deletions.requestedOn", { date: formatDate(user.deletionRequestedAt) })} />
      )}
      {isDeletable && user.role === "student" && <UnpaidFeesNotice studentId={user.id} />}
      {isDeletable && <DeleteUserButton user={user} />}
      {["student", "parent"].includes(user.role) && <FamilySection user={user} />}
      {["student", "teacher"].includes(user.role) && <UserBatchSection user={user} />}
      {user.role === "student" && (
        <ListRow
          icon="wallet-outline"
          tone="fees"
          title={t("tabs.fees")}
          onPress={() => router.push(`/fee-dues?studentId=${user.id}`)}
        />
      )}
      <ActivationButton user={user} />
    </>
  );
}

export function UserScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams();
  const query = useUserDetails(userId);
  const editButton = (
    <Button label={t("common.edit")} variant="text" isCompact onPress={() => router.push(`/users/${userId}/edit`)} />
  );
  return (
    <Screen title={t(query.data ? `roles.${query.data.role}` : "tabs.people")} headerRight={query.data && editButton}>
      <QueryContent query={query}>{(user) => <UserDetails user={user} />}</QueryContent>
    </Screen>
  );
}
