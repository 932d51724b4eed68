import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { spacing } from "../../theme/index.js";
import { AppText } from "../base/index.js";

function isEmptyValue(value) {
  return value === null || (Array.isArray(value) ? value.length === 0 : String(value).trim() === "");
}

/** Connects a control to `form`. `validate(value, values)` returns the error text, or nothing for a valid value. */
export function useFormField({ form, name, isRequired = false, validate }) {
  const { t } = useTranslation();

  function validateValue(value, values) {
    if (isRequired && isEmptyValue(value)) {
      return t("form.required");
    }
    return validate?.(value, values) || true;
  }

  const { field, fieldState } = useController({ control: form.control, name, rules: { validate: validateValue } });
  const setValue = form.isLocked ? () => {} : field.onChange;
  return { value: field.value, setValue, setInput: field.ref, errorText: fieldState.error?.message };
}

/** A label above a control, with its error or hint under it. */
export function Field({ label, hint, errorText, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <AppText variant="secondary" style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
      {Boolean(errorText) && (
        <AppText variant="secondary" tone="error" role="alert">
          {errorText}
        </AppText>
      )}
      {!errorText && Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  label: { fontWeight: "600" },
});
