import { router } from "expo-router";
import { View } from "react-native";
import { useBatches } from "../../hooks/school/batches.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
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

function SchoolYearButtons() {
  const { t } = useTranslation();
  return (
    <View style={layout.wrappingRow}>
      <Button
        label={t("newYear.title")}
        icon="arrow-up-outline"
        variant="tinted"
        isCompact
        onPress={() => router.push("/new-year")}
      />
      <Button
        label={t("archive.title")}
        icon="archive-outline"
        variant="tinted"
        isCompact
        onPress={() => router.push("/batches/archived")}
      />
    </View>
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
        header={<SchoolYearButtons />}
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
