import { REVERSAL_REASON_LENGTH } from "@frontbench/shared/fees.js";
import { useLocalSearchParams } from "expo-router";
import { REVERSE_OFFICE_PAYMENT, useFeeDue } from "../../hooks/fees/fees.api.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, navigateBack } from "../base/index.js";
import { FormScreen, TextField } from "../forms/index.js";

export function ReversePaymentScreen() {
  const { t, formatMoney } = useTranslation();
  const { feeDueId } = useLocalSearchParams();
  const { data: feeDue } = useFeeDue(feeDueId);
  const form = useServerForm(REVERSE_OFFICE_PAYMENT, {
    defaultValues: { reason: "" },
    buildVariables: ({ reason }) => ({ id: feeDueId, reason }),
    onSuccess: () => navigateBack(),
  });
  return (
    <FormScreen
      title={t("fees.reverseTitle")}
      subtitle={feeDue && `${feeDue.studentName} · ${formatMoney(feeDue.amountPaise)}`}
      form={form}
      submitLabel={t("fees.cancelReceipt")}
    >
      <Banner tone="warning" text={t("fees.reverseNote")} />
      <TextField
        form={form}
        name="reason"
        label={t("fees.reason")}
        hint={t("fees.reasonHint")}
        placeholder={t("fees.reasonExample")}
        maxLength={REVERSAL_REASON_LENGTH}
        isRequired
      />
    </FormScreen>
  );
}
