import { router } from "expo-router";
import { useBatches } from "../../hooks/school/useBatches.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, EmptyState, ListRow, PagedList, Pill, Screen } from "../base/index.js";

function BatchRow({ batch }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="school-outline"
      title={batch.name}
      subtitle={`${batch.courseTitle} · ${t("batches.studentCount", { count: batch.studentCount })}`}
      onPress={() => router.push(`/batches/${batch.id}`)}
    >
      {batch.teacherCount === 0 && <Pill label={t("batches.noTeacher")} tone="warning" />}
    </ListRow>
  );
}

export function BatchesScreen() {
  const { t } = useTranslation();
  const query = useBatches();
  return (
    <Screen
      title={t("tabs.batches")}
      headerRight={
        <Button
          label={t("courses.title")}
          icon="library-outline"
          variant="text"
          isCompact
          onPress={() => router.push("/courses")}
        />
      }
      footer={<Button label={t("batches.new")} icon="add" onPress={() => router.push("/batches/new")} />}
    >
      <PagedList
        query={query}
        renderItem={(batch) => <BatchRow batch={batch} />}
        empty={
          <EmptyState
            icon="school-outline"
            title={t("batches.emptyTitle")}
            message={t("batches.emptyMessage")}
            actionLabel={t("roster.title")}
            onAction={() => router.push("/roster-import")}
          />
        }
      />
    </Screen>
  );
}
