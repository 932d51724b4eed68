import { ScrollView, StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { FORMULA_FORMS } from "../../services/tests/formulaForms.js";
import { colors, layout, radii, spacing, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, IconButton, Touchable } from "../base/index.js";

/** The row of common forms. `formulaInput` is the result of useFormulaInput. */
export function FormulaBar({ formulaInput: { insertForm, moveToNextSlot } }) {
  const { t } = useTranslation();
  return (
    <View role="toolbar" style={layout.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.keys}
      >
        {FORMULA_FORMS.map((form) => (
          <Touchable
            key={form.symbol}
            aria-label={form.name ? t(`formulaForms.${form.name}`) : form.symbol}
            onPress={() => insertForm(form)}
            style={styles.key}
          >
            <AppText variant="bodyStrong">{form.symbol}</AppText>
          </Touchable>
        ))}
      </ScrollView>
      {moveToNextSlot && (
        <IconButton
          icon="arrow-forward"
          label={t("formulaForms.nextSlot")}
          tone="primary"
          isTinted
          onPress={moveToNextSlot}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { gap: spacing.xs },
  key: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
});
