import { StyleSheet, View } from "react-native";
import { layout, spacing } from "../../theme/index.js";
import { AppText } from "./AppText.js";
import { Card } from "./Card.js";
import { Icon, IconSquare } from "./Icon.js";

/** One item of a list. `children`, such as pills, wrap under the subtitle. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = true,
  truncatesTitle = true,
  children,
  ...props
}) {
  return (
    <Card onPress={onPress} style={styles.row} {...props}>
      {icon && <IconSquare name={icon} tone={tone} />}
      {leading}
      <View style={layout.fill}>
        <AppText variant="bodyStrong" numberOfLines={truncatesTitle ? 2 : undefined}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        {Boolean(children) && <View style={styles.details}>{children}</View>}
      </View>
      {trailing}
      {onPress && hasChevron && <Icon name="chevron-forward" size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: spacing.md },
  details: { ...layout.wrappingRow, rowGap: spacing.xs, marginTop: spacing.xs },
});
