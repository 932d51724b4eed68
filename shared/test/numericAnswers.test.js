import assert from "node:assert/strict";
import { test } from "node:test";
import { formatNumericAnswer, parseNumericAnswer } from "../tests/numericAnswers.js";
import { classifyAnswer } from "../scoring.js";

for (const [text, expectedValue] of [
  ["−.5", -0.5],
  [" 3. ", 3],
  ["-0", 0],
  ["", NaN],
  ["-", NaN],
  ["1,5", NaN],
  ["1e3", NaN],
]) {
  test(`parseNumericAnswer reads ${JSON.stringify(text)} as ${expectedValue}`, () => {
    assert.equal(parseNumericAnswer(text), expectedValue);
  });
}

test("formatNumericAnswer writes a small number without an exponent", () => {
  assert.equal(formatNumericAnswer(-1.5e-7), "-0.00000015");
});

for (const [answer, expectedOutcome] of [
  [[0], "right"],
  [[0.3], "right"],
  [[0.31], "wrong"],
  [[-0.01], "wrong"],
  [[], "skipped"],
]) {
  test(`[${answer}] is ${expectedOutcome} for the range 0 to 0.3`, () => {
    assert.equal(classifyAnswer({ kind: "numeric", correctRange: { min: 0, max: 0.3 } }, answer), expectedOutcome);
  });
}
