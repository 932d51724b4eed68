import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useChartWidth } from "../../hooks/results/useChartWidth.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Icon, IconButton } from "../base/index.js";
import { ChartTable } from "./ChartTable.js";
import { TrendOverview } from "./TrendOverview.js";
import { MISSED_ICON, TrendPlot, Y_AXIS_WIDTH } from "./TrendPlot.js";

const MAX_PAGE_COUNT_WITHOUT_OVERVIEW = 2;

export const PERCENT_AXIS = { maxValue: 100, labels: ["0", "25", "50", "75", "100"] };

function LegendItem({ icon, tone, label }) {
  return (
    <View style={styles.legendItem}>
      <Icon name={icon} tone={tone} size={14} />
      <AppText variant="caption" style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

/**
 * A line chart with its legend and table view. It shows as many of the latest points as fit, and pages through the
 * others. `points` is oldest first, each {key, title, date, value, comparisonValue, valueTexts, isMissed, onPress}.
 * `seriesLabels` names `value` and the optional `comparisonValue`. `axis` is {maxValue, labels}, from the bottom up.
 */
export function TrendChart({ points, axis, seriesLabels }) {
  const { t, formatDate } = useTranslation();
  const { width, updateWidth } = useChartWidth();
  const [laterPointCount, setLaterPointCount] = useState(0);
  const pageSize = Math.floor((width - Y_AXIS_WIDTH) / TOUCH_TARGET_SIZE);
  const lastStartIndex = points.length - pageSize;
  const startIndex = Math.max(0, lastStartIndex - laterPointCount);
  const setStartIndex = (index) => setLaterPointCount(Math.max(0, lastStartIndex - index));
  const visiblePoints = points.slice(startIndex, startIndex + pageSize).map((point) => ({
    ...point,
    label: `${point.title}: ${point.valueTexts[0]}`,
    cells: [`${point.title}\n${formatDate(point.date)}`, ...point.valueTexts],
  }));
  const hasPages = points.length > pageSize;
  const dateRange = new Set([visiblePoints[0], visiblePoints.at(-1)].map((point) => formatDate(point.date)));

  return (
    <View onLayout={updateWidth} style={styles.chart}>
      <View style={styles.legend}>
        <LegendItem icon="ellipse" tone="primary" label={seriesLabels[0]} />
        {seriesLabels.length > 1 && <LegendItem icon="ellipsis-horizontal" label={seriesLabels[1]} />}
        {visiblePoints.some((point) => point.isMissed) && (
          <LegendItem icon={MISSED_ICON} tone="error" label={t("performance.missed")} />
        )}
      </View>
      <TrendPlot key={startIndex} points={visiblePoints} axis={axis} width={width} />
      {points.length > MAX_PAGE_COUNT_WITHOUT_OVERVIEW * pageSize && (
        <TrendOverview
          points={points}
          maxValue={axis.maxValue}
          width={width}
          startIndex={startIndex}
          pageSize={pageSize}
          onStartIndexChange={setStartIndex}
        />
      )}
      <View style={layout.row}>
        {hasPages && (
          <IconButton
            icon="chevron-back"
            tone="primary"
            label={t("chart.earlier")}
            disabled={startIndex === 0}
            onPress={() => setStartIndex(startIndex - pageSize)}
          />
        )}
        <View style={layout.fill}>
          {hasPages && (
            <AppText variant="captionStrong" align="center">
              {t("chart.range", { first: startIndex + 1, last: startIndex + pageSize, total: points.length })}
            </AppText>
          )}
          <AppText variant="caption" align="center">
            {[...dateRange].join(" – ")}
          </AppText>
        </View>
        {hasPages && (
          <IconButton
            icon="chevron-forward"
            tone="primary"
            label={t("chart.later")}
            disabled={laterPointCount === 0}
            onPress={() => setStartIndex(startIndex + pageSize)}
          />
        )}
      </View>
      <ChartTable headings={[t("chart.test"), ...seriesLabels]} rows={visiblePoints} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, marginBottom: spacing.sm },
  legendItem: { ...layout.row, gap: spacing.xs, maxWidth: "100%" },
});
