import assert from "node:assert/strict";
import { test } from "node:test";
import { startSchool } from "./support/school.js";

test("malformed JSON gets 400 MALFORMED_JSON", async (testContext) => {
  const { teacher } = await startSchool(testContext);

  const response = await teacher.api.post("/sessions").type("json").send('{"title": ').expect(400);

  assert.equal(response.body.code, "MALFORMED_JSON");
});

test("a field of the wrong type is named in the error and nothing is stored", async (testContext) => {
  const { server, teacher, batch } = await startSchool(testContext);
  const session = { batchId: batch.id, title: "Optics", startAt: server.clock.getTimestamp(), durationMin: "45" };

  const response = await teacher.api.post("/sessions", session).expect(400);

  assert.equal(response.body.details[0].path, "durationMin");
  assert.deepEqual((await teacher.api.get("/sessions")).body.items, []);
});

test("an unknown id gets 404 NOT_FOUND", async (testContext) => {
  const { teacher } = await startSchool(testContext);

  const response = await teacher.api.post("/sessions/unknown/start").expect(404);

  assert.equal(response.body.code, "NOT_FOUND");
});

test("a JSON body above 1 MB gets 413", async (testContext) => {
  const { teacher } = await startSchool(testContext);

  assert.equal((await teacher.api.post("/sessions", { title: "x".repeat(1024 * 1024) })).status, 413);
});

test("an invalid cursor gets 400", async (testContext) => {
  const { teacher } = await startSchool(testContext);

  assert.equal((await teacher.api.get("/sessions?cursor=invalid")).status, 400);
});

test("invalid percent-encoding in a path gets 400", async (testContext) => {
  const { teacher } = await startSchool(testContext);

  assert.equal((await teacher.api.get("/sessions/%E0%A4")).status, 400);
});
