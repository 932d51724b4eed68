import { StyleSheet, View } from "react-native";
import { layout, spacing } from "../../theme/index.js";
import { TextField } from "../forms/index.js";

/** The fields for marks and negative marks, side by side. Each prop holds the props of one TextField. */
export function MarksFields({ marksProps, negativeProps }) {
  const sharedProps = { keyboardType: "decimal-pad", selectTextOnFocus: true, style: layout.fill };
  return (
    <View style={styles.row}>
      <TextField {...sharedProps} {...marksProps} />
      <TextField {...sharedProps} {...negativeProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
});
