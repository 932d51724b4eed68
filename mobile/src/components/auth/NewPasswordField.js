import { LIMITS } from "@frontbench/shared/limits.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { PasswordField } from "../forms/index.js";

export function NewPasswordField({ isOptional = false, ...props }) {
  const { t } = useTranslation();
  const passwordRule = t("auth.passwordRule", { length: LIMITS.minPasswordLength });
  const isValid = (password) => password.length >= LIMITS.minPasswordLength || (isOptional && password === "");
  return (
    <PasswordField
      label={t("auth.newPassword")}
      hint={passwordRule}
      validate={(password) => !isValid(password) && passwordRule}
      autoComplete="new-password"
      maxLength={LIMITS.maxPasswordLength}
      {...props}
    />
  );
}
