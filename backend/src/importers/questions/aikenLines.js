// Groups the lines of Aiken text into one section per question: its text, its options and its ANSWER line.

import { LIMITS } from "@frontbench/shared/limits.js";
import { ApiError } from "../../errors.js";
import { parseOptionLetter } from "./answerKey.js";

const OPTION_PATTERN = /^(\(?[a-z][.)])(.*)$/is;
const ANSWER_PATTERN = /^(?:(?:correct )?(?:answers?|ans)|correct option|(?:सही )?उत्तर)\s*[:.=–-]+(.*)$/is;
const EXPLANATION_PATTERN = /^(?:explanation|solution|व्याख्या)\s*:(.*)$/is;
const MAX_LINE_COUNT = 10 * LIMITS.importRowCount;

function parseLine(text, rowNumber, startsParagraph) {
  const [, label, optionText] = OPTION_PATTERN.exec(text) ?? [];
  return {
    rowNumber,
    text,
    startsParagraph,
    option: label && { label, index: parseOptionLetter(label), text: optionText.trim() },
    answerKey: ANSWER_PATTERN.exec(text)?.[1].trim(),
    explanation: EXPLANATION_PATTERN.exec(text)?.[1].trim(),
  };
}

/** Returns the lines that are not empty. */
function parseLines(text) {
  const texts = text.split("\n", MAX_LINE_COUNT + 1).map((line) => line.trim());
  if (texts.length > MAX_LINE_COUNT) {
    throw new ApiError(413, "IMPORT_TOO_MANY_ROWS", `text exceeds the limit of ${MAX_LINE_COUNT} lines`);
  }
  return texts.flatMap((line, index) => (line === "" ? [] : [parseLine(line, index + 1, !texts[index - 1])]));
}

/** Starts a new group at each line for which `startsGroup(line, previousLine)` is true. */
function splitLines(lines, startsGroup) {
  const groups = [];
  lines.forEach((line, index) => {
    if (index === 0 || startsGroup(line, lines[index - 1])) {
      groups.push([]);
    }
    groups.at(-1).push(line);
  });
  return groups;
}

export function splitParagraphs(lines) {
  return splitLines(lines, (line) => line.startsParagraph);
}

/** An explanation fills its paragraph, unless the next question follows without an empty line. */
function findExplanationLines(lines) {
  if (lines[0].explanation === undefined) {
    return [];
  }
  const [paragraph] = splitParagraphs(lines);
  return paragraph.some((line) => line.option || line.answerKey !== undefined) ? [lines[0]] : paragraph;
}

/**
 * Options start at an "A" line whose next labelled line is "B", so "C. V. Raman" and "A. P. J. Abdul Kalam" stay in
 * the question. So do lettered statements whose labels differ in form from those of the options: "A." and "(a)".
 */
function findOptionStartIndexes(lines) {
  const labelledIndexes = [...lines.keys()].filter((index) => index > 0 && lines[index].option);
  const startIndexes = labelledIndexes.filter(
    (lineIndex, position) =>
      lines[lineIndex].option.index === 0 && lines[labelledIndexes[position + 1]]?.option.index === 1,
  );
  return startIndexes.filter((index) => lines[index].option.label === lines[startIndexes.at(-1)].option.label);
}

/** Counts the leading lines that are labelled A, B, C and so on. */
function countConsecutiveOptions(lines) {
  const endIndex = lines.findIndex((line, index) => line.option?.index !== index);
  return endIndex === -1 ? lines.length : endIndex;
}

/** `lines` precede `answerLine`. They hold several questions when the earlier ones lack an ANSWER line. */
function splitSections(lines, answerLine) {
  const startIndexes = findOptionStartIndexes(lines);
  const sections = [];
  let textIndex = 0;
  startIndexes.slice(0, -1).forEach((startIndex, position) => {
    // The line before the next options is that question's text, even when it looks like an option.
    const endIndex = startIndex + countConsecutiveOptions(lines.slice(startIndex, startIndexes[position + 1] - 1));
    sections.push({ textLines: lines.slice(textIndex, startIndex), optionLines: lines.slice(startIndex, endIndex) });
    textIndex = endIndex;
  });
  const startIndex = startIndexes.at(-1) ?? lines.length;
  return [
    ...sections,
    { textLines: lines.slice(textIndex, startIndex), optionLines: lines.slice(startIndex), answerLine },
  ];
}

/** Returns [{textLines, optionLines, answerLine?, explanation?}]. */
export function parseAikenSections(text) {
  const sections = [];
  for (const block of splitLines(parseLines(text), (_line, previousLine) => previousLine.answerKey !== undefined)) {
    const explanationLines = sections.length > 0 ? findExplanationLines(block) : [];
    if (explanationLines.length > 0) {
      sections.at(-1).explanation = explanationLines
        .map((line) => line.explanation ?? line.text)
        .join("\n")
        .trim();
    }
    const lines = block.slice(explanationLines.length);
    const answerLine = lines.at(-1)?.answerKey === undefined ? undefined : lines.pop();
    if (answerLine || lines.length > 0) {
      splitSections(lines, answerLine).forEach((section) => sections.push(section));
    }
  }
  return sections;
}
