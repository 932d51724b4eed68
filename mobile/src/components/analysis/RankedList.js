import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { usePagedQuery } from "../../hooks/useApiQuery.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { radii, spacing, tones } from "../../theme/index.js";
import { AppText, EmptyState, ListRow, PagedList, Pill } from "../base/index.js";
import { NO_VALUE } from "../results/resultText.js";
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

function StudentRow({ student, totalMarks }) {
  const { t } = useTranslation();
  const rowProps = { title: student.studentName, leading: <RankBadge rank={student.rank} /> };
  if (student.attemptId === null) {
    return (
      <ListRow
        {...rowProps}
        trailing={<Pill tone="error" label={t("analysis.absent")} />}
        onPress={() => router.push(`/students/${student.studentId}/performance`)}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      trailing={<ScoreFigure {...student} totalMarks={totalMarks} />}
      onPress={() => router.push(`/attempts/${student.attemptId}/result`)}
    />
  );
}

/** `status` is "all" or "absent". */
export function RankedList({ analysis, status }) {
  const { t } = useTranslation();
  const query = usePagedQuery(`/tests/${analysis.testId}/results`, { status });
  return (
    <PagedList
      query={query}
      getKey={(student) => student.studentId}
      renderItem={(student) => <StudentRow student={student} totalMarks={analysis.totalMarks} />}
      header={status === "all" && <AppText variant="caption">{t("result.tieRule")}</AppText>}
      empty={
        <EmptyState
          icon="people-outline"
          tone="tests"
          title={t(status === "all" ? "analysis.noAttempts" : "analysis.noAbsentees")}
        />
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
