import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@frontbench/shared/time.js";
import { completeAttempt, startTestAttempt } from "../support/attempts.js";
import { startSchool } from "../support/school.js";
import { buildQuestion, createOpenTest } from "../support/tests.js";

const QUESTION_PATTERN = /confidential text/;
const ANSWER_KEY_PATTERN = /"correct":\[|confidential explanation|confidential topic|:"right"/;

async function startSchoolWithTest(testContext) {
  const school = await startSchool(testContext);
  const question = buildQuestion({
    text: "confidential text",
    topic: "confidential topic",
    explanation: "confidential explanation",
  });
  return { ...school, schoolTest: await createOpenTest(school, { questions: [question] }) };
}

/** Concatenates every response about the test that `user` can request, including errors. */
async function fetchResponseText(user, { student, schoolTest }, attemptId = "none") {
  const paths = [
    "/home",
    "/notifications",
    "/tests",
    ...["/performance", "/missed-questions"].map((suffix) => `/students/${student.id}${suffix}`),
    ...["", "/results", "/analysis", "/monitor"].map((suffix) => `/tests/${schoolTest.id}${suffix}`),
    ...["", "/result"].map((suffix) => `/attempts/${attemptId}${suffix}`),
  ];
  const query = { studentId: student.id, topicSubject: "Physics", topic: "confidential topic" };
  const responses = await Promise.all(paths.map((urlPath) => user.api.get(urlPath).query(query)));
  return responses.map((response) => response.text).join("\n");
}

test("a student receives the questions only after starting the attempt", async (testContext) => {
  const school = await startSchoolWithTest(testContext);
  assert.doesNotMatch(await fetchResponseText(school.student, school), QUESTION_PATTERN);

  const attempt = await startTestAttempt(school.student, school.schoolTest);

  assert.match(await fetchResponseText(school.student, school, attempt.id), QUESTION_PATTERN);
});

test("a parent does not receive the questions of an attempt in progress", async (testContext) => {
  const school = await startSchoolWithTest(testContext);
  const { id: attemptId } = await startTestAttempt(school.student, school.schoolTest);

  assert.doesNotMatch(await fetchResponseText(school.parent, school, attemptId), QUESTION_PATTERN);
});

test("an attempt in progress holds no answer key", async (testContext) => {
  const school = await startSchoolWithTest(testContext);
  const attempt = await startTestAttempt(school.student, school.schoolTest);

  const responseText = JSON.stringify(attempt) + (await fetchResponseText(school.student, school, attempt.id));

  assert.doesNotMatch(responseText, ANSWER_KEY_PATTERN);
});

for (const role of ["student", "parent"]) {
  for (const [content, pattern] of [
    ["the questions", QUESTION_PATTERN],
    ["the answer key", ANSWER_KEY_PATTERN],
  ]) {
    test(`after submission, a ${role} receives ${content} only from closesAt`, async (testContext) => {
      const school = await startSchoolWithTest(testContext);
      const attempt = await completeAttempt(school.student, school.schoolTest, [[0]]);
      school.server.clock.advanceTime(2 * HOUR_MS - 1);
      await school.server.runJobs();
      assert.doesNotMatch(await fetchResponseText(school[role], school, attempt.id), pattern);

      school.server.clock.advanceTime(1);

      assert.match(await fetchResponseText(school[role], school, attempt.id), pattern);
    });
  }
}
