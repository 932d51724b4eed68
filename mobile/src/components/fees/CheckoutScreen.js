import { Redirect, useLocalSearchParams } from "expo-router";
import { ActivityIndicator } from "react-native";
import { usePayment, usePaymentCompletion } from "../../hooks/fees/payments.api.js";
import { useLeaveConfirmation } from "../../hooks/forms/useLeaveConfirmation.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors } from "../../theme/index.js";
import { Banner, EmptyState, navigateBack, QueryBoundary, Screen, ScrollContent } from "../base/index.js";
import { CheckoutPage } from "./CheckoutPage.js";
import { FeeStatusPill } from "./FeeStatusPill.js";

function PaymentConfirmation({ completion }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  return (
    <ScrollContent>
      <EmptyState icon="time-outline" tone="fees" title={t("fees.confirming")} message={t("fees.pendingNote")} />
      {completion.isError ? (
        <Banner
          tone="error"
          text={getErrorText(completion.error)}
          actionLabel={t("common.retry")}
          onAction={() => completion.mutate(completion.variables)}
        />
      ) : (
        <ActivityIndicator color={colors.primary} />
      )}
    </ScrollContent>
  );
}

export function CheckoutScreen() {
  const { t, formatMoney } = useTranslation();
  const { paymentId } = useLocalSearchParams();
  const query = usePayment(paymentId);
  const completion = usePaymentCompletion(paymentId);
  const isOpen = query.data?.status === "created";

  const cancelConfirmation = {
    title: t("fees.cancelTitle"),
    message: t("fees.cancelMessage"),
    confirmLabel: t("fees.cancelPayment"),
    cancelLabel: t("fees.keepPaying"),
  };
  useLeaveConfirmation(isOpen && completion.isIdle, {
    ...cancelConfirmation,
    onLeave: () => completion.mutate({ status: "cancelled" }),
  });

  function renderPayment(payment) {
    if (payment.status === "captured") {
      return <Redirect href={`/fee-dues/${payment.feeDueId}`} />;
    }
    if (payment.status === "failed") {
      return (
        <EmptyState
          icon="close-circle-outline"
          tone="error"
          title={t("fees.notCompleted")}
          message={t("fees.cancelMessage")}
          actionLabel={t("fees.backToFees")}
          onAction={navigateBack}
        />
      );
    }
    return completion.isIdle ? (
      <CheckoutPage checkoutUrl={payment.checkoutUrl} onReturn={completion.mutate} />
    ) : (
      <PaymentConfirmation completion={completion} />
    );
  }

  return (
    <Screen
      title={t("fees.payTitle")}
      subtitle={query.data && `${query.data.label} · ${formatMoney(query.data.amountPaise)}`}
      headerRight={isOpen && <FeeStatusPill status="pending" />}
    >
      <QueryBoundary query={query}>{renderPayment}</QueryBoundary>
    </Screen>
  );
}
