import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme/index.js";
import { AppText } from "../base/index.js";

/** The whole title above a viewer, because a screen's header shows one line. */
export function MediaTitle({ title }) {
  return (
    <AppText variant="bodyStrong" role="heading" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: colors.surface },
});
