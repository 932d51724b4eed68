import { router } from "expo-router";
import { useMaterialCatalog, useMaterialPrefetch } from "../../hooks/coursework/materials.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { EmptyState, ListRow, PagedList, Screen } from "../base/index.js";
import { NewPill } from "./NewPill.js";

function SubjectRow({ course, subject, materialCount, updatedAt }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="library-outline"
      tone="coursework"
      title={subject}
      subtitle={t("materials.itemCount", { count: materialCount })}
      trailing={<NewPill updatedAt={updatedAt} />}
      onPress={() => router.push({ pathname: "/materials/subject", params: { courseId: course.id, subject } })}
    />
  );
}

export function MaterialsScreen() {
  const { t } = useTranslation();
  const query = useMaterialCatalog();
  const courses = query.data?.courses;
  useMaterialPrefetch(courses);
  return (
    <Screen title={t("materials.title")}>
      <PagedList
        query={query}
        items={courses?.flatMap((course) => course.subjects.map((summary) => ({ course, ...summary })))}
        getKey={({ course, subject }) => `${course.id}/${subject}`}
        getSectionTitle={({ course }) => course.title}
        renderItem={(item) => <SubjectRow {...item} />}
        empty={
          <EmptyState
            icon="library-outline"
            tone="coursework"
            title={t("materials.noCourses")}
            message={t("materials.noCoursesMessage")}
          />
        }
      />
    </Screen>
  );
}
