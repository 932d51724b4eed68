import { ApiError } from "../../errors.js";
import { FAULT_MARKERS } from "../files/markers.js";
import { readImportFile } from "../files/readImportFile.js";
import { joinSheetRows } from "../papers/sheetText.js";
import { readPaper } from "../papers/readPaper.js";
import { assertRowCount, createHeaderNotFoundError, findTables } from "../readTables.js";
import { createEntry } from "./importEntries.js";
import { countQuestionColumns, hasOptionAndKeyColumns } from "./questionColumns.js";
import { extractPictures } from "./questionPictures.js";
import { readQuestionTable } from "./questionTable.js";
import { hasVerticalTables, transposeVerticalTables } from "./verticalTables.js";

/** A paper's answer grid also has a header, such as "Question" and "Answer", but its questions come before it. */
function isQuestionTable({ header, titleRows }) {
  return (
    hasOptionAndKeyColumns(header.cells) ||
    !readPaper(joinSheetRows(titleRows)).drafts.some((draft) => draft.options.length > 0)
  );
}

function readPaperFile({ text, sheets }) {
  const paperText = text ?? joinSheetRows(sheets.flatMap((sheet) => sheet.rows));
  const paper = readPaper(paperText);
  const lines = paperText.split("\n");
  // A numbered line of several cells is the row of a table whose headings are unknown.
  const isNumberedText = ({ location: { questionNumber, rowNumber } }) =>
    questionNumber !== undefined && lines[rowNumber - 1].split("\t").length <= 2;
  if (paper.drafts.some((draft) => draft.options.some(Boolean) || draft.keys.length > 0 || isNumberedText(draft))) {
    return paper;
  }
  if (paperText.includes(FAULT_MARKERS.FONT_UNREADABLE)) {
    throw new ApiError(415, "FONT_UNREADABLE", "file is typed in a font that does not use Unicode");
  }
  throw createHeaderNotFoundError(
    '"Question", "A", "B" and "Answer" columns, and no question has a number, options or a key',
  );
}

/** The text between the tables may hold questions too. */
function readVerticalTables(rows) {
  const { table, otherRows } = transposeVerticalTables(rows);
  const { drafts, ignoredHeadings } = readQuestionTable(table);
  const paper = readPaper(joinSheetRows(otherRows));
  return { drafts: [...drafts, ...paper.drafts], ignoredHeadings, skippedTexts: paper.skippedTexts };
}

function readDrafts(file) {
  const documentRows = file.sheets?.find((sheet) => sheet.name === undefined)?.rows ?? [];
  if (hasVerticalTables(documentRows)) {
    return readVerticalTables(documentRows);
  }
  const { tables, unreadSheetNames } = findTables(file, countQuestionColumns);
  if (tables.length === 0 || !isQuestionTable(tables[0])) {
    return readPaperFile(file);
  }
  const results = tables.map(readQuestionTable);
  return {
    drafts: results.flatMap((result) => result.drafts),
    ignoredHeadings: [...new Set(results.flatMap((result) => result.ignoredHeadings))],
    unreadSheetNames,
  };
}

/**
 * Reads a table or a question paper from an XLSX, DOCX, CSV or text file. A question that states no marks takes them
 * from `defaults`, which is {defaultMarks, defaultNegative}. Each question of the file is in `questions` or `errors`.
 * Image URLs are placeholders, whose bytes are in `imagesByUrl`.
 */
export async function readQuestions(buffer, defaults) {
  const file = await readImportFile(buffer);
  const { drafts, ignoredHeadings = [], unreadSheetNames = [], skippedTexts = [] } = readDrafts(file);
  assertRowCount(drafts.length);
  const imagesByUrl = new Map();
  const entries = [];
  for (const [fileIndex, draft] of drafts.entries()) {
    const illustratedDraft = await extractPictures(draft, { pictures: file.pictures, imagesByUrl });
    entries.push(createEntry({ ...illustratedDraft, location: { ...draft.location, fileIndex } }, defaults));
  }
  return {
    questions: entries.flatMap((entry) => entry.question ?? []),
    errors: entries.flatMap((entry) => entry.error ?? []),
    ignoredHeadings,
    unreadSheetNames,
    skippedTexts,
    imagesByUrl,
  };
}
