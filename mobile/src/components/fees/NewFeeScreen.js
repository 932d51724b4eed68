import { parseRupees } from "@frontbench/shared/fees.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { DAY_MS } from "@frontbench/shared/time.js";
import { router, useLocalSearchParams } from "expo-router";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useApp } from "../../hooks/useApp.js";
import { useBatches } from "../../hooks/school/useBatches.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useApiForm } from "../../hooks/forms/useRequestForm.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { toIsoDate } from "../../i18n/dates.js";
import { Banner, navigateBack } from "../base/index.js";
import { ChoiceField, DateTimeField, FormScreen, TextField } from "../forms/index.js";

const DEFAULT_PAYMENT_PERIOD_MS = 15 * DAY_MS;

/** Adds a due for the student in the `studentId` parameter, or else for every student of a batch. */
export function NewFeeScreen() {
  const { t, formatMoney } = useTranslation();
  const { studentId } = useLocalSearchParams();
  const { serverClock } = useApp();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const batches = useBatches();
  const { data: student } = useApiQuery(`/users/${studentId}`, {}, { enabled: Boolean(studentId) });

  // A batch's dues can only be voided one at a time, so the amount is read back first.
  function confirmBatchFee({ batchId, rupees }) {
    const details = {
      amount: formatMoney(parseRupees(rupees)),
      batchName: batches.items.find((batch) => batch.id === batchId).name,
    };
    return requestConfirmation({
      title: t("fees.add"),
      message: t("fees.batchConfirmation", details),
      confirmLabel: t("fees.add"),
      isDestructive: false,
    });
  }

  const form = useApiForm({
    defaultValues: { batchId: null, label: "", rupees: "", dueAt: serverClock.getTime() + DEFAULT_PAYMENT_PERIOD_MS },
    confirmValues: studentId ? undefined : confirmBatchFee,
    sendRequest(httpClient, { batchId, label, rupees, dueAt }) {
      const fee = { label, amountPaise: parseRupees(rupees), dueAt: toIsoDate(dueAt) };
      return studentId
        ? httpClient.post("/fee-dues", { ...fee, studentId })
        : httpClient.post(`/batches/${batchId}/fee-dues`, fee);
    },
    onSuccess({ createdCount = 1 }) {
      showToast(t("fees.added", { count: createdCount }));
      navigateBack();
    },
  });

  return (
    <FormScreen title={t("fees.newFee")} subtitle={student?.name} form={form} submitLabel={t("fees.add")}>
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
