// Finds every way to read an answer key, so that the caller can report a key with two readings instead of guessing.
// A reading is an ascending array of option indexes.

import { TEST_LIMITS } from "@frontbench/shared/tests/tests.js";
import { ALPHABETS, LABEL_SOURCE, parseOptionLabel, parseOptionName } from "./optionLabels.js";

const KEY_WORD_SOURCE =
  "(?:the )?(?:official ans\\. by NTA|(?:correct|right|final) (?:answers?|ans|options?|choice)|answer key|answers?|ans|(?:key|correct)(?= ?[:=–-]))|(?:सही )?उत्तर|सही विकल्प";
// A dash before a digit stays in the key, because it may be a minus sign.
const KEY_LINE_PATTERN = new RegExp(
  `^[([]?(${KEY_WORD_SOURCE})(?![\\p{L}\\p{M}])((?: (?:is|are)\\b| है)?\\s*[:.=]*(?:\\s*[-–—>→👉➡]+\\uFE0F?(?![\\d.]))?\\s*)(.*)$`,
  "isu",
);
const UNPUNCTUATED_KEY_PATTERN = new RegExp(`^(?:$|[([]?${LABEL_SOURCE}(?:$|[.),\\]])|option |[-−]?[\\d.]+$)`, "i");
const LABELLED_TEXT_PATTERN = new RegExp(`^(?:option )?[([]?(${LABEL_SOURCE})([.)\\]]+[ :–-]*| ?[:–—-] | )(.+)$`, "i");
const FURTHER_LABEL_PATTERN = new RegExp(`^(?:[,&/]|and|or|और|या) ?\\(?${LABEL_SOURCE}(?![\\p{L}\\p{M}])`, "iu");
const LIST_SEPARATOR_PATTERN = /[,;|&]| and | और |(?<=\)) ?(?=\()/i;
export const TICK_PATTERN = /[✅✔✓☑🗸]\uFE0F?|[([]correct(?: answer)?[)\]]/giu;

/** Returns {text, isPlural} for a line such as "Ans. (b)" or "उत्तर: ख", and undefined for "Answer the following". */
export function parseKeyLine(line) {
  const [, keyWord, separator, keyText] = KEY_LINE_PATTERN.exec(line) ?? [];
  if (!keyWord) {
    return undefined;
  }
  const text = /^[([]/.test(line) ? keyText.replace(/[)\]]$/, "") : keyText;
  // A sentence may wrap before its last word, "answer."
  const isSentenceEnd = text === "" && /^[a-z]/.test(line);
  if (isSentenceEnd || (separator.trim() === "" && !separator.includes("\t") && !UNPUNCTUATED_KEY_PATTERN.test(text))) {
    return undefined;
  }
  // In "Ans:-5" the dash may be punctuation, so the key must not read as a number.
  const hasDoubtfulSign = /^[-–]/.test(text) && !/\s$/.test(separator);
  return { text: hasDoubtfulSign ? `:${text}` : text, isPlural: /answers|key/i.test(keyWord) };
}

function normalizeText(text) {
  return text.normalize("NFC").replaceAll(/\s+/g, " ").trim();
}

/** An exact match excludes the looser ones, because case matters in "CO" and "Co". */
function findOptionsByText(text, options) {
  const findIndexes = (isMatch) =>
    [...options.keys()].filter((optionIndex) => options[optionIndex] !== "" && isMatch(options[optionIndex]));
  const simplify = (value) => value.toLowerCase().replace(/[.।]$/, "");
  const exactIndexes = findIndexes((option) => option === text);
  return exactIndexes.length > 0
    ? exactIndexes
    : findIndexes((option) => simplify(option) === simplify(text) || Number(option) === Number(text));
}

/** Splits "A,C", "(A, C)", "A and C", "A C" and "AC". Letters out of order, as in "BAD", are a word and not a list. */
export function splitKeyList(keyText) {
  const key = keyText.replace(/^[([]([^()[\]]*(?:,|[A-Z]{2})[^()[\]]*)[)\]]$/, "$1");
  if (/^[A-Z]+$/.test(key) && [...key].sort().join("") === key) {
    return [...key];
  }
  const separator = /^[a-z](\s+[a-z])+$/i.test(key) ? /\s+/ : LIST_SEPARATOR_PATTERN;
  return key
    .split(separator)
    .map((item) => item.trim())
    .filter((item) => item !== "");
}

export function selectDistinctReadings(candidates, options) {
  const readings = candidates
    .filter((indexes) => indexes.length > 0 && new Set(indexes).size === indexes.length)
    .filter((indexes) => indexes.every((optionIndex) => optionIndex in options))
    .map((indexes) => indexes.toSorted((left, right) => left - right));
  return [...new Map(readings.map((reading) => [reading.join(), reading])).values()];
}

function readLabels(items, alphabets) {
  return items.map((item) => parseOptionLabel(item, alphabets) ?? parseOptionName(item, alphabets));
}

/** Reads "(b) Paris". In a paper, text that is no option's is a remark, such as the start of the solution. */
function readLabelledText(key, options, { alphabets, allowsRemark }) {
  const [, label, punctuation, text] = LABELLED_TEXT_PATTERN.exec(key) ?? [];
  const optionIndex = label ? parseOptionLabel(label, alphabets) : null;
  if (!(optionIndex in options)) {
    return { readings: [] };
  }
  const namedIndexes = [text, text.replace(/^\((.*)\)$/, "$1")].flatMap((form) => findOptionsByText(form, options));
  if (namedIndexes.length > 0) {
    return { readings: namedIndexes.includes(optionIndex) ? [[optionIndex]] : [] };
  }
  // "(a) Mars or (c) Venus" names a second option.
  const laterText = text.startsWith(options[optionIndex]) ? text.slice(options[optionIndex].length).trim() : text;
  const isRemark =
    allowsRemark && punctuation !== " " && !/^\d\.\d/.test(key) && !FURTHER_LABEL_PATTERN.test(laterText);
  return isRemark ? { readings: [[optionIndex]], remark: text } : { readings: [] };
}

/**
 * Returns {readings, remark?}: the distinct readings of `keyText` as labels, column names or option texts.
 * `alphabet` is that of the options' labels. When they are printed beside the options (`hasPrintedLabels`), "B" is the
 * second option even if another option's text is "B". "AB" has two readings if it is an option's text.
 */
export function readChoiceKey(keyText, { options: optionTexts, alphabet, hasPrintedLabels = false }) {
  const key = normalizeText(keyText.replaceAll(TICK_PATTERN, "")).replace(
    /^:[-–]| (?:is|are) (?:the )?correct(?: answer| option)?\.?$/i,
    "",
  );
  const options = optionTexts.map(normalizeText);
  if (key === "") {
    return { readings: [] };
  }
  const items = key.length > TEST_LIMITS.optionTextLength ? [] : splitKeyList(key);
  const labelReadings = hasPrintedLabels ? selectDistinctReadings([readLabels(items, [alphabet])], options) : [];
  if (labelReadings.length > 0 && (items.length === 1 || !options.includes(key))) {
    return { readings: labelReadings };
  }
  // "I and II" is usually an option's text, so Roman numerals are labels only where the options have them.
  const alphabets = [alphabet ?? "latin", ...ALPHABETS.filter((name) => name !== "roman")];
  const textMatches = items.length > options.length ? [] : items.map((item) => findOptionsByText(item, options));
  const labelledText = readLabelledText(key, options, { alphabets, allowsRemark: hasPrintedLabels });
  const labelledItems = items.map((item) => readLabelledText(item, options, { alphabets }).readings);
  const candidates = [
    labelledItems.every((readings) => readings.length === 1) ? labelledItems.flat(2) : [],
    readLabels(items, alphabets),
    textMatches.every((indexes) => indexes.length === 1) ? textMatches.flat() : [],
    ...findOptionsByText(key, options).map((optionIndex) => [optionIndex]),
    ...(labelledText.remark ? [] : labelledText.readings),
  ];
  const readings = selectDistinctReadings(candidates, options);
  return readings.length > 0 ? { readings } : labelledText;
}
