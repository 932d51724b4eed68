import assert from "node:assert/strict";
import { test } from "node:test";
import supertest from "supertest";
import { createFakeClock } from "../../../dev/fakes/fakeClock.js";
import {
  buildAnswers,
  fetchAttempt,
  refuseAutocommits,
  saveSelections,
  startSchoolWithAttempt,
  startTestAttempt,
} from "../support/attempts.js";
import { startBackendProcess } from "../support/backendProcess.js";
import { startSchool } from "../support/school.js";
import { createOpenTest } from "../support/tests.js";

test("an acknowledged answer survives SIGKILL of the backend", async (testContext) => {
  // The backend process reads the system clock.
  const school = await startSchool(testContext, { usesFileDatabase: true, clock: createFakeClock(Date.now()) });
  const attempt = await startTestAttempt(school.student, await createOpenTest(school));
  const headers = { Authorization: `Bearer ${school.student.token}` };
  const firstProcess = await startBackendProcess(testContext, school.server);
  const save = { answers: buildAnswers(attempt, [[2]]), revision: 1 };
  await supertest(firstProcess.url).put(`/attempts/${attempt.id}/answers`).set(headers).send(save).expect(200);

  await firstProcess.stopProcess("SIGKILL");

  const secondProcess = await startBackendProcess(testContext, school.server);
  const { body } = await supertest(secondProcess.url).get(`/attempts/${attempt.id}`).set(headers);
  assert.deepEqual(Object.values(body.answers), [[2]]);
});

test("an overdue attempt reads as submitted while a full disk refuses its submission", async (testContext) => {
  const { server, student, attempt } = await startSchoolWithAttempt(testContext);
  await saveSelections(student, attempt, [[0]]).expect(200);
  server.clock.setTime(Date.parse(attempt.deadlineAt));

  refuseAutocommits(testContext, server);

  assert.equal((await fetchAttempt(student, attempt)).score, 4);
});
