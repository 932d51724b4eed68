import { useTranslation } from "../../hooks/useTranslation.js";
import { Pill } from "../base/index.js";

const TONES_BY_STATUS = { draft: "warning", upcoming: "primary", open: "success", closed: "neutral" };

export function TestStatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`testEditor.statuses.${status}`)} tone={TONES_BY_STATUS[status]} />;
}
