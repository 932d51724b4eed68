import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, radii, spacing, tones, TOUCH_TARGET_SIZE, typography } from "../../theme/index.js";
import { IconButton } from "../base/index.js";
import { Field, useFormField } from "./Field.js";

/** A styled TextInput for use outside a form, such as a search box. `label` is read by screen readers. */
export function TextBox({ label, hasError = false, style, ...props }) {
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textCaption}
      maxFontSizeMultiplier={1.6}
      style={[styles.input, props.multiline && styles.multiline, hasError && styles.invalid, style]}
      {...props}
    />
  );
}

/** Other props go to the TextInput. `trailing` is a button inside the box. */
export function TextField({ form, name, label, hint, isRequired, validate, trailing, style, ...inputProps }) {
  const { value, setValue, setInput, errorText } = useFormField({ form, name, isRequired, validate });
  return (
    <Field label={label} hint={hint} errorText={errorText} style={style}>
      <View style={styles.box}>
        <TextBox
          ref={setInput}
          label={label}
          value={value}
          onChangeText={setValue}
          hasError={Boolean(errorText)}
          style={trailing && styles.inputWithTrailing}
          {...inputProps}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

export function PasswordField(props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? "eye-off-outline" : "eye-outline"}
      label={t(isVisible ? "form.hideText" : "form.showText")}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField secureTextEntry={!isVisible} autoCapitalize="none" autoCorrect={false} trailing={toggle} {...props} />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 104, textAlignVertical: "top" },
  invalid: { borderColor: tones.error.color },
  box: { justifyContent: "center" },
  inputWithTrailing: { paddingRight: TOUCH_TARGET_SIZE },
  trailing: { position: "absolute", right: 0 },
});
