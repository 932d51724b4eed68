import { createHmac, timingSafeEqual } from "node:crypto";

/** Returns the hexadecimal HMAC-SHA256 of `message`. */
export function createSignature(secret, message) {
  return createHmac("sha256", secret).update(message).digest("hex");
}

/** Compares in constant time. */
export function isValidSignature(secret, message, signature) {
  const expected = Buffer.from(createSignature(secret, message));
  const actual = Buffer.from(signature);
  return expected.length === actual.length && timingSafeEqual(expected, actual);
}
