import { writeWorkbook } from "../writeWorkbook.js";

const HEADER = [
  "Admission number",
  "Student name",
  "Class",
  "Section",
  "Student mobile",
  "Student email",
  "Father's name",
  "Father's mobile",
  "Mother's name",
  "Mother's mobile",
  "Guardian's name",
  "Guardian's mobile",
];
const FORMATTED_ROW_COUNT = 1000;

/** The rows are empty cells in the Text format, so that Excel keeps leading zeros and long numbers as typed. */
function writeRosterTemplate() {
  const rows = Array.from({ length: FORMATTED_ROW_COUNT }, () => HEADER.map(() => ""));
  return writeWorkbook([{ name: "Students", header: HEADER, rows }]);
}

let templatePromise;

/** The template never changes, so it is written once. */
export function getRosterTemplate() {
  templatePromise ??= writeRosterTemplate();
  return templatePromise;
}
