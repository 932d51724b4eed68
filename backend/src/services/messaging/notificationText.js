import { DateTime } from "luxon";
import { NOTIFICATION_TYPES } from "../notificationTypes.js";

const DATE_TIME_FORMAT = { weekday: "short", day: "numeric", month: "short", hour: "numeric", minute: "2-digit" };
const RUPEE_FORMAT = new Intl.NumberFormat("en-IN", {
  style: "currency",
  currency: "INR",
  trailingZeroDisplay: "stripIfInteger",
});

/** The end of a parameter's name gives its type: an ISO timestamp for "At", and money for "Paise". */
function formatParameter(name, value, { locale, zone }) {
  if (name.endsWith("At")) {
    return DateTime.fromISO(value, { locale, zone }).toLocaleString(DATE_TIME_FORMAT);
  }
  return name.endsWith("Paise") ? RUPEE_FORMAT.format(value / 100) : value;
}

/** Returns the {title, body} of a notification row, in its recipient's language and the school's time zone. */
export function renderNotification({ config }, { type, language, parameters, senderName }) {
  const [title, template] = NOTIFICATION_TYPES[type][language];
  const values = { ...JSON.parse(parameters), senderName };
  const bodyTemplate = typeof template === "function" ? template(values) : template;
  const formatOptions = { locale: `${language}-IN`, zone: config.schoolTimeZone };
  const body = bodyTemplate.replace(/\{(\w+)\}/g, (_placeholder, name) =>
    formatParameter(name, values[name], formatOptions),
  );
  return { title, body };
}
