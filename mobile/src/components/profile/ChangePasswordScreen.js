import { LIMITS } from "@frontbench/shared/limits.js";
import { useUser } from "../../hooks/useAccount.js";
import { CHANGE_PASSWORD } from "../../hooks/accounts/profile.api.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { NewPasswordField } from "../auth/NewPasswordField.js";
import { AppText, navigateBack } from "../base/index.js";
import { FormScreen, PasswordField } from "../forms/index.js";

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { hasPassword } = useUser();
  const showToast = useToast();
  const form = useServerForm(CHANGE_PASSWORD, {
    defaultValues: { currentPassword: "", newPassword: "" },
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
