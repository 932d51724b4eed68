import { router, useLocalSearchParams } from "expo-router";
import { useAuthRequests } from "../../hooks/accounts/auth.api.js";
import { useAuthStore } from "../../hooks/useApp.js";
import { useRequestForm } from "../../hooks/forms/useRequestForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Button, Card } from "../base/index.js";
import { PasswordField, TextField } from "../forms/index.js";
import { AuthLayout } from "./AuthLayout.js";
import { EmailField } from "./EmailField.js";
import { SignInButton } from "./SignInButton.js";

function PhoneForm() {
  const { t } = useTranslation();
  const requests = useAuthRequests();
  const form = useRequestForm({
    defaultValues: { phone: "" },
    sendRequest: requests.requestCode,
    onSuccess: (_result, { phone }) => router.push({ pathname: "/auth/code", params: { phone } }),
  });
  return (
    <Card>
      <TextField
        form={form}
        name="phone"
        label={t("auth.phone")}
        hint={t("auth.phoneHint")}
        isRequired
        inputMode="tel"
        autoComplete="tel"
        maxLength={20}
        onSubmitEditing={form.submit}
      />
      <SignInButton form={form} label={t("auth.sendCode")} />
    </Card>
  );
}

function PasswordForm() {
  const { t } = useTranslation();
  const requests = useAuthRequests();
  const signIn = useAuthStore((state) => state.signIn);
  const form = useRequestForm({
    defaultValues: { email: "", password: "" },
    sendRequest: requests.verifyPassword,
    onSuccess: signIn,
  });
  const openPasswordReset = () =>
    router.push({ pathname: "/auth/password-reset", params: { email: form.getValues("email") } });
  return (
    <Card>
      <EmailField
        form={form}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        form={form}
        name="password"
        label={t("auth.password")}
        isRequired
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <SignInButton form={form} label={t("auth.signIn")} />
      <Button label={t("auth.forgotPassword")} variant="text" isCompact onPress={openPasswordReset} />
    </Card>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const wasTokenRevoked = useAuthStore((state) => state.wasTokenRevoked);
  const usesPassword = useLocalSearchParams().method === "password";
  return (
    <AuthLayout>
      {wasTokenRevoked && <Banner tone="warning" text={t("errors.UNAUTHENTICATED")} />}
      {usesPassword ? <PasswordForm /> : <PhoneForm />}
      <Button
        label={t(usesPassword ? "auth.usePhone" : "auth.useEmail")}
        icon={usesPassword ? "call-outline" : "mail-outline"}
        variant="text"
        onPress={() => router.setParams({ method: usesPassword ? "code" : "password" })}
      />
      <AppText variant="caption" align="center">
        {t("auth.help")}
      </AppText>
    </AuthLayout>
  );
}
