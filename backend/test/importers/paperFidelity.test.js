// Text of a paper that resembles markup, a separator, a label or a key.

import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { readQuestionContents, readQuestionErrors, readQuestionField } from "./support/questionFiles.js";

const BODY = ["(a) p (b) q", "Ans: a"];

describe("question text", () => {
  for (const text of [
    "What does _init_ do?",
    "Complete the words _at and ca_.",
    "Which files does ls *test* list?",
    "Is a*b*c equal to a *b* c?",
    "Is ~p ∨ ~q equal to ~(p ∧ q)~?",
    "Find the error.\nint *p = (int*) malloc(4);",
    "What is printed?\n## Add one\nx += 1",
    "What is printed?\nmarks = 50\nans = 0\nkey = 2\nprint(marks + ans + key)",
    "What is printed?\nans.append(1)",
    "What does echo $first_name.$last_name print?",
    "Find the minimum of\n| x - 2 | + | x |",
    "Which loop prints this?\n*\n**\n***",
    "Which loop prints this?\n  *\n * *\n* * *\nChoose one.",
    "The capital of India is\n______________",
    "Add:\n12\n+ 30\n-----",
  ]) {
    test(`${JSON.stringify(text)} is unchanged`, async () => {
      assert.deepEqual(await readQuestionField([`1. ${text}`, ...BODY], "text"), [text]);
    });
  }

  test("code is unchanged in a paper with WhatsApp's markup", async () => {
    const lines = ["*Q1.* Which *line* calls _init_?", "int *p = (int*) q;", ...BODY];

    assert.deepEqual(await readQuestionField(lines, "text"), ["Which line calls _init_?\nint *p = (int*) q;"]);
  });

  for (const text of ["__________\nis the capital of India.", "What is printed?\nans = 0\nprint(ans)"]) {
    test(`${JSON.stringify(text)} is unchanged without a question number`, async () => {
      assert.deepEqual(await readQuestionField(["First?", ...BODY, text, ...BODY], "text"), ["First?", text]);
    });
  }

  for (const line of ["[08/01/27, 10:15 am] Meera: 1. Which is *red*?", "**1.** Which is *red*?"]) {
    test(`the asterisks in ${JSON.stringify(line)} are markup`, async () => {
      assert.deepEqual(await readQuestionField([line, ...BODY], "text"), ["Which is red?"]);
    });
  }

  test("method calls on a and b are not the options of a numerical question", async () => {
    const text = "What is printed?\na.append(1)\nb.append(2)\nprint(len(a + b))";

    assert.deepEqual(await readQuestionContents([`1. ${text}`, "Ans: 2"]), [[text, [], { min: 2, max: 2 }]]);
  });

  test("marks before a line for the answer are read", async () => {
    assert.deepEqual(await readQuestionField(["1. Find x. [2 marks]", "____________", "Ans: 4"], "marks"), [2]);
  });
});

describe("options", () => {
  for (const options of [
    ["*\n**\n***", "***\n**\n*"],
    ["*****", "***"],
    ["10\n20", "20\n10"],
    ["x y", "x  y"],
    ["for i in x:\n    print(i)", "for i in x:\nprint(i)"],
  ]) {
    test(`${JSON.stringify(options)} keep their lines and spaces`, async () => {
      const lines = ["1. Which?", "(a)", options[0], "(b)", options[1], "Ans: a"];

      assert.deepEqual(await readQuestionField(lines, "options"), [options]);
    });
  }

  for (const ending of ["ans: b", "Ans: Venus", "(2 marks)\nAns: b"]) {
    test(`${JSON.stringify(ending)} stays out of the last option`, async () => {
      assert.deepEqual(await readQuestionContents(["1. Hottest?", `a) Mars b) Venus ${ending}`]), [
        ["Hottest?", ["Mars", "Venus"], [1]],
      ]);
    });
  }

  test("marks after the last option are read", async () => {
    assert.deepEqual(await readQuestionField(["1. Which?", `${BODY[0]} (2 marks)`, "Ans: a"], "marks"), [2]);
  });

  test("a separator after the last option stays out of it", async () => {
    const lines = ["1. First?", BODY[0], "*****", "2. Second?", BODY[0], "____________", "Answers: a, b"];

    assert.deepEqual((await readQuestionField(lines, "options")).flat(), ["p", "q", "p", "q"]);
  });

  for (const optionText of [
    "a) v b) w c) x d y",
    "a) v\nb) w\nc) x d y",
    "a) v b) w c) x d. y",
    "(a) v (b) w (c) x (d y",
    "(a) v\t(c) x\n(b) w\td y",
    "(1) v (2) w (3) x 4 y",
    "(क) एक (ख) दो (ग) तीन घ चार",
    "A) u B) v C) w D) x E y",
    "a) v\nb) w\nc) x\nd y",
    "a) v\nb) w\nc) x\nd-y",
  ]) {
    test(`the last label of ${JSON.stringify(optionText)} is reported`, async () => {
      const lines = ["1. Which?", optionText, "Answer key", "1. b"];

      assert.deepEqual(await readQuestionErrors(lines), [[1, "OPTION_LINE_INVALID"]]);
    });
  }

  for (const optionText of [
    "(a) a + b (b) b + c (c) c + d + a",
    "(1) Rs 2 lakh (2) Rs 3 lakh (3) Rs 4 lakh (4) Rs 5 lakh",
    "(A) Iron (B) Zinc (C) Iodine (D) Vitamin E tablets",
    "(a) a e i (b) i e a (c) o e u (d) u e o",
  ]) {
    test(`${JSON.stringify(optionText)} has no further label`, async () => {
      assert.deepEqual(await readQuestionErrors(["1. Which?", optionText, "Ans: b"]), []);
    });
  }
});

test("a solution keeps its pattern", async () => {
  const lines = ["1. Which?", ...BODY, "Sol. It prints", "***", "****"];

  assert.deepEqual(await readQuestionField(lines, "explanation"), ["It prints\n***\n****"]);
});

describe("passage", () => {
  const PASSAGE = "Ravi has 5 pens.";
  const QUESTIONS = ["1. Who?", ...BODY, "2. How many?", ...BODY, "3. Largest planet?", ...BODY];
  const EXPECTED_TEXTS = [`${PASSAGE}\n\nWho?`, `${PASSAGE}\n\nHow many?`, "Largest planet?"];

  for (const directionLines of [
    ["Read the passage and answer the next two questions.", PASSAGE],
    ["Read the passage.", PASSAGE, "Now answer questions 1 and 2."],
    ["Passage", PASSAGE, "Questions 1-2 are based on the passage above."],
  ]) {
    test(`${JSON.stringify(directionLines)} applies to two questions`, async () => {
      assert.deepEqual(await readQuestionField([...directionLines, ...QUESTIONS], "text"), EXPECTED_TEXTS);
    });
  }

  test("its numbered paragraphs are not questions", async () => {
    const passage = "(1) Ravi has five pens.\n(2) He gave two away.";

    assert.deepEqual(await readQuestionField(["Read the passage.", passage, "Q1. Who?", ...BODY], "text"), [
      `${passage}\n\nWho?`,
    ]);
  });

  for (const text of [PASSAGE, `Case 1: ${PASSAGE}`, "In the following questions, choose the antonym."]) {
    test(`the question after the skipped text "${text}" has a warning`, async () => {
      const lines = ["1. Who?", ...BODY, "", text, "", "2. How many?", ...BODY];

      assert.deepEqual(await readQuestionField(lines, "warningCode"), [undefined, "TEXT_SKIPPED"]);
    });
  }

  test("it ends where the numbers start again", async () => {
    const lines = ["Read the passage (Q. 1-2).", PASSAGE, ...QUESTIONS.with(6, "1. Largest planet?")];

    assert.deepEqual(await readQuestionField(lines, "text"), EXPECTED_TEXTS);
  });

  for (const [description, questionLines] of [
    ["numbered", QUESTIONS],
    ["unnumbered", QUESTIONS.map((line) => line.replace(/^\d\. /, ""))],
  ]) {
    test(`without a range, each ${description} question after the first has a warning`, async () => {
      assert.deepEqual(await readQuestionField(["Read the passage.", PASSAGE, ...questionLines], "warningCode"), [
        undefined,
        "PASSAGE_RANGE_MISSING",
        "PASSAGE_RANGE_MISSING",
      ]);
    });
  }
});
