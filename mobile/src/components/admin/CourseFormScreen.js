import { LIMITS } from "@frontbench/shared/limits.js";
import { useLocalSearchParams } from "expo-router";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useApiForm } from "../../hooks/forms/useRequestForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, navigateBack } from "../base/index.js";
import { FormScreen, TextField } from "../forms/index.js";
import { DeleteButton } from "./DeleteButton.js";
import { QueryScreen } from "./QueryScreen.js";

function parseSubjects(text) {
  return text
    .split(/[\n,]/)
    .map((subject) => subject.trim())
    .filter(Boolean);
}

function createRequestBody({ title, subjects }) {
  return { title, subjects: parseSubjects(subjects) };
}

function CourseFields({ form }) {
  const { t } = useTranslation();

  function validateSubjects(text) {
    const subjects = parseSubjects(text);
    const isOverLimit =
      subjects.length > LIMITS.subjectsPerCourse || subjects.some((subject) => subject.length > LIMITS.subjectLength);
    return isOverLimit && t("courses.subjectLimit", { limit: LIMITS.subjectsPerCourse, length: LIMITS.subjectLength });
  }

  return (
    <>
      <TextField
        form={form}
        name="title"
        label={t("courses.name")}
        hint={t("courses.nameHint")}
        isRequired
        autoCapitalize="words"
        maxLength={LIMITS.titleLength}
      />
      <TextField
        form={form}
        name="subjects"
        label={t("courses.subjects")}
        hint={t("courses.subjectsHint")}
        isRequired
        validate={validateSubjects}
        multiline
        autoCapitalize="words"
      />
    </>
  );
}

export function NewCourseScreen() {
  const { t } = useTranslation();
  const form = useApiForm({
    defaultValues: { title: "", subjects: "" },
    sendRequest: (httpClient, values) => httpClient.post("/courses", createRequestBody(values)),
    onSuccess: navigateBack,
  });
  return (
    <FormScreen title={t("courses.new")} form={form} submitLabel={t("courses.create")}>
      <CourseFields form={form} />
      <Banner text={t("courses.notificationNotice")} />
    </FormScreen>
  );
}

function EditCourseForm({ course }) {
  const { t } = useTranslation();
  const path = `/courses/${course.id}`;
  const form = useApiForm({
    defaultValues: { title: course.title, subjects: course.subjects.join(", ") },
    sendRequest: (httpClient, values) => httpClient.patch(path, createRequestBody(values)),
    onSuccess: navigateBack,
  });
  const deleteButton = (
    <DeleteButton name={course.title} path={path} message={t("courses.deleteMessage")} onSuccess={navigateBack} />
  );
  return (
    <FormScreen title={t("courses.editTitle")} headerRight={deleteButton} form={form} submitLabel={t("common.save")}>
      <CourseFields form={form} />
    </FormScreen>
  );
}

export function EditCourseScreen() {
  const { t } = useTranslation();
  // The form reads its values once, so it must not start from a cached course.
  const query = useApiQuery(`/courses/${useLocalSearchParams().courseId}`, {}, { isPersisted: false, gcTime: 0 });
  return (
    <QueryScreen title={t("courses.editTitle")} query={query}>
      {(course) => <EditCourseForm course={course} />}
    </QueryScreen>
  );
}
