import { FAULT_MARKERS } from "../files/markers.js";
import { findLabels } from "../questions/optionSets.js";

const NUMBER_CELL_PATTERN = /^(?:Q\.? ?)?\d{1,3}[.)]?$/i;
const MARKS_CELL_PATTERN = /^[([]?(\d{1,2})[)\]]?$/;
const MIN_QUESTION_LENGTH = 10;
const MAX_VALUE_LENGTH = 20;
const BLANK_TEXT = "__";

/** In a table of values, an empty cell under a filled one becomes a blank, so that later values keep their columns. */
function markBlankCells(cells, upperCells = []) {
  const isValue = (cell) => cell.length <= MAX_VALUE_LENGTH && findLabels(cell).length === 0;
  const isValueRow =
    cells.length > 2 &&
    cells.length === upperCells.length &&
    cells[0] !== "" &&
    cells.at(-1) !== "" &&
    cells.every(isValue);
  return isValueRow ? cells.map((cell, index) => (cell === "" && upperCells[index] ? BLANK_TEXT : cell)) : cells;
}

/** Board papers are often a table of number, question and marks. Those marks must not join the last option. */
function joinCells({ cells, drawings = [], dateColumnIndexes = [] }) {
  const texts = cells.map((cell, index) =>
    dateColumnIndexes.includes(index) ? cell + FAULT_MARKERS.CELL_IS_DATE : cell,
  );
  const filledCells = texts.filter((cell) => cell !== "");
  const [numberCell, questionCell, marksCell] = filledCells;
  const isQuestionRow =
    filledCells.length === 3 && NUMBER_CELL_PATTERN.test(numberCell) && questionCell.length >= MIN_QUESTION_LENGTH;
  const marks = isQuestionRow ? MARKS_CELL_PATTERN.exec(marksCell)?.[1] : undefined;
  const text = marks ? `${numberCell}\t${questionCell}\nMarks: ${marks}` : filledCells.join("\t");
  return [text, ...drawings.map((drawing) => drawing.marker)].join("\n");
}

/** Returns the rows of a Word document or a sheet as the text of a paper, with a tab between cells. */
export function joinSheetRows(rows) {
  return rows
    .map((row, rowIndex) => joinCells({ ...row, cells: markBlankCells(row.cells, rows[rowIndex - 1]?.cells) }))
    .join("\n");
}
