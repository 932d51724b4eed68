import { StyleSheet } from "react-native";
import { colors, layout, radii, spacing } from "../../theme/index.js";
import { AppText, Icon, Touchable } from "../base/index.js";

/** Looks like a text box, shows the current value as `text`, and opens a picker. */
export function PickerButton({ label, text, icon, onPress }) {
  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.button}>
      <AppText numberOfLines={2} style={layout.shrink}>
        {text}
      </AppText>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "space-between",
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
