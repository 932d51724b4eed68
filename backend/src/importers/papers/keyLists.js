// Separates the answer keys and solutions that a paper lists after its questions, or after each section.
// An entry is {value, rowNumber, lines}: a question's number, and the lines that are listed under it.

import { parseKeyLine } from "../questions/answerKey.js";
import { LABEL_SOURCE, parseOptionLabel } from "../questions/optionLabels.js";
import { findOptionSets } from "../questions/optionSets.js";
import { isHeading, SECTION_NAME_SOURCE } from "./headings.js";

const LIST_HEADING_PATTERN =
  /^\W*(?:(?:hints?|answers?|answer key|key) (?:and|&|with) (?:solutions?|explanations?)|answer[ -]?(?:keys?|sheet)|(?:correct )?answers?|ans|keys?|solutions|explanations|marking scheme|उत्तर ?(?:माला|कुंजी|तालिका)?)(?![\p{L}\p{M}])[\s:.–-]*(.*)$/iu;
const LIST_WORD_SOURCE = "(?:answer ?keys?|answers|keys?|उत्तर(?:माला)?)";
const SEPARATOR_SOURCE = "[\\s:.)–—-]*";
// Matches "Physics:", "Section A answers -" and "Answers (Part 2):".
const SECTION_PREFIX_PATTERN = new RegExp(
  `^(${LIST_WORD_SOURCE}${SEPARATOR_SOURCE})?(?:\\(?${SECTION_NAME_SOURCE}${SEPARATOR_SOURCE})+(${LIST_WORD_SOURCE}${SEPARATOR_SOURCE})?`,
  "iu",
);
const LETTER_SOURCE = `(?![\\d१-९])${LABEL_SOURCE}`;
const KEY_SOURCE = `[([][^()[\\]]{1,12}[)\\]](?:, ?\\(${LETTER_SOURCE}\\))*|${LETTER_SOURCE}\\)?(?: ?[,&] ?${LETTER_SOURCE})*|[a-e]{2,4}|true|false|[-−]?\\d+(?:\\.\\d+)?`;
const PAIR_PATTERN = new RegExp(
  `(?:(?:q|ans)\\.? ?)?\\(?(\\d{1,5})(?:\\s*(?:[.):]{1,2}|=|->|[→–—-])\\s*|\\s+|(?=[a-e(]))(${KEY_SOURCE})\\.?(?:[\\s,;|]+|$)`,
  "giy",
);
const LEADING_LABEL_PATTERN = new RegExp(`^(?:option )?\\(?${LABEL_SOURCE}\\)`, "i");
const COLUMN_HEADINGS_PATTERN =
  /^(?:(?:q|que|ques(?:tion)?|s|sr|no|number|ans(?:wer)?|key|correct|option|प्रश्न|संख्या|उत्तर)[\s.|]*)+$/i;
const MAX_QUESTION_LINE_COUNT = 40;

function createEntry(value, rowNumber, text) {
  return { value: Number(value), rowNumber, lines: [{ rowNumber, key: { text } }] };
}

/** Returns the entries of a text that holds nothing but pairs, such as "1-b, 2-a" or "1. (c)  2. (4)". */
function readPairs(text, rowNumber) {
  const matches = [...text.matchAll(PAIR_PATTERN)];
  const isWholeText = matches.map(([source]) => source).join("") === text;
  return isWholeText ? matches.map(([, value, key]) => createEntry(value, rowNumber, key)) : [];
}

/** Returns the entries of a row of consecutive question numbers above a row of keys. Each row may have a heading. */
function readGridRows(numberLine, keyLine) {
  const [numbers, keys] = [numberLine, keyLine].map((line) =>
    (line?.text ?? "")
      .replace(/^(?:(?:q|que|ques(?:tion)?|no|ans(?:wer)?s?|key|प्रश्न|उत्तर)[\s.:|]+)+/i, "")
      .split(line?.text.includes("\t") ? /\s*\t\s*/ : /[\s|]+/),
  );
  const values = numbers.map((number) => Number(number.replace(/^q/i, "")));
  const isConsecutive = values.every(
    (value, index) => Number.isInteger(value) && value > 0 && value === values[0] + index,
  );
  // "1 2" above "2 3" is two pairs.
  const isWide = values.length > 2 || !/^\d/.test(keyLine?.text);
  const isGrid = keyLine && isConsecutive && isWide && keys.length === values.length;
  return isGrid ? values.map((value, index) => createEntry(value, keyLine.rowNumber, keys[index])) : [];
}

/** Like readPairs, after a section's name. A name that no pattern knows needs a colon and several pairs. */
function readSectionPairs({ text, rowNumber }) {
  const entries = readPairs(text.replace(/^\p{L}[^:\d]{0,40}:\s*/u, ""), rowNumber);
  return entries.length > 1 ? entries : readPairs(text.replace(SECTION_PREFIX_PATTERN, ""), rowNumber);
}

function namesSection(line) {
  const hasPrefix = readSectionPairs(line).length > readPairs(line.text).length;
  return hasPrefix || isHeading(line.text) || SECTION_PREFIX_PATTERN.test(line.text);
}

/** Returns the text after a heading such as "Answers:" or "Physics answer key", and undefined without one. */
function findHeadingRemainder(text) {
  const [prefix, leadingWord, trailingWord] = SECTION_PREFIX_PATTERN.exec(text) ?? [];
  return prefix === text && (leadingWord || trailingWord) ? "" : LIST_HEADING_PATTERN.exec(text)?.[1];
}

function startsWithKey(text = "") {
  return LEADING_LABEL_PATTERN.test(text) || parseKeyLine(text) !== undefined;
}

function isListHeading({ text }) {
  return COLUMN_HEADINGS_PATTERN.test(text) || isHeading(text) || findHeadingRemainder(text) === "";
}

/** A numbered line after a key list starts the next section if no entry is expected for its number, or if it has options. */
function startsNextSection(lines, lineIndex, isEntryExpected) {
  const { number } = lines[lineIndex];
  if (startsWithKey(number.text)) {
    return false;
  }
  const laterLines = lines.slice(lineIndex + 1, lineIndex + MAX_QUESTION_LINE_COUNT);
  const endIndex = laterLines.findIndex((line) => line.number?.style === number.style);
  return !isEntryExpected || findOptionSets(endIndex === -1 ? laterLines : laterLines.slice(0, endIndex)).length > 0;
}

/** Reads entries from `startIndex` on. Returns {entries, endIndex}. */
function readEntries(lines, startIndex, questionValues) {
  const entries = [];
  let lastKeyValue = 0;
  let solution = null;
  let endIndex = startIndex;
  for (let lineIndex = startIndex; lineIndex < lines.length; lineIndex += 1) {
    const line = lines[lineIndex];
    const gridEntries = readGridRows(line, lines[lineIndex + 1]);
    const keyEntries = gridEntries.length > 0 ? gridEntries : readSectionPairs(line);
    const value = keyEntries[0]?.value ?? (line.number?.isWeak ? undefined : line.number?.value);
    // A solution's own steps and equations also start with numbers.
    const startsEntry =
      value !== undefined && (!solution || value === solution.value + 1 || startsWithKey(line.number?.text));
    if (startsEntry && keyEntries.length > 0) {
      entries.push(...keyEntries);
      lastKeyValue = keyEntries.at(-1).value;
      solution = null;
      lineIndex += gridEntries.length > 0 ? 1 : 0;
    } else if (startsEntry) {
      if (startsNextSection(lines, lineIndex, value > lastKeyValue && questionValues.has(value))) {
        break;
      }
      const { rowNumber, symbolLines } = line;
      solution = { value, rowNumber, lines: [{ rowNumber, text: line.number.text, symbolLines }] };
      entries.push(solution);
    } else if (isListHeading(line)) {
      lastKeyValue = LIST_HEADING_PATTERN.test(line.text) ? 0 : lastKeyValue;
      solution = null;
      continue;
    } else if (entries.length > 0) {
      solution = entries.at(-1);
      solution.lines.push(line);
    } else {
      break;
    }
    endIndex = lineIndex + 1;
  }
  return { entries, endIndex };
}

/** Returns {entries, endIndex} when a list starts at `lineIndex`. "Key: c" and "Solutions:" may also end one question. */
function readKeyList(lines, lineIndex, { questionValues, hasOwnKeys }) {
  const line = lines[lineIndex];
  const sectionEntries = SECTION_PREFIX_PATTERN.test(line.text) ? readSectionPairs(line) : [];
  if (sectionEntries.length > 1 && questionValues.has(sectionEntries[0].value)) {
    return readEntries(lines, lineIndex, questionValues);
  }
  const remainder = findHeadingRemainder(line.text);
  if (remainder === undefined) {
    return null;
  }
  // In a paper whose questions have their own keys, "Ans: 1-b, 2-a" is the key of a matching question.
  const ownEntries = hasOwnKeys && !line.key?.isPlural ? [] : readPairs(remainder, line.rowNumber);
  if (ownEntries.length < 2 && line.key?.text && !(line.key.isPlural && /[a-z]{3}/i.test(remainder))) {
    return null;
  }
  const { entries, endIndex } = readEntries(lines, lineIndex + 1, questionValues);
  if (ownEntries.length > 1) {
    return { entries: [...ownEntries, ...entries], endIndex };
  }
  const [firstLine] = entries[0]?.lines ?? [];
  const hasKey = firstLine && (firstLine.key !== undefined || startsWithKey(firstLine.text));
  return hasKey || (firstLine && remainder === "" && endIndex === lines.length) ? { entries, endIndex } : null;
}

/** Returns the index of a list without a heading: the last lines, if they pair earlier numbers with letters. */
function findBareListIndex(lines) {
  const isLetterEntry = (entry) => parseOptionLabel(entry.lines[0].key.text, ["latin", "consonants"]) !== null;
  const isPairLine = (line) => readPairs(line.text).some(isLetterEntry) || COLUMN_HEADINGS_PATTERN.test(line.text);
  const gridIndex =
    lines.length > 2 && readGridRows(lines.at(-2), lines.at(-1)).some(isLetterEntry) ? lines.length - 2 : lines.length;
  const startIndex = Math.min(lines.findLastIndex((line) => !isPairLine(line)) + 1, gridIndex);
  const { entries } = readEntries(lines, startIndex, new Set());
  const earlierValues = new Set(lines.slice(0, startIndex).map((line) => line.number?.value));
  return entries.length > 1 && entries.every((entry) => earlierValues.has(entry.value)) ? startIndex : -1;
}

/**
 * Returns the parts of a paper, each as {lines, entries, listHeadings}: its questions' lines, the list that follows them,
 * and the lines of that list that name a section.
 */
export function splitKeyLists(lines) {
  const createPart = () => ({ lines: [], entries: [], listHeadings: [], questionValues: new Set(), hasOwnKeys: false });
  const parts = [createPart()];
  const bareListIndex = findBareListIndex(lines);
  let lineIndex = 0;
  while (lineIndex < lines.length) {
    const part = parts.at(-1);
    const list =
      lineIndex === bareListIndex
        ? readEntries(lines, lineIndex, part.questionValues)
        : readKeyList(lines, lineIndex, part);
    if (list) {
      part.entries = list.entries;
      part.listHeadings = lines.slice(lineIndex, list.endIndex).filter(namesSection);
      parts.push(createPart());
    } else {
      part.lines.push(lines[lineIndex]);
      part.questionValues.add(lines[lineIndex].number?.value);
      part.hasOwnKeys ||= lines[lineIndex].key !== undefined;
    }
    lineIndex = list?.endIndex ?? lineIndex + 1;
  }
  return parts;
}
