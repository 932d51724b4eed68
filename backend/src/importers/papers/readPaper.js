// Reads a question paper: pasted or typed text, Aiken text, or the text of a Word document.

import { removeMarkers } from "../files/markers.js";
import { findOptionSets } from "../questions/optionSets.js";
import {
  addPassageWarning,
  applyDirections,
  coversQuestion,
  lacksRange,
  mayIntroduceQuestion,
  readDirections,
} from "./directions.js";
import { isDirections, mentionsPassage } from "./headings.js";
import { assignEntries, distributeOrderedKeys } from "./keyAssignment.js";
import { splitKeyLists } from "./keyLists.js";
import { createPaperDrafts } from "./paperDraft.js";
import { parsePaperLines } from "./paperLines.js";
import { readBlock } from "./readBlock.js";
import { splitBlocks } from "./splitBlocks.js";
import { markSubQuestions } from "./subQuestions.js";

const DRAWING_SYMBOL = "▣";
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

/** `numbers` are those of the blocks after `directions`, up to `block`. */
function readDirectedBlock(block, directions, numbers) {
  const { sections, skippedLines } = readBlock(block);
  const isCovered = directions !== undefined && coversQuestion(directions, numbers);
  // Without numbers, nothing marks where a passage ends, so it stays in the text of the first question.
  const startsWithPassage = !block.number && isDirections(block.lines[0].text) && mentionsPassage(block.lines[0].text);
  const isUncertain = (index) =>
    (startsWithPassage && index > 0) || (isCovered && lacksRange(directions) && (index > 0 || numbers.length > 1));
  return {
    sections: sections
      .map((section) => (isCovered ? applyDirections(section, directions) : section))
      .map((section, index) => (isUncertain(index) ? addPassageWarning(section) : section)),
    skippedLines,
  };
}

function warnOfSkippedText(sections, skippedLines, lines) {
  const introductions = new Set(skippedLines.filter(mayIntroduceQuestion));
  const nextRowNumbers = new Set(
    lines.filter((_line, index) => introductions.has(lines[index - 1])).map((line) => line.rowNumber),
  );
  return sections.map((section) =>
    nextRowNumbers.has(section.textLines[0]?.rowNumber) && !section.passageLines?.length
      ? { ...section, warningCode: "TEXT_SKIPPED" }
      : section,
  );
}

function readPart(lines) {
  markSubQuestions(lines);
  const blocks = splitBlocks(lines);
  const isPaperNumbered = blocks.some((block) => block.number);
  let directions;
  let numbers = [];
  const results = blocks.map((block) => {
    if (!holdsQuestions(block, isPaperNumbered)) {
      directions = readDirections(block.lines, numbers.length === 0 ? directions : undefined);
      numbers = [];
      return { sections: [], skippedLines: block.lines };
    }
    const restartsNumbers = block.number?.value < numbers.at(-1)?.value;
    directions = restartsNumbers ? undefined : directions;
    numbers.push(block.number);
    return readDirectedBlock(block, directions, numbers);
  });
  const sections = results.flatMap((result) => result.sections);
  const passages = new Set(sections.map((section) => section.passageLines));
  const passageRowNumbers = new Set([...passages].flatMap((passage = []) => passage.map((line) => line.rowNumber)));
  const skippedLines = results
    .flatMap((result) => result.skippedLines)
    .filter((line) => !passageRowNumbers.has(line.rowNumber));
  return { sections: warnOfSkippedText(sections, skippedLines, lines), skippedLines };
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
