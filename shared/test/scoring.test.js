import assert from "node:assert/strict";
import { test } from "node:test";
import {
  calculatePercent,
  calculateScoreHundredths,
  classifyAnswer,
  fromHundredths,
  toHundredths,
} from "../scoring.js";

function buildQuestion({ id = "q1", correct = [0], marks = 4, negative = 1, isAwardedToAll = false }) {
  return {
    id,
    correct,
    marksHundredths: toHundredths(marks),
    negativeHundredths: toHundredths(negative),
    isAwardedToAll,
  };
}

test("a right, a wrong and a blank answer score 3 marks", () => {
  const questions = ["q1", "q2", "q3"].map((id) => buildQuestion({ id, correct: [0], marks: 4, negative: 1 }));

  assert.equal(calculateScoreHundredths(questions, { q1: [0], q2: [1] }), 300);
});

test("the score is 0 when negative marks exceed earned marks", () => {
  assert.equal(calculateScoreHundredths([buildQuestion({ correct: [0], negative: 1 })], { q1: [2] }), 0);
});

test("fractional marks add up without floating-point residue", () => {
  const questions = [buildQuestion({ id: "q1", marks: 0.1 }), buildQuestion({ id: "q2", marks: 0.2 })];

  assert.equal(fromHundredths(calculateScoreHundredths(questions, { q1: [0], q2: [0] })), 0.3);
});

test("the order of selected options does not matter", () => {
  assert.equal(classifyAnswer(buildQuestion({ correct: [0, 2] }), [2, 0]), "right");
});

test("a subset of the answer key is wrong", () => {
  assert.equal(classifyAnswer(buildQuestion({ correct: [0, 2] }), [0]), "wrong");
});

test("a superset of the answer key is wrong", () => {
  assert.equal(classifyAnswer(buildQuestion({ correct: [0, 2] }), [0, 1, 2]), "wrong");
});

test("a question awarded to all earns its marks when unanswered", () => {
  assert.equal(calculateScoreHundredths([buildQuestion({ marks: 4, isAwardedToAll: true })], {}), 400);
});

test("calculatePercent rounds half up", () => {
  assert.equal(calculatePercent(2300, 8000), 28.8);
});
