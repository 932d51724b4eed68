import { LIMITS } from "@frontbench/shared/limits.js";
import { router } from "expo-router";
import { useFeeDues } from "../../hooks/fees/fees.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner } from "../base/index.js";

/** Tells an admin what the student still owes. Without unpaid dues it renders nothing. */
export function UnpaidFeesNotice({ studentId }) {
  const { t, formatMoney } = useTranslation();
  const query = useFeeDues({ filter: "unpaid", studentId, limit: LIMITS.maxPageSize });
  const amountPaise = query.items.reduce((sum, feeDue) => sum + feeDue.amountPaise, 0);
  if (amountPaise === 0 && !query.isError) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      text={
        query.isError
          ? t("fees.unpaidUnknown")
          : t("fees.unpaidNotice", { count: query.items.length, amount: formatMoney(amountPaise) })
      }
      actionLabel={t("fees.view")}
      onAction={() => router.push(`/fee-dues?studentId=${studentId}`)}
    />
  );
}
