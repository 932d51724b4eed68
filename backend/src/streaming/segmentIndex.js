// A rendition's segments are listed in an append-only file beside them, which survives a restart without a database
// commit every second. An entry is {sequenceNumber, runIndex, runId, fileName, startedAt, durationMs, orientation}.

import fs from "node:fs/promises";
import path from "node:path";

const INDEX_FILE_NAME = "index.jsonl";
const SUBDIRECTORIES_BY_RENDITION = { standard: "", dataSaver: "data-saver" };

export function getSegmentDirectory(config, sessionId, renditionName = "standard") {
  return path.join(config.dataDirectory, "segments", sessionId, SUBDIRECTORIES_BY_RENDITION[renditionName]);
}

/** The leading newline ends a partial entry that a crash or a full disk left. */
export function appendToSegmentIndex(directory, segment) {
  return fs.appendFile(path.join(directory, INDEX_FILE_NAME), `\n${JSON.stringify(segment)}`);
}

/**
 * Creates `directory` if it is missing, and resolves with the complete entries, each with its file's `byteCount`.
 * That is 0 for a deleted file, and for one whose content a power cut lost.
 */
export async function openSegmentIndex(directory) {
  await fs.mkdir(directory, { recursive: true });
  const fileNames = new Set(await fs.readdir(directory));
  const text = await fs.readFile(path.join(directory, INDEX_FILE_NAME), { encoding: "utf8", flag: "a+" });
  const segments = text
    .split("\n")
    .filter((line) => line.endsWith("}"))
    .map((line) => JSON.parse(line));
  for (const segment of segments) {
    const { fileName } = segment;
    segment.byteCount = fileNames.has(fileName) ? (await fs.stat(path.join(directory, fileName))).size : 0;
  }
  return segments;
}
