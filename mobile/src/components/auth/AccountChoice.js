import { router } from "expo-router";
import { useState } from "react";
import { useAuthRequests } from "../../hooks/accounts/auth.api.js";
import { useAuthStore } from "../../hooks/useApp.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Avatar, Banner, Button, ListRow, Screen, ScrollContent } from "../base/index.js";

/** The accounts that a verified `code` can open. `onCodeRefused` gets the error when the code has stopped working. */
export function AccountChoice({ phone, code, accounts, hasStaffAccount, onCodeRefused }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { verifyCode } = useAuthRequests();
  const signIn = useAuthStore((state) => state.signIn);
  const [request, setRequest] = useState({ isPending: false, error: null });

  async function selectAccount(userId) {
    setRequest({ isPending: true, error: null });
    try {
      await signIn(await verifyCode({ phone, code, userId }));
    } catch (error) {
      setRequest({ isPending: false, error });
      if (error.status === 401) {
        onCodeRefused(error);
      }
    }
  }

  return (
    <Screen title={t("auth.chooseAccount")} hasOfflineBanner={false}>
      <ScrollContent>
        <AppText variant="secondary">{t("auth.sharedNumber")}</AppText>
        {request.error && <Banner tone="error" text={getErrorText(request.error)} />}
        {accounts.map((account) => (
          <ListRow
            key={account.id}
            title={account.name}
            subtitle={t(`roles.${account.role}`)}
            leading={<Avatar name={account.name} />}
            disabled={request.isPending}
            onPress={() => selectAccount(account.id)}
          />
        ))}
        {hasStaffAccount && (
          <>
            <Banner text={t("errors.STAFF_PASSWORD_REQUIRED")} />
            <Button
              label={t("auth.useEmail")}
              icon="mail-outline"
              variant="text"
              onPress={() => router.dismissTo("/auth/sign-in?method=password")}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
