import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { createImage } from "../support/files.js";
import {
  buildListItem,
  buildParagraph,
  buildPicture,
  buildRun,
  buildTable,
  createDocument,
} from "./support/officeFiles.js";
import { readQuestionContents, readQuestionField, readQuestionFile } from "./support/questionFiles.js";

const ANSWER_LINES = ["(a) p\t(b) q", "Ans: b"];
const SUPERSCRIPT = '<w:vertAlign w:val="superscript"/>';
const MATH_TYPE_OBJECT = '<w:r><w:object><v:shape><v:imagedata r:id="equation.wmf"/></v:shape></w:object></w:r>';
const mediaByName = {
  "lever.png": await createImage().resize(200, 100, { fit: "fill" }).png().toBuffer(),
  "damaged.png": Buffer.from("not an image"),
  "equation.wmf": Buffer.from("metafile"),
};

const readDocument = (...blocks) => readQuestionFile(createDocument(blocks, { mediaByName }));
const readQuestionWith = (xml) => readDocument(buildParagraph("1. Find ", xml), ...ANSWER_LINES);
const buildMath = (name, text) => `<m:${name}><m:r><m:t>${text}</m:t></m:r></m:${name}>`;

async function measureImage({ imagesByUrl }, imageUrl) {
  const { width, height } = await sharp(imagesByUrl.get(imageUrl)).metadata();
  return [width, height];
}

for (const optionFormat of ["lowerLetter", "decimal", "lowerRoman", "hindiVowels"]) {
  test(`automatic question numbers and ${optionFormat} labels match a key list`, async () => {
    const blocks = ["First?", "Second?"].flatMap((text) => [
      buildListItem(0, text),
      buildListItem(1, "p"),
      buildListItem(1, "q"),
    ]);

    const contents = await readQuestionContents(createDocument([...blocks, "Answers: 2-a, 1-b"], { optionFormat }));

    assert.deepEqual(contents, [
      ["First?", ["p", "q"], [1]],
      ["Second?", ["p", "q"], [0]],
    ]);
  });
}

for (const [description, xml, expectedText] of [
  ["an exponent in two runs", buildRun("10") + buildRun("-", SUPERSCRIPT) + buildRun("3", SUPERSCRIPT), "10⁻³"],
  ["an exponent that Unicode lacks", buildRun("x") + buildRun("1/2", SUPERSCRIPT), "x\\({}^{\\mathrm{1/2}}\\)"],
  ["a letter in the Symbol font", buildRun("5 ") + buildRun("W", '<w:rFonts w:ascii="Symbol"/>'), "5 Ω"],
  ["an inserted symbol", '<w:r><w:sym w:font="Symbol" w:char="F070"/></w:r>', "π"],
  ["a tracked change", `<w:del>${buildRun("old")}</w:del><w:ins>${buildRun("new")}</w:ins>`, "new"],
  ["text formatted as capitals", buildRun("co", "<w:caps/>"), "CO"],
  ["hidden text", buildRun("x") + buildRun(" = 5", "<w:vanish/>"), "x"],
  [
    "an underlined word that it refers to",
    buildRun("the underlined: ") + buildRun("ran", '<w:u w:val="single"/>'),
    "the underlined: \\(\\underline{\\text{ran}}\\)",
  ],
]) {
  test(`a question with ${description} arrives as it is shown`, async () => {
    assert.equal((await readQuestionWith(xml)).questions[0].text, `Find ${expectedText}`);
  });
}

for (const [xml, expectedTex] of [
  [`<m:rad>${buildMath("deg", 3)}${buildMath("e", 8)}</m:rad>`, "\\sqrt[3]{8}"],
  [`<m:nary>${buildMath("sub", 0)}${buildMath("sup", 1)}${buildMath("e", "x")}</m:nary>`, "\\int_{0}^{1}{x}"],
  [
    `<m:d><m:dPr><m:begChr m:val="{"/><m:endChr m:val=""/></m:dPr>${buildMath("e", "5%")}</m:d>`,
    "\\left\\{5\\%\\right.",
  ],
  [`<m:acc><m:accPr><m:chr m:val="\u20D7"/></m:accPr>${buildMath("e", "a")}</m:acc>`, "\\vec{a}"],
  [
    "<m:r><w:del><m:t>1</m:t></w:del></m:r><m:r><w:ins><m:t>2</m:t></w:ins></m:r><w:ins><m:r><m:t>x</m:t></m:r></w:ins>",
    "2x",
  ],
  [`<m:m><m:mr>${buildMath("e", 1)}${buildMath("e", 2)}</m:mr></m:m>`, "\\begin{matrix}1 & 2\\end{matrix}"],
]) {
  test(`a Word equation becomes ${expectedTex}`, async () => {
    assert.equal((await readQuestionWith(`<m:oMath>${xml}</m:oMath>`)).questions[0].text, `Find \\(${expectedTex}\\)`);
  });
}

for (const [description, xml, expectedCode] of [
  ["a MathType object", MATH_TYPE_OBJECT, "OBJECT_UNREADABLE"],
  ["a drawn shape", "<w:r><w:pict><v:oval/></w:pict></w:r>", "OBJECT_UNREADABLE"],
  ["an EQ field", '<w:fldSimple w:instr="EQ \\f(1,2)"/>', "OBJECT_UNREADABLE"],
  ["a footnote", '<w:r><w:footnoteReference w:id="2"/></w:r>', "OBJECT_UNREADABLE"],
  ["a damaged picture", buildPicture("damaged.png"), "OBJECT_UNREADABLE"],
  ["text in Kruti Dev", buildRun("iz'u", '<w:rFonts w:ascii="Kruti Dev 010"/>'), "FONT_UNREADABLE"],
  ["text that is struck out", buildRun("not", "<w:strike/>"), "TEXT_STRUCK_OUT"],
]) {
  test(`${description} is reported on its question as ${expectedCode}`, async () => {
    const { errors } = await readQuestionWith(xml);

    assert.deepEqual(
      errors.map((error) => [error.questionNumber, error.code]),
      [[1, expectedCode]],
    );
  });
}

test("a question whose solution has a MathType object arrives without it, and with a warning", async () => {
  const { questions } = await readDocument(
    "1. Find x.",
    ...ANSWER_LINES,
    buildParagraph("Sol. Use ", MATH_TYPE_OBJECT),
  );

  assert.deepEqual([questions[0].explanation, questions[0].warningCode], [null, "EXPLANATION_UNREADABLE"]);
});

test("a cropped picture arrives without its hidden part", async () => {
  const result = await readQuestionWith(buildPicture("lever.png", 'l="25000" b="50000"'));

  assert.deepEqual(await measureImage(result, result.questions[0].imageUrl), [150, 50]);
});

test("two pictures of one question are joined, one above the other", async () => {
  const result = await readQuestionWith(buildPicture("lever.png").repeat(2));

  assert.deepEqual(await measureImage(result, result.questions[0].imageUrl), [200, 224]);
});

test("a picture after a label belongs to that option", async () => {
  const { questions } = await readDocument(
    "1. Which?",
    buildParagraph("(a) none\t(b) ", buildPicture("lever.png")),
    "Ans: b",
  );

  assert.deepEqual(questions[0].optionImageUrls, [null, "picture:0"]);
});

test("in a table of number, question and marks, the marks stay out of the last option", async () => {
  const table = buildTable([
    ["Q. No.", "Question", "Marks"],
    ["1", "Largest planet?\n(a) Mars\n(b) Jupiter", "2"],
  ]);

  const { questions } = await readDocument(table, "Answer key", "1. b");

  assert.deepEqual([questions[0].options, questions[0].marks], [["Mars", "Jupiter"], 2]);
});

test("a Word table with the headings of a sheet is read as one", async () => {
  const table = buildTable([
    ["Question", "A", "B", "Answer"],
    ["Largest planet?", "Mars", "Jupiter", "B"],
  ]);

  assert.deepEqual(await readQuestionContents(createDocument(["Unit Test 2", table])), [
    ["Largest planet?", ["Mars", "Jupiter"], [1]],
  ]);
});

test("a list item that is a tracked deletion takes no label", async () => {
  const deletedItem = buildListItem(1, `<w:del>${buildRun("old")}</w:del>`).replace(
    "</w:pPr>",
    "<w:rPr><w:del/></w:rPr></w:pPr>",
  );
  const blocks = [buildListItem(0, "Which?"), buildListItem(1, "p"), deletedItem, buildListItem(1, "q"), "Ans: b"];

  assert.deepEqual(await readQuestionContents(createDocument(blocks)), [["Which?", ["p", "q"], [1]]]);
});

test("a question inside a text box is reported under its own number", async () => {
  const content = ["2. Find y.", ...ANSWER_LINES].map((line) => buildParagraph(line)).join("");
  const textBox = `<w:r><w:pict><v:textbox><w:txbxContent>${content}</w:txbxContent></v:textbox></w:pict></w:r>`;

  const { errors } = await readDocument("1. Find x.", ...ANSWER_LINES, buildParagraph(textBox));

  assert.deepEqual(
    errors.map((error) => [error.questionNumber, error.code]),
    [[2, "OBJECT_UNREADABLE"]],
  );
});

test("an empty cell in a question's table keeps the later values in their columns", async () => {
  const table = buildTable([
    ["x", "10", "20"],
    ["y", "", "40"],
  ]);

  const { questions } = await readDocument("1. Find the missing value.", table, ...ANSWER_LINES);

  assert.equal(questions[0].text, "Find the missing value.\nx    10    20\ny    __    40");
});

for (const whitespace of ["      ", "\t"]) {
  test(`underlined ${JSON.stringify(whitespace)} is a blank`, async () => {
    const paragraph = buildParagraph("1. Water boils at", buildRun(whitespace, '<w:u w:val="single"/>'), "degrees.");

    assert.deepEqual(await readQuestionField(createDocument([paragraph, "Ans: 100"]), "text"), [
      "Water boils at _____ degrees.",
    ]);
  });
}
