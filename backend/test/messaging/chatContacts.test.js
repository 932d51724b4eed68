import assert from "node:assert/strict";
import { test } from "node:test";
import { openThread } from "../support/messaging.js";
import { enrolSubjectTeacher, startSchool } from "../support/school.js";

function openThreadAsTeacher({ teacher, student }, parent) {
  return teacher.api.post("/chat-threads", { parentId: parent.id, studentId: student.id });
}

test("a parent gets each teacher's subjects, or null for all", async (testContext) => {
  const school = await startSchool(testContext);
  await enrolSubjectTeacher(school, ["Physics", "Mathematics"], "Vikram Rao");

  const { body } = await school.parent.api.get(`/students/${school.student.id}/teachers`).expect(200);

  assert.deepEqual(
    body.items.map(({ name, subjects }) => [name, subjects]),
    [
      ["Meera Iyer", null],
      ["Vikram Rao", ["Mathematics", "Physics"]],
    ],
  );
});

test("a teacher and a parent open the same thread", async (testContext) => {
  const school = await startSchool(testContext);

  const { body } = await openThreadAsTeacher(school, school.parent).expect(201);

  assert.equal((await openThread(school)).id, body.id);
});

test("a teacher cannot open a thread with another student's parent", async (testContext) => {
  const school = await startSchool(testContext);

  await openThreadAsTeacher(school, school.otherParent).expect(404);
});

test("an empty thread that a teacher opened is listed only for the teacher", async (testContext) => {
  const school = await startSchool(testContext);

  await openThreadAsTeacher(school, school.parent).expect(201);

  assert.equal((await school.teacher.api.get("/chat-threads")).body.items.length, 1);
  assert.equal((await school.parent.api.get("/chat-threads")).body.items.length, 0);
});
