import { router } from "expo-router";
import { useTranslation } from "../../hooks/useTranslation.js";
import { ListRow, SectionTitle } from "../base/index.js";

/** The roster comes first because it creates the courses. */
function listSteps(t, { studentCount, teacherCount, configuredCourseCount, batchCount, staffedBatchCount }) {
  const getTexts = (name) => ({ title: t(`home.setUp.${name}.title`), message: t(`home.setUp.${name}.message`) });
  const unstaffedCount = batchCount - staffedBatchCount;
  const teacherStep =
    teacherCount > 0 && unstaffedCount > 0
      ? {
          title: t("batches.assignTeachers"),
          message: t("batches.unstaffedCount", { count: unstaffedCount }),
          path: "/admin/batches",
        }
      : { ...getTexts("teachers"), path: "/users/new?role=teacher" };
  return [
    { ...getTexts("students"), path: "/roster-import", icon: "cloud-upload-outline", isDone: studentCount > 0 },
    { ...getTexts("subjects"), path: "/courses", icon: "library-outline", isDone: configuredCourseCount > 0 },
    { ...teacherStep, icon: "person-add-outline", isDone: batchCount > 0 && unstaffedCount === 0 },
  ];
}

/** Renders nothing once every step is done. */
export function SetUpChecklist({ home }) {
  const { t } = useTranslation();
  const steps = listSteps(t, home);
  if (steps.every((step) => step.isDone)) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t("home.setUp.title")}</SectionTitle>
      {steps.map(({ title, message, path, icon, isDone }, index) => (
        <ListRow
          key={path}
          icon={isDone ? "checkmark" : icon}
          tone={isDone ? "success" : "primary"}
          title={`${index + 1}. ${title}`}
          subtitle={isDone ? t("common.done") : message}
          onPress={() => router.navigate(path)}
        />
      ))}
    </>
  );
}
