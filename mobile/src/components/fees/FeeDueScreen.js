import { useLocalSearchParams } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useConfirmedMutation } from "../../hooks/useConfirmedMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, Button, Card, DetailRow, FigureCard, QueryContent, Screen } from "../base/index.js";
import { FeeStatusPill } from "./FeeStatusPill.js";
import { PayButton } from "./PayButton.js";

function OfficeActions({ feeDue }) {
  const { t, formatMoney } = useTranslation();
  const details = { name: feeDue.studentName, amount: formatMoney(feeDue.amountPaise) };
  const officePayment = useConfirmedMutation(
    {
      title: t("fees.recordPayment"),
      message: t("fees.recordMessage", details),
      confirmLabel: t("fees.record"),
      isDestructive: false,
    },
    (httpClient) => httpClient.post(`/fee-dues/${feeDue.id}/office-payment`),
  );
  const voiding = useConfirmedMutation(
    { title: t("fees.voidTitle"), message: t("fees.voidMessage", details), confirmLabel: t("fees.void") },
    (httpClient) => httpClient.post(`/fee-dues/${feeDue.id}/void`),
  );

  if (feeDue.status === "pending") {
    return <Banner text={t("errors.FEE_PAYMENT_PENDING")} />;
  }
  return (
    <>
      <Button
        label={t("fees.recordPayment")}
        isLoading={officePayment.isPending}
        onPress={officePayment.confirmAndMutate}
      />
      <Button
        label={t("fees.void")}
        variant="text"
        tone="error"
        isCompact
        isLoading={voiding.isPending}
        onPress={voiding.confirmAndMutate}
      />
    </>
  );
}

function FeeDueDetails({ feeDue }) {
  const { t, formatMoney, formatDate, formatTime } = useTranslation();
  const { schoolName } = useUser();
  const { receipt } = feeDue;
  const sentence = receipt
    ? t(`fees.paidBy.${receipt.method}`, { date: `${formatDate(receipt.paidAt)}, ${formatTime(receipt.paidAt)}` })
    : t("fees.payBy", { date: formatDate(feeDue.dueAt) });
  return (
    <>
      <FigureCard
        title={feeDue.label}
        icon={receipt ? "receipt-outline" : "wallet-outline"}
        tone="fees"
        trailing={<FeeStatusPill status={feeDue.status} dueAt={feeDue.dueAt} />}
        figure={formatMoney(feeDue.amountPaise)}
        sentence={sentence}
      />
      <Card>
        <DetailRow label={t("fees.school")} value={schoolName} />
        <DetailRow label={t("roles.student")} value={feeDue.studentName} />
        {feeDue.admissionNumber && <DetailRow label={t("fees.admissionNumber")} value={feeDue.admissionNumber} />}
        {receipt?.gatewayPaymentId && <DetailRow label={t("fees.reference")} value={receipt.gatewayPaymentId} />}
      </Card>
    </>
  );
}

/** One due, which is its receipt once it is paid. */
export function FeeDueScreen() {
  const { t } = useTranslation();
  const { feeDueId } = useLocalSearchParams();
  const Actions = useUser().role === "admin" ? OfficeActions : PayButton;
  const query = useApiQuery(`/fee-dues/${feeDueId}`);
  const receipt = query.data?.receipt;
  const isUnpaid = ["due", "pending"].includes(query.data?.status);
  return (
    <Screen
      title={receipt ? t("fees.receiptNumber", { number: receipt.number }) : t("fees.fee")}
      footer={isUnpaid && <Actions feeDue={query.data} />}
    >
      <QueryContent query={query}>{(feeDue) => <FeeDueDetails feeDue={feeDue} />}</QueryContent>
    </Screen>
  );
}
