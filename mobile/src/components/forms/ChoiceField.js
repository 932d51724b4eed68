import { useState } from "react";
import { Keyboard } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, ChipGroup, Sheet } from "../base/index.js";
import { Field, useFormField } from "./Field.js";
import { PickerButton } from "./PickerButton.js";

const MAX_INLINE_OPTION_COUNT = 8;

function SheetChoice({ label, options, value, onChange, isMultiple }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = isMultiple ? value : [value];
  const selectedLabels = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function changeValue(nextValue) {
    onChange(nextValue);
    setIsOpen(isMultiple);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={selectedLabels.join(", ") || t("form.choose")}
        icon="chevron-down"
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ChipGroup options={options} value={value} onChange={changeValue} isMultiple={isMultiple} />
        {isMultiple && <Button label={t("common.done")} onPress={() => setIsOpen(false)} />}
      </Sheet>
    </>
  );
}

/** A few options are chips; more open in a sheet. Each of `options` is {value, label}. */
export function ChoiceField({ form, name, label, hint, isRequired, validate, options, isMultiple = false }) {
  const { value, setValue, errorText } = useFormField({ form, name, isRequired, validate });
  const Choice = options.length > MAX_INLINE_OPTION_COUNT ? SheetChoice : ChipGroup;
  return (
    <Field label={label} hint={hint} errorText={errorText}>
      <Choice label={label} options={options} value={value} onChange={setValue} isMultiple={isMultiple} />
    </Field>
  );
}
