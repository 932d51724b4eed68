import { DELETION_PERIOD_DAYS, getDeletionDeadline } from "@frontbench/shared/accounts.js";
import { useUser } from "../../hooks/useAccount.js";
import { REQUEST_DELETION, WITHDRAW_DELETION_REQUEST } from "../../hooks/accounts/profile.api.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Button, Card } from "../base/index.js";

export function DeletionRequestCard() {
  const { t, formatDate } = useTranslation();
  const { deletionRequestedAt } = useUser();
  const confirmation = {
    title: t("profile.deletionTitle"),
    message: t("profile.deletionMessage", { days: DELETION_PERIOD_DAYS }),
    confirmLabel: t("profile.sendRequest"),
  };
  const request = useServerMutation(REQUEST_DELETION, { confirmation });
  const withdrawal = useServerMutation(WITHDRAW_DELETION_REQUEST);

  return (
    <Card title={t("profile.yourData")} icon="shield-checkmark-outline">
      <AppText variant="secondary">{t("profile.privacy")}</AppText>
      {deletionRequestedAt === null ? (
        <Button
          label={t("profile.requestDeletion")}
          variant="text"
          tone="error"
          isLoading={request.isPending}
          onPress={request.mutate}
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
