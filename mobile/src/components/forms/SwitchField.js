import { StyleSheet, Switch, View } from "react-native";
import { colors, layout, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText } from "../base/index.js";
import { useFormField } from "./Field.js";

export function SwitchRow({ label, hint, value, onChange, disabled }) {
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <AppText>{label}</AppText>
        {Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.controlBorder, true: colors.primary }}
        thumbColor={colors.surfaceMuted}
      />
    </View>
  );
}

export function SwitchField({ form, name, ...props }) {
  const { value, setValue } = useFormField({ form, name });
  return <SwitchRow value={value} onChange={setValue} {...props} />;
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: TOUCH_TARGET_SIZE },
});
