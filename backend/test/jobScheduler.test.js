import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import pino from "pino";
import { createJobScheduler } from "../src/jobs/jobScheduler.js";

/** Starts one job with an interval of 100 ms. Each run stays in progress until the test settles its entry in `runs`. */
async function startJob(testContext) {
  const { timers } = testContext.mock;
  timers.enable({ apis: ["setTimeout", "setInterval"] });
  const runs = [];
  const runJob = () => new Promise((resolve, reject) => runs.push({ resolve, reject }));
  const scheduler = createJobScheduler({ logger: pino({ level: "silent" }) }, [{ intervalMs: 100, runJob }]);

  async function advanceTime(durationMs) {
    await setImmediate();
    timers.tick(durationMs);
    await setImmediate();
  }

  scheduler.startJobs();
  await advanceTime(0);
  return { runs, scheduler, advanceTime };
}

test("a job's interval starts when its run has ended", async (testContext) => {
  const { runs, advanceTime } = await startJob(testContext);
  await advanceTime(250);
  runs[0].resolve();

  await advanceTime(99);

  assert.equal(runs.length, 1);
});

test("a job runs again after a failure", async (testContext) => {
  const { runs, advanceTime } = await startJob(testContext);
  runs[0].reject(new Error("disk is full"));

  await advanceTime(100);

  assert.equal(runs.length, 2);
});

test("a job that is stopped during a run does not run again", async (testContext) => {
  const { runs, scheduler, advanceTime } = await startJob(testContext);
  await Promise.all([scheduler.stopJobs(), runs[0].resolve()]);

  await advanceTime(100);

  assert.equal(runs.length, 1);
});
