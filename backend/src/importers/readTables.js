// Reads the tables of an XLSX, DOCX or CSV import file, wherever their header rows are.

import { LIMITS } from "@frontbench/shared/limits.js";
import Papa from "papaparse";
import { ApiError } from "../errors.js";
import { readImportFile } from "./files/readImportFile.js";
import { findHeaderIndex, HEADER_SEARCH_ROW_COUNT, normalizeHeading, readHeader } from "./headerRows.js";

const DELIMITERS = [",", ";", "\t", "|"];

export function assertRowCount(rowCount) {
  if (rowCount > LIMITS.importRowCount) {
    throw new ApiError(413, "IMPORT_TOO_MANY_ROWS", `file exceeds the limit of ${LIMITS.importRowCount} rows`);
  }
}

export function listFilledCells(row) {
  return row.cells.filter((cell) => cell !== "");
}

export function listIgnoredHeadings(header, usedColumnIndexes) {
  return header.cells.filter((heading, columnIndex) => heading !== "" && !usedColumnIndexes.includes(columnIndex));
}

/** Trims each cell, drops the empty cells at the end of each row, and drops the empty rows. */
function trimRows(rows) {
  return rows
    .map((row) => {
      const cells = row.cells.map((cell) => cell.trim());
      return { ...row, cells: cells.slice(0, cells.findLastIndex((cell) => cell !== "") + 1) };
    })
    .filter((row) => row.cells.length > 0 || row.drawings?.length > 0);
}

function parseDelimitedRows(text, delimiter) {
  const rows = [];
  let rowNumber = 0;
  const receiveRow = ({ data: cells, errors }) => {
    rowNumber += 1;
    // An unbalanced quote absorbs the rows after it, so no part of the result can be trusted.
    if (errors.length > 0) {
      throw new ApiError(400, "IMPORT_QUOTES_UNBALANCED", `row ${rowNumber}: ${errors[0].message}`, { rowNumber });
    }
    rows.push(...trimRows([{ rowNumber, cells, valueCount: cells.length }]));
    // This only bounds memory. findTables applies the exact limit, without the title and header rows.
    assertRowCount(rows.length / 2);
  };
  Papa.parse(text, { delimiter, newline: "\n", step: receiveRow });
  return rows;
}

/** The delimiter is the one that yields a header row. Counting delimiters fails on title rows and on prose. */
function readDelimitedSheets(text, countKnownColumns) {
  const delimiter = DELIMITERS.find((candidate) => {
    const { data } = Papa.parse(text, { delimiter: candidate, newline: "\n", preview: HEADER_SEARCH_ROW_COUNT });
    return findHeaderIndex(trimRows(data.map((cells) => ({ cells }))), countKnownColumns) !== -1;
  });
  return delimiter ? [{ rows: parseDelimitedRows(text, delimiter) }] : [];
}

/** Government forms number their columns in a row under the header. */
function isColumnNumberRow({ cells }) {
  return cells.length > 2 && cells.every((cell, columnIndex) => normalizeHeading(cell) === String(columnIndex + 1));
}

/** Matches a row of totals, and the code fence around a table that was copied from a chat. */
function isClosingRow(row) {
  const [firstCell = "", ...otherCells] = listFilledCells(row);
  return /^(?:(?:grand |sub ?)?total:?|```)$/i.test(firstCell) && otherCells.every((cell) => /^[\d.,]+$/.test(cell));
}

function resemblesHeader(row, header) {
  const headings = new Set(header.cells.map((cell) => cell.toLowerCase()));
  const cells = listFilledCells(row);
  return cells.length > 0 && cells.filter((cell) => headings.has(cell.toLowerCase())).length >= cells.length / 2;
}

/** Removes and returns the one-cell rows at the end of `rows`, up to `maxCount` of them. */
function takeTitleRows(rows, maxCount) {
  const titleIndex = rows.findLastIndex((row) => listFilledCells(row).length > 1) + 1;
  return rows.splice(Math.max(titleIndex, rows.length - maxCount));
}

/** A printed list repeats its title and header for each page or class, and each header starts a table. */
function splitTables(rows, countKnownColumns) {
  const headerIndex = findHeaderIndex(rows, countKnownColumns);
  if (headerIndex === -1) {
    return [];
  }
  const tables = [];
  let rowIndex = headerIndex;
  while (rowIndex < rows.length) {
    const row = rows[rowIndex];
    const header = resemblesHeader(row, rows[headerIndex]) ? readHeader(rows, rowIndex, countKnownColumns) : null;
    if (header) {
      const titleRows =
        tables.length === 0 ? rows.slice(0, headerIndex) : takeTitleRows(tables.at(-1).rows, headerIndex);
      tables.push({ titleRows, header, headerValueCount: row.valueCount, rows: [] });
    } else if (!isClosingRow(row) && !(tables.at(-1).rows.length === 0 && isColumnNumberRow(row))) {
      tables.at(-1).rows.push(row);
    }
    rowIndex += header?.rowCount ?? 1;
  }
  return tables;
}

/**
 * Only CSV rows have a `valueCount`. An unquoted delimiter shifts a row's values even when its last value is empty, so
 * empty values count too. A trailing delimiter that every row has does not count.
 */
function buildRows({ header, headerValueCount, rows }, sheetLocation) {
  const fullRows = rows.filter((row) => row.cells.length > 1);
  const maxValueCount = Math.max(
    headerValueCount,
    header.cells.length,
    Math.min(...fullRows.map((row) => row.valueCount)),
  );
  return rows.map(({ rowNumber, cells, valueCount, dateColumnIndexes = [], drawings = [], isHidden = false }) => ({
    location: { ...sheetLocation, rowNumber },
    cells: Array.from({ length: Math.max(cells.length, header.cells.length) }, (_value, index) => cells[index] ?? ""),
    dateColumnIndexes,
    drawings,
    isHidden,
    hasExtraCells: valueCount !== undefined && (cells.length > header.cells.length || valueCount > maxValueCount),
    hasMissingCells: valueCount !== undefined && valueCount < header.cells.length,
  }));
}

/** Like readTables, for a `file` from readImportFile. `tables` is empty when the file has no header row. */
export function findTables(file, countKnownColumns) {
  const sheets = (file.sheets ?? readDelimitedSheets(file.text, countKnownColumns))
    .map(({ name, rows }) => ({ name, rows: trimRows(rows) }))
    .filter((sheet) => sheet.rows.length > 0);
  const tables = sheets.flatMap(({ name: sheetName, rows }) =>
    splitTables(rows, countKnownColumns).map((table) => ({ ...table, sheetName })),
  );
  assertRowCount(tables.reduce((rowCount, table) => rowCount + table.rows.length, 0));
  const readSheetNames = new Set(tables.map((table) => table.sheetName));
  return {
    tables: tables.map((table) => ({
      sheetName: table.sheetName,
      titleRows: table.titleRows,
      header: table.header,
      rows: buildRows(table, readSheetNames.size > 1 ? { sheetName: table.sheetName } : {}),
    })),
    unreadSheetNames: sheets.map((sheet) => sheet.name).filter((sheetName) => !readSheetNames.has(sheetName)),
  };
}

export function createRepeatedColumnError(rowNumber, heading) {
  const message = `row ${rowNumber}: heading ${JSON.stringify(heading)} repeats an earlier column`;
  return new ApiError(400, "IMPORT_COLUMN_REPEATED", message, { rowNumber, heading });
}

export function createHeaderNotFoundError(expectedHeadings) {
  const message = `none of the first ${HEADER_SEARCH_ROW_COUNT} rows is a header row with ${expectedHeadings}`;
  return new ApiError(400, "IMPORT_HEADER_NOT_FOUND", message);
}

/**
 * Resolves to {tables, unreadSheetNames}, with a table for each header row of each visible sheet.
 * A table is {sheetName, titleRows, header: {rowNumber, cells}, rows}. A row is {location: {rowNumber, sheetName?}, cells,
 * dateColumnIndexes, drawings, isHidden, hasExtraCells, hasMissingCells}, with a trimmed text for each heading.
 * `expectedHeadings` describes the required columns in the error for a file without a header row.
 */
export async function readTables(buffer, countKnownColumns, expectedHeadings) {
  const result = findTables(await readImportFile(buffer), countKnownColumns);
  if (result.tables.length === 0) {
    throw createHeaderNotFoundError(expectedHeadings);
  }
  return result;
}
