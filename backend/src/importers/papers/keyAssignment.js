// Gives the keys that a paper lists together to their questions.

import { normalizeHeading } from "../headerRows.js";
import { splitKeyList } from "../questions/answerKey.js";
import { isHeading, SECTION_NAME_SOURCE } from "./headings.js";

const SECTION_NAME_PATTERN = new RegExp(SECTION_NAME_SOURCE, "giu");

function groupByValue(items, getValue) {
  const groups = new Map();
  items.forEach((item, index) =>
    groups.set(getValue(item, index), [...(groups.get(getValue(item, index)) ?? []), item]),
  );
  return groups;
}

/** Returns ["sectiona", "physics"] for "Section A: Physics", and otherwise the text before any colon. */
function listSectionNames({ text }) {
  return (text.match(SECTION_NAME_PATTERN) ?? text.split(":", 1)).map(normalizeHeading);
}

/**
 * Returns a {rowNumber, paperRowNumber} for each heading of the list and its namesake in the paper. Each subject may have
 * a "Section A", so the search continues from the last match.
 */
function locateHeadings(listHeadings, skippedLines) {
  // An instruction may also mention a section.
  const paperHeadings = skippedLines.filter(({ text }) => isHeading(text) || !text.match(SECTION_NAME_PATTERN));
  let lastRowNumber = 0;
  return listHeadings.map((heading) => {
    const name = listSectionNames(heading).at(-1);
    const namesakes = paperHeadings.filter((line) => listSectionNames(line).includes(name));
    const paperRowNumber = (namesakes.find((line) => line.rowNumber > lastRowNumber) ?? namesakes[0])?.rowNumber;
    lastRowNumber = paperRowNumber ?? lastRowNumber;
    return { rowNumber: heading.rowNumber, paperRowNumber };
  });
}

/**
 * Returns the owner of each entry among `candidates`, the questions that have its number. The list's headings decide when
 * they reach every candidate. Otherwise the two are paired in order, and only if none is left over.
 */
function findOwners(entries, candidates, headings) {
  const namedOwners = entries.map((entry) => {
    const heading = headings.findLast(({ rowNumber }) => rowNumber <= entry.rowNumber);
    return candidates.find(({ textLines }) => textLines[0]?.rowNumber > heading?.paperRowNumber);
  });
  if (!namedOwners.includes(undefined) && new Set(namedOwners).size === candidates.length) {
    return namedOwners;
  }
  const isEven = entries.length % candidates.length === 0;
  return isEven ? entries.map((_entry, index) => candidates[index % candidates.length]) : [];
}

/** Gives each section its entries, and returns those that no question has. The paper's headings are in `skippedLines`. */
export function assignEntries({ sections, skippedLines }, { entries, listHeadings }) {
  const headings = locateHeadings(listHeadings, skippedLines);
  const hasNumbers = sections.some((section) => section.questionNumber !== undefined);
  const sectionsByNumber = groupByValue(sections, (section, index) =>
    hasNumbers ? section.questionNumber : index + 1,
  );
  for (const [value, ownEntries] of groupByValue(entries, (entry) => entry.value)) {
    findOwners(ownEntries, sectionsByNumber.get(value) ?? [], headings).forEach((section, entryIndex) => {
      section.entries = [...(section.entries ?? []), ownEntries[entryIndex]];
    });
  }
  return entries.filter((entry) => !sectionsByNumber.has(entry.value));
}

/** "Answers: b, a" after the last question lists every key in order. With another count, no key is certain. */
export function distributeOrderedKeys(sections) {
  const { answerLines = [] } = sections.at(-1) ?? {};
  const line = answerLines.find(({ key }) => key?.isPlural);
  const keyTexts = line ? splitKeyList(line.key.text) : [];
  const hasEarlierKeys = sections.slice(0, -1).some((section) => section.answerLines.some(({ key }) => key));
  if (sections.length < 2 || keyTexts.length < 2 || hasEarlierKeys) {
    return [];
  }
  answerLines.splice(answerLines.indexOf(line), 1);
  if (keyTexts.length !== sections.length) {
    return [line];
  }
  sections.forEach((section, index) => section.answerLines.push({ ...line, key: { text: keyTexts[index] } }));
  return [];
}
