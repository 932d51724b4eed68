// Reads a question paper: pasted or typed text, Aiken text, or the text of a Word document.

import { removeMarkers } from "../files/markers.js";
import { findOptionSets } from "../questions/optionSets.js";
import { announcesPassage, findQuestionRange, isDirections, isHeading, mentionsAssertion } from "./headings.js";
import { assignEntries, distributeOrderedKeys } from "./keyAssignment.js";
import { splitKeyLists } from "./keyLists.js";
import { createPaperDrafts } from "./paperDraft.js";
import { parsePaperLines } from "./paperLines.js";
import { readBlock } from "./readBlock.js";
import { splitBlocks } from "./splitBlocks.js";
import { markSubQuestions } from "./subQuestions.js";

const DRAWING_SYMBOL = "▣";
const MAX_INSTRUCTION_LENGTH = 160;
const PASSAGE_INSTRUCTION_PATTERN =
  /\b(?:answer|attempt)\b.*\bquestions\b|\b(?:carry|carries) .*\bmarks?\b|\bcompulsory\b|प्रश्नों/i;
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

/** The line that announces a passage, and one such as "Answer any four questions", are not part of it. */
function isPassageLine({ text }) {
  const isInstruction = announcesPassage(text) || isHeading(text) || PASSAGE_INSTRUCTION_PATTERN.test(text);
  return text.length > MAX_INSTRUCTION_LENGTH || (text !== "" && !isInstruction);
}

/** Directions for a range of questions count as a passage, because they may hold the task or its data. */
function listPassageLines([firstLine, ...otherLines]) {
  const { text, introduction } = firstLine;
  const [, label = "", remainder] = /^([^:]*):-?\s*(.*)$/s.exec(text) ?? [];
  const hasLabel = isDirections(label);
  if (introduction === undefined && !announcesPassage(text) && !(hasLabel && findQuestionRange(label))) {
    return [];
  }
  const lines = [{ ...firstLine, text: introduction ?? (hasLabel ? remainder : text) }, ...otherLines];
  return lines.slice(Math.max(lines.findIndex(isPassageLine), 0), lines.findLastIndex(isPassageLine) + 1);
}

/** Returns what the lines between two questions give to the questions after them: a passage, or common options. */
function readDirections(lines) {
  const optionSet = lines.some((line) => mentionsAssertion(line.text)) ? findOptionSets(lines).at(-1) : undefined;
  const [firstValue, lastValue] = findQuestionRange(lines[0].text) ?? [0, Infinity];
  const isInRange = (number) => !(number?.value < firstValue || number?.value > lastValue);
  return {
    appliesTo: (number) => (lines[0].introduction === undefined ? isInRange(number) : number?.isSubQuestion),
    optionSet,
    passageLines: optionSet ? [] : listPassageLines(lines),
  };
}

/** Questions are shown one at a time, and may be shuffled, so each gets its own copy. */
function applyDirections(section, { optionSet, passageLines }) {
  const isAssertion = section.textLines.some((line) => mentionsAssertion(line.text));
  return optionSet && isAssertion && section.options.length === 0
    ? { ...section, options: optionSet.options, alphabet: optionSet.alphabet }
    : { ...section, passageLines };
}

function readPart(lines) {
  markSubQuestions(lines);
  const blocks = splitBlocks(lines);
  const isPaperNumbered = blocks.some((block) => block.number);
  let directions = null;
  const results = blocks.map((block) => {
    if (!holdsQuestions(block, isPaperNumbered)) {
      directions = readDirections(block.lines);
      const passageRowNumbers = new Set(directions.passageLines.map((line) => line.rowNumber));
      return { sections: [], skippedLines: block.lines.filter((line) => !passageRowNumbers.has(line.rowNumber)) };
    }
    const { sections, skippedLines } = readBlock(block);
    const isDirected = directions?.appliesTo(block.number);
    return {
      sections: sections.map((section) => (isDirected ? applyDirections(section, directions) : section)),
      skippedLines,
    };
  });
  return {
    sections: results.flatMap((result) => result.sections),
    skippedLines: results.flatMap((result) => result.skippedLines),
  };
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
  const results = splitKeyLists(parsePaperLines(text)).map(({ lines, ...keyList }) => {
    const { sections, skippedLines } = readPart(lines);
    const unusedKeyLines = distributeOrderedKeys(sections);
    const unusedEntries = assignEntries({ sections, skippedLines }, keyList);
    return {
      drafts: [...createPaperDrafts(sections), ...unusedEntries.map(createMissingQuestionDraft)],
      skippedLines: [...skippedLines, ...unusedKeyLines],
    };
  });
  return {
    drafts: results.flatMap((result) => result.drafts),
    skippedTexts: results
      .flatMap((result) => result.skippedLines)
      .map((line) =>
        (removeMarkers(line.text) || DRAWING_SYMBOL)
          .replaceAll(/\s+/g, " ")
          .slice(0, SKIPPED_TEXT_LENGTH)
          .toWellFormed(),
      )
      .slice(0, MAX_SKIPPED_TEXT_COUNT),
  };
}
