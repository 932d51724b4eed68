import { useApp } from "../../hooks/useApp.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { toIsoDate } from "../../i18n/dates.js";
import { Pill } from "../base/index.js";

const TONES_BY_STATUS = { due: "warning", overdue: "error", pending: "primary", paid: "success", void: "neutral" };

export function FeeStatusPill({ status, dueAt }) {
  const { t } = useTranslation();
  const today = toIsoDate(useApp().serverClock.getTime());
  const displayStatus = status === "due" && dueAt < today ? "overdue" : status;
  return <Pill label={t(`fees.status.${displayStatus}`)} tone={TONES_BY_STATUS[displayStatus]} />;
}
