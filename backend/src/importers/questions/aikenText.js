// Reads questions in the Aiken format: the question, one lettered line per option, then "ANSWER: B".

import { assertRowCount } from "../readTable.js";
import { parseAikenSections, splitParagraphs } from "./aikenLines.js";
import { findLetterReadings, findReadings } from "./answerKey.js";
import { createErrorEntry, createQuestionEntry } from "./importEntries.js";

// The app numbers questions itself, and a typed number would be wrong after a reorder.
const QUESTION_NUMBER_PATTERN = /^(?:(?:Q|Question|प्रश्न)\.? ?\d{1,4}[.):]|Q\. ?\d{1,4}|\d{1,3}[.)])\s+/i;
const SENTENCE_END_PATTERN = /[?.:।]$/;

function joinLines(lines) {
  return { rowNumber: lines[0].rowNumber, text: lines.map((line) => line.text).join("\n") };
}

/**
 * Returns {options} or {invalidLine}. An unlabelled line between two options continues the first. After the last
 * option it is invalid, because it may be an option with a mistyped label.
 */
function parseOptions(optionLines) {
  const lastLabelledIndex = optionLines.findLastIndex((line) => line.option);
  const options = [];
  for (const [lineIndex, line] of optionLines.entries()) {
    if (line.option?.index === options.length) {
      options.push(line.option.text);
    } else if (!line.option && lineIndex < lastLabelledIndex) {
      options.push(`${options.pop()} ${line.text}`);
    } else {
      return { invalidLine: line };
    }
  }
  return { options: options.map((option) => option.trim()) };
}

/** The format defines a key as letters, so "B" is the second option even when another option's text is "B". */
function readAnswerKey({ rowNumber, answerKey }, options) {
  const letterReadings = findLetterReadings(answerKey, options);
  const readings = letterReadings.length > 0 ? letterReadings : findReadings(answerKey, options);
  return { rowNumber, text: answerKey, readings };
}

function createSectionEntry({ rowNumber, text }, { optionLines, answerLine, explanation }, defaults) {
  const { options, invalidLine } = parseOptions(optionLines);
  if (invalidLine) {
    const message = "line is neither the next lettered option nor an ANSWER line";
    return createErrorEntry({ rowNumber: invalidLine.rowNumber, text }, "OPTION_LINE_INVALID", message);
  }
  const fields = {
    text: text.replace(QUESTION_NUMBER_PATTERN, ""),
    options,
    marks: defaults.defaultMarks,
    negative: defaults.defaultNegative,
    subject: null,
    topic: null,
    explanation: explanation || null,
  };
  return createQuestionEntry(rowNumber, fields, readAnswerKey(answerLine ?? { rowNumber, answerKey: "" }, options));
}

/** The last paragraph before the options is the question. Earlier ones are reported, except for the file's title. */
function readSection(section, isFirstSection, defaults) {
  const paragraphs = splitParagraphs(section.textLines).map(joinLines);
  const questionParagraph = paragraphs.pop() ?? { rowNumber: section.answerLine.rowNumber, text: "" };
  const isTitle = (paragraph) => isFirstSection && !SENTENCE_END_PATTERN.test(paragraph.text);
  const errorEntries = paragraphs
    .filter((paragraph) => !isTitle(paragraph))
    .map((paragraph) => createErrorEntry(paragraph, "TEXT_WITHOUT_OPTIONS", "paragraph is not followed by options"));
  return [...errorEntries, createSectionEntry(questionParagraph, section, defaults)];
}

/** Returns the entries, or null when `text` has neither lettered options nor an ANSWER line. */
export function readAikenText(text, defaults) {
  const sections = parseAikenSections(text);
  if (!sections.some((section) => section.answerLine || section.optionLines.length > 0)) {
    return null;
  }
  const entries = sections.flatMap((section, index) => readSection(section, index === 0, defaults));
  assertRowCount(entries.length);
  return entries;
}
