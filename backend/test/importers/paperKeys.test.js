import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  readQuestionContents,
  readQuestionErrors,
  readQuestionField,
  readQuestionFile,
} from "./support/questionFiles.js";

const PLANET = ["1. Largest planet?", "(a) Mars (b) Jupiter (c) Venus"];
const STAR = ["2. Nearest star?", "(a) Sun (b) Vega (c) Rigel"];

describe("keys after each question", () => {
  for (const keyLines of [
    ["Key: b"],
    ["Ans👉 B"],
    ["सही उत्तर है: b"],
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

  test("an asterisk that only one question has stays in its option", async () => {
    const lines = [...PLANET, "Ans: b", "2. Which reads every column?", "(a) SELECT *", "(b) GET"];

    assert.deepEqual(await readQuestionErrors(lines), [[2, "ANSWER_KEY_MISSING"]]);
  });

  test("a key of two labels with their texts marks both options", async () => {
    assert.deepEqual(await readQuestionField([...PLANET, "Ans: (a) Mars and (c) Venus"], "correct"), [[0, 2]]);
  });

  test("a key that is both a list of labels and an option's text is reported", async () => {
    const lines = ["1. Universal recipient?", "(a) O (b) A (c) B (d) AB", "Ans: AB"];

    assert.deepEqual(await readQuestionErrors(lines), [[1, "ANSWER_KEY_AMBIGUOUS"]]);
  });

  test("a paper that lost its line breaks is split after each key", async () => {
    const line = [...PLANET, "Ans: b", ...STAR, "Ans: a"].join(" ");

    assert.deepEqual(await readQuestionField([line], "correct"), [[1], [0]]);
  });

  test("text after a key's label starts the explanation", async () => {
    assert.deepEqual(await readQuestionField([...PLANET, "Ans. (b) It is the widest."], "explanation"), [
      "It is the widest.",
    ]);
  });

  for (const keyLine of ["Ans: (a) Jupiter", "Ans: (a) or (b)", "Ans: (a) Mars or (c) Venus"]) {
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
    ["Answer Key", "Que. 1 2", "Ans. b a"],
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

  for (const keyLines of [
    ["Answer key", "1-a 2-b", "1-c 2-a"],
    ["Answer key", "Physics", "1-a 2-b", "Chemistry", "1-c 2-a"],
    ["Answer key", "Chemistry", "1-c 2-a", "Physics", "1-a 2-b"],
    ["Answer key", "Physics: 1-a, 2-b", "Chemistry: 1-c, 2-a"],
    ["Section B - 1. (c) 2. (a)", "Section A - 1. (a) 2. (b)"],
    ["Chemistry answers", "1. c", "2. a", "Physics answers", "1. a", "2. b"],
    ["Answers (Section A): 1-a, 2-b", "Answers (Section B): 1-c, 2-a"],
  ]) {
    test(`sections that each start from 1 take their own keys from ${JSON.stringify(keyLines)}`, async () => {
      const lines = ["Section A: Physics", ...PLANET, ...STAR, "Section B: Chemistry", ...PLANET, ...STAR, ...keyLines];

      assert.deepEqual(await readQuestionField(lines, "correct"), [[0], [1], [2], [0]]);
    });
  }

  test("a key list can have any name that its section has", async () => {
    const lines = [
      "Optics",
      ...PLANET,
      ...STAR,
      "",
      "Heat",
      ...PLANET,
      ...STAR,
      "Answers",
      "Heat: 1-c, 2-a",
      "Optics: 1-a, 2-b",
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

describe("numerical questions", () => {
  for (const [keyLine, min, max = min] of [
    ["Ans: -2.5", -2.5],
    ["Ans. (4)", 4],
    ["Answer: 1,500", 1500],
    ["Ans: Rs. 250", 250],
    ["Ans: 9.8 m/s²", 9.8],
    ["Ans: 2.4 to 2.6", 2.4, 2.6],
    ["Ans: 0.3 ± 0.1", 0.2, 0.4],
  ]) {
    test(`"${keyLine}" gives the range ${min} to ${max}`, async () => {
      assert.deepEqual(await readQuestionField(["1. Find x.", keyLine], "correctRange"), [{ min, max }]);
    });
  }

  for (const lines of [["1. Find x."], ["1. Find x.", "Ans: 1/6"]]) {
    test(`the error for ${JSON.stringify(lines)} holds a numerical question to complete`, async () => {
      const [{ question }] = (await readQuestionFile(lines)).errors;

      assert.deepEqual([question.text, question.kind, question.correctRange], ["Find x.", "numeric", null]);
    });
  }

  for (const keyLine of ["Ans: 1/6", "Ans: 2π", "Ans: 3 lakh", "Ans:-5"]) {
    test(`"${keyLine}" is reported`, async () => {
      assert.deepEqual(await readQuestionErrors(["1. Find x.", keyLine]), [[1, "NUMERIC_KEY_INVALID"]]);
    });
  }
});
