import { HOUR_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { deleteExpiredIdempotencyRecords } from "../services/idempotency.service.js";
import { deleteExpiredCredentials } from "../services/accounts/tokens.service.js";
import { deleteDiscardedFiles, discardExpiredUploads } from "../services/uploads.service.js";

function checkHeartbeats({ connections }) {
  connections.checkHeartbeats();
}

export const CLEANUP_JOBS = [
  { intervalMs: SECOND_MS, runJob: checkHeartbeats },
  { intervalMs: HOUR_MS, runJob: deleteExpiredCredentials },
  // These run often, so that each run has little to do.
  { intervalMs: 5 * SECOND_MS, runJob: deleteExpiredIdempotencyRecords },
  { intervalMs: 5 * SECOND_MS, runJob: discardExpiredUploads },
  { intervalMs: 5 * SECOND_MS, runJob: deleteDiscardedFiles },
];
