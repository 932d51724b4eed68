import { StyleSheet, View } from "react-native";
import { Polyline, Rect, Svg } from "react-native-svg";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { Touchable } from "../base/index.js";

const HEIGHT = TOUCH_TARGET_SIZE;
const PADDING = spacing.xs;

/**
 * A small line of all `points`, with the `pageSize` points from `startIndex` highlighted. It is divided into touch
 * targets, each of which moves the page to that part of the history.
 */
export function TrendOverview({ points, maxValue, width, startIndex, pageSize, onStartIndexChange }) {
  const { t, formatDate } = useTranslation();
  const pointWidth = width / points.length;
  const coordinates = points.flatMap(({ value }, index) =>
    value === null ? [] : `${(index + 0.5) * pointWidth},${PADDING + (HEIGHT - 2 * PADDING) * (1 - value / maxValue)}`,
  );
  const targetCount = Math.floor(width / TOUCH_TARGET_SIZE);
  const targetStartIndexes = Array.from({ length: targetCount }, (_value, targetIndex) =>
    Math.round(((points.length - pageSize) * targetIndex) / (targetCount - 1)),
  );
  return (
    <View style={styles.overview}>
      <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Rect
          x={startIndex * pointWidth}
          width={pageSize * pointWidth}
          height={HEIGHT}
          fill={colors.primary}
          opacity={0.15}
        />
        <Polyline points={coordinates.join(" ")} fill="none" stroke={colors.primary} strokeWidth={1.25} />
      </Svg>
      {targetStartIndexes.map((targetStartIndex) => (
        <Touchable
          key={targetStartIndex}
          aria-label={t("chart.showFrom", { date: formatDate(points[targetStartIndex].date) })}
          onPress={() => onStartIndexChange(targetStartIndex)}
          style={layout.fill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {
    height: HEIGHT,
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
});
