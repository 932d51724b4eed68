import fs from "node:fs/promises";
import path from "node:path";
import { SECOND_MS, toTimestamp } from "@frontbench/shared/time.js";
import { RENDITIONS } from "@frontbench/shared/video.js";
import { appendToSegmentIndex, openSegmentIndex } from "./segmentIndex.js";

// Players need three segments to start.
const MIN_SEGMENT_COUNT = 3;
// How far a player on a bad network can fall behind before it has to skip.
const PLAYLIST_SECONDS = 24;

function formatSegment(segment, previousSegment) {
  const startsRun = segment.runIndex !== previousSegment?.runIndex;
  return [
    ...(startsRun && previousSegment ? ["#EXT-X-DISCONTINUITY"] : []),
    ...(startsRun ? [`#EXT-X-PROGRAM-DATE-TIME:${toTimestamp(segment.startedAt)}`] : []),
    `#EXTINF:${(segment.durationMs / SECOND_MS).toFixed(3)},`,
    `${segment.sequenceNumber}.ts`,
  ];
}

/** It names no start, so a player starts three segments before the end, as RFC 8216 advises. */
function formatPlaylist(segments, segmentSeconds) {
  const lines = [
    "#EXTM3U",
    "#EXT-X-VERSION:3",
    `#EXT-X-TARGETDURATION:${segmentSeconds}`,
    "#EXT-X-INDEPENDENT-SEGMENTS",
    `#EXT-X-MEDIA-SEQUENCE:${segments[0].sequenceNumber}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${segments[0].runIndex}`,
    ...segments.flatMap((segment, index) => formatSegment(segment, segments[index - 1])),
  ];
  return `${lines.join("\n")}\n`;
}

/** A rendition's sliding HLS playlist across encoder runs. The text and the recent segments are held in memory. */
export class LivePlaylist {
  #segments = [];
  #lastSegment = { sequenceNumber: -1, runIndex: -1 };
  #segmentSeconds;
  #listedCount;
  #retainedCount;
  /** Null until playback can start. */
  text = null;

  constructor(directory, renditionName) {
    this.directory = directory;
    this.#segmentSeconds = RENDITIONS[renditionName].segmentSeconds;
    this.#listedCount = PLAYLIST_SECONDS / this.#segmentSeconds;
    // RFC 8216 requires a segment to stay available for one playlist length after it leaves the playlist.
    this.#retainedCount = 2 * this.#listedCount + 1;
  }

  /** Continues the numbering of an earlier process. A playlist has no gaps, so it starts after the last deleted file. */
  async loadSegments() {
    for (const segment of (await openSegmentIndex(this.directory)).slice(-this.#retainedCount)) {
      this.#lastSegment = segment;
      const bytes = segment.byteCount > 0 ? await fs.readFile(this.#getFilePath(segment)) : null;
      this.#publishSegments(bytes ? [...this.#segments, { ...segment, bytes }] : []);
    }
  }

  /**
   * `fields` is an index entry without `sequenceNumber` and `runIndex`. The file is deleted unless `isRecorded`.
   * Calls must not overlap.
   */
  async addSegment(fields, { isRecorded }) {
    const previous = this.#lastSegment;
    const segment = {
      sequenceNumber: previous.sequenceNumber + 1,
      runIndex: previous.runIndex + (previous.runId === fields.runId ? 0 : 1),
      ...fields,
    };
    const bytes = await fs.readFile(this.#getFilePath(segment));
    if (!isRecorded) {
      await fs.rm(this.#getFilePath(segment));
    }
    await appendToSegmentIndex(this.directory, segment);
    this.#lastSegment = segment;
    this.#publishSegments([...this.#segments, { ...segment, bytes }]);
  }

  findSegmentBytes(sequenceNumber) {
    return this.#segments.find((segment) => segment.sequenceNumber === sequenceNumber)?.bytes;
  }

  #getFilePath({ fileName }) {
    return path.join(this.directory, fileName);
  }

  #publishSegments(segments) {
    this.#segments = segments.slice(-this.#retainedCount);
    const canStart = segments.length >= MIN_SEGMENT_COUNT;
    this.text = canStart ? formatPlaylist(segments.slice(-this.#listedCount), this.#segmentSeconds) : null;
  }
}
