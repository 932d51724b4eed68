// Several real streams on one backend, and a check of what their viewers receive.

import fs from "node:fs/promises";
import path from "node:path";
import supertest from "supertest";
import { getSegmentDirectory, openSegmentIndex } from "../../backend/src/streaming/segmentIndex.js";
import { getLatestSequenceNumber, waitForSegments, waitUntil } from "./mediaAnalysis.js";
import { publishTestPattern } from "./mediaPipeline.js";

/** Publishes to a live session of the backend at `url`. Resolves with {sessionId, hlsUrl} once it can be played. */
export async function startLiveStream(testContext, { url, teacher, sessionId }) {
  const request = supertest(url).get(`/sessions/${sessionId}/media`).auth(teacher.token, { type: "bearer" });
  const { body: media } = await request.expect(200);
  publishTestPattern(testContext, media.rtmpUrl);
  await waitForSegments(url + media.hlsUrl, 1);
  return { sessionId, hlsUrl: url + media.hlsUrl };
}

/** Downloads the next `segmentCount` segments, and resolves with the numbers of those that differ from their files. */
export async function findTruncatedSegments(config, { sessionId, hlsUrl }, segmentCount) {
  const servedBytesByNumber = new Map();
  let sequenceNumber = await getLatestSequenceNumber(hlsUrl);
  while (servedBytesByNumber.size < segmentCount) {
    const response = await fetch(new URL(`${sequenceNumber}.ts`, hlsUrl));
    servedBytesByNumber.set(sequenceNumber, Buffer.from(await response.arrayBuffer()));
    sequenceNumber += 1;
    // FFmpeg has closed a file by the time that it lists the next one.
    await waitUntil(async () => (await getLatestSequenceNumber(hlsUrl)) >= sequenceNumber);
  }

  const directory = getSegmentDirectory(config, sessionId);
  const truncatedNumbers = [];
  for (const segment of await openSegmentIndex(directory)) {
    const servedBytes = servedBytesByNumber.get(segment.sequenceNumber);
    if (servedBytes && !servedBytes.equals(await fs.readFile(path.join(directory, segment.fileName)))) {
      truncatedNumbers.push(segment.sequenceNumber);
    }
  }
  return truncatedNumbers;
}
