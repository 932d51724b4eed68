// Finds labelled options in lines of text, whether they have a line each, share a line or stand in two columns.

import { splitFormulas } from "@frontbench/shared/tests/formulas.js";
import { ALPHABETS, getLabelIndex, LABEL_SOURCE, USUAL_OPTION_COUNT } from "./optionLabels.js";
import { holdsNextLabel, joinOptionLines } from "./optionTexts.js";

// The more that separates a label from the text before it, the likelier it is to start an option.
const POSITIONS = { inWord: 0, inText: 1, afterGap: 2, lineStart: 3 };
const LABEL_PATTERN = new RegExp(
  `(?:(?<=^|[\\s?:])|(?=\\([b-d]\\) ?[^\\s=+−-]))(?:(?:option|विकल्प) ?)?(?:([([]) ?(${LABEL_SOURCE}) ?[)\\]]\\.?(?![,;/])` +
    `|(${LABEL_SOURCE})( ?\\)\\.?|\\.\\)|\\.(?![a-z]\\.)|:(?=\\s)| ?[-–](?=\\s)|(?=\\t)))`,
  "gi",
);

function maskFormulas(text) {
  return splitFormulas(text)
    .map((part) => (part.tex ? "#".repeat(part.source.length) : part.source))
    .join("");
}

function getPosition(text, offset) {
  if (offset === 0) {
    return POSITIONS.lineStart;
  }
  if (/\t ?$| {2}/.test(text.slice(Math.max(offset - 2, 0), offset))) {
    return POSITIONS.afterGap;
  }
  return /[\s?:]/.test(text[offset - 1]) ? POSITIONS.inText : POSITIONS.inWord;
}

/** Returns each text in one line that may be a label, as {label, form, position, startOffset, endOffset}. */
export function findLabels(text) {
  return [...maskFormulas(text).matchAll(LABEL_PATTERN)].flatMap((match) => {
    const [source, bracket, bracketedLabel, bareLabel, punctuation] = match;
    const position = getPosition(text, match.index);
    const nextCharacter = text[match.index + source.length] ?? " ";
    const form = bracket ?? (punctuation.includes(")") ? ")" : punctuation.trim());
    // "2.5" is a number, and "a.joule" is an option only at the start of a line.
    const isInWord =
      form === "." &&
      /\S/.test(nextCharacter) &&
      (position !== POSITIONS.lineStart || /\d\d/.test(bareLabel + nextCharacter));
    // The point in "(a).5" belongs to the number.
    const length = form !== "." && source.endsWith(".") && /\d/.test(nextCharacter) ? source.length - 1 : source.length;
    const label = bracketedLabel ?? bareLabel;
    return isInWord ? [] : [{ label, form, position, startOffset: match.index, endOffset: match.index + length }];
  });
}

/** Returns the alphabet that starts with `label`, if there is one. */
export function findStartedAlphabet({ label }) {
  return ALPHABETS.find((alphabet) => getLabelIndex(label, alphabet) === 0);
}

function getStyle({ label, form }) {
  return `${form} ${label === label.toLowerCase()}`;
}

/** Returns the labels of `alphabet` after the first, up to the line that starts the alphabet again. */
function listCandidates(labels, firstIndex, alphabet) {
  const first = labels[firstIndex];
  const candidates = [];
  for (let labelIndex = firstIndex + 1; labelIndex < labels.length; labelIndex += 1) {
    const label = labels[labelIndex];
    const index = getLabelIndex(label.label, alphabet);
    const startsLine = label.position === POSITIONS.lineStart;
    if (index === 0 && label.lineIndex > first.lineIndex && (startsLine || first.position !== POSITIONS.lineStart)) {
      break;
    }
    const isBracketVariant = [label.form, first.form].every((form) => form === "(" || form === ")");
    if (
      index > 0 &&
      (startsLine || label.form === first.form || (isBracketVariant && label.position === POSITIONS.afterGap))
    ) {
      candidates.push({ ...label, index });
    }
  }
  return candidates;
}

/** Takes the best placed label for each index in turn, so that "(c) Both (a) and (b)" stays one option. */
function chooseLabels(first, candidates) {
  const chosen = [{ ...first, index: 0 }];
  // "D. Vitamin E." has no fifth option, unless the options share lines from the start.
  const isPlausible = (label) =>
    label.position > POSITIONS.inText ||
    [...chosen.slice(1), label].some(({ lineIndex }) => lineIndex === first.lineIndex) ||
    (label.index < USUAL_OPTION_COUNT && label.form !== "." && getStyle(label) === getStyle(first));
  for (;;) {
    const [best] = candidates
      .filter((label) => label.index === chosen.length && isPlausible(label))
      .sort((left, right) => right.position - left.position);
    if (!best) {
      return chosen;
    }
    chosen.push(best);
  }
}

function compareOffsets(left, right) {
  return left.lineIndex - right.lineIndex || left.startOffset - right.startOffset;
}

/** Returns a label that is repeated or follows a skipped one. Its option would otherwise join another's text. */
function findStrayLabel(orderedLabels, candidates) {
  return candidates.find((label) => {
    if (orderedLabels.includes(label) || label.position === POSITIONS.inWord) {
      return false;
    }
    const previous = orderedLabels.findLast((other) => compareOffsets(other, label) < 0);
    const isOutOfSequence = label.index === previous.index || label.index === orderedLabels.length + 1;
    return (
      label.position !== POSITIONS.inText ||
      (label.form !== "." && getStyle(label) === getStyle(previous) && isOutOfSequence)
    );
  });
}

function sliceOption(lines, label, nextLabel) {
  const { lineIndex: endLineIndex, startOffset: endOffset } = nextLabel ?? { lineIndex: label.lineIndex };
  const [firstLine, ...otherLines] = [
    ...lines.slice(label.lineIndex, endLineIndex).flatMap((line) => [line, ...(line.symbolLines ?? [])]),
    { ...lines[endLineIndex], text: lines[endLineIndex].text.slice(0, endOffset) },
  ];
  return joinOptionLines(firstLine.text.slice(label.endOffset), otherLines);
}

/** "Compound (A) gives (B)" and "A. B. Vajpayee" have labels in sequence, but no options. */
function isProse(lines, [first, second], options) {
  const precedingText = lines[first.lineIndex].text.slice(0, first.startOffset);
  const startsInSentence = first.position === POSITIONS.inText && !/[?:._।–-]\s*$/.test(precedingText);
  return (
    (startsInSentence && options.length < USUAL_OPTION_COUNT) ||
    (options[0] === "" && second.position === POSITIONS.inText)
  );
}

function readOptionSet(lines, labels, firstIndex) {
  const first = labels[firstIndex];
  const alphabet = findStartedAlphabet(first);
  const candidates = alphabet ? listCandidates(labels, firstIndex, alphabet) : [];
  const chosen = chooseLabels(first, candidates);
  if (chosen.length < 2) {
    return null;
  }
  const ordered = chosen.toSorted(compareOffsets);
  const options = chosen.map((label) => sliceOption(lines, label, ordered[ordered.indexOf(label) + 1]));
  if (isProse(lines, chosen, options)) {
    return null;
  }
  const endLineIndex = ordered.at(-1).lineIndex;
  const sharesLines = chosen.some((label) => label.position !== POSITIONS.lineStart);
  const isMerged = holdsNextLabel(options.map(maskFormulas), { alphabet, firstLabel: first.label, sharesLines });
  return {
    options,
    alphabet,
    style: `${alphabet} ${getStyle(first)}`,
    startLineIndex: first.lineIndex,
    startOffset: first.startOffset,
    endLineIndex,
    strayLineIndex: findStrayLabel(ordered, candidates)?.lineIndex ?? (isMerged ? endLineIndex : undefined),
  };
}

/**
 * Returns each sequence of labelled texts in `lines`, which have a `text` and its `labels`. A sequence is {options,
 * alphabet, style, startLineIndex, startOffset, endLineIndex, strayLineIndex?}, and ends with its last label's line.
 */
export function findOptionSets(lines) {
  const labels = lines.flatMap((line, lineIndex) => line.labels.map((label) => ({ ...label, lineIndex })));
  const optionSets = [];
  let endLineIndex = -1;
  labels.forEach((label, labelIndex) => {
    const mayStart = label.position === POSITIONS.lineStart || label.lineIndex > endLineIndex;
    const optionSet = mayStart && readOptionSet(lines, labels, labelIndex);
    if (optionSet) {
      optionSets.push(optionSet);
      endLineIndex = Math.max(endLineIndex, optionSet.endLineIndex);
    }
  });
  return optionSets.sort((first, second) => first.endLineIndex - second.endLineIndex);
}
