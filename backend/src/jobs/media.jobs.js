import { SECOND_MS } from "@frontbench/shared/time.js";
import { stopSessionMedia, synchronizeSessionMedia } from "../services/media.service.js";
import { assemblePendingRecordings } from "../services/recordings.service.js";

export const MEDIA_JOBS = [
  { intervalMs: SECOND_MS / 2, runJob: synchronizeSessionMedia, stopJob: stopSessionMedia },
  { intervalMs: SECOND_MS, runJob: assemblePendingRecordings },
];
