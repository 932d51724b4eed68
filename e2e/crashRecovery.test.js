// Kills the production backend with SIGKILL while clients write. Each client repeats a write until it is acknowledged,
// under the same identity, as the app does.

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { createSignature } from "../backend/src/signatures.js";
import { startTestAttempt } from "../backend/test/support/attempts.js";
import { startBackendProcess } from "../backend/test/support/backendProcess.js";
import { TERM_FEE } from "../backend/test/support/fees.js";
import { openThread } from "../backend/test/support/messaging.js";
import { startMockHttpServer } from "../backend/test/support/mockHttpServer.js";
import { startLiveSession, startSchool } from "../backend/test/support/school.js";
import { connectTestSocket } from "../backend/test/support/testSocket.js";
import { createOpenTest } from "../backend/test/support/tests.js";
import { createFakeClock } from "../dev/fakes/fakeClock.js";
import { createRandom } from "../dev/seed/random.js";

const KILL_COUNT = 20;
const RETRY_DELAY_MS = 20;
const KEY_SECRET = "secret";

/** An answer other than success is a test failure; a lost connection or a rate limit is retried. */
async function retryUntilAcknowledged(sendWrite) {
  for (;;) {
    try {
      return await sendWrite();
    } catch (error) {
      if (error instanceof assert.AssertionError) {
        throw error;
      }
      await sleep(RETRY_DELAY_MS, undefined, { ref: false });
    }
  }
}

function createClient(url) {
  function sendRequest(user, method, urlPath, body = {}) {
    const headers = {
      Authorization: `Bearer ${user.token}`,
      "Content-Type": "application/json",
      "Idempotency-Key": randomUUID(),
    };
    return retryUntilAcknowledged(async () => {
      const response = await fetch(url + urlPath, { method, headers, body: JSON.stringify(body) });
      const result = await response.json();
      assert.ok(response.ok, result.message);
      return result;
    });
  }

  /** Sends `events`, each [type, payload], on a new socket, and resolves with the last acknowledgement. */
  function sendEvents(user, events) {
    const requestId = randomUUID();
    return retryUntilAcknowledged(async () => {
      const client = await connectTestSocket(url, user.token);
      let reply;
      for (const [type, payload] of events) {
        reply = await Promise.race([
          client.sendRequest(type, payload, `${requestId}:${type}`),
          client.waitForClose().then(() => null),
        ]);
        if (!reply || reply.payload.code === "RATE_LIMITED") {
          await client.closeSocket();
          throw new Error("socket closed before the reply, or the frame was rate limited");
        }
        assert.equal(reply.type, "ack", reply.payload.message);
      }
      await client.closeSocket();
      return reply.payload;
    });
  }

  return { sendRequest, sendEvents };
}

async function startPaymentProvider(testContext) {
  const provider = await startMockHttpServer(testContext, (response) =>
    response.end(JSON.stringify({ id: randomUUID(), amount: TERM_FEE.amountPaise, status: "created" })),
  );
  return {
    PAYMENT_ORDERS_URL: provider.url,
    PAYMENT_CHECKOUT_URL: provider.url,
    PAYMENT_KEY_ID: "key",
    PAYMENT_KEY_SECRET: KEY_SECRET,
  };
}

/** Each workload's `sendWrite(index)` resolves with the value that its `sql` must then return for that write. */
async function createWorkloads(school, { sendRequest, sendEvents }) {
  const { student, parent, admin } = school;
  const { id: sessionId } = await startLiveSession(school);
  const { id: threadId } = await openThread(school);
  const attempt = await startTestAttempt(student, await createOpenTest(school));
  // Saves overwrite one row, so a trigger keeps their history.
  school.server.database.connection.exec(`
    CREATE TABLE saved_revisions (revision INTEGER);
    CREATE TRIGGER record_first_save AFTER INSERT ON answers BEGIN INSERT INTO saved_revisions VALUES (new.revision); END;
    CREATE TRIGGER record_save AFTER UPDATE ON answers WHEN new.revision <> old.revision
      BEGIN INSERT INTO saved_revisions VALUES (new.revision); END;`);

  return {
    answer: {
      sql: "SELECT revision FROM saved_revisions ORDER BY rowid",
      async sendWrite(index) {
        const save = { answers: { [attempt.questions[0].id]: [index % 4] }, revision: index + 1 };
        return (await sendRequest(student, "PUT", `/attempts/${attempt.id}/answers`, save)).revision;
      },
    },
    hand: {
      sql: "SELECT id FROM hand_raises ORDER BY sequence_number",
      sendWrite: async () =>
        (
          await sendEvents(
            student,
            ["session:join", "hand:raise"].map((type) => [type, { sessionId }]),
          )
        ).handRaiseId,
    },
    message: {
      sql: "SELECT text FROM messages ORDER BY rowid",
      async sendWrite(index) {
        await sendEvents(parent, [["message:send", { threadId, text: `Message ${index}` }]]);
        return `Message ${index}`;
      },
    },
    payment: {
      sql: "SELECT gateway_payment_id FROM fee_dues LEFT JOIN payments ON fee_due_id = fee_dues.id ORDER BY receipt_number",
      async sendWrite(index) {
        const feeDue = await sendRequest(admin, "POST", "/fee-dues", { ...TERM_FEE, studentId: student.id });
        const { id, gatewayOrderId } = await sendRequest(parent, "POST", `/fee-dues/${feeDue.id}/payments`);
        const gatewayPaymentId = `pay_${index}`;
        await sendRequest(parent, "POST", `/payments/${id}/verify`, {
          gatewayPaymentId,
          signature: createSignature(KEY_SECRET, `${gatewayOrderId}|${gatewayPaymentId}`),
        });
        return gatewayPaymentId;
      },
    },
  };
}

test(`the backend is killed ${KILL_COUNT} times during an exam and a live class`, async (testContext) => {
  // The child process reads the system clock.
  const school = await startSchool(testContext, { usesFileDatabase: true, clock: createFakeClock(Date.now()) });
  const environment = await startPaymentProvider(testContext);
  let backend = await startBackendProcess(testContext, school.server, { environment });
  const workloads = Object.entries(await createWorkloads(school, createClient(backend.url))).map(
    ([name, workload]) => ({ ...workload, name, acknowledgedValues: [] }),
  );
  let isFinished = false;

  async function runWorkload({ sendWrite, acknowledgedValues }) {
    while (!isFinished) {
      acknowledgedValues.push(await sendWrite(acknowledgedValues.length));
    }
  }

  async function killBackendRepeatedly() {
    const random = createRandom("kill times");
    for (let killIndex = 0; killIndex < KILL_COUNT && !isFinished; killIndex += 1) {
      await sleep(200 + 300 * random());
      await backend.stopProcess("SIGKILL");
      backend = await startBackendProcess(testContext, school.server, {
        environment: { ...environment, PORT: String(backend.port) },
      });
    }
    isFinished = true;
  }

  const killLoop = killBackendRepeatedly();
  await Promise.all([killLoop, ...workloads.map(runWorkload)]).finally(() => {
    isFinished = true;
    // A backend that started after a failed test's teardown would keep the process alive.
    return killLoop;
  });
  await backend.stopProcess("SIGKILL");

  for (const { name, sql, acknowledgedValues } of workloads) {
    await testContext.test(`each acknowledged ${name} is stored once`, (subtestContext) => {
      subtestContext.diagnostic(`${acknowledgedValues.length} acknowledged`);
      assert.deepEqual(school.server.database.getValues(sql), acknowledgedValues);
    });
  }
});
