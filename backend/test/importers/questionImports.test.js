import assert from "node:assert/strict";
import { test } from "node:test";
import { createImage } from "../support/files.js";
import { startSchool } from "../support/school.js";
import { createOpenTest } from "../support/tests.js";
import { buildParagraph, buildPicture, createDocument } from "./support/officeFiles.js";

const CSV = "Question,A,B,Answer,Marks\nUnit of force?,joule,newton,B,\nUnit of work?,joule,newton,A,2";

function previewFile(user, content, fileName = "questions.csv") {
  return user.api.post("/question-imports/preview").attach("file", Buffer.from(content), fileName);
}

test("previewed questions are accepted by POST /tests as they are", async (testContext) => {
  const school = await startSchool(testContext);
  const { questions } = (await previewFile(school.teacher, CSV).expect(200)).body;

  assert.equal((await createOpenTest(school, { questions })).totalMarks, 3);
});

test("defaultMarks applies only to questions that state no marks", async (testContext) => {
  const { teacher } = await startSchool(testContext);

  const { body } = await previewFile(teacher, CSV).field("defaultMarks", "4");

  assert.deepEqual(
    body.questions.map((question) => question.marks),
    [4, 2],
  );
});

test("the template imports as its two examples, whatever its file name", async (testContext) => {
  const { teacher } = await startSchool(testContext);
  const template = await teacher.api.get("/question-imports/template").responseType("blob").expect(200);

  const { body } = await previewFile(teacher, template.body, "download");

  assert.deepEqual([body.questions.map((question) => question.correct), body.errors], [[[1], [0, 2]], []]);
});

test("a Word paper's picture, formula and numerical question are accepted by POST /tests", async (testContext) => {
  const school = await startSchool(testContext);
  const blocks = [buildParagraph("1. Find $x^2$.", buildPicture("graph.png")), "Ans: 4"];
  const file = createDocument(blocks, { mediaByName: { "graph.png": await createImage().png().toBuffer() } });
  const { questions } = (await previewFile(school.teacher, file).expect(200)).body;

  const [question] = (await createOpenTest(school, { questions })).questions;

  assert.deepEqual([question.text, question.correctRange], ["Find \\(x^2\\).", { min: 4, max: 4 }]);
  await school.server.api.get(question.imageUrl).expect("Content-Type", "image/png");
});

test("a question whose TeX a test would refuse is reported, and the others are ready", async (testContext) => {
  const { teacher } = await startSchool(testContext);

  const { body } = await previewFile(teacher, "1. Find $\\frac{1}{$.\nAns: 1\n2. Find $x^2$.\nAns: 4");

  assert.deepEqual([body.errors[0].code, body.questions[0].questionNumber], ["FORMULA_UNREADABLE", 2]);
});

test("an image gets 415", async (testContext) => {
  const { teacher } = await startSchool(testContext);

  assert.equal((await previewFile(teacher, await createImage().png().toBuffer())).status, 415);
});

test("a file above 5 MB gets 413", async (testContext) => {
  const { teacher } = await startSchool(testContext);

  assert.equal((await previewFile(teacher, Buffer.alloc(5 * 2 ** 20 + 1, "x"))).status, 413);
});
