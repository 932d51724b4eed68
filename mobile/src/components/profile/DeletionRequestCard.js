import { DELETION_PERIOD_DAYS, getDeletionDeadline } from "@frontbench/shared/accounts.js";
import { useUser } from "../../hooks/useAccount.js";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useAuthStore } from "../../hooks/useApp.js";
import { useConfirmedMutation } from "../../hooks/useConfirmedMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Button, Card } from "../base/index.js";

const REQUEST_PATH = "/me/deletion-request";

export function DeletionRequestCard() {
  const { t, formatDate } = useTranslation();
  const { deletionRequestedAt } = useUser();
  const updateUser = useAuthStore((state) => state.updateUser);
  const confirmation = {
    title: t("profile.deletionTitle"),
    message: t("profile.deletionMessage", { days: DELETION_PERIOD_DAYS }),
    confirmLabel: t("profile.sendRequest"),
  };
  const request = useConfirmedMutation(confirmation, (httpClient) => httpClient.put(REQUEST_PATH, {}), {
    onSuccess: updateUser,
  });
  const withdrawal = useApiMutation((httpClient) => httpClient.delete(REQUEST_PATH), { onSuccess: updateUser });

  return (
    <Card title={t("profile.yourData")} icon="shield-checkmark-outline">
      <AppText variant="secondary">{t("profile.privacy")}</AppText>
      {deletionRequestedAt === null ? (
        <Button
          label={t("profile.requestDeletion")}
          variant="text"
          tone="error"
          isLoading={request.isPending}
          onPress={request.confirmAndMutate}
        />
      ) : (
        <>
          <Banner
            tone="warning"
            text={t("profile.deletionPending", {
              date: formatDate(getDeletionDeadline(Date.parse(deletionRequestedAt))),
            })}
          />
          <Button
            label={t("profile.withdrawRequest")}
            variant="outlined"
            isLoading={withdrawal.isPending}
            onPress={withdrawal.mutate}
          />
        </>
      )}
    </Card>
  );
}
