import assert from "node:assert/strict";
import { test } from "node:test";
import { strFromU8, unzipSync } from "fflate";
import readExcelFile from "read-excel-file/node";
import {
  assertFields,
  createClosedTest,
  enrolBatchStudents,
  fetchAnalysis,
  fetchRankedList,
} from "../support/results.js";
import { startSchool } from "../support/school.js";
import { createOpenTest } from "../support/tests.js";

async function downloadWorkbook({ teacher }, path) {
  return (await teacher.api.get(path).responseType("blob").expect(200)).body;
}

test("the analysis gives the average, median, top score and histogram", async (testContext) => {
  const school = await startSchool(testContext);
  await enrolBatchStudents(school, ["Zoya Sheikh", "Dev Das"]);

  const analysis = await fetchAnalysis(school, await createClosedTest(school, ["AAA", "A--", "AB-", "BBB"]));

  assertFields(analysis, { attemptCount: 4, absentCount: 1, batchAverage: 4.75, medianScore: 3.5, topScore: 12 });
  assert.deepEqual(
    analysis.histogram.map((bin) => bin.attemptCount),
    [1, 2, 0, 0, 1],
  );
});

test("a test that nobody took has no average", async (testContext) => {
  const school = await startSchool(testContext);

  const analysis = await fetchAnalysis(school, await createClosedTest(school, []));

  assertFields(analysis, { attemptCount: 0, absentCount: 3, batchAverage: null, medianScore: null, topScore: null });
});

test("an open test has no analysis", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createOpenTest(school);

  const { body } = await school.teacher.api.get(`/tests/${schoolTest.id}/analysis`).expect(409);

  assert.equal(body.code, "TEST_NOT_CLOSED");
});

test("a question has its percent correct and a count for each option", async (testContext) => {
  const school = await startSchool(testContext);

  const { questions } = await fetchAnalysis(school, await createClosedTest(school, ["A--", "C--", "---"]));

  assertFields(questions[0], { rightPercent: 33.3, optionCounts: [1, 0, 1, 0], skippedCount: 1 });
});

test("a question is flagged when strong students missed it more often than weak ones", async (testContext) => {
  const school = await startSchool(testContext);
  await enrolBatchStudents(school, ["Zoya Sheikh", "Dev Das", "Riya Gupta"]);
  const schoolTest = await createClosedTest(school, ["AAB", "AAB", "AAB", "A--", "BBA", "BBA"]);

  const { questions } = await fetchAnalysis(school, schoolTest);

  assert.deepEqual(
    questions.map((question) => question.isFlagged),
    [false, false, true],
  );
});

test("the ranked list continues across pages, with absent students last", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, [null, null, "AAA"]);

  const firstPage = await fetchRankedList(school, schoolTest, { limit: 2 });
  const secondPage = await fetchRankedList(school, schoolTest, { limit: 2, cursor: firstPage.nextCursor });

  const studentNames = [...firstPage.items, ...secondPage.items].map(({ studentName }) => studentName);
  assert.deepEqual(studentNames, ["Kabir Khan", "Aarav Sharma", "Diya Patel"]);
});

test("the test's workbook has the figures of the ranked list", async (testContext) => {
  const school = await startSchool(testContext);
  const schoolTest = await createClosedTest(school, ["AB-", "AAB"]);

  const [ranks] = await readExcelFile(await downloadWorkbook(school, `/tests/${schoolTest.id}/results/export`));

  assert.deepEqual(ranks.data, [
    ["Rank", "Student", "Score", "Percent", "Time (seconds)"],
    [1, "Diya Patel", 7, 58.3, 1],
    [2, "Aarav Sharma", 3, 25, 1],
    ["Absent", "Kabir Khan", null, null, null],
  ]);
});

test("a name that starts with = is exported as text", async (testContext) => {
  const school = await startSchool(testContext);
  await enrolBatchStudents(school, ["=1+1"]);
  const schoolTest = await createClosedTest(school, []);

  const workbook = await downloadWorkbook(school, `/tests/${schoolTest.id}/results/export`);

  assert.equal((await readExcelFile(workbook))[0].data[1][1], "=1+1");
  assert.doesNotMatch(strFromU8(unzipSync(workbook)["xl/worksheets/sheet1.xml"]), /<f[ >]/);
});

test("the batch's workbook has one row for each test", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["AB-", "AAB"]);

  const [tests] = await readExcelFile(await downloadWorkbook(school, `/batches/${school.batch.id}/performance/export`));

  assert.deepEqual(tests.data.slice(1), [["Laws of motion", "Physics", "2027-01-11", 12, 2, 5, 41.7, 7]]);
});
