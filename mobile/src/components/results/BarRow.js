import { StyleSheet, View } from "react-native";
import { layout, spacing } from "../../theme/index.js";
import { AppText, ProgressBar } from "../base/index.js";

/** A label and a value above a bar. A negative `fraction` draws an empty bar. */
export function BarRow({ label, value, caption, fraction, tone, isEmphasized = false, style }) {
  return (
    <View style={[styles.row, style]}>
      <View style={layout.row}>
        <AppText variant={isEmphasized ? "bodyStrong" : "body"} style={layout.fill}>
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
      <View aria-hidden>
        <ProgressBar fraction={Math.max(0, fraction)} tone={tone} />
      </View>
      {Boolean(caption) && <AppText variant="caption">{caption}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
});
