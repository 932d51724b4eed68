import assert from "node:assert/strict";
import { test } from "node:test";
import { listAttentionReasons, subtractPercents, summarizePercents } from "../results/performance.js";

test("subtractPercents leaves no floating-point residue", () => {
  assert.equal(subtractPercents(66.7, 25.1), 41.6);
});

test("one result has no trend", () => {
  assert.equal(summarizePercents([80, null]).trend, null);
});

test("a trend compares the last three results with the three before them", () => {
  const { trend } = summarizePercents([100, 40, 50, 60, 60, null, 70, 80]);

  assert.deepEqual(trend, {
    direction: "up",
    change: 20,
    testCount: 3,
    recentPercent: 70,
    earlierPercent: 50,
    hasReversed: false,
  });
});

test("a change below 2 points is steady", () => {
  assert.equal(summarizePercents([60, 58.1]).trend.direction, "steady");
});

test("a trend is neutral when the last two changes went the other way", () => {
  const { trend } = summarizePercents([20, 20, 20, 90, 70, 50]);

  assert.deepEqual([trend.direction, trend.change, trend.hasReversed], ["steady", 50, true]);
});

function listReasons(percents, batchAveragePercents) {
  return listAttentionReasons(
    percents.map((percent, index) => ({ percent, batchAveragePercent: batchAveragePercents[index] })),
  );
}

test("an average below 33 percent and well below the batch needs attention", () => {
  assert.deepEqual(listReasons([30, 32], [60, 60]), [{ type: "low", averagePercent: 31 }]);
});

test("one missed test needs no attention", () => {
  assert.deepEqual(listReasons([70, null, 70], [70, 70, 70]), []);
});

test("a collapse in the last test needs attention, even after one very good test", () => {
  const reasons = listReasons([70, 70, 70, 100, 70, 10], Array(6).fill(70));

  assert.deepEqual(reasons, [{ type: "falling", change: -66, testCount: 1 }]);
});

test("a gradual decline against the batch needs attention", () => {
  const reasons = listReasons([70, 70, 70, 55, 55, 55], Array(6).fill(60));

  assert.deepEqual(reasons, [{ type: "falling", change: -15, testCount: 3 }]);
});

test("a paper that was hard for the whole batch needs no attention", () => {
  assert.deepEqual(listReasons([70, 70, 15], [70, 70, 18]), []);
});

test("a student who fell but is still above the batch needs no attention", () => {
  assert.deepEqual(listReasons([100, 100, 65], [60, 60, 60]), []);
});
