import { LIMITS } from "@frontbench/shared/limits.js";
import { usePagedQuery } from "../../hooks/useApiQuery.js";
import { useSelectedStudent } from "../../hooks/useSelectedStudent.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, EmptyState, FigureCard, PagedList, Screen, StudentScope } from "../base/index.js";
import { FeeDueRow } from "./FeeDueRow.js";
import { FeeStatusPill } from "./FeeStatusPill.js";
import { PayButton } from "./PayButton.js";

const PENDING_REFRESH_INTERVAL_MS = 10_000;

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
      <PayButton feeDue={feeDue} />
    </FigureCard>
  );
}

function getRefreshInterval({ state }) {
  return state.data?.pages[0].items.some((feeDue) => feeDue.status === "pending") ? PENDING_REFRESH_INTERVAL_MS : false;
}

function FeeList() {
  const { t } = useTranslation();
  const { studentId } = useSelectedStudent();
  const query = usePagedQuery(
    "/fee-dues",
    { studentId, limit: LIMITS.maxPageSize },
    { refetchInterval: getRefreshInterval },
  );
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

export function StudentFeesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.fees")}>
      <StudentScope>
        <FeeList />
      </StudentScope>
    </Screen>
  );
}
