import { DELETE_USER, UPDATE_USER } from "../../hooks/accounts/users.api.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, navigateBack } from "../base/index.js";

export function ActivationButton({ user }) {
  const { t } = useTranslation();
  const confirmation = {
    title: t("people.deactivateTitle", { name: user.name }),
    message: t("people.deactivateMessage"),
    confirmLabel: t("people.deactivate"),
  };
  const deactivation = useServerMutation(UPDATE_USER, { confirmation });
  const reactivation = useServerMutation(UPDATE_USER);
  const changes = { id: user.id, expectedVersion: user.version, isActive: !user.isActive };
  return user.isActive ? (
    <Button
      label={t("people.deactivate")}
      variant="text"
      tone="error"
      isLoading={deactivation.isPending}
      onPress={() => deactivation.mutate(changes)}
    />
  ) : (
    <Button
      label={t("people.reactivate")}
      variant="outlined"
      isLoading={reactivation.isPending}
      onPress={() => reactivation.mutate(changes)}
    />
  );
}

export function DeleteUserButton({ user }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const phoneNotices = user.children
    .filter((child) => child.isPhoneTiedToLink)
    .map(({ name }) => t("family.phoneNotice", { name }));
  const confirmation = {
    title: t("deletions.confirmTitle", { name: user.name }),
    message: [t("deletions.confirmMessage"), ...phoneNotices].join("\n\n"),
    confirmLabel: t("common.delete"),
  };
  const deletion = useServerMutation(DELETE_USER, {
    confirmation,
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
      onPress={() => deletion.mutate(user.id)}
    />
  );
}
