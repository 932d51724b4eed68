import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { useErrorText } from "../useErrorText.js";
import { useTranslation } from "../useTranslation.js";

/** What useRequestForm and useServerForm share: a react-hook-form that is submitted once, and shows its outcome. */
export function useSubmittableForm({ defaultValues, confirmValues = () => true, onSuccess = () => {} }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const form = useForm({ defaultValues });
  const [error, setError] = useState(null);
  // Null, or {values, isCompleting}. A ref, because a second tap can precede the next render.
  const submissionRef = useRef(null);

  /** An error that names a field is shown beside that field; any other becomes `errorText`. */
  function showError(requestError) {
    const fieldPath = requestError.details?.[0]?.path;
    if (fieldPath && requestError.code !== "EDIT_CONFLICT" && form.getValues(fieldPath) !== undefined) {
      const message = requestError.code === "VALIDATION_FAILED" ? t("form.invalid") : getErrorText(requestError);
      form.setError(fieldPath, { message }, { shouldFocus: true });
    } else {
      setError(requestError);
    }
  }

  function completeSubmission(result) {
    const { values } = submissionRef.current;
    submissionRef.current.isCompleting = true;
    form.reset(values);
    return onSuccess(result, values);
  }

  /** Validates, then awaits `sendValues(values)`, which calls completeSubmission or showError. */
  function submitValues(sendValues) {
    return form.handleSubmit(async (values) => {
      if (submissionRef.current) {
        return;
      }
      submissionRef.current = { values, isCompleting: false };
      setError(null);
      try {
        if (await confirmValues(values)) {
          await sendValues(values);
        }
      } finally {
        submissionRef.current = null;
      }
    })();
  }

  return {
    ...form,
    submitValues,
    completeSubmission,
    showError,
    isSubmitting: form.formState.isSubmitting,
    /** True while onSuccess runs. */
    isCompleting: () => submissionRef.current?.isCompleting ?? false,
    error,
    errorText: error && getErrorText(error),
  };
}
