import { Pressable, StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { colors, radii, spacing, typography } from "../../theme/index.js";
import { Icon } from "../base/index.js";

export const Y_AXIS_WIDTH = 30;
export const MISSED_ICON = "close-circle-outline";
const PLOT_HEIGHT = 140;
const DOT_RADIUS = 4.5;

/** The chart leaves a gap at an undefined value. */
function buildSeries(points, field) {
  return points.map((point) => ({ value: point[field] ?? undefined }));
}

/** Draws `points` in equal columns. The whole column is the touch target, because a dot is too small for a thumb. */
export function TrendPlot({ points, axis, width }) {
  const plotWidth = width - Y_AXIS_WIDTH;
  const columnWidth = plotWidth / points.length;
  const hasValues = (field) => points.some((point) => typeof point[field] === "number");
  return (
    <View style={styles.plot}>
      <View aria-hidden>
        <LineChart
          data={buildSeries(points, "value")}
          data2={hasValues("comparisonValue") ? buildSeries(points, "comparisonValue") : undefined}
          interpolateMissingValues={false}
          // The chart draws a series with no value at all as zeros.
          color1={hasValues("value") ? colors.primary : "transparent"}
          dataPointsColor1={colors.primary}
          dataPointsRadius1={DOT_RADIUS}
          thickness1={2.5}
          zIndex1={2}
          color2={colors.textCaption}
          dataPointsColor2={colors.textCaption}
          dataPointsRadius2={2.5}
          thickness2={1.5}
          strokeDashArray2={[4, 4]}
          zIndex2={1}
          width={plotWidth}
          height={PLOT_HEIGHT}
          spacing={columnWidth}
          initialSpacing={columnWidth / 2}
          endSpacing={0}
          disableScroll
          // Even without isAnimated, the chart would run its animation timers for 4 seconds.
          animateTogether
          animationDuration={1}
          maxValue={axis.maxValue}
          noOfSections={axis.labels.length - 1}
          yAxisLabelTexts={axis.labels}
          yAxisLabelWidth={Y_AXIS_WIDTH}
          yAxisTextStyle={typography.caption}
          yAxisThickness={0}
          allowFontScaling={false}
          xAxisColor={colors.border}
          xAxisLabelsHeight={spacing.sm}
          rulesType="solid"
          rulesColor={colors.border}
        />
      </View>
      <View style={styles.columns}>
        {points.map(({ key, label, isMissed, onPress }) => (
          <Pressable
            key={key}
            role="button"
            aria-label={label}
            onPress={onPress}
            style={({ pressed }) => [styles.column, pressed && styles.pressedColumn]}
          >
            {isMissed && <Icon name={MISSED_ICON} tone="error" size={18} />}
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: "hidden" },
  columns: { position: "absolute", top: 0, right: 0, bottom: 0, left: Y_AXIS_WIDTH, flexDirection: "row" },
  column: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: spacing.lg,
    borderRadius: radii.control,
  },
  pressedColumn: { backgroundColor: colors.primary, opacity: 0.15 },
});
