import { SECOND_MS } from "@frontbench/shared/time.js";
import { stopSessionMedia } from "../services/video/media.service.js";
import {
  assemblePendingRecordings,
  compactNextRecording,
  deleteUnusedRecordingFiles,
} from "../services/video/recordingProcessing.service.js";
import { synchronizeMediaAndSpeakers } from "../services/video/speakerAudio.service.js";

export const MEDIA_JOBS = [
  { intervalMs: SECOND_MS / 2, runJob: synchronizeMediaAndSpeakers, stopJob: stopSessionMedia },
  { intervalMs: SECOND_MS, runJob: assemblePendingRecordings },
  { intervalMs: SECOND_MS, runJob: deleteUnusedRecordingFiles },
  { intervalMs: SECOND_MS, runJob: compactNextRecording },
];
