import { router } from "expo-router";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useUserSearch } from "../../hooks/accounts/useUserSearch.js";
import { UserRow } from "../admin/UserRow.js";
import { UserSearchBox } from "../admin/UserSearchBox.js";
import { EmptyState, PagedList, Screen } from "../base/index.js";

export function FeeStudentSearchScreen() {
  const { t } = useTranslation();
  const { query, searchText, setSearchText } = useUserSearch("student");
  return (
    <Screen title={t("fees.findStudent")}>
      <UserSearchBox value={searchText} onChangeText={setSearchText} />
      <PagedList
        query={query}
        renderItem={(student) => (
          <UserRow user={student} onPress={() => router.push(`/fee-dues?studentId=${student.id}`)} />
        )}
        empty={<EmptyState icon="people-outline" title={t("people.emptyTitle")} message={t("people.emptyMessage")} />}
      />
    </Screen>
  );
}
