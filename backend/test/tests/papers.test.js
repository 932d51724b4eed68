import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import {
  completeAttempt,
  fetchAttempt,
  saveSelections,
  startSchoolWithAttempt,
  startTestAttempt,
} from "../support/attempts.js";
import { uploadImage } from "../support/files.js";
import { startSchool } from "../support/school.js";
import { buildNumericQuestion, buildQuestion, buildTest, createOpenTest } from "../support/tests.js";

const SUBJECTS = [...Array(15).fill("Physics"), ...Array(15).fill("Mathematics")];
const SHUFFLED_PAPER = { isShuffled: true, questions: SUBJECTS.map((subject) => buildQuestion({ subject })) };

const listQuestionIds = ({ questions }) => questions.map((question) => question.id);

test("a numerical answer earns its marks inside the range and loses its negative marks outside", async (testContext) => {
  const school = await startSchool(testContext);
  const question = buildNumericQuestion({ correctRange: { min: -2.5, max: -2 }, marks: 4, negative: 1 });
  const schoolTest = await createOpenTest(school, { questions: [question, question] });

  assert.equal((await completeAttempt(school.student, schoolTest, [[-2.5], [2.5]])).score, 3);
});

test("an attempt does not hold a numerical question's range", async (testContext) => {
  const questions = [buildNumericQuestion({ correctRange: { min: 271.828, max: 271.828 } })];

  const { schoolTest, attempt } = await startSchoolWithAttempt(testContext, { questions });

  assert.deepEqual(
    [schoolTest, attempt].map((body) => JSON.stringify(body).includes("271.828")),
    [true, false],
  );
});

for (const [description, question, answer] of [
  ["two numbers for a numerical question", buildNumericQuestion(), [9.8, 9.9]],
  ["a fraction as an option index", buildQuestion(), [0.5]],
  ["a negative option index", buildQuestion(), [-1]],
]) {
  test(`a save with ${description} gets 400`, async (testContext) => {
    const { student, attempt } = await startSchoolWithAttempt(testContext, { questions: [question] });

    assert.equal((await saveSelections(student, attempt, [answer])).status, 400);
  });
}

for (const [description, question] of [
  ["a numerical question without a range", buildNumericQuestion({ correctRange: null })],
  ["a range whose min is above its max", buildNumericQuestion({ correctRange: { min: 2, max: 1 } })],
  ["a numerical question with options", buildNumericQuestion({ options: ["1", "2"] })],
  ["a choice question with a range", buildQuestion({ correctRange: { min: 1, max: 2 } })],
]) {
  test(`${description} gets 400`, async (testContext) => {
    const school = await startSchool(testContext);

    assert.equal((await school.teacher.api.post("/tests", buildTest(school, { questions: [question] }))).status, 400);
  });
}

test("the pictures of an option and an explanation outlive unused uploads", async (testContext) => {
  const school = await startSchool(testContext);
  const { server, teacher } = school;
  const images = { optionImageUrls: [await uploadImage(teacher)], explanationImageUrl: await uploadImage(teacher) };
  const { id } = await createOpenTest(school, { questions: [buildQuestion({ options: ["", "none"], ...images })] });
  server.clock.advanceTime(31 * DAY_MS);

  await server.runJobs();

  const [question] = (await teacher.api.get(`/tests/${id}`)).body.questions;
  assert.equal((await teacher.api.get(question.optionImageUrls[0])).status, 200);
  assert.equal((await teacher.api.get(question.explanationImageUrl)).status, 200);
});

for (const [field, buildValue] of [
  ["optionImageUrls", (url) => [url]],
  ["explanationImageUrl", (url) => url],
]) {
  async function replaceQuestionWithImage(testContext, question) {
    const school = await startSchool(testContext);
    const questions = [buildQuestion({ [field]: buildValue(await uploadImage(school.teacher)) })];
    const { id } = await createOpenTest(school, { questions });
    return school.teacher.api.put(`/tests/${id}`, { questions: [question] });
  }

  test(`a save that would drop pictures by omitting ${field} gets 400`, async (testContext) => {
    const { status, body } = await replaceQuestionWithImage(testContext, buildQuestion());

    assert.deepEqual([status, body.details?.[0].path], [400, `questions.0.${field}`]);
  });

  test(`a save with a null ${field} is accepted`, async (testContext) => {
    assert.equal((await replaceQuestionWithImage(testContext, buildQuestion({ [field]: null }))).status, 200);
  });
}

test("a mixed test lists its subjects in order, as the course spells them", async (testContext) => {
  const questions = ["mathematics", null, "Physics"].map((subject) => buildQuestion({ subject }));

  const { subjects } = await createOpenTest(await startSchool(testContext), { subject: "Physics", questions });

  assert.deepEqual(subjects, ["Mathematics", "Physics"]);
});

test("a shuffled paper has each question once, within its section", async (testContext) => {
  const { schoolTest, attempt } = await startSchoolWithAttempt(testContext, SHUFFLED_PAPER);

  assert.deepEqual(
    attempt.questions.map((question) => question.section),
    SUBJECTS,
  );
  assert.deepEqual(listQuestionIds(attempt).sort(), listQuestionIds(schoolTest).sort());
});

test("two students get different orders of a shuffled paper", async (testContext) => {
  const { students, schoolTest, attempt } = await startSchoolWithAttempt(testContext, SHUFFLED_PAPER);

  assert.notDeepEqual(listQuestionIds(await startTestAttempt(students[1], schoolTest)), listQuestionIds(attempt));
});

test("a student gets the same order of a shuffled paper on every request", async (testContext) => {
  const { student, attempt } = await startSchoolWithAttempt(testContext, SHUFFLED_PAPER);

  assert.deepEqual(listQuestionIds(await fetchAttempt(student, attempt)), listQuestionIds(attempt));
});
