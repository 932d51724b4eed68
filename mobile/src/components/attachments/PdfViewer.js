import { useEffect, useState } from "react";
import { useAdapters } from "../../hooks/useApp.js";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useFileCache, useUrlResolver } from "../../hooks/video/media.api.js";
import { layout } from "../../theme/index.js";
import { Button, EmptyState, ScrollContent, Skeleton } from "../base/index.js";

function PdfFailure({ message, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScrollContent>
      <EmptyState
        icon={isOnline ? "alert-circle-outline" : "cloud-offline-outline"}
        tone={isOnline ? "error" : "neutral"}
        title={t(isOnline ? "pdf.failed" : "common.offline")}
        message={isOnline ? message : t("pdf.checkConnection")}
        actionLabel={t("common.retry")}
        onAction={onRetry}
      />
    </ScrollContent>
  );
}

/** iOS shows a PDF itself. It gets a local copy, to which the server's content security policy does not apply. */
function SystemPdfView({ url, localUri }) {
  const { t } = useTranslation();
  const { WebView } = useAdapters();
  const cacheFile = useFileCache();
  const [cachedUri, setCachedUri] = useState(null);
  const [failedUrl, setFailedUrl] = useState(null);
  const uri = localUri ?? cachedUri;
  const needsFile = uri === null && failedUrl !== url;

  useEffect(() => {
    if (needsFile) {
      cacheFile(url).then(setCachedUri, () => setFailedUrl(url));
    }
  }, [cacheFile, needsFile, url]);

  if (uri === null) {
    return needsFile ? (
      <Skeleton />
    ) : (
      <PdfFailure message={t("pdf.checkConnection")} onRetry={() => setFailedUrl(null)} />
    );
  }
  return <WebView source={{ uri }} originWhitelist={["file://*"]} allowingReadAccessToURL={uri} style={layout.fill} />;
}

/** The backend's pdf.js page, which posts a message only when it fails, as it does in an older WebView. */
function PdfJsView({ url }) {
  const { t } = useTranslation();
  const { WebView } = useAdapters();
  const resolveUrl = useUrlResolver();
  const viewerUrl = resolveUrl("/pdf-viewer/");
  // A cached URL may have expired; its refreshed replacement then loads without a Retry.
  const [failedUrl, setFailedUrl] = useState(null);
  const reportFailure = () => setFailedUrl(url);

  if (failedUrl === url) {
    return <PdfFailure message={t("pdf.tryPdfApp")} onRetry={() => setFailedUrl(null)} />;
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
      style={layout.fill}
    />
  );
}

function PdfAppButton({ url, localUri, ...buttonProps }) {
  const { t } = useTranslation();
  const { openPdfApp } = useAdapters();
  const cacheFile = useFileCache();
  const getErrorText = useErrorText();
  const showToast = useToast();
  const [isFetching, setIsFetching] = useState(false);
  const openFile = (uri) => openPdfApp(uri).catch(() => showToast(t("pdf.noPdfApp")));

  function fetchAndOpenFile() {
    setIsFetching(true);
    cacheFile(url)
      .finally(() => setIsFetching(false))
      .then(openFile, (error) => showToast(getErrorText(error)));
  }

  return (
    <Button
      label={t("pdf.openInPdfApp")}
      icon="open-outline"
      isLoading={isFetching}
      onPress={localUri ? () => openFile(localUri) : fetchAndOpenFile}
      {...buttonProps}
    />
  );
}

/** Shows the PDF at the signed `url`, or its download at `localUri`. */
export function PdfViewer({ url, localUri = null }) {
  const { t } = useTranslation();
  const { canWebViewShowPdf } = useAdapters();
  if (canWebViewShowPdf) {
    return <SystemPdfView key={url} url={url} localUri={localUri} />;
  }
  if (localUri) {
    return (
      <ScrollContent>
        <EmptyState icon="document-text-outline" title={t("pdf.savedTitle")} message={t("pdf.savedMessage")} />
        <PdfAppButton localUri={localUri} />
      </ScrollContent>
    );
  }
  return (
    <>
      <PdfJsView url={url} />
      <PdfAppButton url={url} variant="text" isCompact />
    </>
  );
}
