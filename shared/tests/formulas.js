// A formula is TeX between \( and \). An unmatched delimiter, an empty pair and "$" are plain text.

// A doubled backslash is matched too, so that the row break in "a \\(b)" is not read as a delimiter.
const DELIMITER_PATTERN = /\\[\\()]/g;

/** Returns the {startIndex, endIndex, tex} of each pair of delimiters. The indexes include the delimiters. */
export function findFormulaRanges(text) {
  const ranges = [];
  let startIndex = null;
  for (const { 0: delimiter, index } of text.matchAll(DELIMITER_PATTERN)) {
    if (delimiter === "\\(") {
      startIndex = index;
    } else if (delimiter === "\\)" && startIndex !== null) {
      ranges.push({ startIndex, endIndex: index + 2, tex: text.slice(startIndex + 2, index).trim() });
      startIndex = null;
    }
  }
  return ranges;
}

/** Returns the parts of `text` in order. Each has its `source`, and a formula also has its `tex`. */
export function splitFormulas(text) {
  const parts = [];
  let offset = 0;
  for (const { startIndex, endIndex, tex } of findFormulaRanges(text).filter((range) => range.tex !== "")) {
    parts.push({ source: text.slice(offset, startIndex) }, { source: text.slice(startIndex, endIndex), tex });
    offset = endIndex;
  }
  return [...parts, { source: text.slice(offset) }].filter((part) => part.source !== "");
}

export function listFormulas(text) {
  return splitFormulas(text).flatMap((part) => part.tex ?? []);
}

/** Returns the TeX in the question's text, its options and, if it has one, its explanation. */
export function listQuestionFormulas({ text, options = [], explanation }) {
  return [text, ...options, explanation ?? ""].flatMap(listFormulas);
}
