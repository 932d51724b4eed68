/**
 * Schedules `jobs`, each {intervalMs, runJob(context), stopJob?(context)}.
 * A job derives its work from the database, so a restart loses none.
 * The interval starts when a run has ended, so a slow job still leaves that long for requests.
 */
export function createJobScheduler(context, jobs) {
  const timersByJob = new Map();
  const latestRunsByJob = new Map();
  let isStopped = false;

  async function runAndReschedule(job) {
    try {
      await job.runJob(context);
    } catch (error) {
      context.logger.error({ job: job.runJob.name, err: error }, "job failed");
    }
    scheduleJob(job, job.intervalMs);
  }

  function scheduleJob(job, delayMs) {
    if (!isStopped) {
      timersByJob.set(
        job,
        setTimeout(() => latestRunsByJob.set(job, runAndReschedule(job)), delayMs),
      );
    }
  }

  function startJobs() {
    jobs.forEach((job) => latestRunsByJob.set(job, runAndReschedule(job)));
  }

  /** Runs every job once, in order, and rejects on the first failure. */
  async function runJobs() {
    for (const job of jobs) {
      await job.runJob(context);
    }
  }

  async function stopJobs() {
    isStopped = true;
    timersByJob.forEach((timer) => clearTimeout(timer));
    await Promise.all(jobs.map((job) => job.stopJob?.(context)));
    await Promise.all(latestRunsByJob.values());
  }

  return { startJobs, runJobs, stopJobs };
}
