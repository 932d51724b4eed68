import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { getResultPath } from "../../hooks/results/results.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Card, Icon, Pill } from "../base/index.js";
import { describeRank, describeSubjects, formatPercent, getResultDate } from "../results/resultText.js";
import { ScoreFigure } from "../results/ScoreFigure.js";

export function openResult(studentId, result) {
  router.push(getResultPath({ ...result, studentId }));
}

function RankPill({ result }) {
  const translator = useTranslation();
  const rankText = describeRank(translator, result);
  const label = result.isSubjectPart ? translator.t("performance.wholeTestRank", { rankText }) : rankText;
  return <Pill tone="tests" label={label} />;
}

function PeerComparison({ result }) {
  const { t, formatDateTime } = useTranslation();
  const { rank, attemptCount, batchAveragePercent, topPercent } = result;
  return (
    <View style={layout.wrappingRow}>
      {attemptCount === null && (
        <Pill icon="hourglass-outline" label={t("performance.rankAt", { time: formatDateTime(result.closesAt) })} />
      )}
      {result.score === null && <Pill tone="error" label={t("performance.missed")} />}
      {rank !== null && <RankPill result={result} />}
      {batchAveragePercent !== null && (
        <AppText variant="caption">
          {t("performance.peerScores", { average: formatPercent(batchAveragePercent), top: formatPercent(topPercent) })}
        </AppText>
      )}
    </View>
  );
}

export function ResultRow({ studentId, result }) {
  const translator = useTranslation();
  return (
    <Card onPress={() => openResult(studentId, result)} style={styles.row}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {result.title}
          </AppText>
          <AppText variant="caption">
            {`${describeSubjects(translator, result)} · ${translator.formatDay(getResultDate(result))}`}
          </AppText>
        </View>
        {result.score !== null && <ScoreFigure {...result} />}
        <Icon name="chevron-forward" size={18} />
      </View>
      <PeerComparison result={result} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.md },
});
