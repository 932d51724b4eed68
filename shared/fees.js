export const MAX_FEE_PAISE = 1_00_00_000 * 100;

// Commas must group digits in the Indian or the international way, so that "12,50" is not read as 1,250.
const RUPEES_PATTERN = /^(?:₹|rs\.?)?\s*(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{1,2}))?$/i;

/** Converts typed rupees, such as "1,25,000" or "₹99.5", to paise. Returns null unless it is a valid fee amount. */
export function parseRupees(text) {
  const match = RUPEES_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, rupees, fraction = ""] = match;
  const amountPaise = Number(rupees.replaceAll(",", "")) * 100 + Number(fraction.padEnd(2, "0"));
  return amountPaise > 0 && amountPaise <= MAX_FEE_PAISE ? amountPaise : null;
}

/** The checkout page redirects here when it is finished; the app intercepts the redirect. */
export const PAYMENT_RETURN_URL = "frontbench://payment-return";
/** A provider that needs an HTTPS address returns to this path of the server, which passes on to the app. */
export const CHECKOUT_RETURN_PATH = "/checkout/return";

export const REVERSAL_REASON_LENGTH = 200;
