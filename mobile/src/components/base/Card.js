import { StyleSheet, View } from "react-native";
import { colors, layout, radii, spacing } from "../../theme/index.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

/** `trailing` sits at the end of the title row. With `onPress`, the whole card is one button. */
export function Card({ title, icon, tone = "primary", trailing, onPress, style, children, ...props }) {
  const content = (
    <>
      {Boolean(title) && (
        <View style={layout.row}>
          {icon && <Icon name={icon} tone={tone} />}
          <AppText variant="bodyStrong" role="heading" style={layout.fill}>
            {title}
          </AppText>
          {trailing}
          {onPress && <Icon name="chevron-forward" size={18} />}
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]} {...props}>
      {content}
    </View>
  );
}

/** A card with one large `figure` and a plain `sentence` under it. */
export function FigureCard({ figure, figureTone, sentence, children, ...cardProps }) {
  return (
    <Card {...cardProps}>
      <View>
        <AppText variant="figure" tone={figureTone}>
          {figure}
        </AppText>
        {Boolean(sentence) && <AppText variant="secondary">{sentence}</AppText>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
