import { useTranslation } from "../../hooks/useTranslation.js";
import { Pill } from "../base/index.js";

const TONES_BY_STATUS = { open: "doubts", answered: "success", closed: "neutral" };

export function DoubtStatusPill({ doubt }) {
  const { t } = useTranslation();
  const isReopened = doubt.status === "open" && doubt.reopenedAt !== null;
  return (
    <Pill tone={TONES_BY_STATUS[doubt.status]} label={t(`doubtStatuses.${isReopened ? "reopened" : doubt.status}`)} />
  );
}
