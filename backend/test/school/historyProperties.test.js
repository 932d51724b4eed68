// Random changes to a school must leave every past register, ranking, assignment list and receipt as it was.

import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@frontbench/shared/time.js";
import fc from "fast-check";
import { updateProfile } from "../../src/services/accounts/profile.service.js";
import { issueToken } from "../../src/services/accounts/tokens.service.js";
import { completeAttempt } from "../support/attempts.js";
import { addAssignment, submitPhoto } from "../support/coursework.js";
import { createStudentFee } from "../support/fees.js";
import { joinSession } from "../support/liveClass.js";
import { startLiveSession, startSchool } from "../support/school.js";
import { deactivateAndDelete, setUserActive, startNewYear } from "../support/schoolChanges.js";
import { createOpenTest } from "../support/tests.js";

const DELETED_NAME = "Deleted user";

const fetchBody = async (user, path) => (await user.api.get(path).expect(200)).body;

/** Each of these gives the first of `members` a part, and returns the path of the record that it leaves. */
async function holdClass(school, members) {
  const { server, teacher } = school;
  const session = await startLiveSession(school);
  const client = await joinSession(server, members[0], session);
  server.clock.advanceTime(40 * MINUTE_MS);
  await teacher.api.post(`/sessions/${session.id}/end`).expect(200);
  await client.disconnectDevice();
  return `/sessions/${session.id}/attendance`;
}

async function holdTest(school, members) {
  const schoolTest = await createOpenTest(school);
  for (const [index, student] of members.slice(0, 2).entries()) {
    await completeAttempt(student, schoolTest, [[index]]);
  }
  return `/tests/${schoolTest.id}/results`;
}

async function setAssignment(school, members) {
  const assignment = await addAssignment(school);
  await submitPhoto(members[0], assignment);
  return `/assignments/${assignment.id}`;
}

async function collectFee(school, members) {
  const { id } = await createStudentFee({ ...school, student: members[0] });
  await school.admin.api.post(`/fee-dues/${id}/office-payment`).expect(200);
  return `/fee-dues/${id}`;
}

// A move from a batch that the student is not in is refused, which is as good a case as any.
const CHANGES = {
  join: ({ admin }, student, [batch]) =>
    admin.api.post(`/batches/${batch.id}/members`, { studentIds: [student.id] }).expect(204),
  move: ({ admin }, student, [fromBatch, toBatch]) =>
    admin.api.post(`/students/${student.id}/move`, { fromBatchId: fromBatch.id, toBatchId: toBatch.id }),
  remove: ({ admin }, student, [batch]) => admin.api.delete(`/batches/${batch.id}/members/${student.id}`).expect(204),
  deactivate: (school, student) => setUserActive(school, student, false),
  reactivate: (school, student) => setUserActive(school, student, true),
  rename: ({ server }, student) => updateProfile(server.context, student, { name: "Rocky" }),
  delete: deactivateAndDelete,
};

const changeArbitrary = fc.record({
  kind: fc.constantFrom(...Object.keys(CHANGES)),
  studentIndex: fc.nat(3),
  isReversed: fc.boolean(),
});
const roundsArbitrary = fc.array(fc.array(changeArbitrary, { minLength: 4, maxLength: 6 }), {
  minLength: 2,
  maxLength: 2,
});

/** A deactivation revokes tokens, so each member gets a new one. */
async function signInMembers({ server, admin, batch }) {
  const { items } = await fetchBody(admin, `/users?batchId=${batch.id}`);
  return items
    .filter((student) => student.isActive)
    .map((student) => ({ ...student, token: issueToken(server.context, student.id) }))
    .map((student) => ({ ...student, api: server.createApiClient(student.token) }));
}

/** Returns JSON without the permission to edit. Rows are ordered by id, because a deletion changes their order by name. */
async function readRecord({ admin }, path) {
  const body = await fetchBody(admin, path);
  const getId = (row) => row.studentId ?? row.id;
  body.items?.sort((first, second) => getId(first).localeCompare(getId(second)));
  return JSON.stringify({ ...body, canEdit: undefined });
}

async function addRecords(school, recordsByPath) {
  const members = await signInMembers(school);
  const paths = [];
  for (const addRecord of members.length > 0 ? [holdClass, holdTest, setAssignment, collectFee] : []) {
    paths.push(await addRecord(school, members));
  }
  school.server.clock.advanceTime(2 * DAY_MS);
  await school.server.runJobs();
  for (const path of paths) {
    recordsByPath.set(path, await readRecord(school, path));
  }
}

async function assertRecordsUnchanged(school, recordsByPath, deletedNames) {
  for (const [path, record] of recordsByPath) {
    const expected = deletedNames.reduce((json, name) => json.replaceAll(name, DELETED_NAME), record);
    assert.deepEqual(JSON.parse(await readRecord(school, path)), JSON.parse(expected));
  }
}

async function checkRounds(school, rounds) {
  const students = [...school.students, school.otherStudent];
  const batches = [school.batch, school.otherBatch];
  const recordsByPath = new Map();
  const deletedNames = [];
  for (const changes of rounds) {
    await addRecords(school, recordsByPath);
    for (const { kind, studentIndex, isReversed } of changes) {
      const student = students[studentIndex];
      if (!deletedNames.includes(student.name)) {
        school.server.clock.advanceTime(MINUTE_MS);
        await CHANGES[kind](school, student, isReversed ? batches.toReversed() : batches);
        deletedNames.push(...(kind === "delete" ? [student.name] : []));
        await assertRecordsUnchanged(school, recordsByPath, deletedNames);
      }
    }
  }
  await startNewYear(school).expect(201);
  await assertRecordsUnchanged(school, recordsByPath, deletedNames);
}

test("joins, moves, deactivations, deletions and a new year change no past record but a deleted name", (testContext) =>
  fc.assert(
    fc.asyncProperty(roundsArbitrary, async (rounds) => checkRounds(await startSchool(testContext), rounds)),
    { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 8) },
  ));
