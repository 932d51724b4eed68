import { MAX_NUMERIC_DIGIT_COUNT } from "@frontbench/shared/tests/numericAnswers.js";
import { Platform, StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { Field, TextBox, useFormField } from "../forms/index.js";

/** The props of an input for a signed decimal number. iOS's "numeric" keypad has no minus sign. */
export const NUMBER_INPUT_PROPS = {
  keyboardType: Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
  maxLength: MAX_NUMERIC_DIGIT_COUNT + "-.".length,
};

/** A numerical question's answer key: one value, or both ends of a range. */
export function NumericKeyFields({ form, validate }) {
  const { t } = useTranslation();
  const minField = useFormField({ form, name: "correctMin", validate });
  const maxField = useFormField({ form, name: "correctMax" });

  function renderInput(field, label) {
    function changeText(text) {
      field.setValue(text);
      form.clearErrors("correctMin");
    }
    return (
      <Field label={label} style={layout.fill}>
        <TextBox
          {...NUMBER_INPUT_PROPS}
          label={label}
          value={field.value}
          onChangeText={changeText}
          hasError={Boolean(minField.errorText)}
        />
      </Field>
    );
  }

  return (
    <Field hint={t("testEditor.rangeHint")} errorText={minField.errorText}>
      <View style={styles.row}>
        {renderInput(minField, t("testEditor.fields.correctMin"))}
        {renderInput(maxField, t("testEditor.fields.correctMax"))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.md },
});
