// Maps the headings of a question table to the fields of a question.

import { LIMITS } from "@frontbench/shared/limits.js";
import { ApiError } from "../../errors.js";
import { normalizeHeading } from "../readTable.js";
import { parseOptionLetter, parseOptionName, parseOptionNumber } from "./answerKey.js";

// When a table has several headings of one field, the earliest in its list is read.
const HEADINGS_BY_FIELD = {
  text: ["question text", "question", "questions", "question statement", "ques", "stem", "prompt", "text", "प्रश्न"],
  answerKey: [
    "correct option",
    "correct options",
    "correct choice",
    "correct answer",
    "correct answers",
    "correct ans",
    "right answer",
    "answer key",
    "correct",
    "answer",
    "answers",
    "ans",
    "key",
    "सही उत्तर",
    "उत्तर",
  ],
  type: ["question type", "type", "प्रकार"],
  marks: ["marks", "mark", "positive marks", "max marks", "points", "अंक"],
  negative: ["negative marks", "negative mark", "negative marking", "neg marks", "negative", "penalty", "ऋणात्मक अंक"],
  subject: ["subject", "विषय"],
  topic: ["topic", "chapter", "अध्याय"],
  explanation: ["explanation", "answer explanation", "solution", "व्याख्या"],
};

/** Also drops a hint in brackets, as in "Correct answer (A/B/C/D)". */
function normalizeFieldHeading(heading) {
  return normalizeHeading(heading.replace(/\([^()]*\)\s*\*?$/, ""));
}

/** Returns the option index that `heading` names, or null. A bare "Q" or "25" is too high to be an option. */
function parseOptionHeading(heading) {
  const bareIndex = parseOptionLetter(heading) ?? parseOptionNumber(heading);
  if (bareIndex !== null) {
    return bareIndex <= LIMITS.maxOptionsPerQuestion ? bareIndex : null;
  }
  return parseOptionName(heading) ?? parseOptionName(normalizeFieldHeading(heading));
}

function findIndexes(values, expectedValue) {
  return [...values.keys()].filter((index) => values[index] === expectedValue);
}

function findFieldColumnIndexes(headings, field) {
  const normalizedHeadings = headings.map(normalizeFieldHeading);
  const match = HEADINGS_BY_FIELD[field].map(normalizeHeading).find((heading) => normalizedHeadings.includes(heading));
  return findIndexes(normalizedHeadings, match);
}

/** Options numbered from "Option 0" are refused, because their numeric keys would be read one option too early. */
export function isQuestionHeader(headings) {
  const optionIndexes = headings.map(parseOptionHeading);
  return (
    optionIndexes.includes(0) &&
    optionIndexes.includes(1) &&
    !optionIndexes.includes(-1) &&
    ["text", "answerKey"].every((field) => findFieldColumnIndexes(headings, field).length > 0)
  );
}

function getOnlyColumnIndex({ rowNumber, cells }, columnIndexes) {
  if (columnIndexes.length > 1) {
    const heading = cells[columnIndexes[1]];
    const message = `row ${rowNumber}: heading ${JSON.stringify(heading)} repeats an earlier column`;
    throw new ApiError(400, "IMPORT_COLUMN_REPEATED", message, { rowNumber, heading });
  }
  return columnIndexes[0];
}

/** Returns the column index of each field and of each option. The index of a missing column is undefined. */
export function mapQuestionColumns(header) {
  const fieldColumnIndexes = {};
  for (const field of Object.keys(HEADINGS_BY_FIELD)) {
    fieldColumnIndexes[field] = getOnlyColumnIndex(header, findFieldColumnIndexes(header.cells, field));
  }
  const optionIndexes = header.cells.map(parseOptionHeading);
  const optionColumnIndexes = Array.from({ length: Math.max(...optionIndexes) + 1 }, (_value, optionIndex) =>
    getOnlyColumnIndex(header, findIndexes(optionIndexes, optionIndex)),
  );
  const usedColumnIndexes = new Set([...Object.values(fieldColumnIndexes), ...optionColumnIndexes]);
  return { fieldColumnIndexes, optionColumnIndexes, usedColumnIndexes };
}
