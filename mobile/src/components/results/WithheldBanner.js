import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner } from "../base/index.js";

/** Says why a closed test's questions are missing while its copy is open. */
export function WithheldBanner({ withheldUntil }) {
  const { t, formatDateTime } = useTranslation();
  return <Banner icon="lock-closed-outline" text={t("result.withheld", { time: formatDateTime(withheldUntil) })} />;
}
