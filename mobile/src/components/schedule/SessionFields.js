import { LIMITS } from "@frontbench/shared/limits.js";
import { useFormChanges } from "../../hooks/forms/useFormChanges.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { DateTimeField, TextField } from "../forms/index.js";
import { SubjectField } from "../school/SubjectField.js";

/** The `subject`, `title`, `startAt` and `durationMin` fields of a new or edited session. */
export function SessionFields({ form, batchId, validateStartAt }) {
  const { t } = useTranslation();

  // The subject is the title until the user types another.
  useFormChanges(form, ({ subject, title }, previousValues) => {
    if (subject && subject !== previousValues.subject && (title === "" || title === previousValues.subject)) {
      form.setValue("title", subject, { shouldDirty: true, shouldValidate: true });
    }
  });

  function validateDuration(text) {
    const durationMin = Number(text);
    const isValid = Number.isInteger(durationMin) && durationMin >= 1 && durationMin <= LIMITS.sessionDurationMin;
    return !isValid && t("schedule.invalidDuration", { max: LIMITS.sessionDurationMin });
  }

  return (
    <>
      <SubjectField form={form} name="subject" batchId={batchId} />
      <TextField form={form} name="title" label={t("schedule.topic")} isRequired maxLength={LIMITS.titleLength} />
      <DateTimeField form={form} name="startAt" label={t("schedule.start")} validate={validateStartAt} />
      <TextField
        form={form}
        name="durationMin"
        label={t("schedule.durationMin")}
        inputMode="numeric"
        validate={validateDuration}
      />
    </>
  );
}
