import { LIMITS } from "@frontbench/shared/limits.js";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useDocumentPicker } from "../../hooks/files/useDocumentPicker.js";
import { useRequestForm } from "../../hooks/forms/useRequestForm.js";
import { useQuestionPreview, useQuestionTemplateSharing } from "../../hooks/imports/questionImports.api.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { toDefaultMarksInput } from "../../services/tests/testValues.js";
import { AppText, Banner, Button, Card } from "../base/index.js";
import { FormScreen, TextField } from "../forms/index.js";
import { ImportProgress } from "../imports/ImportProgress.js";
import { formatFileError } from "../imports/importText.js";
import { TestDraftBoundary } from "../testEditor/TestDraftBoundary.js";
import { ImportPreview } from "./ImportPreview.js";

function QuestionImport({ draft }) {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const getErrorText = useErrorText();
  const pickDocument = useDocumentPicker();
  const templateSharing = useQuestionTemplateSharing();
  const fileReading = useQuestionPreview(toDefaultMarksInput(draft.values));
  const textReading = useQuestionPreview(toDefaultMarksInput(draft.values));
  const [preview, setPreview] = useState(null);
  const formatError = (error) => formatFileError({ t, getErrorText }, "questionImport", error);

  async function showPreview(reading, file) {
    Keyboard.dismiss();
    setPreview(await reading.requestPreview(file));
  }

  const form = useRequestForm({
    defaultValues: { text: "" },
    sendRequest: async ({ text }) =>
      showPreview(textReading, { uri: await files.writeTextFile("questions.txt", text), mimeType: "text/plain" }),
  });

  // Android's file providers disagree on the MIME type of a CSV file, so the picker has no filter.
  async function pickFile() {
    const file = await pickDocument({ maxBytes: LIMITS.importFileBytes });
    if (file) {
      await showPreview(fileReading, file);
    }
  }

  if (preview) {
    return <ImportPreview draft={draft} preview={preview} onClose={() => setPreview(null)} />;
  }
  return (
    <FormScreen
      form={{ ...form, errorText: formatError(textReading.error ?? form.error) }}
      title={t("questionImport.title")}
      subtitle={draft.values.title}
      submitLabel={t("questionImport.checkText")}
      isSubmitDisabled={fileReading.isPending}
    >
      <Card title={t("questionImport.fromFile")} icon="document-attach-outline" tone="tests">
        <AppText variant="secondary">{t("questionImport.fileHint")}</AppText>
        {fileReading.error && <Banner tone="error" text={formatError(fileReading.error)} />}
        <ImportProgress progress={fileReading.progress} />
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
