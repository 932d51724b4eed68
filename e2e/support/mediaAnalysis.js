// Inspects real media files with FFmpeg.

import { execFile } from "node:child_process";
import { setTimeout } from "node:timers/promises";
import { promisify } from "node:util";

const runProgram = promisify(execFile);
const WAIT_TIMEOUT_MS = 60_000;

/** Polls until `getValue` resolves with a truthy value, and resolves with it. */
export async function waitUntil(getValue, timeoutMs = WAIT_TIMEOUT_MS) {
  const signal = AbortSignal.timeout(Math.ceil(timeoutMs));
  while (!signal.aborted) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(50);
  }
  throw new Error(`condition was not met within ${timeoutMs} ms: ${getValue}`);
}

/** Decodes every frame, and resolves with {durationSeconds, frameSizes, decodingErrors}. */
export async function inspectVideo(url) {
  const options = "-v error -select_streams v -show_entries format=duration:frame=width,height -of json";
  const { stdout, stderr } = await runProgram("ffprobe", [...options.split(" "), url], { maxBuffer: 2 ** 26 });
  const { format, frames } = JSON.parse(stdout);
  return {
    durationSeconds: Number(format.duration),
    frameSizes: [...new Set(frames.map(({ width, height }) => `${width}x${height}`))],
    decodingErrors: stderr,
  };
}

/** Resolves with one boolean for each 100 ms of audio: whether a tone of `frequencyHz` is audible. */
export async function detectTone(url, frequencyHz) {
  const bandFilter = `bandpass=f=${frequencyHz}:width_type=q:w=30`;
  const filters = `${bandFilter},${bandFilter},asetnsamples=4800,astats=metadata=1:reset=1,ametadata=print:key=lavfi.astats.Overall.RMS_level:file=-`;
  const { stdout } = await runProgram("ffmpeg", ["-v", "error", "-i", url, "-vn", "-af", filters, "-f", "null", "-"]);
  return [...stdout.matchAll(/RMS_level=(\S+)/g)].map(([, levelDb]) => Number(levelDb) > -35);
}

/** Resolves with the newest sequence number in the playlist at `hlsUrl`, or -1 while there is no playlist. */
export async function getLatestSequenceNumber(hlsUrl) {
  const playlistText = await (await fetch(hlsUrl)).text();
  return Number(/(\d+)\.ts\n$/.exec(playlistText)?.[1] ?? -1);
}

/** Resolves with the URL of the newest segment once `count` more have been published. */
export async function waitForSegments(hlsUrl, count) {
  const sequenceNumber = (await getLatestSequenceNumber(hlsUrl)) + count;
  await waitUntil(async () => (await getLatestSequenceNumber(hlsUrl)) >= sequenceNumber);
  return new URL(`${sequenceNumber}.ts`, hlsUrl).href;
}
