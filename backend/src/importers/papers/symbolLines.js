// A line of only symbols, such as "***" or "______", may be a separator, a blank to fill or a pattern to print.
// It takes no part in finding the questions, and is kept in the `symbolLines` of the line before it.

const SYMBOL_LINE_PATTERN = /^[-=*~━─|:+_ ]+$/;
const MIN_SEPARATOR_LENGTH = 3;

/** A blank that starts a sentence is an ordinary line, because it may be the first of its question. */
export function isSymbolLine(text, nextText = "") {
  return SYMBOL_LINE_PATTERN.test(text) && !(text.endsWith("_") && /^[a-z]{2,} [a-z]/.test(nextText));
}

/**
 * Returns the `symbolLines` of the last line of a solution or of the options, unless they are a separator.
 * `texts` are the solution's lines, or the options.
 */
export function listClosingSymbolLines({ symbolLines = [] }, texts) {
  const symbols = symbolLines.map((line) => line.text).join("\n");
  const lastText = texts.at(-1);
  const isContent =
    symbols.length < MIN_SEPARATOR_LENGTH ||
    symbols.includes("*\n") ||
    ["", ":", symbols[0]].includes(lastText.slice(-1)) ||
    texts.some((text) => text.includes(symbols.slice(0, MIN_SEPARATOR_LENGTH)));
  return isContent ? symbolLines : [];
}
