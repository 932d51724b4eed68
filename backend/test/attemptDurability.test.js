import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { test } from "node:test";
import supertest from "supertest";
import { createFakeClock } from "../../dev/fakes/fakeClock.js";
import { getDatabasePath } from "../src/db/openDatabase.js";
import { buildAnswers, startTestAttempt } from "./support/attempts.js";
import { startSchool } from "./support/school.js";
import { createOpenTest } from "./support/tests.js";

const ENTRY_POINT_PATH = path.join(import.meta.dirname, "../src/server.js");

/** Runs the production entry point until `work(client)` settles, then kills it with SIGKILL. */
async function runUntilKilled({ dataDirectory, signingSecret }, work) {
  const serverProcess = spawn(process.execPath, [ENTRY_POINT_PATH], {
    env: { DATA_DIRECTORY: dataDirectory, SIGNING_SECRET: signingSecret, PORT: "0" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(serverProcess, "exit");
  try {
    for await (const logLine of createInterface(serverProcess.stdout)) {
      const { port } = JSON.parse(logLine);
      if (port) {
        return await work(supertest(`http://127.0.0.1:${port}`));
      }
    }
    throw new Error("the server process exited before it logged a port");
  } finally {
    serverProcess.kill("SIGKILL");
    await exited;
  }
}

test("an acknowledged answer survives SIGKILL of the backend", async (testContext) => {
  // The server process reads the system clock.
  const school = await startSchool(testContext, { clock: createFakeClock(Date.now()) });
  const { server, student } = school;
  const attempt = await startTestAttempt(student, await createOpenTest(school));
  await server.database.connection.backup(getDatabasePath(server.config.dataDirectory));
  const headers = { Authorization: `Bearer ${student.token}` };
  const save = { answers: buildAnswers(attempt, [[2]]), revision: 1 };

  await runUntilKilled(server.config, (client) =>
    client.put(`/attempts/${attempt.id}/answers`).set(headers).send(save).expect(200),
  );

  const { body } = await runUntilKilled(server.config, (client) => client.get(`/attempts/${attempt.id}`).set(headers));
  assert.deepEqual(Object.values(body.answers), [[2]]);
});
