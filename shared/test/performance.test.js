import assert from "node:assert/strict";
import { test } from "node:test";
import { listAttentionReasons, subtractPercents, summarizePercents } from "../performance.js";

test("subtractPercents leaves no floating-point residue", () => {
  assert.equal(subtractPercents(66.7, 25.1), 41.6);
});

test("one result has no trend", () => {
  assert.equal(summarizePercents([80, null]).trend, null);
});

test("a trend compares the last three results with the three before them", () => {
  const { trend } = summarizePercents([100, 40, 50, 60, 60, null, 70, 80]);

  assert.deepEqual(trend, { direction: "up", change: 20, testCount: 3 });
});

test("a change below 2 points is steady", () => {
  assert.equal(summarizePercents([60, 58.1]).trend.direction, "steady");
});

test("an average below 33 percent needs attention", () => {
  assert.deepEqual(listAttentionReasons([30, 32]), [{ type: "low", averagePercent: 31 }]);
});

test("one missed test needs no attention", () => {
  assert.deepEqual(listAttentionReasons([70, null, 70]), []);
});
