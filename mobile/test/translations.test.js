import fs from "node:fs";
import path from "node:path";
import { TRANSLATIONS } from "../src/i18n/translations.js";

// The app cannot cause these codes, so it has no text of its own for them.
const CLIENT_DEFECT_CODES = ["IDEMPOTENCY_KEY_REUSED", "INVALID_REQUEST", "MALFORMED_JSON", "UNKNOWN_EVENT"];

function flattenTexts(texts, keyPrefix = "") {
  return Object.entries(texts).flatMap(([key, value]) => (typeof value === "string" ? [[keyPrefix + key, value]] : flattenTexts(value, `${keyPrefix}${key}.`)));
}

/** Returns the first capture group of each match of `pattern` in the JavaScript files under `relativeDirectory`. */
function searchSource(relativeDirectory, pattern) {
  const directory = path.join(__dirname, relativeDirectory);
  const fileNames = fs.readdirSync(directory, { recursive: true }).filter((fileName) => fileName.endsWith(".js"));
  const source = fileNames.map((fileName) => fs.readFileSync(path.join(directory, fileName), "utf8")).join("\n");
  return [...new Set([...source.matchAll(pattern)].map((match) => match[1]))];
}

function getPlaceholdersByKey(language) {
  const getPlaceholders = (text) => [...new Set(text.match(/%\{(?!count\})\w+\}/g))].sort();
  return Object.fromEntries(flattenTexts(TRANSLATIONS[language]).map(([key, text]) => [key, getPlaceholders(text)]));
}

test("English and Hindi have the same keys and placeholders", () => {
  expect(getPlaceholdersByKey("hi")).toEqual(getPlaceholdersByKey("en"));
});

test("every literal key in the screens has a text", () => {
  const keys = searchSource("../src", /\bt\(\s*"([\w.]+)"/g);

  const missingKeys = keys.filter((key) => key.split(".").reduce((texts, part) => texts?.[part], TRANSLATIONS.en) === undefined);

  expect(keys).toContain("common.retry");
  expect(missingKeys).toEqual([]);
});

test("every error code of the backend has a text", () => {
  const codes = searchSource("../../backend/src", /(?:ApiError\(\s*\d+,|code:)\s*"([A-Z_]+)"/g);

  const untranslatedCodes = codes.filter((code) => !TRANSLATIONS.en.errors[code]);

  expect(untranslatedCodes.sort()).toEqual(CLIENT_DEFECT_CODES);
});
