// Converts formatted text to plain text with the same meaning: 2³ must not become 23.

import { codePoint as convertDingbat } from "dingbat-to-unicode";
import { FAULT_MARKERS } from "./markers.js";

function pairCharacters(plainText, scriptText) {
  return new Map([...plainText].map((character, index) => [character, scriptText[index]]));
}

const SCRIPTS = {
  superscript: {
    texOperator: "^",
    characters: pairCharacters("0123456789+-−–=()adehinorstxy °º'′’*", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ᵃᵈᵉʰⁱⁿᵒʳˢᵗˣʸ °º'′’*"),
  },
  subscript: { texOperator: "_", characters: pairCharacters("0123456789+-−–=() ,", "₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ ,") },
};

const SYMBOL_FONT_PATTERN = /^(symbol|webdings|wingdings( [23])?)$/i;
// These fonts draw Latin letters as Devanagari, so their text is meaningless in any other font.
const LEGACY_HINDI_FONT_PATTERN = /kruti|devlys|chanakya|shusha|shivaji|shree-?dev|^dvb?w?-/i;

export function escapeTex(text) {
  const commands = { "\\": "\\backslash ", "^": "\\wedge ", "~": "\\sim " };
  return text.replaceAll(/[\\^~{}$%&#_ ]/g, (character) => commands[character] ?? `\\${character}`);
}

/** In the Symbol font, "W" shows Ω. Office stores such a character as it is, or 0xF000 higher. */
function decodeFont({ text, fontName = "" }) {
  if (SYMBOL_FONT_PATTERN.test(fontName)) {
    return text.replaceAll(
      /[!-~¡-ÿ\uF020-\uF0FF]/g,
      (character) => convertDingbat(fontName, character.charCodeAt(0) & 0xff)?.string ?? FAULT_MARKERS.FONT_UNREADABLE,
    );
  }
  if (LEGACY_HINDI_FONT_PATTERN.test(fontName) && /[a-z]/i.test(text)) {
    return text + FAULT_MARKERS.FONT_UNREADABLE;
  }
  return text.replaceAll(/[\uE000-\uF8FF]/g, FAULT_MARKERS.FONT_UNREADABLE);
}

/** Uses Unicode's superscripts or subscripts where each character has one, and TeX otherwise. */
function formatScript(text, { characters, texOperator }) {
  const scriptCharacters = [...text].map((character) => characters.get(character));
  return scriptCharacters.includes(undefined)
    ? `\\({}${texOperator}{\\mathrm{${escapeTex(text)}}}\\)`
    : scriptCharacters.join("");
}

/** Underlining is decoration, unless a question asks about "the underlined word". */
export function refersToUnderlining(text) {
  return /underlined|रेखांकित/i.test(text);
}

/** TeX cannot shape Devanagari, so such words get quotation marks. */
function formatUnderline(text) {
  return /^[a-z\d ,.'’-]+$/i.test(text) ? `\\(\\underline{\\text{${text}}}\\)` : `“${text}”`;
}

function formatRun({ text, verticalAlignment, isUnderlined, isStruckOut }) {
  // Each match is a stretch of one line or tab stop, without its outer spaces.
  return text.replaceAll(/\S(?:[^\t\n]*\S)?/g, (words) => {
    if (isStruckOut) {
      return words + FAULT_MARKERS.TEXT_STRUCK_OUT;
    }
    if (Object.hasOwn(SCRIPTS, verticalAlignment)) {
      return formatScript(words, SCRIPTS[verticalAlignment]);
    }
    return isUnderlined ? formatUnderline(words) : words;
  });
}

function hasSameFormat(first, second) {
  return ["verticalAlignment", "isUnderlined", "isStruckOut"].every((field) => first[field] === second[field]);
}

/** A run is {text, fontName?, verticalAlignment?, isUnderlined?, isStruckOut?}. */
export function formatRuns(runs) {
  // Word splits a run wherever it was edited, even inside one exponent.
  const joinedRuns = [];
  for (const run of runs) {
    if (joinedRuns.length > 0 && hasSameFormat(joinedRuns.at(-1), run)) {
      joinedRuns.at(-1).text += decodeFont(run);
    } else {
      joinedRuns.push({ ...run, text: decodeFont(run) });
    }
  }
  return joinedRuns.map(formatRun).join("");
}
