import { LIMITS } from "@frontbench/shared/limits.js";
import { router, useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";
import { useBatches } from "../../hooks/school/useBatches.js";
import { useDraftForm, useStoredDraft } from "../../hooks/forms/useDraft.js";
import { useOutbox } from "../../hooks/useOutbox.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AttachmentsField } from "../attachments/AttachmentsField.js";
import { Screen, Skeleton } from "../base/index.js";
import { ChoiceField, FormScreen, TextField } from "../forms/index.js";

const SCREEN_PATH = "/doubts/new";

/** A student with no batch, or offline before the batches were cached, types the subject. */
function SubjectField({ form }) {
  const { t } = useTranslation();
  const batches = useBatches();
  const selectedSubject = useWatch({ control: form.control, name: "subject" });
  const fieldProps = { form, name: "subject", label: t("doubts.subject"), isRequired: true };
  if (batches.items.length === 0) {
    return <TextField {...fieldProps} maxLength={LIMITS.subjectLength} />;
  }
  const subjects = new Set([...batches.items.flatMap((batch) => batch.subjects), selectedSubject].filter(Boolean));
  return <ChoiceField {...fieldProps} options={[...subjects].map((value) => ({ value, label: value }))} />;
}

function DoubtForm({ defaultValues }) {
  const { t, formatNumber } = useTranslation();
  const outbox = useOutbox();
  const form = useDraftForm(SCREEN_PATH, {
    defaultValues,
    sendRequest: ({ files, ...payload }) => outbox.enqueueWrite({ type: "doubt", payload, files }),
    onSuccess: () => router.dismissTo("/student/doubts"),
  });
  return (
    <FormScreen form={form} title={t("doubts.ask")} submitLabel={t("doubts.post")} confirmsDiscard={false}>
      <AttachmentsField form={form} label={t("doubts.photo")} requiredText={t("doubts.photoRequired")} />
      <SubjectField form={form} />
      <TextField
        form={form}
        name="text"
        label={t("doubts.text")}
        hint={t("doubts.textHint", { limit: formatNumber(LIMITS.doubtTextLength) })}
        multiline
        maxLength={LIMITS.doubtTextLength}
      />
    </FormScreen>
  );
}

/** `questionText`, an unanswered question from a live class, goes before any text that the draft already has. */
function buildDefaultValues(draft, questionText) {
  const { subject = "", text = "", files = [] } = draft ?? {};
  return {
    subject,
    text: text.includes(questionText) ? text : `${questionText}\n${text}`.trim().slice(0, LIMITS.doubtTextLength),
    // A recovered photo follows the one that it was taken to replace.
    files: files.slice(-1),
  };
}

export function NewDoubtScreen() {
  const { t } = useTranslation();
  const { text: questionText = "" } = useLocalSearchParams();
  const { isLoaded, draft } = useStoredDraft(SCREEN_PATH);
  if (isLoaded) {
    return <DoubtForm defaultValues={buildDefaultValues(draft, questionText)} />;
  }
  return (
    <Screen title={t("doubts.ask")}>
      <Skeleton />
    </Screen>
  );
}
