// The Word templates of coaching apps have a table for each question, with a row for each field:
//
//   Question | Largest planet?
//   Option   | Mars    | incorrect
//   Option   | Jupiter | correct
//   Marks    | 4       | 1

import { normalizeHeading } from "../headerRows.js";
import { listFilledCells } from "../readTables.js";
import { parseOptionName } from "./optionLabels.js";

const QUESTION_NAME_PATTERN = /^question\d*$/;
const OPTION_NAME_PATTERN = /^option[a-j\d]?$/;
const OPTION_CELL_COUNT = 3;
const CORRECT_PATTERN = /^(?:correct|right|true|yes)$/i;
const INCORRECT_PATTERN = /^(?:incorrect|wrong|false|no|)$/i;

function hasName({ cells }, namePattern) {
  return cells.length > 1 && namePattern.test(normalizeHeading(cells[0]));
}

/** A table with several options on each row is read as a paper instead. */
export function hasVerticalTables(rows) {
  const isOptionRow = (row) => hasName(row, OPTION_NAME_PATTERN) && listFilledCells(row).length <= OPTION_CELL_COUNT;
  return rows.some((row) => hasName(row, QUESTION_NAME_PATTERN)) && rows.some(isOptionRow);
}

/** Returns a [heading, text] pair for each value in the rows of one question. A value without a name has the heading "". */
function listFields([questionRow, ...otherRows]) {
  const optionRows = otherRows.filter((row) => hasName(row, OPTION_NAME_PATTERN));
  const correctHeadings = [];
  const fields = [questionRow, ...otherRows].flatMap((row) => {
    const [name, text, ...otherCells] = row.cells;
    const remark = otherCells.join(" ").trim();
    if (!optionRows.includes(row)) {
      return [
        [row === questionRow ? "Question" : name, text],
        [hasName(row, /^marks?$/) ? "Negative marks" : "", remark],
      ];
    }
    const heading = `Option ${(parseOptionName(normalizeHeading(name)) ?? optionRows.indexOf(row)) + 1}`;
    if (CORRECT_PATTERN.test(remark)) {
      correctHeadings.push(heading);
    }
    return [
      [heading, text],
      ["", remark.replace(CORRECT_PATTERN, "").replace(INCORRECT_PATTERN, "")],
    ];
  });
  return [...fields, ["Answer", correctHeadings.join(", ")]].filter(([, text]) => text !== "");
}

/** Returns {table, otherRows}: a table as from findTables, and `rows` with those of the table emptied. */
export function transposeVerticalTables(rows) {
  const rowGroups = [];
  const otherRows = [];
  let isInQuestion = false;
  for (const row of rows) {
    const startsQuestion = hasName(row, QUESTION_NAME_PATTERN);
    isInQuestion = startsQuestion || (isInQuestion && row.cells.length > 1);
    if (startsQuestion) {
      rowGroups.push([row]);
    } else if (isInQuestion) {
      rowGroups.at(-1).push(row);
    }
    otherRows.push(isInQuestion ? { ...row, cells: [] } : row);
  }
  const fieldLists = rowGroups.map(listFields);
  const headings = [...new Set(fieldLists.flat().map(([heading]) => heading))].filter((heading) => heading !== "");
  const tableRows = fieldLists.map((fields, index) => {
    const textsByHeading = new Map(fields);
    return {
      location: { rowNumber: rowGroups[index][0].rowNumber },
      cells: headings.map((heading) => textsByHeading.get(heading) ?? ""),
      dateColumnIndexes: [],
      drawings: [],
      hasExtraCells: textsByHeading.has("") || textsByHeading.size < fields.length,
    };
  });
  return { table: { header: { ...tableRows[0].location, cells: headings }, rows: tableRows }, otherRows };
}
