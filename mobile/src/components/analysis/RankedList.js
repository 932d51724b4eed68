import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useRankedStudents } from "../../hooks/results/analysis.api.js";
import { getResultPath } from "../../hooks/results/results.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { radii, spacing, tones } from "../../theme/index.js";
import { AppText, EmptyState, ListRow, PagedList, Pill } from "../base/index.js";
import { describeStudent, NO_VALUE } from "../results/resultText.js";
import { ScoreFigure } from "../results/ScoreFigure.js";

const MAX_HIGHLIGHTED_RANK = 3;

function RankBadge({ rank }) {
  const tone = rank !== null && rank <= MAX_HIGHLIGHTED_RANK ? "tests" : "neutral";
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      <AppText variant="bodyStrong" tone={tone}>
        {rank ?? NO_VALUE}
      </AppText>
    </View>
  );
}

function StudentRow({ analysis: { testId, totalMarks }, student, isCombined }) {
  const translator = useTranslation();
  const { t } = translator;
  const { rank, batchName } = student;
  const batchText = rank === null ? batchName : t("analysis.rankInBatch", { rank, batchName });
  return (
    <ListRow
      title={student.studentName}
      subtitle={isCombined ? batchText : describeStudent(translator, student)}
      leading={<RankBadge rank={isCombined ? student.combinedRank : rank} />}
      trailing={
        rank === null ? (
          <Pill tone="error" label={t("analysis.absent")} />
        ) : (
          <ScoreFigure {...student} totalMarks={totalMarks} />
        )
      }
      onPress={() => router.push(getResultPath({ ...student, testId }))}
    />
  );
}

/** `status` is "all" or "absent". Without a `batchId`, a test of several batches shows the combined ranks. */
export function RankedList({ analysis, batchId, status }) {
  const { t } = useTranslation();
  const query = useRankedStudents(analysis.testId, { batchId, status });
  const batches = analysis.batches.filter(({ id }) => batchId === undefined || id === batchId);
  const notes = [
    status === "all" && t(`tieRules.${analysis.examMode}`),
    batches.some((batch) => !batch.isOwn) && t("analysis.ownBatchesOnly"),
  ].filter(Boolean);
  const emptyTitle = t(status === "all" ? "analysis.noAttempts" : "analysis.noAbsentees");
  return (
    <PagedList
      query={query}
      getKey={(student) => student.studentId}
      renderItem={(student) => <StudentRow analysis={analysis} student={student} isCombined={batches.length > 1} />}
      header={notes.length > 0 && <AppText variant="caption">{notes.join(" ")}</AppText>}
      empty={
        batches.some((batch) => batch.isOwn) ? (
          <EmptyState icon="people-outline" tone="tests" title={emptyTitle} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    alignItems: "center",
    justifyContent: "center",
  },
});
