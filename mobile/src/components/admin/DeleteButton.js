import { useConfirmedMutation } from "../../hooks/useConfirmedMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { IconButton } from "../base/index.js";

/** A header button that asks first, and then sends DELETE to `path`. */
export function DeleteButton({ name, path, message, onSuccess }) {
  const { t } = useTranslation();
  const confirmation = { title: t("batches.deleteTitle", { name }), message, confirmLabel: t("common.delete") };
  const deletion = useConfirmedMutation(confirmation, (httpClient) => httpClient.delete(path), { onSuccess });
  return (
    <IconButton
      icon="trash-outline"
      tone="error"
      label={t("common.delete")}
      disabled={deletion.isPending}
      onPress={deletion.confirmAndMutate}
    />
  );
}
