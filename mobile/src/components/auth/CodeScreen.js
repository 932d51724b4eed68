import { formatPhoneNumber } from "@frontbench/shared/accounts.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useAuthRequests } from "../../hooks/accounts/auth.api.js";
import { useApp, useAuthStore } from "../../hooks/useApp.js";
import { useRequestForm } from "../../hooks/forms/useRequestForm.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Button, Card, Screen, ScrollContent } from "../base/index.js";
import { TextField } from "../forms/index.js";
import { AccountChoice } from "./AccountChoice.js";
import { SignInButton } from "./SignInButton.js";

// An SMS can take this long.
const RESEND_DELAY_MS = 30 * SECOND_MS;

function ResendButton({ phone, sentTime, onSent }) {
  const { t } = useTranslation();
  const requests = useAuthRequests();
  const currentTime = useServerTime(SECOND_MS);
  const request = useRequestForm({
    defaultValues: {},
    sendRequest: () => requests.requestCode({ phone }),
    onSuccess: () => onSent(currentTime),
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

export function CodeScreen() {
  const { t } = useTranslation();
  const { phone = "" } = useLocalSearchParams();
  const requests = useAuthRequests();
  const signIn = useAuthStore((state) => state.signIn);
  const { serverClock } = useApp();
  const [sentTime, setSentTime] = useState(() => serverClock.getTime());
  const [choice, setChoice] = useState(null);
  const form = useRequestForm({
    defaultValues: { code: "" },
    sendRequest: (values) => requests.verifyCode({ phone, ...values }),
    onSuccess: (result, { code }) => (result.accounts ? setChoice({ ...result, code }) : signIn(result)),
  });

  function returnToCodeEntry(error) {
    setChoice(null);
    form.reset({ code: "" });
    form.showError(error);
  }

  if (choice) {
    return <AccountChoice phone={phone} {...choice} onCodeRefused={returnToCodeEntry} />;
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
        <ResendButton phone={phone} sentTime={sentTime} onSent={setSentTime} />
      </ScrollContent>
    </Screen>
  );
}
