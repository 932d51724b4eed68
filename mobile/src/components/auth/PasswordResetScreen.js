import { LIMITS } from "@frontbench/shared/limits.js";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useAuthRequests } from "../../hooks/accounts/auth.api.js";
import { useAuthStore } from "../../hooks/useApp.js";
import { useRequestForm } from "../../hooks/forms/useRequestForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Button } from "../base/index.js";
import { FormScreen, TextField } from "../forms/index.js";
import { EmailField } from "./EmailField.js";
import { NewPasswordField } from "./NewPasswordField.js";

function ResetRequestForm({ email, onCodeSent }) {
  const { t } = useTranslation();
  const requests = useAuthRequests();
  const form = useRequestForm({
    defaultValues: { email },
    sendRequest: requests.requestPasswordReset,
    onSuccess: (_result, values) => onCodeSent(values.email),
  });
  return (
    <FormScreen
      title={t("auth.resetTitle")}
      form={form}
      submitLabel={t("auth.sendCode")}
      confirmsDiscard={false}
      hasOfflineBanner={false}
    >
      <AppText>{t("auth.resetIntroduction")}</AppText>
      <EmailField form={form} onSubmitEditing={form.submit} />
    </FormScreen>
  );
}

function NewPasswordForm({ email, onRequestNewCode }) {
  const { t } = useTranslation();
  const requests = useAuthRequests();
  const signIn = useAuthStore((state) => state.signIn);
  const form = useRequestForm({
    defaultValues: { code: "", password: "" },
    sendRequest: (values) => requests.resetPassword({ email, ...values }),
    onSuccess: signIn,
  });
  return (
    <FormScreen
      title={t("auth.resetTitle")}
      form={form}
      submitLabel={t("auth.savePassword")}
      confirmsDiscard={false}
      hasOfflineBanner={false}
    >
      <AppText>{t("auth.resetCodeSent", { email })}</AppText>
      <TextField
        form={form}
        name="code"
        label={t("auth.resetCode")}
        isRequired
        inputMode="numeric"
        maxLength={LIMITS.passwordResetCodeLength}
      />
      <NewPasswordField form={form} name="password" />
      <Button label={t("auth.resend")} variant="text" onPress={onRequestNewCode} />
    </FormScreen>
  );
}

export function PasswordResetScreen() {
  const parameters = useLocalSearchParams();
  const [{ email, isCodeSent }, setStep] = useState({ email: parameters.email ?? "", isCodeSent: false });
  return isCodeSent ? (
    <NewPasswordForm email={email} onRequestNewCode={() => setStep({ email, isCodeSent: false })} />
  ) : (
    <ResetRequestForm email={email} onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })} />
  );
}
