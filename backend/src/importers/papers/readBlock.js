// Divides a block into question, options, key and solution. A block holds several questions when numbers are absent.
// Each is a section: {textLines, options, alphabet?, bodyLines?, answerLines, warningCode?, fault?}.

import { listPictureIndexes, removeMarkers } from "../files/markers.js";
import { getLabelIndex } from "../questions/optionLabels.js";
import { findLabels, findOptionSets } from "../questions/optionSets.js";
import { joinOptionLines } from "../questions/optionTexts.js";
import { endsSentence, isHeading, isTitle } from "./headings.js";
import { startsWithLabel } from "./paperLines.js";
import { listClosingSymbolLines } from "./symbolLines.js";

const MIN_WRAPPED_LINE_LENGTH = 50;
// A condition or a source, such as "(Take g = 10 m/s²)" or "[NEET 2019]", may follow the options.
const REMARK_PATTERN = /^(?:\(.{4,}\)$|\[.{4,}\]$|(?:Where|Given|Take|Use|Note)\b|जहाँ)/;
const ALTERNATIVE_PATTERN = /^(?:or|अथवा)$/i;
const LISTING_PATTERN = /match|column|list|statements|सुमेल|मिलान|कथन/i;
const STATEMENT_PATTERN = /^\w+(?: *=|\.\w{2,}\()/;

function createLineFault(code, line, message) {
  return { code, message, rowNumber: line.rowNumber };
}

/** Whether the line after the last option starts with the next label, without its punctuation. */
function startsWithNextLabel(line, { options, alphabet }) {
  return getLabelIndex(/^\(?([\p{L}\p{M}\p{N}]*)/u.exec(line.text)[1], alphabet) === options.length;
}

/** An unlabelled line after the last option may also be a heading. */
function continuesOption(line, previousLine, options) {
  const countLines = (option) => option.split("\n").length;
  const isShortest = options.slice(0, -1).every((option) => countLines(option) > countLines(options.at(-1)));
  const isWrapped = /^[a-z]/.test(line.text) || previousLine.text.length >= MIN_WRAPPED_LINE_LENGTH;
  return options.at(-1) === "" || (!line.startsParagraph && (isWrapped || isShortest));
}

/** Returns {section, nextIndex} for the question in `lines` that `optionSet` belongs to. */
function readChoiceSection(lines, optionSet, endIndex) {
  const { alphabet, startLineIndex, startOffset, endLineIndex, strayLineIndex } = optionSet;
  const options = [...optionSet.options];
  const startLine = lines[startLineIndex];
  const textLines = [{ ...startLine, text: startLine.text.slice(0, startOffset).trim(), symbolLines: [] }];
  let faultLineIndex = strayLineIndex;
  const extendLastOption = (laterLines) => options.push(joinOptionLines(options.pop(), laterLines));
  extendLastOption(listClosingSymbolLines(lines[endLineIndex], options));
  let lineIndex = endLineIndex + 1;
  for (; lineIndex < endIndex; lineIndex += 1) {
    const line = lines[lineIndex];
    const isDrawing = removeMarkers(line.text) === "";
    const optionLacksPicture = listPictureIndexes(options[0]).length > listPictureIndexes(options.at(-1)).length;
    if ((isDrawing || REMARK_PATTERN.test(line.text)) && options.at(-1) !== "" && !optionLacksPicture) {
      textLines.push(line);
    } else if (options.at(-1) !== "" && startsWithNextLabel(line, optionSet)) {
      faultLineIndex ??= lineIndex;
      break;
    } else if (isDrawing || continuesOption(line, lines[lineIndex - 1], options)) {
      extendLastOption([line, ...listClosingSymbolLines(line, [...options, line.text])]);
    } else {
      break;
    }
  }
  const fault =
    faultLineIndex < endIndex
      ? createLineFault("OPTION_LINE_INVALID", lines[faultLineIndex], "option label is repeated or out of sequence")
      : undefined;
  return { section: { textLines, options, alphabet, fault }, nextIndex: lineIndex };
}

/** Statements may be labelled too. The options are the last sequence, and any in the same style end other questions. */
function findQuestionOptionSets(lines, isNumbered) {
  const optionSets = findOptionSets(lines);
  const ownSets = optionSets.filter(({ style }) => style === optionSets.at(-1).style);
  // A list that the question itself follows, as in "How many of these are true?", holds statements.
  const { alphabet, endLineIndex } = optionSets.at(-1) ?? {};
  if (["digits", "roman"].includes(alphabet) && lines.slice(endLineIndex + 1).some((line) => line.text.endsWith("?"))) {
    return { optionSets: [] };
  }
  if (!isNumbered) {
    return { optionSets: ownSets };
  }
  const repeatedSet = ownSets.slice(0, -1).find(({ startOffset }) => startOffset === 0);
  const isListing =
    repeatedSet && lines.slice(0, repeatedSet.startLineIndex).some((line) => LISTING_PATTERN.test(line.text));
  const fault =
    repeatedSet && !isListing
      ? createLineFault("OPTIONS_REPEATED", lines[0], "question has several sets of options")
      : undefined;
  return { optionSets: ownSets.slice(-1), fault };
}

/** `lines` precede `answerLines`, which belong to their last question. Returns {sections, skippedLines}. */
function readSections(lines, answerLines, isNumbered) {
  const { optionSets, fault } = findQuestionOptionSets(lines, isNumbered);
  if (optionSets.length === 0) {
    return { sections: [{ textLines: lines, options: [], answerLines }], skippedLines: [] };
  }
  let textIndex = 0;
  const sections = optionSets.map((optionSet, setIndex) => {
    const nextSet = optionSets[setIndex + 1];
    // The line before the next options is that question's text, even when it looks like a wrapped option.
    const endIndex = nextSet ? nextSet.startLineIndex - (nextSet.startOffset === 0 ? 1 : 0) : lines.length;
    const { section, nextIndex } = readChoiceSection(lines, optionSet, endIndex);
    const textLines = [...lines.slice(textIndex, optionSet.startLineIndex), ...section.textLines];
    const bodyLines = lines.slice(textIndex, nextIndex);
    textIndex = nextIndex;
    return { ...section, textLines, bodyLines, answerLines: nextSet ? [] : answerLines, fault: fault ?? section.fault };
  });
  const trailingLines = lines.slice(textIndex);
  if (trailingLines.length > 0 && answerLines.some((line) => !line.field)) {
    sections.at(-1).fault ??= createLineFault(
      "OPTION_LINE_INVALID",
      trailingLines[0],
      "line is neither the next option nor a key",
    );
    return { sections, skippedLines: [] };
  }
  sections.at(-1).warningCode = trailingLines.length > 0 ? "TEXT_SKIPPED" : undefined;
  return { sections, skippedLines: trailingLines };
}

/** Returns [questionLines, answerLines]. A hint before the options is part of the question. */
function splitAtAnswer(lines) {
  const contentLines = lines.filter((line) => !line.field);
  const firstOptionIndex = findOptionSets(contentLines)[0]?.startLineIndex ?? 0;
  const answerIndex = contentLines.findIndex(
    (line, index) => line.key || (line.explanation !== undefined && index > firstOptionIndex),
  );
  const questionLines = answerIndex === -1 ? contentLines : contentLines.slice(0, answerIndex);
  return [questionLines, [...contentLines.slice(questionLines.length), ...lines.filter((line) => line.field)]];
}

/** `lines` follow a key, up to the next key. Returns how many of them belong to the question before. */
function countSolutionLines(lines, isNumbered) {
  const textIndex = lines.findIndex((line) => !line.field && !line.key);
  if (textIndex === -1) {
    return lines.length;
  }
  const isMarked = lines[textIndex].explanation !== undefined;
  const hasOptions = findOptionSets(lines).length > 0;
  const hasKey = lines.at(-1).key !== undefined;
  // In a numbered paper, a solution may go through the options or repeat the key.
  const hasQuestion =
    isNumbered && lines.some((line) => line.explanation !== undefined) ? hasOptions && hasKey : hasOptions || hasKey;
  if (!hasQuestion && lines.some((line) => line.explanation !== undefined)) {
    return lines.length;
  }
  const paragraphEndIndex = lines.findIndex((line, index) => line.startsParagraph && (index > textIndex || !isMarked));
  const paragraph = paragraphEndIndex === -1 ? lines : lines.slice(0, paragraphEndIndex);
  if (!hasQuestion) {
    return paragraph.length;
  }
  const holdsQuestion = findOptionSets(paragraph).length > 0 || paragraph.at(-1)?.key !== undefined;
  if (isMarked) {
    return holdsQuestion ? textIndex + 1 : paragraph.length;
  }
  return textIndex;
}

function splitAfterKeys(lines) {
  const segments = [[]];
  lines.forEach((line, lineIndex) => {
    if (lines[lineIndex - 1]?.key) {
      segments.push([]);
    }
    segments.at(-1).push(line);
  });
  return segments;
}

/** Without a number to mark where a question starts, its titles are the lines above it that look like titles. */
function countTitleLines(textLines, isFirstSection) {
  const lines = textLines.filter((line) => line.text !== "");
  const isTitleParagraph = (line, index) =>
    lines[index + 1].startsParagraph &&
    !endsSentence(line.text) &&
    !/^(?:assertion|statement|अभिकथन|कथन)/i.test(line.text);
  const isTitleLine = (line, index) =>
    index < lines.length - 1 &&
    removeMarkers(line.text) === line.text &&
    (isFirstSection
      ? isTitle(line.text) || isTitleParagraph(line, index)
      : isHeading(line.text) || ALTERNATIVE_PATTERN.test(line.text));
  return Math.max(
    lines.findIndex((line, index) => !isTitleLine(line, index)),
    0,
  );
}

/** Before the options, "ans = 0" and "marks = 50" are a program's statements, and not the key and the marks. */
function reclassifyStatements(lines, isNumbered) {
  const mayBeStatement = (line) => (line.key || line.field) && STATEMENT_PATTERN.test(line.text);
  if (!lines.some(mayBeStatement)) {
    return lines;
  }
  const lastKeyIndex = lines.findLastIndex((line) => line.key && !mayBeStatement(line));
  const textEndIndex = findOptionSets(lines).at(-1)?.startLineIndex ?? lastKeyIndex;
  const isInQuestion = (index) =>
    isNumbered ? index < textEndIndex : index < lastKeyIndex && /^[a-z]/.test(lines[index].text);
  return lines.map((line, index) =>
    mayBeStatement(line) && index > 0 && isInQuestion(index) && !startsWithLabel(lines[index - 1])
      ? { ...line, key: undefined, field: undefined }
      : line,
  );
}

/** Returns {sections, skippedLines}. The first section of a numbered block has its `questionNumber`. */
export function readBlock({ number, lines: [firstLine, ...otherLines] }) {
  const unnumberedLine = number ? { ...firstLine, text: number.text, labels: findLabels(number.text) } : firstLine;
  const sections = [];
  const skippedLines = [];
  for (const segment of splitAfterKeys(reclassifyStatements([unnumberedLine, ...otherLines], Boolean(number)))) {
    const solutionLineCount = sections.length > 0 ? countSolutionLines(segment, Boolean(number)) : 0;
    sections.at(-1)?.answerLines.push(...segment.slice(0, solutionLineCount));
    const lines = segment.slice(solutionLineCount);
    const [questionLines, answerLines] = splitAtAnswer(lines);
    const result = readSections(questionLines, answerLines, Boolean(number) && sections.length === 0);
    const isQuestion =
      sections.length === 0 ||
      answerLines.length > 0 ||
      result.sections[0].options.length > 0 ||
      lines.at(-1)?.text.endsWith("?");
    sections.push(...(isQuestion ? result.sections : []));
    skippedLines.push(...(isQuestion ? result.skippedLines : lines));
  }
  sections.forEach((section, index) => {
    if (number && index === 0) {
      section.questionNumber = number.value;
    } else {
      skippedLines.push(...section.textLines.splice(0, countTitleLines(section.textLines, index === 0)));
    }
  });
  return { sections, skippedLines };
}
