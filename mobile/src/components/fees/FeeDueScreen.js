import { useLocalSearchParams } from "expo-router";
import { useFeeDue } from "../../hooks/fees/fees.api.js";
import { useUser } from "../../hooks/useAccount.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Card, DetailRow, FigureCard, Pill, QueryContent, Screen } from "../base/index.js";
import { FeeStatusPill } from "./FeeStatusPill.js";
import { OfficeCorrections, OfficePaymentButton } from "./OfficeActions.js";
import { PayButton } from "./PayButton.js";
import { describeCancellation, describePayment, listReceiptDetails } from "./receiptText.js";
import { ShareReceiptButton } from "./ShareReceiptButton.js";

function CancelledReceiptCard({ feeDue, receipt }) {
  const translator = useTranslation();
  const { t } = translator;
  return (
    <Card
      title={t("fees.receiptNumber", { number: receipt.number })}
      trailing={<Pill label={t("fees.cancelled")} tone="error" />}
    >
      <AppText variant="secondary">{describePayment(translator, receipt)}</AppText>
      <AppText>{describeCancellation(translator, receipt)}</AppText>
      <ShareReceiptButton feeDue={feeDue} receipt={receipt} variant="text" isCompact />
    </Card>
  );
}

function FeeDueDetails({ feeDue }) {
  const translator = useTranslation();
  const { t, formatMoney, formatDate } = translator;
  const { schoolName, role } = useUser();
  const { receipt } = feeDue;
  return (
    <>
      <FigureCard
        title={feeDue.label}
        icon={receipt ? "receipt-outline" : "wallet-outline"}
        tone="fees"
        trailing={<FeeStatusPill status={feeDue.status} dueAt={feeDue.dueAt} />}
        figure={formatMoney(feeDue.amountPaise)}
        sentence={
          receipt
            ? describePayment(translator, receipt)
            : t(feeDue.status === "void" ? "errors.FEE_VOID" : "fees.payBy", { date: formatDate(feeDue.dueAt) })
        }
      />
      <Card>
        <DetailRow label={t("fees.school")} value={receipt?.schoolName ?? schoolName} />
        {listReceiptDetails(translator, receipt ?? feeDue).map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </Card>
      {feeDue.cancelledReceipts.map((cancelledReceipt) => (
        <CancelledReceiptCard key={cancelledReceipt.number} feeDue={feeDue} receipt={cancelledReceipt} />
      ))}
      {role === "admin" && <OfficeCorrections feeDue={feeDue} />}
    </>
  );
}

function MainAction({ feeDue }) {
  const PaymentButton = useUser().role === "admin" ? OfficePaymentButton : PayButton;
  return feeDue.receipt ? (
    <ShareReceiptButton feeDue={feeDue} receipt={feeDue.receipt} />
  ) : (
    <PaymentButton feeDue={feeDue} />
  );
}

/** One due, which is its receipt once it is paid. */
export function FeeDueScreen() {
  const { t } = useTranslation();
  const query = useFeeDue(useLocalSearchParams().feeDueId);
  const feeDue = query.data;
  return (
    <Screen
      title={feeDue?.receipt ? t("fees.receiptNumber", { number: feeDue.receipt.number }) : t("fees.fee")}
      footer={feeDue && feeDue.status !== "void" && <MainAction feeDue={feeDue} />}
    >
      <QueryContent query={query}>{() => <FeeDueDetails feeDue={feeDue} />}</QueryContent>
    </Screen>
  );
}
