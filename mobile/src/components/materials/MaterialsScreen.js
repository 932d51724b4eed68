import { router } from "expo-router";
import { useState } from "react";
import { useMaterialCatalog, useMaterialPrefetch } from "../../hooks/coursework/materials.api.js";
import { useUser } from "../../hooks/useAccount.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { EmptyState, ListRow, PagedList, Screen, SubjectScopeBar } from "../base/index.js";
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
  useMaterialPrefetch(query.data);
  const isTeacher = useUser().role === "teacher";
  const [subjectScope, setSubjectScope] = useState(isTeacher ? "own" : "all");
  const summaries = query.data?.courses.flatMap((course) => course.subjects.map((summary) => ({ course, ...summary })));
  return (
    <Screen title={t("materials.title")}>
      {isTeacher && <SubjectScopeBar value={subjectScope} onChange={setSubjectScope} />}
      <PagedList
        query={query}
        items={summaries?.filter((summary) => subjectScope === "all" || summary.canEdit)}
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
