import assert from "node:assert/strict";
import { test } from "node:test";
import { completeAttempt } from "./support/attempts.js";
import { createStudentFee } from "./support/fees.js";
import { enrolParent, scheduleSession, startSchool } from "./support/school.js";
import { createOpenTest } from "./support/tests.js";

async function fetchHome(user, query = {}) {
  return (await user.api.get("/home").query(query).expect(200)).body;
}

test("a submitted test moves from the pending tests to the latest result", async (testContext) => {
  const school = await startSchool(testContext);
  await createOpenTest(school, { title: "Light" });
  await completeAttempt(school.student, await createOpenTest(school, { title: "Motion" }), [[0]]);

  const home = await fetchHome(school.student);

  assert.deepEqual(
    home.pendingTests.map(({ title }) => title),
    ["Light"],
  );
  assert.equal(home.latestResult.title, "Motion");
});

test("the fee due is the sum of the selected child's unpaid dues", async (testContext) => {
  const school = await startSchool(testContext);
  const parent = await enrolParent(school.server, {}, [school.student, school.otherStudent]);
  await createStudentFee(school, { amountPaise: 100, dueAt: "2027-03-01" });
  await createStudentFee(school, { amountPaise: 250, dueAt: "2027-02-01" });
  await createStudentFee(school, { amountPaise: 9000, studentId: school.otherStudent.id });

  const home = await fetchHome(parent, { studentId: school.student.id });

  assert.deepEqual(home.unpaidFees, { amountPaise: 350, dueAt: "2027-02-01" });
});

test("a parent with no linked child gets only the unread counts", async (testContext) => {
  const { server } = await startSchool(testContext);

  const home = await fetchHome(await enrolParent(server, {}, []));

  assert.deepEqual(home, { unreadChatCount: 0, unreadNotificationCount: 0 });
});

test("a teacher's day ends at midnight in the school's time zone", async (testContext) => {
  const school = await startSchool(testContext);
  await scheduleSession(school, { title: "Monday night", startAt: "2027-01-11T23:59:00+05:30" });
  await scheduleSession(school, { title: "Tuesday", startAt: "2027-01-12T00:00:00+05:30" });

  const home = await fetchHome(school.teacher);

  assert.deepEqual(
    home.todaySessions.map(({ title }) => title),
    ["Monday night"],
  );
});
