// Removes the *bold* and _italic_ marks of WhatsApp and Markdown. The same signs belong to the text in "_init_" and
// "ls *a*", so a pair that may be text stays.

import { parseKeyLine } from "../questions/answerKey.js";
import { parseOptionLabel } from "../questions/optionLabels.js";

// A pair starts after a space and ends before one, unlike the signs in "2*3*4", "a * b" and "x_1 + y_1".
const PAIR_PATTERN =
  /(?<=^|\s)(\*{1,3}|_(?=[\p{L}\p{N}*(]))(?![\s*])((?:(?!\s\1\S).)*?[^\s*_]|\*[^*]+\*)\1(?=$|[\s.,:;?!)।]|(?<=:\1))/gu;
const WHOLE_LINE_PAIR_PATTERN = /^(\*{1,2})(?![\s*])([^*]*[^\s*])\1$/g;
const SENTENCE_PATTERN = /^\*?[\p{Lu}\p{Lo}][\p{L}\p{M}]+ [\p{L}\p{N}]|\s\S+\?$/u;
const STRESSED_WORD_PATTERN = /^(?:(?:can)?not|except|never|always|only|(?:in)?correct|true|false|नहीं)(?: |$)/i;
const LINE_START_PATTERN =
  /^\*?(?:\(?[\p{L}\p{N}]{1,3}[.)](?!\*)|q[a-z]*[ .]*\d|(?:question|ans(?:wers?)?|keys?|sol(?:utions?)?|explanation|hint|section|passage|directions?)\b|\p{L}+:|\p{Lo})/iu;
// The asterisks in "*p = (int*) q" are no pair.
const OPEN_BRACKET_PATTERN = /\([^)]*$/;

/** A pair is the `mark` around `content`, at `offset` in `line`. */
function isCertainEmphasis({ mark, content, offset, line }) {
  const startsLine = !/[\p{L}\p{N}]/u.test(line.slice(0, offset));
  const isKey = parseKeyLine(line.replace(/^\P{L}+/u, "")) !== undefined;
  return (
    SENTENCE_PATTERN.test(content) ||
    STRESSED_WORD_PATTERN.test(content) ||
    (startsLine && LINE_START_PATTERN.test(content)) ||
    (isKey && (mark !== "_" || parseOptionLabel(content) !== null))
  );
}

/** Emphasis can be nested once, as in _*bold italic*_. */
function removePairs(text, isEmphasis) {
  const replacePair = (source, ...[mark, content, offset, line]) =>
    !OPEN_BRACKET_PATTERN.test(content) && isEmphasis({ mark, content, offset, line }) ? content : source;
  return text
    .replaceAll(PAIR_PATTERN, replacePair)
    .replaceAll(WHOLE_LINE_PAIR_PATTERN, replacePair)
    .replaceAll(PAIR_PATTERN, replacePair);
}

/** In a chat, and where one of `lines` certainly uses asterisks for emphasis, every such pair is emphasis. */
export function removeEmphasis(lines, isChat) {
  const asteriskMarks = new Set(isChat ? ["*"] : []);
  const recordCertainPair = (pair) => {
    const isCertain = isCertainEmphasis(pair);
    if (isCertain && pair.mark !== "_") {
      asteriskMarks.add(pair.mark).add("*");
    }
    return isCertain;
  };
  return lines
    .map((line) => removePairs(line, recordCertainPair))
    .map((line) => removePairs(line, ({ mark }) => asteriskMarks.has(mark)));
}
