import { RECORD_REFUND, useSurplusPayments } from "../../hooks/fees/payments.api.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, Button, DetailRow, EmptyState, FigureCard, PagedList, Screen } from "../base/index.js";

function SurplusPaymentCard({ payment }) {
  const { t, formatMoney, formatDateTime } = useTranslation();
  const confirmation = {
    title: t("fees.markRefunded"),
    message: t("fees.markRefundedMessage"),
    confirmLabel: t("fees.markRefunded"),
    isDestructive: false,
  };
  const refund = useServerMutation(RECORD_REFUND, { confirmation });
  return (
    <FigureCard
      title={payment.studentName}
      figure={formatMoney(payment.amountPaise)}
      sentence={`${payment.label} · ${formatDateTime(payment.paidAt)}`}
    >
      <DetailRow label={t("fees.reference")} value={payment.gatewayPaymentId} />
      <Button
        label={t("fees.markRefunded")}
        variant="tinted"
        isLoading={refund.isPending}
        onPress={() => refund.mutate(payment.id)}
      />
    </FigureCard>
  );
}

export function RefundsScreen() {
  const { t } = useTranslation();
  const query = useSurplusPayments();
  return (
    <Screen title={t("fees.refunds")}>
      <PagedList
        query={query}
        header={query.items.length > 0 && <Banner tone="warning" text={t("fees.refundsNote")} />}
        renderItem={(payment) => <SurplusPaymentCard payment={payment} />}
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="fees"
            title={t("fees.noRefundsTitle")}
            message={t("fees.noRefundsMessage")}
          />
        }
      />
    </Screen>
  );
}
