import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner } from "../base/index.js";

/** `warnings` holds names from GET /health. A newer server may send one that this version has no text for. */
export function ServerWarnings({ warnings }) {
  const { t } = useTranslation();
  return warnings.map((name) => (
    <Banner key={name} tone="warning" text={t(`serverWarnings.${name}`, { defaultValue: t("serverWarnings.other") })} />
  ));
}
