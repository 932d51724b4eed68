import { router } from "expo-router";
import { RECORD_OFFICE_PAYMENT, VOID_BATCH_FEE, VOID_FEE_DUE } from "../../hooks/fees/fees.api.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, Button } from "../base/index.js";

function useConfirmationDetails(feeDue) {
  const { formatMoney } = useTranslation();
  return { name: feeDue.studentName, label: feeDue.label, amount: formatMoney(feeDue.amountPaise) };
}

function CorrectionButton(props) {
  return <Button variant="text" tone="error" isCompact {...props} />;
}

export function OfficePaymentButton({ feeDue }) {
  const { t } = useTranslation();
  const message = t("fees.recordMessage", useConfirmationDetails(feeDue));
  const payment = useServerMutation(RECORD_OFFICE_PAYMENT, {
    confirmation: { title: t("fees.recordPayment"), message, confirmLabel: t("fees.record"), isDestructive: false },
  });
  if (feeDue.status === "pending") {
    return <Banner text={t("errors.FEE_PAYMENT_PENDING")} />;
  }
  return (
    <Button label={t("fees.recordPayment")} isLoading={payment.isPending} onPress={() => payment.mutate(feeDue.id)} />
  );
}

/** What the office can undo: an unpaid fee, or a payment that it recorded. */
export function OfficeCorrections({ feeDue }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const details = useConfirmationDetails(feeDue);
  const dueVoiding = useServerMutation(VOID_FEE_DUE, {
    confirmation: { title: t("fees.voidTitle"), message: t("fees.voidMessage", details), confirmLabel: t("fees.void") },
  });
  const batchVoiding = useServerMutation(VOID_BATCH_FEE, {
    confirmation: {
      title: t("fees.voidTitle"),
      message: t("fees.voidBatchMessage", details),
      confirmLabel: t("fees.voidBatch"),
    },
    onSuccess({ voidedCount, pendingCount }) {
      const pendingText = pendingCount > 0 ? ` ${t("fees.pendingNotVoided", { count: pendingCount })}` : "";
      showToast(t("fees.voided", { count: voidedCount }) + pendingText);
    },
  });

  if (feeDue.receipt?.method === "office") {
    return (
      <CorrectionButton
        label={t("fees.reverse")}
        onPress={() => router.push(`/fee-dues/reverse?feeDueId=${feeDue.id}`)}
      />
    );
  }
  if (feeDue.status !== "due") {
    return null;
  }
  return (
    <>
      <CorrectionButton
        label={t("fees.void")}
        isLoading={dueVoiding.isPending}
        onPress={() => dueVoiding.mutate(feeDue.id)}
      />
      {Boolean(feeDue.batchFeeId) && (
        <CorrectionButton
          label={t("fees.voidBatch")}
          isLoading={batchVoiding.isPending}
          onPress={() => batchVoiding.mutate(feeDue)}
        />
      )}
    </>
  );
}
