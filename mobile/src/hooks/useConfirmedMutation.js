import { useApiMutation } from "./useApiMutation.js";
import { useConfirmation } from "./useConfirmation.js";

/** useApiMutation whose `confirmAndMutate` first shows `confirmation` (see useConfirmation). */
export function useConfirmedMutation(confirmation, sendRequest, options) {
  const requestConfirmation = useConfirmation();
  const { mutate, isPending } = useApiMutation(sendRequest, options);

  async function confirmAndMutate() {
    if (await requestConfirmation(confirmation)) {
      mutate();
    }
  }

  return { confirmAndMutate, isPending };
}
