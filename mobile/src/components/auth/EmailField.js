import { LIMITS } from "@frontbench/shared/limits.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { TextField } from "../forms/index.js";

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t("auth.email")}
      isRequired
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={LIMITS.emailLength}
      {...props}
    />
  );
}
