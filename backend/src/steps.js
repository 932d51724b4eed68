import { setTimeout } from "node:timers/promises";

// Node accepts one new connection in each turn of the event loop, so a single turn between steps would starve new clients.
const PAUSE_FRACTION = 0.5;

/** Calls `runStep` until it returns or resolves with true. After each step, other requests get half as long as it took. */
export async function runInSteps(runStep) {
  for (;;) {
    const startTime = performance.now();
    if (await runStep()) {
      return;
    }
    await setTimeout((performance.now() - startTime) * PAUSE_FRACTION);
  }
}
