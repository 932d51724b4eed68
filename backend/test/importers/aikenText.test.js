import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readQuestionField, readQuestionFile, readRowErrors } from "./support/questionFiles.js";

const OPTIONS = ["A. joule", "B. newton", "C. watt"];

test("a question, its options and an ANSWER line become a question", async () => {
  const { questions } = await readQuestionFile(["Unit of force?", ...OPTIONS, "ANSWER: B"]);

  assert.deepEqual(questions, [
    {
      fileIndex: 0,
      rowNumber: 1,
      text: "Unit of force?",
      options: ["joule", "newton", "watt"],
      correct: [1],
      isMultiSelect: false,
      marks: 1,
      negative: 0,
      subject: null,
      topic: null,
      explanation: null,
    },
  ]);
});

for (const [answerLine, expectedIndexes] of [
  ["ANSWER: A,C", [0, 2]],
  ["answer:b", [1]],
  ["Ans. (b)", [1]],
  ["Correct answer - B", [1]],
  ["उत्तर: B", [1]],
  ["Answer: newton", [1]],
]) {
  test(`${answerLine} is read as option indexes ${expectedIndexes}`, async () => {
    assert.deepEqual(await readQuestionField(["Unit?", ...OPTIONS, answerLine], "correct"), [expectedIndexes]);
  });
}

test("a letter key is a letter also when it is another option's text", async () => {
  assert.deepEqual(await readQuestionField(["Vitamin?", "A. B", "B. D", "ANSWER: B"], "correct"), [[1]]);
});

for (const optionLines of [
  ["A) joule", "B) newton"],
  ["(a) joule", "(b) newton"],
  ["  a.joule", "", "  b.newton"],
]) {
  test(`options written as ${optionLines[0].trim()} are read`, async () => {
    assert.deepEqual(await readQuestionField(["Unit?", ...optionLines, "ANSWER: B"], "options"), [["joule", "newton"]]);
  });
}

for (const text of [
  "C. V. Raman won the Nobel Prize in which field?",
  "A. P. J. Abdul Kalam was born in which state?",
  "Answer the following: which is a unit of force?",
  "Read the statement.\nC. V. Raman studied light.\nWhich unit did he use?",
  "A ball falls.\nStudy the figure. Which unit fits?",
  "2.5 kg is the mass of a body. Its weight is in which unit?",
]) {
  test(`${JSON.stringify(text)} is question text`, async () => {
    const lines = ["First?", "A. yes", "B. no", "ANSWER: A", text, ...OPTIONS, "ANSWER: B"];

    assert.deepEqual(await readQuestionField(lines, "text"), ["First?", text]);
  });
}

test("lettered statements stay in the question when the options are labelled in another form", async () => {
  const lines = ["Which is true?", "A. Ice floats", "B. Iron floats", "(a) Only A", "(b) Only B", "ANSWER: A"];

  assert.deepEqual(await readQuestionField(lines, "text"), ["Which is true?\nA. Ice floats\nB. Iron floats"]);
});

for (const prefix of ["1.", "12)", "Q3.", "Q.4", "Question 5:"]) {
  test(`the question number ${prefix} is removed`, async () => {
    assert.deepEqual(await readQuestionField([`${prefix} Unit?`, ...OPTIONS, "ANSWER: B"], "text"), ["Unit?"]);
  });
}

test("an option that wraps onto a second line is joined", async () => {
  const lines = ["Inertia is", "A. resistance to", "a change in motion", "B. speed", "ANSWER: A"];

  assert.deepEqual(await readQuestionField(lines, "options"), [["resistance to a change in motion", "speed"]]);
});

test("an Explanation paragraph belongs to the question above it", async () => {
  const lines = [
    "First?",
    ...OPTIONS,
    "ANSWER: B",
    "Explanation: F = ma,",
    "in newtons.",
    "",
    "Second?",
    ...OPTIONS,
    "ANSWER: A",
  ];

  assert.deepEqual(await readQuestionField(lines, "explanation"), ["F = ma,\nin newtons.", null]);
});

test("an Explanation line does not absorb a question that follows without an empty line", async () => {
  const lines = ["First?", ...OPTIONS, "ANSWER: B", "Explanation: F = ma", "Second?", ...OPTIONS, "ANSWER: A"];

  assert.deepEqual(await readQuestionField(lines, "text"), ["First?", "Second?"]);
});

test("a title above the first question is ignored", async () => {
  const { questions, errors } = await readQuestionFile(["Class 10 Physics", "", "Unit?", ...OPTIONS, "ANSWER: B"]);

  assert.deepEqual([questions[0].text, errors], ["Unit?", []]);
});

test("an empty line inside a question without a number loses nothing", async () => {
  const lines = ["A ball falls.", "", "Unit of its weight?", ...OPTIONS, "ANSWER: B"];

  assert.deepEqual(await readQuestionField(lines, "text"), ["A ball falls.\nUnit of its weight?"]);
});

test("a BOM and CRLF line endings leave the text unchanged", async () => {
  const file = Buffer.from("\uFEFFUnit?\r\nA. joule\r\nB. newton\r\nANSWER: B\r\n");

  assert.deepEqual(await readQuestionField(file, "text"), ["Unit?"]);
});

for (const [description, lines, expectedError] of [
  ["an empty key", ["Unit?", ...OPTIONS, "ANSWER:"], [5, "ANSWER_KEY_MISSING"]],
  ["a key beyond the options", ["Unit?", ...OPTIONS, "ANSWER: E"], [5, "ANSWER_KEY_INVALID"]],
  ["a numeric key with two readings", ["1 + 1?", "A. 2", "B. 4", "ANSWER: 2"], [4, "ANSWER_KEY_AMBIGUOUS"]],
  ["a last question without an ANSWER line", ["", "Unit?", ...OPTIONS], [2, "ANSWER_KEY_MISSING"]],
  ["a question without options", ["Define force.", "ANSWER: a push or pull"], [1, "TOO_FEW_OPTIONS"]],
  ["a skipped letter", ["Unit?", ...OPTIONS, "E. pascal", "ANSWER: B"], [5, "OPTION_LINE_INVALID"]],
  ["a last option with a mistyped label", ["Unit?", ...OPTIONS, "D pascal", "ANSWER: B"], [5, "OPTION_LINE_INVALID"]],
]) {
  test(`${description} is reported as ${expectedError[1]} on line ${expectedError[0]}`, async () => {
    assert.deepEqual(await readRowErrors(lines), [expectedError]);
  });
}

test("a question without an ANSWER line does not take the key of the next question", async () => {
  const { questions, errors } = await readQuestionFile(["First?", ...OPTIONS, "Second?", ...OPTIONS, "ANSWER: C"]);

  assert.deepEqual(
    [questions.map((question) => question.text), errors.map((error) => error.excerpt)],
    [["Second?"], ["First?"]],
  );
});

test("a valid question is read whatever faulty questions precede it", async () => {
  const faultyLine = fc.constantFrom(
    "",
    "Text?",
    ...OPTIONS,
    "(a) x",
    "(b) y",
    "ANSWER: B",
    "ANSWER:",
    "Explanation: x",
  );
  const property = fc.asyncProperty(fc.array(faultyLine, { maxLength: 20, size: "max" }), async (faultyLines) => {
    const lines = [...faultyLines, "ANSWER: A", "", "Last?", ...OPTIONS, "ANSWER: C"];

    assert.equal((await readQuestionField(lines, "text")).at(-1), "Last?");
  });

  await fc.assert(property, { seed: 5, numRuns: 300 });
});
