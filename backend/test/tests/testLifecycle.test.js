import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "@frontbench/shared/time.js";
import { startSchool } from "../support/school.js";
import { buildTest, createOpenTest } from "../support/tests.js";

test("an update with an outdated expectedVersion names the other editor and changes nothing", async (testContext) => {
  const school = await startSchool(testContext);
  const { id, version } = await createOpenTest(school, { published: false });
  await school.admin.api.put(`/tests/${id}`, { title: "Renamed" }).expect(200);

  const { body } = await school.teacher.api
    .put(`/tests/${id}`, { expectedVersion: version, questions: [] })
    .expect(409);

  assert.deepEqual([body.code, body.details[0].editorName], ["EDIT_CONFLICT", "Lata Menon"]);
  assert.equal((await school.teacher.api.get(`/tests/${id}`)).body.questionCount, 3);
});

test("a question that is sent with its id keeps it", async (testContext) => {
  const school = await startSchool(testContext);
  const { id, questions } = await createOpenTest(school, { published: false });

  const { body } = await school.teacher.api.put(`/tests/${id}`, { questions: [questions[2]] });

  assert.equal(body.questions[0].id, questions[2].id);
});

test("a question with the id of another test's question gets a new one", async (testContext) => {
  const school = await startSchool(testContext);
  const { questions } = await createOpenTest(school);

  assert.notEqual((await createOpenTest(school, { questions })).questions[0].id, questions[0].id);
});

test("a test cannot be created as published with a past window", async (testContext) => {
  const school = await startSchool(testContext);
  const { getTimestamp } = school.server.clock;
  const body = buildTest(school, {
    published: true,
    opensAt: getTimestamp(-2 * HOUR_MS),
    closesAt: getTimestamp(-HOUR_MS),
  });

  assert.equal((await school.teacher.api.post("/tests", body)).body.code, "TEST_WINDOW_PASSED");
});

test("a closed test that nobody took can be deleted", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await createOpenTest(school);
  school.server.clock.advanceTime(2 * HOUR_MS);
  await school.server.runJobs();

  assert.equal((await school.teacher.api.delete(`/tests/${id}`)).status, 204);
});

test("Home lists the open test that closes first before longer and upcoming ones", async (testContext) => {
  const school = await startSchool(testContext);
  const { getTimestamp } = school.server.clock;
  await createOpenTest(school, { title: "Week", opensAt: getTimestamp(-DAY_MS), closesAt: getTimestamp(6 * DAY_MS) });
  await createOpenTest(school, {
    title: "Upcoming",
    opensAt: getTimestamp(DAY_MS),
    closesAt: getTimestamp(2 * DAY_MS),
  });
  await createOpenTest(school, { title: "Hour", closesAt: getTimestamp(HOUR_MS) });

  const { pendingTests } = (await school.student.api.get("/home")).body;

  assert.deepEqual(
    pendingTests.map((item) => item.title),
    ["Hour", "Week", "Upcoming"],
  );
});
