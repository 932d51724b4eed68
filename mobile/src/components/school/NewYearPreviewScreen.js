import { router } from "expo-router";
import { useState } from "react";
import { PROMOTE_BATCHES, usePromotionPreview } from "../../hooks/school/promotions.api.js";
import { usePromotionPlan } from "../../hooks/school/usePromotionPlan.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { QueryScreen } from "../admin/QueryScreen.js";
import { Banner, Button, Card, DetailRow, ListRow, Pill, QueryContent, Screen, SectionTitle } from "../base/index.js";

const TOTAL_FIELDS = ["promotedCount", "repeatingCount", "leavingCount", "archivedBatchCount"];
const WARNING_FIELDS = [
  "scheduledSessionCount",
  "openTestCount",
  "ungradedSubmissionCount",
  "unpublishedExamCount",
  "pendingLateReportCount",
  "unansweredHandCount",
];

function NextBatchRow({ batch: { name, courseTitle, joiningStudentCount, existingStudentCount, teacherCount } }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="school-outline"
      title={name}
      subtitle={`${courseTitle} · ${t("batches.studentCount", { count: joiningStudentCount })}`}
    >
      {teacherCount === 0 ? (
        <Pill label={t("batches.noTeacher")} tone="warning" />
      ) : (
        <Pill label={t("newYear.teacherCount", { count: teacherCount })} tone="neutral" />
      )}
      {existingStudentCount > 0 && (
        <Pill label={t("newYear.existingStudentCount", { count: existingStudentCount })} tone="warning" />
      )}
    </ListRow>
  );
}

function PromotionReport({ report }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        {TOTAL_FIELDS.map((field) => (
          <DetailRow key={field} label={t(`newYear.totals.${field}`)} value={String(report[field])} />
        ))}
      </Card>
      {WARNING_FIELDS.filter((field) => report[field] > 0).map((field) => (
        <Banner key={field} tone="warning" text={t(`newYear.warnings.${field}`, { count: report[field] })} />
      ))}
      {report.nextBatches.length > 0 && <SectionTitle>{t("newYear.nextBatches")}</SectionTitle>}
      {report.nextBatches.map((batch) => (
        <NextBatchRow key={batch.courseId + batch.name} batch={batch} />
      ))}
    </>
  );
}

function PromotionPreview({ initialPromotion, onComplete }) {
  const { t } = useTranslation();
  // If another admin starts the year meanwhile, the plan becomes that of the following year. This one is then refused.
  const [promotion] = useState(initialPromotion);
  const [isApplied, setIsApplied] = useState(false);
  const confirmation = {
    title: t("newYear.confirmTitle"),
    message: t("newYear.confirmMessage"),
    confirmLabel: t("newYear.start"),
  };
  const { mutate, isPending } = useServerMutation(PROMOTE_BATCHES, {
    confirmation,
    onSuccess() {
      setIsApplied(true);
      onComplete();
    },
  });
  // The server refuses to preview a promotion that it has applied.
  const query = usePromotionPreview(promotion, { enabled: !isPending && !isApplied });
  const startButton = (
    <Button
      label={t("newYear.start")}
      disabled={!query.isSuccess}
      isLoading={isPending}
      onPress={() => mutate(promotion)}
    />
  );
  return (
    <Screen title={t("newYear.preview")} subtitle={t("newYear.nothingChangedYet")} footer={startButton}>
      <QueryContent query={query}>{(report) => <PromotionReport report={report} />}</QueryContent>
    </Screen>
  );
}

export function NewYearPreviewScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  // PromotionPreview keeps its initial promotion, so the plan's lists are not fetched again.
  const { query, promotion, clearChoices } = usePromotionPlan({ staleTime: "static" });

  function completePromotion() {
    showToast(t("newYear.started"));
    router.dismissTo("/admin/batches");
    clearChoices();
  }

  return (
    <QueryScreen title={t("newYear.preview")} query={query}>
      {() => <PromotionPreview initialPromotion={promotion} onComplete={completePromotion} />}
    </QueryScreen>
  );
}
