import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { colors } from "../../theme/index.js";
import { AppText } from "../base/index.js";
import { formatPercent } from "./resultText.js";

const SIZE = 88;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

export function PercentRing({ percent }) {
  return (
    <View style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          {percent > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="bodyStrong" allowFontScaling={false}>
        {formatPercent(percent)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  // The rotation moves the start of the arc to the top.
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
