// Reads a paper exam's marks from the sheet that the app gave out, or from a teacher's own list.

import { ApiError } from "../../errors.js";
import { normalizeHeading } from "../headerRows.js";
import { readTables } from "../readTables.js";

const HEADING_PATTERNS = {
  studentName: /^(students?(name)?|name(of(the)?student)?|(विद्यार्थी|छात्र)(कानाम)?|नाम)$/,
  admissionNumber: /^(admission|admn?|प्रवेश)(no|number|संख्या|क्रमांक)?$/,
  studentId: /^frontbenchid$/,
  marksText: /^(marks?|score|obtained|अंक|प्राप्तांक)/,
};

function listColumnIndexes(headings, field) {
  return [...headings.keys()].filter((index) => HEADING_PATTERNS[field].test(normalizeHeading(headings[index])));
}

function countKnownColumns(headings) {
  const fields = Object.keys(HEADING_PATTERNS).filter((field) => listColumnIndexes(headings, field).length > 0);
  return fields.includes("marksText") && fields.length > 1 ? fields.length : 0;
}

function readRows({ header, rows }) {
  if (listColumnIndexes(header.cells, "marksText").length > 1) {
    throw new ApiError(400, "MARKS_COLUMN_AMBIGUOUS", `row ${header.rowNumber} has more than one marks heading`);
  }
  const columns = Object.keys(HEADING_PATTERNS).map((field) => [field, listColumnIndexes(header.cells, field)[0]]);
  return rows.map(({ location, cells, hasExtraCells }) => ({
    rowNumber: location.rowNumber,
    hasExtraCells,
    ...Object.fromEntries(columns.map(([field, columnIndex]) => [field, cells[columnIndex] ?? ""])),
  }));
}

/** Resolves with {rowNumber, hasExtraCells} and the text of each field, for every row that has marks. */
export async function readMarksSheet(buffer) {
  const { tables } = await readTables(buffer, countKnownColumns, 'a "Student" and a "Marks" column');
  return tables.flatMap(readRows).filter((row) => row.marksText !== "");
}
