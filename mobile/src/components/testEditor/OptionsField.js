import { LIMITS } from "@frontbench/shared/limits.js";
import { getOptionLetter, TEST_LIMITS } from "@frontbench/shared/tests.js";
import { useFieldArray } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing, tones, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Button, Icon, IconButton, Touchable } from "../base/index.js";
import { Field, SwitchRow, TextField, useFormField } from "../forms/index.js";

function AnswerToggle({ letter, isCorrect, isMultiSelect, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role={isMultiSelect ? "checkbox" : "radio"}
      aria-label={t("testEditor.markCorrect", { letter })}
      aria-checked={isCorrect}
      onPress={onPress}
      style={[styles.toggle, isMultiSelect && styles.squareToggle, isCorrect && styles.correctToggle]}
    >
      {isCorrect && <Icon name="checkmark" tone="inverse" size={14} />}
      <AppText variant="bodyStrong" tone={isCorrect ? "inverse" : "neutral"}>
        {letter}
      </AppText>
    </Touchable>
  );
}

/** Edits a question's `options`, `correct` and `isMultiSelect`, which constrain each other. `name` is "correct". */
export function OptionsField({ form, name, label, validate }) {
  const { t } = useTranslation();
  const { fields: options, append, remove } = useFieldArray({ control: form.control, name: "options" });
  const { value: correctIndexes, setValue: setCorrectIndexes, errorText } = useFormField({ form, name, validate });
  const { value: isMultiSelect, setValue: setIsMultiSelect } = useFormField({ form, name: "isMultiSelect" });

  function toggleCorrect(optionIndex) {
    if (!isMultiSelect) {
      setCorrectIndexes([optionIndex]);
    } else if (correctIndexes.includes(optionIndex)) {
      setCorrectIndexes(correctIndexes.filter((index) => index !== optionIndex));
    } else {
      setCorrectIndexes([...correctIndexes, optionIndex]);
    }
  }

  function changeIsMultiSelect(nextIsMultiSelect) {
    setIsMultiSelect(nextIsMultiSelect);
    if (!nextIsMultiSelect && correctIndexes.length > 1) {
      setCorrectIndexes([]);
    }
  }

  function removeOption(optionIndex) {
    const remainingIndexes = correctIndexes.filter((index) => index !== optionIndex);
    remove(optionIndex);
    setCorrectIndexes(remainingIndexes.map((index) => (index > optionIndex ? index - 1 : index)));
  }

  function renderOption({ id }, optionIndex) {
    const letter = getOptionLetter(optionIndex);
    const isLast = optionIndex === options.length - 1;
    const removeButton = options.length > LIMITS.minOptionsPerQuestion && (
      <IconButton
        icon="remove-circle-outline"
        label={t("testEditor.removeOption", { letter })}
        onPress={() => removeOption(optionIndex)}
      />
    );
    return (
      <View key={id} style={styles.option}>
        <AnswerToggle
          letter={letter}
          isCorrect={correctIndexes.includes(optionIndex)}
          isMultiSelect={isMultiSelect}
          onPress={() => toggleCorrect(optionIndex)}
        />
        <TextField
          form={form}
          name={`options.${optionIndex}.text`}
          aria-label={t("testEditor.option", { letter })}
          placeholder={t("testEditor.option", { letter })}
          validate={(text) => text.trim() === "" && t("testEditor.optionEmpty")}
          maxLength={TEST_LIMITS.optionTextLength}
          autoCapitalize="none"
          returnKeyType={isLast ? "done" : "next"}
          submitBehavior={isLast ? "blurAndSubmit" : "submit"}
          onSubmitEditing={isLast ? undefined : () => form.setFocus(`options.${optionIndex + 1}.text`)}
          trailing={removeButton}
          style={layout.fill}
        />
      </View>
    );
  }

  return (
    <View style={styles.options}>
      <Field label={label} errorText={errorText}>
        <View style={styles.options}>{options.map(renderOption)}</View>
      </Field>
      {options.length < LIMITS.maxOptionsPerQuestion && (
        <Button
          label={t("testEditor.addOption")}
          icon="add"
          variant="tinted"
          isCompact
          onPress={() => append({ text: "" })}
        />
      )}
      <SwitchRow
        label={t("testEditor.multiSelect")}
        hint={t("testEditor.multiSelectHint")}
        value={isMultiSelect}
        onChange={changeIsMultiSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_TARGET_SIZE + spacing.xs,
    height: TOUCH_TARGET_SIZE + spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  squareToggle: { borderRadius: radii.control },
  correctToggle: { borderColor: tones.success.color, backgroundColor: tones.success.color },
});
