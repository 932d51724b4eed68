import assert from "node:assert/strict";
import { test } from "node:test";
import { assertFields, createClosedTest, fetchBatchPerformance } from "../support/results.js";
import { startSchool } from "../support/school.js";
import { buildQuestion } from "../support/tests.js";

async function fetchAttentionReasons(school) {
  const { studentsNeedingAttention } = await fetchBatchPerformance(school);
  return studentsNeedingAttention.map(({ studentName, reasons }) => [studentName, reasons]);
}

test("batch performance gives the average of each test and the weakest topics", async (testContext) => {
  const school = await startSchool(testContext);
  const questions = Array(2).fill(buildQuestion({ topic: "Optics" }));
  await createClosedTest(school, ["A-", "--"], { questions });
  await createClosedTest(school, [], { questions });
  await createClosedTest(school, ["AA", "A-"], { questions });

  const performance = await fetchBatchPerformance(school);

  assert.deepEqual(
    performance.tests.map(({ batchAveragePercent }) => batchAveragePercent),
    [25, null, 75],
  );
  assertFields(performance.weakestTopics[0], { topic: "Optics", questionCount: 4, percent: 50 });
});

test("batch performance names the students who fell behind or missed tests", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["AAA", "AAA", null]);
  await createClosedTest(school, ["---", "AAA", null]);

  assert.deepEqual(await fetchAttentionReasons(school), [
    ["Kabir Khan", [{ type: "missed", missedCount: 2, testCount: 2 }]],
    ["Aarav Sharma", [{ type: "falling", change: -50, testCount: 1 }]],
  ]);
});

test("one very hard test lists nobody for attention", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, ["AAA", "AAA", "AAA"]);
  await createClosedTest(school, ["AB-", "---", "---"]);

  assert.deepEqual(await fetchAttentionReasons(school), []);
});

test("tests that nobody took list nobody for attention", async (testContext) => {
  const school = await startSchool(testContext);
  await createClosedTest(school, []);
  await createClosedTest(school, []);

  assert.deepEqual(await fetchAttentionReasons(school), []);
});
