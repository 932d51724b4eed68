import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import Papa from "papaparse";
import { readQuestionField, readQuestionFile, readRowErrors } from "./support/questionFiles.js";

const HEADER = "Question,A,B,C,D,Answer";

test("a row with every column becomes a question", async () => {
  const { questions } = await readQuestionFile([
    "Question,A,B,Answer,Marks,Negative marks,Subject,Topic,Explanation",
    "Unit of force?,joule,newton,B,4,1,Physics,Force,F = ma",
  ]);

  assert.deepEqual(questions, [
    {
      fileIndex: 0,
      rowNumber: 2,
      text: "Unit of force?",
      options: ["joule", "newton"],
      correct: [1],
      isMultiSelect: false,
      marks: 4,
      negative: 1,
      subject: "Physics",
      topic: "Force",
      explanation: "F = ma",
    },
  ]);
});

for (const header of [
  "Question,Option A,Option B,Correct Answer",
  "question_text,option_a,option_b,correct_option",
  "QUESTION,OPTION1,OPTION2,ANSWER",
  "Question *,Option (a),Option (b),Answer (A/B)",
  "Questions,(1),(2),Ans.",
  "प्रश्न,विकल्प 1,विकल्प 2,सही उत्तर",
  "प्रश्न,(क),(ख),उत्तर",
  "Question,(i),(ii),Correct Option No.",
]) {
  test(`the header ${header} is recognized`, async () => {
    assert.deepEqual(await readQuestionField([header, "Unit of force?,joule,newton,B"], "options"), [
      ["joule", "newton"],
    ]);
  });
}

test("options follow their headings, not the column order", async () => {
  assert.deepEqual(await readQuestionField(["Answer,B,A,Question", "A,second,first,Order?"], "options"), [
    ["first", "second"],
  ]);
});

for (const [key, expectedIndexes] of [
  ["B", [1]],
  ["b", [1]],
  ["(b)", [1]],
  ["2", [1]],
  ["(ख)", [1]],
  ["Ans. (b)", [1]],
  ["Option B", [1]],
  ["option_b", [1]],
  ["Option2", [1]],
  ["newton", [1]],
  ["NEWTON", [1]],
  ["B) newton", [1]],
  ["A,C", [0, 2]],
  ["C; A", [0, 2]],
  ["A and C", [0, 2]],
  ["AC", [0, 2]],
  ["1,3", [0, 2]],
  ["joule, watt", [0, 2]],
]) {
  test(`the answer key ${key} is read as option indexes ${expectedIndexes}`, async () => {
    const lines = [HEADER, `Unit?,joule,newton,watt,pascal,"${key}"`];

    assert.deepEqual(await readQuestionField(lines, "correct"), [expectedIndexes]);
  });
}

for (const [description, row, expectedIndexes] of [
  ["a number that is both the position and the text of one option", "1 + 1?,1,2,3,4,2", [1]],
  ["a number above the option count that is an option's text", "2 + 4?,2,4,6,8,6", [2]],
  ["a negative number that is an option's text", "1 - 3?,-2,2,4,-4,-2", [0]],
  ["a text that differs from another option only in case", "Cobalt?,CO,Co,Cb,Ct,Co", [1]],
  ["an option's text that holds a comma", 'Capital?,"Delhi, India",Agra,Pune,Goa,"Delhi, India"', [0]],
  ["a column name where the options are letters", "Universal donor?,O,A,B,AB,Option A", [0]],
]) {
  test(`${description} has one reading`, async () => {
    assert.deepEqual(await readQuestionField([HEADER, row], "correct"), [expectedIndexes]);
  });
}

for (const [description, row, expectedCode] of [
  ["the key 2 with the options 2, 4, 6, 8", "1 + 1?,2,4,6,8,2", "ANSWER_KEY_AMBIGUOUS"],
  ["the key 2 with a first option of 2.0", "1 + 1?,2.0,4.0,6.0,8.0,2", "ANSWER_KEY_AMBIGUOUS"],
  ["a letter that is another option's text", "Blood group?,O,A,B,AB,A", "ANSWER_KEY_AMBIGUOUS"],
  ["a list that is also an option's text", "Which?,heat,light,A and B,none,A and B", "ANSWER_KEY_AMBIGUOUS"],
  ["a key that is the text of two options", "Which?,heat,heat,light,none,heat", "ANSWER_KEY_AMBIGUOUS"],
  ["an empty key", "Unit?,joule,newton,watt,pascal,", "ANSWER_KEY_MISSING"],
  ["a letter beyond the options", "Unit?,joule,newton,,,C", "ANSWER_KEY_INVALID"],
  ["the key 0", "Unit?,joule,newton,watt,pascal,0", "ANSWER_KEY_INVALID"],
  ["a word made of option letters", "Opposite of good?,evil,nice,kind,fine,BAD", "ANSWER_KEY_INVALID"],
  ["a letter with another option's text", "Unit?,joule,newton,watt,pascal,A) newton", "ANSWER_KEY_INVALID"],
  ["an unquoted comma", "If x = 1, what is 2x?,1,2,3,4,B", "EXTRA_CELLS"],
  ["an empty option before a filled one", "Unit?,joule,,watt,pascal,C", "OPTION_TEXT_MISSING"],
  ["a single option", "Unit?,newton,,,,A", "TOO_FEW_OPTIONS"],
  ["an empty question", ",joule,newton,watt,pascal,B", "QUESTION_TEXT_MISSING"],
]) {
  test(`${description} is reported as ${expectedCode}`, async () => {
    assert.deepEqual(await readRowErrors([HEADER, row]), [[2, expectedCode]]);
  });
}

test("a row with an error is left out and the others are kept", async () => {
  const lines = [HEADER, "First?,w,x,y,z,A", "Second?,w,x,y,z,", "Third?,w,x,y,z,C"];

  assert.deepEqual(await readQuestionField(lines, "text"), ["First?", "Third?"]);
});

test("numeric keys are reported when the file appears to number options from 0", async () => {
  const lines = [HEADER, "First?,w,x,y,z,0", "Second?,w,x,y,z,0", "Third?,w,x,y,z,2"];

  assert.deepEqual((await readRowErrors(lines)).at(-1), [4, "ANSWER_KEY_AMBIGUOUS"]);
});

test("a row that holds only a serial number is ignored", async () => {
  assert.deepEqual(await readRowErrors([`No.,${HEADER}`, "1,Unit?,w,x,y,z,A", "2,,,,,,"]), []);
});

for (const text of ["1", "-1", "−1", "1.00"]) {
  test(`negative marks of ${text} deduct one mark`, async () => {
    assert.deepEqual(await readQuestionField([`${HEADER},Negative`, `Unit?,w,x,y,z,A,${text}`], "negative"), [1]);
  });
}

for (const text of ["four", "0", "-4", "0.333"]) {
  test(`marks of ${text} are reported`, async () => {
    assert.deepEqual(await readRowErrors([`${HEADER},Marks`, `Unit?,w,x,y,z,A,${text}`]), [[2, "MARKS_INVALID"]]);
  });
}

test("an essay question is reported as an unsupported type", async () => {
  assert.deepEqual(await readRowErrors([`${HEADER},Type`, "Define force.,,,,,,Essay"]), [
    [2, "QUESTION_TYPE_UNSUPPORTED"],
  ]);
});

test("the type Multiple correct sets isMultiSelect for a key of one option", async () => {
  assert.deepEqual(await readQuestionField([`${HEADER},Type`, "Unit?,w,x,y,z,A,Multiple correct"], "isMultiSelect"), [
    true,
  ]);
});

test("the type Single correct with a key of two options is reported", async () => {
  assert.deepEqual(await readRowErrors([`${HEADER},Type`, "Unit?,w,x,y,z,A;B,Single correct"]), [
    [2, "SINGLE_CHOICE_KEY_CONFLICT"],
  ]);
});

test("a True/False question needs no option cells", async () => {
  assert.deepEqual(await readQuestionField([`${HEADER},Type`, "Ice sinks.,,,,,FALSE,True/False"], "correct"), [[1]]);
});

test("the headings of unused columns are returned", async () => {
  const { ignoredHeadings } = await readQuestionFile([`${HEADER},Image`, "Unit?,w,x,y,z,A,lever.png"]);

  assert.deepEqual(ignoredHeadings, ["Image"]);
});

test("a file with two Answer columns is refused", async () => {
  await assert.rejects(readQuestionFile([`${HEADER},Answer`, "Unit?,w,x,y,z,A,B"]), { code: "IMPORT_COLUMN_REPEATED" });
});

test("each question of a table without an answer key column needs a key", async () => {
  assert.deepEqual(await readRowErrors(["Question,A,B", "Unit?,w,x"]), [[2, "ANSWER_KEY_MISSING"]]);
});

test("any options survive a CSV with any delimiter and line ending", async () => {
  const cellText = fc.string({ unit: fc.constantFrom(...'aB2 ,;|\t"\nक²'), minLength: 1 }).map((text) => `x${text}x`);
  const property = fc.asyncProperty(
    fc.array(cellText, { minLength: 4, maxLength: 4 }),
    fc.constantFrom(",", ";", "\t", "|"),
    fc.constantFrom("\n", "\r\n", "\r"),
    async (options, delimiter, newline) => {
      const csv = Papa.unparse([HEADER.split(","), ["Which?", ...options, "B"]], { delimiter, newline });

      assert.deepEqual(await readQuestionField([csv], "options"), [options]);
    },
  );

  await fc.assert(property, { seed: 5 });
});
