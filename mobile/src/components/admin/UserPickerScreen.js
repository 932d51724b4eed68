import { router } from "expo-router";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useUserSearch } from "../../hooks/accounts/useUserSearch.js";
import { Button, EmptyState, Icon, navigateBack, PagedList, Screen } from "../base/index.js";
import { UserRow } from "./UserRow.js";
import { UserSearchBox } from "./UserSearchBox.js";

/** Selects users with `userRole` that are not among `memberIds`, and calls `addUsers(httpClient, userIds)`. */
export function UserPickerScreen({ title, subtitle, userRole, memberIds = [], addUsers }) {
  const { t } = useTranslation();
  const { query, searchText, setSearchText } = useUserSearch(userRole);
  const [selectedIds, setSelectedIds] = useState([]);
  const addition = useApiMutation(addUsers, { onSuccess: navigateBack });

  function toggleUser(userId) {
    Keyboard.dismiss();
    setSelectedIds((ids) => (ids.includes(userId) ? ids.filter((id) => id !== userId) : [...ids, userId]));
  }

  function renderUser(user) {
    const isMember = memberIds.includes(user.id);
    const isChecked = isMember || selectedIds.includes(user.id);
    return (
      <UserRow
        user={user}
        role="checkbox"
        aria-checked={isChecked}
        disabled={isMember}
        hasChevron={false}
        trailing={
          <Icon name={isChecked ? "checkbox" : "square-outline"} tone={isChecked ? "primary" : "neutral"} size={24} />
        }
        onPress={() => toggleUser(user.id)}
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
          label={t("people.addSelected", { count: selectedIds.length })}
          disabled={selectedIds.length === 0}
          isLoading={addition.isPending}
          onPress={() => addition.mutate(selectedIds)}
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
