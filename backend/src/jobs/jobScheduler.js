/**
 * Schedules `jobs`, each {intervalMs, runJob(context), stopJob?(context)}.
 * A job derives its work from the database, so a restart loses none. A job never overlaps itself.
 */
export function createJobScheduler(context, jobs) {
  const timers = [];
  const runsInProgress = new Map();

  function triggerJob(job) {
    if (runsInProgress.has(job)) {
      return;
    }
    const run = Promise.resolve(context)
      .then(job.runJob)
      .catch((error) => context.logger.error({ job: job.runJob.name, err: error }, "job failed"))
      .finally(() => runsInProgress.delete(job));
    runsInProgress.set(job, run);
  }

  function startJobs() {
    for (const job of jobs) {
      triggerJob(job);
      timers.push(setInterval(triggerJob, job.intervalMs, job));
    }
  }

  /** Runs every job once, in order, and rejects on the first failure. */
  async function runJobs() {
    for (const job of jobs) {
      await job.runJob(context);
    }
  }

  async function stopJobs() {
    timers.forEach(clearInterval);
    await Promise.all(jobs.map((job) => job.stopJob?.(context)));
    await Promise.all(runsInProgress.values());
  }

  return { startJobs, runJobs, stopJobs };
}
