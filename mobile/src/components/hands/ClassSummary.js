import { router } from "expo-router";
import { useClassSummary } from "../../hooks/hands/hands.api.js";
import { useBatches } from "../../hooks/school/batches.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Card, DetailRow, FigureCard, StatisticRow } from "../base/index.js";
import { PollBars } from "../polls/PollBars.js";
import { UnansweredHandList } from "./UnansweredHandList.js";

function SummaryFigures({ session, summary }) {
  const { t, formatDuration, formatTime } = useTranslation();
  const { presentCount, partialCount, studentCount, handCount, answeredCount, medianWaitMs, unansweredHands, polls } =
    summary;
  const statistics = [
    { label: t("classSummary.raised"), value: handCount },
    { label: t("classSummary.answered"), value: answeredCount, tone: "success" },
    {
      label: t("classSummary.waiting"),
      value: unansweredHands.length,
      tone: unansweredHands.length > 0 ? "warning" : undefined,
    },
  ];
  return (
    <>
      <FigureCard
        title={t("attendance.title")}
        icon="people-outline"
        tone="attendance"
        figure={t("attendance.fraction", { presentCount, totalCount: studentCount })}
        sentence={t(partialCount > 0 ? "classSummary.attendedWithPartial" : "classSummary.attended", { partialCount })}
        onPress={() => router.push(`/sessions/${session.id}/attendance`)}
      />
      <Card title={t("classSummary.hands")} icon="hand-left-outline">
        <StatisticRow statistics={statistics} />
        {medianWaitMs !== null && (
          <DetailRow label={t("classSummary.medianWait")} value={formatDuration(medianWaitMs)} />
        )}
        {unansweredHands.length === 0 && <Banner tone="success" text={t("classSummary.noneUnanswered")} />}
      </Card>
      {polls.map((poll) => (
        <Card
          key={poll.id}
          title={poll.questionText ?? t("poll.title")}
          icon="stats-chart-outline"
          trailing={<AppText variant="caption">{formatTime(poll.startedAt)}</AppText>}
        >
          <PollBars options={poll.options} voteCounts={poll.voteCounts} />
        </Card>
      ))}
    </>
  );
}

export function ClassSummary({ session }) {
  const { t } = useTranslation();
  const query = useClassSummary(session.id);
  // Any teacher of a current batch may reply, whereas `canEdit` also needs the session's subject.
  const currentBatches = useBatches({ enabled: !session.canEdit }).items;
  const canReply = session.canEdit || currentBatches.some(({ id }) => id === session.batchId);
  return (
    <UnansweredHandList
      query={query}
      hands={query.data?.unansweredHands ?? []}
      canReply={canReply}
      header={query.data && <SummaryFigures session={session} summary={query.data} />}
      getSectionTitle={() => t("classSummary.unanswered")}
      getCaption={(hand) => t(`classSummary.reasons.${hand.dismissalReason}`)}
    />
  );
}
