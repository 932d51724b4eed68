import { router, useLocalSearchParams } from "expo-router";
import { useArchivedBatches } from "../../hooks/school/batches.api.js";
import { useUser } from "../../hooks/useAccount.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, EmptyState, ListRow, PagedList, QueryContent, Screen } from "../base/index.js";

// Each of these screens starts its batch filter from the route's `batchId`.
const HISTORY_SCREENS = [
  { name: "sessions", icon: "calendar-outline", tone: "classes", path: "/sessions" },
  { name: "attendance", icon: "checkmark-done-outline", tone: "attendance", path: "/attendance" },
  { name: "tests", icon: "document-text-outline", tone: "tests", path: "/tests" },
  { name: "performance", icon: "stats-chart-outline", tone: "tests", path: "/batch-performance" },
  { name: "assignments", icon: "clipboard-outline", tone: "coursework", path: "/assignments" },
];

export function ArchivedBatchesScreen() {
  const { t, formatDate } = useTranslation();
  const query = useArchivedBatches();
  return (
    <Screen title={t("archive.title")}>
      <PagedList
        query={query}
        items={[...query.items].sort((first, second) => Date.parse(second.archivedAt) - Date.parse(first.archivedAt))}
        getSectionTitle={(batch) => t("archive.archivedOn", { date: formatDate(batch.archivedAt) })}
        renderItem={(batch) => (
          <ListRow
            icon="archive-outline"
            title={batch.name}
            subtitle={`${batch.courseTitle} · ${t("batches.studentCount", { count: batch.studentCount })}`}
            onPress={() => router.push(`/batches/${batch.id}/history`)}
          />
        )}
        empty={
          <EmptyState icon="archive-outline" title={t("archive.emptyTitle")} message={t("archive.emptyMessage")} />
        }
      />
    </Screen>
  );
}

export function BatchHistoryScreen() {
  const { t, formatDate } = useTranslation();
  const { role } = useUser();
  const { batchId } = useLocalSearchParams();
  const query = useArchivedBatches();
  const batch = query.items.find(({ id }) => id === batchId);
  return (
    <Screen
      title={batch?.name ?? t("archive.title")}
      subtitle={batch && t("archive.archivedOn", { date: formatDate(batch.archivedAt) })}
    >
      <QueryContent query={query}>
        {() => (
          <>
            <Banner icon="archive-outline" text={t("errors.BATCH_ARCHIVED")} />
            {role === "admin" && (
              <ListRow
                icon="people-outline"
                title={t("archive.screens.members")}
                onPress={() => router.push(`/batches/${batchId}`)}
              />
            )}
            {HISTORY_SCREENS.map(({ name, icon, tone, path }) => (
              <ListRow
                key={name}
                icon={icon}
                tone={tone}
                title={t(`archive.screens.${name}`)}
                onPress={() => router.push(`${path}?batchId=${batchId}`)}
              />
            ))}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
