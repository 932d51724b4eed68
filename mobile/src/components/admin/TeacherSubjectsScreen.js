import { useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { useBatch } from "../../hooks/school/batches.api.js";
import { SET_TEACHER_SUBJECTS } from "../../hooks/school/memberships.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, navigateBack } from "../base/index.js";
import { ChoiceField, FormScreen, SwitchField } from "../forms/index.js";
import { QueryScreen } from "./QueryScreen.js";

function TeacherSubjectsForm({ batch, teacherId }) {
  const { t } = useTranslation();
  const teacher = batch.teachers.find(({ id }) => id === teacherId);
  const storedSubjects = teacher?.subjects ?? [];
  const form = useServerForm(SET_TEACHER_SUBJECTS, {
    defaultValues: { hasAllSubjects: storedSubjects.length === 0, subjects: storedSubjects },
    buildVariables: ({ hasAllSubjects, subjects }) => ({
      batchId: batch.id,
      teacherId,
      subjects: hasAllSubjects ? null : subjects,
    }),
    onSuccess: navigateBack,
  });
  const hasAllSubjects = useWatch({ control: form.control, name: "hasAllSubjects" });
  const options = [...new Set([...batch.subjects, ...storedSubjects])].map((value) => ({ value, label: value }));
  return (
    <FormScreen
      title={teacher?.name ?? t("roles.teacher")}
      subtitle={batch.name}
      form={form}
      submitLabel={t("common.save")}
    >
      <SwitchField form={form} name="hasAllSubjects" label={t("subjects.all")} hint={t("subjects.allHint")} />
      {!hasAllSubjects && (
        <ChoiceField form={form} name="subjects" label={t("subjects.taught")} isRequired isMultiple options={options} />
      )}
      <Banner text={t("subjects.teacherNotice")} />
    </FormScreen>
  );
}

export function TeacherSubjectsScreen() {
  const { t } = useTranslation();
  const { batchId, teacherId } = useLocalSearchParams();
  return (
    <QueryScreen title={t("roles.teacher")} query={useBatch(batchId)}>
      {(batch) => <TeacherSubjectsForm batch={batch} teacherId={teacherId} />}
    </QueryScreen>
  );
}
