// Reads single cells of a roster. A cell is {heading, text}.

import { LIMITS } from "@frontbench/shared/limits.js";
import { ApiError } from "../../errors.js";
import { emailSchema } from "../../schemas.js";
import { findFaultCode, removeMarkers } from "../files/markers.js";

const EMPTY_VALUE_PATTERN = /^(?:[-–—.]+|#?n\/a|n\.?a\.?|nan|null|none|not (?:available|applicable))$/i;
const EMPTY_CONTACT_PATTERN = /^(?:0*|nil|no)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;
const FORMULA_ERROR_PATTERN = /^#(?:#+|[A-Z/0]+[!?])$/;

export function createCellError(code, { heading, text }, expectation) {
  const value = text.slice(0, LIMITS.nameLength);
  const message = `column ${JSON.stringify(heading)}: expected ${expectation}, got ${JSON.stringify(value)}`;
  return new ApiError(400, code, message, { column: heading, value });
}

/** Exports write ="007" or '007 to keep leading zeros, and 10.0 for an integer. Copied contacts hold direction marks. */
function normalizeCellText(text) {
  return removeMarkers(text.normalize("NFKC").replaceAll(/[\u200B\u200E\u200F\u202A-\u202E]/g, ""))
    .replace(/^="(.*)"$|^'(?=[\d+])/, "$1")
    .replace(/^(\d+)\.0+$/, "$1")
    .replaceAll(/\s+/g, " ");
}

/** Returns a function from a column key to its cell in `row`. The text of an absent column is empty. */
export function createCellReader(columns, row) {
  return (key) => {
    const column = columns.get(key);
    if (!column) {
      return { heading: "", text: "" };
    }
    const text = normalizeCellText(row.cells[column.index]);
    const cell = { heading: column.heading, text: EMPTY_VALUE_PATTERN.test(text) ? "" : text };
    const faultCode = findFaultCode(row.cells[column.index]);
    if (faultCode) {
      throw createCellError(faultCode, cell, "plain Unicode text");
    }
    if (row.dateColumnIndexes.includes(column.index)) {
      throw createCellError("CELL_IS_DATE", cell, "text that was not converted to a date");
    }
    if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
      throw createCellError("SCIENTIFIC_NOTATION", cell, "every digit of the number");
    }
    if (FORMULA_ERROR_PATTERN.test(text)) {
      throw createCellError("FORMULA_ERROR", cell, "a value");
    }
    return cell;
  };
}

export function joinCells(cells) {
  const filledCells = cells.filter((cell) => cell.text !== "");
  return { heading: filledCells[0]?.heading, text: filledCells.map((cell) => cell.text).join(" ") };
}

export function parseText(cell, maxLength) {
  if (cell.text.length > maxLength) {
    throw createCellError("TEXT_TOO_LONG", cell, `at most ${maxLength} characters`);
  }
  return cell.text || null;
}

export function isEmptyContact(cell) {
  return EMPTY_CONTACT_PATTERN.test(cell.text);
}

export function parseEmail(cell) {
  if (isEmptyContact(cell)) {
    return null;
  }
  const { data: email } = emailSchema.safeParse(cell.text);
  if (!email) {
    throw createCellError("EMAIL_INVALID", cell, "an email address");
  }
  return email;
}
