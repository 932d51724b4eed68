// Reads the visible sheets of an XLSX file, with each cell as Excel shows it.

import ExcelJS from "exceljs";
import { strFromU8, strToU8, zipSync } from "fflate";
import { format as formatWithPattern } from "numfmt";
import { readDrawing } from "./drawings.js";
import { FAULT_MARKERS } from "./markers.js";
import { findChild, listChildren, listDescendants, parsePart, readRelationships } from "./officePackage.js";
import { formatRuns, refersToUnderlining } from "./textRuns.js";

const WORKBOOK_PART_NAME = "xl/workbook.xml";
const STYLES_PART_NAME = "xl/styles.xml";
const CELL_PART_PATTERN = /^xl\/(_rels\/workbook\.xml\.rels|(workbook|styles|sharedStrings|worksheets\/\w+)\.xml)$/;
const IGNORED_NODES = [
  "conditionalFormatting",
  "dataValidations",
  "drawing",
  "extLst",
  "hyperlinks",
  "picture",
  "tableParts",
];

const EMUS_PER_POINT = 12_700;
const EMUS_PER_CHARACTER = 66_675;
const DEFAULT_ROW_POINTS = 15;
const DEFAULT_COLUMN_CHARACTERS = 9;
const MAX_CORNER_OFFSET_FRACTION = 0.75;

/** exceljs refuses some sheet names, such as "History", and allocates each cell of a named range. */
function simplifyWorkbookPart(parts) {
  const root = parsePart(parts, WORKBOOK_PART_NAME);
  listChildren(root, "definedNames").forEach((element) => root.removeChild(element));
  listDescendants(root, "sheet").forEach((sheet, sheetIndex) => sheet.setAttribute("name", `sheet${sheetIndex}`));
  return strToU8(root.toString());
}

/** exceljs drops the backslash from a format such as 0\%, which would show 25 as 2500%. It keeps quoted text. */
function quoteEscapedCharacters(parts) {
  const root = parsePart(parts, STYLES_PART_NAME);
  for (const element of listDescendants(root, "numFmt")) {
    const quoteCharacter = (match, character) => (character ? `"${character.replace('"', "″")}"` : match);
    element.setAttribute("formatCode", element.getAttribute("formatCode").replaceAll(/"[^"]*"|\\(.)/g, quoteCharacter));
  }
  return strToU8(root.toString());
}

/** exceljs does not read the prefix that .NET programs give each tag, and reads <strike val="0"/> as struck out. */
function renameTags(bytes) {
  const xml = strFromU8(bytes)
    .replaceAll("<x:", "<")
    .replaceAll("</x:", "</")
    .replaceAll('<strike val="0"', "<noStrike")
    .replaceAll('<strike val="false"', "<noStrike")
    .replaceAll("<noStrike></strike>", "");
  return strToU8(xml);
}

/** exceljs gets only the parts that hold cells, because it throws on the charts and comments of many programs. */
async function loadWorkbook(parts) {
  const editedParts = { ...parts, [WORKBOOK_PART_NAME]: simplifyWorkbookPart(parts) };
  if (parts[STYLES_PART_NAME]) {
    editedParts[STYLES_PART_NAME] = quoteEscapedCharacters(parts);
  }
  const cellParts = Object.entries(editedParts)
    .filter(([partName]) => CELL_PART_PATTERN.test(partName))
    .map(([partName, bytes]) => [partName, renameTags(bytes)]);
  const archive = zipSync(Object.fromEntries(cellParts), { level: 0 });
  return new ExcelJS.Workbook().xlsx.load(archive, { ignoreNodes: IGNORED_NODES });
}

/** The General format would shorten a long integer, such as a phone number, to 9.19877E+11. */
function formatNumber(number, pattern = "General") {
  if (Number.isSafeInteger(number) && /^(general|@)$/i.test(pattern)) {
    return String(number);
  }
  return formatWithPattern(pattern, number, { throws: false }).replaceAll(/\s+/g, " ");
}

function getCellValue(cell) {
  return cell.type === ExcelJS.ValueType.Formula ? cell.result : cell.value;
}

/** exceljs gives no result both for a formula without a cached value and for one whose value is the empty string. */
function listStringResultAddresses(parts, sheetPartName) {
  return listDescendants(parsePart(parts, sheetPartName), "c")
    .filter((cell) => cell.getAttribute("t") === "str" && findChild(cell, "v"))
    .map((cell) => cell.getAttribute("r"));
}

/** A program that cannot calculate stores a formula with no value, or with 0 and the workbook's `fullCalcOnLoad`. */
function markUncalculatedFormulas(worksheet, sheetPartName, parts) {
  const calculation = findChild(parsePart(parts, WORKBOOK_PART_NAME), "calcPr");
  const isZeroPlaceholder = ["1", "true"].includes(calculation?.getAttribute("fullCalcOnLoad"));
  const cells = [];
  worksheet.eachRow((row) =>
    row.eachCell((cell) => {
      if (
        cell.type === ExcelJS.ValueType.Formula &&
        (cell.result === undefined || (isZeroPlaceholder && cell.result === 0))
      ) {
        cells.push(cell);
      }
    }),
  );
  const calculatedAddresses = new Set(cells.length > 0 ? listStringResultAddresses(parts, sheetPartName) : []);
  for (const cell of cells.filter(({ address }) => !calculatedAddresses.has(address))) {
    cell.value = `=${cell.model.formula ?? ""}${FAULT_MARKERS.FORMULA_NOT_CALCULATED}`;
  }
}

function toRun(text, font) {
  return { text, fontName: font?.name, verticalAlignment: font?.vertAlign, isStruckOut: font?.strike };
}

function formatValue(value, numberPattern) {
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, "YYYY-MM-DD".length) ?? "";
  }
  switch (typeof value) {
    case "number":
      return formatNumber(value, numberPattern);
    case "boolean":
      return String(value).toUpperCase();
    case "string":
      return value;
    default:
      return value?.error ?? "";
  }
}

function formatCell(cell) {
  const value = getCellValue(cell);
  const runs = value?.richText?.map(({ text = "", font }) => ({
    ...toRun(text, font ?? cell.font),
    isUnderlined: Boolean(font?.underline) && font.underline !== "none" && refersToUnderlining(cell.text),
  }));
  return formatRuns(runs ?? [toRun(formatValue(value, cell.numFmt), cell.font)])
    .replaceAll(/\r\n?/g, "\n")
    .trim();
}

/** A merged cell shows in the first column of each of its rows. A row that only continues merged cells is empty. */
function readRow(row) {
  const cells = [];
  const dateColumnIndexes = [];
  let hasOwnText = false;
  row.eachCell((cell, columnNumber) => {
    const text = cell.master.col === columnNumber ? formatCell(cell.master) : "";
    cells[columnNumber - 1] = text;
    hasOwnText ||= text !== "" && cell.master === cell;
    if (getCellValue(cell.master) instanceof Date) {
      dateColumnIndexes.push(columnNumber - 1);
    }
  });
  return {
    rowNumber: row.number,
    cells: hasOwnText ? Array.from(cells, (text) => text ?? "") : [],
    dateColumnIndexes,
    isHidden: row.hidden,
    drawings: [],
  };
}

/** A drawing belongs to the cell under its top left corner, or to the next one when it only overlaps that cell's edge. */
function findAnchorCell(worksheet, corner) {
  const getNumber = (localName) => Number(findChild(corner, localName)?.textContent ?? 0);
  const rowNumber = getNumber("row") + 1;
  const columnNumber = getNumber("col") + 1;
  const height = (worksheet.getRow(rowNumber).height ?? DEFAULT_ROW_POINTS) * EMUS_PER_POINT;
  const width = (worksheet.getColumn(columnNumber).width ?? DEFAULT_COLUMN_CHARACTERS) * EMUS_PER_CHARACTER;
  return worksheet.getCell(
    getNumber("rowOff") > height * MAX_CORNER_OFFSET_FRACTION ? rowNumber + 1 : rowNumber,
    getNumber("colOff") > width * MAX_CORNER_OFFSET_FRACTION ? columnNumber + 1 : columnNumber,
  ).master;
}

/** Returns a {cell, marker} for each drawing on the sheet. */
function readSheetDrawings(worksheet, sheetPartName, { parts, pictures }) {
  const drawingPartNames = [...readRelationships(parts, sheetPartName).values()].filter((partName) =>
    /\/drawings\/\w+\.xml$/.test(partName),
  );
  return drawingPartNames.flatMap((partName) => {
    const relationships = readRelationships(parts, partName);
    return listChildren(parsePart(parts, partName)).map((anchor) => ({
      cell: findAnchorCell(worksheet, listDescendants(anchor, "from")[0]),
      marker: readDrawing(anchor, { parts, relationships, pictures }),
    }));
  });
}

function readRows(worksheet, drawings) {
  const rowsByNumber = new Map();
  worksheet.eachRow((row) => rowsByNumber.set(row.number, readRow(row)));
  for (const { cell, marker } of drawings) {
    if (!rowsByNumber.has(cell.row)) {
      rowsByNumber.set(cell.row, readRow(worksheet.getRow(cell.row)));
    }
    rowsByNumber.get(cell.row).drawings.push({ columnIndex: cell.col - 1, marker });
  }
  return [...rowsByNumber.values()].sort((first, second) => first.rowNumber - second.rowNumber);
}

/** Resolves to {sheets, pictures}, as described at readImportFile. */
export async function readWorkbook(parts) {
  const workbook = await loadWorkbook(parts);
  const relationships = readRelationships(parts, WORKBOOK_PART_NAME);
  const pictures = [];
  const sheets = listDescendants(parsePart(parts, WORKBOOK_PART_NAME), "sheet").flatMap((sheet, sheetIndex) => {
    // A chart sheet has no worksheet.
    const worksheet = workbook.getWorksheet(`sheet${sheetIndex}`);
    if (!worksheet || /hidden/i.test(sheet.getAttribute("state"))) {
      return [];
    }
    const sheetPartName = relationships.get(sheet.getAttribute("r:id"));
    markUncalculatedFormulas(worksheet, sheetPartName, parts);
    const drawings = readSheetDrawings(worksheet, sheetPartName, { parts, pictures });
    return [{ name: sheet.getAttribute("name"), rows: readRows(worksheet, drawings) }];
  });
  return { sheets, pictures };
}
