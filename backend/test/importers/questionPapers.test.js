import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { readQuestionErrors, readQuestionField, readQuestionFile } from "./support/questionFiles.js";

const PLANET = ["1. Largest planet?", "(a) Mars (b) Jupiter (c) Venus"];
const STAR = ["2. Nearest star?", "(a) Sun (b) Vega (c) Rigel"];

describe("options", () => {
  for (const [description, lines, expectedOptions] of [
    ["on the question's line", ["1. Largest? (a) Mars (b) Jupiter"], ["Mars", "Jupiter"]],
    ["that lost their spaces", ["1. f(1)?", "(a) f(c) (b) 2 (c) 3(d) 4"], ["f(c)", "2", "3", "4"]],
    [
      "that each pair labels",
      ["1. Match", "1. (a)-(i), (b)-(ii)", "2. (a)-(ii), (b)-(i)"],
      ["(a)-(i), (b)-(ii)", "(a)-(ii), (b)-(i)"],
    ],
    ["numbered like the question", ["1. Largest?", "1. Mars", "2. Jupiter", "3. Venus"], ["Mars", "Jupiter", "Venus"]],
    ["labelled (i), (ii)", ["1. Largest?", "(i) Mars", "(ii) Jupiter"], ["Mars", "Jupiter"]],
    ["labelled (अ), (ब)", ["1. बड़ा?", "(अ) मंगल (ब) गुरु"], ["मंगल", "गुरु"]],
    [
      "that name earlier labels",
      ["1. Which?", "(a) x (b) y (c) Both (a) and (b) (d) None"],
      ["x", "y", "Both (a) and (b)", "None"],
    ],
    ["that name later labels", ["1. Which?", "(a) Both (b) and (c)", "(b) x", "(c) y"], ["Both (b) and (c)", "x", "y"]],
    [
      "that hold initials",
      ["1. Who?", "A. B. R. Ambedkar", "B. Vitamin C. Only"],
      ["B. R. Ambedkar", "Vitamin C. Only"],
    ],
    [
      "after lettered statements",
      ["1. Which?", "A. Ice floats", "B. Iron floats", "1. A only", "2. B only"],
      ["A only", "B only"],
    ],
    [
      "whose last one wraps",
      ["1. Inertia is", "(a) speed", "(b) resistance to", "any change"],
      ["speed", "resistance to any change"],
    ],
    [
      "after a table to match",
      ["4. Match", "A\tGas\t1\tMilk", "B\tSol\t2\tSand", "5\tAir", "a) 5 1", "b) 1 2"],
      ["5 1", "1 2"],
    ],
  ]) {
    test(`options ${description} are read`, async () => {
      assert.deepEqual(await readQuestionField([...lines, "Ans: Option 2"], "options"), [expectedOptions]);
    });
  }

  for (const [description, optionLine] of [
    ["repeated", "(a) w (b) x (c) y (c) z"],
    ["skipped", "(a) w (b) x (d) z"],
  ]) {
    test(`a ${description} label on a shared line is reported`, async () => {
      assert.deepEqual(await readQuestionErrors(["1. Which?", optionLine, "Ans: a"]), [[1, "OPTION_LINE_INVALID"]]);
    });
  }

  test("a line after the last option that may be a heading gives the question a warning", async () => {
    const lines = [...PLANET, "Astronomy", ...STAR, "Answers: b, a"];

    assert.deepEqual(await readQuestionField(lines, "warningCode"), ["TEXT_SKIPPED", undefined]);
  });

  test("a question with two sets of options is reported", async () => {
    const lines = ["1. Largest planet?", "(a) Mars (b) Jupiter", "Nearest star?", "(a) Sun (b) Vega", "Ans: a"];

    assert.deepEqual(await readQuestionErrors(lines), [[1, "OPTIONS_REPEATED"]]);
  });
});

describe("question text", () => {
  for (const [text, expectedText = text] of [
    ["Solve $x^2 = 4$ and $$\\frac{1}{2}$$", "Solve \\(x^2 = 4\\) and \\(\\frac{1}{2}\\)"],
    ["A class has two sections.\nSection A has 40 students. How many are in B?"],
    ["Two claims:\n(i) Ice floats.\n(ii) Oil sinks.\nStudy the table and choose."],
    ["A pen costs $5 and a ____ costs $10"],
    ["Is $x$ more than y_1 or $z$?"],
    ["What is a * b * c, or 2*3*4?"],
    ["Which is *not* a *metal*?", "Which is not a metal?"],
    ["Which is _not_ true of _Homo sapiens_?", "Which is not true of Homo sapiens?"],
    ["What does __init__ print?\nfor i in x:\n    print(i)"],
  ]) {
    test(`${JSON.stringify(text)} arrives as ${JSON.stringify(expectedText)}`, async () => {
      assert.deepEqual(await readQuestionField([`1. ${text}`, "(a) p", "(b) q", "Ans: a"], "text"), [expectedText]);
    });
  }

  test("marks at the end of a question become its marks", async () => {
    const { questions } = await readQuestionFile(["1. Largest planet? [2 marks]", PLANET[1], "Ans: b"]);

    assert.deepEqual([questions[0].text, questions[0].marks], ["Largest planet?", 2]);
  });

  test("each question in a passage's range starts with the passage", async () => {
    const lines = [
      "Directions (Q. 1-2): Read the passage.",
      "Eight planets orbit.",
      ...PLANET,
      ...STAR,
      "3. Red?",
      PLANET[1],
      "Answers: b, a, a",
    ];

    assert.deepEqual(await readQuestionField(lines, "text"), [
      "Eight planets orbit.\n\nLargest planet?",
      "Eight planets orbit.\n\nNearest star?",
      "Red?",
    ]);
  });

  for (const introduction of ["Q1. Choose the correct option: (1×2)", "I. Multiple choice questions"]) {
    test(`"${introduction}" stays out of the questions under it`, async () => {
      assert.deepEqual(await readQuestionField([introduction, ...PLANET, ...STAR, "Answers: b, a"], "text"), [
        "Largest planet?",
        "Nearest star?",
      ]);
    });
  }

  test("each part of a case is a question that starts with the case", async () => {
    const lines = [
      "1. A car brakes.",
      "(i) Its speed",
      "(a) rises (b) falls",
      "(ii) Its mass",
      "(a) rises (b) stays",
      ...STAR,
      "Answers: b, b, a",
    ];

    assert.deepEqual(await readQuestionField(lines, "text"), [
      "A car brakes.\n\nIts speed",
      "A car brakes.\n\nIts mass",
      "Nearest star?",
    ]);
  });

  test("assertion questions take the options that their directions give once", async () => {
    const lines = [
      "Questions 1 to 2 have an Assertion and a Reason.",
      "(a) Both are true",
      "(b) One is false",
      "1. Assertion: Ice sinks.",
      "Ans: b",
    ];

    assert.deepEqual(await readQuestionField(lines, "options"), [["Both are true", "One is false"]]);
  });

  test("each question without options is reported under its number", async () => {
    const lines = [...PLANET, "Ans: b", "2. Define force.", "3. Explain inertia."];

    assert.deepEqual(await readQuestionErrors(lines), [
      [2, "TOO_FEW_OPTIONS"],
      [3, "TOO_FEW_OPTIONS"],
    ]);
  });

  test("the lines that belong to no question are returned", async () => {
    const { skippedTexts } = await readQuestionFile([
      "Unit Test 2",
      ...PLANET,
      "Ans: b",
      "Section B",
      ...STAR,
      "Ans: a",
      "All the best!",
    ]);

    assert.deepEqual(skippedTexts, ["Unit Test 2", "Section B", "All the best!"]);
  });
});

test("a later WhatsApp message does not continue the last option", async () => {
  const lines = [...PLANET, "12/01/26, 21:15 - Riya: is it b sir", ...STAR, "Answers: 1-b, 2-a"];

  assert.deepEqual((await readQuestionField(lines, "options"))[0], ["Mars", "Jupiter", "Venus"]);
});

test('the "OR" before an alternative question stays out of it', async () => {
  const lines = [...PLANET, "Ans: b", "OR", "Red planet?", "(a) Mars (b) Earth", "Ans: a"];

  assert.deepEqual(await readQuestionField(lines, "text"), ["Largest planet?", "Red planet?"]);
});

test("numbered rows under unknown headings are not a paper", async () => {
  await assert.rejects(readQuestionFile(["No\tItem\tFirst\tSecond", "1\tLargest planet?\tMars\tJupiter"]), {
    code: "IMPORT_HEADER_NOT_FOUND",
  });
});

for (const [directionLines, expectedText] of [
  [["Directions (Q. 1-2): Choose the antonym."], "Choose the antonym.\n\nBig"],
  [["Passage: Ravi has 5 pens."], "Ravi has 5 pens.\n\nBig"],
  [
    ["Read the passage.", "Ravi asked questions.", "Date: 5 May", "He left.", "Answer the questions."],
    "Ravi asked questions.\nDate: 5 May\nHe left.\n\nBig",
  ],
  [["Directions (Q. 1-2): Each question carries 1 mark."], "Big"],
]) {
  test(`a question after ${JSON.stringify(directionLines)} has the text that it needs`, async () => {
    const lines = [...directionLines, "1. Big", "(a) Small (b) Huge", "Ans: a"];

    assert.deepEqual(await readQuestionField(lines, "text"), [expectedText]);
  });
}

test("a last label without its opening bracket is reported", async () => {
  assert.deepEqual(await readQuestionErrors(["1. Largest?", "(a) Mars (b) Jupiter c) Venus", "Ans: b"]), [
    [1, "OPTION_LINE_INVALID"],
  ]);
});
