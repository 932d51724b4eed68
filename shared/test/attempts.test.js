import assert from "node:assert/strict";
import { test } from "node:test";
import { calculateAvailableTime } from "../attempts/attempts.js";
import { MINUTE_MS } from "../time.js";

const TEST = { opensAt: 0, closesAt: 60 * MINUTE_MS, durationMin: 30, extraTimeMin: 0 };

for (const [description, fields, currentMin, expectedMin] of [
  ["is the duration for an early start", {}, 10, 30],
  ["ends at closesAt for a late start", {}, 48, 12],
  ["includes extra time", { extraTimeMin: 15 }, 0, 45],
  ["counts from opensAt before the test opens", { durationMin: 90 }, -20, 60],
  ["is 0 after closesAt", {}, 61, 0],
]) {
  test(`the available time ${description}`, () => {
    assert.equal(calculateAvailableTime({ ...TEST, ...fields }, currentMin * MINUTE_MS), expectedMin * MINUTE_MS);
  });
}
