import { useAccount } from "../useAccount.js";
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
