import { isValidMarks, isValidNegativeMarks, TEST_LIMITS } from "@frontbench/shared/tests/tests.js";
import { toDefaultMarksInput } from "./testValues.js";

function isValidDuration(text) {
  return /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= TEST_LIMITS.durationMin;
}

const DETAIL_RULES = [
  { field: "title", textKey: "form.required", isMet: ({ title }) => title.trim() !== "" },
  { field: "batchId", textKey: "form.required", isMet: ({ batchId }) => batchId !== null },
  { field: "subject", textKey: "form.required", isMet: ({ subject }) => subject !== null },
  { field: "closesAt", textKey: "testEditor.closesTooEarly", isMet: ({ opensAt, closesAt }) => closesAt > opensAt },
  {
    field: "durationMin",
    textKey: "testEditor.durationInvalid",
    isMet: ({ durationMin }) => isValidDuration(durationMin),
  },
  {
    field: "defaultMarks",
    textKey: "questionErrors.MARKS_INVALID",
    isMet: (values) => isValidMarks(toDefaultMarksInput(values).defaultMarks),
  },
  {
    field: "defaultNegative",
    textKey: "questionErrors.NEGATIVE_MARKS_INVALID",
    isMet: (values) => isValidNegativeMarks(toDefaultMarksInput(values).defaultNegative),
  },
];

/** Returns a {field, textKey} for each rule that the editor's `values` break, other than those of questions. */
export function findDetailViolations(values) {
  return DETAIL_RULES.filter((rule) => !rule.isMet(values));
}
