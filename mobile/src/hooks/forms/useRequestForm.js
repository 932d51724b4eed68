import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { useAccount } from "../useAccount.js";
import { useErrorText } from "../useErrorText.js";
import { useTranslation } from "../useTranslation.js";

/**
 * A react-hook-form whose `submit` validates, awaits `sendRequest(values)` and calls `onSuccess(result, values)`.
 * A server error that names a field is shown beside that field; any other becomes `errorText`.
 */
export function useRequestForm({ defaultValues, confirmValues = () => true, sendRequest, onSuccess = () => {} }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const form = useForm({ defaultValues });
  const [error, setError] = useState(null);
  // "idle", "sending", or "completing" while onSuccess runs. A ref, because a second tap can precede the next render.
  const phaseRef = useRef("idle");

  function showError(requestError) {
    const fieldPath = requestError.details?.[0]?.path;
    if (fieldPath && form.getValues(fieldPath) !== undefined) {
      const message = requestError.code === "VALIDATION_FAILED" ? t("form.invalid") : getErrorText(requestError);
      form.setError(fieldPath, { message }, { shouldFocus: true });
    } else {
      setError(requestError);
    }
  }

  async function sendValues(values) {
    if (phaseRef.current !== "idle") {
      return;
    }
    phaseRef.current = "sending";
    setError(null);
    try {
      if (!(await confirmValues(values))) {
        return;
      }
      const result = await sendRequest(values);
      phaseRef.current = "completing";
      form.reset(values);
      await onSuccess(result, values);
    } catch (requestError) {
      showError(requestError);
    } finally {
      phaseRef.current = "idle";
    }
  }

  return {
    ...form,
    submit: () => form.handleSubmit(sendValues)(),
    isSubmitting: form.formState.isSubmitting,
    isCompleting: () => phaseRef.current === "completing",
    error,
    errorText: error && getErrorText(error),
  };
}

/** useRequestForm for a signed-in user: it calls `sendRequest(httpClient, values)`, then refreshes the queries. */
export function useApiForm({ sendRequest, ...options }) {
  const { httpClient, queryClient } = useAccount();
  return useRequestForm({
    ...options,
    async sendRequest(values) {
      const result = await sendRequest(httpClient, values);
      queryClient.invalidateQueries();
      return result;
    },
  });
}
