import fs from "node:fs/promises";
import path from "node:path";
import { syncToDisk } from "../storage/uploadedFiles.js";
import { buildConcatenationArguments, buildReframeArguments } from "./ffmpegArguments.js";
import { sumDurations } from "./recordingTimeline.js";
import { getSegmentDirectory, openSegmentIndex } from "./segmentIndex.js";

export function getRecordingDirectory(config) {
  return path.join(config.dataDirectory, "recordings");
}

export function getRecordingFileName(sessionId) {
  return `${sessionId}.mp4`;
}

function groupIntoRuns(segments) {
  const runIds = new Set(segments.map((segment) => segment.runId));
  return [...runIds].map((runId) => {
    const runSegments = segments.filter((segment) => segment.runId === runId);
    const [{ startedAt, orientation }] = runSegments;
    const fileNames = runSegments.map((segment) => segment.fileName);
    return { runId, startedAt, orientation, fileNames, durationMs: sumDurations(runSegments) };
  });
}

function getMajorityOrientation(runs) {
  const portraitMs = sumDurations(runs.filter((run) => run.orientation === "portrait"));
  return portraitMs > sumDurations(runs) / 2 ? "portrait" : "landscape";
}

async function runFfmpeg({ startFfmpeg }, ffmpegArguments, workingDirectory) {
  const error = await startFfmpeg(ffmpegArguments, { workingDirectory }).exited;
  if (error) {
    throw error;
  }
}

async function* readFiles(directory, fileNames) {
  for (const fileName of fileNames) {
    yield await fs.readFile(path.join(directory, fileName));
  }
}

/** Writes `run` as one file and resolves with its name. An MP4 track has one frame size, hence `orientation`. */
async function joinRun(context, directory, run, orientation) {
  const joinedFileName = `${run.runId}.mpegts`;
  await fs.writeFile(path.join(directory, joinedFileName), readFiles(directory, run.fileNames));
  if (run.orientation === orientation) {
    return joinedFileName;
  }
  const outputFileName = `${run.runId}-${orientation}.mpegts`;
  await runFfmpeg(
    context,
    buildReframeArguments({ inputFileName: joinedFileName, orientation, outputFileName }),
    directory,
  );
  return outputFileName;
}

/** Joins a session's segments into one MP4 and resolves with its timeline, or with null when there are none. */
export async function assembleRecording(context, sessionId) {
  const directory = getSegmentDirectory(context.config, sessionId);
  const runs = groupIntoRuns(await openSegmentIndex(directory));
  if (runs.length === 0) {
    return null;
  }
  const orientation = getMajorityOrientation(runs);
  const listLines = [];
  for (const run of runs) {
    listLines.push(`file ${await joinRun(context, directory, run, orientation)}`, `duration ${run.durationMs}ms`);
  }
  const listFileName = "runs.txt";
  const outputFileName = getRecordingFileName(sessionId);
  await fs.writeFile(path.join(directory, listFileName), listLines.join("\n"));
  await runFfmpeg(context, buildConcatenationArguments({ listFileName, outputFileName }), directory);

  const recordingDirectory = getRecordingDirectory(context.config);
  await syncToDisk(path.join(directory, outputFileName));
  await fs.mkdir(recordingDirectory, { recursive: true });
  await fs.rename(path.join(directory, outputFileName), path.join(recordingDirectory, outputFileName));
  return runs.map(({ startedAt, durationMs }) => ({ startedAt, durationMs }));
}

export function deleteSegments(config, sessionId) {
  return fs.rm(getSegmentDirectory(config, sessionId), { recursive: true, force: true });
}
