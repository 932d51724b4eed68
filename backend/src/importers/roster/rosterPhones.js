// Reads a roster's phone cell, which may hold several numbers with notes. Only a mobile can receive a sign-in code.

import { PhoneNumber } from "libphonenumber-js/mobile";
import { normalizePhoneNumber } from "../../phoneNumbers.js";
import { convertDevanagariDigits } from "../digits.js";
import { createCellError, isEmptyContact } from "./rosterCells.js";

const GROUPED_DIGITS_PATTERN = /^\d{1,3}(?:,\d{2,3})+$/;
const NUMBER_PATTERN = /(?:(\p{L}+)[ .:-]*)?(\+?\(?\d(?:[\d .()-]*\d)?) ?(?:\((\p{L}+)\))?/gu;
// Matches each Indian number in a list that only spaces or hyphens separate.
const INDIAN_NUMBER_PATTERN = /(?<!\d)(?:\+?91[ -]?|0)?[1-9](?:[ -]?\d){9}(?!\d)/g;
const MASKED_NUMBER_PATTERN = /[*x]{3}/i;
const OWNERS_BY_NOTE = { f: "father", father: "father", m: "mother", mother: "mother" };
const MAX_CELL_LENGTH = 200;

function parseNumbers(text) {
  const phone = normalizePhoneNumber(text);
  return phone ? [phone] : (text.match(INDIAN_NUMBER_PATTERN) ?? []).map(normalizePhoneNumber).filter(Boolean);
}

/** The "mobile" metadata has no pattern for landlines. */
function isMobile(phone) {
  return new PhoneNumber(phone).isValid();
}

/**
 * Returns {phone, phonesByOwner, warningCode?}. `phone` is the cell's first mobile number, or null. `phonesByOwner`
 * holds those that a note such as "(F)" or "Mother:" gives to one parent.
 */
export function parsePhoneCell(cell) {
  if (isEmptyContact(cell)) {
    return { phone: null, phonesByOwner: {} };
  }
  const text = GROUPED_DIGITS_PATTERN.test(cell.text)
    ? cell.text.replaceAll(",", "")
    : convertDevanagariDigits(cell.text);
  const numbers = [...text.slice(0, MAX_CELL_LENGTH).matchAll(NUMBER_PATTERN)].flatMap(
    ([, leadingNote = "", digits, note = leadingNote]) =>
      parseNumbers(digits).map((phone) => ({ phone, owner: OWNERS_BY_NOTE[note.toLowerCase()] })),
  );
  const mobiles = numbers.filter(({ phone }) => isMobile(phone));
  if (mobiles.length > 0) {
    const ownedMobiles = mobiles.filter(({ owner }) => owner).map(({ owner, phone }) => [owner, phone]);
    return { phone: mobiles[0].phone, phonesByOwner: Object.fromEntries(ownedMobiles.reverse()) };
  }
  if (numbers.length === 0 && !MASKED_NUMBER_PATTERN.test(text)) {
    throw createCellError("PHONE_INVALID", cell, "a phone number");
  }
  return { phone: null, phonesByOwner: {}, warningCode: numbers.length > 0 ? "PHONE_NOT_MOBILE" : "PHONE_MASKED" };
}
