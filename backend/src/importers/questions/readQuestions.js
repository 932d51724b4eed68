import { createHeaderNotFoundError, decodeText, findTable, isWorkbook } from "../readTable.js";
import { readAikenText } from "./aikenText.js";
import { isQuestionHeader } from "./questionColumns.js";
import { readQuestionTable } from "./questionTable.js";

async function readEntries(buffer, defaults) {
  const table = await findTable(buffer, isQuestionHeader);
  if (table) {
    return { ...readQuestionTable(table, defaults), unreadSheetCount: table.unreadSheetCount };
  }
  const entries = isWorkbook(buffer) ? null : readAikenText(decodeText(buffer), defaults);
  if (!entries) {
    throw createHeaderNotFoundError('"Question", "A", "B" and "Answer" columns, and the file is not Aiken text');
  }
  return { entries, ignoredHeadings: [], unreadSheetCount: 0 };
}

/**
 * Reads an XLSX, CSV or Aiken file, told apart by content. A question that states no marks takes them from
 * `defaults`, which is {defaultMarks, defaultNegative}. A row is in either `questions` or `errors`.
 */
export async function readQuestions(buffer, defaults) {
  const { entries, ignoredHeadings, unreadSheetCount } = await readEntries(buffer, defaults);
  return {
    questions: entries.flatMap((entry) => entry.question ?? []),
    errors: entries.flatMap((entry) => entry.error ?? []),
    ignoredHeadings,
    unreadSheetCount,
  };
}
