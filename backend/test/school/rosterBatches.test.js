import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import { getUserByName, importLines, listCodes, listNames, sendRoster } from "../importers/support/rosterRequests.js";
import { startSchool } from "../support/school.js";

const HEADER = "Adm No,Name,Batch";

async function listBatchNames(admin, studentName) {
  return listNames((await getUserByName(admin, studentName)).batches).sort();
}

/** Starts a school in which Riya Das, admission number 001, joined Class 10 A yesterday. */
async function startSchoolWithRiya(testContext) {
  const school = await startSchool(testContext);
  await importLines(school.admin, HEADER, "001,Riya Das,10 A");
  school.server.clock.advanceTime(DAY_MS);
  return { ...school, riya: await getUserByName(school.admin, "Riya Das") };
}

for (const [heading, courses, expectedBatchNames] of [
  ["Course", ["JEE", "NEET"], ["Morning (JEE)", "Morning (NEET)"]],
  ["Class", ["11", "12"], ["Morning (Class 11)", "Morning (Class 12)"]],
]) {
  test(`batches of one name stay apart when their ${heading} differs`, async (testContext) => {
    const { admin } = await startSchool(testContext);

    const report = await importLines(
      admin,
      `Name,${heading},Batch`,
      `Om Rao,${courses[0]},Morning`,
      `Ira Das,${courses[1]},Morning`,
    );

    assert.deepEqual(report.newBatchNames, expectedBatchNames);
  });
}

test("a new section of class X joins the course Class 10", async (testContext) => {
  const { admin } = await startSchool(testContext);

  await importLines(admin, "Name,Class,Section", "Om Rao,X,B");

  assert.equal((await admin.api.get("/courses")).body.items.length, 2);
});

test("a preview lists a student whom the file puts in another batch", async (testContext) => {
  const { admin, riya } = await startSchoolWithRiya(testContext);

  const { body } = await sendRoster(admin, "/roster-imports/preview", [HEADER, "001,Riya Das,11 A"]);

  assert.deepEqual(body.otherBatchStudents, [
    { id: riya.id, name: "Riya Das", currentBatchNames: ["Class 10 A"], batchName: "Class 11 A" },
  ]);
});

for (const [action, expectedBatchNames] of [
  ["move", ["Class 11 A"]],
  ["add", ["Class 10 A", "Class 11 A"]],
  ["leave", ["Class 10 A"]],
]) {
  test(`otherBatchAction=${action} leaves the student in ${expectedBatchNames.join(" and ")}`, async (testContext) => {
    const { admin } = await startSchoolWithRiya(testContext);

    await sendRoster(admin, `/roster-imports?otherBatchAction=${action}`, [HEADER, "001,Riya Das,11 A"]).expect(201);

    assert.deepEqual(await listBatchNames(admin, "Riya Das"), expectedBatchNames);
  });
}

test("importing the same file again does not put a moved student back", async (testContext) => {
  const { admin, riya, batch, otherBatch } = await startSchoolWithRiya(testContext);
  await admin.api.post(`/students/${riya.id}/move`, { fromBatchId: batch.id, toBatchId: otherBatch.id }).expect(204);

  await importLines(admin, HEADER, "001,Riya Das,10 A");

  assert.deepEqual(await listBatchNames(admin, "Riya Das"), ["Class 8 B"]);
});

test("a move to the next class keeps the student in a batch that is not a class", async (testContext) => {
  const { admin } = await startSchoolWithRiya(testContext);
  await sendRoster(admin, "/roster-imports?otherBatchAction=add", [HEADER, "001,Riya Das,Olympiad"]).expect(201);

  await sendRoster(admin, "/roster-imports?otherBatchAction=move", [HEADER, "001,Riya Das,11 A"]).expect(201);

  assert.deepEqual(await listBatchNames(admin, "Riya Das"), ["Class 11 A", "Olympiad"]);
});

test("an archived batch is never matched", async (testContext) => {
  const { server, admin, batch } = await startSchool(testContext);
  server.database.runStatement("UPDATE batches SET archived_at = ? WHERE id = ?", server.clock.getTime(), batch.id);

  const report = await importLines(admin, HEADER, "001,Riya Das,10 A");

  assert.deepEqual(report.newBatchNames, ["Class 10 A"]);
});

test("a deactivated student's row changes nothing, and gets a warning", async (testContext) => {
  const { admin, riya } = await startSchoolWithRiya(testContext);
  await admin.api.patch(`/users/${riya.id}`, { isActive: false }).expect(200);

  const report = await importLines(admin, HEADER, "001,Riya Das,11 A");

  assert.deepEqual([report.updatedStudentCount, listCodes(report.warnings)], [0, [[2, "STUDENT_DEACTIVATED"]]]);
});

test("two overlapping rosters that are imported at once enrol each student once", async (testContext) => {
  const { admin } = await startSchool(testContext);
  const lines = ["Name,Class", ...Array.from({ length: 1000 }, (_value, index) => `Student ${index},6 A`)];

  const reports = await Promise.all([importLines(admin, ...lines), importLines(admin, ...lines.slice(0, 2))]);

  assert.equal(reports[0].newStudentCount + reports[1].newStudentCount, 1000);
});
