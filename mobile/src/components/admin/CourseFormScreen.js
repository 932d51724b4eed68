import { LIMITS } from "@frontbench/shared/limits.js";
import { applySubjectEdits, findSubjectMerge, listRenamedSubjects } from "@frontbench/shared/school/subjects.js";
import { useLocalSearchParams } from "expo-router";
import { useEditForm } from "../../hooks/forms/useEditForm.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { CREATE_COURSE, DELETE_COURSE, UPDATE_COURSE, useCourse } from "../../hooks/school/courses.api.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, navigateBack } from "../base/index.js";
import { FormScreen, TextField } from "../forms/index.js";
import { DeleteButton } from "./DeleteButton.js";
import { QueryScreen } from "./QueryScreen.js";
import { SubjectEditsField } from "./SubjectEditsField.js";

function parseSubjects(text) {
  return text
    .split(/[\n,]/)
    .map((subject) => subject.trim())
    .filter(Boolean);
}

function TitleField({ form }) {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name="title"
      label={t("courses.name")}
      hint={t("courses.nameHint")}
      isRequired
      autoCapitalize="words"
      maxLength={LIMITS.titleLength}
    />
  );
}

/** `listSubjects(values)` returns all that the course would offer. */
function NewSubjectsField({ form, label, listSubjects }) {
  const { t } = useTranslation();

  function validateSubjects(_text, values) {
    const subjects = listSubjects(values);
    if (subjects.length === 0) {
      return t("form.required");
    }
    const isOverLimit =
      subjects.length > LIMITS.subjectsPerCourse || subjects.some((subject) => subject.length > LIMITS.subjectLength);
    return isOverLimit && t("courses.subjectLimit", { limit: LIMITS.subjectsPerCourse, length: LIMITS.subjectLength });
  }

  return (
    <TextField
      form={form}
      name="newSubjects"
      label={label}
      hint={t("courses.subjectsHint")}
      validate={validateSubjects}
      multiline
      autoCapitalize="words"
    />
  );
}

export function NewCourseScreen() {
  const { t } = useTranslation();
  const listSubjects = (values) => parseSubjects(values.newSubjects);
  const form = useServerForm(CREATE_COURSE, {
    defaultValues: { title: "", newSubjects: "" },
    buildVariables: (values) => ({ title: values.title, subjects: listSubjects(values) }),
    onSuccess: navigateBack,
  });
  return (
    <FormScreen title={t("courses.new")} form={form} submitLabel={t("courses.create")}>
      <TitleField form={form} />
      <NewSubjectsField form={form} label={t("courses.subjects")} listSubjects={listSubjects} />
      <Banner text={t("courses.notificationNotice")} />
    </FormScreen>
  );
}

function EditCourseForm({ course }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const listSubjects = ({ subjectEdits, newSubjects }) => [
    ...applySubjectEdits(course.subjects, subjectEdits),
    ...parseSubjects(newSubjects),
  ];

  function buildChanges({ title, subjectEdits, newSubjects }, values) {
    const renamedSubjects = listRenamedSubjects(course, values.subjectEdits);
    return subjectEdits || newSubjects ? { title, renamedSubjects, subjects: listSubjects(values) } : { title };
  }

  function confirmMerge({ subjectEdits }) {
    const merge = findSubjectMerge(course, subjectEdits);
    const confirmation = { message: t("courses.mergeMessage"), confirmLabel: t("courses.merge") };
    return !merge || requestConfirmation({ ...confirmation, title: t("courses.mergeTitle", merge) });
  }

  const form = useEditForm(UPDATE_COURSE, {
    entity: course,
    getFormValues: ({ title }) => ({ title, subjectEdits: [], newSubjects: "" }),
    buildChanges,
    confirmValues: confirmMerge,
    fieldLabels: { title: t("courses.name"), subjects: t("courses.subjects") },
    onSuccess: navigateBack,
  });
  const deleteButton = (
    <DeleteButton
      name={course.title}
      mutation={DELETE_COURSE}
      id={course.id}
      message={t("courses.deleteMessage")}
      onSuccess={navigateBack}
    />
  );
  return (
    <FormScreen title={t("courses.editTitle")} headerRight={deleteButton} form={form} submitLabel={t("common.save")}>
      <TitleField form={form} />
      <SubjectEditsField form={form} course={course} />
      <NewSubjectsField form={form} label={t("courses.addSubjects")} listSubjects={listSubjects} />
    </FormScreen>
  );
}

export function EditCourseScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("courses.editTitle")} query={useCourse(useLocalSearchParams().courseId)}>
      {(course) => <EditCourseForm course={course} />}
    </QueryScreen>
  );
}
