import { DELETION_PERIOD_DAYS } from "@frontbench/shared/accounts.js";
import { router } from "expo-router";
import { useDeletionRequests } from "../../hooks/accounts/users.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Avatar, EmptyState, ListRow, PagedList, Pill, Screen } from "../base/index.js";

const URGENT_DAY_COUNT = 7;

function DeletionRequestRow({ user }) {
  const { t, formatDate } = useTranslation();
  const count = user.remainingDayCount;
  return (
    <ListRow
      title={user.name}
      subtitle={`${t(`roles.${user.role}`)} · ${formatDate(user.deletionRequestedAt)}`}
      leading={<Avatar name={user.name} photoUrl={user.photoUrl} />}
      onPress={() => router.push(`/users/${user.id}`)}
    >
      {count > 0 ? (
        <Pill
          label={t("deletions.daysLeft", { count })}
          icon="time-outline"
          tone={count <= URGENT_DAY_COUNT ? "warning" : "neutral"}
        />
      ) : (
        <Pill label={t("deletions.overdue")} icon="alert-circle-outline" tone="error" />
      )}
    </ListRow>
  );
}

export function DeletionRequestsScreen() {
  const { t } = useTranslation();
  const query = useDeletionRequests();
  return (
    <Screen title={t("deletions.title")}>
      <PagedList
        query={query}
        header={
          query.items.length > 0 && (
            <AppText variant="secondary">{t("deletions.introduction", { days: DELETION_PERIOD_DAYS })}</AppText>
          )
        }
        renderItem={(user) => <DeletionRequestRow user={user} />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            tone="success"
            title={t("deletions.emptyTitle")}
            message={t("deletions.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
