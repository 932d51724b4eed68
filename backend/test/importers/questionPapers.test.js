import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { readQuestionContents, readQuestionField, readQuestionFile } from "./support/questionFiles.js";

const PLANET = ["1. Largest planet?", "(a) Mars (b) Jupiter (c) Venus"];
const STAR = ["2. Nearest star?", "(a) Sun (b) Vega (c) Rigel"];

/** Returns a [questionNumber, code] pair for each error. */
async function readQuestionErrors(lines) {
  return (await readQuestionFile(lines)).errors.map((error) => [error.questionNumber, error.code]);
}

describe("options", () => {
  for (const [description, lines, expectedOptions] of [
    ["on the question's line", ["1. Largest? (a) Mars (b) Jupiter"], ["Mars", "Jupiter"]],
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

  test("a question with two sets of options is reported", async () => {
    const lines = [
      "1. A car brakes.",
      "(i) Its speed",
      "(a) rises (b) falls",
      "(ii) Its mass",
      "(a) rises (b) stays",
      "Ans: b",
    ];

    assert.deepEqual(await readQuestionErrors(lines), [[1, "OPTIONS_REPEATED"]]);
  });
});

describe("keys after each question", () => {
  for (const keyLines of [
    ["Key: b"],
    ["The correct option is (b)"],
    ["Answer:", "(b) Jupiter"],
    ["Ans 1. (b)"],
    ["Ans: B (Jupiter)"],
    ["Sol. (b) It is the widest."],
    ["Sol. It is the widest.", "Ans: b"],
  ]) {
    test(`${JSON.stringify(keyLines)} gives the key B`, async () => {
      assert.deepEqual(await readQuestionField([...PLANET, ...keyLines], "correct"), [[1]]);
    });
  }

  for (const lastOption of ["(b) Jupiter ✅", "(b) Jupiter*", "(b) Jupiter  Ans: b"]) {
    test(`the key in "${lastOption}" stays out of the option`, async () => {
      assert.deepEqual(await readQuestionContents(["1. Largest?", "(a) Mars", lastOption]), [
        ["Largest?", ["Mars", "Jupiter"], [1]],
      ]);
    });
  }

  test("text after a key's label starts the explanation", async () => {
    assert.deepEqual(await readQuestionField([...PLANET, "Ans. (b) It is the widest."], "explanation"), [
      "It is the widest.",
    ]);
  });

  for (const keyLine of ["Ans: (a) Jupiter", "Ans: (a) or (b)"]) {
    test(`the doubtful key "${keyLine}" is reported`, async () => {
      assert.deepEqual(await readQuestionErrors([...PLANET, keyLine]), [[1, "ANSWER_KEY_INVALID"]]);
    });
  }

  test("a solution that goes through the options gives no key", async () => {
    const lines = [...PLANET, "Sol. (a) Mars is small.", "(b) Jupiter is large."];

    assert.deepEqual(await readQuestionErrors(lines), [[1, "ANSWER_KEY_MISSING"]]);
  });

  test("the numbered steps of a solution are not questions", async () => {
    const lines = [...PLANET, "Ans: b", "Solution:", "1. Measure.", "2. Compare.", ...STAR, "Ans: a"];

    assert.deepEqual(await readQuestionField(lines, "explanation"), ["1. Measure.\n2. Compare.", null]);
  });
});

describe("keys at the end", () => {
  for (const keyLines of [
    ["Answers: 1-b, 2-a"],
    ["1. b", "2. a"],
    ["उत्तरमाला", "1. (b) 2. (a)"],
    ["Answer Key", "Question\tAnswer", "1\tB", "2\tA"],
    ["Answer Key", "| Q | 1 | 2 |", "|---|---|---|", "| Ans | b | a |"],
    ["Answers", "1. Jupiter", "2. Sun"],
    ["Hints and Solutions", "1. (b) It is the widest.", "2. (a) It is ours."],
  ]) {
    test(`${JSON.stringify(keyLines)} gives the keys B and A`, async () => {
      assert.deepEqual(await readQuestionField([...PLANET, ...STAR, ...keyLines], "correct"), [[1], [0]]);
    });
  }

  test("solutions after the key list become explanations", async () => {
    const lines = [...PLANET, ...STAR, "Answers: 1-b, 2-a", "Solutions", "1. It is the widest.", "2. It is ours."];

    assert.deepEqual(await readQuestionField(lines, "explanation"), ["It is the widest.", "It is ours."]);
  });

  test("sections that each start from 1 take their keys in order", async () => {
    const lines = [
      "Physics",
      ...PLANET,
      ...STAR,
      "Chemistry",
      ...PLANET,
      ...STAR,
      "Answer key",
      "Physics",
      "1-a 2-b",
      "Chemistry",
      "1-c 2-a",
    ];

    assert.deepEqual(await readQuestionField(lines, "correct"), [[0], [1], [2], [0]]);
  });

  for (const [description, lines, expectedErrors] of [
    [
      "more keys in order than questions",
      [...PLANET, ...STAR, "Answers: b, a, c"],
      [
        [1, "ANSWER_KEY_MISSING"],
        [2, "ANSWER_KEY_MISSING"],
      ],
    ],
    [
      "a listed key that differs from the question's own",
      [...PLANET, "Ans: c", ...STAR, "Answers: 1-b, 2-a"],
      [[1, "ANSWER_KEY_AMBIGUOUS"]],
    ],
    [
      "a key for a number that no question has",
      [...PLANET, ...STAR, "Answers: 1-b, 2-a, 3-c"],
      [[3, "QUESTION_NOT_FOUND"]],
    ],
  ]) {
    test(`${description} is reported`, async () => {
      assert.deepEqual(await readQuestionErrors(lines), expectedErrors);
    });
  }
});

describe("question text", () => {
  for (const [text, expectedText = text] of [
    ["Solve $x^2 = 4$ and $$\\frac{1}{2}$$", "Solve \\(x^2 = 4\\) and \\(\\frac{1}{2}\\)"],
    ["A pen costs $5 and a ____ costs $10"],
    ["Is $x$ more than y_1 or $z$?"],
    ["What is a * b * c, or 2*3*4?"],
    ["Which is *not* a _metal_?", "Which is not a metal?"],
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

describe("numerical questions", () => {
  for (const [keyLine, min, max = min] of [
    ["Ans: -2.5", -2.5],
    ["Ans. (4)", 4],
    ["Answer: 1,500", 1500],
    ["Ans: 9.8 m/s²", 9.8],
    ["Ans: 2.4 to 2.6", 2.4, 2.6],
    ["Ans: 0.3 ± 0.1", 0.2, 0.4],
  ]) {
    test(`"${keyLine}" gives the range ${min} to ${max}`, async () => {
      assert.deepEqual(await readQuestionField(["1. Find x.", keyLine], "correctRange"), [{ min, max }]);
    });
  }

  for (const keyLine of ["Ans: 1/6", "Ans: 2π", "Ans: 3 lakh", "Ans:-5"]) {
    test(`"${keyLine}" is reported`, async () => {
      assert.deepEqual(await readQuestionErrors(["1. Find x.", keyLine]), [[1, "NUMERIC_KEY_INVALID"]]);
    });
  }
});
