import { router } from "expo-router";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useUserSearch } from "../../hooks/accounts/useUserSearch.js";
import { Button, EmptyState, navigateBack, PagedList, Screen } from "../base/index.js";
import { CheckableUserRow } from "./UserRow.js";
import { UserSearchBox } from "./UserSearchBox.js";

/** Selects users with `userRole` that are not among `memberIds`, and sends `mutation` with {...variables, users}. */
export function UserPickerScreen({ title, subtitle, userRole, memberIds, mutation, variables }) {
  const { t } = useTranslation();
  const { query, searchText, setSearchText } = useUserSearch(userRole);
  const [selectedUsers, setSelectedUsers] = useState([]);
  const addition = useServerMutation(mutation, { onSuccess: navigateBack });
  const isSelected = (user) => selectedUsers.some(({ id }) => id === user.id);

  function toggleUser(user) {
    Keyboard.dismiss();
    setSelectedUsers(isSelected(user) ? selectedUsers.filter(({ id }) => id !== user.id) : [...selectedUsers, user]);
  }

  function renderUser(user) {
    const isMember = memberIds.includes(user.id);
    return (
      <CheckableUserRow
        user={user}
        isChecked={isMember || isSelected(user)}
        disabled={isMember || addition.isPending}
        onPress={() => toggleUser(user)}
      />
    );
  }

  const openEnrolment = () => router.push(`/users/new?role=${userRole}&returnsToPicker=true`);
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      headerRight={<Button label={t("people.enrolNew")} variant="text" isCompact onPress={openEnrolment} />}
      footer={
        <Button
          label={t("people.addSelected", { count: selectedUsers.length })}
          disabled={selectedUsers.length === 0}
          isLoading={addition.isPending}
          onPress={() => addition.mutate({ ...variables, users: selectedUsers })}
        />
      }
    >
      <UserSearchBox value={searchText} onChangeText={setSearchText} />
      <PagedList
        query={query}
        renderItem={renderUser}
        empty={<EmptyState icon="people-outline" title={t("people.emptyTitle")} message={t("people.emptyMessage")} />}
      />
    </Screen>
  );
}
