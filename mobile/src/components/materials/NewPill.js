import { isNewMaterial } from "@frontbench/shared/coursework.js";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Pill } from "../base/index.js";

/** Renders nothing when `updatedAt` is null or no longer recent. */
export function NewPill({ updatedAt }) {
  const { t } = useTranslation();
  const currentTime = useServerTime(MINUTE_MS);
  const isNew = updatedAt !== null && isNewMaterial(Date.parse(updatedAt), currentTime);
  return isNew && <Pill tone="primary" label={t("materials.new")} />;
}
