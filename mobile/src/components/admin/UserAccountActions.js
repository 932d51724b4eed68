import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useConfirmedMutation } from "../../hooks/useConfirmedMutation.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, navigateBack } from "../base/index.js";

export function ActivationButton({ user }) {
  const { t } = useTranslation();
  const toggleActivation = (httpClient) => httpClient.patch(`/users/${user.id}`, { isActive: !user.isActive });
  const confirmation = {
    title: t("people.deactivateTitle", { name: user.name }),
    message: t("people.deactivateMessage"),
    confirmLabel: t("people.deactivate"),
  };
  const deactivation = useConfirmedMutation(confirmation, toggleActivation);
  const reactivation = useApiMutation(toggleActivation);
  return user.isActive ? (
    <Button
      label={t("people.deactivate")}
      variant="text"
      tone="error"
      isLoading={deactivation.isPending}
      onPress={deactivation.confirmAndMutate}
    />
  ) : (
    <Button
      label={t("people.reactivate")}
      variant="outlined"
      isLoading={reactivation.isPending}
      onPress={reactivation.mutate}
    />
  );
}

export function DeleteUserButton({ user }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const confirmation = {
    title: t("deletions.confirmTitle", { name: user.name }),
    message: t("deletions.confirmMessage"),
    confirmLabel: t("common.delete"),
  };
  const deletion = useConfirmedMutation(confirmation, (httpClient) => httpClient.delete(`/users/${user.id}`), {
    onSuccess() {
      showToast(t("deletions.completed"));
      navigateBack();
    },
  });
  return (
    <Button
      label={t("deletions.complete")}
      icon="trash-outline"
      variant="outlined"
      tone="error"
      isLoading={deletion.isPending}
      onPress={deletion.confirmAndMutate}
    />
  );
}
