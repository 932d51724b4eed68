import assert from "node:assert/strict";
import { test } from "node:test";
import { getTestStatus, parseMarks, validateQuestion } from "../tests/tests.js";

const VALID_QUESTION = { text: "Unit of force?", options: ["joule", "newton"], correct: [1], marks: 4, negative: 0.25 };

for (const [currentTime, expectedStatus] of [
  [99, "upcoming"],
  [100, "open"],
  [199, "open"],
  [200, "closed"],
]) {
  test(`a test with the window 100 to 200 is ${expectedStatus} at ${currentTime}`, () => {
    assert.equal(getTestStatus({ published: true, opensAt: 100, closesAt: 200 }, currentTime), expectedStatus);
  });
}

for (const [text, expectedMarks] of [
  ["+4", 4],
  [".5", 0.5],
  ["0,25", 0.25],
  ["1,000", NaN],
  ["1e2", NaN],
  ["", NaN],
]) {
  test(`parseMarks reads "${text}" as ${expectedMarks}`, () => {
    assert.equal(parseMarks(text), expectedMarks);
  });
}

for (const [description, fields, expectedCodes] of [
  ["a valid question", {}, []],
  ["11 options", { options: Array(11).fill("x") }, ["TOO_MANY_OPTIONS"]],
  ["a repeated option index", { correct: [1, 1] }, ["ANSWER_KEY_INVALID"]],
  ["a negative option index", { correct: [-1] }, ["ANSWER_KEY_INVALID"]],
  ["marks with three decimals", { marks: 0.125 }, ["MARKS_INVALID"]],
  ["signed negative marks", { negative: -1 }, ["NEGATIVE_MARKS_INVALID"]],
  ["a text of 5,001 characters", { text: "x".repeat(5001) }, ["TEXT_TOO_LONG"]],
]) {
  test(`validateQuestion returns [${expectedCodes}] for ${description}`, () => {
    assert.deepEqual(
      validateQuestion({ ...VALID_QUESTION, ...fields }).map((violation) => violation.code),
      expectedCodes,
    );
  });
}
