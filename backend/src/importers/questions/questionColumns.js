// Maps the headings of a question table to the fields of a question.

import { normalizeHeading } from "../headerRows.js";
import { createRepeatedColumnError } from "../readTables.js";
import { ALPHABETS, parseOptionLabel, parseOptionName } from "./optionLabels.js";

const MARKS = "(?:marks?|marking|points?|score|grade|weight(?:age)?)";
const RIGHT = "(?:positive|pos|plus|correct|right)";
const WRONG = "(?:negative|neg|minus|wrong|incorrect|penalty|deduct(?:ed|ion)?)";

// Each source matches a normalized heading. When a table has several headings of one field, the earliest source wins.
const HEADING_SOURCES_BY_FIELD = {
  text: [
    "questiontext",
    "question(?:statement|title|name|body|english|en)",
    "(?:mcq|quiz)?questions?",
    "ques|stem|prompt|text|प्रश्न|सवाल",
  ],
  answerKey: [
    "(?:correct|right)(?:options?|opt|choices?)(?:no|number|letter)?|सहीविकल्प",
    "(?:correct|right)(?:answers?|ans)",
    "answerkey",
    "correct",
    "answers?|ans|(?:सही)?उत्तर",
    "key",
  ],
  options: ["options|choices|विकल्प"],
  type: ["questiontype", "type|प्रकार"],
  marks: [
    `${RIGHT}${MARKS}|${MARKS}(?:for|if|per)?${RIGHT}(?:answer)?|positive|धनात्मकअंक`,
    `(?:max(?:imum)?|default|question)?(?:marks?|points?)(?:perquestion)?|अंक`,
    "score|weight(?:age)?",
  ],
  negative: [
    `${WRONG}(?:answer)?${MARKS}|${MARKS}(?:for|if|per)?${WRONG}(?:answer)?|(?:ऋणात्मक|नकारात्मक)अंकन?`,
    "negative|neg|penalty|deduction",
  ],
  subject: ["subject(?:name)?|विषय"],
  topic: ["topic(?:name)?", "chapter(?:name)?|अध्याय"],
  explanation: ["(?:answer)?explanation|व्याख्या", "solution(?:text)?|हल"],
};
const HEADING_PATTERNS = Object.entries(HEADING_SOURCES_BY_FIELD).flatMap(([field, sources]) =>
  sources.map((source) => ({ field, pattern: new RegExp(`^(?:${source})$`) })),
);
const WRONG_ANSWER_PATTERN =
  /^(?:(?:wrong|incorrect|गलत)(?:answer|ans|option|choice|उत्तर|विकल्प|(?=\d))|distract[oe]r)[\da-e]?$/;

/** Drops a hint, as in "Correct answer (A/B/C/D)" or "Answer 1 - max 75 characters". */
function removeHint(heading) {
  return heading.replace(/(?<=\S)\s*(?:\([^()]*\)|\s[-–]\s|\*).*$/s, "");
}

/** The sign in "Marks (+)" or "-ve marks" decides the field, so it becomes a word. */
function spellSigns(heading) {
  return heading.replace(/(?<=^|[\s(])(?:(\+)|[-−–]) ?(?:ve\b|(?=\)|$|marks?))(?!.*\/)/i, (_match, plus) =>
    plus ? "positive" : "negative",
  );
}

/** Returns the index in HEADING_PATTERNS of the pattern that `heading` matches, or -1. */
function findPatternIndex(heading) {
  const indexes = [spellSigns(heading), spellSigns(removeHint(heading))]
    .map(normalizeHeading)
    .map((text) => HEADING_PATTERNS.findIndex(({ pattern }) => pattern.test(text)));
  return indexes.find((index) => index !== -1) ?? -1;
}

function parseOptionHeading(heading, alphabets) {
  const name = removeHint(heading).replace(/[\s_]*(?:text|english|en)$/i, "");
  return (
    parseOptionLabel(heading, alphabets) ?? parseOptionName(heading, alphabets) ?? parseOptionName(name, alphabets)
  );
}

function findIndexes(values, expectedValue) {
  return [...values.keys()].filter((index) => values[index] === expectedValue);
}

/** Returns the column indexes that each field and each option has. More than one is a repeat. */
function findColumns(headings) {
  const hasRomanLabels = headings.some((heading) => parseOptionHeading(heading, ["roman"]) === 1);
  const alphabets = ALPHABETS.filter((alphabet) => (alphabet === "roman") === hasRomanLabels);
  const patternIndexes = headings.map(findPatternIndex);
  const optionIndexes = headings.map((heading) => parseOptionHeading(heading, alphabets));
  const findField = (field) => {
    const ownIndexes = patternIndexes.filter(
      (index, columnIndex) => HEADING_PATTERNS[index]?.field === field && optionIndexes[columnIndex] === null,
    );
    return findIndexes(patternIndexes, Math.min(...ownIndexes));
  };
  const fields = Object.fromEntries(Object.keys(HEADING_SOURCES_BY_FIELD).map((field) => [field, findField(field)]));
  const options = Array.from(
    { length: Math.max(-1, ...optionIndexes.filter((index) => index !== null)) + 1 },
    (_value, optionIndex) => findIndexes(optionIndexes, optionIndex),
  );
  const wrongAnswers = [...headings.keys()]
    .filter((index) => WRONG_ANSWER_PATTERN.test(normalizeHeading(removeHint(headings[index]))))
    .map((index) => [index]);
  const isKeyAnOption = options.length === 0 && wrongAnswers.length > 0;
  return {
    alphabet: alphabets[0],
    fields,
    options: isKeyAnOption ? [fields.answerKey, ...wrongAnswers] : options,
    isKeyAnOption,
  };
}

function hasOptionColumns({ options }) {
  return options[0]?.length > 0 && options[1]?.length > 0;
}

/** Whether the table has columns for both the options and the key. A paper's answer grid has only one of the two. */
export function hasOptionAndKeyColumns(headings) {
  const columns = findColumns(headings);
  return hasOptionColumns(columns) && columns.fields.answerKey.length > 0;
}

/** Returns 0 for a row that is no header. "Option 0" is refused, because its keys would be read one option too early. */
export function countQuestionColumns(headings) {
  const columns = findColumns(headings);
  const { text, answerKey, options } = columns.fields;
  const isZeroBased = headings.some((heading) => /^(?:option|opt|choice|answer)?0$/.test(normalizeHeading(heading)));
  const isHeader =
    text.length > 0 && (hasOptionColumns(columns) || options.length > 0 || answerKey.length > 0) && !isZeroBased;
  return isHeader
    ? [...Object.values(columns.fields), ...columns.options].filter((indexes) => indexes.length > 0).length
    : 0;
}

function getOnlyColumnIndex({ rowNumber, cells }, columnIndexes) {
  if (columnIndexes.length > 1) {
    throw createRepeatedColumnError(rowNumber, cells[columnIndexes[1]]);
  }
  return columnIndexes[0];
}

/**
 * Returns the column index of each field and of each option. The index of a missing column is undefined.
 * With `isKeyAnOption`, the options are the "Correct answer" column and then the "Wrong answer" columns.
 */
export function mapQuestionColumns(header) {
  const { alphabet, fields, options, isKeyAnOption } = findColumns(header.cells);
  const fieldEntries = Object.entries(fields).map(([field, indexes]) => [field, getOnlyColumnIndex(header, indexes)]);
  const fieldColumnIndexes = Object.fromEntries(fieldEntries);
  const optionColumnIndexes = options.map((indexes) => getOnlyColumnIndex(header, indexes));
  const usedColumnIndexes = [...Object.values(fieldColumnIndexes), ...optionColumnIndexes];
  return { alphabet, fieldColumnIndexes, optionColumnIndexes, usedColumnIndexes, isKeyAnOption };
}
