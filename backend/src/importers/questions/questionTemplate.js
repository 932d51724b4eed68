import { LIMITS } from "@frontbench/shared/limits.js";
import { writeWorkbook } from "../writeWorkbook.js";

const EXAMPLES_BY_HEADING = {
  Question: ["What is the SI unit of force?", "Which of these are equal to 0.5?"],
  "Option A": ["joule", "1/2"],
  "Option B": ["newton", "5%"],
  "Option C": ["watt", "50%"],
  "Option D": ["pascal", "1/5"],
  Answer: ["B", "A,C"],
  Type: ["Single correct", "Multiple correct"],
  Marks: [4, 4],
  "Negative marks": [1, 0],
  Topic: ["Force", "Fractions"],
  Explanation: ["One newton accelerates 1 kg at 1 m/s².", ""],
};

/** The empty rows carry the Text format, so that a spreadsheet does not convert a typed "1/2" to a date. */
export function writeQuestionTemplate() {
  const rows = Array.from({ length: LIMITS.questionsPerTest }, (_value, rowIndex) =>
    Object.values(EXAMPLES_BY_HEADING).map((examples) => examples[rowIndex] ?? ""),
  );
  return writeWorkbook([{ name: "Questions", header: Object.keys(EXAMPLES_BY_HEADING), rows }]);
}
