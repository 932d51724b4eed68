import { parsePhoneNumberFromString } from "libphonenumber-js";

/** Returns the E.164 form of `text`, or null when it is not a phone number. The default country is India. */
export function normalizePhoneNumber(text) {
  const phoneNumber = parsePhoneNumberFromString(text.trim(), { defaultCountry: "IN", extract: false });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}
