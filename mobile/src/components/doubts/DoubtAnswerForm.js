import { COURSEWORK_LIMITS } from "@frontbench/shared/coursework.js";
import { ANSWER_DOUBT } from "../../hooks/coursework/doubts.api.js";
import { useReviewForm } from "../../hooks/coursework/useReviewForm.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AttachmentsField } from "../attachments/AttachmentsField.js";
import { Banner, navigateBack } from "../base/index.js";
import { FormScreen, TextField } from "../forms/index.js";
import { DoubtThread } from "./DoubtThread.js";

/** Renders `fallback` for a doubt that is not open, unless that would discard what the teacher has typed. */
export function DoubtAnswerForm({ doubt, fallback }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useReviewForm(ANSWER_DOUBT, {
    revision: doubt.reopenedAt,
    conflictCode: "DOUBT_REOPENED",
    defaultValues: { text: "", files: [] },
    buildVariables: ({ text, files: [image] }, reopenedAt) => ({ id: doubt.id, text, image, reopenedAt }),
    onSuccess() {
      showToast(t("doubts.answerSent"));
      navigateBack();
    },
  });
  const isOpen = doubt.status === "open";
  if (!isOpen && !form.formState.isDirty) {
    return fallback;
  }
  return (
    <FormScreen
      form={form}
      title={t("doubts.doubt")}
      subtitle={doubt.studentName}
      submitLabel={t("doubts.sendAnswer")}
      isSubmitDisabled={!isOpen}
    >
      <DoubtThread doubt={doubt} />
      {!isOpen && <Banner tone="warning" text={t("doubts.answeredMeanwhile")} />}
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
