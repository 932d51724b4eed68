import fs from "node:fs/promises";
import path from "node:path";
import { assertFreeSpace } from "../storage/diskSpace.js";
import { getTemporaryDirectory, syncToDisk } from "../storage/uploadedFiles.js";
import { buildCompactionArguments, buildConcatenationArguments, buildReframeArguments } from "./ffmpegArguments.js";
import { runFfmpeg } from "./ffmpegProcess.js";
import { sumDurations } from "./recordingTimeline.js";
import { getSegmentDirectory, openSegmentIndex } from "./segmentIndex.js";

export function getRecordingDirectory(config) {
  return path.join(config.dataDirectory, "recordings");
}

/** The compacted file has a name of its own, because a player reads the original by byte ranges. */
export function getRecordingFileName(sessionId, { isCompacted }) {
  return isCompacted ? `${sessionId}-compact.mp4` : `${sessionId}.mp4`;
}

function getRecordingPath(config, sessionId, version) {
  return path.join(getRecordingDirectory(config), getRecordingFileName(sessionId, version));
}

/** Makes a rename into `directory` survive a power cut, before the caller deletes the file's source. */
async function syncDirectory(directory) {
  const directoryHandle = await fs.open(directory);
  await directoryHandle.sync().finally(() => directoryHandle.close());
}

/** Calls `writeFile(workingDirectory, fileName)` and moves that file to `filePath`. A failure leaves no file behind. */
async function createRecordingFile(config, filePath, writeFile) {
  const fileName = path.basename(filePath);
  const workingDirectory = await fs.mkdtemp(path.join(getTemporaryDirectory(config), "recording-"));
  try {
    await writeFile(workingDirectory, fileName);
    await syncToDisk(path.join(workingDirectory, fileName));
    await fs.mkdir(getRecordingDirectory(config), { recursive: true });
    await fs.rename(path.join(workingDirectory, fileName), filePath);
    await syncDirectory(getRecordingDirectory(config));
  } finally {
    await fs.rm(workingDirectory, { recursive: true, force: true });
  }
}

/** Splits `segments` into runs. Segments that were not recorded also end one. */
function groupIntoRuns(directory, segments) {
  const groups = [];
  for (const [index, segment] of segments.entries()) {
    const previous = segments[index - 1];
    if (segment.runId !== previous?.runId || segment.sequenceNumber !== previous.sequenceNumber + 1) {
      groups.push([]);
    }
    groups.at(-1).push(segment);
  }
  return groups.map((runSegments) => {
    const [{ sequenceNumber, startedAt, orientation }] = runSegments;
    const filePaths = runSegments.map((segment) => path.join(directory, segment.fileName));
    return { sequenceNumber, startedAt, orientation, filePaths, durationMs: sumDurations(runSegments) };
  });
}

function getMajorityOrientation(runs) {
  const portraitMs = sumDurations(runs.filter((run) => run.orientation === "portrait"));
  return portraitMs > sumDurations(runs) / 2 ? "portrait" : "landscape";
}

async function* readFiles(filePaths) {
  for (const filePath of filePaths) {
    yield await fs.readFile(filePath);
  }
}

/** Writes `run` as one file and resolves with its name. An MP4 track has one frame size, hence `orientation`. */
async function joinRun(context, workingDirectory, run, orientation) {
  const joinedFileName = `${run.sequenceNumber}.mpegts`;
  await fs.writeFile(path.join(workingDirectory, joinedFileName), readFiles(run.filePaths));
  if (run.orientation === orientation) {
    return joinedFileName;
  }
  const outputFileName = `${run.sequenceNumber}-${orientation}.mpegts`;
  const ffmpegArguments = buildReframeArguments({ inputFileName: joinedFileName, orientation, outputFileName });
  await runFfmpeg(context, ffmpegArguments, { workingDirectory });
  await fs.rm(path.join(workingDirectory, joinedFileName));
  return outputFileName;
}

async function joinRuns(context, runs, { workingDirectory, outputFileName }) {
  const orientation = getMajorityOrientation(runs);
  const listLines = [];
  for (const run of runs) {
    const fileName = await joinRun(context, workingDirectory, run, orientation);
    listLines.push(`file ${fileName}`, `duration ${run.durationMs}ms`);
  }
  const listFileName = "runs.txt";
  await fs.writeFile(path.join(workingDirectory, listFileName), listLines.join("\n"));
  await runFfmpeg(context, buildConcatenationArguments({ listFileName, outputFileName }), { workingDirectory });
}

/** Joins a session's segments into one MP4 and resolves with its timeline, or with null when there are none. */
export async function assembleRecording(context, sessionId) {
  const { config } = context;
  const directory = getSegmentDirectory(config, sessionId);
  const recordedSegments = (await openSegmentIndex(directory)).filter((segment) => segment.byteCount > 0);
  const runs = groupIntoRuns(directory, recordedSegments);
  if (runs.length === 0) {
    return null;
  }
  // The joined runs and the MP4 are each as large as the segments.
  assertFreeSpace(config, 2 * recordedSegments.reduce((sum, segment) => sum + segment.byteCount, 0));
  const outputPath = getRecordingPath(config, sessionId, { isCompacted: false });
  await createRecordingFile(config, outputPath, (workingDirectory, outputFileName) =>
    joinRuns(context, runs, { workingDirectory, outputFileName }),
  );
  return runs.map(({ startedAt, durationMs }) => ({ startedAt, durationMs }));
}

/** Writes the compacted file beside the original. Rejects when `signal` aborts. */
export async function compactRecording(context, sessionId, signal) {
  const { config } = context;
  const inputPath = path.resolve(getRecordingPath(config, sessionId, { isCompacted: false }));
  const outputPath = getRecordingPath(config, sessionId, { isCompacted: true });
  assertFreeSpace(config, (await fs.stat(inputPath)).size);
  await createRecordingFile(config, outputPath, (workingDirectory, outputFileName) => {
    const ffmpegArguments = buildCompactionArguments({ inputPath, outputFileName });
    return runFfmpeg(context, ffmpegArguments, { workingDirectory, signal, isLowPriority: true });
  });
}

/** `version` is {isCompacted}. */
export function deleteRecordingFile(config, sessionId, version) {
  return fs.rm(getRecordingPath(config, sessionId, version), { force: true });
}

export function deleteSegments(config, sessionId) {
  return fs.rm(getSegmentDirectory(config, sessionId), { recursive: true, force: true });
}
