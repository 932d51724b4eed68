// Splits a paper into lines, and notes what each may be. A line is {rowNumber, text, indentation, startsParagraph,
// labels, symbolLines} with at most one of `number`, `key`, `explanation` and `field`.

import { LIMITS } from "@frontbench/shared/limits.js";
import { ApiError } from "../../errors.js";
import { convertDevanagariDigits } from "../digits.js";
import { parseKeyLine, splitKeyList, TICK_PATTERN } from "../questions/answerKey.js";
import { LABEL_SOURCE, parseOptionLabel } from "../questions/optionLabels.js";
import { findLabels } from "../questions/optionSets.js";
import { removeMarkup, startsMessage } from "./markup.js";
import { isSymbolLine } from "./symbolLines.js";

const MAX_LINE_COUNT = 10 * LIMITS.importRowCount;
// A longer line breaks a question's limits anyway, and would make the patterns slow.
const MAX_LINE_LENGTH = 6000;

const QUESTION_WORD_SOURCE = "(?:q(?:uestion|ues|ue|n|s)?|प्रश्न|प्र)";
const PREFIXED_NUMBER_PATTERN = new RegExp(
  `^${QUESTION_WORD_SOURCE}([ .:#०-]*(?:(?:no|number|संख्या)[ .:]*)?\\(?)([\\d१-९][\\d०-९]{0,4})(?![\\d०-९]|\\.\\d)( ?(?:[.):]+(?:-(?!\\d))?|[-–](?=\\s))|\\t|$)?`,
  "i",
);
const UNNUMBERED_PREFIX_PATTERN = new RegExp(`^(?:question|ques|प्रश्न) ?[.:\\t]-?|^q ?[.:)]-?(?=\\s)`, "i");
const BARE_NUMBER_PATTERN =
  /^(\(?)([\d०-९]{1,5})( ?\.?\)\.?| ?\.(?![\d०-९.])|\t| ?(?::-|[-–:])(?=\s|\p{L})|(?= \p{L}))/u;
const EXPLANATION_PATTERN =
  /^(?:\w+ ?[/&] ?)?(?:explanation|solution|soln?|expl?|hint|व्याख्या|हल|स्पष्टीकरण)(?:\s*[:.]+(?:-(?!\d))?|\s*[–-](?=\s|$)|\t|$|(?= ?\(\w\)))(.*)$/i;
const FIELD_PATTERN = /^(?:(negative)(?: mark(?:s|ing)?)?|marks?|अंक)\s*[:=\t]\s*([-+−]?[\d./¼½¾]+)$/i;
const DECORATION_PATTERN = /^(?:[\p{Extended_Pictographic}\uFE0F►▸➢➤→⇒✓•●○▪·]|[-*>](?= ))+\s*/u;
// A key may follow the last option on its line, and a solution may follow the key.
const INLINE_KEY_PATTERN = new RegExp(
  `(?<=\\S)\\s+(?=[([]?(?:Correct Answer|(?<!(?:[Cc]orrect|CORRECT|Right|Final|सही) )(?:Ans(?:wer)?|ANS(?:WER)?|उत्तर)) ?[:.–-]+ ?\\(?(?:${LABEL_SOURCE}|[A-E])(?:[.)\\]]*$|\\) ))` +
    "|(?<=\\S)\\s+(?=(?<!(?:[Cc]orrect|Right) )(?:[Aa]ns|Answer) ?:)(?<=[b-eB-E]\\) .+)",
);
// Text that was copied from a PDF may have the next question on the line of a key.
const INLINE_QUESTION_PATTERN = /(?<=\bAns(?:wer)?[:.] ?\(?[a-e]\)?) +(?=(?:Q\.? ?)?\d+[.)] )/i;
const INLINE_EXPLANATION_PATTERN = /\s+(?=(?:Explanation|Solution|Hint|व्याख्या|हल) ?:|Sol[.:])/;

/** Returns the last number of options that continue on the same line, such as 4 for "(3) Neon (4) Argon". */
function findLastValue(value, labels) {
  const isNext = (label, lastValue) =>
    label.form === labels[0].form && parseOptionLabel(label.label, ["digits"]) === lastValue;
  return labels.reduce((lastValue, label) => (isNext(label, lastValue) ? lastValue + 1 : lastValue), value);
}

/** Returns {value, lastValue, style, isWeak, text}. A weak number, as in "12 boys" or "Q1 = 5 C", may be ordinary text. */
function parseNumber(text, labels) {
  const prefixedMatch = PREFIXED_NUMBER_PATTERN.exec(text);
  const [source, opening, digits, closing] =
    prefixedMatch ?? BARE_NUMBER_PATTERN.exec(text) ?? UNNUMBERED_PREFIX_PATTERN.exec(text) ?? [];
  if (source === undefined) {
    return undefined;
  }
  const number = { text: text.slice(source.length).trim() };
  if (digits === undefined) {
    return { ...number, style: "Q", isWeak: /^q\W/i.test(source) };
  }
  const value = Number(convertDevanagariDigits(digits));
  return prefixedMatch
    ? { ...number, value, lastValue: value, style: "Q", isWeak: closing === undefined && !opening.includes(".") }
    : {
        ...number,
        value,
        lastValue: findLastValue(value, labels),
        style: opening + closing.replaceAll(" ", ""),
        isWeak: !/[.)\t]/.test(closing),
      };
}

function classifyText(text) {
  const key = parseKeyLine(text);
  const explanation = EXPLANATION_PATTERN.exec(text)?.[1].trim();
  const [, negativeWord, fieldText] = FIELD_PATTERN.exec(text) ?? [];
  if (key || explanation !== undefined || fieldText) {
    const field = fieldText && { name: negativeWord ? "negative" : "marks", text: fieldText };
    return { text, labels: [], key, explanation, field };
  }
  const labels = findLabels(text);
  return { text, labels, number: parseNumber(text, labels) };
}

export function startsWithLabel(line) {
  return line.labels[0]?.startOffset === 0;
}

/** "► (a) Sun" under the options repeats one of their labels, so it is the key and not another option. */
function repeatsLabel(line, previousLine) {
  const lastIndex = Math.max(...(previousLine?.labels ?? []).map(({ label }) => parseOptionLabel(label)));
  return (
    lastIndex > 0 &&
    startsWithLabel(previousLine) &&
    previousLine.labels[0].form === line.labels[0].form &&
    parseOptionLabel(line.labels[0].label) <= lastIndex &&
    !previousLine.number === !line.number
  );
}

/** Bullets and emoji are dropped only before a label or a keyword. A tick moves to the end of its option. */
function classifyDecoratedText(text, previousLine) {
  const decoration = DECORATION_PATTERN.exec(text)?.[0] ?? "";
  const line = classifyText(text.slice(decoration.length));
  if (decoration !== "" && startsWithLabel(line)) {
    return repeatsLabel(line, previousLine)
      ? { text, labels: [], key: { text: line.text } }
      : { ...line, text: [line.text, ...(decoration.match(TICK_PATTERN) ?? [])].join(" ") };
  }
  return decoration === "" || line.key || line.explanation !== undefined || line.number?.style === "Q"
    ? line
    : classifyText(text);
}

function splitInlineParts(text) {
  const isKeyLine = parseKeyLine(text.replace(DECORATION_PATTERN, "")) !== undefined;
  return text.split(isKeyLine ? INLINE_EXPLANATION_PATTERN : INLINE_KEY_PATTERN);
}

/** Whether `line` can be the key that "Answer:" announces on the line before. */
function isBareKey(line) {
  const isLabelList = splitKeyList(line.text).every((item) => parseOptionLabel(item) !== null);
  return isLabelList || /^-?[\d.]+$|^option \w$/i.test(line.text) || (startsWithLabel(line) && !line.number);
}

/** Returns the lines that are not empty. */
export function parsePaperLines(paperText) {
  const sourceLines = paperText.split("\n", MAX_LINE_COUNT + 1);
  if (sourceLines.length > MAX_LINE_COUNT) {
    throw new ApiError(413, "IMPORT_TOO_MANY_ROWS", `text exceeds the limit of ${MAX_LINE_COUNT} lines`);
  }
  const texts = removeMarkup(sourceLines.map((line) => line.slice(0, MAX_LINE_LENGTH)));
  const lines = [];
  texts.forEach((text, lineIndex) => {
    const position = {
      rowNumber: lineIndex + 1,
      indentation: /^\s*/.exec(text)[0],
      startsParagraph: lines.at(-1)?.rowNumber !== lineIndex || startsMessage(sourceLines[lineIndex]),
    };
    if (isSymbolLine(text.trim(), texts[lineIndex + 1])) {
      lines.at(-1)?.symbolLines.push({ ...position, text: text.trim() });
      return;
    }
    for (const part of text.trim() === "" ? [] : text.trim().split(INLINE_QUESTION_PATTERN).flatMap(splitInlineParts)) {
      const line = classifyDecoratedText(part, lines.at(-1));
      if (lines.at(-1)?.key?.text === "" && (line.key || isBareKey(line))) {
        lines.at(-1).key.text = line.key?.text ?? line.text;
      } else {
        lines.push(Object.assign(line, position, { symbolLines: [] }));
      }
    }
  });
  return lines;
}
