// Hands, attendance and notifications as release 0.1.0 stored them.

import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import SqliteConnection from "better-sqlite3";
import { initializeDatabase } from "../../src/db/openDatabase.js";
import { selectUnansweredHandPage } from "../../src/db/queries/hands/unansweredHands.queries.js";
import { runWriteOnce } from "../../src/services/idempotency.service.js";
import { renderNotification } from "../../src/services/messaging/notificationText.js";
import { storeMissingAttendanceTotals } from "../../src/services/sessions/classFigures.service.js";
import { startLiveClass } from "../support/liveClass.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";

const FIXTURE_PATH = path.join(import.meta.dirname, "../fixtures/schema-13.sqlite.gz");

// A class that only one student attended. "Why?" was dismissed and then answered; "How?" was only dismissed.
const CLASS_SQL = `
  CREATE TEMP TABLE member AS SELECT batch_id, student_id, joined_at AS start_at FROM batch_students LIMIT 1;
  INSERT INTO sessions (id, batch_id, title, start_at, duration_min, status, started_at, ended_at)
  SELECT 'class', batch_id, 'Optics', start_at, 1, 'ended', start_at, start_at + 60000 FROM member;
  INSERT INTO attendance_records SELECT 'class', student_id, start_at, start_at + 60000 FROM member;
  INSERT INTO hand_raises (session_id, student_id, raised_at, id, question_text, state, dismissal_reason)
  SELECT 'class', student_id, start_at, hands.* FROM member CROSS JOIN (VALUES
    ('why', 'Why?', 'dismissed', 'teacher'), ('how', 'How?', 'dismissed', 'teacher'), ('again', 'Why?', 'answered', NULL)
  ) AS hands;`;

function upgradeDatabase(testContext) {
  const filePath = path.join(createTemporaryDirectory(testContext), "released.sqlite");
  fs.writeFileSync(filePath, gunzipSync(fs.readFileSync(FIXTURE_PATH)));
  return initializeDatabase(new SqliteConnection(filePath).exec(CLASS_SQL), console);
}

test("a dismissed question is unanswered after the upgrade, unless it was answered later", (testContext) => {
  const database = upgradeDatabase(testContext);
  const batchIds = database.getValues("SELECT id FROM batches");

  const hands = selectUnansweredHandPage(database, { batchIds, teacherId: null, limit: 100 });

  const handIds = hands.filter(({ sessionId }) => sessionId === "class").map(({ id }) => id);
  assert.deepEqual(handIds, ["how"]);
});

for (const [type, input] of [
  ["hand:raise", { sessionId: "class", questionText: null }],
  ["hand:edit", { handRaiseId: "why", questionText: "Why?" }],
]) {
  test(`a ${type} from before the upgrade is acknowledged again under its requestId`, async (testContext) => {
    const { server, student, studentClient } = await startLiveClass(testContext);
    const writeIdentity = { userId: student.id, idempotencyKey: "socket|request-1", requestContent: [type, input] };
    runWriteOnce(server.context, writeIdentity, () => ({}));

    const payload = { ...input, questionText: input.questionText ?? undefined };
    const reply = await studentClient.sendRequest(type, payload, "request-1");

    assert.equal(reply.type, "ack");
  });
}

test("a job stores the attendance totals of a class from before the upgrade", (testContext) => {
  const database = upgradeDatabase(testContext);

  storeMissingAttendanceTotals({ database, clock: { getTime: () => 0 } });

  assert.equal(database.getValue("SELECT present_count FROM sessions WHERE id = 'class'"), 1);
});

test("a stored move notification, which lacks the old time, still reads well", () => {
  const parameters = JSON.stringify({ title: "Optics", startAt: "2027-01-11T11:00:00.000Z" });

  const { body } = renderNotification(
    { config: { schoolTimeZone: "Asia/Kolkata" } },
    { type: "session_moved", language: "en", parameters },
  );

  assert.match(body, /^Optics is now on Mon, 11 Jan, 4:30\spm\.$/);
});
