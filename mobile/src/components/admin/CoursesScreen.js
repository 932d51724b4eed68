import { router } from "expo-router";
import { useCourses } from "../../hooks/school/courses.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, EmptyState, ListRow, PagedList, Screen } from "../base/index.js";

function CourseRow({ course }) {
  return (
    <ListRow
      icon="library-outline"
      tone="coursework"
      title={course.title}
      subtitle={course.subjects.join(", ")}
      onPress={() => router.push(`/courses/${course.id}`)}
    />
  );
}

export function CoursesScreen() {
  const { t } = useTranslation();
  const query = useCourses();
  return (
    <Screen
      title={t("courses.title")}
      footer={<Button label={t("courses.new")} icon="add" onPress={() => router.push("/courses/new")} />}
    >
      <PagedList
        query={query}
        renderItem={(course) => <CourseRow course={course} />}
        empty={
          <EmptyState
            icon="library-outline"
            tone="coursework"
            title={t("courses.emptyTitle")}
            message={t("courses.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
