import { useAdapters } from "./useApp.js";
import { useTranslation } from "./useTranslation.js";

/** Returns `requestConfirmation({title, message, confirmLabel})`, which resolves with whether the user agreed. */
export function useConfirmation() {
  const { showAlert } = useAdapters();
  const { t } = useTranslation();
  return ({ title, message, confirmLabel, cancelLabel = t("common.cancel"), isDestructive = true }) =>
    new Promise((resolve) => {
      const buttons = [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        { text: confirmLabel, style: isDestructive ? "destructive" : "default", onPress: () => resolve(true) },
      ];
      showAlert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
    });
}
