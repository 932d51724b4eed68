import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { fetchAttempt, fetchSelections, saveSelections, startSchoolWithAttempt } from "../support/attempts.js";
import { buildQuestion, createOpenTest } from "../support/tests.js";

test("a save leaves the questions that it omits unchanged", async (testContext) => {
  const { student, attempt } = await startSchoolWithAttempt(testContext);
  await saveSelections(student, attempt, [[0], [1]], { revision: 1 });

  await saveSelections(student, attempt, [[3]], { revision: 2 });

  assert.deepEqual(await fetchSelections(student, attempt), [[3], [1], []]);
});

test("an older save does not overwrite a newer one", async (testContext) => {
  const { student, attempt } = await startSchoolWithAttempt(testContext);
  await saveSelections(student, attempt, [[2]], { revision: 20 });

  await saveSelections(student, attempt, [[1], [3]], { revision: 10 }).expect(200, { revision: 20 });

  assert.deepEqual(await fetchSelections(student, attempt), [[2], [3], []]);
});

test("an older save does not restore a cleared answer", async (testContext) => {
  const { student, attempt } = await startSchoolWithAttempt(testContext);
  await saveSelections(student, attempt, [[]], { revision: 20 });

  await saveSelections(student, attempt, [[1]], { revision: 10 }).expect(200);

  assert.deepEqual((await fetchAttempt(student, attempt)).answers, {});
});

test("an old choice sent together with a new one does not overwrite another device's later choice", async (testContext) => {
  const { student, attempt } = await startSchoolWithAttempt(testContext);
  await saveSelections(student, attempt, [[2], [2]], { revision: 20 });

  await saveSelections(student, attempt, [[1], [1]], { revision: 30, revisions: { [attempt.questions[0].id]: 10 } });

  assert.deepEqual(await fetchSelections(student, attempt), [[2], [1], []]);
});

test("a multiple-choice selection is stored sorted and without duplicates", async (testContext) => {
  const questions = [buildQuestion({ correct: [0, 2] })];
  const { student, attempt } = await startSchoolWithAttempt(testContext, { questions });

  await saveSelections(student, attempt, [[2, 0, 2]]);

  assert.deepEqual(await fetchSelections(student, attempt), [[0, 2]]);
});

for (const [description, invalidSelection] of [
  ["an option index out of range", [4]],
  ["a negative option index", [-1]],
  ["a fractional option index", [0.5]],
  ["two options for a single-choice question", [0, 1]],
]) {
  test(`${description} gets 400 and leaves the saved answers as they were`, async (testContext) => {
    const { student, attempt } = await startSchoolWithAttempt(testContext);
    await saveSelections(student, attempt, [[0], [1]], { revision: 1 });

    await saveSelections(student, attempt, [[3], invalidSelection], { revision: 2 }).expect(400);

    assert.deepEqual(await fetchSelections(student, attempt), [[0], [1], []]);
  });
}

test("another test's question id gets 400 and stores none of the request's answers", async (testContext) => {
  const school = await startSchoolWithAttempt(testContext);
  const { student, attempt } = school;
  const otherTest = await createOpenTest(school);
  const answers = { [attempt.questions[0].id]: [1], [otherTest.questions[0].id]: [1] };

  await student.api.put(`/attempts/${attempt.id}/answers`, { answers, revision: 1 }).expect(400);

  assert.deepEqual(await fetchSelections(student, attempt), [[], [], []]);
});

for (const [moment, elapsedMs, expectedStatus] of [
  ["1 ms before the deadline", 30 * MINUTE_MS - 1, 200],
  ["at the deadline", 30 * MINUTE_MS, 409],
]) {
  test(`a save ${moment} gets ${expectedStatus}`, async (testContext) => {
    const { server, student, attempt } = await startSchoolWithAttempt(testContext, { durationMin: 30 });
    server.clock.advanceTime(elapsedMs);

    assert.equal((await saveSelections(student, attempt, [[0]])).status, expectedStatus);
  });
}

test("a second device cannot edit after submission", async (testContext) => {
  const { student, attempt } = await startSchoolWithAttempt(testContext);
  await saveSelections(student, attempt, [[1]], { revision: 1 });
  await student.api.post(`/attempts/${attempt.id}/submit`).expect(200);

  await saveSelections(student, attempt, [[0]], { revision: 2 }).expect(409);

  assert.deepEqual(await fetchSelections(student, attempt), [[1], [], []]);
});

test("a classmate cannot save to another student's attempt", async (testContext) => {
  const { students, attempt } = await startSchoolWithAttempt(testContext);
  await saveSelections(students[0], attempt, [[0]]).expect(200);

  assert.equal((await saveSelections(students[1], attempt, [[1]], { revision: 2 })).status, 404);
});

test("time spent on a skipped question keeps the highest total", async (testContext) => {
  const { student, attempt } = await startSchoolWithAttempt(testContext);
  const questionId = attempt.questions[1].id;

  for (const totalMs of [4000, 9000, 4000]) {
    await saveSelections(student, attempt, [], { timeSpentMs: { [questionId]: totalMs } }).expect(200);
  }

  assert.deepEqual((await fetchAttempt(student, attempt)).timeSpentMs, { [questionId]: 9000 });
});

test("time spent on a question is capped at the attempt's duration", async (testContext) => {
  const { student, attempt } = await startSchoolWithAttempt(testContext, { durationMin: 1 });
  const questionId = attempt.questions[0].id;

  await saveSelections(student, attempt, [], { timeSpentMs: { [questionId]: 999_999 } });

  assert.equal((await fetchAttempt(student, attempt)).timeSpentMs[questionId], 60_000);
});
