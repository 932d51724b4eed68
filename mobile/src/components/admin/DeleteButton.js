import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { IconButton } from "../base/index.js";

/** A header button that asks first, and then sends `mutation` with `id`. */
export function DeleteButton({ name, mutation, id, message, onSuccess }) {
  const { t } = useTranslation();
  const confirmation = { title: t("batches.deleteTitle", { name }), message, confirmLabel: t("common.delete") };
  const deletion = useServerMutation(mutation, { confirmation, onSuccess });
  return (
    <IconButton
      icon="trash-outline"
      tone="error"
      label={t("common.delete")}
      disabled={deletion.isPending}
      onPress={() => deletion.mutate(id)}
    />
  );
}
