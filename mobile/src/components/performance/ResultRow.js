import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Card, Icon, Pill } from "../base/index.js";
import { formatPercent } from "../results/resultText.js";
import { ScoreFigure } from "../results/ScoreFigure.js";

/** An open test's closesAt is in the future, so its result is dated at the submission. */
export function getResultDate(result) {
  return result.attemptCount === null ? result.submittedAt : result.closesAt;
}

/** Returns undefined for a missed test, which has no result to open. */
export function createResultPressHandler({ attemptId }) {
  return attemptId === null ? undefined : () => router.push(`/attempts/${attemptId}/result`);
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
      {rank !== null && <Pill tone="tests" label={t("result.rank", { rank, total: attemptCount })} />}
      {batchAveragePercent !== null && (
        <AppText variant="caption">
          {t("performance.peerScores", { average: formatPercent(batchAveragePercent), top: formatPercent(topPercent) })}
        </AppText>
      )}
    </View>
  );
}

export function ResultRow({ result }) {
  const { formatDay } = useTranslation();
  return (
    <Card onPress={createResultPressHandler(result)} style={styles.row}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {result.title}
          </AppText>
          <AppText variant="caption">{`${result.subject} · ${formatDay(getResultDate(result))}`}</AppText>
        </View>
        {result.score !== null && (
          <>
            <ScoreFigure {...result} />
            <Icon name="chevron-forward" size={18} />
          </>
        )}
      </View>
      <PeerComparison result={result} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.md },
});
