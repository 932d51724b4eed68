// Reads the table in an XLSX or CSV import file, wherever its header row is.

import { LIMITS } from "@frontbench/shared/limits.js";
import Papa from "papaparse";
import { ApiError } from "../errors.js";
import { readWorkbook } from "./readWorkbook.js";

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 256;
const MAX_HEADING_LENGTH = 1000;
const SPREADSHEET_SIGNIFICANT_DIGITS = 15;

export function isWorkbook(buffer) {
  return buffer.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** Decodes UTF-8 without its BOM, and converts every line ending to LF. */
export function decodeText(buffer) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(buffer).replaceAll(/\r\n?/g, "\n");
  } catch (error) {
    throw new ApiError(415, "IMPORT_FILE_UNREADABLE", `file must be an XLSX workbook or UTF-8 text: ${error.message}`);
  }
}

export function assertRowCount(rowCount) {
  if (rowCount > LIMITS.importRowCount) {
    throw new ApiError(413, "IMPORT_TOO_MANY_ROWS", `file exceeds the limit of ${LIMITS.importRowCount} rows`);
  }
}

/** Keeps only letters and digits, in lower case, so that "Option A", "option_a" and "OPTION-A*" are equal. */
export function normalizeHeading(heading) {
  return heading
    .normalize("NFKC")
    .toLowerCase()
    .replaceAll(/[^\p{L}\p{M}\p{N}]/gu, "");
}

/** Returns the text that a spreadsheet shows for `value` in its General format. A date is YYYY-MM-DD. */
function formatCell(value) {
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, "YYYY-MM-DD".length) ?? "";
  }
  switch (typeof value) {
    case "number":
      return String(Number(value.toPrecision(SPREADSHEET_SIGNIFICANT_DIGITS)));
    case "boolean":
      return String(value).toUpperCase();
    default:
      return (value ?? "").trim();
  }
}

/** Returns the cell texts up to the last one that is not empty. */
function formatCells(values) {
  const cells = values.map(formatCell);
  return cells.slice(0, cells.findLastIndex((cell) => cell !== "") + 1);
}

function findHeader(valueRows, isHeaderRow) {
  const cellRows = valueRows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((values) => formatCells(values.slice(0, MAX_COLUMN_COUNT)));
  const rowIndex = cellRows.findIndex(
    (cells) => cells.every((cell) => cell.length <= MAX_HEADING_LENGTH) && isHeaderRow(cells),
  );
  if (rowIndex === -1) {
    return null;
  }
  return { rowNumber: rowIndex + 1, cells: cellRows[rowIndex], valueCount: valueRows[rowIndex].length };
}

/** Ignores the rows up to the header, empty rows, and repeats of the header, which printed lists have on each page. */
function isDataRow(header, { rowNumber, values }) {
  const cells = formatCells(values);
  const isHeaderRepeat = header.cells.every((heading, columnIndex) => heading === cells[columnIndex]);
  return rowNumber > header.rowNumber && cells.length > 0 && !isHeaderRepeat;
}

function buildRow(header, { rowNumber, values }, expectedValueCount = values.length) {
  const cells = formatCells(values);
  return {
    rowNumber,
    cells: header.cells.map((_heading, columnIndex) => cells[columnIndex] ?? ""),
    hasExtraCells: cells.length > header.cells.length || values.length > expectedValueCount,
    dateColumnIndexes: [...values.keys()].filter((columnIndex) => values[columnIndex] instanceof Date),
  };
}

function findWorkbookTable(sheets, isHeaderRow) {
  const [valueRows, ...unreadSheets] = sheets.filter((sheet) => findHeader(sheet, isHeaderRow));
  if (!valueRows) {
    return null;
  }
  const header = findHeader(valueRows, isHeaderRow);
  const records = valueRows
    .map((values, rowIndex) => ({ rowNumber: rowIndex + 1, values }))
    .filter((record) => isDataRow(header, record));
  assertRowCount(records.length);
  return { header, rows: records.map((record) => buildRow(header, record)), unreadSheetCount: unreadSheets.length };
}

function parseDelimitedTable(text, delimiter, header) {
  const records = [];
  let rowNumber = 0;
  const receiveRow = ({ data: values, errors }) => {
    rowNumber += 1;
    // An unbalanced quote absorbs the rows after it, so no part of the result can be trusted.
    if (errors.length > 0) {
      throw new ApiError(400, "IMPORT_QUOTES_UNBALANCED", `row ${rowNumber}: ${errors[0].message}`, { rowNumber });
    }
    if (isDataRow(header, { rowNumber, values })) {
      records.push({ rowNumber, values });
      assertRowCount(records.length);
    }
  };
  Papa.parse(text, { delimiter, newline: "\n", step: receiveRow });

  // An unquoted delimiter shifts a row's values even when its last value is empty, so empty values count too.
  // A trailing delimiter that every row has does not count.
  const expectedValueCount = Math.max(header.valueCount, Math.min(...records.map(({ values }) => values.length)));
  return { header, rows: records.map((record) => buildRow(header, record, expectedValueCount)), unreadSheetCount: 0 };
}

/** The delimiter is the one that yields a header row. Counting delimiters fails on title rows and on prose. */
function findDelimitedTable(text, isHeaderRow) {
  for (const delimiter of DELIMITERS) {
    const { data: valueRows } = Papa.parse(text, { delimiter, newline: "\n", preview: HEADER_SEARCH_ROW_COUNT });
    const header = findHeader(valueRows, isHeaderRow);
    if (header) {
      return parseDelimitedTable(text, delimiter, header);
    }
  }
  return null;
}

/** Like readTable, but returns null when the file has no header row. */
export async function findTable(buffer, isHeaderRow) {
  return isWorkbook(buffer)
    ? findWorkbookTable(await readWorkbook(buffer), isHeaderRow)
    : findDelimitedTable(decodeText(buffer), isHeaderRow);
}

export function createHeaderNotFoundError(expectedHeadings) {
  const message = `none of the first ${HEADER_SEARCH_ROW_COUNT} rows is a header row with ${expectedHeadings}`;
  return new ApiError(400, "IMPORT_HEADER_NOT_FOUND", message);
}

/**
 * Returns {header: {rowNumber, cells}, rows: [{rowNumber, cells, hasExtraCells, dateColumnIndexes}], unreadSheetCount}.
 * The header is the first row, on any sheet, for which `isHeaderRow(cells)` is true; later sheets that have one are
 * only counted. A row has one trimmed text per header cell.
 * `expectedHeadings` describes the required columns in the error for a file without a header row.
 */
export async function readTable(buffer, isHeaderRow, expectedHeadings) {
  const table = await findTable(buffer, isHeaderRow);
  if (!table) {
    throw createHeaderNotFoundError(expectedHeadings);
  }
  return table;
}
