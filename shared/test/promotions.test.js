import assert from "node:assert/strict";
import { test } from "node:test";
import { suggestPromotion } from "../school/promotions.js";

const buildCourses = (...titles) => titles.map((title) => ({ id: title, title }));

for (const [name, courseTitle, expectedName, expectedTitle] of [
  ["Class 9 A", "Class 9", "Class 10 A", "Class 10"],
  ["Class 1 C", "Class 1", "Class 2 C", "Class 2"],
  ["11B", "Grade 11 Science", "12B", "Grade 12 Science"],
  ["IX-I", "Class IX", "X-I", "Class X"],
  ["2nd A", "2nd Standard", "3rd A", "3rd Standard"],
  ["UKG A", "UKG", "Class 1 A", "Class 1"],
  ["Batch 2", "Class 9", "Batch 2", "Class 10"],
]) {
  test(`"${name}" of "${courseTitle}" goes to "${expectedName}" of "${expectedTitle}"`, () => {
    const suggestion = suggestPromotion({ name, courseTitle }, buildCourses(courseTitle, expectedTitle));

    assert.deepEqual(suggestion, { outcome: "promoted", name: expectedName, courseId: expectedTitle });
  });
}

test("the school's highest class finishes", () => {
  const courses = buildCourses("Class 9", "Class 10");

  assert.equal(suggestPromotion({ name: "10 A", courseTitle: "Class 10" }, courses).outcome, "finished");
});

test("a course without a class is left unchanged", () => {
  const courses = buildCourses("JEE 2027", "Class 10");

  assert.equal(suggestPromotion({ name: "Morning", courseTitle: "JEE 2027" }, courses).outcome, "unchanged");
});

test("no course is suggested when the next class has streams", () => {
  const courses = buildCourses("Class 10", "Class 11 Science", "Class 11 Commerce");

  assert.equal(suggestPromotion({ name: "10 A", courseTitle: "Class 10" }, courses).courseId, null);
});
