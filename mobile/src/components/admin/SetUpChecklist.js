import { router } from "expo-router";
import { useTranslation } from "../../hooks/useTranslation.js";
import { ListRow, Pill, SectionTitle } from "../base/index.js";

/** The roster comes first because it creates the courses. */
function listSteps(t, { studentCount, teacherCount, configuredCourseCount, batchCount, staffedBatchCount }) {
  const unstaffedBatchCount = batchCount - staffedBatchCount;
  const needsAssignment = teacherCount > 0 && unstaffedBatchCount > 0;
  return [
    { name: "students", isDone: studentCount > 0, icon: "cloud-upload-outline", path: "/roster-import" },
    { name: "subjects", isDone: configuredCourseCount > 0, icon: "library-outline", path: "/courses" },
    {
      name: "teachers",
      isDone: batchCount > 0 && unstaffedBatchCount === 0,
      icon: "person-add-outline",
      path: needsAssignment ? "/admin/batches" : "/users/new?role=teacher",
      message: needsAssignment && t("batches.unstaffedCount", { count: unstaffedBatchCount }),
    },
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
      {steps.map(({ name, isDone, icon, path, message }, index) => (
        <ListRow
          key={name}
          icon={icon}
          title={`${index + 1}. ${t(`home.setUp.${name}.title`)}`}
          subtitle={!isDone && (message || t(`home.setUp.${name}.message`))}
          trailing={isDone && <Pill label={t("common.done")} tone="success" />}
          onPress={() => router.navigate(path)}
        />
      ))}
    </>
  );
}
