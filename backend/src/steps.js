import { setTimeout } from "node:timers/promises";

// Shared by all work in steps, so that several tasks together still leave the event loop to requests half of the time.
// A single turn between steps would not do: Node accepts only one new connection in each.
let nextStepTime = 0;

/** Calls `runStep` until it returns or resolves with true. After each step, other requests get as long as it took. */
export async function runInSteps(runStep) {
  for (;;) {
    const startTime = performance.now();
    if (await runStep()) {
      return;
    }
    const endTime = performance.now();
    nextStepTime = endTime + (endTime - startTime);
    do {
      await setTimeout(Math.max(0, nextStepTime - performance.now()));
    } while (performance.now() < nextStepTime);
  }
}
