// Finds every way to read an answer key, so that the caller can report a key with two readings instead of guessing.
// A reading is an ascending array of option indexes.

import { getOptionLetter, TEST_LIMITS } from "@frontbench/shared/tests.js";
import { normalizeHeading } from "../readTable.js";

const LETTER_PATTERN = /^\(?([a-z])[.)]?$/i;
const NUMBER_PATTERN = /^\(?(\d{1,2})(?:\.0*|\))?$/;
const LABELLED_TEXT_PATTERN = /^\(?([a-z])[.)] ?(.+)$/i;
const OPTION_NAME_PATTERN = /^(?:option|opt|op|choice|answer|ans|विकल्प)([a-z]|\d{1,2})$/;
const LIST_SEPARATOR_PATTERN = /[,;|&]| and | और /i;

function normalizeSpaces(text) {
  return text
    .normalize("NFC")
    .replaceAll(/\s{2,}|[^\S ]/g, " ")
    .trim();
}

/** Returns 1 for "B", "b", "(b)" or "B.", and null for any other form. */
export function parseOptionLetter(text) {
  const letter = LETTER_PATTERN.exec(text)?.[1];
  return letter ? letter.toUpperCase().charCodeAt(0) - "A".charCodeAt(0) : null;
}

/** Returns 1 for "2", "(2)" or "2.0", and null for any other form. */
export function parseOptionNumber(text) {
  const digits = NUMBER_PATTERN.exec(text)?.[1];
  return digits ? Number(digits) - 1 : null;
}

/** Returns 1 for "Option B", "option_b", "Option2" or "Choice 2", and null for any other form. */
export function parseOptionName(text) {
  const label = OPTION_NAME_PATTERN.exec(normalizeHeading(text))?.[1];
  return label ? (parseOptionLetter(label) ?? parseOptionNumber(label)) : null;
}

/** An exact match excludes the looser ones, because case matters in "CO" and "Co". */
function findOptionsByText(text, options) {
  const findIndexes = (isMatch) => [...options.keys()].filter((optionIndex) => isMatch(options[optionIndex]));
  const exactIndexes = findIndexes((option) => option === text);
  return exactIndexes.length > 0
    ? exactIndexes
    : findIndexes((option) => option.toLowerCase() === text.toLowerCase() || Number(option) === Number(text));
}

/** Splits "A,C", "A; C", "A and C", "A C" and "AC". Letters out of order, as in "BAD", are a word and not a list. */
function splitList(key) {
  if (key.length > TEST_LIMITS.optionTextLength) {
    return [];
  }
  if (/^[A-Z]+$/.test(key) && [...key].sort().join("") === key) {
    return [...key];
  }
  const separator = /^[a-z]( [a-z])+$/i.test(key) ? " " : LIST_SEPARATOR_PATTERN;
  return key
    .split(separator)
    .map((item) => item.trim())
    .filter((item) => item !== "");
}

/** Reads "B) Paris", provided that option B is "Paris". */
function readLabelledText(key, options) {
  const [, letter, text] = LABELLED_TEXT_PATTERN.exec(key) ?? [];
  return text
    ? findOptionsByText(text, options).filter((index) => getOptionLetter(index) === letter.toUpperCase())
    : [];
}

function selectDistinctReadings(candidates, options) {
  const readings = candidates
    .filter((indexes) => indexes.length > 0 && new Set(indexes).size === indexes.length)
    .filter((indexes) => indexes.every((optionIndex) => optionIndex in options))
    .map((indexes) => indexes.toSorted((left, right) => left - right));
  return [...new Map(readings.map((reading) => [reading.join(), reading])).values()];
}

/** Returns the reading of `keyText` as option letters, in an array that is empty when it has none. */
export function findLetterReadings(keyText, options) {
  return selectDistinctReadings([splitList(normalizeSpaces(keyText)).map(parseOptionLetter)], options);
}

/** Returns the distinct readings of `keyText` as letters, 1-based numbers, column names or option texts. */
export function findReadings(keyText, optionTexts) {
  if (keyText === "") {
    return [];
  }
  const key = normalizeSpaces(keyText);
  const options = optionTexts.map(normalizeSpaces);
  const items = splitList(key);
  const textMatches = items.length > options.length ? [] : items.map((item) => findOptionsByText(item, options));
  const candidates = [
    items.map(parseOptionLetter),
    items.map(parseOptionNumber),
    items.map(parseOptionName),
    textMatches.every((indexes) => indexes.length === 1) ? textMatches.flat() : [],
    readLabelledText(key, options),
    ...findOptionsByText(key, options).map((optionIndex) => [optionIndex]),
  ];
  return selectDistinctReadings(candidates, options);
}
