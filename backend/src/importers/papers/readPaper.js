// Reads a question paper: pasted or typed text, Aiken text, or the text of a Word document.

import { removeMarkers } from "../files/markers.js";
import { splitKeyList } from "../questions/answerKey.js";
import { findOptionSets } from "../questions/optionSets.js";
import { announcesPassage, findQuestionRange, isInstruction } from "./headings.js";
import { splitKeyLists } from "./keyLists.js";
import { createPaperDraft } from "./paperDraft.js";
import { parsePaperLines } from "./paperLines.js";
import { readBlock } from "./readBlock.js";
import { splitBlocks } from "./splitBlocks.js";

const ASSERTION_PATTERN = /assertion|statement[ -]*(?:i|1)\b|अभिकथन/i;
const MAX_INSTRUCTION_LENGTH = 160;
const MAX_SKIPPED_TEXT_COUNT = 100;
const SKIPPED_TEXT_LENGTH = 120;

/** Without a key, options above the first numbered question are instructions, or are shared by several questions. */
function holdsQuestions({ number, lines }, isPaperNumbered) {
  if (number || lines.some((line) => line.key?.text)) {
    return true;
  }
  const [optionSet] = findOptionSets(lines);
  return optionSet !== undefined && (!isPaperNumbered || lines[optionSet.startLineIndex - 1]?.text.endsWith("?"));
}

/** Returns what the lines between two questions give to the questions after them: a passage, or common options. */
function readDirections(lines) {
  const { text } = lines[0];
  const isPassageLine = (line, index) =>
    line.text.length > MAX_INSTRUCTION_LENGTH ||
    (index > 0 && !(isInstruction(line.text) && /question|प्रश्न/i.test(line.text)));
  const optionSet = lines.some((line) => ASSERTION_PATTERN.test(line.text)) ? findOptionSets(lines).at(-1) : undefined;
  return {
    range: findQuestionRange(text) ?? [0, Infinity],
    optionSet,
    passageLines: announcesPassage(text) && !optionSet ? lines.filter(isPassageLine) : [],
  };
}

/** Questions are shown one at a time, and may be shuffled, so each gets its own copy. */
function applyDirections(section, { range: [firstNumber, lastNumber], optionSet, passageLines }) {
  if (section.questionNumber < firstNumber || section.questionNumber > lastNumber) {
    return section;
  }
  const takesOptions =
    optionSet && section.options.length === 0 && section.textLines.some((line) => ASSERTION_PATTERN.test(line.text));
  return takesOptions
    ? { ...section, options: optionSet.options, alphabet: optionSet.alphabet }
    : { ...section, passageLines };
}

function readPart(lines) {
  const blocks = splitBlocks(lines);
  const isPaperNumbered = blocks.some((block) => block.number);
  let directions = null;
  const results = blocks.map((block) => {
    if (!holdsQuestions(block, isPaperNumbered)) {
      directions = readDirections(block.lines);
      return { sections: [], skippedLines: block.lines.filter((line) => !directions.passageLines.includes(line)) };
    }
    const { sections, skippedLines } = readBlock(block);
    return {
      sections: sections.map((section) => (directions ? applyDirections(section, directions) : section)),
      skippedLines,
    };
  });
  return {
    sections: results.flatMap((result) => result.sections),
    skippedLines: results.flatMap((result) => result.skippedLines),
  };
}

function groupByValue(items, getValue) {
  const groups = new Map();
  items.forEach((item, index) =>
    groups.set(getValue(item, index), [...(groups.get(getValue(item, index)) ?? []), item]),
  );
  return groups;
}

/**
 * Gives each section the entries for its number, and returns those that no question has. Where sections start again
 * from 1, equal numbers are paired in order, and only if none is left over.
 */
function assignEntries(sections, entries) {
  const hasNumbers = sections.some((section) => section.questionNumber !== undefined);
  const sectionsByNumber = groupByValue(sections, (section, index) =>
    hasNumbers ? section.questionNumber : index + 1,
  );
  for (const [value, ownEntries] of groupByValue(entries, (entry) => entry.value)) {
    const owners = sectionsByNumber.get(value) ?? [];
    if (ownEntries.length % owners.length === 0) {
      owners.forEach((section, ownerIndex) => {
        section.entries = ownEntries.filter((_entry, entryIndex) => entryIndex % owners.length === ownerIndex);
      });
    }
  }
  return entries.filter((entry) => !sectionsByNumber.has(entry.value));
}

/** "Answers: b, a" after the last question lists every key in order. With another count, no key is certain. */
function distributeOrderedKeys(sections) {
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

function createMissingQuestionDraft({ value, rowNumber }) {
  const fault = {
    code: "QUESTION_NOT_FOUND",
    message: `the key list has an entry for question ${value}, which the paper lacks`,
  };
  return { location: { rowNumber, questionNumber: value }, text: "", options: [], keys: [], explanation: "", fault };
}

/** Returns {drafts, skippedTexts}. `skippedTexts` are the first of the lines that are in no draft, such as titles. */
export function readPaper(text) {
  const results = splitKeyLists(parsePaperLines(text)).map(({ lines, entries }) => {
    const { sections, skippedLines } = readPart(lines);
    const unusedKeyLines = distributeOrderedKeys(sections);
    const unusedEntries = assignEntries(sections, entries);
    return {
      drafts: [...sections.map(createPaperDraft), ...unusedEntries.map(createMissingQuestionDraft)],
      skippedLines: [...skippedLines, ...unusedKeyLines],
    };
  });
  return {
    drafts: results.flatMap((result) => result.drafts),
    skippedTexts: results
      .flatMap((result) => result.skippedLines)
      .map((line) => removeMarkers(line.text).replaceAll(/\s+/g, " ").slice(0, SKIPPED_TEXT_LENGTH).toWellFormed())
      .filter(Boolean)
      .slice(0, MAX_SKIPPED_TEXT_COUNT),
  };
}
