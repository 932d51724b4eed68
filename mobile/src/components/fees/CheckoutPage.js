import { PAYMENT_RETURN_URL } from "@frontbench/shared/fees.js";
import { useState } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useAdapters } from "../../hooks/useApp.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { isPageUrl, parseAppLink } from "../../services/fees/checkoutLinks.js";
import { layout } from "../../theme/index.js";
import { ErrorState } from "../base/index.js";

/** The payment provider's page. `onReturn` gets the query of the return URL. */
export function CheckoutPage({ checkoutUrl, onReturn }) {
  const { t } = useTranslation();
  const { WebView, openUrl } = useAdapters();
  const showToast = useToast();
  // A signed URL can be renewed during a payment, which must not reload the page.
  const [pageUrl, setPageUrl] = useState(checkoutUrl);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const reportFailure = () => setHasLoadFailed(true);

  function openPaymentApp(url) {
    const link = parseAppLink(url);
    if (link) {
      openUrl(link.appUrl).catch(() =>
        link.fallbackUrl ? setPageUrl(link.fallbackUrl) : showToast(t("fees.paymentAppMissing")),
      );
    }
  }

  function shouldLoadUrl({ url }) {
    if (url.startsWith(PAYMENT_RETURN_URL)) {
      onReturn(Object.fromEntries(new URL(url).searchParams));
    } else if (!isPageUrl(url)) {
      openPaymentApp(url);
    }
    return isPageUrl(url);
  }

  if (hasLoadFailed) {
    return <ErrorState error={{ code: "PAYMENT_GATEWAY_FAILED" }} onRetry={() => setHasLoadFailed(false)} />;
  }
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={layout.fill}>
      <WebView
        source={{ uri: pageUrl }}
        originWhitelist={["*"]}
        onShouldStartLoadWithRequest={shouldLoadUrl}
        // A bank's popup loads in this view. Android would load it in a hidden one, and onOpenWindow loses a POST body.
        setSupportMultipleWindows={false}
        javaScriptCanOpenWindowsAutomatically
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
