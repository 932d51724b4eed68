import assert from "node:assert/strict";
import { test } from "node:test";
import { startSchoolWithAttempt } from "../support/attempts.js";
import { startSchool } from "../support/school.js";
import { buildQuestion, buildTest } from "../support/tests.js";

const tex = String.raw;

async function previewFormula(testContext, source) {
  const { teacher } = await startSchool(testContext);
  const { formulas, errors } = (await teacher.api.post("/formula-previews", { texList: [source] }).expect(200)).body;
  return { formula: formulas.items[0], glyphs: formulas.glyphs, error: errors[0] };
}

async function postQuestions(testContext, questions) {
  const school = await startSchool(testContext);
  return school.teacher.api.post("/tests", buildTest(school, { questions }));
}

test("an attempt holds the formulae of its questions and options, and none of an explanation", async (testContext) => {
  const questions = [buildQuestion({ text: tex`\(a\)`, options: [tex`\(b\)`, "c"], explanation: tex`\(d\)` })];

  const { attempt } = await startSchoolWithAttempt(testContext, { questions });

  assert.deepEqual(
    attempt.formulas.items.map((formula) => formula.tex),
    ["a", "b"],
  );
});

test("an attempt holds the path of every glyph of a formula", async (testContext) => {
  const questions = [buildQuestion({ text: tex`\(\frac{\pi}{4}\)` })];

  const { items, glyphs } = (await startSchoolWithAttempt(testContext, { questions })).attempt.formulas;

  assert.deepEqual(
    items[0].shapes.map(([glyphId]) => glyphId in glyphs),
    [true, true, true],
  );
});

test("TeX that does not parse gets 400 with its field", async (testContext) => {
  const { status, body } = await postQuestions(testContext, [buildQuestion({ options: ["1", tex`\(\frac{1}{\)`] })]);

  assert.deepEqual([status, body.details[0].path], [400, "questions.0.options.1"]);
});

test("a formula of 1,000 characters on one line is accepted", async (testContext) => {
  const question = buildQuestion({ text: tex`\(${"x+".repeat(500)}\)` });

  assert.equal((await postQuestions(testContext, [question])).status, 201);
});

test("a test of more than 1,000 formulae is refused", async (testContext) => {
  const question = buildQuestion({ text: tex`\(x\)`.repeat(501) });

  assert.equal((await postQuestions(testContext, [question, question])).body.code, "TOO_MANY_FORMULAS");
});

for (const [source, expectedCode] of [
  [tex`\frac{1}{2`, "FORMULA_BRACKETS_UNBALANCED"],
  ["x^2^3", "FORMULA_INVALID"],
  [tex`\text{\mu F}`, "FORMULA_INVALID"],
  [tex`\fraq{1}{2}`, "FORMULA_COMMAND_UNKNOWN"],
  [tex`\href{a}{b}`, "FORMULA_COMMAND_UNKNOWN"],
  [tex`\text{\href{a}{b}}`, "FORMULA_COMMAND_UNKNOWN"],
  [tex`\def\a{\a}\a`, "FORMULA_COMMAND_UNKNOWN"],
  [tex`\DeclareMathOperator{\sin}{cos}`, "FORMULA_COMMAND_UNKNOWN"],
  [tex`\rule{99999em}{99999em}`, "FORMULA_TOO_LARGE"],
  [tex`\rule{121em}{30em}`, "FORMULA_TOO_LARGE"],
  ["x".repeat(1001), "FORMULA_TOO_LARGE"],
  [tex`\text{किलो}`, "FORMULA_SCRIPT_UNSUPPORTED"],
  ["₹5", "FORMULA_SCRIPT_UNSUPPORTED"],
]) {
  test(`${source.slice(0, 40)} is refused with ${expectedCode}`, async (testContext) => {
    assert.equal((await previewFormula(testContext, source)).error.code, expectedCode);
  });
}

for (const [source, expectedLabel] of [
  [tex`\frac{\pi}{4}`, "π over 4"],
  [tex`\frac{a+b}{2}`, "fraction a + b, over 2, end fraction"],
  [tex`\sqrt{x^2}`, "square root of x squared"],
  [tex`\ce{C + O2 -> CO2}`, "C + O 2 gives CO 2"],
  ["50% x", "50 % x"],
  [tex`\text{50% pure}`, "50% pure"],
  [tex`\text{m\,s}`, "m s"],
  [tex`5\,\text{\AA}`, "5 \u212B"],
  [tex`\cosec 30\degree`, "cosec 30 °"],
  [tex`\boldsymbol{\omega}`, "ω"],
  [tex`A \xrightleftharpoons{k} B`, "A is in equilibrium with k B"],
  [tex`{}^nC_r`, "n C r"],
  [tex`\ce{^{235}_{92}U}`, "92 235 U"],
]) {
  test(`${source} is labelled "${expectedLabel}"`, async (testContext) => {
    assert.equal((await previewFormula(testContext, source)).formula.label, expectedLabel);
  });
}

test("a stretched overline is clipped to the width of its letters", async (testContext) => {
  const { shapes, width } = (await previewFormula(testContext, tex`\overline{ABC}`)).formula;

  const [clipX, , clipWidth] = shapes.at(-1).at(-1);

  assert.deepEqual([clipX, clipWidth], [0, width]);
});

test("the stroke of a cancelled term is a thin diagonal", async (testContext) => {
  const { formula, glyphs } = await previewFormula(testContext, tex`\cancel{x}`);

  const [x1, y1, x2, y2, x3, y3] = glyphs[formula.shapes.at(-1)[0]].match(/-?\d+/g).map(Number);

  assert.ok(x2 > x1 && y2 > y1);
  assert.ok(Math.hypot(x3 - x2, y3 - y2) < 100);
});
