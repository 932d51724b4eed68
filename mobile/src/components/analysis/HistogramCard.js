import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { useChartWidth } from "../../hooks/results/useChartWidth.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, spacing, typography } from "../../theme/index.js";
import { AppText, Card } from "../base/index.js";
import { ChartTable } from "../performance/ChartTable.js";

const PLOT_HEIGHT = 120;
const BAR_GAP = spacing.sm;
// BarChart keeps this much space on the left when its axis text is hidden.
const CHART_INSET = 10;
// Leaves room for the count above the tallest bar.
const AXIS_SCALE = 1.2;

function formatRange({ minPercent, maxPercent }) {
  return `${minPercent}–${maxPercent}`;
}

export function HistogramCard({ histogram }) {
  const { t } = useTranslation();
  const { width, updateWidth } = useChartWidth();
  const plotWidth = width - 2 * CHART_INSET;
  const bars = histogram.map((bin) => ({
    value: bin.attemptCount,
    label: formatRange(bin),
    topLabelComponent: () => (
      <AppText variant="captionStrong" allowFontScaling={false}>
        {bin.attemptCount}
      </AppText>
    ),
  }));
  const rows = histogram.map((bin) => ({ key: bin.minPercent, cells: [formatRange(bin), bin.attemptCount] }));
  return (
    <Card icon="bar-chart-outline" tone="tests" title={t("analysis.histogram")}>
      <View aria-hidden onLayout={updateWidth} style={styles.plot}>
        <BarChart
          data={bars}
          width={plotWidth}
          height={PLOT_HEIGHT}
          maxValue={AXIS_SCALE * Math.max(...bars.map((bar) => bar.value))}
          barWidth={plotWidth / bars.length - BAR_GAP}
          spacing={BAR_GAP}
          initialSpacing={BAR_GAP / 2}
          endSpacing={0}
          barBorderTopLeftRadius={spacing.xs}
          barBorderTopRightRadius={spacing.xs}
          frontColor={colors.primary}
          disablePress
          disableScroll
          hideRules
          hideYAxisText
          yAxisThickness={0}
          xAxisColor={colors.border}
          xAxisLabelTextStyle={typography.caption}
          allowFontScaling={false}
        />
      </View>
      <ChartTable headings={[t("performance.scorePercent"), t("analysis.students")]} rows={rows} />
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: "hidden" },
});
