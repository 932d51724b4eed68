import { ACCOUNT_JOBS } from "./accounts.jobs.js";
import { ATTEMPT_JOBS } from "./attempts.jobs.js";
import { CLEANUP_JOBS } from "./cleanup.jobs.js";
import { DOUBT_JOBS } from "./doubts.jobs.js";
import { MEDIA_JOBS } from "./media.jobs.js";
import { NOTIFICATION_JOBS } from "./notifications.jobs.js";
import { PAYMENT_JOBS } from "./payments.jobs.js";
import { RESULT_JOBS } from "./results.jobs.js";
import { SCHOOL_JOBS } from "./school.jobs.js";
import { SESSION_JOBS } from "./sessions.jobs.js";
import { TEST_JOBS } from "./tests.jobs.js";

export const JOBS = [
  ...CLEANUP_JOBS,
  ...SESSION_JOBS,
  ...MEDIA_JOBS,
  ...TEST_JOBS,
  ...ATTEMPT_JOBS,
  ...RESULT_JOBS,
  ...DOUBT_JOBS,
  ...ACCOUNT_JOBS,
  ...SCHOOL_JOBS,
  ...PAYMENT_JOBS,
  ...NOTIFICATION_JOBS,
];
