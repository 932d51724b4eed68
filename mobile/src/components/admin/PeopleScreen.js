import { ROLES } from "@frontbench/shared/accounts.js";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useUserSearch } from "../../hooks/accounts/useUserSearch.js";
import { Button, ChipBar, EmptyState, PagedList, Screen } from "../base/index.js";
import { UserRow } from "./UserRow.js";
import { UserSearchBox } from "./UserSearchBox.js";

export function PeopleScreen() {
  const { t } = useTranslation();
  const { role = null } = useLocalSearchParams();
  const { query, searchText, setSearchText } = useUserSearch(role);
  const roleOptions = [
    { value: null, label: t("common.all") },
    ...ROLES.map((value) => ({ value, label: t(`people.groups.${value}`) })),
  ];
  return (
    <Screen
      title={t("tabs.people")}
      headerRight={
        <Button
          label={t("roster.title")}
          icon="cloud-upload-outline"
          variant="text"
          isCompact
          onPress={() => router.push("/roster-import")}
        />
      }
      footer={
        <Button
          label={t("people.enrolPerson")}
          icon="person-add-outline"
          onPress={() => router.push(`/users/new?role=${role ?? "student"}`)}
        />
      }
    >
      <ChipBar
        options={roleOptions}
        value={role}
        onChange={(value) => router.setParams({ role: value ?? undefined })}
      />
      <UserSearchBox value={searchText} onChangeText={setSearchText} />
      <PagedList
        query={query}
        renderItem={(user) => <UserRow user={user} />}
        empty={<EmptyState icon="people-outline" title={t("people.emptyTitle")} message={t("people.emptyMessage")} />}
      />
    </Screen>
  );
}
