import assert from "node:assert/strict";
import { test } from "node:test";
import { isNewMaterial, isValidGrade } from "../coursework.js";
import { DAY_MS } from "../time.js";

test("isNewMaterial is true until exactly 7 days after the update", () => {
  assert.equal(isNewMaterial(0, 7 * DAY_MS - 1), true);
  assert.equal(isNewMaterial(0, 7 * DAY_MS), false);
});

test("isValidGrade accepts every two-decimal value from 0 to maxMarks", () => {
  const grades = Array.from({ length: 10_001 }, (_, hundredths) => Number((hundredths / 100).toFixed(2)));

  const rejectedGrades = grades.filter((marks) => !isValidGrade(marks, 100));

  assert.deepEqual(rejectedGrades, []);
});

for (const marks of [-0.01, 10.01, 7.125, NaN]) {
  test(`isValidGrade rejects ${marks} out of 10`, () => {
    assert.equal(isValidGrade(marks, 10), false);
  });
}
