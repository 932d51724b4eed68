import { LIMITS } from "@frontbench/shared/limits.js";
import { useLocalSearchParams } from "expo-router";
import { REOPEN_DOUBT } from "../../hooks/coursework/doubts.api.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, navigateBack } from "../base/index.js";
import { FormScreen, TextField } from "../forms/index.js";

export function ReopenDoubtScreen() {
  const { t } = useTranslation();
  const { doubtId } = useLocalSearchParams();
  const form = useServerForm(REOPEN_DOUBT, {
    defaultValues: { text: "" },
    buildVariables: ({ text }) => ({ id: doubtId, text }),
    onSuccess: navigateBack,
  });
  return (
    <FormScreen form={form} title={t("doubts.reopenTitle")} submitLabel={t("doubts.sendFollowUp")}>
      <Banner text={t("doubts.reopenOnce")} />
      <TextField form={form} name="text" label={t("doubts.reopenText")} multiline maxLength={LIMITS.doubtTextLength} />
    </FormScreen>
  );
}
