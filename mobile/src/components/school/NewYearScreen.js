import { router } from "expo-router";
import { useArchivedBatches } from "../../hooks/school/batches.api.js";
import { usePromotionPlan } from "../../hooks/school/usePromotionPlan.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Button, ListRow, NoBatchesState, PagedList, Pill, Screen } from "../base/index.js";

const ICONS_BY_OUTCOME = { promoted: "arrow-up-outline", finished: "ribbon-outline", unchanged: "remove-outline" };

function PlanRow({ plan: { batch, batchLabel, outcome, name, entry, isIncomplete } }) {
  const { t } = useTranslation();
  const repeatingCount = entry?.repeatingStudentIds.length ?? 0;
  const leavingCount = entry?.leavingStudentIds.length ?? 0;
  return (
    <ListRow
      icon={isIncomplete ? "help-outline" : ICONS_BY_OUTCOME[outcome]}
      tone={isIncomplete ? "warning" : "primary"}
      title={batchLabel}
      subtitle={isIncomplete ? t("newYear.chooseDestination") : t(`newYear.plans.${outcome}`, { name })}
      onPress={() => router.push(`/new-year/${batch.id}`)}
    >
      {repeatingCount + leavingCount > 0 && (
        <>
          {repeatingCount > 0 && <Pill label={t("newYear.repeatingCount", { count: repeatingCount })} tone="warning" />}
          {leavingCount > 0 && <Pill label={t("newYear.leavingCount", { count: leavingCount })} tone="neutral" />}
        </>
      )}
    </ListRow>
  );
}

/** The date keeps a second admin from moving everyone up again. */
function Introduction() {
  const { t, formatDate } = useTranslation();
  const archiveTimes = useArchivedBatches().items.map((batch) => Date.parse(batch.archivedAt));
  return (
    <>
      <AppText variant="secondary">{t("newYear.introduction")}</AppText>
      {archiveTimes.length > 0 && (
        <Banner text={t("newYear.lastStarted", { date: formatDate(Math.max(...archiveTimes)) })} />
      )}
    </>
  );
}

export function NewYearScreen() {
  const { t } = useTranslation();
  const { query, plans, promotion } = usePromotionPlan();
  const incompleteCount = plans.filter((plan) => plan.isIncomplete).length;
  const footer = query.data && (
    <>
      {incompleteCount > 0 && <Banner tone="warning" text={t("newYear.incomplete", { count: incompleteCount })} />}
      <Button
        label={t("newYear.preview")}
        disabled={incompleteCount > 0 || promotion.batches.length === 0}
        onPress={() => router.push("/new-year/preview")}
      />
    </>
  );
  return (
    <Screen title={t("newYear.title")} footer={footer}>
      <PagedList
        query={query}
        items={plans}
        getKey={(plan) => plan.batch.id}
        header={<Introduction />}
        renderItem={(plan) => <PlanRow plan={plan} />}
        empty={<NoBatchesState />}
      />
    </Screen>
  );
}
