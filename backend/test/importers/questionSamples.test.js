// The fixtures are model-written files in the layouts that schools use.

import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { readQuestionContents, readQuestionField, readQuestionFile, readRowErrors } from "./support/questionFiles.js";

function readFixture(fileName) {
  return fs.readFileSync(new URL(`../fixtures/questionFiles/${fileName}`, import.meta.url));
}

const PLANET = ["Largest planet?", ["Mars", "Jupiter"], [1]];
const STAR = ["Nearest star?", ["Sun", "Vega"], [0]];
const GAS = ["Which gas do leaves absorb?", ["Oxygen", "Carbon dioxide", "Neon", "Argon"], [1]];

for (const [fileName, expectedQuestions, expectedErrors = []] of [
  [
    "superscript.xlsx",
    [
      ["What is 2³?", ["6", "8", "9", "23"], [1]],
      ["One millimetre in metres?", ["10⁻³", "10⁻²", "10²", "10³"], [0]],
    ],
  ],
  [
    "number-formats.xlsx",
    [
      ["4/3 as a mixed number?", ["1 1/3", "1 2/3", "1 1/2", "2 1/4"], [0]],
      ["Price of 3 pens at ₹500?", ["₹ 1,500", "₹ 500", "₹ 1,000", "₹ 2,000"], [0]],
      ["Which has three significant figures?", ["2.50", "0.25", "0.02", "12.50"], [0]],
      ["Speed of light in m/s?", ["3.00E+08", "3.00E+05", "3.00E+06", "3.00E+10"], [0]],
      ["A quarter?", ["25%", "50%", "7%", "10%"], [0]],
      ["Right angle?", ["90°", "45°", "60°", "30°"], [0]],
    ],
    [[9, "CELL_IS_DATE"]],
  ],
  ["hidden-sheet.xlsx", [["Today's question?", ["p", "q", "r", "s"], [0]]]],
  ["short-row.csv", [["SI unit of force?", ["joule", "watt", "newton", "volt"], [2]]], [[3, "MISSING_CELLS"]]],
  ["zero-based-one-zero.csv", [], [2, 3, 4].map((rowNumber) => [rowNumber, "ANSWER_KEY_AMBIGUOUS"])],
  ["kahoot-headings.csv", [PLANET]],
  [
    "equations.docx",
    [
      ["Solve \\(x^{2}−\\frac{5}{2}x=0\\) for H₂O.", ["\\(\\sqrt{2}\\)", "10³"], [1]],
      ["Next?", ["p", "q"], [0]],
    ],
  ],
  [
    "assertion-reason.txt",
    [
      [
        "Assertion (A): Ice floats on water.\nReason (R): Ice is less dense than water.",
        ["Both are true", "Only A is true"],
        [0],
      ],
    ],
  ],
  ["options-in-two-columns.txt", [GAS]],
  ["four-options-on-one-line.txt", [GAS]],
  ["numbered-options.txt", [GAS]],
  ["hindi-labels.txt", [["पत्ती का रंग क्या है?", ["लाल", "हरा", "नीला", "काला"], [1]]]],
  ["key-at-end.txt", [PLANET, STAR]],
  [
    "key-list-at-end.txt",
    [
      ["Largest planet?", ["Mars", "Jupiter", "Venus"], [1]],
      ["Nearest star?", ["Sun", "Vega", "Sirius"], [0]],
    ],
  ],
  [
    "key-forms.txt",
    [
      PLANET,
      STAR,
      ["Red planet?", ["Mars", "Earth"], [0]],
      ["Ringed planet?", ["Saturn", "Earth"], [0]],
      ["Blue planet?", ["Mars", "Earth"], [1]],
      ["Hot planet?", ["Venus", "Earth"], [0]],
    ],
  ],
  ["whatsapp-bold.txt", [PLANET, STAR]],
  ["solution-joins-next-question.txt", [PLANET, STAR]],
  ["title-without-empty-line.txt", [PLANET]],
]) {
  test(`${fileName} gives its questions as their author sees them`, async () => {
    const file = readFixture(fileName);

    assert.deepEqual(
      [await readQuestionContents(file), await readRowErrors(file)],
      [expectedQuestions, expectedErrors],
    );
  });
}

test("a NegativePoints column gives the negative marks", async () => {
  assert.deepEqual(await readQuestionField(readFixture("negative-points.csv"), "negative"), [1]);
});

test("a solution that the next question follows directly is the explanation of its own question", async () => {
  const explanations = await readQuestionField(readFixture("solution-joins-next-question.txt"), "explanation");

  assert.deepEqual(explanations, ["Jupiter is the widest.", null]);
});

test("of 40 questions with keys for two, each of the other 38 needs only a key", async () => {
  const { questions, errors } = await readQuestionFile(readFixture("forty-without-keys.txt"));

  const completableErrors = errors.filter(
    ({ code, question }) => code === "ANSWER_KEY_MISSING" && question.options.length === 4,
  );

  assert.deepEqual([questions.length, errors.length, completableErrors.length], [2, 38, 38]);
});
