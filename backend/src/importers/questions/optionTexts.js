// Joins an option's lines, and detects an option that has become part of another's text.

import { getLabelIndex, LABEL_SOURCE, USUAL_OPTION_COUNT } from "./optionLabels.js";

const WRAPPED_SENTENCE_PATTERN = /\n(?<=\S [\p{L}\p{M}]+,?\n)\s*(?=[a-z\p{Script=Devanagari}][^\n=(;]*$)/gmu;
const OPERATOR_SOURCE = "[-+−–=<>×*/&:]|and|or|to|और|या";
// Matches the "d" of "x d y", "x d. y" and "x (d y", but not that of "c + d", "c and d only" or "vitamin D tablets".
const LOOSE_LABEL_PATTERN = new RegExp(
  `\\s(?<!(?:^|\\s)(?:${OPERATOR_SOURCE}|vitamin)\\s)\\(?(${LABEL_SOURCE})(?:[.:–-]? |[.:–-](?=\\p{L}{2}))(?!(?:${OPERATOR_SOURCE}|only)(?:\\s|$))`,
  "giu",
);

/** Only a sentence that wraps loses its line breaks, because a program and its output depend on theirs. */
export function joinOptionLines(text, laterLines) {
  const commonLength = text.trim() === "" ? laterLines[0]?.indentation?.length : 0;
  return [text, ...laterLines.map((line) => (line.indentation ?? "").slice(commonLength) + line.text)]
    .join("\n")
    .replaceAll(WRAPPED_SENTENCE_PATTERN, " ")
    .replaceAll(/(?<=\S) *\t[\t ]*/g, " ")
    .trim();
}

/**
 * Whether an option holds the next label without its punctuation, as in "c) x d y" and "(c) x d) y". Ordinary text has
 * such letters and numbers too, so a loose label must occur once, and needs two more signs of being a label.
 */
export function holdsNextLabel(options, { alphabet, firstLabel, sharesLines }) {
  const isNext = (label = "") => getLabelIndex(label, alphabet) === options.length;
  if (isNext(/^[^(]*\s(\S+)\) ?\S/.exec(options.at(-1))?.[1])) {
    return true;
  }
  const labels = options.flatMap((option) => [...option.matchAll(LOOSE_LABEL_PATTERN)].map(([, label]) => label));
  const [label, repeatedLabel] = labels.filter(isNext);
  const isLetterOfSameCase = alphabet !== "digits" && /[A-Z]/.test(label) === /[A-Z]/.test(firstLabel);
  const signCount = [options.length < USUAL_OPTION_COUNT, sharesLines, isLetterOfSameCase].filter(Boolean).length;
  return label !== undefined && repeatedLabel === undefined && signCount >= 2;
}
