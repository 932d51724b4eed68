// Tables that other programs write, or that follow their templates.

import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { readRoster } from "../../src/importers/roster/readRoster.js";
import { createWorkbook } from "../support/workbooks.js";
import { buildTable, createDocument } from "./support/officeFiles.js";
import { readQuestionContents, readQuestionField, readQuestionFile, readRowErrors } from "./support/questionFiles.js";

describe("formula cells", () => {
  const HEADER = ["Question", "A", "B", "C", "Answer", "Marks"];
  const ROW = ["Smallest?", 10, 20, 30, "A", 4];

  for (const heading of ["Question", "C", "Answer", "Marks"]) {
    test(`a formula without a cached value under "${heading}" is reported`, async () => {
      const file = await createWorkbook([HEADER, ROW.with(HEADER.indexOf(heading), { formula: "B2*3" })]);

      assert.deepEqual(await readRowErrors(file), [[2, "FORMULA_NOT_CALCULATED"]]);
    });
  }

  test("a cached 0 is reported in a workbook that asks to be calculated", async () => {
    const file = await createWorkbook([HEADER, ROW.with(3, { formula: "B2*3", result: 0 })], (_worksheet, workbook) => {
      workbook.calcProperties.fullCalcOnLoad = true;
    });

    assert.deepEqual(await readRowErrors(file), [[2, "FORMULA_NOT_CALCULATED"]]);
  });

  test("a cached empty string is an empty cell", async () => {
    const file = await createWorkbook([HEADER, ROW.with(3, { formula: 'IF(B2>0,"",1)', result: "" })]);

    assert.deepEqual(await readQuestionField(file, "options"), [["10", "20"]]);
  });

  test("a roster's formula without a cached value is reported", async () => {
    const file = await createWorkbook([
      ["Name", "Mobile"],
      ["Asha", { formula: "Phones!A1" }],
    ]);

    assert.equal((await readRoster(file)).rows[0].error?.code, "FORMULA_NOT_CALCULATED");
  });
});

test("a last label without punctuation in an Options cell is reported", async () => {
  assert.deepEqual(await readRowErrors(["Question,Options,Answer", "Which?,a) v b) w c) x d y,a"]), [
    [2, "OPTION_LINE_INVALID"],
  ]);
});

describe("negative marks as a fraction", () => {
  const HEADER = "Question,A,B,Answer,Marks,Negative";

  for (const fraction of ["1/4", "-1/4", "¼"]) {
    test(`${fraction} is 0.25 for a question of one mark`, async () => {
      assert.deepEqual(await readQuestionField([HEADER, `Which?,p,q,A,1,${fraction}`], "negative"), [0.25]);
    });
  }

  test("1/4 is reported for a question of four marks, where it may be 1 or 0.25", async () => {
    assert.deepEqual(await readRowErrors([HEADER, "Which?,p,q,A,4,1/4"]), [[2, "NEGATIVE_MARKS_AMBIGUOUS"]]);
  });

  test("1/4 is read in a paper", async () => {
    const lines = ["1. Which?", "(a) p (b) q", "Ans: a", "Negative marks: 1/4"];

    assert.deepEqual(await readQuestionField(lines, "negative"), [0.25]);
  });
});

describe("columns for the correct and the wrong answers", () => {
  const HEADER = "Question,Correct answer,Wrong answer 1,Wrong answer 2,Wrong answer 3";

  for (const [description, cells, expectedOptions, expectedKey] of [
    ["words are sorted", "Mars,Venus,Earth,", ["Earth", "Mars", "Venus"], [1]],
    ["numbers are sorted, and are not positions", "3,10,1,20", ["1", "3", "10", "20"], [1]],
    ['"All of these" is last', "All of these,Mars,Earth,", ["Earth", "Mars", "All of these"], [2]],
    ["a number without wrong answers is a numerical key", "8,,,", [], { min: 8, max: 8 }],
  ]) {
    test(description, async () => {
      assert.deepEqual(await readQuestionContents([HEADER, `Which?,${cells}`]), [
        ["Which?", expectedOptions, expectedKey],
      ]);
    });
  }

  test("the headings may end in letters", async () => {
    const lines = ["Question,Right Answer,Wrong Answer A,Wrong Answer B", "Red?,Mars,Earth,Venus"];

    assert.deepEqual(await readQuestionField(lines, "options"), [["Earth", "Mars", "Venus"]]);
  });

  test("an empty correct answer is reported", async () => {
    assert.deepEqual(await readRowErrors([HEADER, "Which?,,Mars,Earth,Venus"]), [[2, "OPTION_TEXT_MISSING"]]);
  });
});

describe("a Word table for each question", () => {
  const PLANET_ROWS = [
    ["Question", "Largest planet?"],
    ["Type", "multiple_choice"],
    ["Option", "Mars", "incorrect"],
    ["Option", "Jupiter", "correct"],
  ];

  test("each table is a question", async () => {
    const numericRows = [
      ["Question", "How many planets?"],
      ["Type", "integer"],
      ["Answer", "8"],
    ];
    const file = createDocument(["Unit Test 2", buildTable(PLANET_ROWS), "", buildTable(numericRows)]);

    assert.deepEqual(await readQuestionContents(file), [
      ["Largest planet?", ["Mars", "Jupiter"], [1]],
      ["How many planets?", [], { min: 8, max: 8 }],
    ]);
  });

  test("the options may be lettered, with the key on its own row", async () => {
    const rows = [...PLANET_ROWS.slice(0, 2), ["Option B", "Jupiter"], ["Option A", "Mars"], ["Answer", "B"]];

    assert.deepEqual(await readQuestionContents(createDocument([buildTable(rows)])), [
      ["Largest planet?", ["Mars", "Jupiter"], [1]],
    ]);
  });

  test("the Marks row holds the marks and the negative marks", async () => {
    const { questions } = await readQuestionFile(createDocument([buildTable([...PLANET_ROWS, ["Marks", "4", "1"]])]));

    assert.deepEqual([questions[0].marks, questions[0].negative], [4, 1]);
  });

  for (const row of [
    ["", "Venus"],
    ["Option", "Venus", "Saturn"],
  ]) {
    test(`the row ${JSON.stringify(row)} is reported`, async () => {
      assert.deepEqual(await readRowErrors(createDocument([buildTable([...PLANET_ROWS, row])])), [[1, "EXTRA_CELLS"]]);
    });
  }
});
