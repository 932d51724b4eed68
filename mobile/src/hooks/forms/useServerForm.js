import { useServerMutation } from "../useServerMutation.js";
import { useSubmittableForm } from "./useSubmittableForm.js";

/**
 * A form whose `submit` validates, sends `mutation` with `buildVariables(values)` and calls `onSuccess(result, values)`.
 * Its fields are locked until the outcome is known, so what was saved is what it shows.
 */
export function useServerForm(mutation, { buildVariables = (values) => values, ...options }) {
  const form = useSubmittableForm(options);
  const { mutate, isPending, ...write } = useServerMutation(mutation, {
    onSuccess: form.completeSubmission,
    onError: form.showError,
    rendersUnconfirmed: true,
  });
  return {
    ...form,
    ...write,
    isLocked: isPending,
    isSubmitting: form.isSubmitting || isPending,
    submit: () => form.submitValues((values) => mutate(buildVariables(values))),
  };
}
