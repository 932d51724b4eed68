import { LIMITS } from "@frontbench/shared/limits.js";
import { getOptionLetter, TEST_LIMITS } from "@frontbench/shared/tests/tests.js";
import { useFieldArray, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { findIdenticalOptions } from "../../services/tests/testValues.js";
import { layout, spacing } from "../../theme/index.js";
import { Banner, Button } from "../base/index.js";
import { Field, SwitchRow, useFormField } from "../forms/index.js";
import { AnswerToggle, toggleCorrectIndex } from "./AnswerToggle.js";
import { ContentField } from "./ContentField.js";

function IdenticalOptionsWarning({ form }) {
  const { t } = useTranslation();
  const options = useWatch({ control: form.control, name: "options" });
  const [first, second] = findIdenticalOptions({ ...form.getValues(), options })?.map(getOptionLetter) ?? [];
  return first ? <Banner tone="warning" text={t("testEditor.identicalOptions", { first, second })} /> : null;
}

/** Edits a question's `options`, `correct` and `isMultiSelect`, which constrain each other. `name` is "correct". */
export function OptionsField({ editor, name, label, validate }) {
  const { t } = useTranslation();
  const { form } = editor;
  const { fields: options, append, remove } = useFieldArray({ control: form.control, name: "options" });
  const { value: correct, setValue: setCorrect, errorText } = useFormField({ form, name, validate });
  const { value: isMultiSelect, setValue: setIsMultiSelect } = useFormField({ form, name: "isMultiSelect" });

  function changeIsMultiSelect(nextIsMultiSelect) {
    setIsMultiSelect(nextIsMultiSelect);
    if (!nextIsMultiSelect && correct.length > 1) {
      setCorrect([]);
    }
  }

  function removeOption(optionIndex) {
    const remainingIndexes = correct.filter((index) => index !== optionIndex);
    remove(optionIndex);
    setCorrect(remainingIndexes.map((index) => (index > optionIndex ? index - 1 : index)));
  }

  function renderOption({ id }, optionIndex) {
    const letter = getOptionLetter(optionIndex);
    const title = t("question.option", { letter });
    const isLast = optionIndex === options.length - 1;
    const removal = {
      label: t("testEditor.removeOption", { letter }),
      disabled: options.length <= LIMITS.minOptionsPerQuestion,
      onPress: () => removeOption(optionIndex),
    };
    return (
      <View key={id} style={styles.option}>
        <AnswerToggle
          letter={letter}
          label={t("testEditor.markCorrect", { letter })}
          isCorrect={correct.includes(optionIndex)}
          isMultiSelect={isMultiSelect}
          onPress={() => setCorrect(toggleCorrectIndex({ correct, isMultiSelect }, optionIndex))}
        />
        <ContentField
          editor={editor}
          name={`options.${optionIndex}.text`}
          imageName={`options.${optionIndex}.image`}
          title={title}
          placeholder={title}
          validate={(text, question) =>
            text.trim() === "" && !question.options[optionIndex].image && t("testEditor.optionEmpty")
          }
          removal={removal}
          maxLength={TEST_LIMITS.optionTextLength}
          autoCapitalize="none"
          returnKeyType={isLast ? "done" : "next"}
          submitBehavior={isLast ? "blurAndSubmit" : "submit"}
          onSubmitEditing={isLast ? undefined : () => form.setFocus(`options.${optionIndex + 1}.text`)}
          style={layout.fill}
          inputStyle={styles.optionInput}
        />
      </View>
    );
  }

  return (
    <View style={styles.options}>
      <Field label={label} errorText={errorText}>
        <View style={styles.options}>{options.map(renderOption)}</View>
      </Field>
      <IdenticalOptionsWarning form={form} />
      {options.length < LIMITS.maxOptionsPerQuestion && (
        <Button
          label={t("testEditor.addOption")}
          icon="add"
          variant="tinted"
          isCompact
          onPress={() => append({ text: "", image: null })}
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
  // One line high, and it grows with its text.
  optionInput: { minHeight: 48 },
});
