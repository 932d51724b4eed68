import { COURSEWORK_LIMITS, MATERIAL_KINDS } from "@frontbench/shared/coursework.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { useWatch } from "react-hook-form";
import { useCachedUpload } from "../../hooks/files/useCachedUpload.js";
import { useDocumentPicker } from "../../hooks/files/useDocumentPicker.js";
import { useMaterialCatalog } from "../../hooks/coursework/useMaterials.js";
import { useApiForm } from "../../hooks/forms/useRequestForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, ListRow, navigateBack, ProgressBar } from "../base/index.js";
import { ChoiceField, Field, FormScreen, TextField, useFormField } from "../forms/index.js";

const MIME_TYPES_BY_KIND = { pdf: "application/pdf", video: "video/mp4" };

/** Each kind has its own value: null, a picked document, or {url} for the material's current file. */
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

/** Edits `material`, or creates one when it holds only a `courseId` and a `subject`. */
export function MaterialForm({ material }) {
  const { id, courseId, subject, title = "", kind = "pdf", fileUrl, noteText } = material;
  const { t } = useTranslation();
  const { uploadFileOnce, progress } = useCachedUpload();
  const course = useMaterialCatalog().data?.courses.find((candidate) => candidate.id === courseId);
  const subjects = course?.subjects.filter(({ isArchived }) => !isArchived).map((summary) => summary.subject) ?? [
    subject,
  ];

  const form = useApiForm({
    defaultValues: {
      subject,
      title,
      kind,
      noteText: noteText ?? "",
      filesByKind: { pdf: null, video: null, ...(fileUrl && { [kind]: { url: fileUrl } }) },
    },
    async sendRequest(httpClient, { filesByKind, ...values }) {
      const file = filesByKind[values.kind];
      const body = { ...values, fileUrl: file && (file.url ?? (await uploadFileOnce(file))) };
      return id ? httpClient.put(`/materials/${id}`, body) : httpClient.post("/materials", { ...body, courseId });
    },
    onSuccess: navigateBack,
  });
  const selectedKind = useWatch({ control: form.control, name: "kind" });

  return (
    <FormScreen
      form={form}
      title={t(id ? "materials.edit" : "materials.add")}
      subtitle={course?.title}
      submitLabel={t("common.save")}
    >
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
      {progress !== null && <ProgressBar fraction={progress} label={t("attachments.uploading")} />}
      <ChoiceField
        form={form}
        name="subject"
        label={t("materials.subject")}
        options={subjects.map((value) => ({ value, label: value }))}
      />
    </FormScreen>
  );
}
