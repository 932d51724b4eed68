import { router } from "expo-router";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Card, DetailRow, FigureCard, PagedList, Pill, StatisticRow } from "../base/index.js";

function SummaryFigures({ session, summary }) {
  const { t, formatDuration } = useTranslation();
  const { presentCount, studentCount, handCount, answeredCount, medianWaitMs } = summary;
  const statistics = [
    { label: t("classSummary.raised"), value: handCount },
    { label: t("classSummary.answered"), value: answeredCount, tone: "success" },
  ];
  return (
    <>
      <FigureCard
        title={t("attendance.title")}
        icon="people-outline"
        tone="attendance"
        figure={t("attendance.fraction", { presentCount, totalCount: studentCount })}
        sentence={t("classSummary.attended")}
        onPress={() => router.push(`/sessions/${session.id}/attendance`)}
      />
      <Card title={t("classSummary.hands")} icon="hand-left-outline">
        <StatisticRow statistics={statistics} />
        {medianWaitMs !== null && (
          <DetailRow label={t("classSummary.medianWait")} value={formatDuration(medianWaitMs)} />
        )}
      </Card>
    </>
  );
}

function UnansweredHand({ hand }) {
  const { t } = useTranslation();
  return (
    <Card title={hand.studentName} trailing={<Pill label={t(`classSummary.reasons.${hand.dismissalReason}`)} />}>
      {hand.questionText !== null && <AppText selectable>{hand.questionText}</AppText>}
    </Card>
  );
}

export function ClassSummary({ session }) {
  const { t } = useTranslation();
  const query = useApiQuery(`/sessions/${session.id}/summary`);
  return (
    <PagedList
      query={query}
      items={query.data?.unansweredHands}
      header={query.data && <SummaryFigures session={session} summary={query.data} />}
      getSectionTitle={() => t("classSummary.unanswered")}
      renderItem={(hand) => <UnansweredHand hand={hand} />}
      empty={
        <AppText variant="secondary" align="center">
          {t("classSummary.noneUnanswered")}
        </AppText>
      }
    />
  );
}
