import { LIMITS } from "@frontbench/shared/limits.js";
import { useState } from "react";
import { hasAnswerKey, listImportItems, selectDefaultItemIds } from "../../services/imports/importItems.js";
import { toQuestionInput } from "../../services/tests/testValues.js";

/** The teacher's choices in an import's `preview`, until applySelection writes them to `draft`. */
export function useImportSelection(draft, preview) {
  const [capacity] = useState(LIMITS.questionsPerTest - draft.values.questions.length);
  const [items, setItems] = useState(() =>
    listImportItems(
      preview,
      draft.values.questions.map((question) => toQuestionInput(question)),
    ),
  );
  const [selectedIds, setSelectedIds] = useState(() => selectDefaultItemIds(items, capacity));
  const selectedItems = items.filter((item) => selectedIds.has(item.id));
  const additions = selectedItems.filter((item) => item.status !== "keyChanged");
  const keyChanges = selectedItems.filter((item) => item.status === "keyChanged");

  function setItemSelected({ id }, isSelected) {
    setSelectedIds((ids) => new Set(isSelected ? [...ids, id] : [...ids].filter((otherId) => otherId !== id)));
  }

  return {
    items,
    capacity,
    selectedIds,
    additionCount: additions.length,
    keyChangeCount: keyChanges.length,
    setItemSelected,
    setAllSelected: (isSelected) => setSelectedIds(isSelected ? selectDefaultItemIds(items, capacity) : new Set()),
    /** `keyFields` holds any of `correct`, `correctRange` and `isMultiSelect`. */
    setAnswerKey(item, keyFields) {
      const completedItem = { ...item, question: { ...item.question, ...keyFields } };
      setItems((currentItems) => currentItems.map((other) => (other.id === item.id ? completedItem : other)));
      setItemSelected(item, hasAnswerKey(completedItem.question));
    },
    applySelection() {
      keyChanges.forEach(({ testIndex, question }) => draft.updateAnswerKey(testIndex, question));
      draft.addQuestions(additions.map((item) => item.question));
    },
  };
}
