// Reads what the lines between two questions give to the questions after them: a passage, or common options.
// Directions are {passageLines, optionSet?, range?, questionCount?, isAnnounced, isForSubQuestions}.

import { removeMarkers } from "../files/markers.js";
import { findOptionSets } from "../questions/optionSets.js";
import {
  announcesPassage,
  endsSentence,
  findQuestionCount,
  findQuestionRange,
  isDirections,
  isHeading,
  isInstruction,
  isTitle,
  mentionsAssertion,
  mentionsPassage,
} from "./headings.js";

const MAX_INSTRUCTION_LENGTH = 160;
const PASSAGE_INSTRUCTION_PATTERN =
  /\b(?:answer|attempt)\b.*\bquestions\b|\b(?:carry|carries) .*\bmarks?\b|\bcompulsory\b|प्रश्नों/i;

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

/** `unusedDirections` precede `lines` with no question between, as a passage precedes "Questions 1-2 are based on it". */
export function readDirections(lines, unusedDirections) {
  const optionSet = lines.some((line) => mentionsAssertion(line.text)) ? findOptionSets(lines).at(-1) : undefined;
  const isForSubQuestions = lines[0].introduction !== undefined;
  const isAnnounced = isForSubQuestions || isDirections(lines[0].text);
  const earlier = isAnnounced && unusedDirections?.isAnnounced ? unusedDirections : undefined;
  const instructions = lines
    .filter((line, index) => index === 0 || !isPassageLine(line))
    .map((line) => line.introduction ?? line.text)
    .join("\n");
  return {
    passageLines: optionSet ? [] : [...(earlier?.passageLines ?? []), ...listPassageLines(lines)],
    optionSet,
    range: findQuestionRange(instructions) ?? earlier?.range,
    questionCount: findQuestionCount(instructions) ?? earlier?.questionCount,
    isAnnounced,
    isForSubQuestions,
  };
}

/** `numbers` are those of the blocks after the directions, up to the one in question. Each may be undefined. */
export function coversQuestion({ range = [0, Infinity], questionCount = Infinity, isForSubQuestions }, numbers) {
  if (isForSubQuestions) {
    return Boolean(numbers.at(-1)?.isSubQuestion);
  }
  const value = numbers.at(-1)?.value;
  return !(value < range[0] || value > range[1]) && numbers.length <= questionCount;
}

export function lacksRange({ passageLines, range, questionCount, isForSubQuestions }) {
  return passageLines.length > 0 && !range && !questionCount && !isForSubQuestions;
}

/** A passage without a range is certain only for the first question after it, and for those that mention it. */
export function addPassageWarning(section) {
  return section.textLines.some((line) => mentionsPassage(line.text))
    ? section
    : { ...section, warningCode: section.warningCode ?? "PASSAGE_RANGE_MISSING" };
}

/** Whether a skipped line may hold the task, the data or the picture of the question after it. */
export function mayIntroduceQuestion({ text, labels }) {
  const isAboutPaper = isDirections(text) ? PASSAGE_INSTRUCTION_PATTERN.test(text) : isInstruction(text);
  const isListItem = labels[0]?.startOffset === 0;
  return removeMarkers(text) !== text || (endsSentence(text) && !isTitle(text) && !isAboutPaper && !isListItem);
}

/** Questions are shown one at a time, and may be shuffled, so each gets its own copy. */
export function applyDirections(section, { optionSet, passageLines }) {
  const isAssertion = section.textLines.some((line) => mentionsAssertion(line.text));
  return optionSet && isAssertion && section.options.length === 0
    ? { ...section, options: optionSet.options, alphabet: optionSet.alphabet }
    : { ...section, passageLines };
}
