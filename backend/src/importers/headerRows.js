// Finds header rows. `countKnownColumns(cells)` is the number of headings that a reader knows, or 0 when a required
// heading is missing.

export const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 256;
const MAX_HEADING_LENGTH = 1000;

/** Keeps only letters and digits, in lower case, so that "Option A", "option_a" and "OPTION-A*" are equal. */
export function normalizeHeading(heading) {
  return heading
    .normalize("NFKC")
    .toLowerCase()
    .replaceAll(/[^\p{L}\p{M}\p{N}]/gu, "");
}

/** A group heading, such as "Father" over "Name" and "Mobile", extends to the right until the next one. */
function combineHeadings(upperCells, lowerCells) {
  let groupHeading = "";
  return Array.from({ length: Math.max(upperCells.length, lowerCells.length) }, (_value, columnIndex) => {
    const upperCell = upperCells[columnIndex] ?? "";
    const lowerCell = lowerCells[columnIndex] ?? "";
    if (lowerCell === "" || lowerCell === upperCell) {
      groupHeading = "";
      return upperCell;
    }
    groupHeading = upperCell || groupHeading;
    return `${groupHeading} ${lowerCell}`.trim();
  });
}

/** Returns {rowNumber, cells, rowCount} when a header of one or two rows starts at `rowIndex`, and otherwise null. */
export function readHeader(rows, rowIndex, countKnownColumns) {
  const countColumns = (cells) =>
    cells.every((cell) => cell.length <= MAX_HEADING_LENGTH) ? countKnownColumns(cells) : 0;
  const [upperCells, lowerCells] = [rowIndex, rowIndex + 1].map(
    (index) => rows[index]?.cells.slice(0, MAX_COLUMN_COUNT) ?? [],
  );
  const twoRowCells = combineHeadings(upperCells, lowerCells);
  const [upperCount, lowerCount, twoRowCount] = [upperCells, lowerCells, twoRowCells].map(countColumns);
  const { rowNumber } = rows[rowIndex];
  if (twoRowCount > Math.max(upperCount, lowerCount)) {
    return { rowNumber, cells: twoRowCells, rowCount: 2 };
  }
  return upperCount > 0 && upperCount >= lowerCount ? { rowNumber, cells: upperCells, rowCount: 1 } : null;
}

/** Returns the index of the first header row, or -1. */
export function findHeaderIndex(rows, countKnownColumns) {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex((_row, rowIndex) => readHeader(rows, rowIndex, countKnownColumns) !== null);
}
