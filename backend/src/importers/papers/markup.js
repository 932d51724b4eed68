// Removes what WhatsApp, Markdown and page layout add to a line of a paper.

import { FAULT_MARKERS } from "../files/markers.js";
import { convertTexDelimiters } from "../questions/texDelimiters.js";

// Zero-width joiners are not among these, because Devanagari needs them.
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const DATE_SOURCE = "\\d{1,4}[/.-]\\d{1,2}(?:[/.-]\\d{2,4})?";
const TIME_SOURCE = "\\d{1,2}[:.]\\d\\d(?::\\d\\d)?(?:\\s?[ap]\\.?m\\.?)?";
const TIMESTAMP_SOURCE = `(?:${DATE_SOURCE},? ${TIME_SOURCE}|${TIME_SOURCE},? ${DATE_SOURCE})`;
const SENDER_PREFIX_PATTERN = new RegExp(`^(?:\\[${TIMESTAMP_SOURCE}\\]|${TIMESTAMP_SOURCE} -) [^:]{1,60}: ?`, "i");
const OMITTED_PICTURE_PATTERN = /<media omitted>|^image omitted$|!\[[^[\]]*\]\([^()]*\)/gi;
// Emphasis starts after a space and ends before one, unlike the signs in "2*3*4", "a * b" and "x_1 + y_1".
const EMPHASIS_PATTERN =
  /(?<=^|\s)(\*{1,3}|_(?=[\p{L}\p{N}*(]))(?![\s*])((?:(?!\s\1\S).)*?[^\s*_]|\*[^*]+\*)\1(?=$|[\s.,:;?!)।]|(?<=:\1))/gu;
const WHOLE_LINE_EMPHASIS_PATTERN = /^(\*{1,2})(?![\s*])([^*]*\S)\1$/;
const IGNORED_LINE_PATTERN =
  /^\s*(?:[-=*~━─|:+ ]{3,}|_{10,}|```\w*|page \d+(?: of \d+)?|p\.? ?t\.? ?o\.?|(?:view|show) answer|difficulty(?: level)?: \w+|(?:options|विकल्प) ?:?)$/i;

function removeEmphasis(text) {
  return text.replaceAll(EMPHASIS_PATTERN, "$2").replace(WHOLE_LINE_EMPHASIS_PATTERN, "$2");
}

export function startsMessage(line) {
  return SENDER_PREFIX_PATTERN.test(line);
}

/** Returns the text that a reader of `line` sees. Its indentation stays, because a program's code depends on it. */
export function removeMarkup(line) {
  const text = line
    .replaceAll(INVISIBLE_CHARACTER_PATTERN, "")
    .replaceAll(/[^\S\t ]/g, " ")
    .replace(SENDER_PREFIX_PATTERN, "")
    .replace("<This message was edited>", "")
    .replaceAll(OMITTED_PICTURE_PATTERN, FAULT_MARKERS.OBJECT_UNREADABLE)
    .replace(/^#{2,6} /, "")
    .replace(/^(\d)\uFE0F?\u20E3[.)]?/, "$1. ")
    .trimEnd();
  if (IGNORED_LINE_PATTERN.test(text)) {
    return "";
  }
  // Emphasis can be nested once, as in _*bold italic*_.
  const plainText = removeEmphasis(removeEmphasis(convertTexDelimiters(text)));
  return /^\| .* \|$/.test(plainText) ? plainText.slice(2, -2).replaceAll(/ +\| +/g, "\t") : plainText;
}
