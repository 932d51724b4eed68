import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@frontbench/shared/time.js";
import { findAttempt } from "../../src/db/queries/attempts/attempts.queries.js";
import { buildAnswers, fetchAttempt, saveSelections, startSchoolWithAttempt } from "../support/attempts.js";
import { buildQuestion } from "../support/tests.js";

function submitSelections(student, attempt, selections, revision) {
  return student.api.post(`/attempts/${attempt.id}/submit`, { answers: buildAnswers(attempt, selections), revision });
}

test("a right, a wrong and a blank answer score 3 marks and 25 percent", async (testContext) => {
  const { student, attempt } = await startSchoolWithAttempt(testContext);
  await saveSelections(student, attempt, [[0], [1], []]);

  const { body } = await student.api.post(`/attempts/${attempt.id}/submit`);

  assert.deepEqual([body.score, body.percent], [3, 25]);
});

test("fractional marks leave no floating-point residue", async (testContext) => {
  const questions = [buildQuestion({ marks: 0.1 }), buildQuestion({ marks: 0.2 })];
  const { student, attempt } = await startSchoolWithAttempt(testContext, { questions });

  assert.equal((await submitSelections(student, attempt, [[0], [0]], 1)).body.score, 0.3);
});

test("23 of 80 marks is 28.8 percent", async (testContext) => {
  const questions = [buildQuestion({ marks: 23 }), buildQuestion({ marks: 57 })];
  const { student, attempt } = await startSchoolWithAttempt(testContext, { questions });

  assert.equal((await submitSelections(student, attempt, [[0], []], 1)).body.percent, 28.8);
});

test("answers sent with the submission and no revision replace the saved ones", async (testContext) => {
  const { student, attempt } = await startSchoolWithAttempt(testContext);
  await saveSelections(student, attempt, [[1]], { revision: 50 });

  assert.equal((await submitSelections(student, attempt, [[0]], undefined)).body.score, 4);
});

test("a submission with an invalid answer gets 400 and leaves the attempt in progress", async (testContext) => {
  const { student, attempt } = await startSchoolWithAttempt(testContext);

  await submitSelections(student, attempt, [[9]], 1).expect(400);

  assert.equal((await fetchAttempt(student, attempt)).submittedAt, null);
});

test("a repeated submission returns the attempt unchanged", async (testContext) => {
  const { server, student, attempt } = await startSchoolWithAttempt(testContext);
  const firstResponse = await submitSelections(student, attempt, [[1]], 1).expect(200);
  server.clock.advanceTime(MINUTE_MS);

  const secondResponse = await submitSelections(student, attempt, [[0], [0], [0]], 2);

  assert.deepEqual(secondResponse.body, firstResponse.body);
});

test("a submission after the deadline scores only the answers saved in time", async (testContext) => {
  const { server, student, attempt } = await startSchoolWithAttempt(testContext, { durationMin: 30 });
  await saveSelections(student, attempt, [[0]], { revision: 1 });
  server.clock.advanceTime(31 * MINUTE_MS);

  const { body } = await submitSelections(student, attempt, [[0], [0], [0]], 2);

  assert.deepEqual([body.score, body.submittedAt], [4, "2027-01-11T05:00:00.000Z"]);
});

test("reading an overdue attempt submits it without waiting for the job", async (testContext) => {
  const { server, student, attempt } = await startSchoolWithAttempt(testContext, { durationMin: 30 });
  server.clock.advanceTime(30 * MINUTE_MS);

  assert.equal((await fetchAttempt(student, attempt)).isAutoSubmitted, true);
});

test("the job submits an attempt whose deadline passed while the backend was down", async (testContext) => {
  const { server, student, attempt } = await startSchoolWithAttempt(testContext, { durationMin: 30 });
  await saveSelections(student, attempt, [[0], [0]]);
  server.clock.advanceTime(HOUR_MS);

  await server.restartServer();
  await server.runJobs();

  const { submittedAt, scoreHundredths } = findAttempt(server.database, attempt.id);
  assert.deepEqual([submittedAt, scoreHundredths], [Date.parse("2027-01-11T05:00:00.000Z"), 800]);
});

test("the job leaves an attempt in progress before its deadline", async (testContext) => {
  const { server, student, attempt } = await startSchoolWithAttempt(testContext, { durationMin: 30 });
  server.clock.advanceTime(30 * MINUTE_MS - 1);

  await server.runJobs();

  assert.equal((await fetchAttempt(student, attempt)).submittedAt, null);
});

test("a classmate cannot submit another student's attempt", async (testContext) => {
  const { students, attempt } = await startSchoolWithAttempt(testContext);
  await fetchAttempt(students[0], attempt);

  assert.equal((await submitSelections(students[1], attempt, [], 1)).status, 404);
});
