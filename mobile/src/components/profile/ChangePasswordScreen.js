import { LIMITS } from "@frontbench/shared/limits.js";
import { useUser } from "../../hooks/useAccount.js";
import { useApiForm } from "../../hooks/forms/useRequestForm.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { NewPasswordField } from "../auth/NewPasswordField.js";
import { AppText, navigateBack } from "../base/index.js";
import { FormScreen, PasswordField } from "../forms/index.js";

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { hasPassword } = useUser();
  const showToast = useToast();
  const form = useApiForm({
    defaultValues: { currentPassword: "", newPassword: "" },
    sendRequest: (httpClient, values) => httpClient.put("/me/password", values),
    onSuccess() {
      showToast(t("profile.passwordSaved"));
      navigateBack();
    },
  });
  return (
    <FormScreen
      title={t(hasPassword ? "profile.changePassword" : "profile.setPassword")}
      form={form}
      submitLabel={t("common.save")}
    >
      {hasPassword && (
        <PasswordField
          form={form}
          name="currentPassword"
          label={t("profile.currentPassword")}
          isRequired
          autoComplete="current-password"
          maxLength={LIMITS.maxPasswordLength}
        />
      )}
      <NewPasswordField form={form} name="newPassword" />
      <AppText variant="secondary">{t("profile.passwordNotice")}</AppText>
    </FormScreen>
  );
}
