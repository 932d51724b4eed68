import { View } from "react-native";
import { useDocumentPicker } from "../../hooks/files/useDocumentPicker.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { Button } from "../base/index.js";
import { Field, PhotoButtons, useFormField } from "../forms/index.js";
import { AttachmentGrid } from "./AttachmentGrid.js";

/** Edits the form's `files`, an array of up to `limit` picked files. With `requiredText`, an empty array is an error. */
export function AttachmentsField({ form, label, hint, limit = 1, requiredText, allowsPdf = false }) {
  const { t } = useTranslation();
  const pickDocument = useDocumentPicker();
  const validate = (files) => (files.length === 0 ? requiredText : undefined);
  const { value: files, setValue: setFiles, errorText } = useFormField({ form, name: "files", validate });
  // With a limit of 1, a new photo replaces the current one.
  const isFull = limit > 1 && files.length >= limit;
  const addFiles = (newFiles) => setFiles([...form.getValues("files"), ...newFiles].slice(-limit));

  async function addPdf() {
    const document = await pickDocument({ mimeTypes: ["application/pdf"] });
    if (document) {
      addFiles([{ ...document, kind: "pdf" }]);
    }
  }

  return (
    <Field label={label} hint={hint} errorText={errorText}>
      <View style={layout.stack}>
        {files.length > 0 && (
          <AttachmentGrid
            files={files}
            onRemove={(removedIndex) => setFiles(files.filter((_file, index) => index !== removedIndex))}
          />
        )}
        <PhotoButtons onPick={addFiles} limit={Math.max(limit - files.length, 1)} disabled={isFull} />
        {allowsPdf && (
          <Button
            label={t("attachments.addPdf")}
            icon="document-attach-outline"
            variant="outlined"
            isCompact
            disabled={isFull}
            onPress={addPdf}
          />
        )}
      </View>
    </Field>
  );
}
