// Reads the ways in which schools write a class: "Class 10-A", "10th A", "X A" and "Tenth (A)" are one.

import { convertDevanagariDigits } from "../digits.js";

const ROMAN_NUMERALS = "i ii iii iv v vi vii viii ix x xi xii".split(" ");
const ORDINALS = "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth".split(" ");
const ROMAN_SOURCE = ROMAN_NUMERALS.toSorted((first, second) => second.length - first.length).join("|");
const SUFFIX_SOURCE = "(?: ?(?:st|nd|rd|th)(?![a-z])|वीं)";
const CLASS_WORD_SOURCE = "(?:class|standard|std|grade|कक्षा)";
const SECTION_WORD_SOURCE = "(?:section|sec|division|div|वर्ग|सेक्शन)";

const LABEL_PATTERN = new RegExp(`^${CLASS_WORD_SOURCE}(?![a-z])[ .:_-]*|\\b${SECTION_WORD_SOURCE}\\b`, "g");
const LEADING_CLASS_PATTERN = new RegExp(
  `^(?:0*(\\d+)|(${ORDINALS.join("|")})|(${ROMAN_SOURCE}))${SUFFIX_SOURCE}?(?=[a-h]?(?![a-z]))`,
);

/** Returns a key that is equal for the spellings of one batch or course. That of a class starts with its number. */
export function createClassKey(name) {
  const toNumber = (_match, digits, ordinal, numeral) =>
    `${digits ?? Math.max(ORDINALS.indexOf(ordinal), ROMAN_NUMERALS.indexOf(numeral)) + 1} `;
  const text = convertDevanagariDigits(name)
    .toLowerCase()
    .replaceAll(LABEL_PATTERN, "")
    .replace(LEADING_CLASS_PATTERN, toNumber);
  return text.match(/[\p{L}\p{M}]+|\p{N}+|\+/gu)?.join(" ") ?? name;
}

/** Returns "10" for the key of "Class X A", and undefined for that of "JEE Morning". */
export function getClassNumber(classKey) {
  return /^\d\d?\b/.exec(classKey)?.[0];
}

const WORD_END_SOURCE = "(?![\\p{L}\\p{M}\\p{N}])";
const CLASS_SOURCE = `((?:1[0-2]|0?[1-9]|${ROMAN_SOURCE})${SUFFIX_SOURCE}?|${ORDINALS.join("|")}|(?:pre-?)?nursery|[lu]\\.?k\\.?g|kg(?:[ -]?[12])?)`;
const SECTION_SOURCE = "([a-z]\\d?|[अबसदकखगघ]|(?:science|commerce|arts|humanities|sci|comm?)(?:[ -][a-z])?)";
const SEPARATOR_SOURCE = `[ .,:_/("'“–-]*`;
const BARE_TITLE_PATTERN = new RegExp(`^${CLASS_SOURCE}(?:${SEPARATOR_SOURCE}${SECTION_SOURCE}\\)?)?$`, "iu");
const TITLE_PATTERN = new RegExp(
  `(?<!\\p{L})${CLASS_WORD_SOURCE}(?: ?(?:&|and|/) ?${SECTION_WORD_SOURCE})?${SEPARATOR_SOURCE}${CLASS_SOURCE}` +
    `(?:${SEPARATOR_SOURCE}${SECTION_SOURCE})?${WORD_END_SOURCE}(.*)`,
  "iu",
);
const LABELLED_SECTION_PATTERN = new RegExp(
  `(?<!\\p{L})${SECTION_WORD_SOURCE}(?!\\p{L})${SEPARATOR_SOURCE}([\\p{L}\\p{M}\\p{N}]+)`,
  "iu",
);
// A section such as "Rose" is the only word after the class, and not one that describes the list.
const NAMED_SECTION_PATTERN =
  /^[ (–-]+(?!list|students?|roster|register|data|details|session|boys|girls)([a-z]+)[^a-z]*$/i;
const CLASS_RANGE_PATTERN = new RegExp(
  `^ ?(?:to|and|&|से|-|,) ?(?:1[0-2]|[1-9]|${ROMAN_SOURCE})${SUFFIX_SOURCE}?${WORD_END_SOURCE}`,
  "iu",
);
const PERIOD_PATTERN = /^(?:term|sem|year|quarter|jan|feb|mar(?:ch)?$|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;
const BATCH_TITLE_PATTERN = /^batch(?: name)? ?[:–-]+ ?(\p{L}.*)$/iu;

/** Returns {className, section} for a text that is only a class, as a sheet's name often is, and otherwise null. */
export function parseBareClass(text) {
  const [, className, section = ""] = BARE_TITLE_PATTERN.exec(text.trim()) ?? [];
  return className ? { className, section } : null;
}

/** Returns {className, section} for a title such as "Students of Class VI-A (2026-27)", and otherwise null. */
export function parseClassTitle(title) {
  const text = title.normalize("NFKC").replaceAll(/\s+/g, " ");
  const [, className, section, remainder] = TITLE_PATTERN.exec(text) ?? [];
  if (!className || CLASS_RANGE_PATTERN.test(remainder)) {
    const batchName = BATCH_TITLE_PATTERN.exec(text)?.[1];
    return batchName ? { className: batchName, section: "" } : null;
  }
  const laterSection = (LABELLED_SECTION_PATTERN.exec(remainder) ?? NAMED_SECTION_PATTERN.exec(remainder))?.[1];
  return { className, section: section ?? laterSection ?? "" };
}

/** Like parseClassTitle, for a sheet's name, which may also be "VI A" or "UKG Rose". "1st Term" and "5 April" are no classes. */
export function parseSheetClass(sheetName) {
  const title = parseClassTitle(`Class ${sheetName}`);
  const hasSection = Boolean(title?.section) && !PERIOD_PATTERN.test(title.section);
  return parseClassTitle(sheetName) ?? parseBareClass(sheetName) ?? (hasSection ? title : null);
}
