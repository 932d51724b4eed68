import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "@frontbench/shared/time.js";
import { completeAttempt, startTestAttempt } from "../support/attempts.js";
import { startSchool } from "../support/school.js";
import { buildQuestion, createOpenTest } from "../support/tests.js";

async function fetchTitles(user, query = "") {
  return (await user.api.get(`/tests?${query}`).expect(200)).body.items.map((schoolTest) => schoolTest.title);
}

function createTestClosingIn(school, hourCount, fields) {
  const closesAt = school.server.clock.getTimestamp(hourCount * HOUR_MS);
  return createOpenTest(school, { title: `${hourCount} h`, closesAt, ...fields });
}

for (const role of ["student", "parent"]) {
  test(`a ${role} gets 404 for a draft`, async (testContext) => {
    const school = await startSchool(testContext);
    const draft = await createOpenTest(school, { published: false });
    await school.teacher.api.get(`/tests/${draft.id}`).expect(200);

    assert.equal((await school[role].api.get(`/tests/${draft.id}`)).status, 404);
  });

  test(`a ${role} reads an open test without its questions`, async (testContext) => {
    const school = await startSchool(testContext);
    const schoolTest = await createOpenTest(school);

    const { body } = await school[role].api.get(`/tests/${schoolTest.id}`).expect(200);

    assert.equal(body.questions, undefined);
  });
}

for (const userKey of ["otherStudent", "otherParent", "otherTeacher"]) {
  test(`${userKey} can neither list nor read another batch's test`, async (testContext) => {
    const school = await startSchool(testContext);
    const schoolTest = await createOpenTest(school);
    assert.deepEqual(await fetchTitles(school.student), ["Laws of motion"]);

    const { status } = await school[userKey].api.get(`/tests/${schoolTest.id}`);

    assert.deepEqual([await fetchTitles(school[userKey]), status], [[], 404]);
  });
}

test("a student's list has no drafts, even with period=draft", async (testContext) => {
  const school = await startSchool(testContext);
  await createOpenTest(school, { title: "Draft", published: false });
  assert.deepEqual(await fetchTitles(school.teacher, "period=draft"), ["Draft"]);

  assert.deepEqual(await fetchTitles(school.student, "period=draft"), []);
});

test("current tests are paged with the earliest closing time first", async (testContext) => {
  const school = await startSchool(testContext);
  for (const hourCount of [3, 1, 2]) {
    await createTestClosingIn(school, hourCount);
  }

  const { nextCursor } = (await school.student.api.get("/tests?period=current&limit=1")).body;

  assert.deepEqual(await fetchTitles(school.student, `period=current&cursor=${nextCursor}`), ["2 h", "3 h"]);
});

test("closed tests are listed from closesAt on, with the latest first", async (testContext) => {
  const school = await startSchool(testContext);
  for (const hourCount of [3, 1, 2]) {
    await createTestClosingIn(school, hourCount);
  }

  school.server.clock.advanceTime(2 * HOUR_MS);

  assert.deepEqual(await fetchTitles(school.student, "period=closed"), ["2 h", "1 h"]);
});

test("the marking scheme groups questions that are marked alike", async (testContext) => {
  const school = await startSchool(testContext);
  const questions = [buildQuestion(), buildQuestion({ marks: 2, negative: 0, correct: [0, 1] }), buildQuestion()];

  assert.deepEqual((await createOpenTest(school, { questions })).markingScheme, [
    { marks: 4, negative: 1, kind: "choice", isMultiSelect: false, questionCount: 2 },
    { marks: 2, negative: 0, kind: "choice", isMultiSelect: true, questionCount: 1 },
  ]);
});

test("a teacher sees how many of the batch's students have started", async (testContext) => {
  const school = await startSchool(testContext);
  await startTestAttempt(school.student, await createOpenTest(school));

  const [{ startedCount, studentCount }] = (await school.teacher.api.get("/tests")).body.items;

  assert.deepEqual({ startedCount, studentCount }, { startedCount: 1, studentCount: 3 });
});

test("a parent's list holds the child's score", async (testContext) => {
  const school = await startSchool(testContext);
  await completeAttempt(school.student, await createOpenTest(school), [[0], [1], []]);

  const { body } = await school.parent.api.get(`/tests?studentId=${school.student.id}`);

  assert.equal(body.items[0].attempt.score, 3);
});
