// Word stores only which list a paragraph is in. Its label, such as "Q.3" or "(b)", has to be counted.

import { findChild, findValue, listChildren } from "./officePackage.js";

const ROMAN_UNITS = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"];
const LATIN_LETTERS = "abcdefghijklmnopqrstuvwxyz";
const LEVEL_COUNT = 9;

// The names of the two Hindi formats are exchanged in the standard, and in Word.
const LETTERS_BY_FORMAT = {
  lowerLetter: LATIN_LETTERS,
  upperLetter: LATIN_LETTERS.toUpperCase(),
  hindiVowels: "कखगघङचछजझञ",
  hindiConsonants: "अआइईउऊ",
};

function formatCounter(value, format = "decimal") {
  if (format.endsWith("Roman") && value < 40) {
    const numeral = "x".repeat(Math.floor(value / 10)) + ROMAN_UNITS[value % 10];
    return format === "upperRoman" ? numeral.toUpperCase() : numeral;
  }
  return LETTERS_BY_FORMAT[format]?.[value - 1] ?? String(value);
}

function findLevelChild(element, localName, levelIndex) {
  return listChildren(element, localName).find((child) => Number(child.getAttribute("w:ilvl")) === levelIndex);
}

function readLevel(list, definition, levelIndex) {
  const override = findLevelChild(list, "lvlOverride", levelIndex);
  const level = findChild(override, "lvl") ?? findLevelChild(definition, "lvl", levelIndex);
  const restartValue = findValue(override, "startOverride");
  return {
    format: findValue(level, "numFmt"),
    template: findValue(level, "lvlText") ?? "",
    startValue: Number(restartValue ?? findValue(level, "start") ?? 0),
    isRestartPending: restartValue !== undefined,
  };
}

/** A definition may only refer to a list style, which another definition holds. */
function findDefinition(definitions, definitionId) {
  const definition = definitions.find((element) => element.getAttribute("w:abstractNumId") === definitionId);
  const styleId = findValue(definition, "numStyleLink");
  return styleId ? definitions.find((element) => findValue(element, "styleLink") === styleId) : definition;
}

/** Returns a Map from each list's id to {levels, counters}. The lists of one definition share their counters. */
export function readLists(numberingRoot) {
  const definitions = listChildren(numberingRoot, "abstractNum");
  const countersByDefinition = new Map(definitions.map((definition) => [definition, []]));
  const readList = (list) => {
    const definition = findDefinition(definitions, findValue(list, "abstractNumId"));
    const levels = Array.from({ length: LEVEL_COUNT }, (_value, levelIndex) => readLevel(list, definition, levelIndex));
    return { levels, counters: countersByDefinition.get(definition) ?? [] };
  };
  return new Map(listChildren(numberingRoot, "num").map((list) => [list.getAttribute("w:numId"), readList(list)]));
}

/** Counts one more paragraph at `levelIndex` of the list, and returns its label. */
export function takeNextLabel({ levels, counters }, levelIndex) {
  const level = levels[levelIndex];
  const isFirst = level.isRestartPending || counters[levelIndex] === undefined;
  counters[levelIndex] = isFirst ? level.startValue : counters[levelIndex] + 1;
  counters.length = levelIndex + 1;
  level.isRestartPending = false;
  if (level.format === "bullet") {
    return "•";
  }
  return level.template.replaceAll(/%([1-9])/g, (_placeholder, levelNumber) => {
    const { format, startValue } = levels[levelNumber - 1];
    return formatCounter(counters[levelNumber - 1] ?? startValue, format);
  });
}
