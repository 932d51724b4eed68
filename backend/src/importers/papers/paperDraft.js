// Turns a section of a paper, with the key-list entries for it, into the draft that importEntries.js describes.

import { parseKeyLine, readChoiceKey, TICK_PATTERN } from "../questions/answerKey.js";
import { parseNumericKey } from "../questions/numericKey.js";
import { LABEL_SOURCE } from "../questions/optionLabels.js";
import { listClosingSymbolLines } from "./symbolLines.js";

const MARKS_SUFFIX_PATTERN = /\s*[([] ?([\d.]+) ?(?:marks?|अंक) ?[)\]](?=[\s_*=-]*$)/i;
// "Sol. (b) Jupiter is…" gives the key, unlike "Sol. (a) is wrong because…".
const SOLUTION_KEY_PATTERN = new RegExp(
  `^[([](${LABEL_SOURCE})[)\\]](?! ?(?:is|are|and|or|[,&])\\B| (?:is|are|and|or) )[\\s:.]*`,
  "i",
);
const ASTERISK_PATTERN = /\*$(?<=^[^*].*[^*]\*)/;
const TAB_REPLACEMENT = "    ";

function includeSymbolLines(line) {
  return [line, ...(line.symbolLines ?? [])];
}

/** Lines keep their indentation relative to each other, because a program's code depends on it. */
function joinTextLines(textLines) {
  const [firstLine, ...otherLines] = textLines.flatMap(includeSymbolLines);
  const lines = otherLines.filter((line) => line.text !== "");
  const commonLength = Math.min(...lines.map((line) => line.indentation.length));
  return [firstLine?.text ?? "", ...lines.map((line) => line.indentation.slice(commonLength) + line.text)]
    .join("\n")
    .replaceAll(/(?<=\S) *\t[\t ]*|\t/g, TAB_REPLACEMENT)
    .trim();
}

/** The text after an entry's number is a key if it reads as one, and otherwise the start of the solution. */
function classifyEntryLine(line, question) {
  if (line.key) {
    return line;
  }
  const isKey =
    question.options.length > 0
      ? readChoiceKey(line.text, question).readings.length > 0
      : parseNumericKey(line.text) !== null;
  return { ...line, key: parseKeyLine(line.text) ?? (isKey ? { text: line.text } : undefined) };
}

function hasOneAsterisk({ options }) {
  return options.filter((option) => ASTERISK_PATTERN.test(option)).length === 1;
}

/** Returns {options, keys}, with the options that match `markPattern` as the key. */
function readMarkedOptions(options, markPattern) {
  const removeMark = (option) => option.replace(markPattern, "").trim() || option;
  const indexes = [...options.keys()].filter((index) => removeMark(options[index]) !== options[index]);
  const keyText = indexes.map((index) => `Option ${index + 1}`).join(", ");
  return indexes.length > 0 && indexes.length < options.length
    ? { options: options.map(removeMark), keys: [{ text: keyText }] }
    : { options, keys: [] };
}

/** "Ans 3. (b)" repeats the number of question 3. */
function removeQuestionNumber(keyText, { questionNumber, alphabet, options }) {
  const [, digits, key] = /^(\d+)[.):] ?(\D.*)$/.exec(keyText) ?? [];
  return options.length > 0 && alphabet !== "digits" && Number(digits) === questionNumber ? key : keyText;
}

function joinSolutionLines(lines) {
  if (lines.length === 0) {
    return "";
  }
  const getText = (line) => line.explanation ?? line.text;
  const texts = [...lines.slice(0, -1).flatMap(includeSymbolLines), lines.at(-1)].map(getText);
  return [...texts, ...listClosingSymbolLines(lines.at(-1), texts).map(getText)]
    .join("\n")
    .replaceAll(/ *\t\s*/g, " ")
    .trim();
}

function readAnswer(answerLines, section) {
  const keys = answerLines
    .filter((line) => line.key)
    .map((line) => ({ rowNumber: line.rowNumber, text: removeQuestionNumber(line.key.text, section) }));
  const explanation = joinSolutionLines(answerLines.filter((line) => !line.key && !line.field));
  const [source, label] = SOLUTION_KEY_PATTERN.exec(explanation) ?? [];
  const goesThroughOptions = explanation.split("\n").filter((line) => SOLUTION_KEY_PATTERN.test(line)).length > 1;
  if (label && keys.length === 0 && section.options.length > 0 && !goesThroughOptions) {
    return { keys: [{ text: `(${label})` }], explanation: explanation.slice(source.length) };
  }
  return { keys, explanation };
}

/** A question's marks may follow its last option. Returns -1 unless only that option ends with marks. */
function findMarksOptionIndex(options) {
  const index = options.findIndex((option) => MARKS_SUFFIX_PATTERN.test(option));
  return index === options.length - 1 ? index : -1;
}

function createPaperDraft(section, usesAsterisks = false) {
  const { textLines, alphabet, questionNumber, entries = [], warningCode, fault } = section;
  const labelling = { alphabet, hasPrintedLabels: alphabet !== undefined };
  const entryLines = entries.flatMap(({ lines: [firstLine, ...otherLines] }) => [
    classifyEntryLine(firstLine, { options: section.options, ...labelling }),
    ...otherLines,
  ]);
  const answerLines = [...section.answerLines, ...entryLines];
  const { keys, explanation } = readAnswer(answerLines, section);
  // With a number as the key, (i), (ii) are statements to count, and "a.sort()", "b.sort()" are code.
  const mayBeText =
    alphabet === "roman" ||
    section.bodyLines?.some(({ text }) => /^a\.\w+\(/.test(text) && text === `a.${section.options[0]}`);
  if (mayBeText && keys.some((key) => parseNumericKey(key.text))) {
    return createPaperDraft({
      ...section,
      textLines: section.bodyLines ?? textLines,
      options: [],
      alphabet: undefined,
    });
  }
  const marksOptionIndex = findMarksOptionIndex(section.options);
  const isAsteriskKey = usesAsterisks && keys.length === 0 && hasOneAsterisk(section);
  const options = section.options.map((option, index) =>
    index === marksOptionIndex ? option.replace(MARKS_SUFFIX_PATTERN, "") : option,
  );
  const marked = readMarkedOptions(options, isAsteriskKey ? ASTERISK_PATTERN : TICK_PATTERN);
  const text = joinTextLines(textLines);
  const findField = (name) => answerLines.find((line) => line.field?.name === name)?.field.text;
  const { rowNumber } = textLines[0] ?? answerLines[0];
  return {
    location: questionNumber === undefined ? { rowNumber } : { rowNumber, questionNumber },
    text: [joinTextLines(section.passageLines ?? []), text.replace(MARKS_SUFFIX_PATTERN, "")]
      .filter(Boolean)
      .join("\n\n"),
    options: marked.options,
    ...labelling,
    keys: [...keys, ...marked.keys],
    explanation,
    marksText: findField("marks") ?? MARKS_SUFFIX_PATTERN.exec(section.options[marksOptionIndex] ?? text)?.[1],
    negativeText: findField("negative"),
    warningCode,
    fault,
  };
}

/** An asterisk marks the key only in a paper where most questions have one, because "SELECT *" may be an option. */
export function createPaperDrafts(sections) {
  const choiceSections = sections.filter((section) => section.options.length > 0);
  const usesAsterisks = choiceSections.filter(hasOneAsterisk).length > choiceSections.length / 2;
  return sections.map((section) => createPaperDraft(section, usesAsterisks));
}
