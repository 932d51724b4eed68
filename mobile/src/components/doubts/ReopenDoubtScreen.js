import { LIMITS } from "@frontbench/shared/limits.js";
import { useLocalSearchParams } from "expo-router";
import { useApiForm } from "../../hooks/forms/useRequestForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, navigateBack } from "../base/index.js";
import { FormScreen, TextField } from "../forms/index.js";

export function ReopenDoubtScreen() {
  const { t } = useTranslation();
  const { doubtId } = useLocalSearchParams();
  const form = useApiForm({
    defaultValues: { text: "" },
    sendRequest: (httpClient, values) => httpClient.post(`/doubts/${doubtId}/reopen`, values),
    onSuccess: navigateBack,
  });
  return (
    <FormScreen form={form} title={t("doubts.reopenTitle")} submitLabel={t("doubts.sendFollowUp")}>
      <Banner text={t("doubts.reopenOnce")} />
      <TextField form={form} name="text" label={t("doubts.reopenText")} multiline maxLength={LIMITS.doubtTextLength} />
    </FormScreen>
  );
}
