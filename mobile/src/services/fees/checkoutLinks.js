// What the checkout page can navigate to. Linking.openURL does not parse Android's intent: links, so this does.

const PAGE_URL_PATTERN = /^(https?|about|data|blob):/i;
const INTENT_URL_PATTERN = /^intent:(.*)#Intent;(.*)$/i;
// A page must not open the phone's files, run script or drive this app.
const FORBIDDEN_URL_PATTERN = /^(file|content|javascript|intent|frontbench):/i;

export function isPageUrl(url) {
  return PAGE_URL_PATTERN.test(url);
}

/** Converts "intent://pay?pa=x#Intent;scheme=upi;end" to "upi://pay?pa=x". */
function parseIntentUrl([, address, fieldList]) {
  const fields = new URLSearchParams(fieldList.replaceAll(";", "&"));
  const fallbackUrl = fields.get("S.browser_fallback_url");
  return {
    appUrl: fields.get("scheme") ? `${fields.get("scheme")}:${address}` : address,
    fallbackUrl: fallbackUrl?.startsWith("https://") ? fallbackUrl : null,
  };
}

/** Returns the `appUrl` that opens a payment app and the `fallbackUrl` for a phone without it, or null to ignore `url`. */
export function parseAppLink(url) {
  const intentMatch = INTENT_URL_PATTERN.exec(url);
  const link = intentMatch ? parseIntentUrl(intentMatch) : { appUrl: url, fallbackUrl: null };
  return FORBIDDEN_URL_PATTERN.test(link.appUrl) ? null : link;
}
