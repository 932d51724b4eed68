import { ApiError } from "../../errors.js";
import { createRepeatedColumnError, listFilledCells, listIgnoredHeadings, readTables } from "../readTables.js";
import { createClassKey, parseBareClass, parseClassTitle, parseSheetClass } from "./classNames.js";
import { rejectConflictingPhones } from "./phoneConflicts.js";
import { countRosterColumns, mapRosterColumns } from "./rosterColumns.js";
import { parseRosterRow } from "./rosterRow.js";
import { catchRowError } from "./rosterStudents.js";

const FOOTER_PATTERN =
  /^(?:(?:class ?teacher|principal|head ?(?:master|mistress)|signature|sign\.? of|(?:prepared|checked|verified) by|(?:generated|printed|exported) (?:on|by|at)|page \d+)\b|कक्षा ?(?:अध्याप|शिक्ष)|प्रधान(?:ाचार्य|ाध्याप)|हस्ताक्षर)/i;
const SUBHEADING_PATTERN = /^(?:boys|girls|बालक|बालिका(?:एँ|एं)?):?$/i;
const DITTO_PATTERN = /^(?:-+ ?do ?-+|ditto|["”〃]|''|,,)$/i;

/** The students of a second list beside the first would be lost. */
function assertOneList({ rowNumber, cells }, columns) {
  const { heading } = columns.get("student.name") ?? columns.get("student.firstName");
  if (cells.indexOf(heading) !== cells.lastIndexOf(heading)) {
    throw createRepeatedColumnError(rowNumber, heading);
  }
}

/** UDISE+ lists identify a student only by the permanent education number (PEN). */
function mapColumns({ header, rows }) {
  const columns = mapRosterColumns(header.cells);
  assertOneList(header, columns);
  const numberColumn = columns.get("student.admissionNumber");
  const hasAdmissionNumbers = numberColumn && rows.some((row) => /\d/.test(row.cells[numberColumn.index]));
  if (!hasAdmissionNumbers && columns.has("student.pen")) {
    columns.set("student.admissionNumber", columns.get("student.pen"));
  }
  columns.delete("student.pen");
  return columns;
}

/** A title between the students is alone on its row. A bare "5" is a serial number, so it needs a section. */
function parseTitleRow(row) {
  const cells = listFilledCells(row);
  if (cells.length !== 1) {
    return null;
  }
  const bareClass = parseBareClass(cells[0]);
  return bareClass?.section ? bareClass : parseClassTitle(cells[0]);
}

function findTableTitle({ sheetName = "", titleRows }) {
  // The class and the section may be on separate rows. The title nearest to the header is tried first.
  const titles = titleRows.map((_row, rowIndex) => titleRows.slice(rowIndex).flatMap(listFilledCells).join(" "));
  const candidates = [
    ...titles.reverse().map(parseClassTitle),
    ...titleRows.map(parseTitleRow),
    parseSheetClass(sheetName),
  ];
  const [title = null, ...otherTitles] = candidates.filter(Boolean);
  const addsSection = ({ className, section }) =>
    section && createClassKey(className) === createClassKey(title.className);
  return title?.section ? title : (otherTitles.find(addsSection) ?? title);
}

function parseRow(columns, row, title) {
  if (row.isHidden) {
    throw new ApiError(400, "ROW_HIDDEN", "the row is hidden or filtered out");
  }
  // An unquoted delimiter shifts every later cell of a CSV row into the wrong column.
  if (row.hasExtraCells) {
    throw new ApiError(400, "TOO_MANY_CELLS", "the row has more cells than the header");
  }
  return parseRosterRow(columns, row, title);
}

function readRosterTable(table) {
  const columns = mapColumns(table);
  const columnIndexes = [...columns.values()].map((column) => column.index);
  const isStudentRow = (row) =>
    columnIndexes.some((index) => row.cells[index] !== "") &&
    ![FOOTER_PATTERN, SUBHEADING_PATTERN].some((pattern) => pattern.test(listFilledCells(row)[0]));
  const rows = [];
  let title = findTableTitle(table);
  let upperCells = [];
  for (const row of table.rows) {
    const rowTitle = parseTitleRow(row);
    if (rowTitle) {
      title = rowTitle;
    } else if (isStudentRow(row)) {
      const cells = row.cells.map((cell, index) => (DITTO_PATTERN.test(cell) ? (upperCells[index] ?? "") : cell));
      rows.push(catchRowError(row, () => parseRow(columns, { ...row, cells }, title)));
      upperCells = cells;
    }
  }
  return { rows, ignoredColumns: listIgnoredHeadings(table.header, columnIndexes) };
}

/** Resolves to {rows, ignoredColumns, unreadSheetNames}. Each of `rows` is a student, or {error}. */
export async function readRoster(buffer) {
  const { tables, unreadSheetNames } = await readTables(buffer, countRosterColumns, 'a "Name" or "First name" column');
  const results = tables.map(readRosterTable);
  return {
    rows: rejectConflictingPhones(results.flatMap((result) => result.rows)),
    ignoredColumns: [...new Set(results.flatMap((result) => result.ignoredColumns))],
    unreadSheetNames,
  };
}
