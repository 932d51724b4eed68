import { COURSEWORK_LIMITS } from "@frontbench/shared/coursework.js";
import { useCachedUpload } from "../../hooks/files/useCachedUpload.js";
import { useApiForm } from "../../hooks/forms/useRequestForm.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AttachmentsField } from "../attachments/AttachmentsField.js";
import { navigateBack } from "../base/index.js";
import { FormScreen, TextField } from "../forms/index.js";
import { DoubtThread } from "./DoubtThread.js";

export function DoubtAnswerForm({ doubt }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { uploadFileOnce } = useCachedUpload();
  const form = useApiForm({
    defaultValues: { text: "", files: [] },
    async sendRequest(httpClient, { text, files: [image] }) {
      await httpClient.post(`/doubts/${doubt.id}/answer`, { text, imageUrl: image && (await uploadFileOnce(image)) });
    },
    onSuccess() {
      showToast(t("doubts.answerSent"));
      navigateBack();
    },
  });
  return (
    <FormScreen form={form} title={t("doubts.doubt")} subtitle={doubt.studentName} submitLabel={t("doubts.sendAnswer")}>
      <DoubtThread doubt={doubt} />
      <TextField
        form={form}
        name="text"
        label={t("doubts.answer")}
        isRequired
        multiline
        maxLength={COURSEWORK_LIMITS.answerTextLength}
      />
      <AttachmentsField form={form} label={t("doubts.answerImageField")} />
    </FormScreen>
  );
}
