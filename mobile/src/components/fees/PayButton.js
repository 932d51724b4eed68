import { router } from "expo-router";
import { useState } from "react";
import { usePaymentStart } from "../../hooks/fees/payments.api.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Button, DetailRow, Sheet } from "../base/index.js";

function PaymentSummary({ feeDue, onStarted }) {
  const { t, formatMoney } = useTranslation();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  const start = usePaymentStart(feeDue.id, onStarted);
  return (
    <>
      <AppText variant="figure">{formatMoney(feeDue.amountPaise)}</AppText>
      <DetailRow label={t("fees.label")} value={feeDue.label} />
      <DetailRow label={t("roles.student")} value={feeDue.studentName} />
      <Banner tone="fees" icon="lock-closed-outline" text={t("fees.secureNote")} />
      {!isOnline && <Banner tone="warning" icon="cloud-offline-outline" text={t("common.offline")} />}
      {isOnline && start.isError && <Banner tone="error" text={getErrorText(start.error)} />}
      <Button
        label={t("fees.continueToPayment")}
        disabled={!isOnline}
        isLoading={start.isPending}
        onPress={start.mutate}
      />
    </>
  );
}

/** Opens the payment sheet, and from there the checkout page. A pending due resumes its open payment. */
export function PayButton({ feeDue }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPending = feeDue.status === "pending";

  function openCheckout(payment) {
    setIsSheetOpen(false);
    router.navigate(`/payments/${payment.id}`);
  }

  return (
    <>
      {isPending && <AppText variant="secondary">{t("fees.pendingNote")}</AppText>}
      <Button
        label={t(isPending ? "fees.resumePayment" : "fees.pay")}
        variant={isPending ? "tinted" : "solid"}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t("fees.payTitle")} onClose={() => setIsSheetOpen(false)}>
        <PaymentSummary feeDue={feeDue} onStarted={openCheckout} />
      </Sheet>
    </>
  );
}
