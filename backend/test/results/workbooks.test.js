import assert from "node:assert/strict";
import { test } from "node:test";
import { strFromU8, unzipSync } from "fflate";
import { writeResultWorkbook } from "../../src/services/results/resultWorkbooks.js";
import { completeAttempt } from "../support/attempts.js";
import {
  advanceToClosesAt,
  createClosedTest,
  createPaperExam,
  createPublishedExam,
  downloadWorkbook,
  enrolBatchStudents,
  savePaperEntries,
} from "../support/results.js";
import { startSchool } from "../support/school.js";
import { buildNumericQuestion, createOpenTest } from "../support/tests.js";
import { readWorkbookCells } from "../support/workbooks.js";

async function downloadSheets(school, path) {
  return readWorkbookCells((await downloadWorkbook(school, path)).body);
}

/** Returns the supertest request. */
function uploadSheet({ teacher }, exam, bytes) {
  return teacher.api.post(`/paper-exams/${exam.id}/sheet/preview`).attach("file", Buffer.from(bytes), "marks");
}

test("the test's workbook has the figures of the ranked list", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["AB-", "AAB"]);

  const sheets = await downloadSheets(school, `/tests/${schoolTest.id}/results/export`);

  assert.deepEqual(sheets.Ranks, [
    ["Rank", "Student", "Score", "Percent", "Time (seconds)"],
    [1, "Diya Patel", 7, 58.3, 1],
    [2, "Aarav Sharma", 3, 25, 1],
    ["Absent", "Kabir Khan", null, null, null],
  ]);
});

test("a workbook is named after its batch and test", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["AAA"], { title: 'Light / sound: "part" 2' });

  const { headers } = await downloadWorkbook(school, `/tests/${schoolTest.id}/results/export`);

  assert.equal(headers["content-disposition"], "attachment; filename=Class-10-A-Light-sound-part-2.xlsx");
});

test("a name that starts with = is exported as text", async (testContext) => {
  const school = await startSchool(testContext);
  await enrolBatchStudents(school, ["=1+1"]);
  const schoolTest = await createClosedTest(school, []);

  const { body } = await downloadWorkbook(school, `/tests/${schoolTest.id}/results/export`);

  assert.equal((await readWorkbookCells(body)).Ranks[1][1], "=1+1");
  assert.doesNotMatch(strFromU8(unzipSync(body)["xl/worksheets/sheet1.xml"]), /<f[ >]/);
});

test("a numerical question is exported with its range and its common answers", async (testContext) => {
  const school = await startSchool(testContext);
  const questions = [buildNumericQuestion({ correctRange: { min: 2.4, max: 2.6 } })];
  const schoolTest = await createOpenTest(school, { questions });
  await completeAttempt(school.student, schoolTest, [[-3]]);
  advanceToClosesAt(school, schoolTest);

  const [, row] = (await downloadSheets(school, `/tests/${schoolTest.id}/results/export`)).Questions;

  assert.deepEqual([row[3], row.at(-1)], ["2.4 to 2.6", "-3 (1)"]);
});

test("the batch's workbook has one row for each test", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["AB-", "AAB"]);

  const sheets = await downloadSheets(school, `/batches/${school.batch.id}/performance/export`);

  assert.deepEqual(sheets.Tests.slice(1), [["Laws of motion", "Physics", "2027-01-11", 12, 2, 5, 41.7, 7]]);
});

test("the batch's workbook has each student's score in each test", async (testContext) => {
  const school = await startSchool(testContext);
  await createPublishedExam(school, [50, 60, 70]);
  await createClosedTest(school, ["AAA", "AB-"]);

  const sheets = await downloadSheets(school, `/batches/${school.batch.id}/performance/export`);

  assert.deepEqual(sheets.Students.slice(1), [
    ["Aarav Sharma", null, 75, 50, 12],
    ["Diya Patel", null, 42.5, 60, 3],
    ["Kabir Khan", null, 70, 70, "Absent"],
  ]);
});

test("a workbook that is too large for the main thread is written whole", async () => {
  const rows = Array.from({ length: 3000 }, (_value, index) => [`Student ${index}`, index]);

  const bytes = await writeResultWorkbook([{ name: "Ranks", header: ["Student", "Score"], rows }]);

  assert.deepEqual((await readWorkbookCells(bytes)).Ranks.slice(1), rows);
});

test("a downloaded marks sheet reads back, also for namesakes", async (testContext) => {
  const school = await startSchool(testContext);
  await enrolBatchStudents(school, ["Aarav Sharma"]);
  const exam = await createPaperExam(school);
  await savePaperEntries(school, exam, [0, "absent", null, 62.5]).expect(200);
  const sheet = (await downloadWorkbook(school, `/paper-exams/${exam.id}/sheet`)).body;

  const { marksByStudentId } = (await uploadSheet(school, exam, sheet).expect(200)).body;

  assert.deepEqual(
    school.students.map(({ id }) => marksByStudentId[id]),
    [0, "absent", undefined, 62.5],
  );
});

test("a teacher's own list is matched by name, and each doubtful row is reported", async (testContext) => {
  const school = await startSchool(testContext);
  await enrolBatchStudents(school, ["Dev Das", "Dev Das"]);
  const text = `Unit test 2

NAME;Marks obtained
aarav  SHARMA;AB
Diya Patel;101
Dev Das;40
Riya Gupta;40
Kabir Khan;40
Kabir Khan;41`;

  const { body } = await uploadSheet(school, await createPaperExam(school), text).expect(200);

  assert.deepEqual(body.marksByStudentId, { [school.student.id]: "absent" });
  assert.deepEqual(
    body.problems.map(({ rowNumber, reason }) => `${rowNumber} ${reason}`),
    ["5 invalidMarks", "6 ambiguousStudent", "7 unknownStudent", "9 repeatedStudent"],
  );
});

test("a row whose name and ID belong to different students is left out", async (testContext) => {
  const school = await startSchool(testContext);
  const text = `Student,Marks,Frontbench ID\nDiya Patel,40,${school.student.id}`;

  const { body } = await uploadSheet(school, await createPaperExam(school), text).expect(200);

  assert.deepEqual([body.marksByStudentId, body.problems[0].reason], [{}, "nameMismatch"]);
});
