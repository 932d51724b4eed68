import { LIMITS } from "@frontbench/shared/limits.js";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useDocumentPicker } from "../../hooks/files/useDocumentPicker.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useFileUpload } from "../../hooks/files/useFileUpload.js";
import { useRequestForm } from "../../hooks/forms/useRequestForm.js";
import { useSpreadsheetSharing } from "../../hooks/files/useSpreadsheetSharing.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { toDefaultMarksInput } from "../../services/tests/testValues.js";
import { AppText, Banner, Button, Card, ProgressBar } from "../base/index.js";
import { FormScreen, TextField } from "../forms/index.js";
import { TestDraftBoundary } from "../testEditor/TestDraftBoundary.js";
import { ImportPreview } from "./ImportPreview.js";

/** Prefers a text that names the row or the expected columns to the general one for the same code. */
function useImportErrorText() {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  return (error) =>
    error && t(`questionImport.fileErrors.${error.code}`, { ...error.details, defaultValue: getErrorText(error) });
}

function QuestionImport({ draft }) {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const getErrorText = useImportErrorText();
  const pickDocument = useDocumentPicker();
  const { uploadFile, progress } = useFileUpload();
  const templateSharing = useSpreadsheetSharing("/question-imports/template", "question-template.xlsx");
  const [preview, setPreview] = useState(null);

  async function requestPreview(file) {
    const { defaultMarks, defaultNegative } = toDefaultMarksInput(draft.values);
    const fields = { defaultMarks: String(defaultMarks), defaultNegative: String(defaultNegative) };
    Keyboard.dismiss();
    setPreview(await uploadFile(file, { path: "/question-imports/preview", fields }));
  }

  // The error is shown in the file's card, in place of the default toast.
  const fileReading = useApiMutation((_httpClient, file) => requestPreview(file), { onError: () => {} });
  const form = useRequestForm({
    defaultValues: { text: "" },
    sendRequest: async ({ text }) =>
      requestPreview({ uri: await files.writeTextFile("questions.txt", text), mimeType: "text/plain" }),
  });

  // Android's file providers disagree on the MIME type of a CSV file, so the picker has no filter.
  async function pickFile() {
    const file = await pickDocument({ maxBytes: LIMITS.importFileBytes });
    if (file) {
      fileReading.mutate(file);
    }
  }

  if (preview) {
    return <ImportPreview draft={draft} preview={preview} onClose={() => setPreview(null)} />;
  }
  return (
    <FormScreen
      form={{ ...form, errorText: getErrorText(form.error) }}
      title={t("questionImport.title")}
      subtitle={draft.values.title}
      submitLabel={t("questionImport.checkText")}
      isSubmitDisabled={fileReading.isPending}
    >
      <Card title={t("questionImport.fromFile")} icon="document-attach-outline" tone="tests">
        <AppText variant="secondary">{t("questionImport.fileHint")}</AppText>
        {fileReading.isError && <Banner tone="error" text={getErrorText(fileReading.error)} />}
        {fileReading.isPending && <ProgressBar fraction={progress ?? 0} label={t("questionImport.reading")} />}
        <Button
          label={t("questionImport.chooseFile")}
          icon="folder-open-outline"
          variant="tinted"
          isCompact
          isLoading={fileReading.isPending}
          disabled={form.isSubmitting}
          onPress={pickFile}
        />
        <Button
          label={t("questionImport.template")}
          icon="download-outline"
          variant="text"
          isCompact
          isLoading={templateSharing.isPending}
          onPress={templateSharing.mutate}
        />
      </Card>
      <TextField
        form={form}
        name="text"
        label={t("questionImport.paste")}
        hint={t("questionImport.pasteHint")}
        placeholder={t("questionImport.pasteExample")}
        validate={(text) => text.trim() === "" && t("questionImport.textMissing")}
        multiline
        numberOfLines={8}
        autoCorrect={false}
      />
    </FormScreen>
  );
}

export function QuestionImportScreen() {
  return <TestDraftBoundary>{(draft) => <QuestionImport draft={draft} />}</TestDraftBoundary>;
}
