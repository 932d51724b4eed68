import { useState } from "react";
import { useAccount } from "../../hooks/useAccount.js";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { Button, EmptyState, ScrollContent } from "../base/index.js";

/** The share sheet is the fallback for a password-protected file, and for a WebView that is too old for pdf.js. */
function PdfFailure({ url, onRetry }) {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const isOnline = useIsOnline();
  const sharing = useApiMutation(async (httpClient) =>
    files.shareFile(await httpClient.downloadFile(url, "document.pdf"), "application/pdf"),
  );
  return (
    <ScrollContent>
      <EmptyState
        icon={isOnline ? "alert-circle-outline" : "cloud-offline-outline"}
        tone={isOnline ? "error" : "neutral"}
        title={t(isOnline ? "attachments.pdfFailed" : "common.offline")}
        message={t("attachments.pdfFailedMessage")}
        actionLabel={t("common.retry")}
        onAction={onRetry}
      />
      {isOnline && (
        <Button
          label={t("attachments.openElsewhere")}
          variant="text"
          isLoading={sharing.isPending}
          onPress={sharing.mutate}
        />
      )}
    </ScrollContent>
  );
}

/** Shows the PDF at the signed `url` through the backend's pdf.js page, which posts a message only when it fails. */
export function PdfViewer({ url }) {
  const { WebView } = useAdapters();
  const viewerUrl = useAccount().httpClient.resolveUrl("/pdf-viewer/");
  // A cached URL may have expired; its refreshed replacement then loads without a Retry.
  const [failedUrl, setFailedUrl] = useState(null);
  const reportFailure = () => setFailedUrl(url);

  if (failedUrl === url) {
    return <PdfFailure url={url} onRetry={() => setFailedUrl(null)} />;
  }
  return (
    <WebView
      key={url}
      source={{ uri: `${viewerUrl}#${encodeURIComponent(url)}` }}
      onShouldStartLoadWithRequest={(request) => request.url.startsWith(viewerUrl)}
      onMessage={reportFailure}
      onError={reportFailure}
      onHttpError={reportFailure}
      onRenderProcessGone={reportFailure}
      onContentProcessDidTerminate={reportFailure}
      style={layout.fill}
    />
  );
}
