import fs from "node:fs/promises";
import path from "node:path";
import { SECOND_MS, toTimestamp } from "@frontbench/shared/time.js";
import { appendToSegmentIndex, openSegmentIndex } from "./segmentIndex.js";

// Players need three segments to start.
const MIN_SEGMENT_COUNT = 3;
const LISTED_SEGMENT_COUNT = 10;
// RFC 8216 requires a segment to stay available for one playlist length after it leaves the playlist.
const RETAINED_SEGMENT_COUNT = 2 * LISTED_SEGMENT_COUNT + 1;

function formatSegment(segment, previousSegment) {
  const startsRun = segment.runIndex !== previousSegment?.runIndex;
  return [
    ...(startsRun && previousSegment ? ["#EXT-X-DISCONTINUITY"] : []),
    ...(startsRun ? [`#EXT-X-PROGRAM-DATE-TIME:${toTimestamp(segment.startedAt)}`] : []),
    `#EXTINF:${(segment.durationMs / SECOND_MS).toFixed(3)},`,
    `${segment.sequenceNumber}.ts`,
  ];
}

function formatPlaylist(segments) {
  const lines = [
    "#EXTM3U",
    "#EXT-X-VERSION:3",
    "#EXT-X-TARGETDURATION:1",
    "#EXT-X-INDEPENDENT-SEGMENTS",
    "#EXT-X-START:TIME-OFFSET=-2",
    `#EXT-X-MEDIA-SEQUENCE:${segments[0].sequenceNumber}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${segments[0].runIndex}`,
    ...segments.flatMap((segment, index) => formatSegment(segment, segments[index - 1])),
  ];
  return `${lines.join("\n")}\n`;
}

/** A session's sliding HLS playlist across encoder runs. The text and the recent segments are held in memory. */
export class LivePlaylist {
  #segments = [];
  /** Null until playback can start. */
  text = null;

  constructor(directory) {
    this.directory = directory;
  }

  /** Continues the numbering of an earlier process. */
  async loadSegments() {
    for (const segment of (await openSegmentIndex(this.directory)).slice(-RETAINED_SEGMENT_COUNT)) {
      this.#publishSegment(segment, await this.#readSegmentFile(segment));
    }
  }

  /** `fields` is an index entry without `sequenceNumber` and `runIndex`. Calls must not overlap. */
  async addSegment(fields) {
    const previous = this.#segments.at(-1) ?? { sequenceNumber: -1, runIndex: -1 };
    const segment = {
      sequenceNumber: previous.sequenceNumber + 1,
      runIndex: previous.runIndex + (previous.runId === fields.runId ? 0 : 1),
      ...fields,
    };
    const bytes = await this.#readSegmentFile(segment);
    await appendToSegmentIndex(this.directory, segment);
    this.#publishSegment(segment, bytes);
  }

  findSegmentBytes(sequenceNumber) {
    return this.#segments.find((segment) => segment.sequenceNumber === sequenceNumber)?.bytes;
  }

  #readSegmentFile({ fileName }) {
    return fs.readFile(path.join(this.directory, fileName));
  }

  #publishSegment(segment, bytes) {
    this.#segments = [...this.#segments, { ...segment, bytes }].slice(-RETAINED_SEGMENT_COUNT);
    if (this.#segments.length >= MIN_SEGMENT_COUNT) {
      this.text = formatPlaylist(this.#segments.slice(-LISTED_SEGMENT_COUNT));
    }
  }
}
