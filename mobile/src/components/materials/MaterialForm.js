import { COURSEWORK_LIMITS, MATERIAL_KINDS } from "@frontbench/shared/coursework.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { useWatch } from "react-hook-form";
import { useDocumentPicker } from "../../hooks/files/useDocumentPicker.js";
import { CREATE_MATERIAL, UPDATE_MATERIAL, useMaterialCatalog } from "../../hooks/coursework/materials.api.js";
import { useEditForm } from "../../hooks/forms/useEditForm.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, ListRow, navigateBack } from "../base/index.js";
import { ChoiceField, Field, FormScreen, TextField, useFormField } from "../forms/index.js";

const MIME_TYPES_BY_KIND = { pdf: "application/pdf", video: "video/mp4" };

/** Each kind has its own value: null, a picked document, or {isCurrent: true} for the material's current file. */
function FileField({ form, kind }) {
  const { t } = useTranslation();
  const pickDocument = useDocumentPicker();
  const {
    value: file,
    setValue: setFile,
    errorText,
  } = useFormField({ form, name: `filesByKind.${kind}`, isRequired: true });

  async function chooseFile() {
    const document = await pickDocument({ mimeTypes: [MIME_TYPES_BY_KIND[kind]] });
    if (document) {
      setFile(document);
    }
  }

  return (
    <Field
      label={t("materials.file")}
      hint={t(`materials.${kind}Hint`, { megabytes: LIMITS.uploadBytes / 2 ** 20 })}
      errorText={errorText}
    >
      {file && <ListRow icon="attach-outline" tone="coursework" title={file.name ?? t("materials.currentFile")} />}
      <Button
        label={t(file ? "materials.replaceFile" : "materials.chooseFile")}
        icon="document-attach-outline"
        variant="outlined"
        isCompact
        onPress={chooseFile}
      />
    </Field>
  );
}

function MaterialFormScreen({ form, title, courseId }) {
  const { t } = useTranslation();
  const course = useMaterialCatalog().data?.courses.find((candidate) => candidate.id === courseId);
  const offeredSubjects = course?.subjects
    .filter(({ isArchived, canEdit }) => canEdit && !isArchived)
    .map((summary) => summary.subject);
  const subjects = offeredSubjects ?? [form.getValues("subject")];
  const selectedKind = useWatch({ control: form.control, name: "kind" });

  return (
    <FormScreen form={form} title={title} subtitle={course?.title} submitLabel={t("common.save")}>
      <TextField form={form} name="title" label={t("materials.titleField")} isRequired maxLength={LIMITS.titleLength} />
      <ChoiceField
        form={form}
        name="kind"
        label={t("materials.kind")}
        options={MATERIAL_KINDS.map((value) => ({ value, label: t(`materialKinds.${value}`) }))}
      />
      {selectedKind === "note" ? (
        <TextField
          form={form}
          name="noteText"
          label={t("materials.noteText")}
          isRequired
          multiline
          maxLength={COURSEWORK_LIMITS.noteTextLength}
        />
      ) : (
        <FileField key={selectedKind} form={form} kind={selectedKind} />
      )}
      <ChoiceField
        form={form}
        name="subject"
        label={t("materials.subject")}
        options={subjects.map((value) => ({ value, label: value }))}
      />
    </FormScreen>
  );
}

function getFormValues({ subject, title = "", kind = "pdf", fileUrl, noteText }) {
  const filesByKind = { pdf: null, video: null, ...(fileUrl && { [kind]: { isCurrent: true } }) };
  return { subject, title, kind, noteText: noteText ?? "", filesByKind };
}

/** `fields` is all or some of the form's `values`. */
function buildMaterialFields({ filesByKind, ...fields }, values) {
  const file = values.filesByKind[values.kind];
  return { ...fields, file: file?.isCurrent ? null : file };
}

export function NewMaterialForm({ courseId, subject }) {
  const { t } = useTranslation();
  const form = useServerForm(CREATE_MATERIAL, {
    defaultValues: getFormValues({ subject }),
    buildVariables: (values) => ({ courseId, ...buildMaterialFields(values, values) }),
    onSuccess: navigateBack,
  });
  return <MaterialFormScreen form={form} title={t("materials.add")} courseId={courseId} />;
}

export function EditMaterialForm({ material }) {
  const { t } = useTranslation();
  const form = useEditForm(UPDATE_MATERIAL, {
    entity: material,
    getFormValues,
    buildChanges: buildMaterialFields,
    fieldLabels: {
      title: t("materials.titleField"),
      kind: t("materials.kind"),
      noteText: t("materials.noteText"),
      fileUrl: t("materials.file"),
      subject: t("materials.subject"),
    },
    onSuccess: navigateBack,
  });
  return <MaterialFormScreen form={form} title={t("materials.edit")} courseId={material.courseId} />;
}
