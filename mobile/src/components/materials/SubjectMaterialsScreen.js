import { router, useLocalSearchParams } from "expo-router";
import { useMaterialCatalog, useMaterials } from "../../hooks/coursework/materials.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, EmptyState, ListRow, PagedList, Screen } from "../base/index.js";
import { NewPill } from "./NewPill.js";

const ICONS_BY_KIND = { pdf: "document-text-outline", video: "play-circle-outline", note: "reader-outline" };

function MaterialRow({ material }) {
  const { t, formatDay } = useTranslation();
  return (
    <ListRow
      icon={ICONS_BY_KIND[material.kind]}
      tone="coursework"
      title={material.title}
      truncatesTitle={false}
      subtitle={`${t(`materialKinds.${material.kind}`)} · ${formatDay(material.updatedAt)}`}
      trailing={<NewPill updatedAt={material.updatedAt} />}
      onPress={() => router.push(`/materials/${material.id}`)}
    />
  );
}

export function SubjectMaterialsScreen() {
  const { t } = useTranslation();
  const { courseId, subject } = useLocalSearchParams();
  const course = useMaterialCatalog().data?.courses.find(({ id }) => id === courseId);
  const canAdd = course?.subjects.some((summary) => summary.subject === subject && summary.canEdit);
  const query = useMaterials({ courseId, subject });
  const openForm = () => router.push({ pathname: "/materials/new", params: { courseId, subject } });
  return (
    <Screen
      title={subject}
      subtitle={course?.title}
      footer={canAdd && <Button label={t("materials.add")} icon="add" onPress={openForm} />}
    >
      <PagedList
        query={query}
        renderItem={(material) => <MaterialRow material={material} />}
        empty={
          <EmptyState
            icon="library-outline"
            tone="coursework"
            title={t("materials.empty")}
            message={t(canAdd ? "materials.emptyTeacherMessage" : "materials.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
