// Splits a paper at its question numbers. Instructions, statements, options and the steps of a solution are numbered
// too, so a number starts a question only when the numbers around it agree.
// A block is {number?, lines}. One without a number holds what precedes a question, or questions without numbers.

import { USUAL_OPTION_COUNT } from "../questions/optionLabels.js";
import { findStartedAlphabet } from "../questions/optionSets.js";
import {
  announcesPassage,
  endsSentence,
  isDirections,
  isHeading,
  isInstruction,
  isSectionHeading,
  mentionsAssertion,
} from "./headings.js";
import { startsWithLabel } from "./paperLines.js";

const MAX_NUMBER_GAP = 5;
const MAX_QUESTION_LINE_COUNT = 100;

/** A number that a label follows directly, as in "1. (a)-(ii), (b)-(i)", is itself an option. */
function startsOptions(line) {
  if (/^\(?\w\)/.test(line.number?.text ?? "")) {
    return false;
  }
  const ownLabels = line.labels.filter(
    ({ label, form, startOffset }) => !/\d/.test(label) && (startOffset === 0 || form !== "."),
  );
  return ownLabels.some(findStartedAlphabet) && (ownLabels.length > 1 || ownLabels[0].startOffset === 0);
}

function isAnswerLine(line) {
  return line.key !== undefined || line.explanation !== undefined;
}

function isNumbered(line) {
  return line.number !== undefined && !line.number.isWeak;
}

/** Describes the lines from `lineIndex` up to the next numbered one, which is at `nextIndex`. */
function scanAhead(lines, lineIndex) {
  let nextIndex = lineIndex + 1;
  while (nextIndex < lines.length && !isNumbered(lines[nextIndex])) {
    nextIndex += 1;
  }
  const ownLines = lines.slice(lineIndex, nextIndex);
  return {
    nextIndex,
    nextNumber: lines[nextIndex]?.number,
    hasBody: ownLines.some((line) => startsOptions(line) || line.key !== undefined),
    hasBreak: ownLines.some((line) => line.explanation !== undefined || isSectionHeading(line.text)),
  };
}

/** Returns the items numbered 1, 2, 3… from `lineIndex`, up to the first one that options or a key follow. */
function readList(lines, lineIndex) {
  const items = [{ lineIndex, ...lines[lineIndex].number, ...scanAhead(lines, lineIndex) }];
  for (;;) {
    const { value, lastValue, style, nextIndex, nextNumber, hasBody, hasBreak } = items.at(-1);
    if (hasBody || hasBreak || nextNumber?.style !== style || ![value + 1, lastValue + 1].includes(nextNumber.value)) {
      return items;
    }
    items.push({ lineIndex: nextIndex, ...nextNumber, ...scanAhead(lines, nextIndex) });
  }
}

/** Returns the number that follows `items`, or that follows the list of options right after them. */
function findLaterNumber(lines, items) {
  const { nextIndex, nextNumber, hasBody, hasBreak } = items.at(-1);
  return nextNumber?.value === 1 && !hasBody && !hasBreak ? readList(lines, nextIndex).at(-1).nextNumber : nextNumber;
}

/** After the options 1 to 4 of question 4, "5." continues both sequences. Returns the items that are not questions. */
function excludeNextQuestion(lines, items, block) {
  const expectedValue = block.number.value + 1;
  const itemIndex = items.findIndex(({ value, style }) => value === expectedValue && style === block.number.style);
  if (itemIndex < 1 || items[itemIndex - 1].lastValue < 2 || findLaterNumber(lines, items)?.value === expectedValue) {
    return items;
  }
  const { value, nextNumber, hasBody, hasBreak } = items[itemIndex];
  const hasOwnList = nextNumber?.value === 1 && !hasBody && !hasBreak;
  const hasOwnOptions = hasBody && (block.isAnswered || nextNumber?.value === value + 1);
  return value > USUAL_OPTION_COUNT || hasOwnList || hasOwnOptions ? items.slice(0, itemIndex) : items;
}

/** Outside a numbered question, a list holds instructions or a passage, or belongs to an unnumbered question. */
function isUnownedList(items, block) {
  const { value, lastValue, style, nextNumber, hasBody } = items.at(-1);
  const introduction = block.lines.at(-1)?.text ?? "";
  if (nextNumber?.style === style && [value + 1, lastValue + 1].includes(nextNumber.value)) {
    return false;
  }
  if (
    !hasBody &&
    nextNumber &&
    (/instruction|^note|निर्देश/i.test(introduction) || items.some(({ text }) => isInstruction(text)))
  ) {
    return true;
  }
  const hasPassage = block.lines.some((line) => announcesPassage(line.text));
  if (hasPassage && !hasBody && nextNumber && !items.at(-1).hasBreak && !items.some(({ text }) => text.endsWith("?"))) {
    return true;
  }
  const isIntroduced = introduction.endsWith("?") || (hasBody && (endsSentence(introduction) || style.endsWith(")")));
  return lastValue > 1 && introduction !== "" && isIntroduced && !isHeading(introduction);
}

/** Returns the items of the list at `lineIndex` that stay in `block`. */
function findInnerItems(lines, lineIndex, block) {
  const { number } = lines[lineIndex];
  if (number?.value !== 1 || number.isWeak || number.style === "Q") {
    return [];
  }
  const items = readList(lines, lineIndex);
  if (!block.number) {
    return isUnownedList(items, block) ? items : [];
  }
  const { value, lastValue, nextNumber } = items.at(-1);
  // A new section may start again from 1, with questions that have no options.
  const isNewSection =
    block.hasOptions &&
    number.style === block.number.style &&
    nextNumber?.value === value + 1 &&
    value !== block.number.value &&
    value !== block.number.value + 1;
  return lastValue < 2 || isNewSection ? [] : excludeNextQuestion(lines, items, block);
}

/** "1 - Which…", "Q3 Which…" and "Q. Which…" start questions. "1 kg of iron…" and the item "Q." of a list do not. */
function isQuestionNumber(weakNumber, block, previousNumber) {
  const { value, style, text } = weakNumber;
  if (value === undefined) {
    return !block.number || previousNumber.value === undefined;
  }
  const isNext = value === (previousNumber?.value ?? 0) + 1;
  const startsSentence = /^[A-Z\p{Script=Devanagari}]/u.test(text);
  return style === "Q" ? isNext || startsSentence : isNext && (style !== "" || startsSentence);
}

/** Whether options, which may be numbered, or a key follow the line. */
function hasOwnBody(lines, lineIndex) {
  const { hasBody, nextNumber } = scanAhead(lines.slice(lineIndex, lineIndex + MAX_QUESTION_LINE_COUNT), 0);
  return hasBody || (nextNumber?.value === 1 && nextNumber.style !== "Q");
}

function startsQuestion(lines, lineIndex, block, previousNumber) {
  const { number, text } = lines[lineIndex];
  if (!number || isSectionHeading(text)) {
    return false;
  }
  const isBlockComplete = !block.number || block.hasOptions || block.isAnswered;
  if (number.isWeak) {
    return isBlockComplete && isQuestionNumber(number, block, previousNumber) && hasOwnBody(lines, lineIndex);
  }
  if (number.style === "Q" || !block.number) {
    return true;
  }
  const gap = number.value - previousNumber.value;
  if (number.style === previousNumber.style) {
    return (number.value > 1 && gap >= 0 && gap <= MAX_NUMBER_GAP) || (isBlockComplete && hasOwnBody(lines, lineIndex));
  }
  // In another style than the questions', "(5)" may be an option, and "5" before a tab a row of a table.
  if (/^\(|\t/.test(number.style)) {
    return block.isAnswered && hasOwnBody(lines, lineIndex);
  }
  return isBlockComplete && (gap === 1 || hasOwnBody(lines, lineIndex));
}

/** A line in capitals is no heading when more options or the key come after it. */
function isFollowedByBody(lines, lineIndex) {
  const nextLine = lines[lineIndex + 1];
  return nextLine && !nextLine.number && (startsWithLabel(nextLine) || scanAhead(lines, lineIndex).hasBody);
}

function endsBlock(lines, lineIndex, block) {
  const line = lines[lineIndex];
  if (isSectionHeading(line.text) || line.introduction !== undefined) {
    return true;
  }
  if (startsWithLabel(line) || isAnswerLine(line)) {
    return false;
  }
  // Among questions without numbers, "Study the figure" may be the second line of one.
  if (!block.number) {
    return isDirections(line.text) && (!block.isAnswered || isAnswerLine(block.lines.at(-1)));
  }
  if (!block.hasOptions && !block.isAnswered) {
    return false;
  }
  // Options may follow directions for assertion questions, or directions that come after a key.
  if (isDirections(line.text) && (block.isAnswered || mentionsAssertion(line.text))) {
    return true;
  }
  return (isDirections(line.text) || isHeading(line.text)) && !isFollowedByBody(lines, lineIndex);
}

export function splitBlocks(lines) {
  const blocks = [{ lines: [] }];
  let previousNumber;
  let listEndIndex = -1;
  lines.forEach((line, lineIndex) => {
    if (lineIndex > listEndIndex) {
      listEndIndex = findInnerItems(lines, lineIndex, blocks.at(-1)).at(-1)?.lineIndex ?? -1;
    }
    const isInList = lineIndex <= listEndIndex;
    if (!isInList && startsQuestion(lines, lineIndex, blocks.at(-1), previousNumber)) {
      blocks.push({ number: line.number, lines: [] });
      previousNumber = line.number;
    } else if (!isInList && endsBlock(lines, lineIndex, blocks.at(-1))) {
      blocks.push({ lines: [] });
    }
    const block = blocks.at(-1);
    block.lines.push(line);
    block.hasOptions ||= isInList || startsOptions(line);
    block.isAnswered ||= isAnswerLine(line);
  });
  return blocks.filter((block) => block.lines.length > 0);
}
