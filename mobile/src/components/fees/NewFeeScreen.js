import { parseRupees } from "@frontbench/shared/fees.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { DAY_MS } from "@frontbench/shared/time.js";
import { router, useLocalSearchParams } from "expo-router";
import { useRef } from "react";
import { CREATE_FEE } from "../../hooks/fees/fees.api.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { useBatches } from "../../hooks/school/batches.api.js";
import { useApp } from "../../hooks/useApp.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { toIsoDate } from "../../i18n/dates.js";
import { Banner, navigateBack } from "../base/index.js";
import { ChoiceField, DateTimeField, FormScreen, TextField } from "../forms/index.js";

const DEFAULT_PAYMENT_PERIOD_MS = 15 * DAY_MS;

/** Adds a due for the student in the `studentId` parameter, or else for every student of a batch. */
export function NewFeeScreen() {
  const { t, formatMoney } = useTranslation();
  const { studentId, studentName } = useLocalSearchParams();
  const { serverClock } = useApp();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const batches = useBatches();
  const submittedValuesRef = useRef(null);

  /** Whether the form is showing the duplicate warning for exactly these values. */
  function isKnownDuplicate(values) {
    return form.error?.code === "FEE_DUPLICATE" && JSON.stringify(values) === submittedValuesRef.current;
  }

  // Every family is notified at once, so the amount is read back first.
  function confirmBatchFee(values) {
    const details = {
      amount: formatMoney(parseRupees(values.rupees)),
      batchName: batches.items.find((batch) => batch.id === values.batchId).name,
    };
    const isDuplicate = isKnownDuplicate(values);
    return requestConfirmation({
      title: t("fees.add"),
      message: t(isDuplicate ? "fees.duplicateConfirmation" : "fees.batchConfirmation", details),
      confirmLabel: t(isDuplicate ? "fees.addAgain" : "fees.add"),
      isDestructive: isDuplicate,
    });
  }

  const form = useServerForm(CREATE_FEE, {
    defaultValues: { batchId: null, label: "", rupees: "", dueAt: serverClock.getTime() + DEFAULT_PAYMENT_PERIOD_MS },
    confirmValues: studentId ? undefined : confirmBatchFee,
    buildVariables(values) {
      const { batchId, label, rupees, dueAt } = values;
      const rejectsDuplicate = !isKnownDuplicate(values);
      submittedValuesRef.current = JSON.stringify(values);
      return { studentId, batchId, label, amountPaise: parseRupees(rupees), dueAt: toIsoDate(dueAt), rejectsDuplicate };
    },
    onSuccess({ createdCount = 1 }) {
      showToast(t("fees.added", { count: createdCount }));
      navigateBack();
    },
  });

  return (
    <FormScreen title={t("fees.newFee")} subtitle={studentName} form={form} submitLabel={t("fees.add")}>
      {!studentId && (
        <Banner
          tone="fees"
          text={t("fees.batchNote")}
          actionLabel={t("fees.oneStudent")}
          onAction={() => router.replace("/fee-dues/students")}
        />
      )}
      {!studentId && (
        <ChoiceField form={form} name="batchId" label={t("fees.batch")} options={batches.options} isRequired />
      )}
      <TextField
        form={form}
        name="label"
        label={t("fees.label")}
        placeholder={t("fees.labelExample")}
        maxLength={LIMITS.titleLength}
        isRequired
      />
      <TextField
        form={form}
        name="rupees"
        label={t("fees.amount")}
        inputMode="decimal"
        maxLength={20}
        validate={(text) => parseRupees(text) === null && t("fees.amountInvalid")}
      />
      <DateTimeField form={form} name="dueAt" label={t("fees.dueDate")} mode="date" />
    </FormScreen>
  );
}
