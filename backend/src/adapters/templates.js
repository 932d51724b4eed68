// A provider's format is configuration: text with {{name}} placeholders. A value is escaped for where it goes.

import { escapeHtml } from "@frontbench/shared/html.js";

const PLACEHOLDER_PATTERN = /\{\{\s*(\w+)\s*\}\}/g;
const LONE_PLACEHOLDER_PATTERN = new RegExp(`^${PLACEHOLDER_PATTERN.source}$`);
const SCRIPT_ELEMENT_PATTERN = /(<script\b[^>]*>)([^]*?)(?=<\/script)/i;

/** `template` is a string, or any JSON value that holds strings. */
export function listPlaceholderNames(template) {
  return [...JSON.stringify(template).matchAll(PLACEHOLDER_PATTERN)].map(([, name]) => name);
}

export function fillText(template, values, escapeValue = String) {
  return template.replace(PLACEHOLDER_PATTERN, (_placeholder, name) => escapeValue(values[name] ?? ""));
}

/** A template that is one placeholder gives the value itself, so a number stays a number and a URL stays a URL. */
function fillString(template, values, escapeValue) {
  const loneName = LONE_PLACEHOLDER_PATTERN.exec(template)?.[1];
  return loneName ? (values[loneName] ?? "") : fillText(template, values, escapeValue);
}

function fillJsonValue(template, values) {
  return JSON.parse(JSON.stringify(template), (_key, value) =>
    typeof value === "string" ? fillString(value, values) : value,
  );
}

/** Adds the fields of `query` to those of `url`. */
export function fillUrl({ url, query = {} }, values) {
  const filledUrl = new URL(fillString(url, values, encodeURIComponent));
  Object.entries(fillJsonValue(query, values)).forEach(([name, value]) => filledUrl.searchParams.set(name, value));
  return filledUrl.href;
}

/** Returns the options of sendGatewayRequest for a request template. */
export function fillRequest({ url, query, ...template }, values) {
  return { ...fillJsonValue(template, values), url: fillUrl({ url, query }, values) };
}

function escapeJavaScriptString(value) {
  return String(value).replace(
    /[^\w .:/-]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

/** Inside a script element, a value is escaped as the content of a string literal. */
export function fillHtml(template, values) {
  // Each match adds two parts to the split: the start tag, and the script's code.
  return template
    .split(SCRIPT_ELEMENT_PATTERN)
    .map((part, index) => fillText(part, values, index % 3 === 2 ? escapeJavaScriptString : escapeHtml))
    .join("");
}
