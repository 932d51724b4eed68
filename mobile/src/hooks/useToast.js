import { createToastStore } from "../store/toast.store.js";
import { useAccountInstance } from "./useAccount.js";

/** Returns `showToast(text)`. */
export function useToast() {
  return useAccountInstance(createToastStore).getState().showToast;
}
