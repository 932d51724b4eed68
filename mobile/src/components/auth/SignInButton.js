import { useTranslation } from "../../hooks/useTranslation.js";
import { isTransientError } from "../../services/RequestError.js";
import { Banner, Button } from "../base/index.js";

/** The error and submit button of a sign-in form. After a timeout or a network failure the button reads Retry. */
export function SignInButton({ form, label }) {
  const { t } = useTranslation();
  const canRetry = form.error && isTransientError(form.error);
  return (
    <>
      {form.errorText && <Banner tone="error" text={form.errorText} />}
      <Button label={canRetry ? t("common.retry") : label} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
