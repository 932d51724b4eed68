import { useSubmittableForm } from "./useSubmittableForm.js";

/**
 * A form whose `submit` validates, awaits `sendRequest(values)` and calls `onSuccess(result, values)`.
 * It is for sign-in, previews and work that is stored on the phone; a write to the server takes useServerForm.
 */
export function useRequestForm({ sendRequest, ...options }) {
  const form = useSubmittableForm(options);

  async function sendValues(values) {
    try {
      await form.completeSubmission(await sendRequest(values));
    } catch (error) {
      form.showError(error);
    }
  }

  return { ...form, submit: () => form.submitValues(sendValues) };
}
