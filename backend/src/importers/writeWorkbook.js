import writeExcelFile from "write-excel-file/node";

const TEXT_FORMAT = "@";
const MIN_COLUMN_WIDTH = 8;
const MAX_COLUMN_WIDTH = 50;
const COLUMN_PADDING = 2;

/** The Text format keeps a string such as "=1+1", "1/2" or "007" as it is, also after the user edits the cell. */
function buildCell(value) {
  return typeof value === "string" ? { value, type: String, format: TEXT_FORMAT } : value;
}

function calculateColumnWidth(rows, columnIndex) {
  const maxLength = rows.reduce((length, row) => Math.max(length, String(row[columnIndex] ?? "").length), 0);
  return Math.min(Math.max(maxLength + COLUMN_PADDING, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH);
}

function buildSheet({ name, header, rows }) {
  const headerCells = header.map((heading) => ({ ...buildCell(heading), fontWeight: "bold" }));
  return {
    sheet: name,
    data: [headerCells, ...rows.map((row) => row.map(buildCell))],
    columns: header.map((_heading, columnIndex) => ({ width: calculateColumnWidth([header, ...rows], columnIndex) })),
    stickyRowsCount: 1,
  };
}

/**
 * Resolves to the bytes of an XLSX file. `sheets` is [{name, header, rows}]; a cell is a string, a number or null.
 * A string is always a text cell, never a formula, and "" is an empty cell in the Text format.
 */
export function writeWorkbook(sheets) {
  return writeExcelFile(sheets.map(buildSheet)).toBuffer();
}
