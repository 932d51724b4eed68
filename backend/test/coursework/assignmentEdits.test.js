import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import { addAssignment, submitPhoto } from "../support/coursework.js";
import { getInboxItems } from "../support/messaging.js";
import { startSchool } from "../support/school.js";

test("an edit keeps the fields that it omits, and increments the version", async (testContext) => {
  const school = await startSchool(testContext);
  const assignment = await addAssignment(school, { subject: "Physics" });

  const { body } = await school.teacher.api.patch(`/assignments/${assignment.id}`, { title: "Lenses" }).expect(200);

  assert.deepEqual(body, { ...assignment, title: "Lenses", version: 2 });
});

test("an edit with an outdated expectedVersion changes nothing", async (testContext) => {
  const school = await startSchool(testContext);
  const path = `/assignments/${(await addAssignment(school)).id}`;
  await school.teacher.api.patch(path, { title: "Lenses", expectedVersion: 1 }).expect(200);

  const { body } = await school.teacher.api.patch(path, { title: "Mirrors", expectedVersion: 1 }).expect(409);

  assert.equal(body.code, "EDIT_CONFLICT");
  assert.equal((await school.student.api.get(path)).body.title, "Lenses");
});

test("a changed due date notifies the family with the new date", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await addAssignment(school, { title: "Lenses" });

  await school.teacher.api.patch(`/assignments/${id}`, { dueAt: "2027-01-15T14:30:00.000Z" }).expect(200);

  const [item] = await getInboxItems(school.parent, "assignment_moved");
  assert.match(item.body, /^Lenses is now due on Fri, 15 Jan, 8:00\spm$/);
});

test("an edit that repeats the due date notifies nobody", async (testContext) => {
  const school = await startSchool(testContext);
  const { id, dueAt } = await addAssignment(school);

  await school.teacher.api.patch(`/assignments/${id}`, { title: "Lenses", dueAt }).expect(200);

  assert.deepEqual(await getInboxItems(school.student, "assignment_moved"), []);
});

test("a later due date makes a late submission punctual", async (testContext) => {
  const school = await startSchool(testContext);
  const { clock } = school.server;
  const assignment = await addAssignment(school, { dueAt: clock.getTimestamp(-DAY_MS) });
  const { id } = await submitPhoto(school.student, assignment);

  await school.teacher.api.patch(`/assignments/${assignment.id}`, { dueAt: clock.getTimestamp(DAY_MS) }).expect(200);

  assert.equal((await school.student.api.get(`/submissions/${id}`)).body.late, false);
});

for (const [maxMarks, expectedStatus] of [
  [8, 200],
  [7.99, 409],
]) {
  test(`with a grade of 8, changing maxMarks to ${maxMarks} gets status ${expectedStatus}`, async (testContext) => {
    const school = await startSchool(testContext);
    const assignment = await addAssignment(school);
    const { id } = await submitPhoto(school.student, assignment);
    await school.teacher.api.post(`/submissions/${id}/grade`, { marks: 8 }).expect(200);

    await school.teacher.api.patch(`/assignments/${assignment.id}`, { maxMarks }).expect(expectedStatus);
  });
}

test("deleting an assignment deletes its notifications", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await addAssignment(school);

  await school.teacher.api.delete(`/assignments/${id}`).expect(204);

  assert.deepEqual(await getInboxItems(school.student, "assignment_set"), []);
});
