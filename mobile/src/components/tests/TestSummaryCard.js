import { MINUTE_MS } from "@frontbench/shared/time.js";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Card } from "../base/index.js";
import { formatTestBatches, formatTestSubjects } from "../questions/questionText.js";

export function TestSummaryCard({ test, statusPill, children }) {
  const { t, formatDateTimeRange, formatDuration } = useTranslation();
  const details = [
    t("tests.questionCount", { count: test.questionCount }),
    t("tests.markCount", { count: test.totalMarks }),
    formatDuration(test.durationMin * MINUTE_MS),
  ];
  return (
    <Card>
      <View style={styles.summary}>
        <View style={layout.row}>
          <AppText variant="captionStrong" tone="tests" style={layout.fill}>
            {formatTestSubjects(test)}
          </AppText>
          {statusPill}
        </View>
        <AppText variant="heading" role="heading">
          {test.title}
        </AppText>
        <AppText variant="secondary">{formatTestBatches(test)}</AppText>
        <AppText variant="secondary">{details.join(" · ")}</AppText>
        <AppText variant="secondary">{formatDateTimeRange(test.opensAt, test.closesAt)}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
