// The labels of options, which headings, option lines and answer keys all use.

import { convertDevanagariDigits } from "../digits.js";

const LABELS_BY_ALPHABET = {
  latin: [..."abcdefghijk"],
  digits: "1 2 3 4 5 6 7 8 9 10 11".split(" "),
  consonants: [..."कखगघङच"],
  transliterated: [..."अबसदय"],
  spelled: ["ए", "बी", "सी", "डी", "ई"],
  roman: "i ii iii iv v vi vii viii ix x".split(" "),
};
export const ALPHABETS = Object.keys(LABELS_BY_ALPHABET);
export const USUAL_OPTION_COUNT = 4;

/** Matches any label, in a case-insensitive regular expression. */
export const LABEL_SOURCE = "(?:viii|vii|iii|ii|iv|vi|ix|1[01]|बी|सी|डी|[a-kvx1-9१-९कखगघङचअबसदयएई])";
const PUNCTUATED_LABEL_PATTERN = new RegExp(`^[([]? ?(${LABEL_SOURCE}) ?(?:\\.0+|[.)\\]]{0,2})$`, "i");
const OPTION_WORD_PATTERN = /^(?:answer[\s_-]*)?(?:options?|opt|op|choices?|answers?|ans|विकल्प)[\s_.:#-]*(?:no\.? ?)?/i;

/** Returns the option index of a bare `label` in `alphabet`, or -1. */
export function getLabelIndex(label, alphabet) {
  return LABELS_BY_ALPHABET[alphabet].indexOf(convertDevanagariDigits(label.toLowerCase()));
}

/** Returns 1 for "B", "(b)", "2.", "(ख)" or "(ii)", and null for a text that is no label in `alphabets`. */
export function parseOptionLabel(text, alphabets = ALPHABETS) {
  const label = PUNCTUATED_LABEL_PATTERN.exec(text)?.[1];
  const indexes = label ? alphabets.map((alphabet) => getLabelIndex(label, alphabet)) : [];
  return indexes.find((index) => index !== -1) ?? null;
}

/** Returns 1 for "Option B", "option_b", "Option2" or "Choice (2)", and null for any other form. */
export function parseOptionName(text, alphabets) {
  return OPTION_WORD_PATTERN.test(text) ? parseOptionLabel(text.replace(OPTION_WORD_PATTERN, ""), alphabets) : null;
}
