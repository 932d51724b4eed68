import assert from "node:assert/strict";
import { test } from "node:test";
import { startSchool } from "./support/school.js";

function postSession({ teacher, batch }, title) {
  const session = { batchId: batch.id, title, startAt: "2027-01-12T04:30:00.000Z", durationMin: 45 };
  return teacher.api.post("/sessions", session).set("Idempotency-Key", "key-1");
}

test("a repeated Idempotency-Key returns the first result after a restart", async (testContext) => {
  const school = await startSchool(testContext);
  const firstResponse = await postSession(school, "Optics").expect(201);
  await school.server.restartServer();

  const secondResponse = await postSession(school, "Optics").expect(201);

  assert.deepEqual(secondResponse.body, firstResponse.body);
});

test("the same Idempotency-Key with another body gets 409", async (testContext) => {
  const school = await startSchool(testContext);
  await postSession(school, "Optics").expect(201);

  assert.equal((await postSession(school, "Magnetism")).status, 409);
});

test("two users can use the same Idempotency-Key", async (testContext) => {
  const school = await startSchool(testContext);
  await postSession(school, "Optics").expect(201);

  const response = await postSession({ teacher: school.otherTeacher, batch: school.otherBatch }, "Cells");

  assert.equal(response.body.title, "Cells");
});
