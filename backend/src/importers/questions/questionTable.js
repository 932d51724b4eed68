// Reads one question from each row of an XLSX or CSV table.

import { parseMarks, parseNegativeMarks } from "@frontbench/shared/tests.js";
import { normalizeHeading } from "../readTable.js";
import { findReadings, parseOptionNumber } from "./answerKey.js";
import { createErrorEntry, createQuestionEntry } from "./importEntries.js";
import { mapQuestionColumns } from "./questionColumns.js";

// `pattern` matches the normalized Type cell. Without `isMultiSelect`, the size of the answer key decides.
const QUESTION_TYPES = [
  { pattern: /^(|mcqs?|mc|multi(ple)?choice(question)?|objective)$/ },
  { pattern: /^(scq|radio|(mcq)?single(choice|correct|select|answer)?)$/, isMultiSelect: false },
  { pattern: /^(msq|checkbox|(mcq)?multi(ple)?(correct|select|answers?|response)?)$/, isMultiSelect: true },
  { pattern: /^(true(or)?false|tf|boolean)$/, isMultiSelect: false, defaultOptions: ["True", "False"] },
];

// One key of 0 may be a typing error; more suggest that the file numbers its options from 0.
const ZERO_BASED_KEY_COUNT = 2;

/** Returns the row's texts by field, with its question type, its options and the readings of its answer key. */
function parseRow(row, { fieldColumnIndexes, optionColumnIndexes, usedColumnIndexes }) {
  const getCell = (columnIndex) => row.cells[columnIndex] ?? "";
  const texts = Object.fromEntries(Object.entries(fieldColumnIndexes).map(([field, index]) => [field, getCell(index)]));
  const questionType = QUESTION_TYPES.find(({ pattern }) => pattern.test(normalizeHeading(texts.type)));
  const optionCells = optionColumnIndexes.map(getCell);
  const optionCount = optionCells.findLastIndex((cell) => cell !== "") + 1;
  const options = optionCount > 0 ? optionCells.slice(0, optionCount) : (questionType?.defaultOptions ?? []);
  return {
    ...texts,
    rowNumber: row.rowNumber,
    hasExtraCells: row.hasExtraCells,
    hasDateCell: row.dateColumnIndexes.some((columnIndex) => usedColumnIndexes.has(columnIndex)),
    questionType,
    options,
    readings: findReadings(texts.answerKey, options),
  };
}

/** A sheet often has rows that hold only a serial number or prefilled marks. */
function hasQuestionContent({ text, options, answerKey }) {
  return text !== "" || options.length > 0 || answerKey !== "";
}

function createRowEntry(row, { defaultMarks, defaultNegative }, mayBeZeroBased) {
  if (row.hasExtraCells) {
    return createErrorEntry(row, "EXTRA_CELLS", "row has more cells than the header row");
  }
  if (!row.questionType) {
    return createErrorEntry(row, "QUESTION_TYPE_UNSUPPORTED", `type ${JSON.stringify(row.type)} is not a choice type`);
  }
  // A spreadsheet converts "1/2" to a date and "3:4" to a time, and the typed text cannot be recovered.
  if (row.hasDateCell) {
    return createErrorEntry(row, "CELL_IS_DATE", "row has a date or time cell where text is expected");
  }
  if (mayBeZeroBased && row.readings.flat().includes(parseOptionNumber(row.answerKey))) {
    const message = `answer key "${row.answerKey}" may be 0-based, because other rows have the key "0"`;
    return createErrorEntry(row, "ANSWER_KEY_AMBIGUOUS", message);
  }
  const fields = {
    text: row.text,
    options: row.options,
    isMultiSelect: row.questionType.isMultiSelect,
    marks: row.marks === "" ? defaultMarks : parseMarks(row.marks),
    negative: row.negative === "" ? defaultNegative : parseNegativeMarks(row.negative),
    subject: row.subject || null,
    topic: row.topic || null,
    explanation: row.explanation || null,
  };
  const answerKey = { rowNumber: row.rowNumber, text: row.answerKey, readings: row.readings };
  return createQuestionEntry(row.rowNumber, fields, answerKey);
}

/** Returns {entries, ignoredHeadings} for a table from findTable. */
export function readQuestionTable({ header, rows }, defaults) {
  const columns = mapQuestionColumns(header);
  const parsedRows = rows.map((row) => parseRow(row, columns)).filter(hasQuestionContent);
  const zeroKeyCount = parsedRows.filter((row) => row.answerKey === "0" && row.readings.length === 0).length;
  return {
    entries: parsedRows.map((row) => createRowEntry(row, defaults, zeroKeyCount >= ZERO_BASED_KEY_COUNT)),
    ignoredHeadings: header.cells.filter((heading, index) => heading !== "" && !columns.usedColumnIndexes.has(index)),
  };
}
