// Reads the body of a DOCX file. Converters such as pandoc and mammoth drop shapes and the text of list labels without
// saying where, so the XML is read here, and whatever cannot be imported leaves a marker.

import { readDrawing } from "./drawings.js";
import { convertEquation } from "./equations.js";
import { readLists, takeNextLabel } from "./listNumbering.js";
import { FAULT_MARKERS } from "./markers.js";
import {
  findChild,
  findValue,
  isToggleOn,
  listChildren,
  listDescendants,
  parsePart,
  readRelationships,
} from "./officePackage.js";
import { formatRuns, refersToUnderlining } from "./textRuns.js";

const CHARACTERS_BY_NAME = { tab: "\t", ptab: "\t", br: "\n", cr: "\n", noBreakHyphen: "-" };
const DRAWING_NAMES = ["drawing", "pict", "object", "AlternateContent"];
const WRAPPER_NAMES = [
  "sdt",
  "sdtContent",
  "customXml",
  "smartTag",
  "hyperlink",
  "ins",
  "moveTo",
  "oMathPara",
  "dir",
  "bdo",
];
const NOTE_NAMES = ["footnoteReference", "endnoteReference"];
// These fields are drawn from their instructions, and store no text.
const DRAWN_FIELD_PATTERN = /^\s*(EQ|SYMBOL)\b/i;
const BLANK_TEXT = " _____ ";
const MIN_SCRIPT_OFFSET_HALF_POINTS = 4;

/** Returns the children of `element`, with the content of each wrapper in its place. */
function listContent(element) {
  return listChildren(element).flatMap((child) =>
    WRAPPER_NAMES.includes(child.localName) ? listContent(child) : child,
  );
}

/** Returns the style and those that it is based on, nearest first. */
function listStyles({ stylesById }, styleId) {
  const styles = [];
  let style = stylesById.get(styleId);
  while (style && !styles.includes(style)) {
    styles.push(style);
    style = stylesById.get(findValue(style, "basedOn"));
  }
  return styles;
}

function findInheritedValue(elements, ...localNames) {
  return elements.map((element) => findValue(element, ...localNames)).find((value) => value !== undefined);
}

/** A document that was converted from PDF raises or lowers its exponents, without marking them as scripts. */
function inferVerticalAlignment(text, offsetHalfPoints) {
  if (Math.abs(offsetHalfPoints) >= MIN_SCRIPT_OFFSET_HALF_POINTS && /^[\d+−–-]{1,3}$/.test(text.trim())) {
    return offsetHalfPoints > 0 ? "superscript" : "subscript";
  }
  return undefined;
}

function isGap(run) {
  return run.textContent.trim() === "" && (run.textContent.length > 2 || findChild(run, "tab") !== undefined);
}

function readRunFormat(run, paragraphStyles, source) {
  const owners = [run, ...listStyles(source, findValue(run, "rPr", "rStyle")), ...paragraphStyles];
  const properties = owners.flatMap((owner) => listChildren(owner, "rPr"));
  const getValue = (localName) => findInheritedValue(properties, localName);
  return {
    fontName: properties.map((element) => findChild(element, "rFonts")?.getAttribute("w:ascii")).find(Boolean),
    verticalAlignment: getValue("vertAlign") ?? inferVerticalAlignment(run.textContent, Number(getValue("position"))),
    isUnderlined: source.keepsUnderlining && isToggleOn(getValue("u")),
    isBlank: isToggleOn(getValue("u")) && isGap(run),
    isStruckOut: isToggleOn(getValue("strike")) || isToggleOn(getValue("dstrike")),
    isUpperCase: isToggleOn(getValue("caps")),
    isHidden: isToggleOn(getValue("vanish")),
  };
}

/**
 * A text box may be anywhere on the page, so its text cannot be imported. Each line of several words is returned with a
 * marker, so that a question inside the box is reported under its own number.
 */
function readTextBoxes(drawing, source) {
  return listDescendants(drawing, "txbxContent")
    .flatMap((content) => readCellRows(content, source))
    .map((cells) => cells.join("\t"))
    .filter((line) => /\S\s+\S/.test(line))
    .map((line) => line + FAULT_MARKERS.OBJECT_UNREADABLE)
    .join("\n");
}

/** Returns the runs, as formatRuns takes them, of one child of a run element. */
function readRunContent(element, format, source) {
  const { localName, textContent } = element;
  if (localName === "t") {
    return [{ ...format, text: format.isUpperCase ? textContent.toUpperCase() : textContent }];
  }
  if (localName === "sym") {
    const text = String.fromCharCode(Number.parseInt(element.getAttribute("w:char"), 16));
    return [{ ...format, text, fontName: element.getAttribute("w:font") }];
  }
  // Word stores an emoji as alternate content, with the character as its fallback.
  if (findChild(element, "Fallback", "t")) {
    return [{ text: findChild(element, "Fallback", "t").textContent }];
  }
  if (DRAWING_NAMES.includes(localName)) {
    const drawing = findChild(element, "Choice") ?? element;
    const text = readTextBoxes(drawing, source) || readDrawing(drawing, source);
    return [{ text, isFloating: listDescendants(drawing, "anchor").length > 0 }];
  }
  if (NOTE_NAMES.includes(localName) || (localName === "instrText" && DRAWN_FIELD_PATTERN.test(textContent))) {
    return [{ text: FAULT_MARKERS.OBJECT_UNREADABLE }];
  }
  return Object.hasOwn(CHARACTERS_BY_NAME, localName) ? [{ text: CHARACTERS_BY_NAME[localName] }] : [];
}

function readRuns(element, paragraphStyles, source) {
  if (element.localName === "oMath") {
    return [{ text: convertEquation(element) }];
  }
  if (element.localName === "fldSimple") {
    return DRAWN_FIELD_PATTERN.test(element.getAttribute("w:instr"))
      ? [{ text: FAULT_MARKERS.OBJECT_UNREADABLE }]
      : listContent(element).flatMap((child) => readRuns(child, paragraphStyles, source));
  }
  if (element.localName !== "r") {
    return [];
  }
  const format = readRunFormat(element, paragraphStyles, source);
  if (format.isHidden) {
    return [];
  }
  const runs = listChildren(element).flatMap((child) => readRunContent(child, format, source));
  return format.isBlank
    ? runs.map((run) => ({ ...run, text: run.text.replace(/^[^\S\n]+$/, BLANK_TEXT), isUnderlined: false }))
    : runs;
}

function readListLabel(paragraph, styles, source) {
  const getValue = (localName) => findInheritedValue([paragraph, ...styles], "pPr", "numPr", localName);
  const list = source.listsById.get(getValue("numId"));
  return list ? `${takeNextLabel(list, Number(getValue("ilvl") ?? 0))} ` : "";
}

/** Word does not number a paragraph that is hidden, or that a tracked change has deleted or moved. */
function isParagraphMarkRemoved(paragraph) {
  return ["del", "moveFrom", "vanish"].some((localName) => isToggleOn(findValue(paragraph, "pPr", "rPr", localName)));
}

/** A floating drawing goes last, because its anchor may be anywhere in the paragraph, even before a typed number. */
function readParagraph(paragraph, source) {
  const styles = listStyles(source, findValue(paragraph, "pPr", "pStyle") ?? "Normal");
  const runs = listContent(paragraph).flatMap((element) => readRuns(element, styles, source));
  if (runs.length === 0 && isParagraphMarkRemoved(paragraph)) {
    return "";
  }
  const text = readListLabel(paragraph, styles, source) + formatRuns(runs.filter((run) => !run.isFloating));
  const floatingMarkers = runs.filter((run) => run.isFloating && run.text !== "").map((run) => run.text);
  return [text, ...floatingMarkers].join("\n");
}

/** A merged cell shows in the first column of each of its rows, as in a workbook. */
function readTable(table, source) {
  const cellRows = [];
  for (const row of listContent(table).filter(({ localName }) => localName === "tr")) {
    const cells = [];
    for (const cell of listContent(row).filter(({ localName }) => localName === "tc")) {
      const continuesMerge = ["", "continue"].includes(findValue(cell, "tcPr", "vMerge"));
      const lines = readCellRows(cell, source).map((nestedCells) => nestedCells.join("\t"));
      const text = continuesMerge ? (cellRows.at(-1)?.[cells.length] ?? "") : lines.join("\n").trim();
      const columnCount = Number(findValue(cell, "tcPr", "gridSpan") ?? 1);
      cells.push(text, ...Array.from({ length: columnCount - 1 }, () => ""));
    }
    cellRows.push(cells);
  }
  return cellRows;
}

/** Returns the cell texts of each table row in `container`. A paragraph is a row of one cell. */
function readCellRows(container, source) {
  return listContent(container).flatMap((element) => {
    if (element.localName === "tbl") {
      return readTable(element, source);
    }
    return element.localName === "p" ? [[readParagraph(element, source)]] : [];
  });
}

/** Returns {sheets, pictures}, as described at readImportFile. The body is one sheet. */
export function readDocument(parts, partName) {
  const body = findChild(parsePart(parts, partName), "body");
  const styles = listChildren(parsePart(parts, "word/styles.xml"), "style");
  const source = {
    parts,
    pictures: [],
    relationships: readRelationships(parts, partName),
    stylesById: new Map(styles.map((style) => [style.getAttribute("w:styleId"), style])),
    listsById: readLists(parsePart(parts, "word/numbering.xml")),
    keepsUnderlining: refersToUnderlining(body.textContent),
  };
  const rows = readCellRows(body, source).map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells }));
  return { sheets: [{ rows }], pictures: source.pictures };
}
