import { LIMITS } from "@frontbench/shared/limits.js";
import { router } from "expo-router";
import { useWatch } from "react-hook-form";
import { POST_DOUBT } from "../../hooks/coursework/doubts.api.js";
import { useMaterialCatalog } from "../../hooks/coursework/materials.api.js";
import { useDraftForm, useStoredDraft } from "../../hooks/forms/useDraft.js";
import { useOutbox } from "../../hooks/outbox/useOutbox.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AttachmentsField } from "../attachments/AttachmentsField.js";
import { Screen, Skeleton } from "../base/index.js";
import { ChoiceField, FormScreen, TextField } from "../forms/index.js";

const SCREEN_PATH = "/doubts/new";

/** The subjects come from the catalog, which is cached for use offline. A student with no batch types one. */
function SubjectField({ form }) {
  const { t } = useTranslation();
  const courses = useMaterialCatalog().data?.courses ?? [];
  const summaries = courses.flatMap((course) => course.subjects).filter(({ isArchived }) => !isArchived);
  const selectedSubject = useWatch({ control: form.control, name: "subject" });
  const fieldProps = { form, name: "subject", label: t("doubts.subject"), isRequired: true };
  if (summaries.length === 0) {
    return <TextField {...fieldProps} maxLength={LIMITS.subjectLength} />;
  }
  const subjects = new Set([...summaries.map(({ subject }) => subject), selectedSubject].filter(Boolean));
  return <ChoiceField {...fieldProps} options={[...subjects].map((value) => ({ value, label: value }))} />;
}

function DoubtForm({ draft }) {
  const { t, formatNumber } = useTranslation();
  const outbox = useOutbox();
  const form = useDraftForm(SCREEN_PATH, {
    // A recovered photo follows the one that it was taken to replace.
    defaultValues: { subject: "", text: "", ...draft, files: draft?.files.slice(-1) ?? [] },
    sendRequest: ({ files, ...payload }) => outbox.enqueueWrite(POST_DOUBT, payload, files),
    onSuccess: () => router.dismissTo("/student/doubts"),
  });
  return (
    <FormScreen
      form={form}
      title={t("doubts.ask")}
      submitLabel={t("doubts.post")}
      confirmsDiscard={form.hasStorageFailure}
    >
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

export function NewDoubtScreen() {
  const { t } = useTranslation();
  const { isLoaded, draft } = useStoredDraft(SCREEN_PATH);
  if (isLoaded) {
    return <DoubtForm draft={draft} />;
  }
  return (
    <Screen title={t("doubts.ask")}>
      <Skeleton />
    </Screen>
  );
}
