import { useState } from "react";
import { findNextSlotIndex, insertFormulaForm } from "../../services/tests/formulaForms.js";

const INITIAL_CURSOR = { name: "text", selection: null, isForced: false };

/** Tracks the cursor across the text fields of a question's `form`, so that one row of forms serves them all. */
export function useFormulaInput(form) {
  const [trackedCursor, setCursor] = useState(INITIAL_CURSOR);
  // The field of a removed option has no value.
  const { name, selection } = form.getValues(trackedCursor.name) === undefined ? INITIAL_CURSOR : trackedCursor;
  const getSelection = (text) => selection ?? { start: text.length, end: text.length };
  const nextSlotIndex = findNextSlotIndex(form.getValues(name), getSelection(form.getValues(name)).end);

  function moveCursor(index) {
    form.setFocus(name);
    setCursor({ name, selection: { start: index, end: index }, isForced: true });
  }

  return {
    getInputProps: (fieldName) => ({
      // Android's keyboards misplace a cursor that is always controlled, so it is set only until the next movement.
      selection: trackedCursor.isForced && fieldName === name ? selection : undefined,
      onFocus: () =>
        setCursor((cursor) => (cursor.name === fieldName ? cursor : { ...INITIAL_CURSOR, name: fieldName })),
      onChange: () => setCursor((cursor) => ({ ...cursor, isForced: false })),
      onSelectionChange({ nativeEvent }) {
        const nextCursor = { name: fieldName, selection: nativeEvent.selection, isForced: false };
        // A field also reports a selection when its text is first set, without having the focus.
        setCursor((cursor) => (cursor.name === fieldName ? nextCursor : cursor));
      },
    }),

    insertForm(formulaForm) {
      const previousText = form.getValues(name);
      const { text, cursorIndex } = insertFormulaForm(previousText, getSelection(previousText), formulaForm);
      form.setValue(name, text, { shouldValidate: form.formState.isSubmitted });
      moveCursor(cursorIndex);
    },

    /** Null while the cursor is outside a formula. */
    moveToNextSlot: nextSlotIndex === null ? null : () => moveCursor(nextSlotIndex),
  };
}
