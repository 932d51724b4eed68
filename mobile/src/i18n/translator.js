import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { I18n } from "i18n-js";
import { getStartOfDay, toDate } from "./dates.js";
import { TRANSLATIONS } from "./translations.js";

const RELATIVE_DAY_KEYS = { "-1": "common.yesterday", 0: "common.today", 1: "common.tomorrow" };

/**
 * Returns `t` and the formatters for one language. A date `value` is epoch milliseconds, an ISO timestamp or
 * YYYY-MM-DD, and is shown in the phone's time zone.
 */
export function createTranslator(language, serverClock) {
  const i18n = new I18n(TRANSLATIONS, { locale: language });
  const t = (key, parameters) => i18n.t(key, parameters);

  // Constructing an Intl formatter is slow on Hermes, so each is built once.
  const locale = `${language}-IN`;
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: "numeric", minute: "2-digit", hour12: true });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: "short", day: "numeric", month: "short" });
  const shortDateFormat = new Intl.DateTimeFormat(locale, { day: "numeric", month: "short" });
  const dateFormat = new Intl.DateTimeFormat(locale, { day: "numeric", month: "short", year: "numeric" });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });

  const formatTime = (value) => timeFormat.format(toDate(value)).toLowerCase();
  const formatDate = (value) => dateFormat.format(toDate(value));

  /** "Today", "Mon, 11 Jan" or, in another year, "11 Jan 2026". */
  function formatDay(value) {
    const today = getStartOfDay(serverClock.getTime());
    const day = getStartOfDay(value);
    const relativeDayKey = RELATIVE_DAY_KEYS[Math.round((day - today) / DAY_MS)];
    if (relativeDayKey) {
      return t(relativeDayKey);
    }
    return day.getFullYear() === today.getFullYear() ? weekdayFormat.format(day) : formatDate(value);
  }

  const formatDateTime = (value) => `${formatDay(value)}, ${formatTime(value)}`;

  /** "Today, 5:00 pm – 9:00 pm" or "Today, 5:00 pm – Tomorrow, 9:00 pm". */
  function formatDateTimeRange(start, end) {
    const isSameDay = formatDay(start) === formatDay(end);
    return `${formatDateTime(start)} – ${isSameDay ? formatTime(end) : formatDateTime(end)}`;
  }

  /** "45 s", "2 min 5 s", "45 min" or "1 h 30 min". */
  function formatDuration(durationMs) {
    const hours = Math.floor(durationMs / HOUR_MS);
    const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
    const seconds = hours > 0 ? 0 : Math.floor((durationMs % MINUTE_MS) / SECOND_MS);
    const parts = Object.entries({ hours, minutes, seconds }).filter(([, count]) => count > 0);
    return parts.map(([unit, count]) => t(`common.${unit}`, { count })).join(" ") || t("common.seconds", { count: 0 });
  }

  /** "₹1,25,000" or "₹99.50". */
  function formatMoney(amountPaise) {
    const paise = amountPaise % 100;
    const fraction = paise === 0 ? "" : `.${String(paise).padStart(2, "0")}`;
    return `₹${numberFormat.format(Math.floor(amountPaise / 100))}${fraction}`;
  }

  return {
    t,
    language,
    formatTime,
    formatDate,
    formatDay,
    formatShortDate: (value) => shortDateFormat.format(toDate(value)),
    formatDateTime,
    formatDateTimeRange,
    formatDuration,
    formatMoney,
    formatNumber: (value) => numberFormat.format(value),
  };
}
