import { PAYMENT_RETURN_URL } from "@frontbench/shared/fees.js";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useLeaveConfirmation } from "../../hooks/forms/useLeaveConfirmation.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout } from "../../theme/index.js";
import { Banner, EmptyState, ErrorState, navigateBack, QueryBoundary, Screen, ScrollContent } from "../base/index.js";
import { FeeStatusPill } from "./FeeStatusPill.js";

// A payment made in a UPI app can reach the server before the checkout page notices it.
const STATUS_REFRESH_INTERVAL_MS = 5000;
const WEB_URL_PATTERN = /^(https?|about):/;

function CheckoutPage({ checkoutUrl, onReturn }) {
  const { t } = useTranslation();
  const { WebView, openUrl } = useAdapters();
  const showToast = useToast();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const reportFailure = () => setHasLoadFailed(true);

  function shouldLoadUrl({ url }) {
    if (url.startsWith(PAYMENT_RETURN_URL)) {
      onReturn(new URL(url).searchParams);
    } else if (!WEB_URL_PATTERN.test(url)) {
      openUrl(url).catch(() => showToast(t("fees.paymentAppMissing")));
    }
    return WEB_URL_PATTERN.test(url);
  }

  if (hasLoadFailed) {
    return <ErrorState error={{ code: "PAYMENT_GATEWAY_FAILED" }} onRetry={() => setHasLoadFailed(false)} />;
  }
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={layout.fill}>
      <WebView
        source={{ uri: checkoutUrl }}
        originWhitelist={["*"]}
        onShouldStartLoadWithRequest={shouldLoadUrl}
        onError={reportFailure}
        onRenderProcessGone={reportFailure}
        onContentProcessDidTerminate={reportFailure}
        // The gateway's cookies would show one parent's saved details to the next on a shared phone.
        incognito
        startInLoadingState
      />
    </KeyboardAvoidingView>
  );
}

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

/** `returnParameters` is the query of the checkout page's redirect; without it the payment is cancelled. */
function completePayment(httpClient, paymentId, returnParameters) {
  if (returnParameters?.get("status") !== "paid") {
    return httpClient.post(`/payments/${paymentId}/cancel`);
  }
  return httpClient.post(`/payments/${paymentId}/verify`, {
    gatewayPaymentId: returnParameters.get("paymentId"),
    signature: returnParameters.get("signature"),
  });
}

export function CheckoutScreen() {
  const { t, formatMoney } = useTranslation();
  const { paymentId } = useLocalSearchParams();
  const query = useApiQuery(
    `/payments/${paymentId}`,
    {},
    { isPersisted: false, refetchInterval: STATUS_REFRESH_INTERVAL_MS },
  );
  const completion = useApiMutation(
    (httpClient, returnParameters) => completePayment(httpClient, paymentId, returnParameters),
    {
      // PaymentConfirmation shows the error.
      onError: () => {},
    },
  );
  const isOpen = query.data?.status === "created";

  const cancelConfirmation = {
    title: t("fees.cancelTitle"),
    message: t("fees.cancelMessage"),
    confirmLabel: t("fees.cancelPayment"),
    cancelLabel: t("fees.keepPaying"),
  };
  useLeaveConfirmation(isOpen && completion.isIdle, { ...cancelConfirmation, onLeave: () => completion.mutate() });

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
