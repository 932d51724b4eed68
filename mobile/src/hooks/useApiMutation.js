import { useMutation } from "@tanstack/react-query";
import { useAccount } from "./useAccount.js";
import { useErrorText } from "./useErrorText.js";
import { useToast } from "./useToast.js";

/**
 * Runs `sendRequest(httpClient, variables)` and then refreshes the visible queries.
 * A failure is shown as a toast, unless `onError` is given.
 */
export function useApiMutation(sendRequest, { onSuccess, onError } = {}) {
  const { httpClient, queryClient } = useAccount();
  const getErrorText = useErrorText();
  const showToast = useToast();
  return useMutation({
    mutationFn: (variables) => sendRequest(httpClient, variables),
    onSuccess,
    onError: onError ?? ((error) => showToast(getErrorText(error))),
    // Also after a failure: a 409 means that the screen is out of date.
    onSettled: () => {
      queryClient.invalidateQueries();
    },
  });
}
