import { Text } from "react-native";
import { MAX_FONT_SCALE, tones, typography } from "../../theme/index.js";

/** `variant` is a key of `typography`, and `tone` a key of `tones`. */
export function AppText({ variant = "body", tone, align, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], tone && { color: tones[tone].color }, align && { textAlign: align }, style]}
      {...props}
    />
  );
}

export function SectionTitle({ children }) {
  return (
    <AppText variant="heading" role="heading">
      {children}
    </AppText>
  );
}
