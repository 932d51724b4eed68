import assert from "node:assert/strict";
import { test } from "node:test";
import { parseRupees } from "../fees.js";

for (const [text, expectedPaise] of [
  ["5000", 500_000],
  ["1,25,000", 12_500_000],
  ["125,000", 12_500_000],
  [" ₹ 19.99 ", 1999],
  ["Rs. 1.1", 110],
]) {
  test(`parseRupees reads "${text}" as ${expectedPaise} paise`, () => {
    assert.equal(parseRupees(text), expectedPaise);
  });
}

for (const text of ["", "0", "-5", "12,50", "1.234", "1e3", "10000001"]) {
  test(`parseRupees rejects "${text}"`, () => {
    assert.equal(parseRupees(text), null);
  });
}
