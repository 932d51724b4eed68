import { Image, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";
import appIcon from "../../../assets/icon.png";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing } from "../../theme/index.js";
import { AppText, LanguagePicker } from "../base/index.js";

// Keeps the button under the focused field above the keyboard.
const KEYBOARD_OFFSET = 110;

export function AuthLayout({ children }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.language}>
          <LanguagePicker />
        </View>
        <View style={styles.brand}>
          <Image source={appIcon} style={styles.logo} />
          <AppText variant="figure" role="heading">
            Frontbench
          </AppText>
          <AppText variant="secondary" align="center">
            {t("auth.tagline")}
          </AppText>
        </View>
        {children}
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...layout.content, maxWidth: 460 },
  language: { alignItems: "flex-end" },
  brand: { alignItems: "center", marginVertical: spacing.sm },
  logo: { width: 72, height: 72, marginBottom: spacing.sm, borderRadius: radii.tile },
});
