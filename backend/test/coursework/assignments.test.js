import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import { countPendingAssignments } from "../../src/services/coursework/assignments.service.js";
import { removeBatchMember } from "../../src/services/school/batches.service.js";
import { addAssignment, submitPhoto } from "../support/coursework.js";
import { getInboxItems } from "../support/messaging.js";
import { enrolParent, startSchool } from "../support/school.js";

async function listTitles(user, queryString) {
  const { body } = await user.api.get(`/assignments?${queryString}`).expect(200);
  return body.items.map((assignment) => assignment.title);
}

async function listRoster(teacher, assignment, queryString = "") {
  const { body } = await teacher.api.get(`/assignments/${assignment.id}/roster?${queryString}`).expect(200);
  return body.items.map(({ studentName, submission }) => [studentName, submission?.state ?? null]);
}

test("a new assignment notifies the batch's students and their parents", async (testContext) => {
  const school = await startSchool(testContext);

  await addAssignment(school);

  assert.equal((await getInboxItems(school.student, "assignment_set")).length, 1);
  assert.equal((await getInboxItems(school.parent, "assignment_set")).length, 1);
});

test("the pending filter lists unsubmitted assignments, earliest due date first", async (testContext) => {
  const school = await startSchool(testContext);
  await addAssignment(school, { title: "Sound", dueAt: school.server.clock.getTimestamp(2 * DAY_MS) });
  await addAssignment(school, { title: "Light", dueAt: school.server.clock.getTimestamp(DAY_MS) });
  await submitPhoto(school.student, await addAssignment(school, { title: "Motion" }));

  assert.deepEqual(await listTitles(school.student, "filter=pending"), ["Light", "Sound"]);
});

test("an assignment that was due before the student joined the batch is not counted as pending", async (testContext) => {
  const school = await startSchool(testContext);
  await addAssignment(school, { dueAt: school.server.clock.getTimestamp(-DAY_MS) });
  await addAssignment(school, { dueAt: school.server.clock.getTimestamp(DAY_MS) });

  assert.equal(countPendingAssignments(school.server.context, school.student), 1);
});

test("the ungraded filter lists only assignments with a submission to grade", async (testContext) => {
  const school = await startSchool(testContext);
  await addAssignment(school, { title: "Sound" });
  await submitPhoto(school.student, await addAssignment(school, { title: "Light" }));
  const submission = await submitPhoto(school.student, await addAssignment(school, { title: "Motion" }));
  await school.teacher.api.post(`/submissions/${submission.id}/grade`, { marks: 8 }).expect(200);

  assert.deepEqual(await listTitles(school.teacher, "filter=ungraded"), ["Light"]);
});

test("a teacher gets the counts of ungraded, graded and missing submissions", async (testContext) => {
  const school = await startSchool(testContext);
  const assignment = await addAssignment(school);
  await submitPhoto(school.student, assignment);

  const { body } = await school.teacher.api.get(`/assignments/${assignment.id}`).expect(200);

  assert.deepEqual([body.ungradedCount, body.gradedCount, body.missingCount], [1, 0, 2]);
});

test("the roster shows who has and has not submitted, by name", async (testContext) => {
  const school = await startSchool(testContext);
  const assignment = await addAssignment(school);
  await submitPhoto(school.students[1], assignment);

  assert.deepEqual(await listRoster(school.teacher, assignment), [
    ["Aarav Sharma", null],
    ["Diya Patel", "submitted"],
    ["Kabir Khan", null],
  ]);
});

test("the roster's missing state lists only students without a submission", async (testContext) => {
  const school = await startSchool(testContext);
  const assignment = await addAssignment(school);
  await submitPhoto(school.students[1], assignment);

  assert.deepEqual(await listRoster(school.teacher, assignment, "state=missing"), [
    ["Aarav Sharma", null],
    ["Kabir Khan", null],
  ]);
});

test("a student who left the batch stays on the roster of an assignment that they submitted", async (testContext) => {
  const school = await startSchool(testContext);
  const assignment = await addAssignment(school);
  await submitPhoto(school.student, assignment);

  removeBatchMember(school.server.context, school.batch.id, school.student.id);

  assert.deepEqual(await listRoster(school.teacher, assignment, "state=submitted"), [["Aarav Sharma", "submitted"]]);
});

test("a parent reads the child's submission", async (testContext) => {
  const school = await startSchool(testContext);
  const assignment = await addAssignment(school);
  const submission = await submitPhoto(school.student, assignment);

  const { body } = await school.parent.api
    .get(`/assignments/${assignment.id}?studentId=${school.student.id}`)
    .expect(200);

  assert.deepEqual(body.submission, submission);
});

test("an assignment is not found for a parent's child in another batch", async (testContext) => {
  const school = await startSchool(testContext);
  const parent = await enrolParent(school.server, {}, [school.student, school.otherStudent]);
  const { id } = await addAssignment(school);

  await parent.api.get(`/assignments/${id}?studentId=${school.student.id}`).expect(200);
  await parent.api.get(`/assignments/${id}?studentId=${school.otherStudent.id}`).expect(404);
});

test("an assignment without submissions can be deleted", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await addAssignment(school);

  await school.teacher.api.delete(`/assignments/${id}`).expect(204);

  await school.student.api.get(`/assignments/${id}`).expect(404);
});

test("an assignment with a submission cannot be deleted", async (testContext) => {
  const school = await startSchool(testContext);
  const assignment = await addAssignment(school);
  await submitPhoto(school.student, assignment);

  const { body } = await school.teacher.api.delete(`/assignments/${assignment.id}`).expect(409);

  assert.equal(body.code, "ASSIGNMENT_HAS_SUBMISSIONS");
});
