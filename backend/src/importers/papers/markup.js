// Removes what WhatsApp, Markdown and page layout add to the lines of a paper.

import { FAULT_MARKERS } from "../files/markers.js";
import { convertTexDelimiters } from "../questions/texDelimiters.js";
import { removeEmphasis } from "./emphasis.js";
import { isDirections, isHeading } from "./headings.js";

// Zero-width joiners are not among these, because Devanagari needs them.
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const DATE_SOURCE = "\\d{1,4}[/.-]\\d{1,2}(?:[/.-]\\d{2,4})?";
const TIME_SOURCE = "\\d{1,2}[:.]\\d\\d(?::\\d\\d)?(?:\\s?[ap]\\.?m\\.?)?";
const TIMESTAMP_SOURCE = `(?:${DATE_SOURCE},? ${TIME_SOURCE}|${TIME_SOURCE},? ${DATE_SOURCE})`;
const SENDER_PREFIX_PATTERN = new RegExp(`^(?:\\[${TIMESTAMP_SOURCE}\\]|${TIMESTAMP_SOURCE} -) [^:]{1,60}: ?`, "i");
const OMITTED_PICTURE_PATTERN = /<media omitted>|^image omitted$|!\[[^[\]]*\]\([^()]*\)/gi;
const IGNORED_LINE_PATTERN =
  /^\s*(?:```\w*|page \d+(?: of \d+)?|p\.? ?t\.? ?o\.?|(?:view|show) answer|difficulty(?: level)?: \w+|(?:options|विकल्प) ?:?)$/i;
const TABLE_BORDER_PATTERN = /^\s*[|+][ :]*-[-|+: ]+$/;
const TABLE_ROW_PATTERN = /^\| .* \|$/;

export function startsMessage(line) {
  return SENDER_PREFIX_PATTERN.test(line);
}

function removeChatMarkup(line) {
  return line
    .replaceAll(INVISIBLE_CHARACTER_PATTERN, "")
    .replaceAll(/[^\S\t ]/g, " ")
    .replace(SENDER_PREFIX_PATTERN, "")
    .replace("<This message was edited>", "")
    .replaceAll(OMITTED_PICTURE_PATTERN, FAULT_MARKERS.OBJECT_UNREADABLE)
    .replace(/^(\d)\uFE0F?\u20E3[.)]?/, "$1. ")
    .trimEnd();
}

/** Before any text but a question's number or a known heading, "##" may start a program's comment. */
function removeHeadingMarks(line) {
  const text = /^#{2,6} (.*)$/.exec(line)?.[1] ?? "";
  const isKnown = /^\W*(?:q\w*[ .]*\d|\d+[.)]|प्रश्न|उत्तर|solution|explanation)|answer/i.test(text);
  return isKnown || isHeading(text) || isDirections(text) ? text : line;
}

/** A row needs a neighbour in its table, because "| x | + | y |" is a sum of absolute values. */
function convertTableRow(line, lineIndex, lines) {
  const isTableLine = (text = "") => TABLE_ROW_PATTERN.test(text) || TABLE_BORDER_PATTERN.test(text);
  const isRow = TABLE_ROW_PATTERN.test(line) && [lines[lineIndex - 1], lines[lineIndex + 1]].some(isTableLine);
  return isRow ? line.slice(2, -2).replaceAll(/ +\| +/g, "\t") : line;
}

/** Returns the text that a reader of each line sees. Its indentation stays, because a program's code depends on it. */
export function removeMarkup(lines) {
  return removeEmphasis(lines.map(removeChatMarkup).map(convertTexDelimiters), lines.some(startsMessage))
    .map(removeHeadingMarks)
    .map(convertTableRow)
    .map((line) => (IGNORED_LINE_PATTERN.test(line) || TABLE_BORDER_PATTERN.test(line) ? "" : line));
}
