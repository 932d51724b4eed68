import { SECOND_MS } from "@frontbench/shared/time.js";
import { stopSessionMedia, synchronizeSessionMedia } from "../services/video/media.service.js";
import { assemblePendingRecordings } from "../services/video/recordings.service.js";

export const MEDIA_JOBS = [
  { intervalMs: SECOND_MS / 2, runJob: synchronizeSessionMedia, stopJob: stopSessionMedia },
  { intervalMs: SECOND_MS, runJob: assemblePendingRecordings },
];
