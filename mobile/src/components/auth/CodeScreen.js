import { formatPhoneNumber } from "@frontbench/shared/accounts.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useApp, useAuthStore } from "../../hooks/useApp.js";
import { useRequestForm } from "../../hooks/forms/useRequestForm.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Avatar, Banner, Button, Card, ListRow, Screen, ScrollContent } from "../base/index.js";
import { TextField } from "../forms/index.js";
import { SignInButton } from "./SignInButton.js";

// An SMS can take this long, and each new code replaces the one before it.
const RESEND_DELAY_MS = 30 * SECOND_MS;

function ResendButton({ phone }) {
  const { t } = useTranslation();
  const { publicHttpClient } = useApp();
  const currentTime = useServerTime(SECOND_MS);
  const [sentTime, setSentTime] = useState(currentTime);
  const request = useRequestForm({
    defaultValues: {},
    sendRequest: () => publicHttpClient.post("/auth/otp/request", { phone }),
    onSuccess: () => setSentTime(currentTime),
  });
  const remainingSeconds = Math.ceil((sentTime + RESEND_DELAY_MS - currentTime) / SECOND_MS);
  const label = remainingSeconds > 0 ? t("auth.resendIn", { seconds: remainingSeconds }) : t("auth.resend");
  return (
    <>
      {request.errorText && <Banner tone="error" text={request.errorText} />}
      <Button
        label={label}
        variant="text"
        disabled={remainingSeconds > 0}
        isLoading={request.isSubmitting}
        onPress={request.submit}
      />
    </>
  );
}

function AccountChoice({ form, accounts }) {
  const { t } = useTranslation();

  function selectAccount(account) {
    form.setValue("userId", account.id);
    form.submit();
  }

  return (
    <Screen title={t("auth.chooseAccount")} hasOfflineBanner={false}>
      <ScrollContent>
        <AppText variant="secondary">{t("auth.sharedNumber")}</AppText>
        {form.errorText && <Banner tone="error" text={form.errorText} />}
        {accounts.map((account) => (
          <ListRow
            key={account.id}
            title={account.name}
            subtitle={t(`roles.${account.role}`)}
            leading={<Avatar name={account.name} />}
            disabled={form.isSubmitting}
            onPress={() => selectAccount(account)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}

export function CodeScreen() {
  const { t } = useTranslation();
  const { phone = "" } = useLocalSearchParams();
  const { publicHttpClient } = useApp();
  const signIn = useAuthStore((state) => state.signIn);
  const [accounts, setAccounts] = useState(null);
  const form = useRequestForm({
    defaultValues: { code: "" },
    sendRequest: (values) => publicHttpClient.post("/auth/otp/verify", { phone, ...values }),
    onSuccess: (result) => (result.accounts ? setAccounts(result.accounts) : signIn(result)),
  });

  if (accounts) {
    return <AccountChoice form={form} accounts={accounts} />;
  }
  return (
    <Screen title={t("auth.enterCode")} hasOfflineBanner={false}>
      <ScrollContent>
        <Card>
          <AppText>{t("auth.codeSent", { phone: formatPhoneNumber(phone) })}</AppText>
          <TextField
            form={form}
            name="code"
            label={t("auth.code")}
            validate={(code) => code.length < LIMITS.signInCodeLength && t("auth.codeIncomplete")}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            maxLength={LIMITS.signInCodeLength}
            onSubmitEditing={form.submit}
          />
          <SignInButton form={form} label={t("auth.signIn")} />
        </Card>
        <ResendButton phone={phone} />
      </ScrollContent>
    </Screen>
  );
}
