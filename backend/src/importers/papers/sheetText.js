import { FAULT_MARKERS } from "../files/markers.js";

const NUMBER_CELL_PATTERN = /^(?:Q\.? ?)?\d{1,3}[.)]?$/i;
const MARKS_CELL_PATTERN = /^[([]?(\d{1,2})[)\]]?$/;
const MIN_QUESTION_LENGTH = 10;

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
  return rows.map(joinCells).join("\n");
}
