import assert from "node:assert/strict";
import { test } from "node:test";
import { BroadcastThrottle } from "../../src/realtime/BroadcastThrottle.js";

/** Schedules three changes with a 50 ms cooldown, and returns the list that collects the broadcasts. */
function scheduleBurst(testContext) {
  testContext.mock.timers.enable({ apis: ["setTimeout"] });
  const throttle = new BroadcastThrottle(console);
  const broadcasts = [];
  function sendBroadcast(changes) {
    broadcasts.push(changes);
    return 50;
  }
  ["a", "b", "c"].forEach((change) => throttle.scheduleBroadcast("key", sendBroadcast, change));
  return broadcasts;
}

test("the first change of a burst is broadcast at once", (testContext) => {
  assert.deepEqual(scheduleBurst(testContext), [["a"]]);
});

test("the rest of a burst is broadcast once, after the cooldown", (testContext) => {
  const broadcasts = scheduleBurst(testContext);

  testContext.mock.timers.tick(50);
  testContext.mock.timers.tick(50);

  assert.deepEqual(broadcasts, [["a"], ["b", "c"]]);
});
