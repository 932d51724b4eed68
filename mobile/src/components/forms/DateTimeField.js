import { useState } from "react";
import { Keyboard, Platform, View } from "react-native";
import { useAdapters } from "../../hooks/useApp.js";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { Button } from "../base/index.js";
import { Field, useFormField } from "./Field.js";
import { PickerButton } from "./PickerButton.js";

// Android's picker is a dialog with its own buttons. On iOS it is a wheel in the form that reports every turn.
const IS_DIALOG_PICKER = Platform.OS === "android";

/** The value is epoch milliseconds and is never null. `mode` is date, time or datetime. */
export function DateTimeField({ form, name, label, hint, validate, mode = "datetime", style }) {
  const { DateTimePicker } = useAdapters();
  const { t, formatDay, formatTime } = useTranslation();
  const { value, setValue, errorText } = useFormField({ form, name, validate });
  const [pickerMode, setPickerMode] = useState(null);

  function openPicker(nextPickerMode) {
    Keyboard.dismiss();
    setPickerMode(nextPickerMode);
  }

  // Android reopens its dialog whenever one of these callbacks changes.
  const closePicker = useStableCallback(() => setPickerMode(null));
  const changeValue = useStableCallback((_event, date) => {
    if (IS_DIALOG_PICKER) {
      closePicker();
    }
    setValue(new Date(date).setSeconds(0, 0));
  });

  return (
    <Field label={label} hint={hint} errorText={errorText} style={style}>
      <View style={layout.row}>
        {mode !== "time" && (
          <PickerButton
            label={label}
            text={formatDay(value)}
            icon="calendar-outline"
            onPress={() => openPicker("date")}
          />
        )}
        {mode !== "date" && (
          <PickerButton label={label} text={formatTime(value)} icon="time-outline" onPress={() => openPicker("time")} />
        )}
      </View>
      {pickerMode && (
        <DateTimePicker
          key={pickerMode}
          mode={pickerMode}
          display={IS_DIALOG_PICKER ? "default" : "spinner"}
          value={new Date(value)}
          onValueChange={changeValue}
          onDismiss={closePicker}
        />
      )}
      {pickerMode && !IS_DIALOG_PICKER && (
        <Button label={t("common.done")} variant="tinted" isCompact onPress={closePicker} />
      )}
    </Field>
  );
}
