// Question tables as people lay them out in a spreadsheet.

import assert from "node:assert/strict";
import { test } from "node:test";
import { createImage } from "../support/files.js";
import { createWorkbook } from "../support/workbooks.js";
import { readQuestionContents, readQuestionField, readQuestionFile, readRowErrors } from "./support/questionFiles.js";

const HEADER = ["Question", "A", "B", "Answer"];
const ROW = ["Largest planet?", "Mars", "Jupiter", "B"];

for (const [description, lines] of [
  ["a header of two rows", ["Question,Options,,Answer", ",A,B,", ROW.join()]],
  ["labels in the option cells", [HEADER.join(), "Largest planet?,(a) Mars,(b) Jupiter,(b) Jupiter"]],
  ["all options in one cell", ["Question,Options,Answer", "Largest planet?,(a) Mars (b) Jupiter,b"]],
  ["a row for each option", ["Question,Options,Answer", "Largest planet?,(a) Mars,b", ",(b) Jupiter,"]],
  ["the options in the question's cell", ["Question,Answer", '"Largest planet?\n(1) Mars\n(2) Jupiter",2']],
  ["a row that leaves out its empty last cell", [`${HEADER},Explanation`, "Largest planet?,Mars,Jupiter,2"]],
]) {
  test(`a table with ${description} is read`, async () => {
    assert.deepEqual(await readQuestionContents(lines), [["Largest planet?", ["Mars", "Jupiter"], [1]]]);
  });
}

for (const [headings, cells] of [
  ["Marks (+),Marks (-)", "4,1"],
  ["+ve Marks,-ve Marks", "+4,-1"],
  ["Marks for correct answer,Marks for wrong answer", "4 marks,-1"],
  ["positive_marks,minus_marks", "4,1"],
  ["Marks (+/-)", "+4/-1"],
]) {
  test(`"${cells}" under "${headings}" is 4 marks and 1 negative mark`, async () => {
    const { questions } = await readQuestionFile([`${HEADER},${headings}`, `${ROW},${cells}`]);

    assert.deepEqual([questions[0].marks, questions[0].negative], [4, 1]);
  });
}

test("a row with a number as its key and no options is a numerical question", async () => {
  assert.deepEqual(await readQuestionField([HEADER.join(), "Value of g?,,,9.7 to 9.9"], "correctRange"), [
    { min: 9.7, max: 9.9 },
  ]);
});

test("a number under options with unknown headings is not a numerical answer", async () => {
  assert.deepEqual(await readRowErrors(["Question,First,Second,Answer", "Largest planet?,Mars,Jupiter,2"]), [
    [2, "TOO_FEW_OPTIONS"],
  ]);
});

test("a question whose picture is only named gets a warning", async () => {
  assert.deepEqual(await readQuestionField([`${HEADER},Image`, `${ROW},planets.png`], "warningCode"), [
    "PICTURE_MISSING",
  ]);
});

test("a picture belongs to the option under it, or else to its row's question", async () => {
  const buffer = await createImage().png().toBuffer();
  const file = await createWorkbook([HEADER, ROW, ROW], (worksheet, workbook) => {
    const imageId = workbook.addImage({ buffer, extension: "png" });
    worksheet.addImage(imageId, "C2:C2");
    worksheet.addImage(imageId, "F3:F3");
  });

  const { questions } = await readQuestionFile(file);

  assert.deepEqual(
    questions.map((question) => [question.imageUrl, question.optionImageUrls]),
    [
      [null, [null, "picture:0"]],
      ["picture:1", [null, null]],
    ],
  );
});

test("the questions of every visible sheet are read, with their sheets' names", async () => {
  const file = await createWorkbook([HEADER, ROW], (_worksheet, workbook) =>
    workbook.addWorksheet("Physics").addRows([HEADER, ROW]),
  );

  assert.deepEqual(await readQuestionField(file, "sheetName"), ["Sheet1", "Physics"]);
});

test("a note beside the table is no error", async () => {
  assert.deepEqual(await readRowErrors(await createWorkbook([HEADER, [...ROW, null, "Checked"]])), []);
});

for (const [description, editSheet, expectedCode] of [
  [
    "an option that became a date",
    (worksheet) => (worksheet.getCell("B2").value = new Date("2027-02-01")),
    "CELL_IS_DATE",
  ],
  [
    "an option that became a formula",
    (worksheet) => (worksheet.getCell("B2").value = { error: "#NAME?" }),
    "FORMULA_ERROR",
  ],
  ["a hidden row", (worksheet) => (worksheet.getRow(2).hidden = true), "ROW_HIDDEN"],
  [
    "a question that is struck out",
    (worksheet) => (worksheet.getCell("A2").font = { strike: true }),
    "TEXT_STRUCK_OUT",
  ],
]) {
  test(`${description} is reported as ${expectedCode}`, async () => {
    assert.deepEqual(await readRowErrors(await createWorkbook([HEADER, ROW], editSheet)), [[2, expectedCode]]);
  });
}

test("a cell that refers to its underlined word keeps the underlining", async () => {
  const richText = [{ text: "Name the underlined word: I " }, { text: "ran", font: { underline: true } }];
  const workbook = await createWorkbook([HEADER, [{ richText }, "noun", "verb", "B"]]);

  assert.deepEqual(await readQuestionField(workbook, "text"), [
    "Name the underlined word: I \\(\\underline{\\text{ran}}\\)",
  ]);
});
