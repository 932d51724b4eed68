import { router } from "expo-router";
import { useFamilyFeeDues, useRetainedFeeDues } from "../../hooks/fees/fees.api.js";
import { useUser } from "../../hooks/useAccount.js";
import { useSelectedStudent } from "../../hooks/useSelectedStudent.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, Button, EmptyState, FigureCard, PagedList, Screen, StudentScope } from "../base/index.js";
import { FeeDueRow } from "./FeeDueRow.js";
import { FeeStatusPill } from "./FeeStatusPill.js";
import { PayButton } from "./PayButton.js";

function UnpaidFeeCard({ feeDue }) {
  const { t, formatMoney, formatDate } = useTranslation();
  return (
    <FigureCard
      title={feeDue.label}
      icon="wallet-outline"
      tone="fees"
      trailing={<FeeStatusPill status={feeDue.status} dueAt={feeDue.dueAt} />}
      figure={formatMoney(feeDue.amountPaise)}
      sentence={t("fees.payBy", { date: formatDate(feeDue.dueAt) })}
    >
      {feeDue.cancelledReceipts.map(({ number }) => (
        <Banner
          key={number}
          tone="warning"
          text={t("fees.receiptCancelled", { number })}
          actionLabel={t("fees.view")}
          onAction={() => router.push(`/fee-dues/${feeDue.id}`)}
        />
      ))}
      <PayButton feeDue={feeDue} />
    </FigureCard>
  );
}

function FeeList() {
  const { t } = useTranslation();
  const { studentId } = useSelectedStudent();
  const query = useFamilyFeeDues(studentId);
  const unpaidDues = query.items.filter((feeDue) => !feeDue.receipt).reverse();
  const paidDues = query.items.filter((feeDue) => feeDue.receipt);
  return (
    <PagedList
      query={query}
      items={[...unpaidDues, ...paidDues]}
      header={paidDues.length > 0 && unpaidDues.length === 0 && <Banner tone="success" text={t("fees.allPaid")} />}
      getSectionTitle={(feeDue) => t(feeDue.receipt ? "fees.receipts" : "fees.toPay")}
      renderItem={(feeDue) => (feeDue.receipt ? <FeeDueRow feeDue={feeDue} /> : <UnpaidFeeCard feeDue={feeDue} />)}
      empty={
        <EmptyState icon="wallet-outline" tone="fees" title={t("fees.emptyTitle")} message={t("fees.emptyMessage")} />
      }
    />
  );
}

function RetainedReceiptsButton() {
  const { t } = useTranslation();
  const hasReceipts = useRetainedFeeDues().items.length > 0;
  return (
    hasReceipts && (
      <Button
        label={t("fees.earlierReceipts")}
        variant="text"
        isCompact
        onPress={() => router.push("/fee-dues/retained")}
      />
    )
  );
}

export function StudentFeesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.fees")} headerRight={useUser().role === "parent" && <RetainedReceiptsButton />}>
      <StudentScope>
        <FeeList />
      </StudentScope>
    </Screen>
  );
}
