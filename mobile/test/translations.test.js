import fs from "node:fs";
import path from "node:path";
import { ERROR_CODES } from "@frontbench/shared/errorCodes.js";
import { TRANSLATIONS } from "../src/i18n/translations.js";

// No screen shows these codes: they mean a defect in a client, or reach only a native image or video loader.
const UNSHOWN_ERROR_CODES = [
  "IDEMPOTENCY_KEY_REUSED",
  "INVALID_REQUEST",
  "MALFORMED_JSON",
  "UNKNOWN_EVENT",
  "URL_EXPIRED",
  "URL_SIGNATURE_INVALID",
];

// SQLite, Multer and Node.
const LIBRARY_CODE_PATTERN = /^(SQLITE|LIMIT|ERR)_/;

function flattenTexts(texts, keyPrefix = "") {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[keyPrefix + key, value]] : flattenTexts(value, `${keyPrefix}${key}.`),
  );
}

/** Returns the first capture group of each match of `pattern` in the JavaScript files under `relativeDirectory`. */
function searchSource(relativeDirectory, pattern) {
  const directory = path.join(__dirname, relativeDirectory);
  const fileNames = fs.readdirSync(directory, { recursive: true }).filter((fileName) => fileName.endsWith(".js"));
  const source = fileNames.map((fileName) => fs.readFileSync(path.join(directory, fileName), "utf8")).join("\n");
  return [...new Set([...source.matchAll(pattern)].map((match) => match[1]))];
}

function listKeys(language) {
  return flattenTexts(TRANSLATIONS[language])
    .map(([key]) => key)
    .sort();
}

test("English and Hindi have the same keys", () => {
  expect(listKeys("hi")).toEqual(listKeys("en"));
});

test("every literal key in the screens has a text", () => {
  const keys = searchSource("../src", /\bt\(\s*"([\w.]+)"/g);

  const missingKeys = keys.filter(
    (key) => key.split(".").reduce((texts, part) => texts?.[part], TRANSLATIONS.en) === undefined,
  );

  expect(keys).toContain("common.retry");
  expect(missingKeys).toEqual([]);
});

test("every error code has a text", () => {
  const keyParts = new Set(listKeys("en").flatMap((key) => key.split(".")));

  const untranslatedCodes = ERROR_CODES.filter((code) => !keyParts.has(code));

  expect(untranslatedCodes.sort()).toEqual(UNSHOWN_ERROR_CODES);
});

test("ERROR_CODES lists every code in the backend's source", () => {
  const directories = ["importers", "middleware", "realtime", "routes", "services", "storage"];
  const codes = directories.flatMap((name) => searchSource(`../../backend/src/${name}`, /"([A-Z]+(?:_[A-Z]+)+)"/g));

  const unlistedCodes = codes.filter((code) => !ERROR_CODES.includes(code) && !LIBRARY_CODE_PATTERN.test(code));

  expect(codes).toContain("BATCH_FULL");
  expect(unlistedCodes).toEqual([]);
});
