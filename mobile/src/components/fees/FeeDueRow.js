import { router } from "expo-router";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, ListRow } from "../base/index.js";
import { FeeStatusPill } from "./FeeStatusPill.js";

export function FeeDueRow({ feeDue, showsStudent = false }) {
  const { t, formatMoney, formatDate } = useTranslation();
  const { receipt } = feeDue;
  const studentDetails = [feeDue.batchName, feeDue.admissionNumber].filter(Boolean).join(" · ");
  const caption = receipt ? t("fees.receiptNumber", { number: receipt.number }) : formatDate(feeDue.dueAt);
  return (
    <ListRow
      title={showsStudent ? feeDue.studentName : feeDue.label}
      subtitle={showsStudent ? studentDetails : null}
      trailing={<AppText variant="bodyStrong">{formatMoney(feeDue.amountPaise)}</AppText>}
      onPress={() => router.push(`/fee-dues/${feeDue.id}`)}
    >
      <FeeStatusPill status={feeDue.status} dueAt={feeDue.dueAt} />
      <AppText variant="caption">{showsStudent ? `${feeDue.label} · ${caption}` : caption}</AppText>
    </ListRow>
  );
}
