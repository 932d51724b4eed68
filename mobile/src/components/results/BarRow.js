import { StyleSheet, View } from "react-native";
import { colors, layout, spacing } from "../../theme/index.js";
import { AppText, Icon, ProgressBar, Touchable } from "../base/index.js";

/** A label and a value above a bar, with an optional mark to compare it with. A negative `fraction` draws no bar. */
export function BarRow({ label, value, caption, fraction, markerFraction, tone, isEmphasized = false, onPress }) {
  const content = (
    <>
      <View style={layout.row}>
        <AppText variant={isEmphasized ? "bodyStrong" : "body"} style={layout.fill}>
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
      <View aria-hidden>
        <ProgressBar fraction={Math.max(0, fraction)} tone={tone} />
        {markerFraction !== undefined && <View style={[styles.marker, { left: `${markerFraction * 100}%` }]} />}
      </View>
      {Boolean(caption) && <AppText variant="caption">{caption}</AppText>}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={layout.row}>
      <View style={[styles.content, layout.fill]}>{content}</View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  ) : (
    <View accessible style={styles.content}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  marker: { position: "absolute", top: -3, bottom: -3, width: 2, marginLeft: -1, backgroundColor: colors.text },
});
