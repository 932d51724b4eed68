// Makes a draft of a question from each row of a table.

import { findFaultCode, listDrawingMarkers, removeMarkers } from "../files/markers.js";
import { normalizeHeading } from "../headerRows.js";
import { listIgnoredHeadings } from "../readTables.js";
import { parseKeyLine, readChoiceKey } from "./answerKey.js";
import { parseOptionLabel } from "./optionLabels.js";
import { findLabels, findOptionSets } from "./optionSets.js";
import { mapQuestionColumns } from "./questionColumns.js";

// `pattern` matches the normalized Type cell. Without `isMultiSelect`, the size of the answer key decides.
const QUESTION_TYPES = [
  { pattern: /^$/ },
  { pattern: /^(mcqs?|mc|multi(ple)?choice(question)?|objective)$/, kind: "choice" },
  { pattern: /^(scq|radio|(mcq)?single(choice|correct|select|answer)?)$/, kind: "choice", isMultiSelect: false },
  {
    pattern: /^(msq|checkbox|(mcq)?multi(ple)?(correct|select|answers?|response)?)$/,
    kind: "choice",
    isMultiSelect: true,
  },
  { pattern: /^(true(or)?false|tf|boolean)$/, kind: "choice", isMultiSelect: false, defaultOptions: ["True", "False"] },
  { pattern: /^(numeric(al)?|integer|number|nat|nvq)(value|answer)?(type)?$/, kind: "numeric" },
];
const PICTURE_HEADING_PATTERN = /image|img|picture|figure|diagram|चित्र/i;
const NO_PENALTY_PATTERN = /^(?:[-–—]|no|nil|none|n\/?a)$/i;
const MARKING_PATTERN = /^(.*?)(?: ?marks?)?(?: ?[/,] ?([-−–].+))?$/is;
const FORMULA_ERROR_PATTERN = /^#(?:REF!|VALUE!|NAME\?|DIV\/0!|NUM!|N\/A|ERROR!)$/;
const CLOSING_OPTION_PATTERN = /^(?:(?:all|none) of|both|neither)\b|^(?:all|none)$|^(?:इनमें से|उपर्युक्त|उपरोक्त)/i;
const OPTION_COLLATOR = new Intl.Collator("en", { numeric: true });

function findLastOptionSet(texts) {
  return findOptionSets(texts.map((text) => ({ text, labels: findLabels(text) }))).at(-1);
}

/** Removes the labels from "(a) Mars" and "(b) Jupiter", when every option has its own. */
function removeOptionLabels(options) {
  const labels = options.map((option) => findLabels(option)[0]);
  const texts = options.map((option, index) => option.slice(labels[index]?.endOffset).trim());
  const isOwnLabel = (label, index) =>
    label?.startOffset === 0 &&
    "().".includes(label.form || " ") &&
    parseOptionLabel(label.label) === index &&
    texts[index] !== "";
  return labels.every(isOwnLabel) ? texts : options;
}

/** Returns {text, options} for a cell that holds a question with its labelled options. */
function splitQuestionCell(cell) {
  const lines = cell.split("\n").map((line) => line.trim());
  const optionSet = findLastOptionSet(lines);
  if (optionSet?.strayLineIndex !== undefined) {
    const fault = { code: "OPTION_LINE_INVALID", message: "option label is repeated or out of sequence" };
    return { text: cell, options: [], fault };
  }
  if (!optionSet || optionSet.endLineIndex < lines.length - 1) {
    return { text: cell, options: [] };
  }
  const { options, alphabet, startLineIndex, startOffset } = optionSet;
  const text = [...lines.slice(0, startLineIndex), lines[startLineIndex].slice(0, startOffset)].join("\n").trim();
  return { text, options, alphabet, hasPrintedLabels: true };
}

/** A drawing on an option's or the explanation's cell belongs to it, and any other on the row to the question. */
function addDrawings({ cells, drawings }, { fieldColumnIndexes, optionColumnIndexes, usedColumnIndexes }) {
  // A Word table has its markers in the cells' texts.
  const unusedCellDrawings = cells.flatMap((cell, columnIndex) =>
    usedColumnIndexes.includes(columnIndex) ? [] : listDrawingMarkers(cell).map((marker) => ({ columnIndex, marker })),
  );
  const ownerIndexes = [fieldColumnIndexes.explanation, ...optionColumnIndexes];
  const markedCells = [...cells];
  for (const { columnIndex, marker } of [...drawings, ...unusedCellDrawings]) {
    markedCells[ownerIndexes.includes(columnIndex) ? columnIndex : fieldColumnIndexes.text] += marker;
  }
  return markedCells;
}

function readContent(texts, { kind, defaultOptions }) {
  const { optionCells } = texts;
  const options = optionCells.slice(0, optionCells.findLastIndex((cell) => cell !== "") + 1);
  if (kind === "numeric") {
    return { text: texts.text, options: [] };
  }
  if (options.length > 0 || defaultOptions) {
    return { text: texts.text, options: options.length > 0 ? removeOptionLabels(options) : defaultOptions };
  }
  const content = splitQuestionCell(`${texts.text}\n${texts.options}`.trim());
  return texts.options === "" ? content : { ...content, kind: "choice" };
}

/**
 * Returns {optionCells, answerKey} for a correct answer and its wrong ones. They are sorted, so that the key is not
 * always the first option, and a second import of the file gives the same order.
 */
function sortAnswerCells([correctCell, ...wrongCells]) {
  const compareOptions = (left, right) =>
    CLOSING_OPTION_PATTERN.test(left) - CLOSING_OPTION_PATTERN.test(right) || OPTION_COLLATOR.compare(left, right);
  const optionCells = [correctCell, ...wrongCells.filter((cell) => cell !== "")].sort(compareOptions);
  return optionCells.length > 1
    ? { optionCells, answerKey: `Option ${optionCells.indexOf(correctCell) + 1}` }
    : { optionCells: [], answerKey: correctCell };
}

/** Returns the text of each field, and `optionCells`. */
function readTexts(row, columns) {
  const cells = addDrawings(row, columns);
  const getCell = (columnIndex) => cells[columnIndex] ?? "";
  const fieldEntries = Object.entries(columns.fieldColumnIndexes).map(([field, index]) => [field, getCell(index)]);
  const optionCells = columns.optionColumnIndexes.map(getCell);
  return {
    ...Object.fromEntries(fieldEntries),
    ...(columns.isKeyAnOption ? sortAnswerCells(optionCells) : { optionCells }),
  };
}

/** The marks cell may hold both values, as in "+4/-1". */
function readMarks(texts) {
  const [, marksText, pairedNegativeText] = MARKING_PATTERN.exec(texts.marks);
  const negativeText = (texts.negative || pairedNegativeText)?.replace(NO_PENALTY_PATTERN, "0");
  return { marksText, negativeText };
}

/** In a CSV row with one option too few, the key is under the last option's heading. */
function isKeyShifted(options, keyText) {
  const isLetter = (text) => parseOptionLabel(text, ["latin"]) !== null;
  const isKeyOfEarlierOptions = (option, index) =>
    index >= 2 && readChoiceKey(option, { options: options.slice(0, index) }).readings.length > 0;
  return !isLetter(keyText) && options.some(isKeyOfEarlierOptions);
}

function findRowFault(row, { header, optionColumnIndexes, usedColumnIndexes }, { texts, questionType, options }) {
  // A note beside a sheet's table is harmless, but a cell right after the last option may be one more.
  const nextOptionIndex = optionColumnIndexes.at(-1) + 1;
  const hasUnheadedOption = Boolean(row.cells[nextOptionIndex]) && !header.cells[nextOptionIndex];
  const usedCells = row.cells.filter((_cell, columnIndex) => usedColumnIndexes.includes(columnIndex));
  const markerCode = findFaultCode(
    [texts.answerKey, texts.type, texts.marks, texts.negative, texts.subject, texts.topic].join(""),
  );
  const faults = [
    row.isHidden && ["ROW_HIDDEN", "row is hidden or filtered out"],
    (row.hasExtraCells || hasUnheadedOption) && ["EXTRA_CELLS", "row has more cells than the header row"],
    row.hasMissingCells &&
      isKeyShifted(options, texts.answerKey) && ["MISSING_CELLS", "row has fewer cells than the header row"],
    markerCode && [markerCode, "row has a cell that cannot be converted to text"],
    !questionType && [
      "QUESTION_TYPE_UNSUPPORTED",
      `type ${JSON.stringify(texts.type)} is not a choice or numeric type`,
    ],
    // A spreadsheet converts "1/2" to a date and "3:4" to a time, and the typed text cannot be recovered.
    row.dateColumnIndexes.some((index) => usedColumnIndexes.includes(index)) && [
      "CELL_IS_DATE",
      "row has a date or time cell where text is expected",
    ],
    usedCells.some((cell) => FORMULA_ERROR_PATTERN.test(cell)) &&
      !/error/i.test(texts.text) && ["FORMULA_ERROR", "row has a cell that shows a formula error"],
  ];
  const [code, message] = faults.find(Boolean) ?? [];
  return code && { code, message };
}

function createDraft(row, columns) {
  const texts = readTexts(row, columns);
  const questionType = QUESTION_TYPES.find(({ pattern }) => pattern.test(normalizeHeading(texts.type)));
  const content = readContent(texts, questionType ?? {});
  const namesPicture = columns.pictureColumnIndexes.some((index) =>
    /[./#]/.test(row.cells[index].replace(/^n\/a$/i, "")),
  );
  const isOptionText = content.options.includes(texts.answerKey);
  return {
    location: row.location,
    alphabet: columns.alphabet,
    kind: questionType?.kind ?? (columns.hasUnknownColumns ? "choice" : undefined),
    isMultiSelect: questionType?.isMultiSelect,
    ...content,
    keys: [{ text: (isOptionText ? null : parseKeyLine(texts.answerKey)?.text) || texts.answerKey }],
    ...readMarks(texts),
    subject: removeMarkers(texts.subject),
    topic: removeMarkers(texts.topic),
    explanation: texts.explanation,
    warningCode: namesPicture ? "PICTURE_MISSING" : undefined,
    fault: findRowFault(row, columns, { texts, questionType, options: content.options }) ?? content.fault,
  };
}

/** A sheet often has rows that hold only a serial number or prefilled marks. */
function hasQuestionContent({ text, options, keys }) {
  return text !== "" || options.length > 0 || keys[0].text !== "";
}

/** A key of 0 that is no option's text suggests that the table counts its options from 0, so no position is certain. */
function markZeroBasedKeys(drafts) {
  const isPosition = (item, options) => /^\d$/.test(item) && Number(item) <= options.length;
  const listItems = (draft) => draft.keys[0].text.split(/[,;|] ?/);
  const positionDrafts = new Set(
    drafts.filter(
      (draft) => draft.options.length > 0 && listItems(draft).every((item) => isPosition(item, draft.options)),
    ),
  );
  const hasZeroKey = (draft) =>
    listItems(draft).includes("0") && readChoiceKey(draft.keys[0].text, draft).readings.length === 0;
  if (positionDrafts.size < 2 || ![...positionDrafts].some(hasZeroKey)) {
    return drafts;
  }
  const keyFault = {
    code: "ANSWER_KEY_AMBIGUOUS",
    message: 'answer key may be 0-based, because a row has the key "0"',
  };
  return drafts.map((draft) => (positionDrafts.has(draft) ? { ...draft, keyFault } : draft));
}

/** Under one "Options" heading, each option may have a row, whose other cells are empty or merged with those above. */
function joinOptionRows(rows, optionsIndex) {
  const joinedRows = [];
  for (const row of rows) {
    const firstRow = joinedRows.at(-1);
    const [firstLabel] = findLabels(row.cells[optionsIndex] ?? "");
    const isLaterOption = firstLabel?.startOffset === 0 && parseOptionLabel(firstLabel.label) > 0;
    const isShared = (cell, index) => index === optionsIndex || cell === "" || cell === firstRow.cells[index];
    if (firstRow && isLaterOption && !row.isHidden && row.drawings.length === 0 && row.cells.every(isShared)) {
      firstRow.cells[optionsIndex] += `\n${row.cells[optionsIndex]}`;
    } else {
      joinedRows.push({ ...row, cells: [...row.cells] });
    }
  }
  return joinedRows;
}

/** Returns {drafts, ignoredHeadings} for a table from findTables. */
export function readQuestionTable({ header, rows }) {
  const mapping = mapQuestionColumns(header);
  const ignoredHeadings = listIgnoredHeadings(header, mapping.usedColumnIndexes);
  // Options under headings that are not recognized must not turn the key "2" into a numerical answer.
  const hasUnknownColumns = mapping.optionColumnIndexes.length === 0 && ignoredHeadings.length > 1;
  const pictureColumnIndexes = [...header.cells.keys()].filter(
    (index) => PICTURE_HEADING_PATTERN.test(header.cells[index]) && !mapping.usedColumnIndexes.includes(index),
  );
  const columns = { ...mapping, header, hasUnknownColumns, pictureColumnIndexes };
  const drafts = joinOptionRows(rows, mapping.fieldColumnIndexes.options).map((row) => createDraft(row, columns));
  return {
    drafts: markZeroBasedKeys(drafts.filter(hasQuestionContent)),
    ignoredHeadings,
  };
}
