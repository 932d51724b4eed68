import { router } from "expo-router";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { IconButton } from "./Button.js";
import { navigateBack } from "./Screen.js";

/** A header's Edit and Delete buttons. Delete sends `deleteMutation` with `id` after `confirmation`, and goes back. */
export function ItemActions({ id, editLabel, editPath, deleteMutation, confirmation, canDelete = true }) {
  const deletion = useServerMutation(deleteMutation, { confirmation, onSuccess: navigateBack });
  return (
    <>
      <IconButton icon="create-outline" label={editLabel} onPress={() => router.push(editPath)} />
      {canDelete && (
        <IconButton
          icon="trash-outline"
          tone="error"
          label={confirmation.confirmLabel}
          disabled={deletion.isPending}
          onPress={() => deletion.mutate(id)}
        />
      )}
    </>
  );
}
