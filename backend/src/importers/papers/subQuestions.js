// School papers often put several questions under one number: "Q1. Choose the correct option" or a case, and then
// (i), (ii) or 1., 2., each with its own options.

import { getLabelIndex } from "../questions/optionLabels.js";
import { findOptionSets } from "../questions/optionSets.js";
import { isSectionHeading } from "./headings.js";
import { startsWithLabel } from "./paperLines.js";

const MAX_QUESTION_LINE_COUNT = 12;
const MAX_CASE_LINE_COUNT = 40;

function getRomanIndex(line) {
  return startsWithLabel(line) ? getLabelIndex(line.labels[0].label, "roman") : -1;
}

/** Returns the lines from `lineIndex` up to the next one that has a number or a Roman label. */
function listOwnLines(lines, lineIndex, maxCount) {
  const ownLines = lines.slice(lineIndex, lineIndex + maxCount);
  const endIndex = ownLines.findIndex(
    (line, index) => index > 0 && (line.number?.isWeak === false || getRomanIndex(line) !== -1),
  );
  return endIndex === -1 ? ownLines : ownLines.slice(0, endIndex);
}

/** Returns the indexes of the lines from `startIndex` that count up from the first label and each have options. */
function findSubQuestionIndexes(lines, startIndex, getIndex) {
  const indexes = [];
  let lineIndex = startIndex;
  while (lineIndex < lines.length && getIndex(lines[lineIndex]) === indexes.length) {
    const ownLines = listOwnLines(lines, lineIndex, MAX_QUESTION_LINE_COUNT);
    // In a question to match, each option is itself a list: "(1) (a)-(ii), (b)-(i)".
    if (!findOptionSets(ownLines).some((optionSet) => optionSet.startLineIndex > 0 || ownLines[0].text.includes("?"))) {
      break;
    }
    indexes.push(lineIndex);
    lineIndex += ownLines.length;
  }
  return indexes.length > 1 ? indexes : [];
}

/** Changes `lines` in place: the line that introduces such questions loses its number, and gets an `introduction`. */
export function markSubQuestions(lines) {
  lines.forEach((line, lineIndex) => {
    if (line.number?.value === undefined || line.number.isWeak) {
      return;
    }
    const introductionLines = listOwnLines(lines, lineIndex, MAX_CASE_LINE_COUNT);
    const startIndex = lineIndex + introductionLines.length;
    const getNumberIndex = ({ number }) =>
      line.number.style === "Q" && number && number.style !== "Q" ? number.value - 1 : -1;
    const indexes = [getRomanIndex, getNumberIndex].flatMap((getIndex) =>
      findSubQuestionIndexes(lines, startIndex, getIndex),
    );
    if (
      indexes.length === 0 ||
      introductionLines.some((other) => other.key || isSectionHeading(other.text)) ||
      findOptionSets(introductionLines).length > 0
    ) {
      return;
    }
    for (const subQuestionLine of indexes.map((index) => lines[index])) {
      const text =
        subQuestionLine.number?.text ?? subQuestionLine.text.slice(subQuestionLine.labels[0].endOffset).trim();
      subQuestionLine.number = { ...subQuestionLine.number, text, style: "Q", isWeak: false, isSubQuestion: true };
    }
    Object.assign(line, { introduction: line.number.text, number: undefined, labels: [] });
  });
}
